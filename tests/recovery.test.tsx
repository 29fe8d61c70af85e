import { screen } from '@testing-library/react-native';

import { createSampleProfile } from '@/dev/sample-data';
import { createStandIns } from '@/dev/stand-ins/stand-ins';
import { launchApp, pressControl, renderHome } from '@/tests/support/render-app';
import { isShown, waitForControl } from '@/tests/support/round-steps';

describe('after a screen throws', () => {
  async function crashAdventure() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const standIns = await renderHome();
    standIns.system.setKeepAwake = () => {
      throw new Error('Injected failure.');
    };
    await pressControl('tile-explore');
    await waitForControl('crash-view');
  }

  test('Kiko explains', async () => {
    await crashAdventure();
    expect(screen.getByText('Oops! Kiko lost the way.')).toBeOnTheScreen();
  });

  test('the button leads to Home', async () => {
    await crashAdventure();
    await pressControl('crash-home-button');
    expect(screen.getByTestId('tile-explore')).toBeOnTheScreen();
  });
});

describe('when the profiles cannot be read', () => {
  async function launchWithUnreadableStore() {
    const standIns = createStandIns({ data: { profiles: [createSampleProfile()] } });
    standIns.keyValueStore.faults.failReads = true;
    await launchApp(standIns);
    return standIns;
  }

  test('the app offers a retry instead of onboarding', async () => {
    await launchWithUnreadableStore();
    expect([isShown('reopen-button'), isShown('onboarding-start')]).toEqual([true, false]);
  });

  test('a successful retry opens Home', async () => {
    const standIns = await launchWithUnreadableStore();
    standIns.keyValueStore.faults.failReads = false;
    await pressControl('reopen-button');
    expect(screen.getByText('Mia')).toBeOnTheScreen();
  });
});
