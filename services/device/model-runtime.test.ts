import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { createModelRuntime } from '@/services/device/model-runtime';

jest.mock('expo-asset', () => ({ Asset: { loadAsync: jest.fn() } }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));

const createTensor = (name, dataType = 'float32') => ({ name, dataType, shape: [1, 2] });

/**
 * Doubles its input the way HybridTfliteModel.cpp runs: it copies an input of the right size at
 * once, ignores any other, runs later without a lock, and reuses its output buffer.
 */
function createModel(overrides = {}) {
  const input = new Float32Array(2);
  const output = new Float32Array(2);
  return {
    inputs: [createTensor('input')],
    outputs: [createTensor('output')],
    async run([buffer]) {
      if (buffer.byteLength === input.byteLength) input.set(new Float32Array(buffer));
      await new Promise((resolve) => setImmediate(resolve));
      output.set(input.map((value) => value * 2));
      return [output.buffer];
    },
    ...overrides,
  };
}

let runtime;

async function runFaceModel(input) {
  const [output] = await runtime.runModel('face', input);
  return [...output];
}

beforeEach(() => {
  Asset.loadAsync.mockReset().mockResolvedValue([{ localUri: 'file:///cache/face.tflite' }]);
  loadTensorflowModel.mockReset().mockImplementation(async () => createModel());
  runtime = createModelRuntime({ face: 7 });
});

test('loads from a file URL, which an Android release build needs', async () => {
  await runtime.loadModel('face');

  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'file:///cache/face.tflite' }, []);
});

test('loads a model once for concurrent calls', async () => {
  await Promise.all([runtime.loadModel('face'), runtime.loadModel('face')]);

  expect(loadTensorflowModel).toHaveBeenCalledTimes(1);
});

test('loads again after a failed load', async () => {
  loadTensorflowModel.mockRejectedValueOnce(new Error('Failed to create interpreter'));

  await expect(runtime.loadModel('face')).rejects.toThrow('Failed to create interpreter');
  await expect(runtime.loadModel('face')).resolves.toBeUndefined();
});

test('rejects a model without an asset', async () => {
  await expect(runtime.loadModel('classifier')).rejects.toThrow(
    'Model "classifier" is not in modelAssets.',
  );
});

test('rejects an asset without a local file', async () => {
  Asset.loadAsync.mockResolvedValue([{ localUri: null }]);

  await expect(runtime.loadModel('face')).rejects.toThrow('has no localUri');
});

test('rejects a quantized model', async () => {
  loadTensorflowModel.mockResolvedValue(
    createModel({ outputs: [createTensor('output', 'uint8')] }),
  );

  await expect(runtime.loadModel('face')).rejects.toThrow('only float32');
});

test('rejects a model whose outputs would share a buffer', async () => {
  loadTensorflowModel.mockResolvedValue(
    createModel({ outputs: [createTensor(''), createTensor('')] }),
  );

  await expect(runtime.loadModel('face')).rejects.toThrow('output tensors with the same name');
});

test('rejects an input of another length', async () => {
  await expect(runFaceModel(new Float32Array(3))).rejects.toThrow(
    'Model "face" takes 2 values, received 3.',
  );
});

test('accepts a view of part of a buffer', async () => {
  await expect(runFaceModel(Float32Array.of(1, 2, 3, 4).subarray(2))).resolves.toEqual([6, 8]);
});

test('a later run does not overwrite an earlier output', async () => {
  const [firstOutput] = await runtime.runModel('face', Float32Array.of(1, 2));

  await runFaceModel(Float32Array.of(5, 6));

  expect([...firstOutput]).toEqual([2, 4]);
});

test('concurrent runs each get their own result', async () => {
  const outputs = await Promise.all([
    runFaceModel(Float32Array.of(1, 2)),
    runFaceModel(Float32Array.of(5, 6)),
  ]);

  expect(outputs).toEqual([
    [2, 4],
    [10, 12],
  ]);
});

test('runs again after a failed run', async () => {
  const model = createModel();
  jest.spyOn(model, 'run').mockRejectedValueOnce(new Error('Failed to run'));
  loadTensorflowModel.mockResolvedValue(model);

  await expect(runFaceModel(Float32Array.of(1, 2))).rejects.toThrow('Failed to run');
  await expect(runFaceModel(Float32Array.of(1, 2))).resolves.toEqual([2, 4]);
});
