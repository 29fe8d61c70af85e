import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { NO_ENTITLEMENT } from '@/dev/fakeBilling';
import {
  completeOnboarding,
  fillProfileForm,
  openLanguageStep,
  typeName,
} from '@/tests/support/profile-steps';
import {
  advanceTime,
  pressBack,
  pressControl,
  readStoredData,
  renderApp,
} from '@/tests/support/render-app';

test.each([
  ['', 'Enter a name or nickname.'],
  ['   ', 'Enter a name or nickname.'],
  ['W'.repeat(21), 'Use at most 20 characters.'],
])('keeps the name %j in its field, with a message', async (name, expectedMessage) => {
  await renderApp();
  await pressControl('onboarding-start');
  await typeName(name);

  await pressControl('onboarding-continue');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByTestId('profile-name')).toHaveDisplayValue(name);
});

test("announces a field's error to screen readers", async () => {
  await renderApp();
  await pressControl('onboarding-start');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await pressControl('onboarding-continue');

  expect(announce.mock.calls).toEqual([['Enter a name or nickname.']]);
});

async function openLevelStep() {
  await renderApp();
  await pressControl('onboarding-start');
  await typeName('Mia');
  await pressControl('onboarding-continue');
}

test.each([
  [['increment'], '1 year'],
  [['increment', 'increment', 'increment', 'decrement'], '2 years'],
  [['increment', 'decrement'], '1 year'],
])('the screen reader actions %j choose the age "%s"', async (actionNames, expectedText) => {
  await openLevelStep();
  const getAgeSelect = () => screen.getByRole('adjustable', { name: 'Age' });

  for (const actionName of actionNames) {
    fireEvent(getAgeSelect(), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();
  }

  expect(getAgeSelect()).toHaveAccessibilityValue({ text: expectedText });
});

test('requires an age and a speech level', async () => {
  await openLevelStep();

  await pressControl('onboarding-continue');

  expect(screen.getByText('Choose an age.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a speech level.')).toBeOnTheScreen();
});

test('requires a language', async () => {
  await renderApp();
  await openLanguageStep();

  await pressControl('onboarding-continue');

  expect(screen.getByText('Pick at least one language.')).toBeOnTheScreen();
});

test("steps back on Android's back button and keeps the answers", async () => {
  await renderApp();
  await openLanguageStep();

  await pressBack();

  expect(screen.getByText('3 years')).toBeOnTheScreen();
});

test('creates one profile on a double tap', async () => {
  const standIns = await renderApp();
  await fillProfileForm();

  const button = screen.getByTestId('create-profile');
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect((await readStoredData(standIns)).profiles).toHaveLength(1);
});

test('updates the created profile after a step back', async () => {
  const standIns = await renderApp();
  await fillProfileForm();
  await pressControl('create-profile');

  await pressBack();
  await pressControl('avatar-koala');
  await pressControl('create-profile');

  expect((await readStoredData(standIns)).profiles).toMatchObject([{ avatarKey: 'koala' }]);
});

test('shows a failed save, then stores the same answers on a retry', async () => {
  const standIns = await renderApp();
  await fillProfileForm();
  standIns.keyValueStore.faults.failWrites = true;
  await pressControl('create-profile');
  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();

  standIns.keyValueStore.faults.failWrites = false;
  await pressControl('create-profile');

  expect((await readStoredData(standIns)).profiles).toMatchObject([{ name: 'Mia', age: 3 }]);
});

test('requests the camera permission only after its explainer', async () => {
  const standIns = await renderApp({ camera: { permission: 'undetermined' } });
  await fillProfileForm();
  await pressControl('create-profile');
  expect(standIns.camera.permission).toBe('undetermined');

  await pressControl('allow-camera');

  expect(standIns.camera.permission).toBe('granted');
});

test('turns voice-wait off without a prompt when the microphone is skipped', async () => {
  const standIns = await renderApp({ microphone: { permission: 'undetermined' } });
  await fillProfileForm();
  await pressControl('create-profile');
  await pressControl('allow-camera');

  await pressControl('skip-microphone');

  expect(standIns.microphoneMeter.permission).toBe('undetermined');
  expect((await readStoredData(standIns)).settings.voiceWaitOn).toBe(false);
});

test('ends on the gate, not on the Paywall, without an entitlement', async () => {
  await renderApp({ billing: { entitlement: NO_ENTITLEMENT } });

  await completeOnboarding();

  expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
});
