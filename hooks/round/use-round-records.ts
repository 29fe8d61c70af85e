import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { doNothing } from 'remeda';
import { v4 as createUuid } from 'uuid';

import { useDatabase } from '@/contexts/database-context';
import { createFind, getSessionProgress } from '@/game/round/round-records';
import { isRoundOver, type Attempt, type RoundState } from '@/game/round/round-state';

type StoredAttempt = { findId: string; attempt: Attempt };

/** Play never waits for a write. The database reports a failed one in the parent area. */
function ignoreFailure(write: Promise<void>): void {
  write.catch(doNothing());
}

/** Stores the round's Session and one Find per attempt. The database keeps the call order. */
export function useRoundRecords(state: RoundState): void {
  const database = useDatabase();
  const [sessionId] = useState(() => createUuid());
  const storedAttempts = useRef<StoredAttempt[]>([]);
  const { attempts, tasks, skippedTaskIndexes } = state;
  const childId = state.profile.id;

  const startSession = useEffectEvent(() =>
    database.appendSession({
      id: sessionId,
      childId,
      mode: state.mode,
      startedAt: new Date().toISOString(),
      endedAt: null,
      state: 'active',
      tasksTotal: tasks.length,
      ...getSessionProgress(state),
    }),
  );
  const endSession = useEffectEvent(() =>
    database.updateSession(sessionId, {
      endedAt: new Date().toISOString(),
      state: state.phase === 'completed' ? 'completed' : 'abandoned',
    }),
  );

  const isOver = isRoundOver(state.phase);
  useEffect(() => {
    if (isOver) return;
    ignoreFailure(startSession());
    return () => ignoreFailure(endSession());
  }, [isOver]);

  useEffect(() => {
    attempts.forEach((attempt, index) => {
      const stored = storedAttempts.current[index];
      if (stored?.attempt === attempt) return;
      const findId = stored?.findId ?? createUuid();
      storedAttempts.current[index] = { findId, attempt };

      if (attempt.isRetracted) {
        if (stored) ignoreFailure(database.removeFind(findId));
      } else if (stored) {
        ignoreFailure(database.updateFind(findId, { saidAloud: attempt.saidAloud }));
      } else {
        const identity = { id: findId, sessionId, childId, at: new Date().toISOString() };
        ignoreFailure(database.appendFind(createFind(attempt, identity)));
      }
    });
  }, [attempts, childId, database, sessionId]);

  useEffect(() => {
    const progress = getSessionProgress({ tasks, attempts, skippedTaskIndexes });
    ignoreFailure(database.updateSession(sessionId, progress));
  }, [attempts, database, sessionId, skippedTaskIndexes, tasks]);
}
