import { fireEvent, screen } from '@testing-library/react-native';
import { addYears, subHours } from 'date-fns';

import { NO_ENTITLEMENT } from '@/dev/fakeBilling';
import { createSampleProfile, createSampleProfiles } from '@/dev/sample-data';
import {
  answerGate,
  failGate,
  getGateQuestion,
  openGate,
  openParentTab,
} from '@/tests/support/parent-area';
import {
  advanceTime,
  emitLifecycle,
  launchApp,
  pressBack,
  pressControl,
  renderHome,
  waitUntil,
} from '@/tests/support/render-app';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

describe('answers', () => {
  test('opens the Dashboard after a correct answer', async () => {
    await renderHome();
    await openGate();
    await answerGate();
    expect(screen.getByTestId('dashboard-screen')).toBeOnTheScreen();
  });

  test('asks a new question after an incorrect answer', async () => {
    await renderHome();
    await openGate();
    const firstQuestion = getGateQuestion();
    await failGate(1);
    expect(getGateQuestion()).not.toBe(firstQuestion);
  });

  test('does not count an empty answer as a try', async () => {
    await renderHome();
    await openGate();
    await pressControl('gate-submit');
    expect(screen.getByText('3 tries left')).toBeOnTheScreen();
  });

  test('deletes the last digit', async () => {
    await renderHome();
    await openGate();
    for (const testId of ['gate-key-4', 'gate-key-2', 'gate-delete']) await pressControl(testId);
    expect(screen.getByLabelText('Your answer: 4')).toBeOnTheScreen();
  });

  test('restores the three tries after a correct answer', async () => {
    await renderHome();
    await openGate();
    await failGate(2);
    await answerGate();
    await pressBack();
    await openGate();
    expect(screen.getByText('3 tries left')).toBeOnTheScreen();
  });
});

describe('lock', () => {
  test('keeps the try count across a restart', async () => {
    const standIns = await renderHome();
    await openGate();
    await failGate(2);
    screen.unmount();
    await launchApp(standIns);
    await openGate();
    expect(screen.getByText('Not quite. 1 try left.')).toBeOnTheScreen();
  });

  test('keeps the lock across a restart', async () => {
    const standIns = await renderHome();
    await openGate();
    await failGate(3);
    screen.unmount();
    await advanceTime(20_000);
    await launchApp(standIns);
    await openGate();
    expect(screen.getByLabelText('Try again in 40 seconds')).toBeOnTheScreen();
  });

  test('keeps the lock when writes fail and the gate is reopened', async () => {
    const standIns = await renderHome();
    standIns.keyValueStore.faults.failWrites = true;
    await openGate();
    await failGate(3);
    await pressBack();
    await openGate();
    expect(screen.getByTestId('gate-submit')).toBeDisabled();
  });

  test('ends a stored lock that lies a year ahead after 60 s', async () => {
    await renderHome({
      data: { settings: { gateLockUntil: addYears(new Date(), 1).toISOString() } },
    });
    await openGate();
    expect(screen.getByTestId('gate-submit')).toBeDisabled();
    await advanceTime(60_000);
    expect(screen.getByTestId('gate-submit')).toBeEnabled();
  });

  test('ends a running lock within 60 s of the clock being moved back', async () => {
    await renderHome();
    await openGate();
    await failGate(3);
    jest.setSystemTime(subHours(new Date(), 5));
    await advanceTime(60_000);
    expect(screen.getByTestId('gate-submit')).toBeEnabled();
  });
});

