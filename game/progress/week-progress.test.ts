/**
 * @jest-environment ./tests/support/time-zone-environment.js
 * @jest-environment-options {"timeZone": "Europe/Berlin"}
 */
import { createSampleFind, createSampleSession } from '@/dev/sample-data';
import { getWeekProgress, type DatedCount, type WeekProgress } from '@/game/progress/week-progress';
import { getWeekStart } from '@/game/progress/weeks';
import { getWordTotals } from '@/game/progress/word-totals';
import type { Find, Session } from '@/services/storage/records';

type Records = { finds?: Partial<Find>[]; sessions?: Partial<Session>[] };

function getProgressAt(timestamp: string, { finds = [], sessions = [] }: Records): WeekProgress {
  const history = {
    finds: finds.map((find) => createSampleFind({ at: timestamp, ...find })),
    sessions: sessions.map((session) => createSampleSession({ startedAt: timestamp, ...session })),
  };
  return getWeekProgress(history, getWordTotals(history.finds), getWeekStart(new Date(timestamp)));
}

const getCounts = (series: DatedCount[]) => series.map(({ count }) => count);
const getVocabKeys = ({ words }: WeekProgress) => words.map(({ vocabKey }) => vocabKey);

const WEDNESDAY = '2026-06-10T10:00:00.000Z';

describe('words', () => {
  test('counts a word that was found twice once', () => {
    expect(getProgressAt(WEDNESDAY, { finds: [{}, {}] }).foundWordCount).toBe(1);
  });

  test('counts words said aloud apart from words found', () => {
    const finds = [
      { vocabKey: 'ball', saidAloud: true },
      { vocabKey: 'ball', saidAloud: false },
      { vocabKey: 'cup', saidAloud: false },
    ];

    expect(getProgressAt(WEDNESDAY, { finds })).toMatchObject({
      foundWordCount: 2,
      saidWordCount: 1,
    });
  });

  test('does not count a mismatch', () => {
    expect(getProgressAt(WEDNESDAY, { finds: [{ correct: false }] }).foundWordCount).toBe(0);
  });

  test('does not count a word that the vocabulary lacks', () => {
    expect(getProgressAt(WEDNESDAY, { finds: [{ vocabKey: 'zeppelin' }] }).words).toEqual([]);
  });

  test('lists each mode in which a word was found once', () => {
    const finds: Partial<Find>[] = [{ mode: 'stories' }, { mode: 'explore' }, { mode: 'stories' }];

    expect(getProgressAt(WEDNESDAY, { finds }).words[0].modes).toEqual(['stories', 'explore']);
  });

  test('counts a known word as new in a second language', () => {
    const finds: Partial<Find>[] = [
      { language: 'en', at: '2026-06-03T10:00:00.000Z' },
      { language: 'en', at: '2026-06-09T10:00:00.000Z' },
      { language: 'es', at: '2026-06-10T10:00:00.000Z' },
    ];

    expect(getProgressAt(WEDNESDAY, { finds })).toMatchObject({
      foundWordCount: 2,
      newWordCount: 1,
      words: [
        { vocabKey: 'ball', language: 'es', isNew: true },
        { vocabKey: 'ball', language: 'en', isNew: false },
      ],
    });
  });

  test('counts a word as new although it was a mismatch in an earlier week', () => {
    const finds = [{ correct: false, at: '2026-06-03T10:00:00.000Z' }, { correct: true }];

    expect(getProgressAt(WEDNESDAY, { finds }).newWordCount).toBe(1);
  });

  test('dates a new word by its earliest Find when the clock was moved back', () => {
    const finds = [{ at: WEDNESDAY }, { at: '2026-06-03T10:00:00.000Z' }];

    expect(getCounts(getProgressAt(WEDNESDAY, { finds }).newWordsPerWeek)).toEqual([
      0, 0, 0, 0, 0, 0, 1, 0,
    ]);
  });
});

