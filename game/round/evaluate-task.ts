import { getVocabItem, type VocabItem } from '@/content/vocabulary';
import { getRecognitionRequest, isValidAnswer, type Task } from '@/game/tasks/task';
import type { FrameAnalysis, RecognitionResult } from '@/recognition/types';

/** The broader word that is also true of an item: a sandal answers "Find a shoe". */
const BROADER_KEYS: Record<string, string> = { boot: 'shoe', sandal: 'shoe' };

export type Evaluation =
  | { outcome: 'match' | 'mismatch' | 'hazard' | 'tooFew' | 'tooMany'; vocabKey: string }
  | { outcome: 'unrecognized' | 'tooDark' | 'blurry' };

function createMismatch(vocabKey: string | null | undefined): Evaluation {
  return vocabKey ? { outcome: 'mismatch', vocabKey } : { outcome: 'unrecognized' };
}

function isTargetItem(task: Task, { key }: VocabItem): boolean {
  return key === task.target || BROADER_KEYS[key] === task.target;
}

/** `items` holds no hazard, and its specific words come before its general ones. */
function evaluateItems(task: Task, analysis: FrameAnalysis, items: VocabItem[]): Evaluation {
  const match: Evaluation = { outcome: 'match', vocabKey: task.target };
  // A general word such as "clothes" may be true of the target, so it proves no mismatch.
  const specificKey = items.find((item) => !item.isGeneral)?.key;
  const request = getRecognitionRequest(task);

  if (request.kind === 'color') {
    if (analysis.colorKey === task.target) return match;
    return createMismatch(specificKey ?? analysis.colorKey);
  }
  if (request.kind === 'body') {
    if (analysis.bodyRegion === request.region) return match;
    // `hand` and `foot` are vocabulary keys too; `face` is not.
    return createMismatch(
      analysis.bodyRegion === 'face' ? null : (analysis.bodyRegion ?? specificKey),
    );
  }
  if (request.kind === 'count') {
    const expectedCount = task.count ?? 1;
    if (analysis.instanceCount === expectedCount) return match;
    if (analysis.instanceCount > 0) {
      const outcome = analysis.instanceCount < expectedCount ? 'tooFew' : 'tooMany';
      return { outcome, vocabKey: task.target };
    }
    return createMismatch(items.some((item) => isTargetItem(task, item)) ? null : specificKey);
  }

  const answer = items.find((item) => isValidAnswer(task, item));
  if (answer) return { outcome: 'match', vocabKey: answer.key };
  if (items.some((item) => isTargetItem(task, item))) return match;
  return createMismatch(task.type === 'findCategory' ? items[0]?.key : specificKey);
}

export function evaluateTask(task: Task, result: RecognitionResult): Evaluation {
  if (result.status !== 'analyzed') return { outcome: result.status };

  const items = result.items.map(({ vocabKey }) => getVocabItem(vocabKey));
  const hazard = items.find((item) => item.safetyClass === 'hazard');
  if (hazard) return { outcome: 'hazard', vocabKey: hazard.key };

  const specificItems = items.filter((item) => !item.isGeneral);
  const generalItems = items.filter((item) => item.isGeneral);
  return evaluateItems(task, result, [...specificItems, ...generalItems]);
}
