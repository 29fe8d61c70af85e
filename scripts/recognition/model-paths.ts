import path from 'node:path';

import type { ModelName } from '@/recognition/types';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const MODEL_FILE_NAMES: Record<ModelName, string> = {
  classifier: 'efficientnet-lite2.tflite',
  detector: 'object-detector.tflite',
  face: 'face-detector.tflite',
  hand: 'hand-landmark.tflite',
  palm: 'palm-detector.tflite',
};

export function getModelPath(name: ModelName): string {
  return path.join(PROJECT_DIRECTORY, 'assets/models', MODEL_FILE_NAMES[name]);
}
