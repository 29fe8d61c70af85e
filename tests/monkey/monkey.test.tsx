import { screen } from '@testing-library/react-native';
import { countBy, times } from 'remeda';

import { createSampleProfile } from '@/dev/sample-data';
import { createStandIns } from '@/dev/stand-ins/stand-ins';
import { createAudioOutput } from '@/services/device/audio-output';
import { audioState, resetAudioState } from '@/tests/device/fake-expo-audio';
import { createMonkey, listControls } from '@/tests/monkey/monkey';
import { advanceTime, launchApp, pressControl, readStoredData } from '@/tests/support/render-app';
import { isShown } from '@/tests/support/round-steps';

const EVENT_COUNT = Number(process.env.MONKEY_EVENT_COUNT ?? 500);
const EVENTS_PER_SEED = 250;
const TEST_TIMEOUT_MS = 600_000;
const SPEECH_ASSET_ID = 1;

// The phone's own audio output runs here, so that overlapping players would show.
jest.mock('expo-audio', () => jest.requireActual('@/tests/device/fake-expo-audio').fakeExpoAudio);
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [], stop: async () => {} }));
jest.mock('@/assets/audio', () => ({
  CLIPS: new Proxy({}, { get: () => new Proxy({}, { get: () => () => 1 }) }),
  SOUND_EFFECTS: { pop: 2, chime: 2, fanfare: 2 },
}));

function listViolations(standIns, monkey) {
  const utteranceCount = audioState.players.filter(
    (player) => player.isPlaying && player.assetId === SPEECH_ASSET_ID,
  ).length;
  const isMetering = standIns.microphoneMeter.isMetering;
  const isUsingSensor = isMetering || standIns.camera.activeFacing !== null;
  const violations = {
    'the app crashed': isShown('crash-view'),
    'no control is reachable': listControls().length === 0 && !isShown('parent-lock'),
    'two utterances overlap': utteranceCount > 1,
    'Kiko speaks into the open microphone': utteranceCount > 0 && isMetering,
    'Kiko speaks in the background': utteranceCount > 0 && monkey.lifecycleState === 'background',
    'a sensor is on outside the foreground': isUsingSensor && monkey.lifecycleState !== 'active',
    'a sensor is on outside a round': isUsingSensor && !isShown('adventure-screen'),
    'the parent area opened without a correct answer':
      !monkey.hasAnsweredGate && isShown('tab-settings'),
    'system settings opened without a correct answer':
      !monkey.hasAnsweredGate && standIns.system.openSettingsCount > 0,
  };
  return Object.keys(violations).filter((name) => violations[name]);
}

async function returnHome(monkey) {
  await monkey.setLifecycle('active');
  for (let pressCount = 0; pressCount < 10 && !isShown('tile-explore'); pressCount++) {
    if (isShown('leave-dialog')) await pressControl('leave-dialog-confirm');
    else await monkey.pressSystemBack();
    await advanceTime(500);
  }
}

test.each(times(EVENT_COUNT / EVENTS_PER_SEED, (index) => index + 1))(
  `${EVENTS_PER_SEED} random events with seed %i break no invariant`,
  async (seed) => {
    // Jest's mocks of React Native record every call, which would keep each seed's tree in memory.
    jest.clearAllMocks();
    resetAudioState();
    const profile = createSampleProfile({ languages: ['en', 'de', 'ko'], speechLevel: 'phrases' });
    const standIns = createStandIns({ seed, data: { profiles: [profile] } });
    standIns.audioOutput = createAudioOutput(standIns.system.getLocale);
    await launchApp(standIns);
    const monkey = createMonkey(standIns, seed);

    for (let eventIndex = 0; eventIndex < EVENTS_PER_SEED; eventIndex++) {
      const eventName = await monkey.sendEvent();
      const violations = listViolations(standIns, monkey);
      expect(violations.map((name) => `event ${eventIndex} (${eventName}): ${name}`)).toEqual([]);
    }

    await returnHome(monkey);
    expect(screen.getByTestId('tile-explore')).toBeOnTheScreen();

    // A task yields one correct Find, and every other Find needs a capture of its own.
    const { finds, sessions } = await readStoredData(standIns);
    const correctCounts = countBy(
      finds.filter((find) => find.correct),
      (find) => find.sessionId,
    );
    expect(sessions.map(({ id }) => correctCounts[id] ?? 0)).toEqual(
      sessions.map(({ tasksDone }) => tasksDone),
    );
    expect(finds.filter((find) => find.confirmedBy === 'recognizer').length).toBeLessThanOrEqual(
      standIns.camera.captureCount,
    );
    expect(standIns.camera.captureCount).toBeGreaterThan(0);
  },
  TEST_TIMEOUT_MS,
);
