import type { SpeechLevel } from '@/content/enums';
import type { LineId } from '@/content/lines';
import { getVocabItem } from '@/content/vocabulary';
import type { Evaluation } from '@/game/round/evaluate-task';
import { ANY_CATEGORY, isFaceTask, isOpenTask, type Task } from '@/game/tasks/task';

/** Why a tap on "Spot it!" left the task open. */
export type Feedback =
  | { kind: Exclude<Evaluation['outcome'], 'match'> | 'captureFailed'; vocabKey?: string }
  | { kind: 'repeated'; vocabKey: string };

/** The one sentence that states the task. */
export function getRequestLineId(task: Task, level: SpeechLevel): LineId {
  if (task.type === 'count') return `count.${task.target}.${task.count ?? 1}.prompt`;
  if (task.type === 'letter') return `letter.${task.target}.prompt`;
  if (task.clueAudio) return task.clueAudio[task.language];
  if (task.target === ANY_CATEGORY) return `explore.prompt.${level}`;
  return `word.${task.target}.prompt.${level}`;
}

/** Names an open task's example. The hint of any other task is only a picture. */
export function getHintLineIds(task: Task): LineId[] {
  return isOpenTask(task) ? ['shared.hint', `word.${task.hintKey}.word`] : [];
}

export function getFeedbackLineIds(task: Task, { kind, vocabKey }: Feedback): LineId[] {
  switch (kind) {
    case 'mismatch':
      return [`word.${vocabKey}.name`];
    case 'hazard':
      return [`word.${vocabKey}.name`, 'shared.forGrownUps'];
    case 'repeated':
      return [`word.${vocabKey}.again`, 'shared.whatElse'];
    case 'tooFew':
      return ['shared.findMore'];
    case 'tooMany':
      return ['shared.soMany', `count.showJust.${task.count ?? 1}`];
    case 'unrecognized':
      return [isFaceTask(task) ? 'shared.showFace' : 'shared.moveCloser'];
    case 'tooDark':
      return ['shared.tooDark'];
    case 'blurry':
      return ['shared.tooDark', 'shared.holdStill'];
    case 'captureFailed':
      return ['shared.tryAgain'];
  }
}

/** The word alone, or the total of a Numbers task ("Two cups!"). */
export function getWordLineId(task: Task, vocabKey: string): LineId {
  return task.count === null ? `word.${vocabKey}.word` : `count.${vocabKey}.${task.count}.total`;
}

/** What the child is invited to say. Only requestable words have a phrase and a sentence. */
export function getModelLineId(task: Task, vocabKey: string, level: SpeechLevel): LineId {
  const hasExpansion = task.count === null && getVocabItem(vocabKey).safetyClass === 'requestable';
  if (!hasExpansion || level === 'firstWords') return getWordLineId(task, vocabKey);
  return `word.${vocabKey}.${level === 'phrases' ? 'phrase' : 'sentence'}`;
}

export function getInvitationLineIds(task: Task, vocabKey: string, level: SpeechLevel): LineId[] {
  return ['shared.yourTurn', getModelLineId(task, vocabKey, level)];
}

/**
 * With the invitation and the cheer, the child hears the word four times. A prompt that did not
 * name the word is made up for by one more repetition.
 */
export function getNamingLineIds(task: Task, vocabKey: string): LineId[] {
  const wordLineId = getWordLineId(task, vocabKey);
  const nameLineId: LineId = `word.${vocabKey}.name`;
  if (task.type === 'count') return [wordLineId];
  if (task.type === 'clue') return ['shared.mysterySolved', nameLineId, wordLineId];
  if (isOpenTask(task)) return [nameLineId, wordLineId];
  // The models see that a face is in view, not which part the child touches.
  return isFaceTask(task) ? ['shared.iSeeYou', nameLineId] : [nameLineId];
}

/** Precedes the cheer. After a first word, Kiko expands it by one step. */
export function getResponseLineIds(
  task: Task,
  vocabKey: string,
  level: SpeechLevel,
  saidAloud: boolean,
): LineId[] {
  const modelLineId = getModelLineId(task, vocabKey, level);
  if (!saidAloud) return [modelLineId];
  const phraseLineId = getModelLineId(task, vocabKey, 'phrases');
  const canExpand = level === 'firstWords' && phraseLineId !== modelLineId;
  return canExpand ? [modelLineId, phraseLineId] : ['shared.heardYou', modelLineId];
}
