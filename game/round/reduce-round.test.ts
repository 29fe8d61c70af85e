import { reduceRound } from '@/game/round/reduce-round';
import { getSessionProgress } from '@/game/round/round-records';
import { canAdultConfirm, getCurrentTask, isHintShown } from '@/game/round/round-state';
import { createRoundState } from '@/game/round/transitions';
import { listLetterOptions } from '@/game/tasks/letter-tasks';
import { createTask } from '@/game/tasks/task';
import { createAnalysis, createTestRound } from '@/tests/support/round-simulation';

const BALL = { type: 'findItem', target: 'ball' };
const EXPLORE = { type: 'findCategory', target: 'any', hintKey: 'shoe' };
const TWO_CUPS = { type: 'count', target: 'cup', count: 2 };

/** Three copies of the task, with the first prompt playing. */
function startRound(taskFields, profile = {}, roundFields = {}) {
  const task = createTask({ mode: 'explore', language: 'en', ...taskFields });
  const round = {
    ...createTestRound({ profile }),
    tasks: [task, task, task],
    cheerIndexes: [0, 1, 2],
  };
  return createRoundState({ ...round, ...roundFields }, false);
}

function dispatchEvent(state, type, fields = {}) {
  return reduceRound(state, { type, ...fields });
}

function endCue(state) {
  return dispatchEvent(state, 'cueEnded', { cue: state.cue });
}

function spotResult(state, result) {
  return dispatchEvent(dispatchEvent(state, 'captureRequested'), 'frameRecognized', { result });
}

function spotItems(state, vocabKeys, fields = {}) {
  return spotResult(state, createAnalysis(vocabKeys, fields));
}

function finishTask(state, vocabKey) {
  return endCue(dispatchEvent(endCue(spotItems(state, [vocabKey])), 'sayBackEnded'));
}

function getSpokenText(state) {
  return state.cue.utterance.lines.map(({ text }) => text).join(' ');
}

describe('script', () => {
  test("introduces a mystery with the clue of the child's level", () => {
    const round = createTestRound({ mode: 'mystery', profile: { speechLevel: 'phrases' } });

    const { lines } = createRoundState(round, false).cue.utterance;

    expect(lines.map(({ id }) => id)).toEqual([
      'shared.mysteryIntro',
      `clue.${round.tasks[0].target}.phrases`,
    ]);
  });

  test.each([
    ['firstWords', "That's a ball! Your turn. Ball!"],
    ['phrases', "That's a ball! Your turn. Roll the ball!"],
    ['sentences', "That's a ball! Your turn. I can roll the ball!"],
  ])('models the word at level %s', (speechLevel, expectedText) => {
    expect(getSpokenText(spotItems(startRound(BALL, { speechLevel }), ['ball']))).toBe(
      expectedText,
    );
  });

  test('expands a first word that the child has said', () => {
    const listening = endCue(spotItems(startRound(BALL), ['ball']));

    expect(getSpokenText(dispatchEvent(listening, 'sayBackConfirmed'))).toBe(
      'Ball! Roll the ball! Hooray!',
    );
  });

  test('cheers after a timeout too', () => {
    const listening = endCue(spotItems(startRound(BALL), ['ball']));

    expect(getSpokenText(dispatchEvent(listening, 'sayBackEnded'))).toBe('Ball! Hooray!');
  });

  test('names a mismatch and repeats the prompt', () => {
    expect(getSpokenText(spotItems(startRound(BALL), ['cup']))).toBe(
      "That's a cup! A ball! Where's the ball?",
    );
  });

  test('says that a hazard is for grown-ups', () => {
    expect(getSpokenText(spotItems(startRound(BALL), ['knife']))).toContain(
      "That's a knife! That's for grown-ups.",
    );
  });

  test('asks to touch a face part in place of naming it', () => {
    const state = spotItems(startRound({ type: 'findItem', target: 'nose' }), [], {
      bodyRegion: 'face',
    });

    expect(getSpokenText(state)).toBe('I see you! Touch your nose! Your turn. Nose!');
  });
});

describe('misses', () => {
  test('adds the hint at the first miss and "We found it!" at the second', () => {
    const oneMiss = spotItems(startRound(BALL), []);
    const states = [startRound(BALL), oneMiss, spotItems(oneMiss, ['cup'])];

    expect(states.map((state) => [isHintShown(state), canAdultConfirm(state)])).toEqual([
      [false, false],
      [true, false],
      [true, true],
    ]);
  });

  test('logs no attempt when nothing is recognized', () => {
    expect(spotItems(startRound(BALL), []).attempts).toEqual([]);
  });

  test.each([
    ['tooDark', "Too dark! Let's try again."],
    ['blurry', "Too dark! Let's try again. Hold still!"],
  ])('a %s frame is neither a miss nor an attempt', (status, expectedText) => {
    const state = spotResult(startRound(BALL), { status });

    expect([getSpokenText(state), state.progress.missCount, state.attempts]).toEqual([
      expectedText,
      0,
      [],
    ]);
  });

  test('asks for another item once, then counts the repeated one', () => {
    const repeated = spotItems(finishTask(startRound(EXPLORE), 'sock'), ['sock']);

    expect(getSpokenText(repeated)).toBe('The sock again! What else?');
    expect(spotItems(repeated, ['sock']).phase).toBe('naming');
  });
});

