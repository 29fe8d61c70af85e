import { createUtterance, type LineId } from '@/content/lines';
import { getCyclicValue } from '@/game/random';
import type { Round } from '@/game/round/create-round';
import {
  findCurrentMatch,
  getCurrentTask,
  getPromptLineId,
  isHintShown,
  type Attempt,
  type Cue,
  type Phase,
  type RoundState,
  type TaskProgress,
} from '@/game/round/round-state';
import {
  getHintLineIds,
  getInvitationLineIds,
  getNamingLineIds,
  getResponseLineIds,
  getWordLineId,
} from '@/game/round/script';
import type { SoundEffect } from '@/services/types';

const INITIAL_PROGRESS: TaskProgress = {
  missCount: 0,
  wasNameRejected: false,
  feedback: null,
  repeatedKeys: [],
  countedDotIndexes: [],
};

/** In the language of the current task. */
export function createTaskCue(
  state: RoundState,
  lineIds: LineId[],
  soundEffect?: SoundEffect,
): Cue {
  return { utterance: createUtterance(getCurrentTask(state).language, lineIds), soundEffect };
}

export function updateProgress(state: RoundState, changes: Partial<TaskProgress>): RoundState {
  return { ...state, progress: { ...state.progress, ...changes } };
}

export function updateLastAttempt(state: RoundState, changes: Partial<Attempt>): RoundState {
  const lastIndex = state.attempts.length - 1;
  const attempts = state.attempts.map((attempt, index) =>
    index === lastIndex ? { ...attempt, ...changes } : attempt,
  );
  return { ...state, attempts };
}

export function getCurrentMatch(state: RoundState): Attempt {
  const match = findCurrentMatch(state);
  if (!match) throw new Error(`Phase "${state.phase}" has no match for task ${state.taskIndex}.`);
  return match;
}

/** For the phases in which Kiko speaks one line outside a task, in the language on the flag. */
function enterNarration(state: RoundState, phase: Phase, lineId: LineId): RoundState {
  return { ...state, phase, cue: { utterance: createUtterance(state.language, [lineId]) } };
}

export function enterSafety(state: RoundState): RoundState {
  return enterNarration(state, 'safety', 'shared.safetyIntro');
}

/** Opens the story, if the round is one, and otherwise the first task. */
export function enterOpening(state: RoundState): RoundState {
  if (state.storyKey === null) return startTask(state, 0);
  return enterNarration(state, 'storyOpening', `story.${state.storyKey}.opening`);
}

export function enterEnding(state: RoundState): RoundState {
  if (state.storyKey === null) return { ...state, phase: 'completed', cue: null };
  return enterNarration(state, 'storyEnding', `story.${state.storyKey}.ending`);
}

/** Speaks `leadInIds` and then the open task's prompt. */
export function enterSearch(state: RoundState, leadInIds: LineId[] = []): RoundState {
  const hintIds = isHintShown(state) ? getHintLineIds(getCurrentTask(state)) : [];
  const cue = createTaskCue(state, [...leadInIds, getPromptLineId(state), ...hintIds]);
  return { ...state, phase: 'searching', cue };
}

export function startTask(
  state: RoundState,
  taskIndex: number,
  leadInIds: LineId[] = [],
): RoundState {
  const task = state.tasks[taskIndex];
  if (!task) return enterEnding(state);
  const nextState = { ...state, taskIndex, language: task.language, progress: INITIAL_PROGRESS };
  const isIntroduced = task.type === 'clue';
  return enterSearch(nextState, isIntroduced ? [...leadInIds, 'shared.mysteryIntro'] : leadInIds);
}

/** Invites the child again, without naming the word first. */
export function enterInvitation(state: RoundState): RoundState {
  const { task, vocabKey } = getCurrentMatch(state);
  const lineIds = getInvitationLineIds(task, vocabKey, state.profile.speechLevel);
  return { ...state, phase: 'naming', cue: createTaskCue(state, lineIds) };
}

export function enterNaming(state: RoundState): RoundState {
  const { task, vocabKey } = getCurrentMatch(state);
  const lineIds = [
    ...getNamingLineIds(task, vocabKey),
    ...getInvitationLineIds(task, vocabKey, state.profile.speechLevel),
  ];
  return { ...state, phase: 'naming', cue: createTaskCue(state, lineIds, 'chime') };
}

export function enterCheer(state: RoundState): RoundState {
  const { task, vocabKey, saidAloud } = getCurrentMatch(state);
  const lineIds: LineId[] = [
    ...getResponseLineIds(task, vocabKey, state.profile.speechLevel, saidAloud),
    `cheer.${getCyclicValue(state.cheerIndexes, state.taskIndex)}`,
  ];
  return { ...state, phase: 'cheering', cue: createTaskCue(state, lineIds, 'pop') };
}

export function enterStoryScene(state: RoundState): RoundState {
  const { task, vocabKey } = getCurrentMatch(state);
  const cue = createTaskCue(state, [getWordLineId(task, vocabKey)]);
  return { ...state, phase: 'storyScene', cue };
}

export function createRoundState(round: Round, showsSafetyCard: boolean): RoundState {
  const state: RoundState = {
    ...round,
    phase: 'safety',
    taskIndex: 0,
    language: round.tasks[0]?.language ?? round.profile.activeLanguage,
    cue: null,
    progress: INITIAL_PROGRESS,
    attempts: [],
    skippedTaskIndexes: [],
  };
  return showsSafetyCard ? enterSafety(state) : enterOpening(state);
}
