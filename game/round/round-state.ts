import { range } from 'remeda';

import type { Language } from '@/content/enums';
import type { LineId } from '@/content/lines';
import type { Utterance } from '@/content/utterance';
import type { Round } from '@/game/round/create-round';
import { getRequestLineId, type Feedback } from '@/game/round/script';
import type { Task } from '@/game/tasks/task';
import type { RecognitionResult } from '@/recognition/types';
import type { Find } from '@/services/storage/records';
import type { SoundEffect } from '@/services/types';

const MISSES_BEFORE_HINT = 1;
const MISSES_BEFORE_ADULT_CONFIRM = 2;

/** docs/game.md draws the transitions. */
export type Phase =
  | 'safety'
  | 'storyOpening'
  | 'searching'
  | 'recognizing'
  | 'picking'
  | 'counting'
  | 'naming'
  | 'listening'
  | 'cheering'
  | 'storyScene'
  | 'storyEnding'
  | 'completed'
  | 'abandoned';

/** A request to speak. A new object is a new request, even with the same lines. */
export type Cue = { utterance: Utterance; soundEffect?: SoundEffect };

/** Becomes one Find. "Not that" retracts it, which removes the Find. */
export type Attempt = Pick<Find, 'vocabKey' | 'correct' | 'saidAloud' | 'confirmedBy'> & {
  taskIndex: number;
  /** As it was at the attempt, before any later language switch. */
  task: Task;
  isRetracted: boolean;
};

/** Reset at the start of each task. */
export type TaskProgress = {
  missCount: number;
  wasNameRejected: boolean;
  feedback: Feedback | null;
  /** Items that have had their "again" in this task, and now count. */
  repeatedKeys: string[];
  countedDotIndexes: number[];
};

export type RoundState = Round & {
  phase: Phase;
  taskIndex: number;
  /** The language on the flag. A say-back keeps the language of its own task. */
  language: Language;
  cue: Cue | null;
  progress: TaskProgress;
  /** Oldest first. An attempt keeps its index. */
  attempts: Attempt[];
  skippedTaskIndexes: number[];
};

export type RoundEvent =
  | { type: 'cueEnded'; cue: Cue }
  | { type: 'continued' }
  | { type: 'promptReplayed' }
  | { type: 'captureRequested' }
  | { type: 'frameRecognized'; result: RecognitionResult }
  | { type: 'captureFailed' }
  | { type: 'adultConfirmed' }
  | { type: 'itemPicked'; vocabKey: string }
  | { type: 'pickerClosed' }
  | { type: 'nameRejected' }
  | { type: 'dotCounted'; dotIndex: number }
  | { type: 'wordReplayed'; language: Language }
  | { type: 'voiceDetected' }
  | { type: 'sayBackConfirmed' }
  | { type: 'sayBackEnded' }
  | { type: 'taskSkipped' }
  | { type: 'languageChanged'; language: Language }
  | { type: 'paused' }
  | { type: 'abandoned' };

export function getCurrentTask({ tasks, taskIndex }: RoundState): Task {
  const task = tasks[taskIndex];
  if (!task) throw new RangeError(`taskIndex ${taskIndex} is outside ${tasks.length} tasks.`);
  return task;
}

/** One attempt per finished task, oldest first. */
export function listMatches({ attempts }: Pick<RoundState, 'attempts'>): Attempt[] {
  return attempts.filter(({ correct, isRetracted }) => correct && !isRetracted);
}

/** Undefined while the current task is open. */
export function findCurrentMatch(state: RoundState): Attempt | undefined {
  return listMatches(state).find(({ taskIndex }) => taskIndex === state.taskIndex);
}

/** The first dot that has not been counted. Undefined once all have, or in a task without dots. */
export function findNextDotIndex(state: RoundState): number | undefined {
  const dotIndexes = range(0, getCurrentTask(state).count ?? 0);
  return dotIndexes.find((index) => !state.progress.countedDotIndexes.includes(index));
}

export function isSearchPhase(phase: Phase): boolean {
  return phase === 'searching' || phase === 'recognizing';
}

export function isRoundOver(phase: Phase): boolean {
  return phase === 'completed' || phase === 'abandoned';
}

export function isHintShown(state: RoundState): boolean {
  return getCurrentTask(state).isSuggested || state.progress.missCount >= MISSES_BEFORE_HINT;
}

export function canAdultConfirm(state: RoundState): boolean {
  const { missCount, wasNameRejected } = state.progress;
  return (
    getCurrentTask(state).needsAdult || wasNameRejected || missCount >= MISSES_BEFORE_ADULT_CONFIRM
  );
}

/** True while Kiko's last name for an object is on screen and "Not that" can retract it. */
export function canRejectName({ phase, progress }: RoundState): boolean {
  const kind = progress.feedback?.kind;
  if (phase === 'searching') return kind === 'mismatch' || kind === 'hazard';
  return phase === 'counting' || phase === 'naming' || phase === 'listening';
}

/** The sentence on the prompt card. */
export function getPromptLineId(state: RoundState): LineId {
  return state.storyKey === null
    ? getRequestLineId(getCurrentTask(state), state.profile.speechLevel)
    : `story.${state.storyKey}.step.${state.taskIndex}`;
}
