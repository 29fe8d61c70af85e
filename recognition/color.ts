import { estimateColorGains } from '@/recognition/exposure';
import type { Frame } from '@/recognition/types';

/** The fraction of each side that the on-screen marker encloses. */
const MARKER_FRACTION = 0.4;
const MIN_COVERAGE = 0.25;
const SAMPLES_PER_SIDE = 32;

/** Hue in degrees; saturation and value from 0 to 1. */
type Hsv = { hue: number; saturation: number; value: number };

function convertToHsv(red: number, green: number, blue: number): Hsv {
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  if (chroma === 0) return { hue: 0, saturation: 0, value: max / 255 };
  let sextant = 4 + (red - green) / chroma;
  if (max === red) sextant = 6 + (green - blue) / chroma;
  else if (max === green) sextant = 2 + (blue - red) / chroma;
  return { hue: (sextant * 60) % 360, saturation: chroma / max, value: max / 255 };
}

function isNeutral({ hue, saturation, value }: Hsv): boolean {
  // Lamps tint white and gray toward orange, so warm hues need more saturation to be a color.
  const isWarm = hue >= 20 && hue < 65;
  return saturation < (isWarm ? 0.26 : 0.17) || saturation * value < 0.075;
}

function nameNeutral({ value }: Hsv): string {
  if (value < 0.27) return 'black';
  return value < 0.63 ? 'gray' : 'white';
}

function nameChromatic({ hue, saturation, value }: Hsv): string {
  if (hue >= 345 || hue < 10) {
    if (saturation < 0.5) return value < 0.55 ? 'brown' : 'pink';
    return 'red';
  }
  if (hue < 20 && saturation < 0.42 && value > 0.65) return 'pink';
  if (hue < 38) return value < 0.67 ? 'brown' : 'orange';
  if (hue < 50) return value < 0.45 ? 'brown' : 'yellow';
  if (hue < 63) return value < 0.45 ? 'green' : 'yellow';
  if (hue < 180) return 'green';
  if (hue < 250) return 'blue';
  if (hue < 305) return 'purple';
  if (hue < 330) return value < 0.6 ? 'purple' : 'pink';
  return value < 0.55 && saturation > 0.6 ? 'red' : 'pink';
}

/** The vocabulary key of the most frequent color inside the marker, or null below 25% coverage. */
export function findDominantColor(frame: Frame): string | null {
  const { width, height, pixels } = frame;
  const gains = estimateColorGains(frame);
  const getLevel = (index: number, channel: 0 | 1 | 2): number =>
    Math.min(pixels[index + channel]! * gains[channel], 255);
  const getPosition = (sampleIndex: number, side: number): number =>
    Math.floor(side * (0.5 + MARKER_FRACTION * ((sampleIndex + 0.5) / SAMPLES_PER_SIDE - 0.5)));
  const counts = new Map<string, number>();
  for (let row = 0; row < SAMPLES_PER_SIDE; row++) {
    const rowStart = getPosition(row, height) * width;
    for (let column = 0; column < SAMPLES_PER_SIDE; column++) {
      const index = (rowStart + getPosition(column, width)) * 3;
      const color = convertToHsv(getLevel(index, 0), getLevel(index, 1), getLevel(index, 2));
      const colorKey = isNeutral(color) ? nameNeutral(color) : nameChromatic(color);
      counts.set(colorKey, (counts.get(colorKey) ?? 0) + 1);
    }
  }
  const [colorKey, count] = [...counts].sort((first, second) => second[1] - first[1])[0]!;
  return count >= MIN_COVERAGE * SAMPLES_PER_SIDE ** 2 ? colorKey : null;
}
