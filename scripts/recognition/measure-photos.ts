import path from 'node:path';

import { BODY_REGIONS, type BodyRegion } from '@/content/enums';
import { getVocabItem, type VocabItem } from '@/content/vocabulary';
import { MODEL_SPECS } from '@/recognition/model-specs';
import { createRecognizer } from '@/recognition/recognizer';
import {
  type Frame,
  FRAME_LONG_SIDE,
  type FrameAnalysis,
  type ModelRuntime,
  type RecognitionRequest,
  type RecognitionResult,
  type Recognizer,
} from '@/recognition/types';
import { findCountableKey, NAMING_GROUPS, type Photo } from '@/scripts/recognition/manifest';
import {
  cropToPortrait,
  degradeFrame,
  PORTRAIT_SIZE,
  readFrame,
} from '@/scripts/recognition/photo-frames';
import { createRandomSource } from '@/scripts/recognition/random';
import { generateCountFrames } from '@/scripts/recognition/synthetic-counts';

type BenchmarkOptions = {
  photoDirectory: string;
  seed: number;
  isDegraded: boolean;
  isPortrait: boolean;
};

export type PhotoResult = Photo & {
  /** Of the Explore request. */
  status: RecognitionResult['status'];
  items: VocabItem[];
  latencyMs: number;
  /** Whether the color request was rejected as dark or blurry, and its answer. */
  color?: { isRejected: boolean; key: string | null };
  instanceCount?: number;
  /** The body tasks that the photo matches. */
  matchedRegions?: BodyRegion[];
};

export type CountResult = { vocabKey: string; count: number; instanceCount: number };

export type Measurements = {
  photos: PhotoResult[];
  syntheticCounts: CountResult[];
  classifierTimesMs: number[];
};

/** Bare runs are spread over the benchmark, so that both sides of the ratio see the same load. */
const PHOTOS_PER_BARE_RUN = 10;
const LANDSCAPE_SIZE = { width: FRAME_LONG_SIDE, height: 360 };

export function hasHazard(items: VocabItem[]): boolean {
  return items.some((item) => item.safetyClass === 'hazard');
}

function getItems(result: RecognitionResult): VocabItem[] {
  return result.status === 'analyzed'
    ? result.items.map(({ vocabKey }) => getVocabItem(vocabKey))
    : [];
}

async function analyzeFrame(
  recognizer: Recognizer,
  frame: Frame,
  request: RecognitionRequest,
): Promise<FrameAnalysis | null> {
  const result = await recognizer.recognizeFrame(frame, request);
  return result.status === 'analyzed' ? result : null;
}

async function countFrame(recognizer: Recognizer, frame: Frame, vocabKey: string): Promise<number> {
  return (await analyzeFrame(recognizer, frame, { kind: 'count', vocabKey }))?.instanceCount ?? 0;
}

async function findMatchedRegions(recognizer: Recognizer, frame: Frame): Promise<BodyRegion[]> {
  const matchedRegions: BodyRegion[] = [];
  for (const region of BODY_REGIONS) {
    const analysis = await analyzeFrame(recognizer, frame, { kind: 'body', region });
    // A null region means that no region is in view, so the other requests cannot match either.
    if (!analysis?.bodyRegion || hasHazard(getItems(analysis))) break;
    if (analysis.bodyRegion === region) matchedRegions.push(region);
  }
  return matchedRegions;
}

async function measurePhoto(
  recognizer: Recognizer,
  photo: Photo,
  frame: Frame,
): Promise<PhotoResult> {
  const startTime = performance.now();
  const explored = await recognizer.recognizeFrame(frame, { kind: 'object' });
  const latencyMs = performance.now() - startTime;
  const result: PhotoResult = {
    ...photo,
    status: explored.status,
    items: getItems(explored),
    latencyMs,
  };

  const countableKey = findCountableKey(photo.label);
  if (photo.group === 'color') {
    const analysis = await analyzeFrame(recognizer, frame, { kind: 'color' });
    result.color = { isRejected: analysis === null, key: analysis?.colorKey ?? null };
  } else if (photo.group === 'count' && countableKey !== undefined) {
    result.instanceCount = await countFrame(recognizer, frame, countableKey);
  } else if (photo.group === 'body' || NAMING_GROUPS.includes(photo.group)) {
    result.matchedRegions = await findMatchedRegions(recognizer, frame);
  }
  return result;
}

async function measureBareClassifier(runtime: ModelRuntime): Promise<number> {
  const input = new Float32Array(MODEL_SPECS.classifier.inputSide ** 2 * 3).fill(0.5);
  const startTime = performance.now();
  await runtime.runModel('classifier', input);
  return performance.now() - startTime;
}

export async function measurePhotos(
  runtime: ModelRuntime,
  photos: Photo[],
  { photoDirectory, seed, isDegraded, isPortrait }: BenchmarkOptions,
): Promise<Measurements> {
  const recognizer = createRecognizer(runtime);
  await recognizer.loadModels();
  await measureBareClassifier(runtime);
  const getRandom = createRandomSource(seed);
  const measurements: Measurements = { photos: [], syntheticCounts: [], classifierTimesMs: [] };

  for (const [index, photo] of photos.entries()) {
    let frame = await readFrame(path.join(photoDirectory, photo.path));
    if (isDegraded) frame = await degradeFrame(frame, getRandom);
    if (isPortrait) frame = await cropToPortrait(frame);
    measurements.photos.push(await measurePhoto(recognizer, photo, frame));
    if (index % PHOTOS_PER_BARE_RUN === 0) {
      measurements.classifierTimesMs.push(await measureBareClassifier(runtime));
    }
  }

  const size = isPortrait ? PORTRAIT_SIZE : LANDSCAPE_SIZE;
  for await (const { frame, vocabKey, count } of generateCountFrames(
    photoDirectory,
    photos,
    size,
    seed,
  )) {
    const countedFrame = isDegraded ? await degradeFrame(frame, getRandom) : frame;
    const instanceCount = await countFrame(recognizer, countedFrame, vocabKey);
    measurements.syntheticCounts.push({ vocabKey, count, instanceCount });
  }
  return measurements;
}
