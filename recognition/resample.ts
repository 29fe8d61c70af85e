import type { View } from '@/recognition/frame';
import { MODEL_SPECS } from '@/recognition/model-specs';
import type { Frame, ModelName } from '@/recognition/types';

type Range = { min: number; max: number };

/** Coordinates are 16.16 fixed point: without a JIT, integers are far cheaper than floats. */
const FIXED_POINT_ONE = 1 << 16;

/** The real-valued range of `column` in which `start + column * step` lies within `pixelCount`. */
function getColumnRange(start: number, step: number, pixelCount: number): Range {
  // Half a unit of margin keeps a step of 0 from dividing 0 by 0.
  const atFirstPixel = (-0.5 - start) / step;
  const atLastPixel = (pixelCount * FIXED_POINT_ONE - 0.5 - start) / step;
  return { min: Math.min(atFirstPixel, atLastPixel), max: Math.max(atFirstPixel, atLastPixel) };
}

/**
 * Writes `view` of `frame` to `input`, normalized for the model. Samples outside the frame are
 * skipped, so a zeroed `input` is the padding. Nearest-neighbor sampling names objects as well as
 * bilinear sampling, with a quarter of the reads.
 */
export function resampleView(frame: Frame, view: View, name: ModelName, input: Float32Array): void {
  const { width, height, pixels } = frame;
  const { inputSide: side, mean, deviation } = MODEL_SPECS[name];
  const { angle = 0, isMirrored = false, gains = [1, 1, 1] } = view;
  const createLookupTable = (gain: number): number[] =>
    Array.from({ length: 256 }, (_, byte) => (Math.min(byte * gain, 255) - mean) / deviation);
  const reds = createLookupTable(gains[0]);
  const greens = createLookupTable(gains[1]);
  const blues = createLookupTable(gains[2]);

  const columnStep = ((isMirrored ? -view.width : view.width) / side) * FIXED_POINT_ONE;
  const rowStep = (view.height / side) * FIXED_POINT_ONE;
  const columnStepX = Math.round(columnStep * Math.cos(angle)) | 0;
  const columnStepY = Math.round(columnStep * Math.sin(angle)) | 0;
  const rowStepX = -rowStep * Math.sin(angle);
  const rowStepY = rowStep * Math.cos(angle);
  const halfSide = (side - 1) / 2;
  const originX =
    (view.left + view.width / 2) * FIXED_POINT_ONE - halfSide * (columnStepX + rowStepX);
  const originY =
    (view.top + view.height / 2) * FIXED_POINT_ONE - halfSide * (columnStepY + rowStepY);

  const rowLength = side * 3;
  let previousY: number | null = null;
  for (let row = 0; row < side; row++) {
    const startX = (originX + row * rowStepX) | 0;
    const startY = (originY + row * rowStepY) | 0;
    const rowStart = row * rowLength;
    // An enlarged upright view repeats rows, and copyWithin() runs natively.
    if (angle === 0 && startY >> 16 === previousY) {
      input.copyWithin(rowStart, rowStart - rowLength, rowStart);
      continue;
    }
    previousY = startY >> 16;

    // Clipping the row to the frame saves a bounds check per sample.
    const rangeX = getColumnRange(startX, columnStepX, width);
    const rangeY = getColumnRange(startY, columnStepY, height);
    const firstColumn = Math.ceil(Math.max(rangeX.min, rangeY.min, 0));
    const lastColumn = Math.floor(Math.min(rangeX.max, rangeY.max, side - 1));
    let fixedX = (startX + firstColumn * columnStepX) | 0;
    let fixedY = (startY + firstColumn * columnStepY) | 0;
    const lastIndex = rowStart + lastColumn * 3;
    for (let index = rowStart + firstColumn * 3; index <= lastIndex; index += 3) {
      const offset = ((fixedY >> 16) * width + (fixedX >> 16)) * 3;
      input[index] = reds[pixels[offset]!]!;
      input[index + 1] = greens[pixels[offset + 1]!]!;
      input[index + 2] = blues[pixels[offset + 2]!]!;
      fixedX += columnStepX;
      fixedY += columnStepY;
    }
  }
}