describe('the adult', () => {
  test('cannot confirm before the second miss', () => {
    expect(dispatchEvent(startRound(BALL), 'adultConfirmed').phase).toBe('searching');
  });

  test('confirms a named target directly', () => {
    const state = dispatchEvent(startRound({ ...BALL, needsAdult: true }), 'adultConfirmed');

    expect(state.attempts).toMatchObject([
      { vocabKey: 'ball', correct: true, confirmedBy: 'adult' },
    ]);
  });

  test('cannot pick a hazard in an open task', () => {
    const picking = dispatchEvent(startRound({ ...EXPLORE, needsAdult: true }), 'adultConfirmed');

    expect(dispatchEvent(picking, 'itemPicked', { vocabKey: 'knife' }).phase).toBe('picking');
  });

  test.each([
    ['match', 'ball'],
    ['mismatch', 'cup'],
  ])('retracts a %s with "Not that" and may then confirm', (_, vocabKey) => {
    const state = dispatchEvent(spotItems(startRound(BALL), [vocabKey]), 'nameRejected');

    expect(state).toMatchObject({ phase: 'searching', attempts: [{ isRetracted: true }] });
    expect(canAdultConfirm(state)).toBe(true);
  });
});

describe('counting', () => {
  test('speaks the number of a tapped dot', () => {
    expect(getSpokenText(dispatchEvent(startRound(TWO_CUPS), 'dotCounted', { dotIndex: 1 }))).toBe(
      'Two!',
    );
  });

  test('ends with the total once every dot is counted', () => {
    const counting = spotItems(startRound(TWO_CUPS), ['cup'], { instanceCount: 2 });
    const oneCounted = endCue(dispatchEvent(counting, 'dotCounted', { dotIndex: 0 }));

    const state = endCue(dispatchEvent(oneCounted, 'dotCounted', { dotIndex: 1 }));

    expect(getSpokenText(state)).toBe('Two cups! Your turn. Two cups!');
  });

  test('does not state the number seen', () => {
    const state = spotItems(startRound(TWO_CUPS), ['cup'], { instanceCount: 4 });

    expect(state.cue.utterance.lines.map(({ id }) => id)).toEqual([
      'shared.soMany',
      'count.showJust.2',
    ]);
  });
});

describe('language switch', () => {
  test('speaks the open task again in the new language', () => {
    const { cue } = dispatchEvent(startRound(BALL), 'languageChanged', { language: 'es' });

    expect(cue.utterance).toMatchObject({
      language: 'es',
      lines: [{ id: 'word.ball.prompt.firstWords' }],
    });
  });

  test('lets a say-back finish in its own language', () => {
    const listening = dispatchEvent(
      endCue(spotItems(startRound(BALL), ['ball'])),
      'languageChanged',
      {
        language: 'es',
      },
    );
    const cheering = dispatchEvent(listening, 'sayBackEnded');

    expect([cheering, endCue(cheering)].map(({ cue }) => cue.utterance.language)).toEqual([
      'en',
      'es',
    ]);
  });

  test('applies to a task that "Not that" reopens', () => {
    const naming = dispatchEvent(spotItems(startRound(BALL), ['ball']), 'languageChanged', {
      language: 'es',
    });

    expect(dispatchEvent(naming, 'nameRejected').cue.utterance.language).toBe('es');
  });

  test('replaces a letter that the new language does not offer', () => {
    const state = dispatchEvent(
      startRound({ type: 'letter', target: 'B', hintKey: 'ball' }),
      'languageChanged',
      { language: 'ko' },
    );
    const koreanLetters = listLetterOptions(state.profile, 'ko').map(({ letter }) => letter);

    expect(koreanLetters).toContain(getCurrentTask(state).target);
  });

  test("keeps the rotation of Shuffle's later tasks", () => {
    const state = dispatchEvent(
      startRound(BALL, {}, { rotatesLanguages: true }),
      'languageChanged',
      {
        language: 'fr',
      },
    );

    expect(state.tasks.map(({ language }) => language)).toEqual(['fr', 'en', 'en']);
  });
});

describe('late events', () => {
  test('ignores the end of a replaced cue', () => {
    const prompting = startRound(BALL);

    expect(
      dispatchEvent(spotItems(prompting, ['ball']), 'cueEnded', { cue: prompting.cue }).phase,
    ).toBe('naming');
  });

  test('ignores a result that arrives after a pause', () => {
    const paused = dispatchEvent(dispatchEvent(startRound(BALL), 'captureRequested'), 'paused');

    expect(
      dispatchEvent(paused, 'frameRecognized', { result: createAnalysis(['ball']) }).attempts,
    ).toEqual([]);
  });
});

test('records a skipped target without finishing its task', () => {
  const state = dispatchEvent(startRound(BALL), 'taskSkipped');

  expect(getSessionProgress(state)).toEqual({
    languages: ['en'],
    tasksDone: 0,
    skippedTargetKeys: ['ball'],
  });
});
