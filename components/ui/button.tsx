import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import type { TapProps } from '@/components/ui/tap-target';
import { THEME, type Tone } from '@/constants/theme';

const SIZES = {
  small: { minHeight: 48, radius: 14, iconSize: 20, variant: 'label', edgeHeight: 4 },
  parent: { minHeight: 60, radius: 18, iconSize: 24, variant: 'heading', edgeHeight: 6 },
  child: { minHeight: 80, radius: 28, iconSize: 34, variant: 'childTitle', edgeHeight: 6 },
} as const;

type Props = Omit<TapProps, 'accessibilityLabel'> & {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  tone?: Tone;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shown before the label, such as a Picture. */
  leading?: ReactNode;
  /** Shows a spinner and ignores taps. */
  isLoading?: boolean;
  typedText?: string;
};

export function Button({
  label,
  accessibilityLabel = label,
  tone = 'primary',
  size = 'parent',
  icon,
  leading,
  isLoading = false,
  isDisabled = false,
  typedText,
  style,
  ...tapProps
}: Props): ReactElement {
  const { minHeight, radius, iconSize, variant, edgeHeight } = SIZES[size];
  const isSmall = size === 'small';

  return (
    <RaisedPressable
      {...tapProps}
      accessibilityLabel={accessibilityLabel}
      isDisabled={isDisabled || isLoading}
      tone={tone}
      radius={radius}
      edgeHeight={edgeHeight}
      borderWidth={isSmall ? THEME.border.thin : THEME.border.thick}
      style={[{ minHeight }, style]}
      contentStyle={[styles.content, isSmall && styles.smallContent]}
    >
      {isLoading ? <ActivityIndicator color={THEME.color.ink} /> : leading}
      {icon && !isLoading && <Icon name={icon} size={iconSize} />}
      <AppText
        variant={variant}
        weight={isSmall ? 'semiBold' : 'bold'}
        align="center"
        typedText={typedText}
        style={styles.label}
      >
        {label}
      </AppText>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    gap: THEME.space.md,
    paddingHorizontal: THEME.space.lg,
    paddingVertical: THEME.space.xs,
  },
  smallContent: { gap: THEME.space.sm, paddingHorizontal: THEME.space.md },
  label: { flexShrink: 1 },
});
