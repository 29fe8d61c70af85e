import { createSampleFind, createSampleProfile } from '@/dev/sample-data';
import { getOverallProgress, type OverallProgress } from '@/game/progress/overall-progress';
import type { ChildProfile, Find } from '@/services/storage/records';

const NOW = new Date(2026, 5, 10, 12);

function getProgress(finds: Partial<Find>[], profile: Partial<ChildProfile> = {}): OverallProgress {
  const history = {
    finds: finds.map((find) => createSampleFind({ at: NOW.toISOString(), ...find })),
    sessions: [],
  };
  return getOverallProgress(
    createSampleProfile({ createdAt: NOW.toISOString(), ...profile }),
    history,
    NOW,
  );
}

test('counts one word in two languages in the total of each', () => {
  const progress = getProgress([
    { vocabKey: 'ball', language: 'en', saidAloud: true },
    { vocabKey: 'cup', language: 'en', saidAloud: false },
    { vocabKey: 'ball', language: 'es', saidAloud: false },
  ]);

  expect(progress.languageTotals).toEqual([
    { language: 'en', foundWordCount: 2, saidWordCount: 1 },
    { language: 'es', foundWordCount: 1, saidWordCount: 0 },
  ]);
});

test('keeps the total of a language that was removed from the profile', () => {
  const progress = getProgress([{ language: 'fr' }], { languages: ['ko'] });

  expect(progress.languageTotals.map(({ language }) => language)).toEqual(['ko', 'fr']);
});

test('ranks the five most practiced words by their number of Finds', () => {
  const vocabKeys = 'hat ball ball ball cup cup shoe shoe book book sock sock sock sock'.split(' ');

  const { mostPracticedWords } = getProgress(vocabKeys.map((vocabKey) => ({ vocabKey })));

  expect(mostPracticedWords.map(({ vocabKey, foundCount }) => `${vocabKey} ${foundCount}`)).toEqual(
    ['sock 4', 'ball 3', 'cup 2', 'shoe 2', 'book 2'],
  );
});

test('sums the progress of a focus word over its languages', () => {
  const finds: Partial<Find>[] = [
    { language: 'en', saidAloud: true },
    { language: 'es', saidAloud: false },
  ];

  expect(getProgress(finds, { focusWordKeys: ['ball'] }).focusWords).toEqual([
    { vocabKey: 'ball', foundCount: 2, saidCount: 1 },
  ]);
});

test('lists a focus word that was never found', () => {
  expect(getProgress([], { focusWordKeys: ['cup'] }).focusWords).toEqual([
    { vocabKey: 'cup', foundCount: 0, saidCount: 0 },
  ]);
});

test('starts at the week in which the profile was created', () => {
  const createdAt = new Date(2026, 4, 20).toISOString();

  expect(getProgress([], { createdAt }).firstWeekStart).toEqual(new Date(2026, 4, 18));
});

test('starts at the week of a Find that is dated before the profile', () => {
  const at = new Date(2026, 4, 6).toISOString();

  expect(getProgress([{ at }]).firstWeekStart).toEqual(new Date(2026, 4, 4));
});
