import type { Language } from '@/content/enums';
import { getCyclicValue } from '@/game/random';
import { findCurrentMatch, isSearchPhase, type RoundState } from '@/game/round/round-state';
import {
  enterEnding,
  enterOpening,
  enterSafety,
  enterSearch,
  updateProgress,
} from '@/game/round/transitions';
import { translateLetterTask } from '@/game/tasks/letter-tasks';
import type { Task } from '@/game/tasks/task';
import { createExploreTask } from '@/game/tasks/task-generators';

/** The language after `language` in the child's cycle; `language` itself if it is the only one. */
export function getNextLanguage(languages: Language[], language: Language): Language {
  return getCyclicValue(languages, languages.indexOf(language) + 1);
}

/** Translates the open task and the later ones. A task that is already found keeps its language. */
function translateTasks(state: RoundState, language: Language): Task[] {
  const firstIndex = findCurrentMatch(state) ? state.taskIndex + 1 : state.taskIndex;
  const tasks = [...state.tasks];

  state.tasks.forEach((task, index) => {
    if (index < firstIndex || (state.rotatesLanguages && index > firstIndex)) return;
    if (task.type !== 'letter') {
      tasks[index] = { ...task, language };
      return;
    }
    const usedLetters = tasks.map(({ target }) => target);
    tasks[index] =
      translateLetterTask(task, language, state.profile, usedLetters) ??
      createExploreTask(task.hintKey, language);
  });
  return tasks;
}

export function changeLanguage(state: RoundState, language: Language): RoundState {
  const nextState = { ...state, language, tasks: translateTasks(state, language) };
  if (isSearchPhase(state.phase) || state.phase === 'picking') {
    return enterSearch(updateProgress(nextState, { feedback: null }));
  }
  if (state.phase === 'safety') return enterSafety(nextState);
  if (state.phase === 'storyOpening') return enterOpening(nextState);
  if (state.phase === 'storyEnding') return enterEnding(nextState);
  return nextState;
}