describe('adventures', () => {
  test('counts an abandoned Session with a finished task', () => {
    const sessions: Partial<Session>[] = [{ state: 'abandoned', tasksDone: 1 }];

    expect(getCounts(getProgressAt(WEDNESDAY, { sessions }).adventuresPerDay)).toEqual([
      0, 0, 1, 0, 0, 0, 0,
    ]);
  });

  test('leaves a week empty when its only Session has no finished task', () => {
    expect(getProgressAt(WEDNESDAY, { sessions: [{ tasksDone: 0 }] }).isEmpty).toBe(true);
  });
});

describe('week boundary', () => {
  const finds = [
    { vocabKey: 'ball', at: '2026-06-07T21:59:59.999Z' },
    { vocabKey: 'cup', at: '2026-06-07T22:00:00.000Z' },
  ];

  test('ends a week on Sunday at 23:59:59 local time', () => {
    expect(getVocabKeys(getProgressAt('2026-06-03T10:00:00.000Z', { finds }))).toEqual(['ball']);
  });

  test('starts a week on Monday at 00:00 local time', () => {
    expect(getVocabKeys(getProgressAt(WEDNESDAY, { finds }))).toEqual(['cup']);
  });
});

describe('year boundary', () => {
  test('keeps 31 December and 1 January in one week', () => {
    const sessions = [
      { startedAt: '2026-12-31T22:59:00.000Z' },
      { startedAt: '2026-12-31T23:00:00.000Z' },
      { startedAt: '2027-01-01T12:00:00.000Z' },
    ];

    const progress = getProgressAt('2027-01-02T10:00:00.000Z', { sessions });

    expect(getCounts(progress.adventuresPerDay)).toEqual([0, 0, 0, 1, 2, 0, 0]);
  });

  test('counts new words in the eight weeks that end in January', () => {
    const finds = [
      { vocabKey: 'hat', at: '2026-11-22T10:00:00.000Z' },
      { vocabKey: 'ball', at: '2026-11-23T10:00:00.000Z' },
      { vocabKey: 'cup', at: '2026-12-28T10:00:00.000Z' },
      { vocabKey: 'shoe', at: '2027-01-03T10:00:00.000Z' },
      { vocabKey: 'book', at: '2027-01-11T10:00:00.000Z' },
    ];

    const progress = getProgressAt('2027-01-12T10:00:00.000Z', { finds });

    expect(getCounts(progress.newWordsPerWeek)).toEqual([1, 0, 0, 0, 0, 2, 0, 1]);
  });
});

describe('daylight-saving change', () => {
  test('runs in a time zone whose offset changes on 29 March 2026', () => {
    const offsets = [28, 30].map((day) => new Date(2026, 2, day).getTimezoneOffset());

    expect(offsets).toEqual([-60, -120]);
  });

  test('ends the week of the spring change after 167 hours', () => {
    const finds = [
      { vocabKey: 'ball', at: '2026-03-29T21:30:00.000Z' },
      { vocabKey: 'cup', at: '2026-03-29T22:30:00.000Z' },
    ];

    expect(getVocabKeys(getProgressAt('2026-03-25T10:00:00.000Z', { finds }))).toEqual(['ball']);
  });

  test('counts the 25th hour of the autumn change as Sunday', () => {
    const sessions = [{ startedAt: '2026-10-25T22:30:00.000Z' }];

    const progress = getProgressAt('2026-10-21T10:00:00.000Z', { sessions });

    expect(getCounts(progress.adventuresPerDay)).toEqual([0, 0, 0, 0, 0, 0, 1]);
  });

  test('keeps the weeks before the change aligned to local midnight', () => {
    const finds = [{ at: '2026-03-22T22:30:00.000Z' }];

    const progress = getProgressAt('2026-04-01T10:00:00.000Z', { finds });

    expect(getCounts(progress.newWordsPerWeek)).toEqual([0, 0, 0, 0, 0, 1, 0, 0]);
  });
});
