import { type CompiledModel, loadAndCompile, Tensor } from '@litertjs/core';

import type { ModelName, ModelRuntime } from '@/recognition/types';

/** Runs the phone's `.tflite` files on LiteRT.js. The caller has called `loadLiteRt`. */
export function createLiteRtRuntime(
  readModelFile: (name: ModelName) => Promise<Uint8Array>,
): ModelRuntime {
  const models = new Map<ModelName, Promise<CompiledModel>>();

  async function compileModel(name: ModelName): Promise<CompiledModel> {
    return loadAndCompile(await readModelFile(name), { accelerator: 'wasm' });
  }

  async function getModel(name: ModelName): Promise<CompiledModel> {
    const model = models.get(name) ?? compileModel(name);
    models.set(name, model);
    try {
      return await model;
    } catch (error) {
      models.delete(name);
      throw error;
    }
  }

  return {
    async loadModel(name) {
      await getModel(name);
    },

    async runModel(name, input) {
      const model = await getModel(name);
      const inputTensor = new Tensor(input, model.getInputDetails()[0]?.shape);
      let outputTensors: Tensor[] = [];
      try {
        outputTensors = await model.run([inputTensor]);
        return outputTensors.map((tensor) => new Float32Array(tensor.toTypedArray()));
      } finally {
        for (const tensor of [inputTensor, ...outputTensors]) tensor.delete();
      }
    },
  };
}
