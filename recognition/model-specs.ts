import type { ModelName } from '@/recognition/types';

type ModelSpec = {
  /** The input is `inputSide` x `inputSide` RGB values of `(byte - mean) / deviation`. */
  inputSide: number;
  mean: number;
  deviation: number;
  /** In the model's own output order. */
  outputLengths: number[];
  /** The output that holds the probabilities or logits. */
  scoreOutputIndex: number;
};

export const MODEL_SPECS: Record<ModelName, ModelSpec> = {
  classifier: {
    inputSide: 260,
    mean: 127,
    deviation: 128,
    outputLengths: [1000],
    scoreOutputIndex: 0,
  },
  detector: {
    inputSide: 300,
    mean: 127.5,
    deviation: 127.5,
    outputLengths: [1917 * 4, 1917 * 24],
    scoreOutputIndex: 1,
  },
  face: {
    inputSide: 128,
    mean: 127.5,
    deviation: 127.5,
    outputLengths: [896 * 16, 896],
    scoreOutputIndex: 1,
  },
  hand: {
    inputSide: 224,
    mean: 0,
    deviation: 255,
    outputLengths: [63, 1, 1, 63],
    scoreOutputIndex: 1,
  },
  palm: {
    inputSide: 192,
    mean: 0,
    deviation: 255,
    outputLengths: [2016 * 18, 2016],
    scoreOutputIndex: 1,
  },
};
