import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { chunk } from 'remeda';

const SAMPLE_RATE = 24_000;
const TARGET_RMS_DB = -18;
/** Leaves room for the MP3 encoder's overshoot. */
const MAX_PEAK_DB = -2;
const WINDOW_SAMPLE_COUNT = SAMPLE_RATE / 100;
/** A 10 ms window this far below the loudest one is silence. Pico's pauses contain noise. */
const SILENCE_DEPTH_DB = 38;
/** Silence that is kept before and after speech, so that no soft consonant is cut. */
const LEADING_WINDOW_COUNT = 3;
const TRAILING_WINDOW_COUNT = 4;
const MAX_PAUSE_WINDOW_COUNT = 30;
/** Some decoders drop the last MP3 frame, which must therefore hold no speech. */
const PADDING_SAMPLE_COUNT = 576;
const RAW_FORMAT = ['-t', 'f32', '-r', `${SAMPLE_RATE}`, '-c', '1'];
/** LAME's default low-pass filter at this bit rate is 6 kHz, which removes the sound of an s. */
const LAME_ARGUMENTS = '--quiet -r -s 24 -m m -t -q 2 -b 24 --resample 24 --lowpass 8.3';

export const runCommand = promisify(execFile);

type Levels = { durationSeconds: number; rmsDb: number; peakDb: number; tailPeakDb: number };

function convertToDecibels(amplitude: number): number {
  return 20 * Math.log10(amplitude);
}

function getPeakDb(samples: Float32Array): number {
  return convertToDecibels(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

export function measureLevels(samples: Float32Array): Levels {
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return {
    durationSeconds: samples.length / SAMPLE_RATE,
    rmsDb: convertToDecibels(Math.sqrt(meanSquare)),
    peakDb: getPeakDb(samples),
    tailPeakDb: getPeakDb(samples.subarray(-WINDOW_SAMPLE_COUNT)),
  };
}

export async function decodeAudio(
  inputArguments: string[],
  effects: string[] = [],
): Promise<Float32Array> {
  const { stdout } = await runCommand(
    'sox',
    ['-R', '-D', ...inputArguments, ...RAW_FORMAT, '-', ...effects],
    {
      encoding: 'buffer',
      maxBuffer: Infinity,
    },
  );
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** Removes the silence at both ends and shortens long pauses. */
export function trimSilence(samples: Float32Array): Float32Array {
  const windows = chunk([...samples], WINDOW_SAMPLE_COUNT);
  const levelsDb = windows.map((window) => measureLevels(Float32Array.from(window)).rmsDb);
  const thresholdDb = Math.max(...levelsDb) - SILENCE_DEPTH_DB;
  const isAudible = levelsDb.map((levelDb) => levelDb > thresholdDb);
  const endIndex = isAudible.lastIndexOf(true) + TRAILING_WINDOW_COUNT;

  const keptWindows = windows.filter((_, index) => {
    const neighbors = isAudible.slice(
      Math.max(0, index - MAX_PAUSE_WINDOW_COUNT),
      index + LEADING_WINDOW_COUNT + 1,
    );
    return index <= endIndex && neighbors.includes(true);
  });
  return Float32Array.from(keptWindows.flat());
}

/** Normalizes the loudness and writes 24 kHz mono MP3 at 24 kbit/s. */
export async function encodeClip(samples: Float32Array, outputPath: string): Promise<void> {
  const { rmsDb, peakDb } = measureLevels(samples);
  const gain = 10 ** (Math.min(TARGET_RMS_DB - rmsDb, MAX_PEAK_DB - peakDb) / 20);
  const pcmSamples = new Int16Array(samples.length + PADDING_SAMPLE_COUNT);
  pcmSamples.set(samples.map((sample) => Math.round(sample * gain * 32_767)));

  const encoding = runCommand('lame', [...LAME_ARGUMENTS.split(' '), '-', outputPath]);
  encoding.child.stdin!.end(new Uint8Array(pcmSamples.buffer));
  await encoding;
}
