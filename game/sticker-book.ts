import { sortBy } from 'remeda';

import type { Category, Language } from '@/content/enums';
import { getNumberItem, VOCABULARY } from '@/content/vocabulary';
import type { Find } from '@/services/storage/records';

export type BookSticker = { vocabKey: string; isEarned: boolean; saidAloud: boolean };

/** A Numbers task earns the word for its count as well as the counted object's. */
function listEarnedKeys({ vocabKey, count }: Find): string[] {
  return count === null ? [vocabKey] : [vocabKey, getNumberItem(count).key];
}

/** One page of the Sticker Book. Earned stickers come first, but numbers keep their order. */
export function listBookStickers(
  finds: Find[],
  language: Language,
  category: Category,
): BookSticker[] {
  const correctFinds = finds.filter((find) => find.correct && find.language === language);
  const earnedKeys = new Set(correctFinds.flatMap(listEarnedKeys));
  const saidAloudKeys = new Set(
    correctFinds.filter((find) => find.saidAloud).flatMap(listEarnedKeys),
  );

  const stickers = VOCABULARY.filter(
    (item) => item.category === category && item.safetyClass !== 'hazard',
  ).map(({ key }) => ({
    vocabKey: key,
    isEarned: earnedKeys.has(key),
    saidAloud: saidAloudKeys.has(key),
  }));

  return category === 'number' ? stickers : sortBy(stickers, [({ isEarned }) => isEarned, 'desc']);
}
