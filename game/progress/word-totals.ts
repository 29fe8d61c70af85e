import { LANGUAGES, type Language, type Mode } from '@/content/enums';
import { findVocabItem } from '@/content/vocabulary';
import type { Find } from '@/services/storage/records';

/** The correct Finds of one word in one language. "ball" and "pelota" are two words. */
export type WordTotal = {
  vocabKey: string;
  language: Language;
  foundCount: number;
  saidCount: number;
  modes: Mode[];
  firstFoundAt: string;
  lastFoundAt: string;
};

/** Counts of different words, not of Finds. */
export type WordCounts = { foundWordCount: number; saidWordCount: number };

export function getWordId({ language, vocabKey }: Pick<Find, 'language' | 'vocabKey'>): string {
  return `${language}-${vocabKey}`;
}

/** Leaves out mismatches, and words that the bundled vocabulary does not have. */
export function getWordTotals(finds: Find[]): WordTotal[] {
  const totalsById = new Map<string, WordTotal>();
  for (const find of finds) {
    if (!find.correct) continue;
    const id = getWordId(find);
    const total = totalsById.get(id) ?? createEmptyTotal(find);
    total.foundCount += 1;
    if (find.saidAloud) total.saidCount += 1;
    if (!total.modes.includes(find.mode)) total.modes.push(find.mode);
    // Finds are out of order when the device's clock has been moved back.
    if (find.at < total.firstFoundAt) total.firstFoundAt = find.at;
    if (find.at > total.lastFoundAt) total.lastFoundAt = find.at;
    totalsById.set(id, total);
  }
  return [...totalsById.values()].filter(({ vocabKey }) => findVocabItem(vocabKey));
}

export function countWords(words: WordTotal[]): WordCounts {
  return {
    foundWordCount: words.length,
    saidWordCount: words.filter(({ saidCount }) => saidCount > 0).length,
  };
}

export function countWordsInLanguage(words: WordTotal[], language: Language): WordCounts {
  return countWords(words.filter((word) => word.language === language));
}

/** The child's languages, then those that were removed from the profile but have words. */
export function listLanguages(profileLanguages: Language[], words: WordTotal[]): Language[] {
  const playedLanguages = LANGUAGES.filter((language) =>
    words.some((word) => word.language === language),
  );
  return [...new Set([...profileLanguages, ...playedLanguages])];
}

function createEmptyTotal({ vocabKey, language, at }: Find): WordTotal {
  return {
    vocabKey,
    language,
    foundCount: 0,
    saidCount: 0,
    modes: [],
    firstFoundAt: at,
    lastFoundAt: at,
  };
}
