import { drawScene } from '@/dev/scripted-frame';
import { createScriptedVision } from '@/dev/scripted-vision';
import imagenetClasses from '@/recognition/imagenet-classes.json';
import { createRecognizer } from '@/recognition/recognizer';
import type { Frame, ModelName, RecognitionRequest } from '@/recognition/types';

const EXPLORE: RecognitionRequest = { kind: 'object' };
const LIT_FRAME = drawScene({});

function createUniformFrame(width: number, height: number, byte: number): Frame {
  return { width, height, pixels: new Uint8Array(width * height * 3).fill(byte) };
}

function createProbabilities(probabilityByLabel: Record<string, number>): Float32Array {
  return Float32Array.from(imagenetClasses, (label) => probabilityByLabel[label] ?? 0);
}

/** Successive classifier runs return `views` in turn; the last one repeats. */
function createRuntime(...views: Record<string, number>[]) {
  const { modelRuntime } = createScriptedVision();
  let viewIndex = 0;
  return {
    loadModel: jest.fn(async (_: ModelName) => {}),
    runModel: jest.fn(async (name: ModelName, input: Float32Array) =>
      name === 'classifier'
        ? [createProbabilities(views[Math.min(viewIndex++, views.length - 1)])]
        : modelRuntime.runModel(name, input),
    ),
  };
}

async function nameViews(...views: Record<string, number>[]) {
  const result = await createRecognizer(createRuntime(...views)).recognizeFrame(LIT_FRAME, EXPLORE);
  return result.items.map(({ vocabKey }) => vocabKey);
}

describe('naming', () => {
  test('adds up the labels of one word', async () => {
    expect(await nameViews({ beagle: 0.25, pug: 0.25, collie: 0.25, tabby: 0.25 })).toEqual([
      'dog',
    ]);
  });

  test('names nothing when no word reaches 0.6', async () => {
    expect(await nameViews({ beagle: 0.5, tabby: 0.5 })).toEqual([]);
  });

  test('names nothing for a class that is no word', async () => {
    expect(await nameViews({ submarine: 1 })).toEqual([]);
  });

  test('falls back to the general word when garments share the score', async () => {
    expect(await nameViews({ jersey: 0.34, jean: 0.33, sock: 0.33 })).toEqual(['clothes']);
  });

  test.each([
    ['four-poster', 'bed'],
    ['sleeping bag', 'blanket'],
  ])('gives the shared label quilt to the word that %s supports', async (label, expectedKey) => {
    expect((await nameViews({ quilt: 0.8, [label]: 0.2 }))[0]).toBe(expectedKey);
  });

  test('lists a general word after a specific word with a lower score', async () => {
    expect(await nameViews({ 'entertainment center': 0.8, television: 0.2 })).toEqual([
      'tv',
      'furniture',
    ]);
  });

  test('names nothing when the second view disagrees', async () => {
    expect(await nameViews({ banana: 0.6, teddy: 0.4 }, { banana: 0.4, teddy: 0.6 })).toEqual([]);
  });

  test('names a word that the classifier doubts and the detector confirms', async () => {
    const vision = createScriptedVision();
    vision.setScene({ itemKey: 'cup', count: 9 });
    const runtime = createRuntime({ cup: 0.52, 'soup bowl': 0.48 });
    const runClassifier = runtime.runModel;
    const recognizer = createRecognizer({
      ...runtime,
      runModel: (name, input) =>
        (name === 'classifier' ? runClassifier : vision.modelRuntime.runModel)(name, input),
    });

    expect(await recognizer.recognizeFrame(await vision.captureFrame(), EXPLORE)).toMatchObject({
      items: [{ vocabKey: 'cup' }],
    });
  });

  test('runs one model on a clear frame', async () => {
    const runtime = createRuntime({ banana: 1 });

    await createRecognizer(runtime).recognizeFrame(LIT_FRAME, EXPLORE);

    expect(runtime.runModel.mock.calls.map(([name]) => name)).toEqual(['classifier']);
  });
});

test('runs the detector on no tile when the whole frame has no candidate to count', async () => {
  const runtime = createRuntime({ banana: 1 });

  await createRecognizer(runtime).recognizeFrame(LIT_FRAME, { kind: 'count', vocabKey: 'cup' });

  expect(runtime.runModel.mock.calls.map(([name]) => name)).toEqual(['classifier', 'detector']);
});

describe('hazards', () => {
  test('prefers a hazard to a slightly more probable safe word', async () => {
    expect(await nameViews({ cleaver: 0.45, 'wooden spoon': 0.55 })).toEqual(['knife']);
  });

  test('keeps a hazard that only one view shows', async () => {
    expect(
      await nameViews({ cleaver: 0.45, 'wooden spoon': 0.55 }, { 'wooden spoon': 1 }),
    ).toContain('knife');
  });

  test.each<RecognitionRequest>([
    { kind: 'color' },
    { kind: 'count', vocabKey: 'cup' },
    { kind: 'body', region: 'hand' },
  ])('reports a hazard for a $kind request', async (request) => {
    const result = await createRecognizer(createRuntime({ cleaver: 1 })).recognizeFrame(
      LIT_FRAME,
      request,
    );

    expect(result).toMatchObject({ items: [{ vocabKey: 'knife' }] });
  });
});

