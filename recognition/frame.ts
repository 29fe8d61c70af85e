import { type Frame, FRAME_LONG_SIDE } from '@/recognition/types';

/** A rectangle in frame pixels. It may extend beyond the frame. */
export type Region = { left: number; top: number; width: number; height: number };

export type ChannelGains = [red: number, green: number, blue: number];

/** What a model sees: a region, rotated clockwise about its center by `angle` in radians. */
export type View = Region & { angle?: number; isMirrored?: boolean; gains?: ChannelGains };

const MIN_FRAME_SIDE = 32;

export function assertValidFrame({ width, height, pixels }: Frame): void {
  const isValidSide = (side: number): boolean =>
    Number.isInteger(side) && side >= MIN_FRAME_SIDE && side <= FRAME_LONG_SIDE;
  if (!isValidSide(width) || !isValidSide(height)) {
    throw new Error(
      `Frame is ${width} x ${height} px; each side must be an integer from ${MIN_FRAME_SIDE} to ${FRAME_LONG_SIDE}.`,
    );
  }
  if (pixels.length !== width * height * 3) {
    throw new Error(
      `Frame of ${width} x ${height} px has ${pixels.length} bytes; expected ${width * height * 3}.`,
    );
  }
}

export function getCenteredRegion(frame: Frame, width: number, height: number): Region {
  return { left: (frame.width - width) / 2, top: (frame.height - height) / 2, width, height };
}

/** The larger of the frame's short side and the fraction `coverage` of its long side. */
export function getCoveringSide({ width, height }: Frame, coverage: number): number {
  return Math.max(Math.min(width, height), coverage * Math.max(width, height));
}

/** The central square, lengthened if necessary to span `coverage` of the frame's long side. */
export function getCentralRegion(frame: Frame, coverage: number): Region {
  const side = getCoveringSide(frame, coverage);
  return getCenteredRegion(frame, Math.min(side, frame.width), Math.min(side, frame.height));
}

export function getArea(region: Region): number {
  return region.width * region.height;
}

export function getIntersectionArea(first: Region, second: Region): number {
  const width =
    Math.min(first.left + first.width, second.left + second.width) -
    Math.max(first.left, second.left);
  const height =
    Math.min(first.top + first.height, second.top + second.height) -
    Math.max(first.top, second.top);
  return Math.max(width, 0) * Math.max(height, 0);
}
