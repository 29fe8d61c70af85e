import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { range } from 'remeda';

import { Bubble, Room } from '@/components/story/scenes/shapes';
import type { SceneDefinition } from '@/components/story/stage';

const TILE_LINES = [
  ...range(-16, 26).map((index) => `M${index * 36} -500v700`),
  ...range(-13, 5).map((index) => `M-600 ${index * 36 + 15}h1520`),
].join('');

function Background(): ReactElement {
  return (
    <G>
      <Room
        wallColor="#BFE9F7"
        wallPattern={<Path d={TILE_LINES} fill="none" stroke="#E6F8FE" />}
        floorColor="#FFE7CF"
        floorLineColor="#F7CB9C"
        baseboardColor="#FFFFFF"
      />
      <Circle cx={258} cy={-40} r={36} fill="#FFFFFF" />
      <Circle cx={258} cy={-40} r={29} fill="#86C4FF" />
      <Path d="M258-69v58M229-40h58" fill="none" />
      <Ellipse cx={130} cy={226} rx={104} ry={19} fill="#F79FCB" />
      <Rect x={180} y={64} width={58} height={8} rx={4} fill="#F7B573" />
      <Path d="M30 150V46q0-22 22-22 14 0 18 12" fill="none" strokeWidth={9} />
      <Path d="M30 150V46q0-22 22-22 14 0 18 12" fill="none" stroke="#DDE3F0" strokeWidth={4.6} />
      <Path d="M58 48q2-14 13-16t19 8Z" fill="#DDE3F0" />
      <Path d="M254 196l-5 26h9l5-26ZM298 196l5 26h-9l-5-26Z" fill="#E39A0B" />
      <Rect x={246} y={187} width={60} height={11} rx={5.5} fill="#FFCB2E" />
    </G>
  );
}

function Bubbles(): ReactElement {
  return (
    <G>
      <Bubble x={54} y={92} />
      <Bubble x={150} y={26} scale={0.9} />
      <Bubble x={226} y={100} scale={0.7} />
      <Bubble x={288} y={26} scale={1.1} />
      <Bubble x={-40} y={70} scale={1.5} />
      <Bubble x={372} y={96} scale={1.4} />
      <Bubble x={50} y={-50} scale={1.6} />
      <Bubble x={160} y={-36} scale={1.3} />
      <Bubble x={30} y={-110} scale={1.2} />
    </G>
  );
}

function Bathtub(): ReactElement {
  return (
    <G>
      <Path
        d="M28 150a14 14 0 0 1 18-18 17 17 0 0 1 32 4 13 13 0 0 1 22 3 14 14 0 0 1 24 0 13 13 0 0 1 22-3 17 17 0 0 1 30-4 15 15 0 0 1 26 2 12 12 0 0 1 18 16Z"
        fill="#FFFFFF"
      />
      <Path d="M60 196l-8 18h16l10-16ZM188 196l8 18h-16l-10-16Z" fill="#FFCB2E" />
      <Path d="M24 154h200c0 34-20 50-54 50H78c-34 0-54-16-54-50Z" fill="#5C94FC" />
      <Path d="M40 170q5 16 22 21" fill="none" stroke="#B5D0FF" strokeWidth={4} />
      <Rect x={14} y={146} width={220} height={14} rx={7} fill="#F0F6FF" />
    </G>
  );
}

export const BATH_SCENE: SceneDefinition = {
  Background,
  DriftingLayer: Bubbles,
  Foreground: Bathtub,
  drift: { x: 3, y: 9 },
  kikoSlot: { x: 116, y: 162, size: 126 },
  slotByVocabKey: {
    ball: { x: 198, y: 146, size: 46 },
    bowl: { x: 124, y: 246, size: 54 },
    cup: { x: 211, y: 69, size: 44 },
    towel: { x: 278, y: 124, size: 68 },
    sock: { x: 276, y: 190, size: 50 },
  },
};
