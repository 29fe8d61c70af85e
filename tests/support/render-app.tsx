import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { App } from '@/app/app';
import { createSampleProfile } from '@/dev/sample-data';
import { createMemoryStore } from '@/dev/memory-store';
import { createStandIns, type StandInOptions, type StandIns } from '@/dev/stand-ins/stand-ins';
import { openDatabase } from '@/services/storage/database';
import type { LifecycleState } from '@/services/types';

/** A Wednesday. */
const DEFAULT_NOW = new Date(2027, 0, 13, 10);
const TIMER_STEP_MS = 100;

let backPressHandlers = [];

// Importing this module puts every test of the file on fake timers, starting at DEFAULT_NOW.
beforeEach(() => {
  jest.useFakeTimers({ now: DEFAULT_NOW });
  backPressHandlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backPressHandlers.push(handler);
    return {
      remove: () => (backPressHandlers = backPressHandlers.filter((other) => other !== handler)),
    };
  });
});

/** Advances the fake clock in steps, so that React commits between consecutive timers. */
export async function advanceTime(durationMs = 0) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, TIMER_STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Advances the fake clock until `isDone` returns a truthy value. */
export async function waitUntil(isDone: () => unknown, timeoutMs = 30_000) {
  for (let elapsedMs = 0; !isDone(); elapsedMs += TIMER_STEP_MS) {
    if (elapsedMs > timeoutMs) throw new Error(`Still false after ${timeoutMs} ms: ${isDone}`);
    await advanceTime(TIMER_STEP_MS);
  }
}

/** Waits for the control, presses it and lets the resulting promises settle. */
export async function pressControl(testId: string) {
  await waitUntil(() => screen.queryByTestId(testId));
  fireEvent.press(screen.getByTestId(testId));
  await advanceTime();
}

/** Android's back button. Returns false when no handler took it, which would exit the app. */
export async function pressBack() {
  let isHandled = false;
  await act(async () => {
    isHandled = [...backPressHandlers].reverse().some((handler) => handler());
  });
  await advanceTime();
  return isHandled;
}

export async function emitLifecycle(standIns: StandIns, state: LifecycleState) {
  await act(async () => standIns.system.emitLifecycle(state));
  await advanceTime();
}

/** Mounts the real root component. Calling it again after `screen.unmount()` is a restart. */
export async function launchApp(standIns: StandIns) {
  render(<App services={standIns} />);
  await advanceTime(TIMER_STEP_MS);
}

/** Launches the app on new stand-ins. Without `options.data` it is a fresh install. */
export async function renderApp(options: StandInOptions = {}) {
  const standIns = createStandIns(options);
  await launchApp(standIns);
  return standIns;
}

/** Launches the app on Home, with the sample profile unless `options.data` has profiles. */
export function renderHome(options: StandInOptions = {}) {
  return renderApp({ ...options, data: { profiles: [createSampleProfile()], ...options.data } });
}

/** What a restart would find, read from a copy of the store. Active Sessions read as abandoned. */
export async function readStoredData(standIns: StandIns, childId = createSampleProfile().id) {
  const database = await openDatabase(
    createMemoryStore(standIns.keyValueStore.getEntries()),
    new Date(),
  );
  return { ...database.getSnapshot(), ...(await database.loadFullHistory(childId)) };
}
