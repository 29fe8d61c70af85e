import { screen } from '@testing-library/react-native';

import { createStandIns } from '@/dev/stand-ins/stand-ins';
import { openParentTab } from '@/tests/support/parent-area';
import { completeOnboarding } from '@/tests/support/profile-steps';
import { launchApp, pressControl } from '@/tests/support/render-app';
import { finishTask, listSpokenTexts, waitForControl } from '@/tests/support/round-steps';

const CHILD_NAME = 'Quintessa';

/** From a fresh install through a round to Reward, then through the three parent tabs. */
async function useWholeApp(standIns = createStandIns()) {
  await launchApp(standIns);
  await completeOnboarding(CHILD_NAME, ['en']);
  await pressControl('tile-explore');
  await pressControl('continue-button');
  for (const itemKey of ['cup', 'shoe', 'chair', 'banana', 'teddy'])
    await finishTask(standIns, { itemKey });
  await waitForControl('reward-screen');
  await pressControl('reward-home-button');
  await openParentTab('dashboard');
  await pressControl('tab-profiles');
  await pressControl('tab-settings');
  expect(screen.getByTestId('settings')).toBeOnTheScreen();
  return standIns;
}

test('the app makes no network request', async () => {
  const openConnection = jest.fn();
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    Object.defineProperty(globalThis, name, { value: openConnection, configurable: true });
  }
  await useWholeApp();
  expect(openConnection).not.toHaveBeenCalled();
});

test("the child's name reaches neither a log nor a speech engine", async () => {
  const spies = ['log', 'info', 'warn', 'error', 'debug'].map((method) =>
    jest.spyOn(console, method),
  );
  const standIns = await useWholeApp();
  const loggedTexts = spies.flatMap((spy) => spy.mock.calls.flat().map(String));
  expect(
    [...loggedTexts, ...listSpokenTexts(standIns)].filter((text) => text.includes(CHILD_NAME)),
  ).toEqual([]);
});

test('the store holds only the five kinds of record', async () => {
  const { keyValueStore } = await useWholeApp();
  expect(Object.keys(keyValueStore.getEntries()).sort()).toEqual([
    'entitlementCache',
    'finds',
    'profiles',
    'sessions',
    'settings',
  ]);
});
