import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

/** The amplitudes are in dp. */
type Props = { amplitudeX: number; amplitudeY: number; children: ReactNode };

/** Moves its children slowly back and forth. It is still under reduced motion. */
export function Drift({ amplitudeX, amplitudeY, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        !isMotionReduced && {
          animationName: {
            from: { transform: [{ translateX: -amplitudeX }, { translateY: -amplitudeY }] },
            to: { transform: [{ translateX: amplitudeX }, { translateY: amplitudeY }] },
          },
          animationDuration: 4500,
          animationDirection: 'alternate',
          animationIterationCount: 'infinite',
          animationTimingFunction: 'ease-in-out',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
