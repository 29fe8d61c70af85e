import type { ReactElement, ReactNode } from 'react';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';

const KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ scale: 0.2 }] },
  '60%': { opacity: 1, transform: [{ scale: 1.18 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
};

type Props = { delayMs?: number; children: ReactNode };

/** Scales its children up with an overshoot on mount, unless motion is reduced. */
export function PopIn({ delayMs = 0, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={
        !isMotionReduced && {
          animationName: KEYFRAMES,
          animationDuration: 420,
          animationDelay: delayMs,
          animationFillMode: 'backwards',
          animationTimingFunction: 'ease-out',
        }
      }
    >
      {children}
    </Animated.View>
  );
}