test.each(['face', 'hand'] as const)(
  'reports a requested %s when a face and a hand are both in view',
  async (region) => {
    const [faceVision, handVision] = [createScriptedVision(), createScriptedVision()];
    faceVision.setScene({ bodyRegion: 'face' });
    handVision.setScene({ bodyRegion: 'hand' });
    const recognizer = createRecognizer({
      loadModel: async () => {},
      runModel: (name, input) =>
        (name === 'face' ? faceVision : handVision).modelRuntime.runModel(name, input),
    });

    expect(await recognizer.recognizeFrame(LIT_FRAME, { kind: 'body', region })).toMatchObject({
      bodyRegion: region,
    });
  },
);

describe('bad frames', () => {
  const recognizer = createRecognizer(createRuntime({ banana: 1 }));

  test('asks for a retry on an all-black frame', async () => {
    expect(await recognizer.recognizeFrame(createUniformFrame(222, 480, 0), EXPLORE)).toEqual({
      status: 'tooDark',
    });
  });

  test('asks for a retry on an all-white frame', async () => {
    expect(await recognizer.recognizeFrame(createUniformFrame(222, 480, 255), EXPLORE)).toEqual({
      status: 'blurry',
    });
  });

  test.each([
    ['one pixel', createUniformFrame(1, 1, 128), 'Frame is 1 x 1 px'],
    ['no pixel', createUniformFrame(0, 0, 128), 'Frame is 0 x 0 px'],
    ['an unscaled size', createUniformFrame(720, 1280, 128), 'Frame is 720 x 1280 px'],
    ['a NaN width', { ...LIT_FRAME, width: NaN }, 'Frame is NaN x 480 px'],
    [
      'RGBA bytes',
      { width: 40, height: 40, pixels: new Uint8Array(6400) },
      'has 6400 bytes; expected 4800',
    ],
  ])('rejects a frame with %s', async (_, frame, expectedMessage) => {
    await expect(recognizer.recognizeFrame(frame, EXPLORE)).rejects.toThrow(expectedMessage);
  });

  test('rejects a count of a word that the detector lacks', async () => {
    await expect(
      recognizer.recognizeFrame(LIT_FRAME, { kind: 'count', vocabKey: 'banana' }),
    ).rejects.toThrow('no class for vocabKey "banana"');
  });
});

describe('a dim frame', () => {
  const dimFrame = createUniformFrame(222, 480, 50);

  test('keeps a recognized item', async () => {
    const result = await createRecognizer(createRuntime({ banana: 1 })).recognizeFrame(
      dimFrame,
      EXPLORE,
    );

    expect(result).toMatchObject({ items: [{ vocabKey: 'banana' }] });
  });

  test('is too dark when nothing is recognized', async () => {
    const result = await createRecognizer(createRuntime({})).recognizeFrame(dimFrame, EXPLORE);

    expect(result).toEqual({ status: 'tooDark' });
  });
});

describe('bad model output', () => {
  test.each([
    ['NaN', [createProbabilities({ banana: 1, tench: NaN })], 'NaN or Infinity'],
    ['Infinity', [createProbabilities({ banana: Infinity })], 'NaN or Infinity'],
    ['logits', [createProbabilities({ banana: 9, tench: -2 })], 'outside [0, 1]'],
    ['a background class', [new Float32Array(1001)], 'lengths [1001]; expected [1000]'],
    ['no output', [], 'lengths []; expected [1000]'],
  ])('rejects %s', async (_, outputs, expectedMessage) => {
    const runtime = createRuntime({});
    runtime.runModel.mockResolvedValue(outputs);

    await expect(createRecognizer(runtime).recognizeFrame(LIT_FRAME, EXPLORE)).rejects.toThrow(
      expectedMessage,
    );
  });

  test('recognizes the next frame after a failed run', async () => {
    const runtime = createRuntime({ banana: 1 });
    runtime.runModel.mockRejectedValueOnce(new Error('Interpreter failed.'));
    const recognizer = createRecognizer(runtime);
    await expect(recognizer.recognizeFrame(LIT_FRAME, EXPLORE)).rejects.toThrow(
      'Interpreter failed.',
    );

    expect(await recognizer.recognizeFrame(LIT_FRAME, EXPLORE)).toMatchObject({
      items: [{ vocabKey: 'banana' }],
    });
  });

  test('recognizes the next frame while an earlier run hangs', async () => {
    const runtime = createRuntime({ banana: 1 });
    runtime.runModel.mockReturnValueOnce(new Promise(() => {}));
    const recognizer = createRecognizer(runtime);
    void recognizer.recognizeFrame(LIT_FRAME, EXPLORE);

    expect(await recognizer.recognizeFrame(LIT_FRAME, EXPLORE)).toMatchObject({
      items: [{ vocabKey: 'banana' }],
    });
  });
});

describe('input buffers', () => {
  test('reuses the buffer for the next frame', async () => {
    const runtime = createRuntime({ banana: 1 });
    const recognizer = createRecognizer(runtime);

    await recognizer.recognizeFrame(LIT_FRAME, EXPLORE);
    await recognizer.recognizeFrame(LIT_FRAME, EXPLORE);

    expect(new Set(runtime.runModel.mock.calls.map(([, input]) => input)).size).toBe(1);
  });

  test('keeps no pixel data after a recognition', async () => {
    const runtime = createRuntime({ banana: 1 });

    await createRecognizer(runtime).recognizeFrame(LIT_FRAME, EXPLORE);

    expect(runtime.runModel.mock.calls[0][1].some((value) => value !== 0)).toBe(false);
  });
});

test('loads all five models', async () => {
  const runtime = createRuntime({});

  await createRecognizer(runtime).loadModels();

  expect(runtime.loadModel.mock.calls.flat()).toEqual([
    'classifier',
    'detector',
    'face',
    'hand',
    'palm',
  ]);
});
