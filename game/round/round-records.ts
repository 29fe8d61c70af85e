import { unique } from 'remeda';

import { listMatches, type Attempt, type RoundState } from '@/game/round/round-state';
import { ANY_CATEGORY } from '@/game/tasks/task';
import type { Find, Session } from '@/services/storage/records';

type SessionProgress = Pick<Session, 'languages' | 'tasksDone' | 'skippedTargetKeys'>;

export function createFind(
  { task, vocabKey, correct, saidAloud, confirmedBy }: Attempt,
  identity: Pick<Find, 'id' | 'sessionId' | 'childId' | 'at'>,
): Find {
  const { language, mode, count } = task;
  const targetKey = task.target === ANY_CATEGORY ? null : task.target;
  return {
    ...identity,
    vocabKey,
    language,
    mode,
    correct,
    saidAloud,
    targetKey,
    confirmedBy,
    count,
  };
}

export function getSessionProgress(
  state: Pick<RoundState, 'tasks' | 'attempts' | 'skippedTaskIndexes'>,
): SessionProgress {
  const { tasks, attempts, skippedTaskIndexes } = state;
  const playedTasks = [...attempts.map(({ task }) => task), ...tasks];
  return {
    languages: unique(playedTasks.map(({ language }) => language)),
    tasksDone: listMatches(state).length,
    // A category has no cooldown: it is the whole mode.
    skippedTargetKeys: tasks
      .filter((task, index) => skippedTaskIndexes.includes(index) && task.type !== 'findCategory')
      .map(({ target }) => target),
  };
}
