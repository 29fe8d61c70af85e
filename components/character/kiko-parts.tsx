import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { THEME } from '@/constants/theme';

/** Height divided by width of the canvas that every part is drawn on. */
export const KIKO_ASPECT_RATIO = 270 / 280;

const { ink, sky, accent, white } = THEME.color;
const BEAK_COLOR = '#FFB020';
const HAT_COLOR = '#F7E2B2';

function Canvas({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-10 0 280 270">
        <G stroke={ink} strokeWidth={5} strokeLinejoin="round" strokeLinecap="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

export function TailAndFeet(): ReactElement {
  return (
    <Canvas>
      <Path d="M170 215c22 2 48 14 56 32-20 4-48-2-66-16Z" fill={sky} />
      <Path d="M178 200c24-4 50 2 64 18-18 9-48 9-70 0Z" fill={accent} />
      <G fill={BEAK_COLOR}>
        <Path d="M88 258c-4-12 8-22 19-22s19 10 15 22c-3 5-9 4-11 0-3 5-9 5-12 0-3 4-9 4-11 0Z" />
        <Path d="M138 258c-4-12 4-22 15-22s23 10 19 22c-2 4-8 4-11 0-3 5-9 5-12 0-2 4-8 5-11 0Z" />
      </G>
    </Canvas>
  );
}

export function Wing({ side }: { side: 'left' | 'right' }): ReactElement {
  return (
    <Canvas>
      <G transform={side === 'left' ? 'translate(56 150)' : 'translate(204 150) scale(-1 1)'}>
        <Path
          d="M0 0C-26 2-38 30-33 58c1 8 9 9 13 3 3 7 11 6 13-1 5 4 11 1 12-6C9 34 14 6 0 0Z"
          fill="#1FA866"
        />
        <Path
          d="M-33 50c0 16 8 18 13 11 3 7 11 6 13-1 5 4 11 1 12-6l1-7c-12 6-26 7-39 3Z"
          fill={sky}
        />
      </G>
    </Canvas>
  );
}

const BODY_PATH = 'M130 52c50 0 82 40 82 98 0 58-34 92-82 92s-82-34-82-92c0-58 32-98 82-98Z';

export function Body(): ReactElement {
  return (
    <Canvas>
      <G stroke="none">
        <Path d={BODY_PATH} fill="#3DD082" />
        <Path d="M210 165c-4 48-38 76-80 76-20 0-37-8-50-22 52 14 112-2 130-54Z" fill="#2BBB72" />
        <Path
          d="M130 176c27 0 45 14 45 34 0 17-21 28-45 28s-45-11-45-28c0-20 18-34 45-34Z"
          fill="#FFE27A"
        />
        <Path
          d="M130 104c8-12 20-16 34-14 20 3 30 20 28 38-2 20-18 32-36 32h-52c-18 0-34-12-36-32-2-18 8-35 28-38 14-2 26 2 34 14Z"
          fill="#FFFDF4"
        />
        <Ellipse cx={78} cy={149} rx={13} ry={9} fill="#FF9C8F" />
        <Ellipse cx={182} cy={149} rx={13} ry={9} fill="#FF9C8F" />
      </G>
      <Path d={BODY_PATH} fill="none" />
      <Path
        d="M110 204q7 8 14 0m12 0q7 8 14 0m-27 14q7 8 14 0"
        fill="none"
        stroke="#F2B63C"
        strokeWidth={4}
      />
      <G transform="rotate(-6 130 70)">
        <Path d="M166 44c4-20 18-32 34-34 1 18-8 34-24 42Z" fill={accent} />
        <Circle cx={130} cy={19} r={7} fill="#E5C487" />
        <Path d="M76 70c0-32 22-49 54-49s54 17 54 49Z" fill={HAT_COLOR} />
        <Path d="M78 55q52-12 104 0l2 15H76Z" fill={accent} />
        <Path
          d="M50 80c8-12 40-17 80-17s72 5 80 17c2 6-4 8-10 7-20-4-44-6-70-6s-50 2-70 6c-6 1-12-1-10-7Z"
          fill={HAT_COLOR}
        />
        <Path d="M96 42q7-9 18-11" fill="none" stroke={white} />
      </G>
    </Canvas>
  );
}

const GAZE_OFFSETS = { forward: [0, 0], sideways: [3, 0], up: [4, -5] } as const;
const CLOSED_EYE_PATHS = {
  smiling: 'M86 128q13-20 26 0M148 128q13-20 26 0',
  asleep: 'M86 122q13 14 26 0M148 122q13 14 26 0',
};

export type EyeShape = keyof typeof GAZE_OFFSETS | keyof typeof CLOSED_EYE_PATHS;

export function Eyes({ shape }: { shape: EyeShape }): ReactElement {
  if (shape === 'smiling' || shape === 'asleep') {
    return (
      <Canvas>
        <Path d={CLOSED_EYE_PATHS[shape]} fill="none" strokeWidth={7} />
      </Canvas>
    );
  }
  const [offsetX, offsetY] = GAZE_OFFSETS[shape];
  return (
    <Canvas>
      {[99, 161].map((centerX) => (
        <G
          key={centerX}
          stroke="none"
          transform={`translate(${centerX + offsetX} ${123 + offsetY})`}
        >
          <Ellipse rx={12.5} ry={15} fill={ink} />
          <Circle cx={4} cy={-7} r={5} fill={white} />
          <Circle cx={-4} cy={7} r={2.4} fill={white} />
        </G>
      ))}
    </Canvas>
  );
}

export function LowerBeak({ isOpen }: { isOpen: boolean }): ReactElement {
  if (!isOpen) {
    return (
      <Canvas>
        <Path d="M117 148c0 13 6 19 13 19s13-6 13-19Z" fill="#F08A1C" />
      </Canvas>
    );
  }
  return (
    <Canvas>
      <Path d="M113 146c-1 22 7 34 17 34s18-12 17-34Z" fill="#8E2440" />
      <Path d="M121 173q9-9 18 0-4 5-9 5t-9-5Z" fill="#FF7D8E" stroke="none" />
    </Canvas>
  );
}

export function UpperBeak(): ReactElement {
  return (
    <Canvas>
      <Path
        d="M130 124c14 0 22 8 22 17 0 8-14 12-22 21-8-9-22-13-22-21 0-9 8-17 22-17Z"
        fill={BEAK_COLOR}
      />
      <Path d="M119 137q3-5 9-5" fill="none" stroke="#FFE3A0" strokeWidth={4} />
    </Canvas>
  );
}

export function SleepMarks(): ReactElement {
  return (
    <Canvas>
      <Path d="M226 92h12l-12 14h12M240 50h19l-19 22h19" fill="none" stroke={THEME.color.skyEdge} />
    </Canvas>
  );
}
