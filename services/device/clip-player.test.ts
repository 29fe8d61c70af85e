import { createClipPlayer } from '@/services/device/clip-player';
import { audioState, resetAudioState } from '@/tests/device/fake-expo-audio';

jest.mock('expo-audio', () => jest.requireActual('@/tests/device/fake-expo-audio').fakeExpoAudio);

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioState();
});

function startClip() {
  const clipPlayer = createClipPlayer();
  const onEnd = jest.fn();
  const playback = clipPlayer.playClip(1);
  playback.then(onEnd, () => undefined);
  return { clipPlayer, onEnd, playback, player: audioState.players[0] };
}

test('resolves at the finish event', async () => {
  const { player, onEnd } = startClip();

  player.emitStatus({ didJustFinish: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('keeps the audio session active between clips', () => {
  expect(startClip().player.options).toEqual({ keepAudioSessionActive: true });
});

test('reuses one player for 100 finished clips', async () => {
  const clipPlayer = createClipPlayer();

  for (let assetId = 1; assetId <= 100; assetId++) {
    const playback = clipPlayer.playClip(assetId);
    audioState.players[0].emitStatus({ didJustFinish: true });
    await playback;
  }

  expect(audioState.players).toHaveLength(1);
});

test('holds one player after 100 interrupted clips', () => {
  const clipPlayer = createClipPlayer();

  for (let assetId = 1; assetId <= 100; assetId++) void clipPlayer.playClip(assetId);

  expect(
    audioState.players.filter((player) => player.isRegistered || !player.isReleased),
  ).toHaveLength(1);
});

test('times out after 3 s when no event arrives', async () => {
  const { onEnd } = startClip();

  await jest.advanceTimersByTimeAsync(3000);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('does not time out while the position advances', async () => {
  const { player, onEnd } = startClip();

  for (let second = 1; second <= 10; second++) {
    await jest.advanceTimersByTimeAsync(1000);
    player.emitStatus({ currentTime: second });
  }

  expect(onEnd).not.toHaveBeenCalled();
});

test('times out when events keep reporting the same position', async () => {
  const { player, onEnd } = startClip();

  for (let second = 1; second <= 3; second++) {
    player.emitStatus({ currentTime: 0.5 });
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('rejects on an error status', async () => {
  const { player, playback } = startClip();

  player.emitStatus({ error: 'Source error' });

  await expect(playback).rejects.toThrow('Playback of asset 1 failed: Source error');
});

test('rejects when the audio session cannot be activated', async () => {
  audioState.playError = new Error('Session activation failed');

  await expect(startClip().playback).rejects.toThrow('Session activation failed');
});

test('a late finish event of a stopped clip does not end the next clip', async () => {
  const { clipPlayer, player } = startClip();
  const onSecondEnd = jest.fn();
  void clipPlayer.playClip(2).then(onSecondEnd);

  player.emitStatus({ didJustFinish: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(onSecondEnd).not.toHaveBeenCalled();
});

test('a clip stopped in the background does not resume in the foreground', () => {
  const { clipPlayer, player } = startClip();

  player.enterBackground();
  clipPlayer.stopClip();
  player.enterForeground();

  expect(player.isPlaying).toBe(false);
});
