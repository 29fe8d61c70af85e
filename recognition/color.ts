import type { Frame } from '@/recognition/types';

function nameColor(red: number, green: number, blue: number): string {
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  if (max < 55) return 'black';
  if (chroma / max < 0.18) return max > 180 ? 'white' : 'gray';
  const hue =
    ((Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI + 360) %
    360;
  if (hue < 12 || hue >= 345) return chroma / max < 0.5 ? 'pink' : 'red';
  if (hue < 40) return max < 170 ? 'brown' : 'orange';
  if (hue < 68) return 'yellow';
  if (hue < 175) return 'green';
  if (hue < 255) return 'blue';
  return hue < 310 ? 'purple' : 'pink';
}

export function findDominantColor({ width, height, pixels }: Frame): string | null {
  const counts = new Map<string, number>();
  let total = 0;
  for (let y = Math.ceil(height * 0.3); y < height * 0.7; y += 3) {
    for (let x = Math.ceil(width * 0.3); x < width * 0.7; x += 3) {
      const index = (y * width + x) * 3;
      const key = nameColor(pixels[index]!, pixels[index + 1]!, pixels[index + 2]!);
      counts.set(key, (counts.get(key) ?? 0) + 1);
      total++;
    }
  }
  const [key, count] = [...counts].sort((first, second) => second[1] - first[1])[0]!;
  return count / total >= 0.25 ? key : null;
}
