import type { Frame } from '@/recognition/types';

/** A frame with a mild problem is worth analyzing, but the problem explains an empty result. */
type QualityProblem = { status: 'tooDark' | 'blurry'; isSevere: boolean };

/** In pixels. */
const SAMPLE_STEP = 8;
const DETAIL_RADIUS = 2;
const CONTRAST_RADIUS = 6;

/** Brightness is a pixel's largest channel, so that a deep blue or red does not count as dark. */
const BRIGHTNESS_LIMITS = { severe: 43, mild: 60 };
/** A black object in a lit room lowers the mean brightness but leaves some of the frame lit. */
const MIN_LIT_BRIGHTNESS = 140;
const MIN_LIT_FRACTION = 0.1;
/** A frame that is white throughout shows glare, not an object. */
const MIN_GLARE_BRIGHTNESS = 253;

/** Below this mean squared gradient, the frame is a plain surface and has no edge to blur. */
const MIN_CONTRAST = 100;
/** Sharpness is the mean squared Laplacian divided by the mean squared gradient. */
const SHARPNESS_LIMITS = { severe: 0.025, mild: 0.13 };

type FrameStatistics = {
  brightness: number;
  litFraction: number;
  detail: number;
  contrast: number;
};

function measureFrame({ width, height, pixels }: Frame): FrameStatistics {
  const nearX = DETAIL_RADIUS * 3;
  const nearY = nearX * width;
  const farX = CONTRAST_RADIUS * 3;
  const farY = farX * width;
  let sampleCount = 0;
  let brightnessSum = 0;
  let litCount = 0;
  let detailSum = 0;
  let contrastSum = 0;
  for (let y = CONTRAST_RADIUS; y < height - CONTRAST_RADIUS; y += SAMPLE_STEP) {
    for (let x = CONTRAST_RADIUS; x < width - CONTRAST_RADIUS; x += SAMPLE_STEP) {
      // Edges are measured on the green channel, which carries most of the luma.
      const index = (y * width + x) * 3 + 1;
      const brightness = Math.max(pixels[index - 1]!, pixels[index]!, pixels[index + 1]!);
      const neighborSum =
        pixels[index - nearX]! +
        pixels[index + nearX]! +
        pixels[index - nearY]! +
        pixels[index + nearY]!;
      const laplacian = 4 * pixels[index]! - neighborSum;
      const gradientX = pixels[index + farX]! - pixels[index - farX]!;
      const gradientY = pixels[index + farY]! - pixels[index - farY]!;
      sampleCount++;
      brightnessSum += brightness;
      if (brightness >= MIN_LIT_BRIGHTNESS) litCount++;
      detailSum += laplacian * laplacian;
      contrastSum += gradientX * gradientX + gradientY * gradientY;
    }
  }
  return {
    brightness: brightnessSum / sampleCount,
    litFraction: litCount / sampleCount,
    detail: detailSum / sampleCount,
    contrast: contrastSum / sampleCount,
  };
}

export function findQualityProblem(frame: Frame): QualityProblem | null {
  const { brightness, litFraction, detail, contrast } = measureFrame(frame);
  if (brightness < BRIGHTNESS_LIMITS.mild && litFraction < MIN_LIT_FRACTION) {
    return { status: 'tooDark', isSevere: brightness < BRIGHTNESS_LIMITS.severe };
  }
  if (brightness >= MIN_GLARE_BRIGHTNESS)
    return { status: 'blurry', isSevere: contrast < MIN_CONTRAST };
  const sharpness = detail / contrast;
  if (contrast >= MIN_CONTRAST && sharpness < SHARPNESS_LIMITS.mild) {
    return { status: 'blurry', isSevere: sharpness < SHARPNESS_LIMITS.severe };
  }
  return null;
}
