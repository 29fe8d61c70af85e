import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { THEME } from '@/constants/theme';

const COLORS = [
  THEME.tone.primary.face,
  THEME.color.accent,
  THEME.color.white,
  THEME.tone.success.face,
  THEME.tone.pink.edge,
];

/** Multiples of irrational numbers scatter the pieces evenly without a random source. */
const PIECES = Array.from({ length: 32 }, (_, index) => ({
  color: COLORS[index % COLORS.length],
  leftRatio: (index * 0.618) % 1,
  delayRatio: (index * Math.SQRT2) % 1,
  durationMs: 2600 + ((index * Math.PI) % 1) * 1800,
  direction: index % 2 === 0 ? 1 : -1,
}));

type Props = {
  /** Keeps falling; otherwise each piece falls once. */
  isLooping?: boolean;
};

/** Covers its parent and lets taps through. Draws nothing under reduced motion. */
export function Confetti({ isLooping = false }: Props): ReactElement | null {
  const { height } = useWindowDimensions();
  if (useReducedMotion()) return null;

  return (
    <View aria-hidden style={styles.overlay} testID="confetti">
      {PIECES.map(({ color, leftRatio, delayRatio, durationMs, direction }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            {
              left: `${leftRatio * 100}%`,
              backgroundColor: color,
              animationName: {
                from: { transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
                to: {
                  transform: [
                    { translateX: direction * 40 },
                    { translateY: height + 40 },
                    { rotate: `${direction * 720}deg` },
                  ],
                },
              },
              animationDuration: isLooping ? durationMs * 1.5 : durationMs * 0.6,
              animationDelay: delayRatio * (isLooping ? durationMs : 700),
              animationIterationCount: isLooping ? 'infinite' : 1,
              animationTimingFunction: 'linear',
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -20, width: 9, height: 14, borderRadius: 3 },
});
