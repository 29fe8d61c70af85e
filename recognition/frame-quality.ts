import type { Frame } from '@/recognition/types';

export function findQualityProblem({ width, height, pixels }: Frame): 'tooDark' | 'blurry' | null {
  let sum = 0;
  let squaredSum = 0;
  let laplacianSum = 0;
  let count = 0;
  const stride = width * 6;
  for (let y = 2; y < height - 2; y += 5) {
    for (let x = 2; x < width - 2; x += 5) {
      const index = (y * width + x) * 3 + 1;
      const value = pixels[index]!;
      sum += value;
      squaredSum += value ** 2;
      laplacianSum +=
        (4 * value -
          pixels[index - 6]! -
          pixels[index + 6]! -
          pixels[index - stride]! -
          pixels[index + stride]!) **
        2;
      count++;
    }
  }
  if (sum / count < 45) return 'tooDark';
  const variance = squaredSum / count - (sum / count) ** 2;
  return laplacianSum / count < 20 && variance > 400 ? 'blurry' : null;
}
