import { NativeModules } from 'react-native';

import { createConnectivity } from '@/services/device/connectivity';

// NetInfo's own JavaScript runs here. Like iOS, the native side reports no reachability.
const nativeNetInfo = NativeModules.RNCNetInfo;
nativeNetInfo.configure = jest.fn();

function setConnected(isConnected) {
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected, details: null });
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to %s', async (isConnected, expectedIsOnline) => {
  setConnected(isConnected);

  await expect(createConnectivity().isOnline()).resolves.toBe(expectedIsOnline);
});

test('notices a change for which no event arrived', async () => {
  setConnected(false);
  const connectivity = createConnectivity();
  await connectivity.isOnline();

  setConnected(true);

  await expect(connectivity.isOnline()).resolves.toBe(true);
});

test('sends no reachability request in five minutes', async () => {
  jest.useFakeTimers();
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  setConnected(true);

  await createConnectivity().isOnline();
  await jest.advanceTimersByTimeAsync(300_000);

  expect(fetchSpy).not.toHaveBeenCalled();
});
