import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { STORIES } from '@/content/adventures';
import { QUIET_LEVEL_DB, VOICE_LEVEL_DB } from '@/dev/stand-ins/fake-microphone-meter';
import {
  advanceTime,
  emitLifecycle,
  pressBack,
  pressControl,
  readStoredData,
} from '@/tests/support/render-app';
import {
  finishTask,
  getLastLineId,
  isShown,
  listSpokenLines,
  listSpokenTexts,
  openMode,
  spotScene,
  startAdventure,
  waitForControl,
} from '@/tests/support/round-steps';

const NO_ENTITLEMENT = { active: false, productId: null, expiresAt: null };

async function startSayBack(options = {}) {
  const standIns = await startAdventure('explore', options);
  await spotScene(standIns, { itemKey: 'cup' });
  await waitForControl('said-button');
  return standIns;
}

test('shows the safety card in the first round of a launch only', async () => {
  await startAdventure('explore');
  await pressControl('leave-button');
  await pressControl('leave-dialog-confirm');

  await pressControl('tile-colors');
  await waitForControl('adventure-screen');

  expect(isShown('safety-card')).toBe(false);
});

test('keeps the safety card due when a denied camera has covered it', async () => {
  const standIns = await openMode('colors', { camera: { permission: 'denied' } });
  await waitForControl('blocker-cameraDenied');
  await pressControl('leave-button');
  standIns.camera.permission = 'granted';

  await pressControl('tile-colors');
  await waitForControl('adventure-screen');

  expect(isShown('safety-card')).toBe(true);
});

test('captures while Kiko is still speaking the prompt', async () => {
  const standIns = await startAdventure('explore', { audio: { lineDurationMs: 5000 } });

  await spotScene(standIns, { itemKey: 'cup' });

  expect(screen.getByTestId('word-card')).toHaveTextContent('cup');
});

describe('say-back', () => {
  test('does not offer "We said it!" within a double tap on "Spot it!" when sound is off', async () => {
    const standIns = await startAdventure('explore', { data: { settings: { soundOn: false } } });
    standIns.setScene({ itemKey: 'cup' });

    await pressControl('spot-button');
    await advanceTime(300);

    expect([isShown('word-card'), isShown('said-button')]).toEqual([true, false]);
  });

  test('cheers 800 ms after a voice ends and stores saidAloud', async () => {
    const standIns = await startSayBack();

    standIns.microphoneMeter.levelDb = VOICE_LEVEL_DB;
    await advanceTime(400);
    standIns.microphoneMeter.levelDb = QUIET_LEVEL_DB;
    await advanceTime(800);

    expect(isShown('cheer-title')).toBe(true);
    expect((await readStoredData(standIns)).finds).toMatchObject([{ saidAloud: true }]);
  });

  test("waits for the child's own timeout", async () => {
    await startSayBack({ profile: { sayBackTimeoutSeconds: 10 } });

    await advanceTime(9500);
    expect(isShown('said-button')).toBe(true);
    await advanceTime(500);
    expect(isShown('cheer-title')).toBe(true);
  });

  test('keeps the microphone closed when voice-wait is off', async () => {
    const standIns = await startSayBack({ data: { settings: { voiceWaitOn: false } } });

    expect(standIns.microphoneMeter.isMetering).toBe(false);
  });

  test('speaks the word in the next language with the microphone closed', async () => {
    const standIns = await startSayBack();

    await pressControl('translation-button');

    expect(listSpokenLines(standIns).at(-1)).toMatchObject({ id: 'word.cup.word', language: 'es' });
    expect(standIns.microphoneMeter.isMetering).toBe(false);
    expect((await readStoredData(standIns)).finds).toMatchObject([{ language: 'en' }]);
  });

  test('cheers only after the microphone has been released', async () => {
    const standIns = await startSayBack();
    standIns.microphoneMeter.stopMetering = () =>
      new Promise((resolve) => setTimeout(resolve, 300));
    const utteranceCount = standIns.audioOutput.utterances.length;

    await pressControl('said-button');
    expect(standIns.audioOutput.utterances).toHaveLength(utteranceCount);
    await advanceTime(300);
    expect(standIns.audioOutput.utterances).toHaveLength(utteranceCount + 1);
  });
});

