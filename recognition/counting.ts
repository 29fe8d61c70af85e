import { range } from 'remeda';

import { type Detection, detectObjects } from '@/recognition/detector';
import { getArea, getCentralRegion, getIntersectionArea, type Region } from '@/recognition/frame';
import { DETECTOR_KEYS } from '@/recognition/labels';
import type { ModelRunner } from '@/recognition/model-runner';
import type { Frame } from '@/recognition/types';

const MIN_INSTANCE_SCORE = 0.4;

/** The detector misses small instances in the whole frame, so it also runs on square tiles. */
const TILE_SIDE_FRACTION = 0.5;
const MIN_TILE_OVERLAP = 0.4;

/** A box this close to a tile's inner edge, as a fraction of the tile, is a cut-off instance. */
const EDGE_MARGIN = 0.02;

/** Two boxes are one instance if they share this fraction of the smaller box. */
const MIN_DUPLICATE_OVERLAP = 0.6;

function getTileStarts(frameSide: number, tileSide: number): number[] {
  const gapCount = Math.ceil((frameSide - tileSide) / (tileSide * (1 - MIN_TILE_OVERLAP)));
  if (gapCount === 0) return [0];
  return range(0, gapCount + 1).map((index) => (index * (frameSide - tileSide)) / gapCount);
}

function getTiles({ width, height }: Frame): Region[] {
  const side = Math.min(width, height, Math.max(width, height) * TILE_SIDE_FRACTION);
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

export async function countInstances(
  runModel: ModelRunner,
  frame: Frame,
  vocabKey: string,
): Promise<number> {
  if (!DETECTOR_KEYS.includes(vocabKey)) {
    throw new Error(`The detector has no class for vocabKey "${vocabKey}".`);
  }
  const candidates: Detection[] = [];
  for (const tile of [getCentralRegion(frame, 1), ...getTiles(frame)]) {
    const detections = await detectObjects(runModel, frame, tile, [vocabKey]);
    candidates.push(
      ...detections.filter(
        ({ score, box }) => score >= MIN_INSTANCE_SCORE && !isCutOff(box, tile, frame),
      ),
    );
  }

  const instances: Region[] = [];
  for (const { box } of candidates.sort((first, second) => second.score - first.score)) {
    if (!instances.some((instance) => isDuplicate(instance, box))) instances.push(box);
  }
  return instances.length;
}
