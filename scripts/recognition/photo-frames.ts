import sharp, { type Sharp } from 'sharp';

import { type Frame, FRAME_LONG_SIDE } from '@/recognition/types';
import type { RandomSource } from '@/scripts/recognition/random';

/** The frame of a 390 x 844 pt phone. */
export const PORTRAIT_SIZE = { width: 222, height: FRAME_LONG_SIDE };

const MAX_TILT_DEGREES = 25;
/** As a fraction of each side. */
const MAX_SHIFT = 0.15;
const BRIGHTNESS_RANGE = [0.6, 0.85] as const;
const WARM_LIGHT_GAINS = [1, 0.88, 0.7];
/** In pixels. */
const BLUR_LENGTH_RANGE = [2, 6] as const;
const BLUR_KERNEL_SIDE = 7;

export async function convertToFrame(image: Sharp): Promise<Frame> {
  const { data, info } = await image
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: new Uint8Array(data) };
}

function convertToImage({ width, height, pixels }: Frame): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export function readFrame(photoPath: string): Promise<Frame> {
  return convertToFrame(
    sharp(photoPath).autoOrient().resize(FRAME_LONG_SIDE, FRAME_LONG_SIDE, { fit: 'inside' }),
  );
}

/** Crops as a full-screen preview does, which cuts off the sides of a wide subject. */
export function cropToPortrait(frame: Frame): Promise<Frame> {
  return convertToFrame(convertToImage(frame).resize({ ...PORTRAIT_SIZE, fit: 'cover' }));
}

async function tiltAndShift(frame: Frame, getRandom: RandomSource): Promise<Frame> {
  const { width, height } = frame;
  const margin = FRAME_LONG_SIDE / 2;
  // Mirrored margins stand in for the room outside the photo.
  const extended = await convertToFrame(
    convertToImage(frame).extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      extendWith: 'mirror',
    }),
  );
  const tilted = await convertToFrame(
    convertToImage(extended).rotate(getRandom(-MAX_TILT_DEGREES, MAX_TILT_DEGREES)),
  );
  const left = Math.round((tilted.width - width) / 2 + getRandom(-MAX_SHIFT, MAX_SHIFT) * width);
  const top = Math.round((tilted.height - height) / 2 + getRandom(-MAX_SHIFT, MAX_SHIFT) * height);
  return convertToFrame(convertToImage(tilted).extract({ left, top, width, height }));
}

function createMotionKernel(length: number, angle: number): number[] {
  const kernel = new Array<number>(BLUR_KERNEL_SIDE ** 2).fill(0);
  const center = (BLUR_KERNEL_SIDE - 1) / 2;
  for (let offset = -length / 2; offset <= length / 2; offset += 0.25) {
    const x = Math.round(center + offset * Math.cos(angle));
    const y = Math.round(center + offset * Math.sin(angle));
    kernel[y * BLUR_KERNEL_SIDE + x]! += 1;
  }
  return kernel;
}

/** A badly held phone: tilted, off-center, in warm dim light and slightly moving. */
export async function degradeFrame(frame: Frame, getRandom: RandomSource): Promise<Frame> {
  const moved = await tiltAndShift(frame, getRandom);
  const kernel = createMotionKernel(getRandom(...BLUR_LENGTH_RANGE), getRandom(0, Math.PI));
  const brightness = getRandom(...BRIGHTNESS_RANGE);
  return convertToFrame(
    convertToImage(moved)
      .convolve({ width: BLUR_KERNEL_SIDE, height: BLUR_KERNEL_SIDE, kernel })
      .linear(
        WARM_LIGHT_GAINS.map((gain) => gain * brightness),
        [0, 0, 0],
      ),
  );
}
