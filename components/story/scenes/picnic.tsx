import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Cloud, Flower } from '@/components/story/scenes/shapes';
import type { SceneDefinition } from '@/components/story/stage';

const BLANKET_OUTLINE = 'M104 158h176l32 82H66Z';

function Tree({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M-10 0q4-26 1-52H9Q6-26 11 0-0 4-10 0Z" fill="#B9793F" />
      <Path
        d="M-28-44a20 20 0 0 1-9-36 24 24 0 0 1 30-26 22 22 0 0 1 37 12 22 22 0 0 1 6 42c-10 16-48 18-64 8Z"
        fill="#37B86B"
      />
      <Circle cx={-18} cy={-72} r={5} fill="#FF6B57" />
      <Circle cx={10} cy={-90} r={5} fill="#FF6B57" />
      <Circle cx={20} cy={-60} r={5} fill="#FF6B57" />
    </G>
  );
}

function Background(): ReactElement {
  return (
    <G>
      <Rect x={-600} y={-500} width={1520} height={700} fill="#9BD3FF" stroke="none" />
      <Circle cx={150} cy={44} r={36} fill="#FFF1C2" fillOpacity={0.6} stroke="none" />
      <Circle cx={150} cy={44} r={24} fill="#FFCB2E" />
      <Path d="M-600 120q150-60 300-10T0 108t200 4 260-6 460 10v200H-600Z" fill="#B4EB94" />
      <Path d="M-600 150q250-40 480-14t240 0 300-2 500 10v600H-600Z" fill="#7FD873" />
      <Tree x={272} y={140} />
      <Tree x={-76} y={156} />
      <Tree x={440} y={166} />
      <Path d={BLANKET_OUTLINE} fill="#FFF8F0" stroke="none" />
      <G fill="#FF6B57" fillOpacity={0.42} stroke="none">
        <Path d="M104 158h25l-28 82H66ZM154 158h25l-8 82h-35ZM205 158h25l12 82h-35ZM255 158h25l32 82h-35Z" />
        <Path d="M104 158h176l5 13H98ZM91 186h200l6 16H84ZM75 220h229l8 20H66Z" />
      </G>
      <Path d={BLANKET_OUTLINE} fill="none" />
      <Flower x={24} y={226} color="#FFFFFF" />
      <Flower x={-34} y={196} color="#F79FCB" />
      <Flower x={356} y={206} color="#FFFFFF" />
      <Flower x={60} y={290} scale={1.3} color="#F79FCB" />
      <Flower x={176} y={296} scale={1.3} color="#FFFFFF" />
      <Flower x={280} y={284} scale={1.3} color="#B9A2F7" />
    </G>
  );
}

function Clouds(): ReactElement {
  return (
    <G>
      <Cloud x={56} y={40} />
      <Cloud x={196} y={74} scale={0.7} />
      <Cloud x={376} y={44} />
    </G>
  );
}

export const PICNIC_SCENE: SceneDefinition = {
  Background,
  DriftingLayer: Clouds,
  drift: { x: 12, y: 0 },
  kikoSlot: { x: 66, y: 200, size: 122 },
  slotByVocabKey: {
    basket: { x: 172, y: 188, size: 76 },
    banana: { x: 240, y: 190, size: 50 },
    cup: { x: 132, y: 234, size: 48 },
    spoon: { x: 200, y: 234, size: 42 },
    ball: { x: 276, y: 238, size: 56 },
  },
};
