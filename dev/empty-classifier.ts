import { MODEL_SPECS } from '@/recognition/model-specs';
import type { ModelRuntime } from '@/recognition/types';

/** For a checkout without the classifier file: it scores nothing, and the other models still run. */
export function replaceClassifier(runtime: ModelRuntime): ModelRuntime {
  return {
    async loadModel(name) {
      if (name !== 'classifier') await runtime.loadModel(name);
    },

    async runModel(name, input) {
      if (name !== 'classifier') return runtime.runModel(name, input);
      return MODEL_SPECS.classifier.outputLengths.map((length) => new Float32Array(length));
    },
  };
}
