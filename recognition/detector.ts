import { ANCHORS } from '@/recognition/anchors';
import type { Region, View } from '@/recognition/frame';
import { DETECTOR_KEYS } from '@/recognition/labels';
import type { ModelRunner } from '@/recognition/model-runner';
import type { Frame } from '@/recognition/types';

export type Detection = { vocabKey: string; score: number; box: Region };

export const BOX_CENTER_SCALE = 10;
export const BOX_SIZE_SCALE = 5;

export function applySigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** The offsets of an anchor are in the order y, x, height, width. */
function decodeBox(offsets: Float32Array, anchorIndex: number, region: Region): Region {
  const anchor = ANCHORS[anchorIndex]!;
  const start = anchorIndex * 4;
  const centerY = anchor.centerY + (offsets[start]! / BOX_CENTER_SCALE) * anchor.height;
  const centerX = anchor.centerX + (offsets[start + 1]! / BOX_CENTER_SCALE) * anchor.width;
  const height = Math.exp(offsets[start + 2]! / BOX_SIZE_SCALE) * anchor.height;
  const width = Math.exp(offsets[start + 3]! / BOX_SIZE_SCALE) * anchor.width;
  return {
    left: region.left + (centerX - width / 2) * region.width,
    top: region.top + (centerY - height / 2) * region.height,
    width: width * region.width,
    height: height * region.height,
  };
}

/**
 * Returns the boxes of `vocabKeys` with a raw score of at least `minScore`, before any suppression
 * of overlaps. They are in frame pixels, without the view's rotation.
 */
export async function detectObjects(
  runModel: ModelRunner,
  frame: Frame,
  view: View,
  vocabKeys: readonly string[],
  minScore: number,
): Promise<Detection[]> {
  const { coordinates, scores: logits } = await runModel('detector', frame, view);
  const minLogit = Math.log(minScore / (1 - minScore));
  const classCount = DETECTOR_KEYS.length;
  const logitCount = logits.length;
  const detections: Detection[] = [];
  DETECTOR_KEYS.forEach((vocabKey, classIndex) => {
    if (vocabKey === null || !vocabKeys.includes(vocabKey)) return;
    for (let index = classIndex; index < logitCount; index += classCount) {
      if (logits[index]! < minLogit) continue;
      const box = decodeBox(coordinates, Math.floor(index / classCount), view);
      detections.push({ vocabKey, score: applySigmoid(logits[index]!), box });
    }
  });
  return detections;
}
