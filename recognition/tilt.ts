import type { Frame } from '@/recognition/types';

/** In pixels. */
const SAMPLE_STEP = 7;
const SOBEL_RADIUS = 2;

/** Beyond this, the edges more likely belong to a diagonal subject than to a tilted room. */
const MAX_TILT_RADIANS = (30 * Math.PI) / 180;

/**
 * The clockwise angle of the frame's content in radians. Edges indoors are mostly horizontal or
 * vertical, so it is the mean direction of the green channel's gradients, modulo 90°.
 */
export function estimateTilt({ width, height, pixels }: Frame): number {
  const right = SOBEL_RADIUS * 3;
  const down = SOBEL_RADIUS * width * 3;
  let cosineSum = 0;
  let sineSum = 0;
  for (let y = SOBEL_RADIUS; y < height - SOBEL_RADIUS; y += SAMPLE_STEP) {
    for (let x = SOBEL_RADIUS; x < width - SOBEL_RADIUS; x += SAMPLE_STEP) {
      const index = (y * width + x) * 3 + 1;
      const falling = pixels[index + down + right]! - pixels[index - down - right]!;
      const rising = pixels[index - down + right]! - pixels[index + down - right]!;
      const gradientX = 2 * (pixels[index + right]! - pixels[index - right]!) + falling + rising;
      const gradientY = 2 * (pixels[index + down]! - pixels[index - down]!) + falling - rising;
      if (gradientX === 0 && gradientY === 0) continue;
      // Squaring the gradient twice as a complex number multiplies its angle by four.
      const real = gradientX * gradientX - gradientY * gradientY;
      const imaginary = 2 * gradientX * gradientY;
      const cubedMagnitude = (gradientX * gradientX + gradientY * gradientY) ** 1.5;
      cosineSum += (real * real - imaginary * imaginary) / cubedMagnitude;
      sineSum += (2 * real * imaginary) / cubedMagnitude;
    }
  }
  const tilt = Math.atan2(sineSum, cosineSum) / 4;
  return Math.abs(tilt) <= MAX_TILT_RADIANS ? tilt : 0;
}
