import { range } from 'remeda';

import { STORY_KEYS, type Mode, type StoryKey } from '@/content/enums';
import { CHEER_COUNT } from '@/content/lines';
import { pickRandomValue, shuffleValues, type GetRandom } from '@/game/random';
import { generateShuffleTasks } from '@/game/tasks/shuffle-tasks';
import type { ChoiceContext } from '@/game/tasks/target-choice';
import { summarizeHistory } from '@/game/tasks/target-history';
import { isOpenTask, TASKS_PER_ROUND, type Task } from '@/game/tasks/task';
import {
  fillRound,
  generateFocusTasks,
  generateStoryTasks,
  TASK_GENERATORS,
} from '@/game/tasks/task-generators';
import type { ChildProfile, History } from '@/services/storage/records';

export type RoundOptions = {
  mode: Mode;
  /** For the `stories` mode. Defaults to a random story. */
  storyKey?: StoryKey;
  isFocusPractice?: boolean;
  /** Without entitlement, every round is the first task of Explore. */
  isEntitled: boolean;
  profile: ChildProfile;
  history: History;
  now: Date;
  getRandom: GetRandom;
};

/** Everything that is decided before play starts. */
export type Round = {
  mode: Mode;
  storyKey: StoryKey | null;
  /** As it was at the start of the round. */
  profile: ChildProfile;
  tasks: Task[];
  /** True in a Shuffle of several languages, where a language switch affects one task only. */
  rotatesLanguages: boolean;
  /** A permutation, read by task index, so that no cheer repeats within a round. */
  cheerIndexes: number[];
};

type RoundPlan = Pick<Round, 'mode' | 'tasks'> & Partial<Round>;

function planRound(options: RoundOptions, context: ChoiceContext): RoundPlan {
  const { mode, profile, history, getRandom } = options;
  if (!options.isEntitled) {
    return { mode: 'explore', tasks: TASK_GENERATORS.explore(context).slice(0, 1) };
  }
  if (options.isFocusPractice) {
    return { mode, tasks: fillRound(generateFocusTasks(context), context) };
  }
  if (mode === 'stories') {
    const storyKey = options.storyKey ?? pickRandomValue(STORY_KEYS, getRandom);
    return { mode, storyKey, tasks: generateStoryTasks(storyKey, context) };
  }
  if (mode === 'shuffle') {
    // The rotation continues across rounds, so a family with more than five languages hears all.
    const roundCount = history.sessions.filter((session) => session.mode === 'shuffle').length;
    const languages = profile.shuffleLanguages;
    const tasks = generateShuffleTasks(languages, roundCount * TASKS_PER_ROUND, context);
    return { mode, tasks, rotatesLanguages: languages.length > 1 };
  }
  return { mode, tasks: fillRound(TASK_GENERATORS[mode](context), context) };
}

/** A child's first task ever shows its suggestion at once, and asks for a single object. */
function simplifyFirstTask(task: Task): Task {
  return { ...task, isSuggested: isOpenTask(task), count: task.count === null ? null : 1 };
}

export function createRound(options: RoundOptions): Round {
  const { mode, profile, now, getRandom } = options;
  const languages = mode === 'shuffle' ? profile.shuffleLanguages : [profile.activeLanguage];
  const history = summarizeHistory(options.history, languages, now);
  const plan = planRound(options, {
    profile,
    language: profile.activeLanguage,
    history,
    getRandom,
  });

  return {
    storyKey: null,
    rotatesLanguages: false,
    ...plan,
    profile,
    tasks: plan.tasks.map((task, index) =>
      index === 0 && history.isFirstRound ? simplifyFirstTask(task) : task,
    ),
    cheerIndexes: shuffleValues(range(0, CHEER_COUNT), getRandom),
  };
}
