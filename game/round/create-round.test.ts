import { subDays } from 'date-fns';
import { range } from 'remeda';

import { STORIES } from '@/content/adventures';
import { MODES } from '@/content/enums';
import { VOCABULARY } from '@/content/vocabulary';
import { createSampleFind, createSampleSession } from '@/dev/sample-data';
import { createTestRound, NOW } from '@/tests/support/round-simulation';

const SEEDS = range(0, 20);
const ALL_KEYS = VOCABULARY.map(({ key }) => key);
const EARLIEST_COLORS = ['blue', 'green', 'orange', 'red', 'yellow'];

function createHistory(finds = [], sessions = []) {
  return { finds: [createSampleFind({ vocabKey: 'cat' }), ...finds], sessions };
}

function listTargets(options) {
  const { tasks } = createTestRound({ history: createHistory(), ...options });
  return tasks.map(({ target }) => target).sort();
}

function createSkips(target, daysAgo) {
  return daysAgo.map((dayCount) =>
    createSampleSession({
      skippedTargetKeys: [target],
      startedAt: subDays(NOW, dayCount).toISOString(),
    }),
  );
}

describe('history', () => {
  test('introduces new words in order of acquisition', () => {
    expect(listTargets({ mode: 'colors' })).toEqual(EARLIEST_COLORS);
  });

  test('repeats a word that was found but not said before one that was said', () => {
    const finds = EARLIEST_COLORS.map((vocabKey) =>
      createSampleFind({ vocabKey, saidAloud: vocabKey !== 'red' }),
    );

    const targets = listTargets({ mode: 'colors', history: createHistory(finds) });

    expect(targets.filter((target) => EARLIEST_COLORS.includes(target))).toEqual(['red']);
  });

  test('treats a word as new again in another language', () => {
    const finds = EARLIEST_COLORS.map((vocabKey) => createSampleFind({ vocabKey, language: 'es' }));

    expect(listTargets({ mode: 'colors', history: createHistory(finds) })).toEqual(EARLIEST_COLORS);
  });

  test.each([
    { daysAgo: [1], isRequested: true },
    { daysAgo: [20, 13], isRequested: false },
    { daysAgo: [20, 15], isRequested: true },
  ])(
    'after skips $daysAgo days ago, the target is requested: $isRequested',
    ({ daysAgo, isRequested }) => {
      const history = createHistory([], createSkips('blue', daysAgo));

      expect(listTargets({ mode: 'colors', history }).includes('blue')).toBe(isRequested);
    },
  );

  test.each(['explore', 'clothes', 'furniture', 'mystery', 'numbers', 'shuffle'])(
    "points a child's first task ever at a shoe, a cup or a chair in %s",
    (mode) => {
      const hintKeys = SEEDS.map((seed) => createTestRound({ mode, seed }).tasks[0].hintKey);

      expect(hintKeys.filter((key) => !['shoe', 'cup', 'chair'].includes(key))).toEqual([]);
    },
  );

  test('shows the suggestion from the start only in the first task ever', () => {
    const { tasks } = createTestRound();

    expect(tasks.map(({ isSuggested }) => isSuggested)).toEqual([true, false, false, false, false]);
  });
});

describe('focus words', () => {
  test('requests a focus word ahead of its acquisition order', () => {
    expect(listTargets({ mode: 'colors', profile: { focusWordKeys: ['gray'] } })).toContain('gray');
  });

  test('requests a focus word by name in Clothes', () => {
    const targets = listTargets({ mode: 'clothes', profile: { focusWordKeys: ['sock'] } });

    expect(targets).toEqual(['clothes', 'clothes', 'clothes', 'clothes', 'sock']);
  });

  test('suggests a focus word in Explore', () => {
    const { tasks } = createTestRound({
      profile: { focusWordKeys: ['milk'] },
      history: createHistory(),
    });

    expect(tasks.filter(({ isSuggested }) => isSuggested)).toMatchObject([
      { target: 'any', hintKey: 'milk', needsAdult: true },
    ]);
  });

  test('fills a practice round with the focus words alone', () => {
    const targets = listTargets({
      isFocusPractice: true,
      profile: { focusWordKeys: ['milk', 'red'] },
    });

    expect([...new Set(targets)]).toEqual(['milk', 'red']);
  });

  test('offers "We found it!" from the start for a word that no model names', () => {
    const { tasks } = createTestRound({
      isFocusPractice: true,
      profile: { focusWordKeys: ['milk'] },
    });

    expect(tasks[0]).toMatchObject({ type: 'findItem', target: 'milk', needsAdult: true });
  });

  test('never requests a hazard, a nameOnly word or an unknown key stored as a focus word', () => {
    const profile = { focusWordKeys: ['knife', 'remote', 'unknownKey', 'ball'] };

    expect([...new Set(listTargets({ isFocusPractice: true, profile }))]).toEqual(['ball']);
  });
});

describe('excluded words', () => {
  test('never requests an excluded word', () => {
    expect(listTargets({ mode: 'mystery', profile: { excludedWordKeys: ['ball'] } })).not.toContain(
      'ball',
    );
  });

  test.each(MODES)('still gives %s five tasks when every word is excluded', (mode) => {
    expect(createTestRound({ mode, profile: { excludedWordKeys: ALL_KEYS } }).tasks).toHaveLength(
      5,
    );
  });

  test('keeps an excluded story step, with "We found it!" from the start', () => {
    const [stepKey] = STORIES.picnic.stepKeys;

    const { tasks } = createTestRound({
      mode: 'stories',
      storyKey: 'picnic',
      profile: { excludedWordKeys: [stepKey] },
    });

    expect(tasks[0]).toMatchObject({ target: stepKey, needsAdult: true });
  });
});

describe('Shuffle', () => {
  const profile = { languages: ['en', 'es', 'ko'] };

  test('mixes five different modes', () => {
    const { tasks } = createTestRound({ mode: 'shuffle' });

    expect(new Set(tasks.map(({ mode }) => mode)).size).toBe(5);
  });

  test('rotates through the shuffle languages only', () => {
    const { tasks } = createTestRound({
      mode: 'shuffle',
      profile: { ...profile, shuffleLanguages: ['es', 'ko'] },
    });

    expect(tasks.map(({ language }) => language)).toEqual(['es', 'ko', 'es', 'ko', 'es']);
  });

  test('continues the rotation in the next round', () => {
    const history = createHistory([], [createSampleSession({ mode: 'shuffle' })]);

    const { tasks } = createTestRound({ mode: 'shuffle', profile, history });

    expect(tasks.map(({ language }) => language)).toEqual(['ko', 'en', 'es', 'ko', 'en']);
  });

  test.each([
    { age: 2, hasLetters: false },
    { age: 6, hasLetters: true },
  ])('at age $age includes letters: $hasLetters', ({ age, hasLetters }) => {
    const tasks = SEEDS.flatMap(
      (seed) => createTestRound({ mode: 'shuffle', profile: { age }, seed }).tasks,
    );

    expect(tasks.some(({ type }) => type === 'letter')).toBe(hasLetters);
  });
});

test('reduces any mode to one Explore task without entitlement', () => {
  const round = createTestRound({ mode: 'colors', isEntitled: false });

  expect(round).toMatchObject({ mode: 'explore', tasks: [{ target: 'any' }] });
});
