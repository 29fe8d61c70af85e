import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { LOOPS, type Loop } from '@/components/character/kiko-motion';
import {
  Body,
  Eyes,
  KIKO_ASPECT_RATIO,
  LowerBeak,
  SleepMarks,
  TailAndFeet,
  UpperBeak,
  Wing,
  type EyeShape,
} from '@/components/character/kiko-parts';

export type KikoPose = 'idle' | 'wave' | 'listen' | 'think' | 'cheer' | 'sleep';

/** Angles are in degrees, clockwise. */
type PoseShape = { torsoAngle: number; wingAngles: [number, number]; eyes: EyeShape };

const POSES: Record<KikoPose, PoseShape> = {
  idle: { torsoAngle: 0, wingAngles: [0, 0], eyes: 'forward' },
  wave: { torsoAngle: 0, wingAngles: [0, -115], eyes: 'forward' },
  listen: { torsoAngle: 8, wingAngles: [0, -140], eyes: 'sideways' },
  think: { torsoAngle: -7, wingAngles: [0, 12], eyes: 'up' },
  cheer: { torsoAngle: 0, wingAngles: [120, -120], eyes: 'smiling' },
  sleep: { torsoAngle: 6, wingAngles: [-6, 6], eyes: 'asleep' },
};

const RIGHT_WING_LOOPS: Partial<Record<KikoPose, Loop>> = {
  wave: LOOPS.wave,
  cheer: LOOPS.flapRight,
};

/** Transform origins. React Native parses only whole percentages. */
const PIVOTS = {
  torso: '50% 85%',
  leftWing: '24% 56%',
  rightWing: '76% 56%',
  eyes: '50% 46%',
  beak: '50% 54%',
};

type Props = {
  pose?: KikoPose;
  /** Width in dp; the height is 96% of it. */
  size: number;
  /** Moves the beak. */
  isSpeaking?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The mascot: a stack of drawings, each moved by a view transform. Decorative. */
export function Kiko({ pose = 'idle', size, isSpeaking = false, style }: Props): ReactElement {
  const { torsoAngle, wingAngles, eyes } = POSES[pose];
  const isCheering = pose === 'cheer';
  const isAsleep = pose === 'sleep';

  return (
    <View
      aria-hidden
      style={[styles.container, { width: size, height: size * KIKO_ASPECT_RATIO }, style]}
      testID={`kiko-${pose}`}
    >
      <Layer loop={isCheering ? LOOPS.hop : undefined}>
        <TailAndFeet />
        <Layer
          pivot={PIVOTS.torso}
          angle={torsoAngle}
          loop={isAsleep ? LOOPS.breatheSlowly : LOOPS.breathe}
        >
          <Layer
            pivot={PIVOTS.leftWing}
            angle={wingAngles[0]}
            loop={isCheering ? LOOPS.flapLeft : undefined}
          >
            <Wing side="left" />
          </Layer>
          <Layer pivot={PIVOTS.rightWing} angle={wingAngles[1]} loop={RIGHT_WING_LOOPS[pose]}>
            <Wing side="right" />
          </Layer>
          <Body />
          <Layer pivot={PIVOTS.eyes} loop={isCheering || isAsleep ? undefined : LOOPS.blink}>
            <Eyes shape={eyes} />
          </Layer>
          <Layer pivot={PIVOTS.beak} loop={isSpeaking ? LOOPS.talk : undefined}>
            <LowerBeak isOpen={isSpeaking || isCheering || pose === 'wave'} />
          </Layer>
          <UpperBeak />
        </Layer>
      </Layer>
      {isAsleep && (
        <Layer loop={LOOPS.float}>
          <SleepMarks />
        </Layer>
      )}
    </View>
  );
}

type LayerProps = { pivot?: string; angle?: number; loop?: Loop; children: ReactNode };

/** The outer view eases to the pose's angle, and the inner one loops around that angle. */
function Layer({ pivot = '50% 50%', angle = 0, loop, children }: LayerProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        styles.layer,
        { transformOrigin: pivot, transform: [{ rotate: `${angle}deg` }] },
        !isMotionReduced && { transitionProperty: 'transform', transitionDuration: 260 },
      ]}
    >
      <Animated.View style={[styles.layer, { transformOrigin: pivot }, !isMotionReduced && loop]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  layer: { position: 'absolute', inset: 0 },
});
