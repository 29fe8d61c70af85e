import { useId, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { THEME } from '@/constants/theme';

const COLORS = {
  horizonSky: '#CFE4FF',
  farHill: '#A5E58F',
  meadow: '#7BD479',
  nearMeadow: '#68C96F',
  wall: '#FFF3D6',
  trunk: '#9A6238',
  crown: '#35B574',
  crownShade: '#2A9F65',
};

const CLOUDS = [
  { left: '-4%', top: '48%', width: 84, driftDp: 26, durationMs: 17_000 },
  { left: '58%', top: '13%', width: 48, driftDp: -34, durationMs: 13_000 },
  { left: '80%', top: '52%', width: 70, driftDp: -22, durationMs: 21_000 },
] as const;

type Props = {
  /** Distance from the top to the foot of the hills. */
  horizon?: DimensionValue;
  hasHouse?: boolean;
  /** Fills its parent by default. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
};

/** The sky, drifting clouds and hills behind its children. */
export function Landscape({
  horizon = '35%',
  hasHouse = true,
  style,
  testID,
  children,
}: Props): ReactElement {
  const gradientId = useId();
  const { width, height } = useWindowDimensions();
  const scale = Math.min(Math.min(width, height) / 390, 1.6);

  return (
    <View style={[styles.container, style]} testID={testID}>
      <View aria-hidden style={styles.scenery}>
        <View style={{ height: horizon }}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={THEME.color.sky} />
                <Stop offset="1" stopColor={COLORS.horizonSky} />
              </LinearGradient>
            </Defs>
            <Rect width="100" height="100" fill={`url(#${gradientId})`} />
          </Svg>
          {CLOUDS.map((cloud) => (
            <Cloud key={cloud.left} cloud={cloud} scale={scale} />
          ))}
          <View style={[styles.hills, { height: 72 * scale }]}>
            <Svg width="100%" height="100%" viewBox="0 0 390 72" preserveAspectRatio="none">
              <Path d="M0 32C50 2 120 2 190 24s130 16 200-22v70H0Z" fill={COLORS.farHill} />
              <Path d="M0 62c80-24 160-22 240-8s110 10 150-2v20H0Z" fill={COLORS.meadow} />
            </Svg>
          </View>
          {hasHouse && <HouseAndTree scale={scale} />}
        </View>
        <View style={styles.meadow}>
          <Svg width="100%" height="100%" viewBox="0 0 390 100" preserveAspectRatio="none">
            <Path d="M0 46c110-10 250-8 390 2v52H0Z" fill={COLORS.nearMeadow} />
          </Svg>
        </View>
      </View>
      {children}
    </View>
  );
}

function Cloud({ cloud, scale }: { cloud: (typeof CLOUDS)[number]; scale: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const width = cloud.width * scale;

  return (
    <Animated.View
      style={[
        { position: 'absolute', left: cloud.left, top: cloud.top, opacity: 0.92 },
        !isMotionReduced && {
          animationName: {
            from: { transform: [{ translateX: 0 }] },
            to: { transform: [{ translateX: cloud.driftDp }] },
          },
          animationDuration: cloud.durationMs,
          animationDirection: 'alternate',
          animationIterationCount: 'infinite',
          animationTimingFunction: 'ease-in-out',
        },
      ]}
    >
      <Svg width={width} height={width * 0.6} viewBox="0 0 80 48">
        <Circle cx="38" cy="21" r="20" fill={THEME.color.white} />
        <Rect y="18" width="56" height="29" rx="14.5" fill={THEME.color.white} />
        <Rect x="30" y="21" width="50" height="26" rx="13" fill={THEME.color.white} />
      </Svg>
    </Animated.View>
  );
}

function HouseAndTree({ scale }: { scale: number }): ReactElement {
  return (
    <View style={[styles.house, { bottom: 26 * scale }]}>
      <Svg width={136 * scale} height={76 * scale} viewBox="0 0 136 76">
        <Rect x="8" y="38" width="52" height="38" rx="3" fill={COLORS.wall} />
        <Path d="M0 40 34 12l34 28Z" fill={THEME.color.accent} />
        <Path d="M16 76V59a7 7 0 0 1 14 0v17Z" fill={THEME.color.sky} />
        <Rect x="39" y="50" width="13" height="13" rx="3" fill={THEME.tone.primary.face} />
        <Rect x="107" y="34" width="6" height="24" rx="3" fill={COLORS.trunk} />
        <Circle cx="110" cy="20" r="19" fill={COLORS.crown} />
        <Circle cx="97" cy="32" r="12" fill={COLORS.crownShade} />
        <Circle cx="123" cy="32" r="12" fill={COLORS.crownShade} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.meadow },
  scenery: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // The 1 dp overlap hides the seam between the sky and the meadow.
  hills: { position: 'absolute', left: 0, right: 0, bottom: -1 },
  house: { position: 'absolute', right: '3%' },
  meadow: { flex: 1 },
});
