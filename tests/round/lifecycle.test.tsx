import { screen } from '@testing-library/react-native';

import { VOICE_LEVEL_DB } from '@/dev/stand-ins/fake-microphone-meter';
import {
  advanceTime,
  emitLifecycle,
  launchApp,
  pressControl,
  readStoredData,
} from '@/tests/support/render-app';
import {
  finishTask,
  getLastLineId,
  isShown,
  openMode,
  spotScene,
  startAdventure,
  waitForControl,
} from '@/tests/support/round-steps';

const MINUTE_MS = 60_000;

async function reachNaming() {
  const standIns = await startAdventure('explore', { audio: { lineDurationMs: 300 } });
  await spotScene(standIns, { itemKey: 'cup' });
  return standIns;
}

async function reachListening() {
  const standIns = await reachNaming();
  await waitForControl('level-bars');
  return standIns;
}

/** `resumedControl` shows after the return; `findCount` is the number of Finds stored by then. */
const PHASE_CASES = [
  {
    name: 'loading',
    async reachState() {
      const standIns = await openMode('explore', { billing: { latencyMs: 2000 } });
      await waitForControl('adventure-loading');
      return standIns;
    },
    resumedControl: 'safety-card',
    findCount: 0,
  },
  {
    name: 'safety',
    async reachState() {
      const standIns = await openMode('explore');
      await waitForControl('safety-card');
      return standIns;
    },
    resumedControl: 'safety-card',
    findCount: 0,
  },
  {
    name: 'storyOpening',
    async reachState() {
      const standIns = await openMode('stories');
      await pressControl('story-card-picnic');
      await pressControl('continue-button');
      return standIns;
    },
    resumedControl: 'story-caption',
    findCount: 0,
  },
  {
    name: 'searching',
    reachState: () => startAdventure('explore'),
    resumedControl: 'camera-preview',
    findCount: 0,
  },
  {
    name: 'recognizing',
    async reachState() {
      const standIns = await startAdventure('explore', { camera: { fault: 'hang' } });
      await spotScene(standIns, { itemKey: 'cup' });
      standIns.camera.fault = null;
      return standIns;
    },
    resumedControl: 'camera-preview',
    findCount: 0,
  },
  {
    name: 'picking',
    async reachState() {
      const standIns = await reachNaming();
      await pressControl('not-that-button');
      await pressControl('found-button');
      return standIns;
    },
    resumedControl: 'item-picker',
    findCount: 0,
  },
  {
    name: 'counting',
    async reachState() {
      const standIns = await startAdventure('numbers');
      await spotScene(standIns, { itemKey: getLastLineId(standIns).split('.')[1], count: 1 });
      return standIns;
    },
    resumedControl: 'said-button',
    findCount: 1,
  },
  { name: 'naming', reachState: reachNaming, resumedControl: 'said-button', findCount: 1 },
  { name: 'listening', reachState: reachListening, resumedControl: 'level-bars', findCount: 1 },
  {
    name: 'cheering',
    async reachState() {
      const standIns = await reachListening();
      await pressControl('said-button');
      return standIns;
    },
    resumedControl: 'camera-preview',
    findCount: 1,
  },
  {
    name: 'storyScene',
    async reachState() {
      const standIns = await openMode('stories');
      await pressControl('story-card-picnic');
      await pressControl('continue-button');
      await pressControl('continue-button');
      await finishTask(standIns, { itemKey: 'basket' });
      return standIns;
    },
    resumedControl: 'camera-preview',
    findCount: 1,
  },
];

function getDeviceUse({ camera, microphoneMeter, audioOutput, system }) {
  return {
    isCameraOn: camera.activeFacing !== null,
    isMetering: microphoneMeter.isMetering,
    isPlaying: audioOutput.isPlaying,
    isKeptAwake: system.isKeptAwake,
  };
}

/** Moves the clock without running timers, as in a suspended app. */
async function returnAfter(standIns, durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  await emitLifecycle(standIns, 'active');
}

