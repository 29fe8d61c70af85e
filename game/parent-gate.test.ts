import fc from 'fast-check';

import {
  advanceLock,
  appendDigit,
  createQuestion,
  getRemainingLockSeconds,
  getRemainingTryCount,
  isAnswerCorrect,
  recordFailure,
} from '@/game/parent-gate';

const NOW = new Date('2026-03-10T12:00:00.000Z');
const randomValue = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });

function createLockedState(gateLockUntil: string) {
  return { gateFailureCount: 0, gateLockUntil };
}

test.each([
  [0, { left: 3, right: 3 }],
  [0.999, { left: 9, right: 9 }],
])('draws factors from 3 to 9 (random value %d)', (value, expected) => {
  expect(createQuestion(() => value)).toEqual(expected);
});

test('never repeats the product of the previous question', () => {
  fc.assert(
    fc.property(randomValue, randomValue, (firstValue, secondValue) => {
      const first = createQuestion(() => firstValue);
      const second = createQuestion(() => secondValue, first);
      expect(second.left * second.right).not.toBe(first.left * first.right);
    }),
    { seed: 1 },
  );
});

test.each([
  ['56', true],
  ['65', false],
  ['5', false],
  ['', false],
])('evaluates "%s" as the answer to 7 × 8', (answer, expected) => {
  expect(isAnswerCorrect({ left: 7, right: 8 }, answer)).toBe(expected);
});

test('ignores a third digit', () => {
  expect(appendDigit('56', '1')).toBe('56');
});

test('counts the second incorrect answer without locking', () => {
  expect(recordFailure({ gateFailureCount: 1, gateLockUntil: null }, NOW)).toEqual({
    gateFailureCount: 2,
    gateLockUntil: null,
  });
});

test('locks the gate for 60 s after the third incorrect answer', () => {
  expect(recordFailure({ gateFailureCount: 2, gateLockUntil: null }, NOW)).toEqual({
    gateFailureCount: 0,
    gateLockUntil: '2026-03-10T12:01:00.000Z',
  });
});

test('leaves one try when the stored failure count is out of range', () => {
  expect(getRemainingTryCount({ gateFailureCount: 99, gateLockUntil: null })).toBe(1);
});

test('stays locked during the last millisecond', () => {
  expect(getRemainingLockSeconds(createLockedState('2026-03-10T12:00:00.001Z'), NOW)).toBe(1);
});

test('clears an expired lock', () => {
  const state = createLockedState('2026-03-10T12:00:00.000Z');
  expect(advanceLock(state, NOW, 1).gateLockUntil).toBeNull();
});

test('reports at most 60 s when the clock was moved back', () => {
  expect(getRemainingLockSeconds(createLockedState('2027-01-01T00:00:00.000Z'), NOW)).toBe(60);
});

test('continues the countdown from its previous value when the clock was moved back', () => {
  const state = createLockedState('2027-01-01T00:00:00.000Z');
  expect(advanceLock(state, NOW, 31).gateLockUntil).toBe('2026-03-10T12:00:30.000Z');
});
