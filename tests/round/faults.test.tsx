import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, readStoredData } from '@/tests/support/render-app';
import {
  finishTask,
  getLastLineId,
  isShown,
  openMode,
  spotScene,
  startAdventure,
  waitForControl,
} from '@/tests/support/round-steps';

function neverSettle() {
  return new Promise(() => undefined);
}

describe('double tap', () => {
  test('on "Spot it!" captures once, even after a quick mismatch', async () => {
    const standIns = await startAdventure('clothes');
    standIns.setScene({ itemKey: 'cup' });

    await pressControl('spot-button');
    await advanceTime(200);
    await pressControl('spot-button');

    expect(standIns.camera.captureCount).toBe(1);
  });

  test('on skip skips one task', async () => {
    const standIns = await startAdventure('colors');

    await pressControl('skip-button');
    await pressControl('skip-button');

    expect((await readStoredData(standIns)).sessions[0].skippedTargetKeys).toHaveLength(1);
  });
});

describe('camera', () => {
  test.each(['reject', 'hang'])(
    'a capture fault (%s) logs nothing, and the next tap works',
    async (fault) => {
      const standIns = await startAdventure('explore', { camera: { fault } });
      await spotScene(standIns, { itemKey: 'cup' });
      await advanceTime(5000);
      expect(getLastLineId(standIns)).toBe('shared.tryAgain');

      standIns.camera.fault = null;
      await spotScene(standIns, { itemKey: 'banana' });

      expect((await readStoredData(standIns)).finds).toMatchObject([{ vocabKey: 'banana' }]);
    },
  );

  test('a capture waits until the preview is ready', async () => {
    const standIns = await openMode('explore');
    const { Preview } = standIns.camera;
    standIns.camera.Preview = function SlowPreview(props) {
      return <Preview {...props} onReady={() => setTimeout(props.onReady, 2000)} />;
    };
    await pressControl('continue-button');

    await spotScene(standIns, { itemKey: 'cup' });
    expect(standIns.camera.captureCount).toBe(0);
    await advanceTime(2000);
    expect(isShown('word-card')).toBe(true);
  });

  test('a preview that fails to start offers a retry', async () => {
    const standIns = await openMode('explore', { camera: { fault: 'previewError' } });
    await waitForControl('blocker-cameraFailed');

    standIns.camera.fault = null;
    await pressControl('retry-button');
    await spotScene(standIns, { itemKey: 'cup' });

    expect(isShown('word-card')).toBe(true);
  });

  test('a dark frame logs nothing', async () => {
    const standIns = await startAdventure('explore');

    await spotScene(standIns, { itemKey: 'cup', quality: 'dark' });

    expect(screen.getByText("Too dark! Let's try again.")).toBeOnTheScreen();
    expect((await readStoredData(standIns)).finds).toEqual([]);
  });

  test('an undetermined permission is requested', async () => {
    const standIns = await startAdventure('colors', { camera: { permission: 'undetermined' } });

    expect(standIns.camera).toMatchObject({ permission: 'granted', activeFacing: 'back' });
  });

  test('a denied permission leads to the gate, not straight to system settings', async () => {
    const standIns = await openMode('colors', { camera: { permission: 'denied' } });

    await pressControl('open-settings-button');

    expect(isShown('gate-question')).toBe(true);
    expect(standIns.system.openSettingsCount).toBe(0);
  });
});

describe('models', () => {
  test('a failed load offers a retry', async () => {
    const standIns = await openMode('explore', { modelFault: 'load' });
    await waitForControl('blocker-modelFailed');

    standIns.modelRuntime.fault = null;
    await pressControl('retry-button');
    await spotScene(standIns, { itemKey: 'cup' });

    expect(isShown('word-card')).toBe(true);
  });

  test('a failed run asks to try again', async () => {
    const standIns = await startAdventure('explore', { modelFault: 'run' });

    await spotScene(standIns, { itemKey: 'cup' });

    expect(getLastLineId(standIns)).toBe('shared.tryAgain');
  });

  test('a run that never ends times out', async () => {
    const standIns = await startAdventure('explore');
    standIns.modelRuntime.runModel = neverSettle;

    await spotScene(standIns, { itemKey: 'cup' });
    await advanceTime(15_000);

    expect(getLastLineId(standIns)).toBe('shared.tryAgain');
  });
});

describe('a task reaches its cheer although', () => {
  test.each([
    ['every clip fails', ({ audioOutput }) => (audioOutput.shouldPlaybackFail = true)],
    ['a clip never ends', ({ audioOutput }) => (audioOutput.playUtterance = neverSettle)],
    [
      'the microphone does not open',
      ({ microphoneMeter }) => (microphoneMeter.shouldStartFail = true),
    ],
    [
      'the microphone never starts',
      ({ microphoneMeter }) => (microphoneMeter.startMetering = neverSettle),
    ],
    ['the microphone reports nothing', ({ microphoneMeter }) => (microphoneMeter.levelDb = null)],
    ['the microphone reports NaN', ({ microphoneMeter }) => (microphoneMeter.levelDb = NaN)],
  ])('%s', async (_, injectFault) => {
    const standIns = await startAdventure('explore');
    injectFault(standIns);

    await spotScene(standIns, { itemKey: 'cup' });
    await waitForControl('cheer-title');

    expect((await readStoredData(standIns)).finds).toMatchObject([
      { correct: true, saidAloud: false },
    ]);
  });
});

describe('the next task opens although', () => {
  test.each([
    ['every write fails', ({ keyValueStore }) => (keyValueStore.faults.failWrites = true)],
    [
      'a write never ends',
      ({ keyValueStore }) => (keyValueStore.faults.waitBeforeCall = neverSettle),
    ],
    [
      'the microphone never stops',
      ({ microphoneMeter }) => (microphoneMeter.stopMetering = neverSettle),
    ],
  ])('%s', async (_, injectFault) => {
    const standIns = await startAdventure('explore');
    injectFault(standIns);

    await finishTask(standIns, { itemKey: 'cup' });

    expect(screen.getByLabelText('Found 1 of 5')).toBeOnTheScreen();
    expect(isShown('spot-button')).toBe(true);
  });
});
