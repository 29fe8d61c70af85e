import { addDays, subWeeks } from 'date-fns';
import { sortBy, times } from 'remeda';

import {
  DAYS_PER_WEEK,
  getDayInterval,
  getWeekInterval,
  isInInterval,
} from '@/game/progress/weeks';
import {
  countWords,
  getWordId,
  getWordTotals,
  type WordCounts,
  type WordTotal,
} from '@/game/progress/word-totals';
import type { History, Session } from '@/services/storage/records';

const TREND_WEEK_COUNT = 8;

export type WeekWord = WordTotal & { isNew: boolean };

/** A count for the day or week that begins at `start`. */
export type DatedCount = { start: Date; count: number };

export type WeekProgress = WordCounts & {
  newWordCount: number;
  /** The most recently found first. */
  words: WeekWord[];
  /** Monday to Sunday. */
  adventuresPerDay: DatedCount[];
  /** Eight weeks, ending with this one. */
  newWordsPerWeek: DatedCount[];
  isEmpty: boolean;
};

/** `allWords` holds the totals of the whole history, which tell when each word was new. */
export function getWeekProgress(
  history: History,
  allWords: WordTotal[],
  weekStart: Date,
): WeekProgress {
  const week = getWeekInterval(weekStart);
  const words = getWordTotals(history.finds.filter(({ at }) => isInInterval(at, week)));
  const newWordIds = new Set(listNewWords(allWords, weekStart).map(getWordId));
  const adventures = history.sessions.filter(
    ({ startedAt, tasksDone }) => tasksDone > 0 && isInInterval(startedAt, week),
  );

  return {
    ...countWords(words),
    newWordCount: newWordIds.size,
    words: sortBy(words, [({ lastFoundAt }) => lastFoundAt, 'desc']).map((word) => ({
      ...word,
      isNew: newWordIds.has(getWordId(word)),
    })),
    adventuresPerDay: times(DAYS_PER_WEEK, (index) => {
      const start = addDays(weekStart, index);
      return { start, count: countSessionsOnDay(adventures, start) };
    }),
    newWordsPerWeek: times(TREND_WEEK_COUNT, (index) => {
      const start = subWeeks(weekStart, TREND_WEEK_COUNT - 1 - index);
      return { start, count: listNewWords(allWords, start).length };
    }),
    isEmpty: words.length === 0 && adventures.length === 0,
  };
}

function listNewWords(allWords: WordTotal[], weekStart: Date): WordTotal[] {
  const week = getWeekInterval(weekStart);
  return allWords.filter(({ firstFoundAt }) => isInInterval(firstFoundAt, week));
}

function countSessionsOnDay(sessions: Session[], dayStart: Date): number {
  const day = getDayInterval(dayStart);
  return sessions.filter(({ startedAt }) => isInInterval(startedAt, day)).length;
}
