import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const POP_KEYFRAMES = {
  from: { opacity: 0, transform: [{ scale: 0.6 }] },
  '65%': { opacity: 1, transform: [{ scale: 1.06 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
};

type Props = { delayMs?: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Scales its children in once, on mount. */
export function PopIn({ delayMs = 0, style, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        style,
        !isMotionReduced && {
          animationName: POP_KEYFRAMES,
          animationDuration: 320,
          animationDelay: delayMs,
          animationFillMode: 'backwards',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
