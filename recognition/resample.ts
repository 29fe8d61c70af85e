import type { Region } from '@/recognition/frame';
import { MODEL_SPECS } from '@/recognition/model-specs';
import type { Frame, ModelName } from '@/recognition/types';

const TAP_COUNT = 4;

const normalizationTables = new Map<ModelName, Float32Array>();

/** Maps the sum of TAP_COUNT bytes to the model's input value. */
function getNormalizationTable(name: ModelName): Float32Array {
  const { mean, deviation } = MODEL_SPECS[name];
  const table =
    normalizationTables.get(name) ??
    Float32Array.from(
      { length: 255 * TAP_COUNT + 1 },
      (_, sum) => (sum / TAP_COUNT - mean) / deviation,
    );
  normalizationTables.set(name, table);
  return table;
}

/** The source index at `phase` (0 to 1) of each output pixel, clamped to the frame. */
function getSourceIndices(
  start: number,
  length: number,
  limit: number,
  side: number,
  phase: number,
): number[] {
  return Array.from({ length: side }, (_, index) =>
    Math.min(Math.max(Math.floor(start + ((index + phase) * length) / side), 0), limit - 1),
  );
}

/** Writes `region` of `frame` to `input`, scaled and normalized for the model. */
export function resampleRegion(
  frame: Frame,
  region: Region,
  name: ModelName,
  input: Float32Array,
): void {
  const { width, height, pixels } = frame;
  const side = MODEL_SPECS[name].inputSide;
  const table = getNormalizationTable(name);
  const leftColumns = getSourceIndices(region.left, region.width, width, side, 0.25);
  const rightColumns = getSourceIndices(region.left, region.width, width, side, 0.75);
  const topRows = getSourceIndices(region.top, region.height, height, side, 0.25);
  const bottomRows = getSourceIndices(region.top, region.height, height, side, 0.75);
  let index = 0;
  for (let y = 0; y < side; y++) {
    const top = pixels.subarray(topRows[y]! * width * 3);
    const bottom = pixels.subarray(bottomRows[y]! * width * 3);
    for (let x = 0; x < side; x++) {
      let left = leftColumns[x]! * 3;
      let right = rightColumns[x]! * 3;
      input[index++] = table[top[left]! + top[right]! + bottom[left++]! + bottom[right++]!]!;
      input[index++] = table[top[left]! + top[right]! + bottom[left++]! + bottom[right++]!]!;
      input[index++] = table[top[left]! + top[right]! + bottom[left]! + bottom[right]!]!;
    }
  }
}