describe('the adult', () => {
  test('picks the item from pictures after two misses', async () => {
    const standIns = await startAdventure('furniture');
    await spotScene(standIns, {});
    await spotScene(standIns, {});

    await pressControl('found-button');
    await pressControl('picker-item-bed');

    expect((await readStoredData(standIns)).finds).toMatchObject([
      { vocabKey: 'bed', correct: true, confirmedBy: 'adult' },
    ]);
  });

  test('picks a body part that no model finds in Explore', async () => {
    const standIns = await startAdventure('explore');
    await spotScene(standIns, {});
    await spotScene(standIns, {});
    await pressControl('found-button');

    await pressControl('picker-item-arm');

    expect(listSpokenTexts(standIns)).toContain("That's your arm!");
  });

  test('removes a wrong Find with "Not that"', async () => {
    const standIns = await startSayBack();

    await pressControl('not-that-button');

    expect(isShown('found-button')).toBe(true);
    expect(await readStoredData(standIns)).toMatchObject({
      finds: [],
      sessions: [{ tasksDone: 0 }],
    });
  });
});

describe('modes', () => {
  test('starts Body Parts on the front camera and flips it', async () => {
    const standIns = await startAdventure('body');
    expect(standIns.camera.activeFacing).toBe('front');

    await pressControl('flip-button');

    expect(standIns.camera.activeFacing).toBe('back');
  });

  test('introduces the first mystery of a round that has no safety card', async () => {
    const standIns = await startAdventure('explore');
    await pressControl('leave-button');
    await pressControl('leave-dialog-confirm');

    await pressControl('tile-mystery');
    await waitForControl('camera-preview');

    expect(getLastLineId(standIns)).toBe('shared.mysteryIntro');
  });

  test('counts the dots for a child who taps none', async () => {
    const standIns = await startAdventure('numbers');

    await spotScene(standIns, { itemKey: getLastLineId(standIns).split('.')[1], count: 1 });
    await waitForControl('said-button');

    expect(listSpokenTexts(standIns)).toContain('One!');
  });

  test('plays a story from its opening to an ending with every found object', async () => {
    const { stepKeys } = STORIES.picnic;
    const standIns = await openMode('stories');
    await pressControl('story-card-picnic');

    for (const itemKey of stepKeys) await finishTask(standIns, { itemKey });
    await pressControl('continue-button');

    expect(getLastLineId(standIns)).toBe('story.picnic.ending');
    expect(stepKeys.filter((key) => !isShown(`picture-story/${key}`))).toEqual([]);
  });
});

describe('status bar', () => {
  /** The StatusBar that mounted last overrides the others. */
  function getStatusBarStyle() {
    return screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style;
  }

  test('is light over the camera', async () => {
    await startAdventure('explore');

    expect(getStatusBarStyle()).toBe('light');
  });

  test("is dark over a story's pastel scene", async () => {
    await openMode('stories');
    await pressControl('story-card-birthday');

    await waitForControl('story-caption');

    expect(getStatusBarStyle()).toBe('dark');
  });
});

describe('entitlement', () => {
  test('ends in a one-sticker Reward without entitlement', async () => {
    const standIns = await startAdventure('explore', { billing: { entitlement: NO_ENTITLEMENT } });

    await finishTask(standIns, { itemKey: 'cup' });

    expect(screen.getAllByTestId(/^sticker-/)).toHaveLength(1);
  });

  test('continues a round after a lapse', async () => {
    const standIns = await startAdventure('explore');
    standIns.billing.entitlement = NO_ENTITLEMENT;
    await emitLifecycle(standIns, 'background');
    await emitLifecycle(standIns, 'active');

    await finishTask(standIns, { itemKey: 'cup' });

    expect((await readStoredData(standIns)).entitlementCache.active).toBe(false);
    expect(screen.getByLabelText('Found 1 of 5')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test("asks for confirmation on Android's back button", async () => {
    await startAdventure('explore');

    await pressBack();

    expect(screen.getByText('All done playing?')).toBeOnTheScreen();
  });

  test('returns Home and keeps the Session as abandoned', async () => {
    const standIns = await startAdventure('explore');
    await finishTask(standIns, { itemKey: 'cup' });

    await pressControl('leave-button');
    await pressControl('leave-dialog-confirm');

    expect(isShown('adventure-screen')).toBe(false);
    expect((await readStoredData(standIns)).sessions).toMatchObject([
      { state: 'abandoned', tasksDone: 1, endedAt: expect.any(String) },
    ]);
  });

  test('holds the say-back timeout while the confirmation shows', async () => {
    await startSayBack();
    await pressControl('leave-button');
    await advanceTime(7000);

    await pressControl('leave-dialog-cancel');
    await advanceTime(500);

    expect(isShown('said-button')).toBe(true);
  });
});

test('plays a task in silence with the muted icon when sound is off', async () => {
  const standIns = await startAdventure('explore', { data: { settings: { soundOn: false } } });

  await finishTask(standIns, { itemKey: 'cup' });

  expect(isShown('muted-icon')).toBe(true);
  expect(standIns.audioOutput).toMatchObject({ utterances: [], soundEffects: [] });
});
