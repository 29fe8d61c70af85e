import { COMMITTED_MODEL_ASSETS } from '@/constants/model-assets';
import { replaceClassifier } from '@/dev/empty-classifier';
import type { ModelName, ModelRuntime } from '@/recognition/types';

// Unlike `require`, `require.context` bundles successfully when the file is absent.
const classifierContext = require.context('../assets/models', false, /efficientnet-lite2\.tflite$/);
const [classifierKey] = classifierContext.keys();

export const HAS_CLASSIFIER = classifierKey !== undefined;

export const MODEL_ASSETS: Partial<Record<ModelName, number>> = {
  ...COMMITTED_MODEL_ASSETS,
  classifier: classifierKey === undefined ? undefined : classifierContext<number>(classifierKey),
};

export function replaceMissingClassifier(runtime: ModelRuntime): ModelRuntime {
  return HAS_CLASSIFIER ? runtime : replaceClassifier(runtime);
}
