import path from 'node:path';

import sharp from 'sharp';

import { getIntersectionArea, type Region } from '@/recognition/frame';
import type { Frame } from '@/recognition/types';
import { findCountableKey, NAMING_GROUPS, type Photo } from '@/scripts/recognition/manifest';
import { convertToFrame } from '@/scripts/recognition/photo-frames';
import { createRandomSource, type RandomSource } from '@/scripts/recognition/random';

type SyntheticCountFrame = { frame: Frame; vocabKey: string; count: number };

type Size = { width: number; height: number };

const MAX_COUNT = 10;
const FRAMES_PER_COUNT = 12;
const BACKGROUND_COLOR = '#b8b0a4';
/** The side of a pasted photo, relative to the largest side at which the layout succeeded. */
const SCALE_RANGE = [0.75, 1] as const;
const MAX_PLACEMENT_ATTEMPTS = 200;
const SHRINK_FACTOR = 0.97;

/** Shoes are photographed in pairs and boxes in stacks, so only a stated count of 1 admits them. */
const GROUPED_KEYS = ['shoe', 'box'];

function isSingleObjectPhoto({ group, label, count }: Photo): boolean {
  const vocabKey = findCountableKey(label);
  if (vocabKey === undefined) return false;
  return group === 'count'
    ? count === 1
    : NAMING_GROUPS.includes(group) && !GROUPED_KEYS.includes(vocabKey);
}

function placeSquare(
  side: number,
  size: Size,
  squares: Region[],
  getRandom: RandomSource,
): Region | null {
  for (let attempt = 0; attempt < MAX_PLACEMENT_ATTEMPTS; attempt++) {
    const left = Math.floor(getRandom(0, size.width - side));
    const top = Math.floor(getRandom(0, size.height - side));
    const square = { left, top, width: side, height: side };
    if (squares.every((other) => getIntersectionArea(square, other) === 0)) return square;
  }
  return null;
}

/** Shrinks the squares until `count` of them fit at random positions without overlap. */
function createLayout(
  count: number,
  size: Size,
  maxSide: number,
  getRandom: RandomSource,
): Region[] {
  const squares: Region[] = [];
  while (squares.length < count) {
    const side = Math.floor(maxSide * getRandom(...SCALE_RANGE));
    const square = placeSquare(side, size, squares, getRandom);
    if (square === null) return createLayout(count, size, maxSide * SHRINK_FACTOR, getRandom);
    squares.push(square);
  }
  return squares;
}

/** Yields frames of 1 to 10 photos of one countable word. */
export async function* generateCountFrames(
  photoDirectory: string,
  photos: Photo[],
  size: Size,
  seed: number,
): AsyncGenerator<SyntheticCountFrame> {
  const getRandom = createRandomSource(seed);
  const pickPhoto = (pool: Photo[]): Photo => pool[Math.floor(getRandom(0, pool.length))]!;
  const candidates = photos.filter(isSingleObjectPhoto);
  if (candidates.length === 0) return;

  for (let index = 0; index < MAX_COUNT * FRAMES_PER_COUNT; index++) {
    const count = (index % MAX_COUNT) + 1;
    const { label } = pickPhoto(candidates);
    const pool = candidates.filter((photo) => photo.label === label);
    const layout = createLayout(count, size, 0.7 * Math.min(size.width, size.height), getRandom);
    const overlays = await Promise.all(
      layout.map(async ({ left, top, width, height }) => {
        const image = sharp(path.join(photoDirectory, pickPhoto(pool).path)).autoOrient();
        return {
          left,
          top,
          input: await image.resize(width, height, { fit: 'inside' }).png().toBuffer(),
        };
      }),
    );
    const canvas = sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } });
    const frame = await convertToFrame(canvas.composite(overlays));
    yield { frame, vocabKey: findCountableKey(label)!, count };
  }
}
