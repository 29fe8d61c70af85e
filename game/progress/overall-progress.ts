import { sortBy, sumBy } from 'remeda';

import type { Language } from '@/content/enums';
import { findVocabItem } from '@/content/vocabulary';
import { getLevelProposal, type LevelProposal } from '@/game/progress/level-proposal';
import { getWeekStart } from '@/game/progress/weeks';
import {
  countWordsInLanguage,
  getWordTotals,
  listLanguages,
  type WordCounts,
  type WordTotal,
} from '@/game/progress/word-totals';
import type { ChildProfile, History } from '@/services/storage/records';

const MOST_PRACTICED_WORD_COUNT = 5;

export type LanguageTotal = WordCounts & { language: Language };

/** Summed over all languages. */
export type FocusWordProgress = { vocabKey: string; foundCount: number; saidCount: number };

/** The figures that do not depend on the selected week. */
export type OverallProgress = {
  words: WordTotal[];
  languageTotals: LanguageTotal[];
  mostPracticedWords: WordTotal[];
  focusWords: FocusWordProgress[];
  levelProposal: LevelProposal | null;
  /** The earliest week that the Dashboard can show. */
  firstWeekStart: Date;
};

export function getOverallProgress(
  profile: ChildProfile,
  history: History,
  now: Date,
): OverallProgress {
  const words = getWordTotals(history.finds);
  const firstTimestamp = [
    ...words.map(({ firstFoundAt }) => firstFoundAt),
    ...history.sessions.map(({ startedAt }) => startedAt),
  ].reduce((first, timestamp) => (timestamp < first ? timestamp : first), profile.createdAt);

  return {
    words,
    languageTotals: listLanguages(profile.languages, words).map((language) => ({
      language,
      ...countWordsInLanguage(words, language),
    })),
    mostPracticedWords: sortBy(
      words,
      [({ foundCount }) => foundCount, 'desc'],
      [({ lastFoundAt }) => lastFoundAt, 'desc'],
    ).slice(0, MOST_PRACTICED_WORD_COUNT),
    focusWords: profile.focusWordKeys
      .filter((vocabKey) => findVocabItem(vocabKey))
      .map((vocabKey) => getFocusWordProgress(words, vocabKey)),
    levelProposal: getLevelProposal(profile, history.finds, now),
    firstWeekStart: getWeekStart(new Date(firstTimestamp)),
  };
}

function getFocusWordProgress(words: WordTotal[], vocabKey: string): FocusWordProgress {
  const translations = words.filter((word) => word.vocabKey === vocabKey);
  return {
    vocabKey,
    foundCount: sumBy(translations, ({ foundCount }) => foundCount),
    saidCount: sumBy(translations, ({ saidCount }) => saidCount),
  };
}
