import { evaluateTask } from '@/game/round/evaluate-task';
import { createTask } from '@/game/tasks/task';
import { createAnalysis } from '@/tests/support/round-simulation';

function evaluateFrame(type, target, vocabKeys, fields = {}, taskFields = {}) {
  const task = createTask({ type, target, mode: 'explore', language: 'en', ...taskFields });
  return evaluateTask(task, createAnalysis(vocabKeys, fields));
}

test.each([
  ['findCategory', 'any', ['cup', 'knife'], {}],
  ['findItem', 'cup', ['cup', 'knife'], {}],
  ['findColor', 'red', ['knife'], { colorKey: 'red' }],
  ['findItem', 'hand', ['knife'], { bodyRegion: 'hand' }],
  ['letter', 'K', ['knife'], {}],
  ['count', 'cup', ['cup', 'knife'], { instanceCount: 1 }],
])('a hazard in view prevents a match of %s %s', (type, target, vocabKeys, fields) => {
  expect(evaluateFrame(type, target, vocabKeys, fields)).toEqual({
    outcome: 'hazard',
    vocabKey: 'knife',
  });
});

test('names nothing when no item is recognized', () => {
  expect(evaluateFrame('findCategory', 'any', [])).toEqual({ outcome: 'unrecognized' });
});

describe('category', () => {
  test('matches an item of the category anywhere in the top three', () => {
    expect(evaluateFrame('findCategory', 'clothes', ['cup', 'bed', 'sock'])).toEqual({
      outcome: 'match',
      vocabKey: 'sock',
    });
  });

  test('prefers a specific word to the general one', () => {
    expect(evaluateFrame('findCategory', 'clothes', ['clothes', 'sock'])).toEqual({
      outcome: 'match',
      vocabKey: 'sock',
    });
  });

  test('matches a nameOnly item of the category', () => {
    expect(evaluateFrame('findCategory', 'furniture', ['lamp'])).toEqual({
      outcome: 'match',
      vocabKey: 'lamp',
    });
  });

  test('names the item seen on a mismatch', () => {
    expect(evaluateFrame('findCategory', 'clothes', ['cup'])).toEqual({
      outcome: 'mismatch',
      vocabKey: 'cup',
    });
  });
});

describe('named item', () => {
  test('accepts a sandal as a shoe', () => {
    expect(evaluateFrame('findItem', 'shoe', ['sandal'])).toEqual({
      outcome: 'match',
      vocabKey: 'shoe',
    });
  });

  test('does not take a general word for a mismatch', () => {
    expect(evaluateFrame('findItem', 'sock', ['clothes'])).toEqual({ outcome: 'unrecognized' });
  });
});

describe('color', () => {
  test('matches the dominant color', () => {
    expect(evaluateFrame('findColor', 'red', ['cup'], { colorKey: 'red' })).toEqual({
      outcome: 'match',
      vocabKey: 'red',
    });
  });

  test('names the object on a mismatch', () => {
    expect(evaluateFrame('findColor', 'red', ['cup'], { colorKey: 'blue' })).toEqual({
      outcome: 'mismatch',
      vocabKey: 'cup',
    });
  });

  test('names the measured color when no object is recognized', () => {
    expect(evaluateFrame('findColor', 'red', [], { colorKey: 'blue' })).toEqual({
      outcome: 'mismatch',
      vocabKey: 'blue',
    });
  });
});

describe('count', () => {
  test.each([
    [0, 'unrecognized'],
    [1, 'tooFew'],
    [2, 'match'],
    [3, 'tooMany'],
  ])('%i of two cups is %s', (instanceCount, outcome) => {
    expect(evaluateFrame('count', 'cup', ['cup'], { instanceCount }, { count: 2 }).outcome).toBe(
      outcome,
    );
  });
});

describe('body part', () => {
  test('matches a face part when a face is in view', () => {
    expect(evaluateFrame('findItem', 'nose', [], { bodyRegion: 'face' })).toEqual({
      outcome: 'match',
      vocabKey: 'nose',
    });
  });

  test('names a hand shown in place of a foot', () => {
    expect(evaluateFrame('findItem', 'foot', [], { bodyRegion: 'hand' })).toEqual({
      outcome: 'mismatch',
      vocabKey: 'hand',
    });
  });

  test('names no face part when a face is shown in place of a hand', () => {
    expect(evaluateFrame('findItem', 'hand', [], { bodyRegion: 'face' })).toEqual({
      outcome: 'unrecognized',
    });
  });
});

describe('letter', () => {
  test('matches any safe word with the letter', () => {
    expect(evaluateFrame('letter', 'C', ['cat'])).toEqual({ outcome: 'match', vocabKey: 'cat' });
  });

  test("uses the first letter in the task's language", () => {
    expect(evaluateFrame('letter', 'Z', ['shoe'], {}, { language: 'es' }).outcome).toBe('match');
  });
});
