import {
  AudioModule,
  type AudioStream,
  type AudioStreamBuffer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

import { audioSessionLock, enablePlaybackMode } from '@/services/device/audio-session';
import { createPermission } from '@/services/device/permission';
import type { LevelSample, MicrophoneMeter } from '@/services/types';

/** iOS keeps this as the session's preferred rate, so a lower one would degrade playback. */
const SAMPLE_RATE_HZ = 48_000;
/** The level reported for digital silence, in place of negative infinity. */
const MIN_LEVEL_DB = -120;

/** Uses an AudioStream, because expo-audio's recorder always writes a file. */
export function createMicrophoneMeter(): MicrophoneMeter {
  let stream: AudioStream | null = null;
  let subscription: { remove(): void } | null = null;

  async function closeStream(): Promise<void> {
    if (!subscription) return;
    subscription.remove();
    subscription = null;
    try {
      stream?.stop();
    } finally {
      await enablePlaybackMode();
    }
  }

  async function openStream(onSample: (sample: LevelSample) => void): Promise<void> {
    await closeStream();
    stream ??= new AudioModule.AudioStream({
      sampleRate: SAMPLE_RATE_HZ,
      channels: 1,
      encoding: 'float32',
    });
    subscription = stream.addListener('audioStreamBuffer', (buffer) => {
      const sample = measureLevel(buffer);
      if (sample) onSample(sample);
    });
    try {
      await stream.start();
    } catch (error) {
      // iOS switches to record-only mode before the steps that can fail.
      await closeStream();
      throw error;
    }
  }

  return {
    ...createPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    // The lock makes a stop wait for a pending start, during which `stream.stop()` does nothing.
    startMetering: (onSample) => audioSessionLock.runExclusive(() => openStream(onSample)),
    stopMetering: () => audioSessionLock.runExclusive(closeStream),
  };
}

/** Returns null for an empty buffer or one with non-finite values. */
function measureLevel({ data, sampleRate, channels }: AudioStreamBuffer): LevelSample | null {
  const values = new Float32Array(data);
  let sumOfSquares = 0;
  for (const value of values) sumOfSquares += value * value;

  const levelDb = Math.max(MIN_LEVEL_DB, 10 * Math.log10(sumOfSquares / values.length));
  // The buffer's timestamp is in host ticks on iOS, so the duration comes from its length.
  const durationMs = (values.length * 1000) / (channels * sampleRate);
  return Number.isFinite(levelDb) && Number.isFinite(durationMs) ? { levelDb, durationMs } : null;
}
