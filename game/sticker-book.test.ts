import { createSampleFind } from '@/dev/sample-data';
import { listBookStickers } from '@/game/sticker-book';

function listEarnedKeys(...parameters: Parameters<typeof listBookStickers>) {
  return listBookStickers(...parameters)
    .filter(({ isEarned }) => isEarned)
    .map(({ vocabKey }) => vocabKey);
}

test('a correct Find earns its sticker', () => {
  expect(listEarnedKeys([createSampleFind({ vocabKey: 'cup' })], 'en', 'object')).toEqual(['cup']);
});

test('a mismatch earns no sticker', () => {
  expect(listEarnedKeys([createSampleFind({ correct: false })], 'en', 'object')).toEqual([]);
});

test('a Find earns no sticker in another language', () => {
  expect(listEarnedKeys([createSampleFind({ language: 'es' })], 'en', 'object')).toEqual([]);
});

test("a Find's count earns the number word", () => {
  expect(listEarnedKeys([createSampleFind({ vocabKey: 'cup', count: 3 })], 'en', 'number')).toEqual(
    ['three'],
  );
});

test('a Find of a word that the vocabulary lacks earns no sticker', () => {
  expect(listEarnedKeys([createSampleFind({ vocabKey: 'unknownKey' })], 'en', 'object')).toEqual(
    [],
  );
});

test('a hazard has no sticker', () => {
  const stickers = listBookStickers([createSampleFind({ vocabKey: 'knife' })], 'en', 'object');

  expect(stickers.map(({ vocabKey }) => vocabKey)).not.toContain('knife');
});

test('a word stays said aloud after a later silent Find', () => {
  const finds = [createSampleFind({ saidAloud: true }), createSampleFind({ saidAloud: false })];

  expect(listBookStickers(finds, 'en', 'object')[0]).toEqual({
    vocabKey: 'ball',
    isEarned: true,
    saidAloud: true,
  });
});

test('earned stickers come first', () => {
  const stickers = listBookStickers([createSampleFind({ vocabKey: 'gray' })], 'en', 'color');

  expect(stickers.slice(0, 2).map(({ vocabKey }) => vocabKey)).toEqual(['gray', 'red']);
});

test('numbers keep their order', () => {
  const stickers = listBookStickers([createSampleFind({ count: 3 })], 'en', 'number');

  expect(stickers.slice(0, 3).map(({ vocabKey }) => vocabKey)).toEqual(['one', 'two', 'three']);
});
