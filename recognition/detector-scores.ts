import { clamp } from 'remeda';

import { getVocabItem } from '@/content/vocabulary';
import type { WordScores } from '@/recognition/classifier-scores';
import type { Detection } from '@/recognition/detector';
import { getArea, type Region } from '@/recognition/frame';
import { getGeneralKey } from '@/recognition/labels';
import type { Frame } from '@/recognition/types';

/** The detector's calibration maps this range of raw scores linearly to 0 to MAX_SCORE. */
export const RAW_SCORE_RANGE = { min: 0.3, max: 0.8 };
const MAX_SCORE = 0.9;

/** As fractions of the frame: the box size of full weight, and the distance of zero weight. */
const FULL_WEIGHT_SIZE = 0.5;
const ZERO_WEIGHT_DISTANCE = 0.6;

function calibrateScore(rawScore: number): number {
  const { min, max } = RAW_SCORE_RANGE;
  return (MAX_SCORE * (clamp(rawScore, RAW_SCORE_RANGE) - min)) / (max - min);
}

/** A child points at something large and central, not at the table in the background. */
function getProminence(box: Region, { width, height }: Frame): number {
  const size = Math.sqrt(getArea(box) / (width * height));
  const distance = Math.hypot(
    (box.left + box.width / 2) / width - 0.5,
    (box.top + box.height / 2) / height - 0.5,
  );
  return (
    Math.min(size / FULL_WEIGHT_SIZE, 1) * Math.max(1 - (distance / ZERO_WEIGHT_DISTANCE) ** 2, 0)
  );
}

/** Scores each detected word, and the general word that covers it, by its best box. */
export function scoreDetections(detections: Detection[], frame: Frame): WordScores {
  const scores: WordScores = new Map();
  for (const { vocabKey, score: rawScore, box } of detections) {
    const score = calibrateScore(rawScore) * getProminence(box, frame);
    for (const key of [vocabKey, getGeneralKey(getVocabItem(vocabKey))]) {
      if (key !== null) scores.set(key, Math.max(scores.get(key) ?? 0, score));
    }
  }
  return scores;
}
