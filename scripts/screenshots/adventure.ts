import type { Page } from 'playwright-core';

import { STORIES } from '@/content/adventures';
import type { Mode } from '@/content/enums';
import { VOCABULARY } from '@/content/vocabulary';
import { createSampleFind, createSampleProfile } from '@/dev/sample-data';
import type { Scene } from '@/dev/scripted-vision';
import type { StandInOptions } from '@/dev/stand-ins/stand-ins';
import { finishTask, pressControl, spotScenes, waitForControl } from '@/e2e/page-steps';
import type { Scenario } from '@/scripts/screenshots/scenario';
import type { ChildProfile } from '@/services/storage/records';

/** Holds a phase that ends with Kiko's utterance. */
const LONG_LINE_DURATION_MS = 15_000;

const STICKER_LANDING_MS = 1000;

type Setup = Omit<Scenario, 'name' | 'options'> & {
  mode?: Mode;
  /** Every other word is excluded, so that the mode requests this one. */
  targetKey?: string;
  profile?: Partial<ChildProfile>;
  options?: StandInOptions;
  /** Stops after the tile, before the safety card is passed. */
  isBeforeFirstTask?: boolean;
};

function createScenario(name: string, setup: Setup): Scenario {
  const { mode = 'explore', targetKey, options } = setup;
  const otherKeys = VOCABULARY.map(({ key }) => key).filter((key) => key !== targetKey);
  const profile = createSampleProfile({
    excludedWordKeys: targetKey ? otherKeys : [],
    ...setup.profile,
  });

  return {
    name: `adventure-${name}`,
    isMainScreen: setup.isMainScreen,
    options: {
      ...options,
      data: { profiles: [profile], finds: [createSampleFind()], ...options?.data },
    },
    async reachState(page) {
      await pressControl(page, `tile-${mode}`);
      if (mode === 'stories') await pressControl(page, 'story-card-picnic');
      await waitForControl(page, 'adventure-screen');
      if (!setup.isBeforeFirstTask) await pressControl(page, 'continue-button');
      await setup.reachState?.(page);
    },
  };
}

async function startSayBack(page: Page, scene: Scene): Promise<void> {
  await spotScenes(page, scene);
  await waitForControl(page, 'said-button');
}

function holdUtterances(page: Page): Promise<void> {
  return page.evaluate((durationMs) => {
    window.standIns.audioOutput.lineDurationMs = durationMs;
  }, LONG_LINE_DURATION_MS);
}

async function countDotsShown(page: Page): Promise<number> {
  await waitForControl(page, 'count-dot-1');
  return page.getByTestId(/^count-dot-/).count();
}

const SLOW_AUDIO: StandInOptions = { audio: { lineDurationMs: LONG_LINE_DURATION_MS } };
const LONG_SAY_BACK: Partial<ChildProfile> = { sayBackTimeoutSeconds: 15 };
const SENTENCES: Partial<ChildProfile> = { ...LONG_SAY_BACK, speechLevel: 'sentences', age: 6 };

