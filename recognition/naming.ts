import { getCenteredSquare } from '@/recognition/frame';
import { CLASSIFIER_KEYS } from '@/recognition/labels';
import type { ModelRunner } from '@/recognition/model-runner';
import type { Frame, ScoredItem } from '@/recognition/types';

const TEMPERATURE = 0.75;

export async function nameItems(runModel: ModelRunner, frame: Frame): Promise<ScoredItem[]> {
  const { scores } = await runModel('classifier', frame, getCenteredSquare(frame));
  const weights = scores.map((probability) => probability ** (1 / TEMPERATURE));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  const itemScores = new Map<string, number>();
  CLASSIFIER_KEYS.forEach((key, index) => {
    if (key !== null) itemScores.set(key, (itemScores.get(key) ?? 0) + weights[index]! / total);
  });
  return [...itemScores]
    .map(([vocabKey, score]) => ({ vocabKey, score }))
    .filter(({ score }) => score >= 0.6);
}
