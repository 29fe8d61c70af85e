import { fromKeys, range, times } from 'remeda';

import { MYSTERIES, STORIES } from '@/content/adventures';
import {
  LANGUAGES,
  type Category,
  type Language,
  type SpeechLevel,
  type StoryKey,
} from '@/content/enums';
import {
  getVocabItem,
  isRequestableByName,
  VOCABULARY,
  type VocabItem,
} from '@/content/vocabulary';
import { getCyclicValue, pickRandomValue, shuffleValues } from '@/game/random';
import { generateLetterTasks } from '@/game/tasks/letter-tasks';
import { canRequestWord, chooseWordKeys, type ChoiceContext } from '@/game/tasks/target-choice';
import {
  ANY_CATEGORY,
  createTask,
  isObjectWord,
  TASKS_PER_ROUND,
  type Task,
  type TaskMode,
} from '@/game/tasks/task';

const MAX_COUNT_BY_LEVEL: Record<SpeechLevel, number> = {
  firstWords: 3,
  phrases: 5,
  sentences: 10,
};

/** The mode under which a focus word is requested by name. */
const MODE_BY_CATEGORY: Partial<Record<Category, TaskMode>> = {
  color: 'colors',
  body: 'body',
  clothes: 'clothes',
  furniture: 'furniture',
};

/** The modes whose targets are chosen for the child. A story's steps are fixed. */
export type GeneratedMode = Exclude<TaskMode, 'stories'>;

function listCategoryItems(category: Category): VocabItem[] {
  return VOCABULARY.filter((item) => item.category === category);
}

function createNamedTask(vocabKey: string, language: Language): Task {
  const item = getVocabItem(vocabKey);
  return createTask({
    type: item.category === 'color' ? 'findColor' : 'findItem',
    target: vocabKey,
    mode: MODE_BY_CATEGORY[item.category] ?? 'explore',
    language,
    needsAdult: !isRequestableByName(item),
  });
}

export function createExploreTask(hintKey: string, language: Language): Task {
  return createTask({
    type: 'findCategory',
    target: ANY_CATEGORY,
    mode: 'explore',
    language,
    hintKey,
  });
}

function generateNamedTasks(category: Category, context: ChoiceContext): Task[] {
  const keys = chooseWordKeys(listCategoryItems(category), context);
  return keys.map((key) => createNamedTask(key, context.language));
}

/** The task is open, except for a focus word, which is requested by name. */
function generateCategoryTasks(category: 'clothes' | 'furniture', context: ChoiceContext): Task[] {
  const { profile, language } = context;
  const keys = chooseWordKeys(listCategoryItems(category), context);
  // The category's general word is the hint once the parent has excluded every specific one.
  return (keys.length > 0 ? keys : [category]).map((hintKey) =>
    hintKey !== category && profile.focusWordKeys.includes(hintKey)
      ? createNamedTask(hintKey, language)
      : createTask({ type: 'findCategory', target: category, mode: category, language, hintKey }),
  );
}

/** Any item is correct, so a focus word is a suggestion here. */
function generateExploreTasks(context: ChoiceContext): Task[] {
  const { profile, language } = context;
  const keys = chooseWordKeys(VOCABULARY.filter(isObjectWord), context);
  return (keys.length > 0 ? keys : ['furniture']).map((hintKey) => ({
    ...createExploreTask(hintKey, language),
    isSuggested: profile.focusWordKeys.includes(hintKey),
    needsAdult: !isRequestableByName(getVocabItem(hintKey)),
  }));
}

function generateClueTasks(context: ChoiceContext): Task[] {
  const items = MYSTERIES.map(({ vocabKey }) => getVocabItem(vocabKey));
  return chooseWordKeys(items, context).map((key) => ({
    ...createNamedTask(key, context.language),
    type: 'clue',
    mode: 'mystery',
    clueAudio: fromKeys(LANGUAGES, () => `clue.${key}.${context.profile.speechLevel}` as const),
  }));
}

function chooseCount(vocabKey: string, { profile, history, getRandom }: ChoiceContext): number {
  const maxCount = Math.min(
    MAX_COUNT_BY_LEVEL[profile.speechLevel],
    getVocabItem(vocabKey).maxCount ?? 1,
  );
  const lastCount = history.records.get(vocabKey)?.lastCount;
  const counts = range(1, maxCount + 1).filter((count) => count !== lastCount || maxCount === 1);
  return pickRandomValue(counts, getRandom);
}

function generateCountTasks(context: ChoiceContext): Task[] {
  const items = VOCABULARY.filter((item) => item.maxCount !== null);
  return chooseWordKeys(items, context).map((key) => ({
    ...createNamedTask(key, context.language),
    type: 'count',
    mode: 'numbers',
    count: chooseCount(key, context),
  }));
}

/** Each returns up to five different tasks, or none if the parent has excluded all its words. */
export const TASK_GENERATORS: Record<GeneratedMode, (context: ChoiceContext) => Task[]> = {
  colors: (context) => generateNamedTasks('color', context),
  clothes: (context) => generateCategoryTasks('clothes', context),
  body: (context) => generateNamedTasks('body', context),
  furniture: (context) => generateCategoryTasks('furniture', context),
  explore: generateExploreTasks,
  mystery: generateClueTasks,
  numbers: generateCountTasks,
  letters: generateLetterTasks,
};

/** Repeats `tasks` up to a full round. Without any, Explore's tasks take their place. */
export function fillRound(tasks: Task[], context: ChoiceContext): Task[] {
  const source = tasks.length > 0 ? tasks : generateExploreTasks(context);
  return times(TASKS_PER_ROUND, (index) => getCyclicValue(source, index));
}

export function generateStoryTasks(storyKey: StoryKey, context: ChoiceContext): Task[] {
  return STORIES[storyKey].stepKeys.map((key) => {
    const task = createNamedTask(key, context.language);
    const needsAdult = task.needsAdult || context.profile.excludedWordKeys.includes(key);
    return { ...task, mode: 'stories', needsAdult };
  });
}

export function generateFocusTasks({ profile, language, getRandom }: ChoiceContext): Task[] {
  const items = VOCABULARY.filter(
    (item) => profile.focusWordKeys.includes(item.key) && canRequestWord(item, profile),
  );
  return shuffleValues(items, getRandom).map(({ key }) => createNamedTask(key, language));
}
