import type { ChannelGains } from '@/recognition/frame';
import type { Frame } from '@/recognition/types';

/** In pixels; a prime, so that the samples do not line up in columns. */
const SAMPLE_STEP = 101;

/** The brightest 2% of each channel is taken to be white, and is raised to TARGET_WHITE. */
const HIGHLIGHT_FRACTION = 0.02;
const TARGET_WHITE = 235;
const MAX_GAIN = 2;
/** Limits the white balance, which would otherwise turn a frame of one color gray. */
const MAX_GAIN_RATIO = 1.4;

function getWhiteLevel(pixels: Uint8Array, channel: number): number {
  const samples = new Uint8Array(Math.floor(pixels.length / (SAMPLE_STEP * 3)));
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) {
    samples[index] = pixels[index * SAMPLE_STEP * 3 + channel]!;
  }
  return samples.sort()[Math.floor(sampleCount * (1 - HIGHLIGHT_FRACTION))]!;
}

/** The gains that undo dim or tinted light. They are 1 for a well-lit frame. */
export function estimateGains({ pixels }: Frame): ChannelGains {
  const gains = [0, 1, 2].map((channel) =>
    Math.max(TARGET_WHITE / getWhiteLevel(pixels, channel), 1),
  );
  const limit = Math.min(Math.min(...gains) * MAX_GAIN_RATIO, MAX_GAIN);
  return gains.map((gain) => Math.min(gain, limit)) as ChannelGains;
}
