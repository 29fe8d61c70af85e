import { keys } from 'remeda';

import type { Language } from '@/content/enums';
import { getCyclicValue, shuffleValues } from '@/game/random';
import { MAX_FOCUS_TARGETS_PER_ROUND, type ChoiceContext } from '@/game/tasks/target-choice';
import { TASKS_PER_ROUND, type Task } from '@/game/tasks/task';
import { fillRound, TASK_GENERATORS, type GeneratedMode } from '@/game/tasks/task-generators';

/** Relative chance of a mode at ages 1-2, 3-4 and 5-8. Zero leaves the mode out. */
const WEIGHTS_BY_MODE: Record<GeneratedMode, [number, number, number]> = {
  colors: [2, 3, 2],
  clothes: [3, 2, 1],
  body: [4, 2, 1],
  furniture: [3, 2, 1],
  explore: [4, 2, 1],
  mystery: [1, 2, 4],
  numbers: [1, 2, 4],
  letters: [0, 1, 4],
};

function getModeWeight(mode: GeneratedMode, age: number): number {
  const [toddlerWeight, preschoolWeight, schoolWeight] = WEIGHTS_BY_MODE[mode];
  if (age < 3) return toddlerWeight;
  return age < 5 ? preschoolWeight : schoolWeight;
}

function chooseNextTask(mode: GeneratedMode, previousTasks: Task[], context: ChoiceContext): Task {
  const isFocusTask = (task: Task): boolean => context.profile.focusWordKeys.includes(task.hintKey);
  const options = fillRound(TASK_GENERATORS[mode](context), context);
  const unusedOptions = options.filter(
    (option) => !previousTasks.some(({ hintKey }) => hintKey === option.hintKey),
  );
  const isFirstTaskEver = context.history.isFirstRound && previousTasks.length === 0;
  const prefersFocus =
    !isFirstTaskEver && previousTasks.filter(isFocusTask).length < MAX_FOCUS_TARGETS_PER_ROUND;
  const focusTask = prefersFocus ? unusedOptions.find(isFocusTask) : undefined;
  return focusTask ?? unusedOptions[0] ?? getCyclicValue(options, 0);
}

/** Five different modes. The task at `index` is in language `languageOffset + index`, cyclically. */
export function generateShuffleTasks(
  languages: Language[],
  languageOffset: number,
  context: ChoiceContext,
): Task[] {
  const getWeight = (mode: GeneratedMode): number => getModeWeight(mode, context.profile.age);
  const eligibleModes = keys(WEIGHTS_BY_MODE).filter((mode) => getWeight(mode) > 0);
  const modes = shuffleValues(eligibleModes, context.getRandom, getWeight);
  // Explore suggests a starter word, which Colors and Body Parts cannot.
  const orderedModes: GeneratedMode[] = context.history.isFirstRound
    ? ['explore', ...modes.filter((mode) => mode !== 'explore')]
    : modes;

  const tasks: Task[] = [];
  orderedModes.slice(0, TASKS_PER_ROUND).forEach((mode, index) => {
    const language = getCyclicValue(languages, languageOffset + index);
    tasks.push(chooseNextTask(mode, tasks, { ...context, language }));
  });
  return tasks;
}
