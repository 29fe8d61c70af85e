import { range, sortBy } from 'remeda';

import { type Detection, detectObjects } from '@/recognition/detector';
import { getArea, getCentralRegion, getIntersectionArea, type Region } from '@/recognition/frame';
import { DETECTOR_KEYS } from '@/recognition/labels';
import type { ModelRunner } from '@/recognition/model-runner';
import type { Frame } from '@/recognition/types';

/** Even an instance too small to count scores this in the whole frame, so less skips the tiles. */
const MIN_CANDIDATE_SCORE = 0.07;
const MIN_INSTANCE_SCORE = 0.28;
/** Faint detections count only beside a clear one; alone, they are usually other objects. */
const MIN_BEST_SCORE = 0.42;

/**
 * The detector misses small instances in the whole frame, so it also runs on square tiles, and on
 * finer ones once it has found a small instance. These are fractions of the frame's long side.
 */
const COARSE_TILE_FRACTION = 0.5;
const FINE_TILE_FRACTION = 0.3;
const SMALL_INSTANCE_FRACTION = 0.125;

const MIN_TILE_OVERLAP = 0.35;

/** A box this close to a tile's inner edge, as a fraction of the tile, is a cut-off instance. */
const EDGE_MARGIN = 0.03;

/** Two boxes are one instance if they share this fraction of the smaller box. */
const MIN_DUPLICATE_OVERLAP = 0.4;

function getTileStarts(frameSide: number, tileSide: number): number[] {
  const gapCount = Math.ceil((frameSide - tileSide) / (tileSide * (1 - MIN_TILE_OVERLAP)));
  if (gapCount === 0) return [0];
  return range(0, gapCount + 1).map((index) => (index * (frameSide - tileSide)) / gapCount);
}

function getTiles({ width, height }: Frame, sideFraction: number): Region[] {
  const side = Math.min(width, height, Math.max(width, height) * sideFraction);
  return getTileStarts(height, side).flatMap((top) =>
    getTileStarts(width, side).map((left) => ({ left, top, width: side, height: side })),
  );
}

function isCutOff(box: Region, tile: Region, frame: Frame): boolean {
  const margin = tile.width * EDGE_MARGIN;
  const right = tile.left + tile.width;
  const bottom = tile.top + tile.height;
  return (
    (tile.left > 0 && box.left < tile.left + margin) ||
    (tile.top > 0 && box.top < tile.top + margin) ||
    (right < frame.width - 1 && box.left + box.width > right - margin) ||
    (bottom < frame.height - 1 && box.top + box.height > bottom - margin)
  );
}

function isDuplicate(first: Region, second: Region): boolean {
  const smallerArea = Math.min(getArea(first), getArea(second));
  return getIntersectionArea(first, second) > MIN_DUPLICATE_OVERLAP * smallerArea;
}

function suppressDuplicates(detections: Detection[]): Detection[] {
  const instances: Detection[] = [];
  for (const detection of sortBy(detections, ({ score }) => -score)) {
    if (!instances.some(({ box }) => isDuplicate(box, detection.box))) instances.push(detection);
  }
  return instances;
}

export async function countInstances(
  runModel: ModelRunner,
  frame: Frame,
  vocabKey: string,
): Promise<number> {
  if (!DETECTOR_KEYS.includes(vocabKey)) {
    throw new Error(`The detector has no class for vocabKey "${vocabKey}".`);
  }
  const wholeFrame = getCentralRegion(frame, 1);
  const frameDetections = await detectObjects(
    runModel,
    frame,
    wholeFrame,
    [vocabKey],
    MIN_CANDIDATE_SCORE,
  );
  if (frameDetections.length === 0) return 0;

  let instances = frameDetections.filter(({ score }) => score >= MIN_INSTANCE_SCORE);
  async function addInstances(tiles: Region[]): Promise<void> {
    const candidates = [...instances];
    for (const tile of tiles) {
      const detections = await detectObjects(runModel, frame, tile, [vocabKey], MIN_INSTANCE_SCORE);
      candidates.push(...detections.filter(({ box }) => !isCutOff(box, tile, frame)));
    }
    instances = suppressDuplicates(candidates);
  }

  await addInstances(getTiles(frame, COARSE_TILE_FRACTION));
  const smallArea = (Math.max(frame.width, frame.height) * SMALL_INSTANCE_FRACTION) ** 2;
  if (instances.some(({ box }) => getArea(box) < smallArea)) {
    await addInstances(getTiles(frame, FINE_TILE_FRACTION));
  }
  return instances.some(({ score }) => score >= MIN_BEST_SCORE) ? instances.length : 0;
}
