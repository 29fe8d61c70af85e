import { unique } from 'remeda';

import type { Language } from '@/content/enums';
import { createUtterance } from '@/content/lines';
import { getNumberItem, getVocabItem } from '@/content/vocabulary';
import { applyMatch, applyResult, applyRetry } from '@/game/round/apply-result';
import { changeLanguage } from '@/game/round/change-language';
import {
  canAdultConfirm,
  canRejectName,
  findNextDotIndex,
  getCurrentTask,
  isRoundOver,
  isSearchPhase,
  type RoundEvent,
  type RoundState,
} from '@/game/round/round-state';
import { getWordLineId } from '@/game/round/script';
import {
  createTaskCue,
  enterCheer,
  enterInvitation,
  enterNaming,
  enterOpening,
  enterSearch,
  enterStoryScene,
  getCurrentMatch,
  startTask,
  updateLastAttempt,
  updateProgress,
} from '@/game/round/transitions';
import { isOpenTask, isValidAnswer } from '@/game/tasks/task';

/** Leaves a card or scene that needs no answer. */
function continueRound(state: RoundState): RoundState {
  switch (state.phase) {
    case 'safety':
      return enterOpening(state);
    case 'storyOpening':
      return startTask(state, 0);
    case 'storyScene':
      return startTask(state, state.taskIndex + 1);
    case 'storyEnding':
      return { ...state, phase: 'completed', cue: null };
    default:
      return state;
  }
}

function endCue(state: RoundState): RoundState {
  const silentState = { ...state, cue: null };
  switch (state.phase) {
    case 'counting':
      return findNextDotIndex(state) === undefined ? enterNaming(state) : silentState;
    case 'naming':
      return { ...silentState, phase: 'listening' };
    case 'cheering':
      return state.storyKey === null
        ? startTask(state, state.taskIndex + 1)
        : enterStoryScene(state);
    default:
      return continueRound(silentState);
  }
}

/** A capture or say-back cannot be resumed halfway, so the round returns to just before it. */
function pauseRound(state: RoundState): RoundState {
  if (isSearchPhase(state.phase)) return enterSearch(state);
  if (state.phase !== 'listening') return state;
  return getCurrentMatch(state).saidAloud ? enterCheer(state) : enterInvitation(state);
}

function confirmByAdult(state: RoundState): RoundState {
  const task = getCurrentTask(state);
  if (isOpenTask(task)) return { ...state, phase: 'picking', cue: null };
  return applyMatch(state, task.target, 'adult');
}

function rejectName(state: RoundState): RoundState {
  const retractedState = updateLastAttempt(state, { isRetracted: true });
  const reopenedState = updateProgress(retractedState, {
    wasNameRejected: true,
    feedback: null,
    countedDotIndexes: [],
  });
  // The flag may have changed during the say-back, and the reopened task is the next prompt.
  const hasLanguageChanged = state.language !== getCurrentTask(state).language;
  const searchState = enterSearch(reopenedState);
  return hasLanguageChanged ? changeLanguage(searchState, state.language) : searchState;
}

function countDot(state: RoundState, dotIndex: number): RoundState {
  if (dotIndex >= (getCurrentTask(state).count ?? 0)) return state;
  const countedDotIndexes = unique([...state.progress.countedDotIndexes, dotIndex]);
  const cue = createTaskCue(state, [`word.${getNumberItem(dotIndex + 1).key}.word`]);
  return { ...updateProgress(state, { countedDotIndexes }), cue };
}

/** Returns to `naming`, which closes the microphone, so Kiko's voice never counts as the child's. */
function replayWord(state: RoundState, language: Language): RoundState {
  const { task, vocabKey } = getCurrentMatch(state);
  const utterance = createUtterance(language, [getWordLineId(task, vocabKey)]);
  return { ...state, phase: 'naming', cue: { utterance } };
}

function skipTask(state: RoundState): RoundState {
  const skippedTaskIndexes = [...state.skippedTaskIndexes, state.taskIndex];
  return startTask({ ...state, skippedTaskIndexes }, state.taskIndex + 1, ['shared.nextTask']);
}

/** An event that does not belong to the current phase returns the same state. */
export function reduceRound(state: RoundState, event: RoundEvent): RoundState {
  const { phase } = state;
  if (isRoundOver(phase)) return state;

  switch (event.type) {
    case 'cueEnded':
      return event.cue === state.cue ? endCue(state) : state;
    case 'continued':
      return continueRound(state);
    case 'promptReplayed':
      return phase === 'searching' ? enterSearch(state) : state;
    case 'captureRequested':
      if (phase !== 'searching') return state;
      return { ...updateProgress(state, { feedback: null }), phase: 'recognizing', cue: null };
    case 'frameRecognized':
      return phase === 'recognizing' ? applyResult(state, event.result) : state;
    case 'captureFailed':
      return phase === 'recognizing' ? applyRetry(state, { kind: 'captureFailed' }) : state;
    case 'adultConfirmed':
      return isSearchPhase(phase) && canAdultConfirm(state) ? confirmByAdult(state) : state;
    case 'itemPicked':
      return phase === 'picking' &&
        isValidAnswer(getCurrentTask(state), getVocabItem(event.vocabKey))
        ? applyMatch(state, event.vocabKey, 'adult')
        : state;
    case 'pickerClosed':
      return phase === 'picking' ? enterSearch(state) : state;
    case 'nameRejected':
      return canRejectName(state) ? rejectName(state) : state;
    case 'dotCounted':
      return phase === 'searching' || phase === 'counting'
        ? countDot(state, event.dotIndex)
        : state;
    case 'wordReplayed':
      return phase === 'naming' || phase === 'listening'
        ? replayWord(state, event.language)
        : state;
    case 'voiceDetected':
      return phase === 'listening' ? updateLastAttempt(state, { saidAloud: true }) : state;
    case 'sayBackConfirmed':
      return phase === 'listening'
        ? enterCheer(updateLastAttempt(state, { saidAloud: true }))
        : state;
    case 'sayBackEnded':
      return phase === 'listening' ? enterCheer(state) : state;
    case 'taskSkipped':
      return isSearchPhase(phase) ? skipTask(state) : state;
    case 'languageChanged':
      return changeLanguage(state, event.language);
    case 'paused':
      return pauseRound(state);
    case 'abandoned':
      // Every task is over once a story's ending plays, so leaving then abandons nothing.
      return { ...state, phase: phase === 'storyEnding' ? 'completed' : 'abandoned', cue: null };
  }
}
