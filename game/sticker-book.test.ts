import { CATEGORIES } from '@/content/enums';
import { createSampleFind } from '@/dev/sample-data';
import { listBookStickers } from '@/game/sticker-book';
import { listAnswerItems } from '@/game/tasks/task';
import { createTestRound } from '@/tests/support/round-simulation';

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

test('every sticker has a task that earns it', () => {
  const finds = [];
  for (const mode of ['colors', 'body', 'numbers']) {
    for (let seed = 0; seed < 50; seed++) {
      const history = { finds, sessions: [] };
      const { tasks } = createTestRound({
        mode,
        seed,
        history,
        profile: { speechLevel: 'sentences' },
      });
      finds.push(
        ...tasks.map(({ hintKey, count }) =>
          createSampleFind({ vocabKey: hintKey, count, saidAloud: true }),
        ),
      );
    }
  }
  const pickerItems = listAnswerItems(createTestRound({ mode: 'explore' }).tasks[0]);
  finds.push(...pickerItems.map(({ key }) => createSampleFind({ vocabKey: key })));

  const stickers = CATEGORIES.flatMap((category) => listBookStickers(finds, 'en', category));

  expect(stickers.filter(({ isEarned }) => !isEarned).map(({ vocabKey }) => vocabKey)).toEqual([]);
});
