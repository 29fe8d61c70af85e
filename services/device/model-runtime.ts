import { Mutex } from 'async-mutex';
import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import type { ModelName, ModelRuntime } from '@/recognition/types';

/** Metro asset identifiers. */
export type ModelAssets = Partial<Record<ModelName, number>>;

type LoadedModel = { model: TfliteModel; inputLength: number; lock: Mutex };

export function createModelRuntime(modelAssets: ModelAssets): ModelRuntime {
  const loadsByName = new Map<ModelName, Promise<LoadedModel>>();

  function getModel(name: ModelName): Promise<LoadedModel> {
    let load = loadsByName.get(name);
    if (!load) {
      load = loadModelAsset(name, modelAssets[name]).catch((error: unknown) => {
        loadsByName.delete(name);
        throw error;
      });
      loadsByName.set(name, load);
    }
    return load;
  }

  return {
    async loadModel(name) {
      await getModel(name);
    },

    async runModel(name, input) {
      const { model, inputLength, lock } = await getModel(name);
      // fast-tflite ignores an input of another size and runs on the previous input.
      if (input.length !== inputLength) {
        throw new Error(`Model "${name}" takes ${inputLength} values, received ${input.length}.`);
      }
      // A model has one set of input and output buffers, which the next run overwrites.
      return lock.runExclusive(async () => {
        const outputBuffers = await model.run([toArrayBuffer(input)]);
        return outputBuffers.map((buffer) => new Float32Array(buffer).slice());
      });
    },
  };
}

async function loadModelAsset(name: ModelName, assetId: number | undefined): Promise<LoadedModel> {
  if (assetId === undefined) throw new Error(`Model "${name}" is not in modelAssets.`);

  // fast-tflite cannot open an asset identifier in an Android release build, only a file URL.
  const [asset] = await Asset.loadAsync(assetId);
  if (!asset?.localUri) throw new Error(`The asset of model "${name}" has no localUri.`);
  const model = await loadTensorflowModel({ url: asset.localUri }, []);

  const { inputs, outputs } = model;
  const [input] = inputs;
  if (!input || [...inputs, ...outputs].some((tensor) => tensor.dataType !== 'float32')) {
    throw new Error(`Model "${name}" must have an input, and only float32 inputs and outputs.`);
  }
  // fast-tflite keys its output buffers by tensor name, so equal names would share one buffer.
  if (new Set(outputs.map((tensor) => tensor.name)).size !== outputs.length) {
    throw new Error(`Model "${name}" has output tensors with the same name.`);
  }

  const inputLength = input.shape.reduce((product, dimension) => product * dimension, 1);
  return { model, inputLength, lock: new Mutex() };
}

/** Copies only if `values` is a view of part of its buffer. */
function toArrayBuffer(values: Float32Array): ArrayBuffer {
  const { buffer } = values;
  const isWholeBuffer = buffer instanceof ArrayBuffer && buffer.byteLength === values.byteLength;
  return isWholeBuffer ? buffer : values.slice().buffer;
}
