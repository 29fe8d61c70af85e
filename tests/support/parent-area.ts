import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { YEARLY_ENTITLEMENT } from '@/dev/fakeBilling';
import { advanceTime, pressControl } from '@/tests/support/render-app';

/** Completes the hold on Home's lock. The native gesture handler measures its 2 s. */
export async function openGate() {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('parent-lock'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END },
    ]),
  );
  await advanceTime();
}

export function getGateQuestion(): string {
  return screen.getByTestId('gate-question').props.children;
}

async function submitAnswer(answer: number) {
  for (const digit of String(answer)) await pressControl(`gate-key-${digit}`);
  await pressControl('gate-submit');
}

export async function answerGate() {
  const [left, right] = getGateQuestion().match(/\d/g).map(Number);
  await submitAnswer(left * right);
}

export async function failGate(failureCount: number) {
  for (let index = 0; index < failureCount; index++) await submitAnswer(1);
}

/** Goes from Home through the gate to a tab. */
export async function openParentTab(tab: 'dashboard' | 'profiles' | 'settings') {
  await openGate();
  await answerGate();
  await pressControl(`tab-${tab}`);
}

/** An active entitlement that was checked `ageDays` ago. */
export function createActiveCache(ageDays: number) {
  return { ...YEARLY_ENTITLEMENT, checkedAt: subDays(new Date(), ageDays).toISOString() };
}

/** Counts the locked tiles on Home: 0 with full access, 9 without. */
export function countLockedTiles() {
  return screen.queryAllByLabelText(/, locked$/).length;
}
