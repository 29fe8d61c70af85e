import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { times } from 'remeda';

import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { THEME } from '@/constants/theme';

const RAY_COUNT = 12;
const RAY_ANGLE = Math.PI / RAY_COUNT;
/** Where the rays meet, behind the word card, as a share of the window's height. */
const CENTER_TOP_RATIO = 0.38;

/** Wedges from the origin, in a view box from -100 to 100. */
const RAYS_PATH = times(RAY_COUNT, (index) => {
  const corners = [2 * index * RAY_ANGLE, (2 * index + 1) * RAY_ANGLE].map(
    (angle) => `L${(110 * Math.cos(angle)).toFixed(1)} ${(110 * Math.sin(angle)).toFixed(1)}`,
  );
  return `M0 0${corners.join('')}Z`;
}).join('');

const ROTATION = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: 90_000,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

/** The drawing is enlarged by a transform, which keeps its bitmap small on Android. */
const DRAWING_SIZE = 700;

type Props = { isBright: boolean; children: ReactNode };

/** Slowly turning rays: calm blue while the child listens and speaks, bright for the cheer. */
export function Sunburst({ isBright, children }: Props): ReactElement {
  const { width, height } = useAdventureLayout();
  const isMotionReduced = useReducedMotion();
  const diameter = 2 * Math.hypot(width / 2, height * (1 - CENTER_TOP_RATIO));
  const frame = {
    left: (width - DRAWING_SIZE) / 2,
    top: height * CENTER_TOP_RATIO - DRAWING_SIZE / 2,
    transform: [{ scale: diameter / DRAWING_SIZE }],
  };

  return (
    <View
      style={[styles.screen, { backgroundColor: isBright ? THEME.color.sky : THEME.color.skyEdge }]}
    >
      <View aria-hidden style={[styles.rays, frame]}>
        <Animated.View style={!isMotionReduced && ROTATION}>
          <Svg width={DRAWING_SIZE} height={DRAWING_SIZE} viewBox="-100 -100 200 200">
            <Path d={RAYS_PATH} fill={THEME.color.white} opacity={isBright ? 0.25 : 0.07} />
          </Svg>
        </Animated.View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  rays: { position: 'absolute', width: DRAWING_SIZE, height: DRAWING_SIZE, pointerEvents: 'none' },
});
