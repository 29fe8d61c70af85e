import type { ModelName } from '@/recognition/types';

/** The classifier is downloaded, not committed, so each entry point adds it in its own way. */
export const COMMITTED_MODEL_ASSETS: Record<Exclude<ModelName, 'classifier'>, number> = {
  detector: require('@/assets/models/object-detector.tflite'),
  face: require('@/assets/models/face-detector.tflite'),
  hand: require('@/assets/models/hand-landmark.tflite'),
  palm: require('@/assets/models/palm-detector.tflite'),
};
