import { sumBy, unique } from 'remeda';

import type { VocabItem } from '@/content/vocabulary';
import { CLASSIFIER_CLASSES, getGeneralKey } from '@/recognition/labels';

/** Scores by vocabulary key, each approximating the probability that the word is correct. */
export type WordScores = Map<string, number>;

/** Below 1, because the classifier is under-confident. */
const TEMPERATURE = 0.77;

/** A class that is no word (a submarine, a lemur) is less likely at home than in ImageNet. */
const UNMAPPED_PRIOR = 0.5;
/** Missing a hazard costs more than missing a toy. */
const HAZARD_PRIOR = 3;
/** The classifier gives these labels to bare walls and floors. */
const SURFACE_LABELS = ['envelope', 'shower curtain', 'tray', 'window screen'];
const SURFACE_PRIOR = 0.2;

/** While its words have less evidence than this, a shared label mostly counts for none of them. */
const MIN_SHARED_EVIDENCE = 0.005;

function getPrior(label: string, items: VocabItem[]): number {
  if (items.length === 0) return UNMAPPED_PRIOR;
  if (SURFACE_LABELS.includes(label)) return SURFACE_PRIOR;
  return items.every((item) => item.safetyClass === 'hazard') ? HAZARD_PRIOR : 1;
}

const PRIORS = CLASSIFIER_CLASSES.map(({ label, items }) => getPrior(label, items));

const MAPPED_CLASSES = CLASSIFIER_CLASSES.map(({ items }, classIndex) => ({
  classIndex,
  vocabKeys: items.map((item) => item.key),
  generalKeys: unique(items.map(getGeneralKey).filter((key) => key !== null)),
})).filter(({ vocabKeys }) => vocabKeys.length > 0);

/** The classifier's calibration: a softmax temperature and a prior per class. */
function calibrateProbabilities(probabilities: Float32Array): Float32Array {
  if (probabilities.some((probability) => probability < 0 || probability > 1.001)) {
    throw new Error('Model "classifier" returned a probability outside [0, 1].');
  }
  const weights = probabilities.map(
    (probability, index) => probability ** (1 / TEMPERATURE) * PRIORS[index]!,
  );
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return total === 0 ? weights : weights.map((weight) => weight / total);
}

function addScore(scores: WordScores, vocabKey: string, score: number): void {
  scores.set(vocabKey, (scores.get(vocabKey) ?? 0) + score);
}

/**
 * Sums the calibrated probabilities of each word's labels. A label that several words list
 * (`quilt`: bed and blanket) is divided in proportion to the evidence of their exclusive labels.
 * A general word scores every label of the words that it covers.
 */
export function scoreClassifierOutput(rawProbabilities: Float32Array): WordScores {
  const probabilities = calibrateProbabilities(rawProbabilities);
  const exclusiveScores: WordScores = new Map();
  const generalScores: WordScores = new Map();
  for (const { classIndex, vocabKeys, generalKeys } of MAPPED_CLASSES) {
    const probability = probabilities[classIndex]!;
    if (vocabKeys.length === 1) addScore(exclusiveScores, vocabKeys[0]!, probability);
    for (const generalKey of generalKeys) addScore(generalScores, generalKey, probability);
  }

  const getEvidence = (vocabKey: string): number => exclusiveScores.get(vocabKey) ?? 0;
  const scores = new Map(exclusiveScores);
  for (const { classIndex, vocabKeys } of MAPPED_CLASSES) {
    if (vocabKeys.length === 1) continue;
    const totalEvidence = sumBy(vocabKeys, getEvidence) + MIN_SHARED_EVIDENCE;
    for (const vocabKey of vocabKeys) {
      addScore(
        scores,
        vocabKey,
        (probabilities[classIndex]! * getEvidence(vocabKey)) / totalEvidence,
      );
    }
  }
  return new Map([...scores, ...generalScores]);
}
