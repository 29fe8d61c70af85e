import type { Category, Language, Mode } from '@/content/enums';
import type { LineId } from '@/content/lines';
import { getVocabItem, VOCABULARY, type VocabItem } from '@/content/vocabulary';
import type { RecognitionRequest } from '@/recognition/types';

export const TASKS_PER_ROUND = 5;

/** The target of an Explore task: a `findCategory` task that accepts any safe item. */
export const ANY_CATEGORY = 'any';

const OBJECT_CATEGORIES: Category[] = ['object', 'clothes', 'furniture'];

export type TaskMode = Exclude<Mode, 'shuffle'>;

export type Task = {
  type: 'findCategory' | 'findColor' | 'findItem' | 'count' | 'letter' | 'clue';
  /** A category for `findCategory`, a letter for `letter`, otherwise a vocabulary key. */
  target: string;
  count: number | null;
  /** For a clue: the line that names its clip, at the child's speech level. */
  clueAudio: Record<Language, LineId> | null;
  /** The mode that generated the task, also inside Shuffle. */
  mode: TaskMode;
  language: Language;
  /** The word of the picture hint: the target, or one valid answer to an open task. */
  hintKey: string;
  /** An open task that shows and names its hint from the start. */
  isSuggested: boolean;
  /** Offers "We found it!" from the start, because the camera may never confirm the word. */
  needsAdult: boolean;
};

export function createTask(
  fields: Pick<Task, 'type' | 'target' | 'mode' | 'language'> & Partial<Task>,
): Task {
  return {
    count: null,
    clueAudio: null,
    hintKey: fields.target,
    isSuggested: false,
    needsAdult: false,
    ...fields,
  };
}

/** An open task has several valid answers. */
export function isOpenTask(task: Task): boolean {
  return task.type === 'findCategory' || task.type === 'letter';
}

/** True for things in the home, as opposed to colors, numbers and body parts. */
export function isObjectWord(item: VocabItem): boolean {
  return OBJECT_CATEGORIES.includes(item.category);
}

export function isFaceTask(task: Task): boolean {
  return !isOpenTask(task) && getVocabItem(task.target).bodyRegion === 'face';
}

/** No model finds an arm, a knee or a tummy, so the adult's picker in Explore offers them. */
function isExploreAnswer(item: VocabItem): boolean {
  return isObjectWord(item) || (item.category === 'body' && item.bodyRegion === null);
}

export function isValidAnswer(task: Task, item: VocabItem): boolean {
  if (item.safetyClass === 'hazard') return false;
  if (!isOpenTask(task)) return item.key === task.target;
  if (task.type === 'letter') {
    return isObjectWord(item) && item.firstLetter[task.language] === task.target;
  }
  return task.target === ANY_CATEGORY ? isExploreAnswer(item) : item.category === task.target;
}

/** The pictures that the adult picks from: the hint first, then in alphabetical order. */
export function listAnswerItems(task: Task): VocabItem[] {
  const { language, hintKey } = task;
  const collator = new Intl.Collator(language);
  const otherItems = VOCABULARY.filter((item) => item.key !== hintKey && isValidAnswer(task, item));
  otherItems.sort((first, second) =>
    collator.compare(first.words[language], second.words[language]),
  );
  return [getVocabItem(hintKey), ...otherItems];
}

export function getRecognitionRequest(task: Task): RecognitionRequest {
  if (task.type === 'findColor') return { kind: 'color' };
  if (task.type === 'count') return { kind: 'count', vocabKey: task.target };
  const region = isOpenTask(task) ? null : getVocabItem(task.target).bodyRegion;
  return region === null ? { kind: 'object' } : { kind: 'body', region };
}
