import { addSeconds } from 'date-fns';
import { range } from 'remeda';

import type { Settings } from '@/services/storage/records';

export const GATE_LOCK_SECONDS = 60;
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
export function createQuestion(getRandom: () => number, previous?: GateQuestion): GateQuestion {
  const candidates = QUESTIONS.filter(
    (question) => !previous || getProduct(question) !== getProduct(previous),
  );
  return candidates[Math.floor(getRandom() * candidates.length)]!;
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

function createLock(now: Date): GateState {
  return { gateFailureCount: 0, gateLockUntil: addSeconds(now, GATE_LOCK_SECONDS).toISOString() };
}

export function recordFailure(state: GateState, now: Date): GateState {
  if (getRemainingTryCount(state) === 1) return createLock(now);
  return { gateFailureCount: state.gateFailureCount + 1, gateLockUntil: null };
}

export function getRemainingLockSeconds({ gateLockUntil }: GateState, now: Date): number {
  if (gateLockUntil === null) return 0;
  return Math.max(0, Math.ceil((Date.parse(gateLockUntil) - now.getTime()) / 1000));
}

/**
 * Clears an expired lock, and shortens one that ends more than 60 s after `now` because the clock
 * was moved back. Returns `state` itself when nothing changes.
 */
export function normalizeLock(state: GateState, now: Date): GateState {
  if (state.gateLockUntil === null) return state;
  const remainingSeconds = getRemainingLockSeconds(state, now);
  if (remainingSeconds === 0) return INITIAL_GATE_STATE;
  return remainingSeconds > GATE_LOCK_SECONDS ? createLock(now) : state;
}
