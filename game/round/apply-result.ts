import { getVocabItem } from '@/content/vocabulary';
import { evaluateTask } from '@/game/round/evaluate-task';
import {
  getCurrentTask,
  listMatches,
  type Attempt,
  type RoundState,
} from '@/game/round/round-state';
import {
  getFeedbackLineIds,
  getHintLineIds,
  getRequestLineId,
  type Feedback,
} from '@/game/round/script';
import { createTaskCue, enterNaming, updateProgress } from '@/game/round/transitions';
import { isOpenTask } from '@/game/tasks/task';
import type { RecognitionResult } from '@/recognition/types';

function appendAttempt(
  state: RoundState,
  fields: Pick<Attempt, 'vocabKey' | 'correct' | 'confirmedBy'>,
): RoundState {
  const { taskIndex } = state;
  const task = getCurrentTask(state);
  const attempt = { ...fields, taskIndex, task, saidAloud: false, isRetracted: false };
  return { ...state, attempts: [...state.attempts, attempt] };
}

export function applyMatch(
  state: RoundState,
  vocabKey: string,
  confirmedBy: Attempt['confirmedBy'],
): RoundState {
  const matchedState = updateProgress(
    appendAttempt(state, { vocabKey, correct: true, confirmedBy }),
    { feedback: null, countedDotIndexes: [] },
  );
  if (getCurrentTask(state).type !== 'count') return enterNaming(matchedState);
  const cue = createTaskCue(state, ['shared.countWithMe'], 'chime');
  return { ...matchedState, phase: 'counting', cue };
}

/** Reopens the task without counting a miss. */
export function applyRetry(state: RoundState, feedback: Feedback): RoundState {
  const cue = createTaskCue(state, getFeedbackLineIds(getCurrentTask(state), feedback));
  return { ...updateProgress(state, { feedback }), phase: 'searching', cue };
}

function applyMiss(state: RoundState, feedback: Feedback): RoundState {
  const task = getCurrentTask(state);
  const missCount = state.progress.missCount + 1;
  // "Show me just two" already states the task.
  const requestIds =
    feedback.kind === 'tooMany' ? [] : [getRequestLineId(task, state.profile.speechLevel)];
  const hintIds = missCount === 1 ? getHintLineIds(task) : [];
  const cue = createTaskCue(state, [
    ...getFeedbackLineIds(task, feedback),
    ...requestIds,
    ...hintIds,
  ]);
  return { ...updateProgress(state, { feedback, missCount }), phase: 'searching', cue };
}

/** A general word such as "clothes" may be a different object each time. */
function isFirstRepetition(state: RoundState, vocabKey: string): boolean {
  return (
    isOpenTask(getCurrentTask(state)) &&
    !getVocabItem(vocabKey).isGeneral &&
    !state.progress.repeatedKeys.includes(vocabKey) &&
    listMatches(state).some((match) => match.vocabKey === vocabKey)
  );
}

export function applyResult(state: RoundState, result: RecognitionResult): RoundState {
  const evaluation = evaluateTask(getCurrentTask(state), result);
  if (!('vocabKey' in evaluation)) {
    const feedback = { kind: evaluation.outcome };
    return feedback.kind === 'unrecognized'
      ? applyMiss(state, feedback)
      : applyRetry(state, feedback);
  }

  const { outcome, vocabKey } = evaluation;
  if (outcome !== 'match') {
    const loggedState = appendAttempt(state, {
      vocabKey,
      correct: false,
      confirmedBy: 'recognizer',
    });
    return applyMiss(loggedState, { kind: outcome, vocabKey });
  }
  if (isFirstRepetition(state, vocabKey)) {
    const repeatedKeys = [...state.progress.repeatedKeys, vocabKey];
    return applyRetry(updateProgress(state, { repeatedKeys }), { kind: 'repeated', vocabKey });
  }
  return applyMatch(state, vocabKey, 'recognizer');
}
