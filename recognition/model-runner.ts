import type { View } from '@/recognition/frame';
import { MODEL_SPECS } from '@/recognition/model-specs';
import { resampleView } from '@/recognition/resample';
import type { Frame, ModelName, ModelRuntime } from '@/recognition/types';

export type ModelOutput = {
  /** The first output: box offsets for a detector, landmarks for the hand model. */
  coordinates: Float32Array;
  scores: Float32Array;
};

export type ModelRunner = (name: ModelName, frame: Frame, view: View) => Promise<ModelOutput>;

function parseOutputs(name: ModelName, outputs: Float32Array[]): ModelOutput {
  const { outputLengths, scoreOutputIndex } = MODEL_SPECS[name];
  const actualLengths = outputs.map((output) => output.length);
  if (actualLengths.join() !== outputLengths.join()) {
    throw new Error(
      `Model "${name}" returned outputs of lengths [${actualLengths}]; expected [${outputLengths}].`,
    );
  }
  // includes() runs natively, unlike a loop over the detector's 53,676 values.
  if (outputs.some((output) => output.includes(NaN) || output.includes(Infinity))) {
    throw new Error(`Model "${name}" returned NaN or Infinity.`);
  }
  return { coordinates: outputs[0]!, scores: outputs[scoreOutputIndex]! };
}

/** Runs a model on a view of a frame, with one reused input buffer per model. */
export function createModelRunner(runtime: ModelRuntime): ModelRunner {
  const idleInputs = new Map<ModelName, Float32Array>();

  return async (name, frame, view) => {
    // An overlapping call, as after a timeout, finds no idle buffer and allocates its own.
    const input = idleInputs.get(name) ?? new Float32Array(MODEL_SPECS[name].inputSide ** 2 * 3);
    idleInputs.delete(name);
    try {
      await runtime.loadModel(name);
      resampleView(frame, view, name, input);
      return parseOutputs(name, await runtime.runModel(name, input));
    } finally {
      // No pixel data may outlive the recognition, and resampleView expects a zeroed buffer.
      input.fill(0);
      idleInputs.set(name, input);
    }
  };
}
