import * as Speech from 'expo-speech';

import { createAudioOutput } from '@/services/device/audio-output';
import { createMicrophoneMeter } from '@/services/device/microphone-meter';
import { audioState, resetAudioState } from '@/tests/device/fake-expo-audio';

jest.mock('expo-audio', () => jest.requireActual('@/tests/device/fake-expo-audio').fakeExpoAudio);
jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
}));
jest.mock('@/assets/audio', () => ({
  CLIPS: { nl: { ball: () => 1, cup: () => 2 } },
  SOUND_EFFECTS: { chime: 9 },
}));

const BALL = { language: 'nl', lines: [{ id: 'ball', text: 'Bal.' }] };
const CUP = { language: 'nl', lines: [{ id: 'cup', text: 'Beker.' }] };
const BALL_AND_CUP = { language: 'nl', lines: [...BALL.lines, ...CUP.lines] };
const DUTCH_VOICE = { identifier: 'nl-nl-x-tfb-local', language: 'nl-NL', quality: 'Default' };

let output;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetAudioState();
  Speech.getAvailableVoicesAsync.mockResolvedValue([DUTCH_VOICE]);
  output = createAudioOutput(() => ({ languageCode: 'nl', regionCode: 'NL' }));
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getPlayingAssets = () =>
  audioState.players.filter((player) => player.isPlaying).map((player) => player.assetId);
const getSpokenTexts = () => Speech.speak.mock.calls.map(([text]) => text);
const getSpeechOptions = (index) => Speech.speak.mock.calls[index][1];

async function startUtterance(utterance, voice) {
  const onEnd = jest.fn();
  void output.playUtterance(utterance, voice).then(onEnd);
  await flushPromises();
  return onEnd;
}

describe('clips', () => {
  test('plays the lines one after another', async () => {
    await startUtterance(BALL_AND_CUP, 'clips');
    expect(audioState.audibleAssets).toEqual([1]);

    audioState.players[0].emitStatus({ didJustFinish: true });
    await flushPromises();

    expect(audioState.audibleAssets).toEqual([1, 2]);
  });

  test('a new utterance replaces the current one', async () => {
    await startUtterance(BALL, 'clips');

    await startUtterance(CUP, 'clips');

    expect(getPlayingAssets()).toEqual([2]);
  });

  test('plays only the last of two utterances requested at once', async () => {
    void output.playUtterance(BALL, 'clips');
    await startUtterance(CUP, 'clips');

    expect(audioState.audibleAssets).toEqual([2]);
  });

  test('a stop resolves the utterance without its remaining lines', async () => {
    const onEnd = await startUtterance(BALL_AND_CUP, 'clips');

    output.stopUtterance();
    await flushPromises();

    expect(onEnd).toHaveBeenCalledTimes(1);
    expect(audioState.audibleAssets).toEqual([1]);
  });

  test('rejects a line that has no clip', async () => {
    const utterance = { language: 'nl', lines: [{ id: 'shoe', text: 'Schoen.' }] };

    await expect(output.playUtterance(utterance, 'clips')).rejects.toThrow(
      'Line "shoe" has no clip in language "nl".',
    );
  });
});

describe('sound effects', () => {
  test('play over an utterance', async () => {
    await startUtterance(BALL, 'clips');

    output.playSoundEffect('chime');
    await flushPromises();

    expect(getPlayingAssets()).toEqual([1, 9]);
  });
});

describe('after the microphone was open', () => {
  async function openMicrophone() {
    const meter = createMicrophoneMeter();
    await meter.startMetering(jest.fn());
    return meter;
  }

  test('an utterance is audible without awaiting the stop', async () => {
    void (await openMicrophone()).stopMetering();

    await startUtterance(BALL, 'clips');

    expect(audioState.audibleAssets).toEqual([1]);
  });

  test('a sound effect is audible without awaiting the stop', async () => {
    void (await openMicrophone()).stopMetering();

    output.playSoundEffect('chime');
    await flushPromises();

    expect(audioState.audibleAssets).toEqual([9]);
  });

  test('an utterance retries a failed change to playback mode', async () => {
    const meter = await openMicrophone();
    audioState.audioModeError = new Error('insufficient priority');
    await meter.stopMetering();
    audioState.audioModeError = null;

    await startUtterance(BALL, 'clips');

    expect(audioState.audibleAssets).toEqual([1]);
  });
});

describe('device voice', () => {
  test('speaks with the identifier of an installed voice at 85% speed', async () => {
    await startUtterance(BALL, 'device');

    expect(Speech.speak).toHaveBeenCalledWith(
      'Bal.',
      expect.objectContaining({ language: 'nl', voice: 'nl-nl-x-tfb-local', rate: 0.85 }),
    );
  });

  test('speaks the next line when the first is done', async () => {
    await startUtterance(BALL_AND_CUP, 'device');

    getSpeechOptions(0).onDone();
    await flushPromises();

    expect(getSpokenTexts()).toEqual(['Bal.', 'Beker.']);
  });

  test.each([
    ['is empty', () => Promise.resolve([])],
    ['fails', () => Promise.reject(new Error('Unable to get voices'))],
    ['never arrives', () => new Promise(() => undefined)],
  ])('uses the clips when the voice list %s', async (_description, getVoices) => {
    Speech.getAvailableVoicesAsync.mockImplementation(getVoices);

    await startUtterance(BALL, 'device');
    await jest.advanceTimersByTimeAsync(2000);

    expect(audioState.audibleAssets).toEqual([1]);
  });

  test('uses the clip when the engine reports an error', async () => {
    await startUtterance(BALL, 'device');

    getSpeechOptions(0).onError(new Error());
    await flushPromises();

    expect(audioState.audibleAssets).toEqual([1]);
  });

  test('times out and stops the engine when no event arrives', async () => {
    const onEnd = await startUtterance(BALL, 'device');

    await jest.advanceTimersByTimeAsync(5000);

    expect(onEnd).toHaveBeenCalledTimes(1);
    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  test('can stop an utterance after the late stop event of the previous one', async () => {
    await startUtterance(BALL, 'device');
    const onEnd = await startUtterance(CUP, 'device');
    getSpeechOptions(0).onStopped();

    output.stopUtterance();
    await flushPromises();

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  test('finds a voice that was installed after launch', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValueOnce([]);

    expect([await output.hasDeviceVoice('nl'), await output.hasDeviceVoice('nl')]).toEqual([
      false,
      true,
    ]);
  });
});
