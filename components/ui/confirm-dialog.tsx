import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Kiko } from '@/components/character/kiko';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import type { IconName } from '@/components/ui/icon';
import { THEME } from '@/constants/theme';

/** On a child's dialog the brightest button is the one that keeps playing. */
const CONFIRM_TONES = { parent: 'primary', child: 'white' } as const;

type Props = {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel" in the parent's language. */
  cancelLabel?: string;
  onConfirm(): void;
  /** Also called by Android's back button. */
  onCancel(): void;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button and ignores taps on it. */
  isLoading?: boolean;
  /** `child` has large buttons; give them icons. */
  size?: 'parent' | 'child';
  confirmIcon?: IconName;
  cancelIcon?: IconName;
  typedText?: string;
  /** The buttons' test IDs are `<testID>-confirm` and `<testID>-cancel`. */
  testID?: string;
  /** Shown above the buttons, such as a Notice. */
  children?: ReactNode;
};

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading,
  size = 'parent',
  confirmIcon,
  cancelIcon,
  typedText,
  testID = 'dialog',
  children,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog isVisible={isVisible} onClose={onCancel} testID={testID}>
      <View style={styles.kiko}>
        <Kiko pose="think" size={104} />
      </View>
      <AppText
        variant={size === 'child' ? 'childTitle' : 'title'}
        size={24}
        role="heading"
        align="center"
        typedText={typedText}
      >
        {title}
      </AppText>
      {message && (
        <AppText color={THEME.color.mutedText} align="center" typedText={typedText}>
          {message}
        </AppText>
      )}
      {children}
      <Button
        label={confirmLabel}
        icon={confirmIcon}
        tone={isDestructive ? 'coral' : CONFIRM_TONES[size]}
        size={size}
        isLoading={isLoading}
        onPress={onConfirm}
        testID={`${testID}-confirm`}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        icon={cancelIcon}
        tone={size === 'child' ? 'success' : 'white'}
        size={size}
        onPress={onCancel}
        testID={`${testID}-cancel`}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  kiko: { alignItems: 'center' },
});