const SETUPS: Record<string, Setup> = {
  safety: { isMainScreen: true, isBeforeFirstTask: true, options: SLOW_AUDIO },
  'camera-denied': {
    isMainScreen: true,
    mode: 'colors',
    isBeforeFirstTask: true,
    options: { camera: { permission: 'denied' } },
  },
  'camera-failed': { options: { camera: { fault: 'previewError' } } },
  'model-failed': { isBeforeFirstTask: true, options: { modelFault: 'load' } },
  'first-task': { isMainScreen: true, options: { data: { finds: [] } } },
  colors: { isMainScreen: true, mode: 'colors', targetKey: 'red' },
  clothes: { isMainScreen: true, mode: 'clothes' },
  furniture: { isMainScreen: true, mode: 'furniture' },
  body: { isMainScreen: true, mode: 'body', targetKey: 'nose' },
  mystery: { isMainScreen: true, mode: 'mystery', targetKey: 'teddy', profile: SENTENCES },
  'mystery-hint': {
    mode: 'mystery',
    targetKey: 'teddy',
    reachState: (page) => spotScenes(page, {}),
  },
  numbers: {
    isMainScreen: true,
    mode: 'numbers',
    targetKey: 'shoe',
    profile: SENTENCES,
    options: { seed: 8 },
  },
  'numbers-too-many': {
    mode: 'numbers',
    targetKey: 'cup',
    options: { seed: 2 },
    reachState: (page) => spotScenes(page, { itemKey: 'cup', count: 4 }),
  },
  'numbers-counting': {
    isMainScreen: true,
    mode: 'numbers',
    targetKey: 'shoe',
    profile: SENTENCES,
    options: { seed: 8 },
    async reachState(page) {
      await spotScenes(page, { itemKey: 'shoe', count: await countDotsShown(page) });
      await waitForControl(page, 'word-card');
      await holdUtterances(page);
      await pressControl(page, 'count-dot-1');
    },
  },
  letters: { isMainScreen: true, mode: 'letters' },
  shuffle: {
    isMainScreen: true,
    mode: 'shuffle',
    async reachState(page) {
      await pressControl(page, 'skip-button');
    },
  },
  'story-opening': { isMainScreen: true, mode: 'stories', options: SLOW_AUDIO },
  'story-step': { mode: 'stories', reachState: (page) => waitForControl(page, 'spot-button') },
  'story-ending': {
    mode: 'stories',
    async reachState(page) {
      for (const itemKey of STORIES.picnic.stepKeys) await finishTask(page, itemKey);
      await holdUtterances(page);
      await waitForControl(page, 'confetti');
    },
  },
  recognizing: {
    options: { camera: { fault: 'hang' } },
    reachState: (page) => spotScenes(page, {}),
  },
  mismatch: { mode: 'clothes', reachState: (page) => spotScenes(page, { itemKey: 'cup' }) },
  'second-miss': {
    isMainScreen: true,
    mode: 'clothes',
    reachState: (page) => spotScenes(page, {}, { itemKey: 'knife' }),
  },
  unrecognized: { reachState: (page) => spotScenes(page, {}) },
  'too-dark': { reachState: (page) => spotScenes(page, { quality: 'dark' }) },
  'repeated-muted': {
    options: { data: { settings: { soundOn: false } } },
    async reachState(page) {
      await finishTask(page, 'sock');
      await spotScenes(page, { itemKey: 'sock' });
    },
  },
  picker: {
    isMainScreen: true,
    async reachState(page) {
      await spotScenes(page, {}, {});
      await pressControl(page, 'found-button');
    },
  },
  naming: {
    mode: 'body',
    targetKey: 'nose',
    options: SLOW_AUDIO,
    reachState: (page) => spotScenes(page, { bodyRegion: 'face' }),
  },
  'say-back': {
    isMainScreen: true,
    profile: LONG_SAY_BACK,
    options: { microphone: { levelDb: -30 } },
    async reachState(page) {
      await finishTask(page, 'banana');
      await startSayBack(page, { itemKey: 'teddy' });
    },
  },
  'say-back-sentence': {
    isMainScreen: true,
    profile: SENTENCES,
    reachState: (page) => startSayBack(page, { itemKey: 'strawberry' }),
  },
  'say-back-no-microphone': {
    profile: { ...LONG_SAY_BACK, languages: ['en'] },
    options: { microphone: { permission: 'denied' } },
    reachState: (page) => startSayBack(page, { itemKey: 'cup' }),
  },
  cheer: {
    isMainScreen: true,
    async reachState(page) {
      await startSayBack(page, { itemKey: 'teddy' });
      await holdUtterances(page);
      await pressControl(page, 'said-button');
      await page.waitForTimeout(STICKER_LANDING_MS);
    },
  },
  leave: { reachState: (page) => pressControl(page, 'leave-button') },
};

export const SCENARIOS: Scenario[] = Object.entries(SETUPS).map(([name, setup]) =>
  createScenario(name, setup),
);
