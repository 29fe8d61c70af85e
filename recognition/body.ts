import type { BodyRegion } from '@/content/enums';
import { applySigmoid } from '@/recognition/detector';
import { getCenteredRegion, getCoveringSide, type Region, type View } from '@/recognition/frame';
import { MODEL_SPECS } from '@/recognition/model-specs';
import type { ModelOutput, ModelRunner } from '@/recognition/model-runner';
import type { Frame } from '@/recognition/types';

/** The fraction of the frame's long side that the models see, in a padded square. */
const VIEW_COVERAGE = 0.85;

const MIN_FACE_SCORE = 0.78;
const MIN_PALM_SCORE = 0.5;
const MIN_LIMB_PRESENCE = 0.75;

/** Indices of the hand model's landmarks, each x, y, z. */
const WRIST = 0;
export const MIDDLE_FINGER_BASE = 9;
export const MIDDLE_FINGER_TIP = 12;

/** A finger is about as long as the palm. On a foot, the models fit a much shorter one. */
const MIN_FINGER_TO_PALM_RATIO = 0.8;

/** The crop around a palm box that the hand model expects, in box sides, as in MediaPipe. */
const HAND_CROP_SCALE = 2.6;
const HAND_CROP_SHIFT = 0.5;

/** A box (x, y, width, height), then seven keypoints (x, y) starting at the wrist. */
const PALM_VALUE_COUNT = 18;

const PALM_ANCHORS = [
  { gridSize: 24, anchorsPerCell: 2 },
  { gridSize: 12, anchorsPerCell: 6 },
].flatMap(({ gridSize, anchorsPerCell }) =>
  Array.from({ length: gridSize ** 2 * anchorsPerCell }, (_, index) => {
    const cellIndex = Math.floor(index / anchorsPerCell);
    return {
      centerX: ((cellIndex % gridSize) + 0.5) / gridSize,
      centerY: (Math.floor(cellIndex / gridSize) + 0.5) / gridSize,
    };
  }),
);

/** The upright crop around the best palm in `square`, or null if there is none. */
function findHandView({ coordinates, scores }: ModelOutput, square: Region): View | null {
  const bestLogit = Math.max(...scores);
  if (applySigmoid(bestLogit) < MIN_PALM_SCORE) return null;
  const anchorIndex = scores.indexOf(bestLogit);
  const anchor = PALM_ANCHORS[anchorIndex]!;
  const getPixels = (valueIndex: number): number =>
    (coordinates[anchorIndex * PALM_VALUE_COUNT + valueIndex]! * square.width) /
    MODEL_SPECS.palm.inputSide;

  // From the wrist (values 4 and 5) to the base of the middle finger (values 8 and 9).
  const angle = Math.atan2(getPixels(8) - getPixels(4), getPixels(5) - getPixels(9));
  const shift = getPixels(2) * HAND_CROP_SHIFT;
  const side = getPixels(2) * HAND_CROP_SCALE;
  const centerX =
    square.left + anchor.centerX * square.width + getPixels(0) + shift * Math.sin(angle);
  const centerY =
    square.top + anchor.centerY * square.height + getPixels(1) - shift * Math.cos(angle);
  return { left: centerX - side / 2, top: centerY - side / 2, width: side, height: side, angle };
}

function getDistance(landmarks: Float32Array, first: number, second: number): number {
  return Math.hypot(
    landmarks[first * 3]! - landmarks[second * 3]!,
    landmarks[first * 3 + 1]! - landmarks[second * 3 + 1]!,
  );
}

async function findLimb(
  runModel: ModelRunner,
  frame: Frame,
  square: Region,
): Promise<BodyRegion | null> {
  // The palm model misses a hand that fills the frame, where the hand model needs no crop.
  const view = findHandView(await runModel('palm', frame, square), square) ?? square;
  const { coordinates: landmarks, scores } = await runModel('hand', frame, view);
  if (scores[0]! < MIN_LIMB_PRESENCE) return null;
  const fingerLength = getDistance(landmarks, MIDDLE_FINGER_BASE, MIDDLE_FINGER_TIP);
  const palmLength = getDistance(landmarks, WRIST, MIDDLE_FINGER_BASE);
  return fingerLength >= palmLength * MIN_FINGER_TO_PALM_RATIO ? 'hand' : 'foot';
}

async function findFace(
  runModel: ModelRunner,
  frame: Frame,
  square: Region,
): Promise<BodyRegion | null> {
  const { scores } = await runModel('face', frame, square);
  return applySigmoid(Math.max(...scores)) >= MIN_FACE_SCORE ? 'face' : null;
}

/** Returns `requestedRegion` if it is in view, else another region that is, else null. */
export async function findBodyRegion(
  runModel: ModelRunner,
  frame: Frame,
  requestedRegion: BodyRegion,
): Promise<BodyRegion | null> {
  const side = getCoveringSide(frame, VIEW_COVERAGE);
  const square = getCenteredRegion(frame, side, side);
  const [findFirst, findSecond] =
    requestedRegion === 'face' ? [findFace, findLimb] : [findLimb, findFace];
  return (await findFirst(runModel, frame, square)) ?? findSecond(runModel, frame, square);
}
