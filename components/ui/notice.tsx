import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { THEME } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

const KINDS = {
  info: { tone: 'blue', icon: 'information-circle' },
  success: { tone: 'mint', icon: 'checkmark-circle' },
  warning: { tone: 'yellow', icon: 'warning' },
  error: { tone: 'coral', icon: 'alert-circle' },
} as const;

type Props = {
  message: string;
  kind?: keyof typeof KINDS;
  /** Shows a close button, whose test ID is `<testID>-dismiss`. */
  onDismiss?(): void;
  typedText?: string;
  testID?: string;
  /** Actions below the message. */
  children?: ReactNode;
};

/** An inline message, which screen readers announce when it appears. */
export function Notice({
  message,
  kind = 'info',
  onDismiss,
  typedText,
  testID = 'notice',
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <Card tone={KINDS[kind].tone} testID={testID}>
      <View style={styles.row}>
        <Icon name={KINDS[kind].icon} />
        <AppText size={15} typedText={typedText} style={styles.message}>
          {message}
        </AppText>
        {onDismiss && (
          <IconButton
            icon="close"
            accessibilityLabel={t('common.close')}
            onPress={onDismiss}
            testID={`${testID}-dismiss`}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.sm },
  message: { flex: 1 },
});
