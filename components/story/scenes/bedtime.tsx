import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Room, Star, WallStripes } from '@/components/story/scenes/shapes';
import type { SceneDefinition } from '@/components/story/stage';

const HANGING_STARS = [
  { x: -56, y: 70 },
  { x: 22, y: -64 },
  { x: 90, y: -24 },
  { x: 160, y: -84 },
  { x: 228, y: -36 },
  { x: 298, y: -74 },
  { x: 372, y: 58 },
];

function Background(): ReactElement {
  return (
    <G>
      <Room
        wallColor="#8C7FDB"
        wallPattern={<WallStripes color="#8375D3" />}
        floorColor="#6C62B8"
        floorLineColor="#5C52A6"
        baseboardColor="#D9CFFF"
      />
      <Rect x={112} y={16} width={104} height={92} rx={12} fill="#E9E0FF" />
      <Rect x={120} y={24} width={88} height={76} rx={7} fill="#262C66" />
      <Path d="M168 36a26 26 0 1 0 18 42 22 22 0 0 1-18-42Z" fill="#FFE27A" />
      <Star x={187} y={50} scale={0.7} />
      <Circle cx={131} cy={38} r={1.8} fill="#FFFFFF" stroke="none" />
      <Circle cx={197} cy={88} r={1.8} fill="#FFFFFF" stroke="none" />
      <Path
        d="M104 12h26q0 44-14 62 5 18 2 40h-14ZM224 12h-26q0 44 14 62-5 18-2 40h14Z"
        fill="#F79FCB"
      />
      <Rect x={98} y={8} width={132} height={7} rx={3.5} fill="#FFCB2E" />
      <Rect x={244} y={74} width={64} height={8} rx={4} fill="#F7B573" />
      <Rect x={20} y={74} width={64} height={8} rx={4} fill="#F7B573" />
      <Ellipse cx={160} cy={216} rx={146} ry={29} fill="#FFF1C2" />
      <Ellipse
        cx={160}
        cy={216}
        rx={130}
        ry={21}
        fill="none"
        stroke="#F5C84B"
        strokeDasharray="7 7"
      />
    </G>
  );
}

function HangingStars(): ReactElement {
  return (
    <G>
      {HANGING_STARS.map(({ x, y }) => (
        <G key={x}>
          <Path d={`M${x} -500V${y}`} fill="none" stroke="#D9CFFF" strokeWidth={1.4} />
          <Star x={x} y={y} scale={1.3} />
        </G>
      ))}
      <Star x={242} y={28} scale={0.6} />
      <Star x={306} y={18} scale={0.7} />
      <Star x={16} y={92} scale={0.7} />
    </G>
  );
}

export const BEDTIME_SCENE: SceneDefinition = {
  Background,
  DriftingLayer: HangingStars,
  drift: { x: 0, y: 6 },
  kikoSlot: { x: 74, y: 222, size: 122 },
  slotByVocabKey: {
    clock: { x: 52, y: 77, size: 54 },
    book: { x: 276, y: 77, size: 50 },
    bed: { x: 242, y: 216, size: 140 },
    teddy: { x: 164, y: 240, size: 60 },
    sock: { x: 238, y: 252, size: 50 },
  },
};
