import type { BodyRegion } from '@/content/enums';

/** Upright pixels of the region that the child sees: 3 bytes (R, G, B) per pixel, row by row. */
export type Frame = { width: number; height: number; pixels: Uint8Array };

/** Every camera scales its frames to this long side, in pixels. */
export const FRAME_LONG_SIDE = 480;

export const MODEL_NAMES = ['classifier', 'detector', 'face', 'hand', 'palm'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];

export type ModelRuntime = {
  /** Resolves at once for a loaded model. After a rejection, the next call loads again. */
  loadModel(name: ModelName): Promise<void>;
  /** Resolves with the outputs in the model's own order. The caller owns the returned arrays. */
  runModel(name: ModelName, input: Float32Array): Promise<Float32Array[]>;
};

export type RecognitionRequest =
  | { kind: 'object' }
  | { kind: 'color' }
  | { kind: 'count'; vocabKey: string }
  | { kind: 'body'; region: BodyRegion };

export type ScoredItem = { vocabKey: string; score: number };

export type FrameAnalysis = {
  status: 'analyzed';
  /**
   * At most three VocabItems with a score of at least 0.6, highest score first, except that a
   * general word (`clothes`, `furniture`, `fruit`) follows every specific one.
   */
  items: ScoredItem[];
  /** For a color request: the dominant color's vocabulary key, or null below 25% coverage. */
  colorKey: string | null;
  /** For a count request: the number of instances of the requested word. Otherwise 0. */
  instanceCount: number;
  /** For a body request: the requested region if it is in view, else another one that is. */
  bodyRegion: BodyRegion | null;
};

export type RecognitionResult = FrameAnalysis | { status: 'tooDark' } | { status: 'blurry' };

export type Recognizer = {
  /** Loads every model. After a rejection, the next call loads the missing ones again. */
  loadModels(): Promise<void>;
  /** Rejects on a malformed frame or model output. Keeps no pixel data after it settles. */
  recognizeFrame(frame: Frame, request: RecognitionRequest): Promise<RecognitionResult>;
};
