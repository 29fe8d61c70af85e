import { createMicrophoneMeter } from '@/services/device/microphone-meter';
import { audioState, fakeExpoAudio, resetAudioState } from '@/tests/device/fake-expo-audio';

jest.mock('expo-audio', () => jest.requireActual('@/tests/device/fake-expo-audio').fakeExpoAudio);

beforeEach(resetAudioState);

async function startMeter() {
  const meter = createMicrophoneMeter();
  const onSample = jest.fn();
  await meter.startMetering(onSample);
  return { meter, onSample, stream: audioState.streams[0] };
}

test('meters through a stream and creates no recorder', async () => {
  const { stream } = await startMeter();

  expect(stream.isStreaming).toBe(true);
  expect(fakeExpoAudio.AudioModule.AudioRecorder).not.toHaveBeenCalled();
});

test('reports the RMS level in dBFS', async () => {
  const { stream, onSample } = await startMeter();

  stream.emitValues([0.1, -0.1, 0.1, -0.1]);

  expect(onSample.mock.calls[0][0].levelDb).toBeCloseTo(-20);
});

test('derives the duration from the length and the actual sample rate of the buffer', async () => {
  const { stream, onSample } = await startMeter();

  stream.emitValues(new Array(4410).fill(0.5), 44_100);

  expect(onSample.mock.calls[0][0].durationMs).toBe(100);
});

test('reports digital silence as a finite level', async () => {
  const { stream, onSample } = await startMeter();

  stream.emitValues([0, 0]);

  expect(onSample.mock.calls[0][0].levelDb).toBe(-120);
});

test.each([
  ['no values', [], 48_000],
  ['NaN', [0.5, NaN], 48_000],
  ['an infinite value', [Infinity], 48_000],
  ['a sample rate of 0', [0.5], 0],
])('drops a buffer with %s', async (_description, values, sampleRate) => {
  const { stream, onSample } = await startMeter();

  stream.emitValues(values, sampleRate);

  expect(onSample).not.toHaveBeenCalled();
});

test('releases the microphone on stop', async () => {
  const { meter, stream } = await startMeter();

  await meter.stopMetering();

  expect(stream.isStreaming).toBe(false);
});

test('restores playback mode on stop', async () => {
  const { meter } = await startMeter();

  await meter.stopMetering();

  expect(audioState.category).toBe('playback');
});

test('ignores a buffer that arrives after the stop', async () => {
  const { meter, stream, onSample } = await startMeter();
  await meter.stopMetering();

  stream.emitValues([0.5]);

  expect(onSample).not.toHaveBeenCalled();
});

test('releases the microphone when the stop comes during the start', async () => {
  audioState.beforeStreamStart = () => new Promise((resolve) => setImmediate(resolve));
  const meter = createMicrophoneMeter();

  await Promise.all([meter.startMetering(jest.fn()), meter.stopMetering()]);

  expect(audioState.streams[0].isStreaming).toBe(false);
});

test('rejects and restores playback mode when the microphone cannot be opened', async () => {
  audioState.beforeStreamStart = () => Promise.reject(new Error('held by another app'));

  await expect(createMicrophoneMeter().startMetering(jest.fn())).rejects.toThrow(
    'held by another app',
  );
  expect(audioState.category).toBe('playback');
});

test('resolves a stop whose change of audio mode fails', async () => {
  const { meter } = await startMeter();
  audioState.audioModeError = new Error('insufficient priority');

  await expect(meter.stopMetering()).resolves.toBeUndefined();
});

test('opens no stream for a stop without a start', async () => {
  await createMicrophoneMeter().stopMetering();

  expect(audioState.streams).toEqual([]);
});

test('a second start replaces the first listener', async () => {
  const { meter, stream, onSample } = await startMeter();
  const secondOnSample = jest.fn();
  await meter.startMetering(secondOnSample);

  stream.emitValues([0.5]);

  expect([onSample.mock.calls.length, secondOnSample.mock.calls.length]).toEqual([0, 1]);
});

test('requests the recording permission', async () => {
  fakeExpoAudio.requestRecordingPermissionsAsync.mockResolvedValue({
    granted: true,
    canAskAgain: true,
  });

  await expect(createMicrophoneMeter().requestPermission()).resolves.toBe('granted');
});
