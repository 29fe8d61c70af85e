import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

import { createSystem } from '@/services/device/system';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const system = createSystem();

function throwUnavailable() {
  throw new Error('unavailable');
}

beforeEach(() => jest.resetAllMocks());

test('returns the first of the preferred locales', () => {
  getLocales.mockReturnValue([
    { languageCode: 'es', regionCode: 'MX' },
    { languageCode: 'en', regionCode: 'US' },
  ]);

  expect(system.getLocale()).toEqual({ languageCode: 'es', regionCode: 'MX' });
});

test('returns an unknown locale when the list is empty', () => {
  getLocales.mockReturnValue([]);

  expect(system.getLocale()).toEqual({ languageCode: null, regionCode: null });
});

test('forwards only the three lifecycle states', () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  system.subscribeToLifecycle(listener);

  ['inactive', 'unknown', 'background', 'extension', 'active'].forEach(
    addListener.mock.calls[0][1],
  );

  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});

test('unsubscribes from the lifecycle', () => {
  const remove = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });

  system.subscribeToLifecycle(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('resolves when system settings cannot be opened', async () => {
  jest.spyOn(Linking, 'openSettings').mockImplementation(throwUnavailable);

  await expect(system.openSettings()).resolves.toBeUndefined();
});

test('releases the wake lock with the tag that acquired it', () => {
  system.setKeepAwake(true);
  system.setKeepAwake(false);

  expect([activateKeepAwakeAsync.mock.calls, deactivateKeepAwake.mock.calls]).toEqual([
    [['adventure']],
    [['adventure']],
  ]);
});

test('does not throw when the wake lock is unavailable', () => {
  activateKeepAwakeAsync.mockImplementation(throwUnavailable);

  expect(() => system.setKeepAwake(true)).not.toThrow();
});

test('gives a light impact for a tap', () => {
  system.triggerHaptic('tap');

  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

test('gives a success notification for a success', () => {
  system.triggerHaptic('success');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('does not throw when haptics are unavailable', () => {
  Haptics.impactAsync.mockImplementation(throwUnavailable);

  expect(() => system.triggerHaptic('tap')).not.toThrow();
});
