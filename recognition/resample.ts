import type { View } from '@/recognition/frame';
import { MODEL_SPECS } from '@/recognition/model-specs';
import type { Frame, ModelName } from '@/recognition/types';

/** Coordinates are 16.16 fixed point: without a JIT, integers are far cheaper than floats. */
const FIXED_POINT_ONE = 1 << 16;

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

  for (let row = 0; row < side; row++) {
    let fixedX = (originX + row * rowStepX) | 0;
    let fixedY = (originY + row * rowStepY) | 0;
    const rowEnd = (row + 1) * side * 3;
    for (let index = row * side * 3; index < rowEnd; index += 3) {
      const x = fixedX >> 16;
      const y = fixedY >> 16;
      fixedX += columnStepX;
      fixedY += columnStepY;
      if (x < 0 || x >= width || y < 0 || y >= height) continue;
      const offset = (y * width + x) * 3;
      input[index] = reds[pixels[offset]!]!;
      input[index + 1] = greens[pixels[offset + 1]!]!;
      input[index + 2] = blues[pixels[offset + 2]!]!;
    }
  }
}
