import { clamp, dropWhile } from 'remeda';

import type { LevelSample } from '@/services/types';

const MIN_VOICE_DURATION_MS = 300;
/** A longer gap restarts the 300 ms. The gap between two syllables is shorter. */
const MAX_GAP_MS = 200;
const END_SILENCE_MS = 800;
/** Kiko cheers this long after the voice began, even if it continues. */
export const MAX_VOICE_DURATION_MS = 3000;

const MARGIN_ABOVE_NOISE_FLOOR_DB = 10;
/** In dBFS. The upper limit detects a child who speaks from the first sample on. */
const THRESHOLD_LIMITS_DB = { min: -50, max: -25 };
/** A microphone that is still starting delivers digital silence, which is not the room's level. */
const DIGITAL_SILENCE_DB = -90;

type VoiceActivity = {
  hasVoice: boolean;
  /** Time since the voice began; 0 without one. */
  voiceDurationMs: number;
  hasEnded: boolean;
};

function getThresholdDb(samples: LevelSample[]): number {
  const roomSamples = dropWhile(samples, ({ levelDb }) => levelDb <= DIGITAL_SILENCE_DB);
  const noiseFloorDb = Math.min(...roomSamples.map(({ levelDb }) => levelDb));
  return clamp(noiseFloorDb + MARGIN_ABOVE_NOISE_FLOOR_DB, THRESHOLD_LIMITS_DB);
}

/**
 * `allSamples` is every sample of one say-back, oldest first. All are judged again on each call,
 * because the noise floor (the lowest level so far) may only show once the child has stopped.
 */
export function detectVoice(allSamples: LevelSample[]): VoiceActivity {
  const samples = allSamples.filter(
    ({ levelDb, durationMs }) => !Number.isNaN(levelDb) && durationMs > 0,
  );
  const thresholdDb = getThresholdDb(samples);
  let loudMs = 0;
  let silenceMs = 0;
  let sinceOnsetMs = 0;

  for (const { levelDb, durationMs } of samples) {
    const isLoud = levelDb > thresholdDb;
    silenceMs = isLoud ? 0 : silenceMs + durationMs;
    if (isLoud) loudMs += durationMs;
    else if (loudMs < MIN_VOICE_DURATION_MS && silenceMs > MAX_GAP_MS) loudMs = 0;
    sinceOnsetMs = loudMs > 0 ? sinceOnsetMs + durationMs : 0;
  }

  if (loudMs < MIN_VOICE_DURATION_MS) {
    return { hasVoice: false, voiceDurationMs: 0, hasEnded: false };
  }
  const hasEnded = silenceMs >= END_SILENCE_MS || sinceOnsetMs >= MAX_VOICE_DURATION_MS;
  return { hasVoice: true, voiceDurationMs: sinceOnsetMs, hasEnded };
}
