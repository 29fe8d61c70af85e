import { addDays } from 'date-fns';
import { v4 as createUuid } from 'uuid';

import { LANGUAGES, MODES, SPEECH_LEVELS, STORY_KEYS } from '@/content/enums';
import { getVocabItem, VOCABULARY } from '@/content/vocabulary';
import { createSampleProfile, createSampleSession } from '@/dev/sample-data';
import { createFind } from '@/game/round/round-records';
import { listMatches } from '@/game/round/round-state';
import { createRoundState } from '@/game/round/transitions';
import { isObjectWord, isOpenTask } from '@/game/tasks/task';
import { createTestRound, NOW, playRound } from '@/tests/support/round-simulation';

const DAY_COUNT = 7;
const MAX_COUNT_BY_LEVEL = { firstWords: 3, phrases: 5, sentences: 10 };

/** One round a day, each with the history of the earlier ones. */
function playWeek(mode, language, speechLevel, saysWords) {
  const history = { finds: [], sessions: [] };
  const childId = createSampleProfile().id;

  return Array.from({ length: DAY_COUNT }, (_, dayIndex) => {
    const now = addDays(NOW, dayIndex);
    const round = createTestRound({
      mode,
      storyKey: STORY_KEYS[dayIndex % STORY_KEYS.length],
      profile: { languages: [language], speechLevel, age: 5 },
      history,
      now,
      seed: dayIndex,
    });
    const result = playRound(createRoundState(round, dayIndex === 0), saysWords);
    const session = createSampleSession({ mode, startedAt: now.toISOString() });
    const identity = { sessionId: session.id, childId, at: now.toISOString() };
    history.sessions.push(session);
    history.finds.push(
      ...result.state.attempts.map((attempt) =>
        createFind(attempt, { ...identity, id: createUuid() }),
      ),
    );
    return result;
  });
}

const WEEKS = MODES.flatMap((mode) =>
  LANGUAGES.flatMap((language) =>
    SPEECH_LEVELS.flatMap((level) =>
      [true, false].map((saysWords) => ({
        name: `${mode}/${language}/${level}/${saysWords ? 'speaking' : 'silent'}`,
        mode,
        language,
        level,
        rounds: playWeek(mode, language, level, saysWords),
      })),
    ),
  ),
);
const ROUNDS = WEEKS.flatMap((week) => week.rounds.map((round) => ({ ...week, ...round })));
const TASKS = ROUNDS.flatMap(({ name, level, state }) =>
  state.tasks.map((task) => ({ name, level, task })),
);

function describeTasks(entries) {
  return [...new Set(entries.map(({ name, task }) => `${name}: ${task.target}`))];
}

test('finishes all five tasks in every mode, language and level', () => {
  const unfinishedRounds = ROUNDS.filter(({ state }) => listMatches(state).length !== 5);

  expect(ROUNDS).toHaveLength(3360);
  expect(unfinishedRounds.map(({ name }) => name)).toEqual([]);
});

test('requests and suggests only requestable words', () => {
  const unsafeTasks = TASKS.filter(
    ({ task }) => getVocabItem(task.hintKey).safetyClass !== 'requestable',
  );

  expect(describeTasks(unsafeTasks)).toEqual([]);
});

test('requests an unreliable word only with "We found it!" from the start', () => {
  const impossibleTasks = TASKS.filter(
    ({ task }) => !getVocabItem(task.hintKey).isReliablyRecognized && !task.needsAdult,
  );

  expect(describeTasks(impossibleTasks)).toEqual([]);
});

test('needs the adult only for story steps while no focus word is set', () => {
  const adultTasks = TASKS.filter(({ task }) => task.needsAdult && task.mode !== 'stories');

  expect(describeTasks(adultTasks)).toEqual([]);
});

test("keeps every count within the level's cap and the word's maxCount", () => {
  const overLimitTasks = TASKS.filter(
    ({ level, task }) =>
      task.count !== null &&
      task.count > Math.min(MAX_COUNT_BY_LEVEL[level], getVocabItem(task.target).maxCount),
  );

  expect(describeTasks(overLimitTasks)).toEqual([]);
});

test('offers only letters that have two requestable words', () => {
  const items = VOCABULARY.filter(
    (item) => isObjectWord(item) && item.safetyClass === 'requestable',
  );
  const invalidLetterTasks = TASKS.filter(
    ({ task }) =>
      task.type === 'letter' &&
      items.filter((item) => item.firstLetter[task.language] === task.target).length < 2,
  );

  expect(describeTasks(invalidLetterTasks)).toEqual([]);
});

test('names no target twice in a round', () => {
  const roundsWithDuplicates = ROUNDS.filter(({ state }) => {
    const targets = state.tasks
      .filter(({ type }) => type !== 'findCategory')
      .map(({ target }) => target);
    return new Set(targets).size < targets.length;
  });

  expect(roundsWithDuplicates.map(({ name }) => name)).toEqual([]);
});

test('asks for at least eight different targets in seven days', () => {
  const lowVarietyWeeks = WEEKS.filter(({ mode, rounds }) => {
    const requests = rounds.flatMap(({ state }) =>
      state.tasks.map((task) => `${task.target}/${task.count}`),
    );
    return !['explore', 'clothes', 'furniture'].includes(mode) && new Set(requests).size < 8;
  });

  expect(lowVarietyWeeks.map(({ name }) => name)).toEqual([]);
});

test('suggests at least eight different clothes in seven days', () => {
  const lowVarietyWeeks = WEEKS.filter(({ mode, rounds }) => {
    const hintKeys = rounds.flatMap(({ state }) => state.tasks.map(({ hintKey }) => hintKey));
    return mode === 'clothes' && new Set(hintKeys).size < 8;
  });

  expect(lowVarietyWeeks.map(({ name }) => name)).toEqual([]);
});

test('speaks the word at least four times per task', () => {
  const underRepeatedTasks = ROUNDS.flatMap(({ name, state, spokenLines }) =>
    listMatches(state)
      .filter(({ taskIndex, vocabKey }) => {
        const ids = spokenLines.filter((line) => line.taskIndex === taskIndex).map(({ id }) => id);
        const wordIds = ids.filter(
          (id) => /^(word|count)\./.test(id) && id.split('.')[1] === vocabKey,
        );
        return wordIds.length < 4;
      })
      .map(({ task }) => ({ name, task })),
  );

  expect(describeTasks(underRepeatedTasks)).toEqual([]);
});

test('never repeats a cheer within a round', () => {
  const roundsWithDuplicates = ROUNDS.filter(({ spokenLines }) => {
    const cheerIds = spokenLines.map(({ id }) => id).filter((id) => id.startsWith('cheer.'));
    return new Set(cheerIds).size !== 5;
  });

  expect(roundsWithDuplicates.map(({ name }) => name)).toEqual([]);
});

test('keeps Clothes and Furniture open without focus words', () => {
  const namedTasks = TASKS.filter(
    ({ task }) => ['clothes', 'furniture'].includes(task.mode) && !isOpenTask(task),
  );

  expect(describeTasks(namedTasks)).toEqual([]);
});
