import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { THEME } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

type Props = { label?: string; hint?: string; errorText?: string; children: ReactNode };

/** The error sits above the control, where neither the keyboard nor a long control hides it. */
export function FormField({ label, hint, errorText, children }: Props): ReactElement {
  useAnnouncement(errorText);

  return (
    <View style={styles.field}>
      {label && <AppText variant="overline">{label}</AppText>}
      {hint && <AppText variant="caption">{hint}</AppText>}
      {errorText && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color={THEME.color.danger} />
          <AppText variant="label" size={15} color={THEME.color.danger} style={styles.errorText}>
            {errorText}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: THEME.space.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.xs },
  errorText: { flex: 1 },
});
