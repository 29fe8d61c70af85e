import fc from 'fast-check';

import { LANGUAGES, MODES } from '@/content/enums';
import { getVocabItem, VOCABULARY } from '@/content/vocabulary';
import { reduceRound } from '@/game/round/reduce-round';
import { isRoundOver, listMatches } from '@/game/round/round-state';
import { createRoundState } from '@/game/round/transitions';
import { isObjectWord } from '@/game/tasks/task';
import { createAnalysis, createTestRound } from '@/tests/support/round-simulation';

const PLAIN_EVENT_TYPES =
  `cueEnded continued promptReplayed captureRequested captureFailed adultConfirmed
  pickerClosed nameRejected voiceDetected sayBackConfirmed sayBackEnded taskSkipped paused`.split(
    /\s+/,
  );

const objectKey = fc.constantFrom(...VOCABULARY.filter(isObjectWord).map(({ key }) => key));
const result = fc
  .tuple(
    fc.array(objectKey, { maxLength: 3 }),
    fc.record({
      colorKey: fc.constantFrom(null, 'red', 'blue'),
      instanceCount: fc.nat(3),
      bodyRegion: fc.constantFrom(null, 'face', 'hand', 'foot'),
    }),
  )
  .map(([vocabKeys, fields]) => createAnalysis(vocabKeys, fields));
const event = fc.record({
  type: fc.constantFrom(
    ...PLAIN_EVENT_TYPES,
    'frameRecognized',
    'itemPicked',
    'dotCounted',
    'wordReplayed',
    'languageChanged',
  ),
  result,
  vocabKey: objectKey,
  dotIndex: fc.nat(10),
  language: fc.constantFrom(...LANGUAGES),
});

/** Every state that each of 200 seeded event sequences passes through. */
const STATES = fc
  .sample(
    fc.tuple(fc.constantFrom(...MODES), fc.array(event, { minLength: 150, maxLength: 150 })),
    { seed: 1, numRuns: 200 },
  )
  .flatMap(([mode, events], seed) => {
    let state = createRoundState(createTestRound({ mode, seed }), true);
    return events.map(
      (nextEvent) => (state = reduceRound(state, { ...nextEvent, cue: state.cue })),
    );
  });

test('never holds two matches for one task', () => {
  const invalidState = STATES.find((state) => {
    const taskIndexes = listMatches(state).map(({ taskIndex }) => taskIndex);
    return new Set(taskIndexes).size < taskIndexes.length;
  });

  expect(invalidState).toBeUndefined();
});

test('never matches a hazard', () => {
  const matchedKeys = new Set(STATES.flatMap(listMatches).map(({ vocabKey }) => vocabKey));

  expect(matchedKeys.size).toBeGreaterThan(20);
  expect([...matchedKeys].filter((key) => getVocabItem(key).safetyClass === 'hazard')).toEqual([]);
});

test('has a cue in every phase that only a cue can end', () => {
  const silentPhases = STATES.filter(({ cue, phase }) => cue === null && !isRoundOver(phase)).map(
    ({ phase }) => phase,
  );

  expect([...new Set(silentPhases)].sort()).toEqual([
    'counting',
    'listening',
    'picking',
    'recognizing',
    'searching',
  ]);
});