describe('closing', () => {
  test.each(['dashboard', 'profiles', 'settings'] as const)(
    'leaves the parent area on back from the %s tab',
    async (tab) => {
      await renderHome();
      await openParentTab(tab);
      await pressBack();
      expect(screen.getByTestId('home')).toBeOnTheScreen();
    },
  );

  test('asks again after leaving', async () => {
    await renderHome();
    await openParentTab('settings');
    await pressControl('back');
    await openGate();
    expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
  });

  test('hides the parent area from screen readers after backgrounding', async () => {
    const standIns = await renderHome();
    await openParentTab('settings');
    await emitLifecycle(standIns, 'background');
    expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
    expect(screen.queryByTestId('settings')).toBeNull();
  });

  test('ignores taps on the parent area after backgrounding', async () => {
    const standIns = await renderHome();
    await openParentTab('settings');
    await emitLifecycle(standIns, 'background');
    fireEvent.press(screen.getByTestId('settings-sound', INCLUDE_HIDDEN));
    await advanceTime();
    expect(screen.getByTestId('settings-sound', INCLUDE_HIDDEN)).toBeChecked();
  });

  test('closes when a round starts from the Dashboard', async () => {
    await renderHome({ data: { profiles: [createSampleProfile({ focusWordKeys: ['ball'] })] } });
    await openParentTab('dashboard');
    await pressControl('dashboard-practice');
    await waitUntil(() => screen.queryByTestId('adventure-screen'));
    expect(screen.queryByTestId('dashboard-screen', INCLUDE_HIDDEN)).toBeNull();
  });

  test('stays open during an interruption in the foreground', async () => {
    const standIns = await renderHome();
    await openParentTab('settings');
    await emitLifecycle(standIns, 'inactive');
    expect(screen.queryByTestId('gate')).toBeNull();
  });

  test('removes an open dialog while the gate is closed', async () => {
    const standIns = await renderHome();
    await openParentTab('settings');
    await pressControl('settings-erase');
    await emitLifecycle(standIns, 'background');
    expect(screen.queryByTestId('erase-confirm', INCLUDE_HIDDEN)).toBeNull();
  });

  async function backgroundUnsavedForm() {
    const standIns = await renderHome();
    await openParentTab('profiles');
    await pressControl('add-child');
    fireEvent.changeText(screen.getByTestId('profile-name'), 'Leo');
    await advanceTime();
    await emitLifecycle(standIns, 'background');
    await emitLifecycle(standIns, 'active');
  }

  test('keeps an unsaved form across backgrounding', async () => {
    await backgroundUnsavedForm();
    await answerGate();
    expect(screen.getByTestId('profile-name')).toHaveDisplayValue('Leo');
  });

  test('returns to Home on back from a gate that covers an unsaved form', async () => {
    await backgroundUnsavedForm();
    await pressBack();
    expect(screen.getByTestId('home')).toBeOnTheScreen();
    expect(screen.queryByTestId('profile-editor', INCLUDE_HIDDEN)).toBeNull();
  });
});

describe('destinations', () => {
  async function requestPaywall() {
    await renderHome({ billing: { entitlement: NO_ENTITLEMENT } });
    await pressControl('tile-colors');
    await pressControl('ask-grown-up-continue');
  }

  async function requestSystemSettings() {
    const standIns = await renderHome({ camera: { permission: 'denied' } });
    await pressControl('tile-colors');
    await pressControl('open-settings-button');
    return standIns;
  }

  test('mounts the Paywall only after a correct answer', async () => {
    await requestPaywall();
    await failGate(1);
    expect(screen.queryByTestId('paywall', INCLUDE_HIDDEN)).toBeNull();
    await answerGate();
    expect(screen.getByTestId('paywall')).toBeOnTheScreen();
  });

  test('returns to Home instead of the Paywall on back from the gate', async () => {
    await requestPaywall();
    await pressBack();
    expect(screen.getByTestId('home')).toBeOnTheScreen();
    expect(screen.queryByTestId('paywall', INCLUDE_HIDDEN)).toBeNull();
  });

  test('does not open the system settings without a correct answer', async () => {
    const standIns = await requestSystemSettings();
    await failGate(1);
    await pressBack();
    expect(standIns.system.openSettingsCount).toBe(0);
  });

  test('opens the system settings after a correct answer and goes back', async () => {
    const standIns = await requestSystemSettings();
    await answerGate();
    await waitUntil(() => screen.queryByTestId('open-settings-button'));
    expect(standIns.system.openSettingsCount).toBe(1);
  });

  test('opens on Profiles when that is the destination', async () => {
    await renderHome({ data: { profiles: createSampleProfiles(4) } });
    fireEvent.press(screen.getByLabelText('Mia is playing. Switch player'));
    await advanceTime();
    await answerGate();
    expect(screen.getByTestId('profiles')).toBeOnTheScreen();
  });
});
