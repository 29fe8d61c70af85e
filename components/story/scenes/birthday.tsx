import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { range } from 'remeda';

import { Room, Star, WallStripes } from '@/components/story/scenes/shapes';
import type { SceneDefinition } from '@/components/story/stage';

const PENNANT_COLORS = ['#FF6B57', '#FFCB2E', '#3DD082', '#5C94FC'];
/** The horizontal distance between two points at which a garland is fixed. */
const GARLAND_SPAN = 160;
/** Along one span: each pennant's offset from the fixing point, and its rotation in degrees. */
const PENNANT_TRANSFORMS = [
  'translate(26 7) rotate(14)',
  'translate(62 13) rotate(5)',
  'translate(98 13) rotate(-5)',
  'translate(134 7) rotate(-14)',
];

function Garland({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G>
      {range(-2, 4).map((spanIndex) => (
        <G key={spanIndex} transform={`translate(${x + spanIndex * GARLAND_SPAN} ${y})`}>
          <Path d={`M0 0q80 28 ${GARLAND_SPAN} 0`} fill="none" />
          {PENNANT_TRANSFORMS.map((transform, index) => (
            <Path
              key={transform}
              transform={transform}
              d="M-13 0h26L0 26Z"
              fill={PENNANT_COLORS[index]}
            />
          ))}
        </G>
      ))}
    </G>
  );
}

function Gift({ x, y, color }: { x: number; y: number; color: string }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0-44c-24-24-30 2 0 0 30 2 24-24 0 0Z" fill="#FFCB2E" />
      <Rect x={-22} y={-34} width={44} height={34} rx={3} fill={color} />
      <Rect x={-26} y={-44} width={52} height={12} rx={3} fill={color} />
      <Rect x={-5} y={-44} width={10} height={44} fill="#FFCB2E" />
    </G>
  );
}

function Cake(): ReactElement {
  return (
    <G transform="translate(160 134)">
      <Rect x={-36} y={-32} width={72} height={30} rx={5} fill="#C98A55" />
      <Path
        d="M-36-27q0-6 6-6h60q6 0 6 6v6a6 6 0 0 1-12 0 6 6 0 0 0-12 0 6 6 0 0 1-12 2 6 6 0 0 0-12-2 6 6 0 0 1-12 0 6 6 0 0 1-12 0Z"
        fill="#FFFFFF"
      />
      <Rect x={-24} y={-57} width={48} height={24} rx={5} fill="#FFE27A" />
      <Path
        d="M-24-52q0-6 6-6h36q6 0 6 6v3a6 6 0 0 1-12 0 6 6 0 0 1-12 0 6 6 0 0 1-12 0 6 6 0 0 1-12 0Z"
        fill="#F77FB8"
      />
      <Circle cy={-65} r={7} fill="#F0383F" />
      <Rect x={-43} y={-4} width={86} height={6} rx={3} fill="#FFFFFF" />
    </G>
  );
}

function Background(): ReactElement {
  return (
    <G>
      <Room
        wallColor="#FFE0F0"
        wallPattern={<WallStripes color="#FFD2E8" />}
        floorColor="#F9CE94"
        floorLineColor="#EDB36A"
        baseboardColor="#FFFFFF"
      />
      <Ellipse cx={160} cy={218} rx={150} ry={27} fill="#A9E8D0" />
      <Path
        d="M116 136h112l5 46q-10 7-20 0-10 7-20 0-10 7-21 0-10 7-21 0-10 7-20 0-10 7-20 0Z"
        fill="#B9A2F7"
      />
      <Cake />
      <Gift x={-42} y={206} color="#5C94FC" />
      <Gift x={366} y={200} color="#FF6B57" />
      <Gift x={56} y={330} color="#FF6B57" />
      <Gift x={268} y={322} color="#5C94FC" />
    </G>
  );
}

function Decorations(): ReactElement {
  return (
    <G>
      <Garland x={0} y={6} />
      <Garland x={-80} y={-52} />
      <Star x={106} y={68} scale={0.7} />
      <Star x={218} y={66} scale={0.9} />
      <Star x={284} y={82} scale={0.7} />
    </G>
  );
}

export const BIRTHDAY_SCENE: SceneDefinition = {
  Background,
  DriftingLayer: Decorations,
  drift: { x: 6, y: 2 },
  kikoSlot: { x: 66, y: 216, size: 122 },
  slotByVocabKey: {
    table: { x: 276, y: 204, size: 80 },
    chair: { x: 212, y: 238, size: 72 },
    teddy: { x: 146, y: 240, size: 58 },
    spoon: { x: 216, y: 138, size: 36 },
    box: { x: 278, y: 244, size: 50 },
  },
};
