import { getVocabItem } from '@/content/vocabulary';
import type { PhotoResult } from '@/scripts/recognition/measure-photos';
import { getPredictedLabel, getSummary } from '@/scripts/recognition/metrics';

function createResult(
  group: string,
  label: string,
  itemKeys: string[],
  overrides: Partial<PhotoResult> = {},
): PhotoResult {
  const items = itemKeys.map(getVocabItem);
  return {
    path: '',
    source: '',
    group,
    label,
    status: 'analyzed',
    items,
    latencyMs: 1,
    ...overrides,
  };
}

function summarize(...photos: PhotoResult[]) {
  return getSummary({ photos, syntheticCounts: [], classifierTimesMs: [] });
}

test.each([
  ['couch', 'sofa'],
  ['toyCar', 'toy-car'],
  ['orangeFruit', 'orange'],
])('reports %s as %s', (vocabKey, expectedLabel) => {
  expect(getPredictedLabel(createResult('object', 'cup', [vocabKey]))).toBe(expectedLabel);
});

test.each([
  ['t-shirt', 'shirt'],
  ['sandal', 'boot'],
  ['desk', 'table'],
])('accepts the label %s named as %s', (label, vocabKey) => {
  expect(summarize(createResult('object', label, [vocabKey])).namingRecall).toBe(1);
});

test('counts a general word as neither named nor wrong', () => {
  const summary = summarize(
    createResult('clothes', 'sock', ['sock']),
    createResult('clothes', 'hat', ['clothes']),
  );

  expect(summary).toMatchObject({ namingRecall: 0.5, namingPrecision: 1 });
});

test('counts a label outside the vocabulary as a miss', () => {
  expect(summarize(createResult('object', 'stapler', ['phone']))).toMatchObject({
    namingRecall: 0,
    namingPrecision: 0,
  });
});

test('counts a rejected frame as a miss and as a rejection', () => {
  expect(summarize(createResult('object', 'cup', [], { status: 'tooDark' }))).toMatchObject({
    namingRecall: 0,
    usableFrameRejectionRate: 1,
  });
});

test('counts no category match when a hazard is among the items', () => {
  expect(summarize(createResult('clothes', 'shirt', ['shirt', 'iron'])).categoryMatchRate).toBe(0);
});

test('reports the false matches of the worst body task', () => {
  const summary = summarize(
    createResult('object', 'cup', [], { matchedRegions: ['face'] }),
    createResult('object', 'cup', [], { matchedRegions: ['hand'] }),
  );

  expect(summary.bodyFalseMatchRate).toBe(0.5);
});
