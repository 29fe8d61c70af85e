import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { range } from 'remeda';

/** The y coordinate at which an indoor scene's wall meets its floor. */
const FLOOR_Y = 170;

type Placement = { x: number; y: number; scale?: number };

function getTransform({ x, y, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

type RoomProps = {
  wallColor: string;
  wallPattern: ReactElement;
  floorColor: string;
  floorLineColor: string;
  baseboardColor: string;
};

export function Room({
  wallColor,
  wallPattern,
  floorColor,
  floorLineColor,
  baseboardColor,
}: RoomProps): ReactElement {
  const floorLines = range(-14, 15).map(
    (index) => `M${160 + index * 44} ${FLOOR_Y}l${index * 130} 500`,
  );
  return (
    <G>
      <Rect x={-600} y={-500} width={1520} height={700} fill={wallColor} stroke="none" />
      {wallPattern}
      <Rect x={-600} y={FLOOR_Y} width={1520} height={600} fill={floorColor} />
      <Path d={floorLines.join('')} fill="none" stroke={floorLineColor} />
      <Rect x={-600} y={FLOOR_Y - 11} width={1520} height={11} fill={baseboardColor} />
    </G>
  );
}

export function WallStripes({ color }: { color: string }): ReactElement {
  const stripes = range(-14, 22).map((index) => `M${index * 44 + 17} -500h22v700h-22Z`);
  return <Path d={stripes.join('')} fill={color} stroke="none" />;
}

export function Cloud(placement: Placement): ReactElement {
  return (
    <Path
      transform={getTransform(placement)}
      d="M-26 12a11 11 0 0 1 0-22 16 16 0 0 1 30-8 13 13 0 0 1 20 8 11 11 0 0 1 2 22Z"
      fill="#FFFFFF"
    />
  );
}

export function Star(placement: Placement): ReactElement {
  return (
    <Path
      transform={getTransform(placement)}
      d="M0-12 4-5 12-4 6 2 7 10 0 6-7 10-6 2-12-4-4-5Z"
      fill="#FFDD55"
    />
  );
}

export function Flower({ color, ...placement }: Placement & { color: string }): ReactElement {
  return (
    <G transform={getTransform(placement)} strokeWidth={1.6}>
      <Path d="M0 6v11" fill="none" />
      <Path
        d="M-3-4a4 4 0 1 1 6 0 4 4 0 1 1 2 6 4 4 0 1 1-5 3 4 4 0 1 1-5-3 4 4 0 1 1 2-6Z"
        fill={color}
      />
      <Circle r={2.6} fill="#FFCB2E" />
    </G>
  );
}

export function Bubble(placement: Placement): ReactElement {
  return (
    <G transform={getTransform(placement)}>
      <Circle r={10} fill="#FFFFFF" fillOpacity={0.6} stroke="#4FA3E0" strokeWidth={1.4} />
      <Path d="M-6-2q1-4 5-4.5" fill="none" stroke="#FFFFFF" />
    </G>
  );
}
