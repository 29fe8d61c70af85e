import { screen } from '@testing-library/react-native';

import { NO_ENTITLEMENT, YEARLY_ENTITLEMENT } from '@/dev/fakeBilling';
import { createSampleFind, createSampleProfile } from '@/dev/sample-data';
import type { StandInOptions } from '@/dev/stand-ins/stand-ins';
import { answerGate, createActiveCache, openParentTab } from '@/tests/support/parent-area';
import {
  emitLifecycle,
  pressControl,
  readStoredData,
  renderHome,
} from '@/tests/support/render-app';

async function openSettings(options: StandInOptions = {}) {
  const standIns = await renderHome(options);
  await openParentTab('settings');
  return standIns;
}

describe('switches', () => {
  test.each([
    ['settings-sound', 'soundOn'],
    ['settings-voice-wait', 'voiceWaitOn'],
  ])('%s stores %s', async (testId, field) => {
    const standIns = await openSettings();
    await pressControl(testId);
    expect((await readStoredData(standIns)).settings[field]).toBe(false);
  });

  test('shows a failed save and keeps the stored value', async () => {
    const standIns = await openSettings();
    standIns.keyValueStore.faults.failWrites = true;
    await pressControl('settings-sound');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
  });

  test('dismisses a storage problem', async () => {
    await openSettings({ entries: { entitlementCache: '{"truncated' } });
    expect(screen.getByText(/has been set aside/)).toBeOnTheScreen();
    await pressControl('storage-problem-dismiss');
    expect(screen.queryByTestId('storage-problem')).toBeNull();
  });
});

describe('microphone', () => {
  test('requests an undetermined permission', async () => {
    await openSettings({ microphone: { permission: 'undetermined', promptAnswer: 'granted' } });
    await pressControl('settings-microphone');
    expect(screen.getByText('The microphone is allowed.')).toBeOnTheScreen();
  });

  test('keeps the gate open when the permission prompt backgrounds the app', async () => {
    const standIns = await openSettings({ microphone: { permission: 'undetermined' } });
    jest
      .spyOn(standIns.microphoneMeter, 'requestPermission')
      .mockReturnValue(new Promise(() => {}));
    await pressControl('settings-microphone');
    await emitLifecycle(standIns, 'background');
    expect(screen.queryByTestId('gate')).toBeNull();
  });

  test('opens the system settings for a denied permission', async () => {
    const standIns = await openSettings({ microphone: { permission: 'denied' } });
    await pressControl('settings-microphone');
    expect(standIns.system.openSettingsCount).toBe(1);
  });

  test('shows a permission that was granted in the system settings', async () => {
    const standIns = await openSettings({ microphone: { permission: 'denied' } });
    await emitLifecycle(standIns, 'background');
    standIns.microphoneMeter.permission = 'granted';
    await emitLifecycle(standIns, 'active');
    await answerGate();
    expect(screen.getByText('The microphone is allowed.')).toBeOnTheScreen();
  });
});

describe('shuffle languages', () => {
  test("edits the active child's list", async () => {
    const standIns = await openSettings();
    await pressControl('shuffle-language-en');
    expect((await readStoredData(standIns)).profiles[0].shuffleLanguages).toEqual(['es']);
  });

  test('keeps the last language', async () => {
    await openSettings();
    await pressControl('shuffle-language-en');
    await pressControl('shuffle-language-es');
    expect(screen.getByTestId('shuffle-language-es')).toBeChecked();
    expect(screen.getByText('Shuffle needs at least one language.')).toBeOnTheScreen();
  });
});

describe('voices', () => {
  test('stores the chosen voice', async () => {
    const standIns = await openSettings();
    await pressControl('voice-es-device');
    expect((await readStoredData(standIns)).settings.voiceByLanguage).toEqual({ es: 'device' });
  });

  test('speaks a sample in the chosen voice', async () => {
    const standIns = await openSettings();
    await pressControl('voice-es-device');
    expect(standIns.audioOutput.utterances.at(-1)).toMatchObject({
      language: 'es',
      voice: 'device',
    });
  });

  test('selects the built-in voice when the device has none', async () => {
    await openSettings({
      data: { profiles: [createSampleProfile({ languages: ['en', 'nl'] })] },
      audio: { deviceVoiceLanguages: [] },
    });
    expect(screen.getByTestId('voice-nl-clips')).toBeChecked();
    expect(screen.getByTestId('voice-nl-device')).toBeDisabled();
  });
});

describe('subscription', () => {
  test('shows the end of the current period', async () => {
    const expiresAt = new Date(2027, 4, 17, 12).toISOString();
    await openSettings({ billing: { entitlement: { ...YEARLY_ENTITLEMENT, expiresAt } } });
    expect(screen.getByText('Current period ends May 17, 2027')).toBeOnTheScreen();
  });

  test('asks to go online when the cache has expired', async () => {
    await openSettings({ data: { entitlementCache: createActiveCache(8) }, isOffline: true });
    expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
  });

  test('restores purchases', async () => {
    await openSettings({
      billing: { entitlement: NO_ENTITLEMENT, restorableEntitlement: YEARLY_ENTITLEMENT },
    });
    await pressControl('settings-restore');
    expect(screen.getByText('Subscribed')).toBeOnTheScreen();
  });

  test('says that a restore needs a connection', async () => {
    await openSettings({ isOffline: true });
    await pressControl('settings-restore');
    expect(screen.getByTestId('store-result-offline')).toBeOnTheScreen();
  });
});

describe('Erase all data', () => {
  async function eraseAllData() {
    await pressControl('settings-erase');
    await pressControl('erase-confirm');
  }

  test('says that it does not cancel the subscription', async () => {
    await openSettings();
    await pressControl('settings-erase');
    expect(screen.getByText(/This does not cancel your subscription/)).toBeOnTheScreen();
  });

  test('erases nothing when cancelled', async () => {
    const standIns = await openSettings();
    await pressControl('settings-erase');
    await pressControl('erase-cancel');
    expect((await readStoredData(standIns)).profiles).toHaveLength(1);
  });

  test('clears every key and returns to onboarding', async () => {
    const standIns = await openSettings({ data: { finds: [createSampleFind()] }, isOffline: true });
    await eraseAllData();
    expect(standIns.keyValueStore.getEntries()).toEqual({});
    expect(screen.getByTestId('welcome')).toBeOnTheScreen();
  });

  test('checks the entitlement again', async () => {
    const standIns = await openSettings();
    await eraseAllData();
    expect((await readStoredData(standIns)).entitlementCache.active).toBe(true);
  });

  test('shows a failure in the dialog', async () => {
    const standIns = await openSettings();
    standIns.keyValueStore.faults.failWrites = true;
    await eraseAllData();
    expect(screen.getByText(/^Not everything could be erased/)).toBeOnTheScreen();
  });
});

test.each([
  ['privacy', /No picture is saved or sent/],
  ['terms', /does not assess, diagnose or treat/],
  ['credits', /^CC BY 4\.0$/],
])('opens the bundled %s screen', async (document, text) => {
  await openSettings();
  await pressControl(`settings-${document}`);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
