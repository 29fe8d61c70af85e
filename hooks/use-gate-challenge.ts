import { useEffect, useEffectEvent, useState } from 'react';
import { doNothing, pick } from 'remeda';

import { useDatabase } from '@/contexts/database-context';
import { useServices } from '@/contexts/services-context';
import {
  advanceLock,
  appendDigit,
  createQuestion,
  getRemainingLockSeconds,
  getRemainingTryCount,
  INITIAL_GATE_STATE,
  isAnswerCorrect,
  recordFailure,
  type GateQuestion,
  type GateState,
} from '@/game/parent-gate';
import type { Database } from '@/services/storage/types';

const COUNTDOWN_INTERVAL_MS = 1000;

/** Outlives the gate screen, so reopening it resets neither tries nor lock when writes fail. */
const latestStateByDatabase = new WeakMap<Database, GateState>();

function readGateState(database: Database): GateState {
  return (
    latestStateByDatabase.get(database) ??
    pick(database.getSnapshot().settings, ['gateFailureCount', 'gateLockUntil'])
  );
}

function writeGateState(database: Database, state: GateState): void {
  latestStateByDatabase.set(database, state);
  // The database reports a failed write in `problems`.
  database.updateSettings(state).catch(doNothing());
}

type GateChallenge = {
  question: GateQuestion;
  answer: string;
  remainingTryCount: number;
  /** 0 while input is allowed. */
  remainingLockSeconds: number;
  hasFailed: boolean;
  enterDigit(digit: string): void;
  deleteDigit(): void;
  submitAnswer(): void;
};

export function useGateChallenge(onPass: () => void): GateChallenge {
  const { getRandom } = useServices();
  const database = useDatabase();
  const [state, setState] = useState(() => readGateState(database));
  const [now, setNow] = useState(() => new Date());
  const [question, setQuestion] = useState(() => createQuestion(getRandom));
  const [answer, setAnswer] = useState('');

  function updateState(nextState: GateState, time: Date): void {
    setNow(time);
    if (nextState === state) return;
    setState(nextState);
    writeGateState(database, nextState);
  }

  const remainingLockSeconds = getRemainingLockSeconds(state, now);
  const hasLock = state.gateLockUntil !== null;
  const updateCountdown = useEffectEvent(() => {
    const time = new Date();
    updateState(advanceLock(state, time, remainingLockSeconds), time);
  });
  useEffect(() => {
    if (!hasLock) return undefined;
    const interval = setInterval(() => updateCountdown(), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasLock]);

  function submitAnswer(): void {
    if (answer === '') return;
    const time = new Date();
    setAnswer('');
    if (isAnswerCorrect(question, answer)) {
      if (state.gateFailureCount > 0) updateState(INITIAL_GATE_STATE, time);
      onPass();
    } else {
      updateState(recordFailure(state, time), time);
      setQuestion(createQuestion(getRandom, question));
    }
  }

  return {
    question,
    answer,
    remainingTryCount: getRemainingTryCount(state),
    remainingLockSeconds,
    hasFailed: state.gateFailureCount > 0,
    enterDigit: (digit) => setAnswer((current) => appendDigit(current, digit)),
    deleteDigit: () => setAnswer((current) => current.slice(0, -1)),
    submitAnswer,
  };
}
