import type { RewardSticker } from '@/app/routes';
import { mergeRepeatedStickers } from '@/components/reward/merge-stickers';

const CUP: RewardSticker = { vocabKey: 'cup', language: 'en', saidAloud: false };

test('merges repeats at the position of the first one', () => {
  const stickers = mergeRepeatedStickers([CUP, { ...CUP, vocabKey: 'ball' }, CUP]);

  expect(stickers.map(({ vocabKey }) => vocabKey)).toEqual(['cup', 'ball']);
});

test('a merged sticker is said aloud if any repeat was', () => {
  expect(mergeRepeatedStickers([CUP, { ...CUP, saidAloud: true }, CUP])).toEqual([
    { vocabKey: 'cup', language: 'en', saidAloud: true },
  ]);
});

test('keeps one word in two languages apart', () => {
  const stickers = mergeRepeatedStickers([CUP, { ...CUP, language: 'es' }]);

  expect(stickers.map(({ language }) => language)).toEqual(['en', 'es']);
});
