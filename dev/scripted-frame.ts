import type { Scene } from '@/dev/scripted-vision';
import type { Frame } from '@/recognition/types';

type Rgb = readonly [red: number, green: number, blue: number];

const FRAME_WIDTH = 222;
const FRAME_HEIGHT = 480;

const COLOR_SAMPLES: Record<string, Rgb> = {
  red: [205, 30, 35],
  orange: [245, 130, 25],
  yellow: [245, 215, 40],
  green: [50, 160, 65],
  blue: [35, 90, 205],
  purple: [120, 50, 165],
  pink: [245, 140, 185],
  brown: [115, 70, 40],
  black: [22, 22, 22],
  white: [242, 242, 242],
  gray: [122, 122, 122],
};

/** Seven colors in equal shares, so that none reaches the coverage of a dominant color. */
const BACKGROUND_COLORS = ['red', 'yellow', 'green', 'blue', 'purple', 'pink', 'orange'];
const BACKGROUND_CELL_SIDE = 7;

/** Each instance is a square of this color, which the scripted detector finds in its input. */
export const MARKER_COLOR: Rgb = [0, 255, 255];
const MARKER_SIDE = 40;
const MARKER_COLUMN_COUNT = 3;
const MARKER_PITCH = 70;

function getColorSample(colorKey: string): Rgb {
  const color = COLOR_SAMPLES[colorKey];
  if (color === undefined) throw new Error(`Scene colorKey "${colorKey}" is not a color.`);
  return color;
}

function fillRectangle(
  frame: Frame,
  left: number,
  top: number,
  width: number,
  height: number,
  color: Rgb,
): void {
  const row = new Uint8Array(Math.min(width, frame.width - left) * 3).map(
    (_, index) => color[index % 3]!,
  );
  for (let y = top; y < Math.min(top + height, frame.height); y++) {
    frame.pixels.set(row, (y * frame.width + left) * 3);
  }
}

function drawBackground(frame: Frame): void {
  for (let row = 0; row * BACKGROUND_CELL_SIDE < frame.height; row++) {
    for (let column = 0; column * BACKGROUND_CELL_SIDE < frame.width; column++) {
      const colorKey = BACKGROUND_COLORS[(column + row * 3) % BACKGROUND_COLORS.length]!;
      const side = BACKGROUND_CELL_SIDE;
      fillRectangle(frame, column * side, row * side, side, side, getColorSample(colorKey));
    }
  }
}

/** Strong contrast without one sharp edge. */
function drawBlur(frame: Frame): void {
  for (let y = 0; y < frame.height; y++) {
    const level = Math.round(140 + 80 * Math.sin(y / 25));
    fillRectangle(frame, 0, y, frame.width, 1, [level, level, level]);
  }
}

function drawMarkers(frame: Frame, count: number): void {
  for (let index = 0; index < count; index++) {
    const left = 20 + (index % MARKER_COLUMN_COUNT) * MARKER_PITCH;
    const top = 110 + Math.floor(index / MARKER_COLUMN_COUNT) * MARKER_PITCH;
    fillRectangle(frame, left, top, MARKER_SIDE, MARKER_SIDE, MARKER_COLOR);
  }
}

/** Draws what the recognizer reads from pixels: quality, color and instance positions. */
export function drawScene({ colorKey, count = 0, quality }: Scene): Frame {
  const pixels = new Uint8Array(FRAME_WIDTH * FRAME_HEIGHT * 3);
  const frame = { width: FRAME_WIDTH, height: FRAME_HEIGHT, pixels };
  if (quality === 'dark') return frame;
  if (quality === 'blurry') {
    drawBlur(frame);
    return frame;
  }
  drawBackground(frame);
  if (colorKey !== undefined) fillRectangle(frame, 60, 135, 102, 210, getColorSample(colorKey));
  drawMarkers(frame, count);
  return frame;
}
