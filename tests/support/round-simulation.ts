import { getVocabItem } from '@/content/vocabulary';
import { createSampleProfile } from '@/dev/sample-data';
import { createSeededRandom } from '@/dev/stand-ins/seeded-random';
import { createRound, type RoundOptions } from '@/game/round/create-round';
import { reduceRound } from '@/game/round/reduce-round';
import { getCurrentTask, type RoundEvent, type RoundState } from '@/game/round/round-state';
import type { Task } from '@/game/tasks/task';
import type { FrameAnalysis } from '@/recognition/types';
import type { ChildProfile } from '@/services/storage/records';

export const NOW = new Date('2027-01-13T10:00:00Z');
const MAX_EVENT_COUNT = 500;

type TestRoundOptions = Partial<Omit<RoundOptions, 'profile'>> & {
  profile?: Partial<ChildProfile>;
  seed?: number;
};

/** An entitled Explore round of the sample child, without history. */
export function createTestRound({ profile, seed = 1, ...options }: TestRoundOptions = {}) {
  return createRound({
    mode: 'explore',
    isEntitled: true,
    history: { finds: [], sessions: [] },
    now: NOW,
    getRandom: createSeededRandom(seed),
    profile: createSampleProfile(profile),
    ...options,
  });
}

export function createAnalysis(
  vocabKeys: string[],
  fields: Partial<FrameAnalysis> = {},
): FrameAnalysis {
  const items = vocabKeys.map((vocabKey) => ({ vocabKey, score: 0.9 }));
  return {
    status: 'analyzed',
    items,
    colorKey: null,
    instanceCount: 0,
    bodyRegion: null,
    ...fields,
  };
}

/** What the recognizer reports when the camera points at the task's hint. */
function createAnswer(task: Task) {
  const { key, category, bodyRegion, labels } = getVocabItem(task.hintKey);
  if (category === 'color') return createAnalysis([], { colorKey: key });
  if (category === 'body') return createAnalysis([], { bodyRegion });
  return createAnalysis(labels.length > 0 ? [key] : [], { instanceCount: task.count ?? 0 });
}

function chooseEvent(state: RoundState, saysWords: boolean): RoundEvent {
  if (state.cue) return { type: 'cueEnded', cue: state.cue };
  switch (state.phase) {
    case 'searching':
      return { type: getCurrentTask(state).needsAdult ? 'adultConfirmed' : 'captureRequested' };
    case 'recognizing':
      return { type: 'frameRecognized', result: createAnswer(getCurrentTask(state)) };
    case 'counting':
      return { type: 'dotCounted', dotIndex: state.progress.countedDotIndexes.length };
    default:
      return { type: saysWords ? 'sayBackConfirmed' : 'sayBackEnded' };
  }
}

/**
 * Plays as a child who points the camera at each hint; the adult confirms only a task that needs
 * it from the start. Returns every line that Kiko spoke.
 */
export function playRound(initialState: RoundState, saysWords = true) {
  const spokenLines = [];
  let state = initialState;
  for (let eventCount = 0; state.phase !== 'completed'; eventCount++) {
    if (eventCount > MAX_EVENT_COUNT) {
      throw new Error(`Stuck in "${state.phase}" on ${JSON.stringify(getCurrentTask(state))}.`);
    }
    const { cue, taskIndex, phase } = state;
    spokenLines.push(
      ...(cue?.utterance.lines ?? []).map((line) => ({ ...line, taskIndex, phase })),
    );
    state = reduceRound(state, chooseEvent(state, saysWords));
  }
  return { state, spokenLines };
}
