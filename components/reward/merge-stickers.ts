import { groupBy } from 'remeda';

import type { RewardSticker } from '@/app/routes';

/** One sticker per word and language. It counts as said aloud if any of its repeats was. */
export function mergeRepeatedStickers(stickers: RewardSticker[]): RewardSticker[] {
  const groups = groupBy(stickers, ({ vocabKey, language }) => `${language}/${vocabKey}`);
  return Object.values(groups).map(
    (repeats) => repeats.find(({ saidAloud }) => saidAloud) ?? repeats[0],
  );
}
