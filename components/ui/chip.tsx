import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TapTarget, type TapProps } from '@/components/ui/tap-target';
import { THEME } from '@/constants/theme';

type Props = Omit<TapProps, 'accessibilityLabel'> & {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** A Picture or Flag of about 28 dp. */
  leading?: ReactNode;
  trailing?: ReactNode;
  typedText?: string;
};

/** One choice in a wrapping row. Pass `role="radio"` or `role="checkbox"` as it applies. */
export function Chip({
  label,
  accessibilityLabel = label,
  leading,
  trailing,
  typedText,
  style,
  ...tapProps
}: Props): ReactElement {
  const { isSelected } = tapProps;

  return (
    <TapTarget {...tapProps} accessibilityLabel={accessibilityLabel} style={[styles.target, style]}>
      {(isPressed) => (
        <View style={[styles.chip, isSelected && styles.selected, isPressed && styles.pressed]}>
          {leading}
          <AppText
            variant="label"
            size={16}
            color={isSelected ? THEME.color.ink : THEME.color.mutedText}
            numberOfLines={1}
            typedText={typedText}
            style={styles.label}
          >
            {label}
          </AppText>
          {trailing}
        </View>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: THEME.touchTarget.parent, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: THEME.space.sm,
    paddingHorizontal: THEME.space.md,
    borderWidth: THEME.border.thin,
    borderColor: THEME.tone.white.edge,
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.color.white,
  },
  selected: { borderColor: THEME.color.ink, backgroundColor: THEME.color.skyTint },
  pressed: { transform: [{ translateY: 2 }] },
  label: { flexShrink: 1 },
});
