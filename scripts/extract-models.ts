import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ModelName } from '@/recognition/types';
import { getModelPath, PROJECT_DIRECTORY } from '@/scripts/recognition/model-paths';

/** `byteOffset` is the model's `start` in the package's `*_packed_assets_loader.js`. */
const MODEL_SOURCES: { name: ModelName; file: string; byteOffset: number }[] = [
  {
    name: 'detector',
    file: '@mediapipe/objectron/objectron_solution_packed_assets.data',
    byteOffset: 184,
  },
  {
    name: 'face',
    file: '@mediapipe/face_detection/face_detection_short_range.tflite',
    byteOffset: 0,
  },
  { name: 'hand', file: '@mediapipe/hands/hand_landmark_lite.tflite', byteOffset: 0 },
  {
    name: 'palm',
    file: '@mediapipe/hands/hands_solution_packed_assets.data',
    byteOffset: 2_341_291,
  },
];

for (const { name, file, byteOffset } of MODEL_SOURCES) {
  const sourceBytes = readFileSync(path.join(PROJECT_DIRECTORY, 'node_modules', file));
  const modelBytes = sourceBytes.subarray(byteOffset);
  if (modelBytes.toString('ascii', 4, 8) !== 'TFL3') {
    throw new Error(`${file} has no TFLite model at byte offset ${byteOffset}.`);
  }
  writeFileSync(getModelPath(name), modelBytes);
  console.log(`${getModelPath(name)}: ${modelBytes.length} bytes`);
}
