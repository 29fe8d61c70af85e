import { findDominantColor } from '@/recognition/color';
import { estimateGains } from '@/recognition/exposure';
import { getCentralRegion, type View } from '@/recognition/frame';
import { findQualityProblem } from '@/recognition/frame-quality';
import { resampleView } from '@/recognition/resample';
import { estimateTilt } from '@/recognition/tilt';
import type { Frame } from '@/recognition/types';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];

/** Draws a frame of a phone's shape, 222 x 480. */
function drawFrame(getColor: (x: number, y: number) => number[]): Frame {
  const pixels = new Uint8Array(222 * 480 * 3);
  for (let y = 0; y < 480; y++) {
    for (let x = 0; x < 222; x++) pixels.set(getColor(x, y), (y * 222 + x) * 3);
  }
  return { width: 222, height: 480, pixels };
}

function isInsideMarker(x: number, y: number): boolean {
  return x >= 66 && x <= 155 && y >= 144 && y <= 336;
}

describe('findDominantColor', () => {
  test('ignores everything outside the central 40%', () => {
    expect(findDominantColor(drawFrame((x, y) => (isInsideMarker(x, y) ? RED : BLUE)))).toBe('red');
  });

  test('returns null when no color covers 25%', () => {
    const colors = [RED, BLUE, [0, 200, 0], [255, 255, 0], [0, 0, 0]];

    expect(findDominantColor(drawFrame((x) => colors[Math.floor(x / 18) % 5]))).toBeNull();
  });

  test.each([
    ['a dark orange', [130, 75, 30], 'brown'],
    ['a light red', [245, 170, 175], 'pink'],
    ['white under a lamp', [220, 205, 175], 'white'],
    ['a bluish near-black', [20, 22, 32], 'black'],
  ])('names %s by lightness and chroma', (_, color, expectedKey) => {
    expect(findDominantColor(drawFrame(() => color))).toBe(expectedKey);
  });

  test('corrects dim, warm light by the white around the marker', () => {
    const frame = drawFrame((x, y) => (isInsideMarker(x, y) ? [90, 79, 63] : [150, 132, 105]));

    expect(findDominantColor(frame)).toBe('gray');
  });

  test.each([
    ['brown', [140, 105, 88]],
    ['orange', [230, 135, 40]],
    ['gray', [120, 120, 120]],
  ])('does not take a plain %s surface for white in poor light', (expectedKey, color) => {
    expect(findDominantColor(drawFrame(() => color))).toBe(expectedKey);
  });

  test('does not take a saturated highlight for white', () => {
    const frame = drawFrame((x, y) => (isInsideMarker(x, y) ? [230, 135, 40] : [30, 30, 30]));

    expect(findDominantColor(frame)).toBe('orange');
  });
});

describe('findQualityProblem', () => {
  test('accepts a plain surface', () => {
    expect(findQualityProblem(drawFrame(() => [200, 30, 30]))).toBeNull();
  });

  test('accepts a black object that fills most of a lit room', () => {
    expect(
      findQualityProblem(drawFrame((_, y) => (y < 70 ? [190, 190, 190] : [15, 15, 15]))),
    ).toBeNull();
  });

  test('rejects an unlit room', () => {
    expect(findQualityProblem(drawFrame((_, y) => (y < 70 ? [70, 70, 70] : [15, 15, 15])))).toEqual(
      { status: 'tooDark', isSevere: true },
    );
  });

  test('rejects contrast without a sharp edge', () => {
    expect(findQualityProblem(drawFrame((_, y) => [0, 140 + 80 * Math.sin(y / 20), 0]))).toEqual({
      status: 'blurry',
      isSevere: true,
    });
  });
});

describe('estimateTilt', () => {
  function measureStripeTilt(degrees: number): number {
    const angle = (degrees * Math.PI) / 180;
    const frame = drawFrame((x, y) => [
      0,
      128 + 100 * Math.sin((y * Math.cos(angle) - x * Math.sin(angle)) / 6),
      0,
    ]);
    return Math.round((estimateTilt(frame) * 180) / Math.PI);
  }

  test.each([-20, 15])('measures edges tilted by %i degrees', (degrees) => {
    expect(measureStripeTilt(degrees)).toBe(degrees);
  });

  test('takes a diagonal for a subject, not for a tilt', () => {
    expect(measureStripeTilt(40)).toBe(0);
  });
});

describe('estimateGains', () => {
  test('leaves a well-lit frame unchanged', () => {
    expect(estimateGains(drawFrame((_, y) => (y < 50 ? [250, 250, 250] : RED)))).toEqual([1, 1, 1]);
  });

  test('raises blue the most in warm light', () => {
    expect(estimateGains(drawFrame(() => [235, 235, 188]))).toEqual([1, 1, 1.25]);
  });

  test('does not turn a red frame gray', () => {
    expect(estimateGains(drawFrame(() => RED))).toEqual([1, 1.4, 1.4]);
  });
});

describe('resampleView', () => {
  const frame = drawFrame((x) => (x < 111 ? RED : BLUE));
  const square = getCentralRegion(frame, 0);

  /** The first pixel of the hand model's input, which is normalized to 0 to 1. */
  function getTopLeftPixel(view: View): number[] {
    const input = new Float32Array(224 * 224 * 3);
    resampleView(frame, view, 'hand', input);
    return Array.from(input.subarray(0, 3));
  }

  test('normalizes the bytes for the model', () => {
    expect(getTopLeftPixel(square)).toEqual([1, 0, 0]);
  });

  test('mirrors the view', () => {
    expect(getTopLeftPixel({ ...square, isMirrored: true })).toEqual([0, 0, 1]);
  });

  test('rotates the view clockwise', () => {
    expect(getTopLeftPixel({ ...square, angle: Math.PI / 2 })).toEqual([0, 0, 1]);
  });

  test('fills the repeated rows of an enlarged view', () => {
    const input = new Float32Array(224 * 224 * 3);

    resampleView(frame, { left: 0, top: 0, width: 50, height: 50 }, 'hand', input);

    expect(input.filter((value) => value === 1)).toHaveLength(50176);
  });

  test('pads the rows and columns beyond the far edges', () => {
    const input = new Float32Array(224 * 224 * 3);

    resampleView(frame, { left: 212, top: 470, width: 224, height: 224 }, 'hand', input);

    expect(input.filter((value) => value === 1)).toHaveLength(100);
  });

  test('pads outside the frame with zeros', () => {
    expect(getTopLeftPixel({ ...square, left: -50 })).toEqual([0, 0, 0]);
  });
});