describe.each(['background', 'inactive'])('when the app turns %s', (lifecycleState) => {
  test.each(PHASE_CASES)(
    'in $name, it releases every device and resumes on return',
    async (phaseCase) => {
      const standIns = await phaseCase.reachState();

      await emitLifecycle(standIns, lifecycleState);
      await advanceTime(7000);
      expect(getDeviceUse(standIns)).toEqual({
        isCameraOn: false,
        isMetering: false,
        isPlaying: false,
        isKeptAwake: false,
      });

      await returnAfter(standIns, 9 * MINUTE_MS);
      await waitForControl(phaseCase.resumedControl);
      expect((await readStoredData(standIns)).finds).toHaveLength(phaseCase.findCount);
    },
  );
});

test('abandons the Session and returns Home after more than 10 minutes', async () => {
  const standIns = await reachListening();
  await emitLifecycle(standIns, 'background');

  await returnAfter(standIns, 10 * MINUTE_MS + 1);

  expect(isShown('adventure-screen')).toBe(false);
  expect(await readStoredData(standIns)).toMatchObject({
    sessions: [{ state: 'abandoned', tasksDone: 1, endedAt: expect.any(String) }],
    finds: [{ vocabKey: 'cup' }],
  });
});

test('keeps a voice that was heard just before an interruption', async () => {
  const standIns = await reachListening();
  standIns.microphoneMeter.levelDb = VOICE_LEVEL_DB;
  await advanceTime(400);

  await emitLifecycle(standIns, 'inactive');

  expect((await readStoredData(standIns)).finds).toMatchObject([{ saidAloud: true }]);
});

test('keeps the Find of a say-back during which the app was killed', async () => {
  const standIns = await reachListening();
  standIns.keyValueStore.faults.remainingWriteCount = 0;
  screen.unmount();
  await advanceTime();

  standIns.keyValueStore.faults.remainingWriteCount = Infinity;
  await launchApp(standIns);

  expect(await readStoredData(standIns)).toMatchObject({
    sessions: [{ state: 'abandoned', tasksDone: 1 }],
    finds: [{ vocabKey: 'cup', saidAloud: false }],
  });
});

describe('a permission changed in system settings', () => {
  async function changePermission(standIns, device, permission) {
    await emitLifecycle(standIns, 'background');
    device.permission = permission;
    await emitLifecycle(standIns, 'active');
  }

  test('shows the camera card when the camera was revoked', async () => {
    const standIns = await startAdventure('explore');

    await changePermission(standIns, standIns.camera, 'denied');

    expect(isShown('blocker-cameraDenied')).toBe(true);
    expect(standIns.camera.activeFacing).toBeNull();
  });

  test('starts the round when the camera was granted', async () => {
    const standIns = await openMode('colors', { camera: { permission: 'denied' } });
    await waitForControl('blocker-cameraDenied');

    await changePermission(standIns, standIns.camera, 'granted');
    await pressControl('continue-button');

    expect(standIns.camera.activeFacing).toBe('back');
  });

  test('falls back to the button when the microphone was revoked', async () => {
    const standIns = await reachListening();

    await changePermission(standIns, standIns.microphoneMeter, 'denied');
    await waitForControl('said-button');

    expect(isShown('level-bars')).toBe(false);
  });
});

describe('devices in the foreground', () => {
  test('uses the camera alone during the search', async () => {
    const standIns = await startAdventure('explore');

    expect(getDeviceUse(standIns)).toMatchObject({
      isCameraOn: true,
      isMetering: false,
      isKeptAwake: true,
    });
  });

  test('uses the microphone alone during the say-back', async () => {
    const standIns = await reachListening();

    expect(getDeviceUse(standIns)).toMatchObject({
      isCameraOn: false,
      isMetering: true,
      isPlaying: false,
    });
  });

  test('uses neither after leaving', async () => {
    const standIns = await reachListening();

    await pressControl('leave-button');
    await pressControl('leave-dialog-confirm');

    expect(getDeviceUse(standIns)).toMatchObject({
      isCameraOn: false,
      isMetering: false,
      isKeptAwake: false,
    });
  });
});

test('a round that opens in the background neither speaks nor starts the camera', async () => {
  const standIns = await openMode('explore', { audio: { lineDurationMs: 1000 } });
  await emitLifecycle(standIns, 'background');
  await advanceTime(6000);
  expect([getLastLineId(standIns), standIns.camera.activeFacing]).toEqual(['mode.explore', null]);
});
