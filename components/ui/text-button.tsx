import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TapTarget, type TapProps } from '@/components/ui/tap-target';
import { THEME } from '@/constants/theme';

type Props = Omit<TapProps, 'accessibilityLabel'> & { label: string; color?: string };

/** A secondary action without a surface, such as "Not now". */
export function TextButton({
  label,
  color = THEME.color.link,
  style,
  ...tapProps
}: Props): ReactElement {
  return (
    <TapTarget {...tapProps} accessibilityLabel={label} style={[styles.target, style]}>
      {(isPressed) => (
        <AppText variant="label" color={color} align="center" style={isPressed && styles.pressed}>
          {label}
        </AppText>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: THEME.touchTarget.parent,
    minWidth: THEME.touchTarget.parent,
    justifyContent: 'center',
    paddingHorizontal: THEME.space.sm,
  },
  pressed: { opacity: 0.5 },
});
