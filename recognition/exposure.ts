import type { ChannelGains } from '@/recognition/frame';
import type { Frame } from '@/recognition/types';

/** In pixels; a prime, so that the samples do not line up in columns. */
const SAMPLE_STEP = 101;

/** The brightest 2% of each channel is taken to be white. */
const HIGHLIGHT_QUANTILE = 0.98;
const SHADOW_QUANTILE = 0.1;

/** The level that white is raised to. Colors need a lower one, or light colors turn white. */
const MODEL_TARGET_WHITE = 235;
const COLOR_TARGET_WHITE = 185;

const MAX_GAIN = 2;
/** Limits the white balance, which would otherwise turn a frame of one color gray. */
const MAX_GAIN_RATIO = 1.4;

/** A highlight is no white if it is more saturated than lamplight, or close to the shadows. */
const MAX_WHITE_SATURATION = 0.4;
const MIN_WHITE_CONTRAST = 55;

type ChannelLevels = { shadow: number; highlight: number };

function measureChannels({ pixels }: Frame): ChannelLevels[] {
  const sampleCount = Math.floor(pixels.length / (SAMPLE_STEP * 3));
  return [0, 1, 2].map((channel) => {
    const samples = new Uint8Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) {
      samples[index] = pixels[index * SAMPLE_STEP * 3 + channel]!;
    }
    samples.sort();
    return {
      shadow: samples[Math.floor(sampleCount * SHADOW_QUANTILE)]!,
      highlight: samples[Math.floor(sampleCount * HIGHLIGHT_QUANTILE)]!,
    };
  });
}

function getGains(channels: ChannelLevels[], targetWhite: number): ChannelGains {
  const gains = channels.map(({ highlight }) => Math.max(targetWhite / highlight, 1));
  const limit = Math.min(Math.min(...gains) * MAX_GAIN_RATIO, MAX_GAIN);
  return gains.map((gain) => Math.min(gain, limit)) as ChannelGains;
}

function hasWhiteReference(channels: ChannelLevels[]): boolean {
  const highlights = channels.map(({ highlight }) => highlight);
  const saturation = 1 - Math.min(...highlights) / Math.max(...highlights);
  return (
    saturation <= MAX_WHITE_SATURATION &&
    channels.some(({ shadow, highlight }) => highlight - shadow >= MIN_WHITE_CONTRAST)
  );
}

/** The gains that undo dim or tinted light for a model. They are 1 for a well-lit frame. */
export function estimateGains(frame: Frame): ChannelGains {
  return getGains(measureChannels(frame), MODEL_TARGET_WHITE);
}

/** The same for naming a color. They are 1 for a plain surface, which may be dark or warm itself. */
export function estimateColorGains(frame: Frame): ChannelGains {
  const channels = measureChannels(frame);
  return hasWhiteReference(channels) ? getGains(channels, COLOR_TARGET_WHITE) : [1, 1, 1];
}
