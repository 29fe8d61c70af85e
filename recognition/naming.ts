import { partition } from 'remeda';

import { getVocabItem } from '@/content/vocabulary';
import { scoreClassifierOutput, type WordScores } from '@/recognition/classifier-scores';
import { detectObjects } from '@/recognition/detector';
import { RAW_SCORE_RANGE, scoreDetections } from '@/recognition/detector-scores';
import { estimateGains } from '@/recognition/exposure';
import { getCentralRegion, type View } from '@/recognition/frame';
import { DETECTOR_KEYS, getGeneralKey } from '@/recognition/labels';
import type { ModelRunner } from '@/recognition/model-runner';
import { estimateTilt } from '@/recognition/tilt';
import type { Frame, ScoredItem } from '@/recognition/types';

const MIN_ITEM_SCORE = 0.6;
const MAX_ITEM_COUNT = 3;

/** The fraction of the frame's long side in each classifier view. */
const FIRST_VIEW_COVERAGE = 0.7;
const SECOND_VIEW_COVERAGE = 0.9;

/** Outside this range of first-view scores, more model runs rarely change the result. */
const MIN_UNCERTAIN_SCORE = 0.3;
const MIN_CERTAIN_SCORE = 0.75;

/** How far the classifier's best other word discounts a detection. */
const RIVAL_WEIGHT = 0.5;

const DETECTED_KEYS = DETECTOR_KEYS.filter((key) => key !== null);

function rankWords(scores: WordScores): ScoredItem[] {
  return [...scores]
    .map(([vocabKey, score]) => ({ vocabKey, score }))
    .sort((first, second) => second.score - first.score);
}

function isSpecific({ vocabKey }: ScoredItem): boolean {
  return !getVocabItem(vocabKey).isGeneral;
}

function isUncertain(scores: WordScores): boolean {
  const words = rankWords(scores);
  const specificScore = words.find(isSpecific)?.score ?? 0;
  if (specificScore >= MIN_UNCERTAIN_SCORE) return specificScore < MIN_CERTAIN_SCORE;
  // No specific word is within reach, but a general word may be.
  const bestScore = words[0]?.score ?? 0;
  return bestScore >= MIN_UNCERTAIN_SCORE && bestScore < MIN_ITEM_SCORE;
}

/** Averages two views, but a hazard keeps its higher score: one view of it is enough. */
function combineViews(first: WordScores, second: WordScores): WordScores {
  return new Map(
    [...first].map(([vocabKey, firstScore]) => {
      const secondScore = second.get(vocabKey) ?? 0;
      const isHazard = getVocabItem(vocabKey).safetyClass === 'hazard';
      return [
        vocabKey,
        isHazard ? Math.max(firstScore, secondScore) : (firstScore + secondScore) / 2,
      ];
    }),
  );
}

/** A detection raises its word's score as independent evidence, and lowers none. */
function addDetections(classifierScores: WordScores, detectorScores: WordScores): WordScores {
  const specificWords = rankWords(classifierScores).filter(isSpecific);
  const scores = new Map(classifierScores);
  for (const [vocabKey, detectorScore] of detectorScores) {
    const rivalScore = specificWords.find((word) => word.vocabKey !== vocabKey)?.score ?? 0;
    const evidence = detectorScore * (1 - RIVAL_WEIGHT * rivalScore);
    scores.set(vocabKey, 1 - (1 - (scores.get(vocabKey) ?? 0)) * (1 - evidence));
  }
  return scores;
}

function selectItems(scores: WordScores): ScoredItem[] {
  const words = rankWords(scores).filter(({ score }) => score >= MIN_ITEM_SCORE);
  const [specificWords, generalWords] = partition(words, isSpecific);
  const coveredKeys = specificWords.map(({ vocabKey }) => getGeneralKey(getVocabItem(vocabKey)));
  const fallbackWords = generalWords.filter(({ vocabKey }) => !coveredKeys.includes(vocabKey));
  return [...specificWords, ...fallbackWords].slice(0, MAX_ITEM_COUNT);
}

/** A clear frame costs one classifier run; an uncertain one adds a second view and the detector. */
export async function nameItems(runModel: ModelRunner, frame: Frame): Promise<ScoredItem[]> {
  const angle = estimateTilt(frame);
  const gains = estimateGains(frame);
  const getView = (coverage: number): View => ({ ...getCentralRegion(frame, coverage), angle });
  const classifyView = async (view: View): Promise<WordScores> =>
    scoreClassifierOutput((await runModel('classifier', frame, { ...view, gains })).scores);

  const firstScores = await classifyView(getView(FIRST_VIEW_COVERAGE));
  if (!isUncertain(firstScores)) return selectItems(firstScores);

  const secondScores = await classifyView({ ...getView(SECOND_VIEW_COVERAGE), isMirrored: true });
  const detections = await detectObjects(
    runModel,
    frame,
    getView(1),
    DETECTED_KEYS,
    RAW_SCORE_RANGE.min,
  );
  return selectItems(
    addDetections(combineViews(firstScores, secondScores), scoreDetections(detections, frame)),
  );
}
