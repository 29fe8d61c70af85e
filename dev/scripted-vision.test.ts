import { BODY_REGIONS } from '@/content/enums';
import recognizerLabels from '@/content/recognizer-labels.json';
import { createScriptedVision, type Scene } from '@/dev/scripted-vision';
import { createRecognizer } from '@/recognition/recognizer';
import type { RecognitionRequest } from '@/recognition/types';

const LABELLED_KEYS = Object.entries(recognizerLabels)
  .filter(([, { labels }]) => labels.length > 0)
  .map(([key]) => key);
const COLOR_KEYS = 'red orange yellow green blue purple pink brown black white gray'.split(' ');

async function recognizeScene(scene: Scene, request: RecognitionRequest = { kind: 'object' }) {
  const vision = createScriptedVision();
  vision.setScene(scene);
  return createRecognizer(vision.modelRuntime).recognizeFrame(await vision.captureFrame(), request);
}

test.each(LABELLED_KEYS)('names %s and nothing else', async (itemKey) => {
  expect(await recognizeScene({ itemKey })).toMatchObject({ items: [{ vocabKey: itemKey }] });
});

test.each(COLOR_KEYS)('reports the color %s', async (colorKey) => {
  expect(await recognizeScene({ colorKey }, { kind: 'color' })).toMatchObject({ colorKey });
});

test('reports an item together with its color', async () => {
  const result = await recognizeScene({ itemKey: 'cup', colorKey: 'red' }, { kind: 'color' });

  expect(result).toMatchObject({ items: [{ vocabKey: 'cup' }], colorKey: 'red' });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])('counts %i cups', async (count) => {
  const result = await recognizeScene(
    { itemKey: 'cup', count },
    { kind: 'count', vocabKey: 'cup' },
  );

  expect(result).toMatchObject({ instanceCount: count });
});

test.each(['shoe', 'book', 'box', 'chair', 'toyCar'])('counts two of %s', async (vocabKey) => {
  const result = await recognizeScene({ itemKey: vocabKey, count: 2 }, { kind: 'count', vocabKey });

  expect(result).toMatchObject({ instanceCount: 2 });
});

test('counts no instance of another word', async () => {
  const result = await recognizeScene(
    { itemKey: 'shoe', count: 3 },
    { kind: 'count', vocabKey: 'cup' },
  );

  expect(result).toMatchObject({ items: [{ vocabKey: 'shoe' }], instanceCount: 0 });
});

describe.each(BODY_REGIONS)('with a %s in view', (bodyRegion) => {
  test.each(BODY_REGIONS)('reports it for a %s request', async (region) => {
    const result = await recognizeScene({ bodyRegion }, { kind: 'body', region });

    expect(result).toMatchObject({ bodyRegion });
  });
});

test('rejects a dark scene', async () => {
  expect(await recognizeScene({ itemKey: 'cup', quality: 'dark' })).toEqual({ status: 'tooDark' });
});

test('rejects a blurry scene', async () => {
  expect(await recognizeScene({ itemKey: 'cup', quality: 'blurry' })).toEqual({ status: 'blurry' });
});

test.each<RecognitionRequest>([
  { kind: 'object' },
  { kind: 'color' },
  { kind: 'count', vocabKey: 'cup' },
  { kind: 'body', region: 'foot' },
])('reports nothing in an empty scene for a $kind request', async (request) => {
  expect(await recognizeScene({}, request)).toEqual({
    status: 'analyzed',
    items: [],
    colorKey: null,
    instanceCount: 0,
    bodyRegion: null,
  });
});
