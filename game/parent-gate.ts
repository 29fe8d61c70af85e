import { addSeconds, differenceInSeconds } from 'date-fns';
import { clamp, range } from 'remeda';

import { pickRandomValue, type GetRandom } from '@/game/random';
import type { Settings } from '@/services/storage/records';

const GATE_LOCK_SECONDS = 60;
const MAX_TRY_COUNT = 3;
const FACTORS = range(3, 10);
/** The largest product, 81, has two digits. */
const MAX_ANSWER_LENGTH = 2;

export type GateQuestion = { left: number; right: number };
export type GateState = Pick<Settings, 'gateFailureCount' | 'gateLockUntil'>;

export const INITIAL_GATE_STATE: GateState = { gateFailureCount: 0, gateLockUntil: null };

const QUESTIONS = FACTORS.flatMap((left) => FACTORS.map((right) => ({ left, right })));

function getProduct({ left, right }: GateQuestion): number {
  return left * right;
}

/** The product always differs from that of `previous`. */
export function createQuestion(getRandom: GetRandom, previous?: GateQuestion): GateQuestion {
  const candidates = QUESTIONS.filter(
    (question) => !previous || getProduct(question) !== getProduct(previous),
  );
  return pickRandomValue(candidates, getRandom);
}

export function appendDigit(answer: string, digit: string): string {
  return (answer + digit).slice(0, MAX_ANSWER_LENGTH);
}

export function isAnswerCorrect(question: GateQuestion, answer: string): boolean {
  return answer === String(getProduct(question));
}

export function getRemainingTryCount(state: GateState): number {
  return Math.max(1, MAX_TRY_COUNT - state.gateFailureCount);
}

function createLock(now: Date, durationSeconds: number): GateState {
  return { gateFailureCount: 0, gateLockUntil: addSeconds(now, durationSeconds).toISOString() };
}

export function recordFailure(state: GateState, now: Date): GateState {
  if (getRemainingTryCount(state) === 1) return createLock(now, GATE_LOCK_SECONDS);
  return { gateFailureCount: state.gateFailureCount + 1, gateLockUntil: null };
}

function getSecondsUntilUnlock({ gateLockUntil }: GateState, now: Date): number {
  if (gateLockUntil === null) return 0;
  return differenceInSeconds(gateLockUntil, now, { roundingMethod: 'ceil' });
}

export function getRemainingLockSeconds(state: GateState, now: Date): number {
  return clamp(getSecondsUntilUnlock(state, now), { min: 0, max: GATE_LOCK_SECONDS });
}

/**
 * One 1 s step of the countdown from `previousSeconds`. It clears an expired lock, and rebases the
 * lock on `now` if the clock was moved back. Returns `state` itself when nothing changes.
 */
export function advanceLock(state: GateState, now: Date, previousSeconds: number): GateState {
  const seconds = getSecondsUntilUnlock(state, now);
  if (seconds <= 0) return INITIAL_GATE_STATE;
  return seconds > previousSeconds ? createLock(now, previousSeconds - 1) : state;
}
