import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { THEME } from '@/constants/theme';

type Props = { heading: string; description?: string; typedText?: string; children: ReactNode };

export function SettingsSection({
  heading,
  description,
  typedText,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="overline" role="heading">
          {heading}
        </AppText>
        {description && (
          <AppText variant="caption" typedText={typedText}>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: THEME.space.sm, marginBottom: THEME.space.sm },
  header: { gap: 2 },
});
