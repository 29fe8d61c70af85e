import type { Page } from 'playwright-core';

import { type Category, LANGUAGES } from '@/content/enums';
import { VOCABULARY } from '@/content/vocabulary';
import { createSampleFind, createSampleProfile } from '@/dev/sample-data';
import { pressControl, waitForControl } from '@/e2e/page-steps';
import type { Scenario } from '@/scripts/screenshots/scenario';

const EARNED_KEYS = [
  ...['ball', 'teddy', 'cup', 'banana', 'toyCar', 'nose', 'hand', 'ear', 'hair'],
  ...VOCABULARY.filter(({ category }) => category === 'color').map(({ key }) => key),
];
const PROFILES = [createSampleProfile()];
const FINDS = LANGUAGES.flatMap((language) => [
  ...EARNED_KEYS.map((vocabKey, index) =>
    createSampleFind({ vocabKey, language, saidAloud: index % 2 === 0 }),
  ),
  createSampleFind({ vocabKey: 'cup', language, mode: 'numbers', count: 2 }),
]);
const OPTIONS = { data: { profiles: PROFILES, finds: FINDS } };

async function openCategory(page: Page, category: Category): Promise<void> {
  await pressControl(page, 'open-sticker-book');
  await pressControl(page, `category-tab-${category}`);
  await waitForControl(page, 'sticker-book-list');
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'sticker-book-things',
    isMainScreen: true,
    options: OPTIONS,
    reachState: (page) => openCategory(page, 'object'),
  },
  { name: 'sticker-book-body', options: OPTIONS, reachState: (page) => openCategory(page, 'body') },
  {
    name: 'sticker-book-numbers',
    options: OPTIONS,
    reachState: (page) => openCategory(page, 'number'),
  },
  {
    name: 'sticker-book-complete-page',
    options: OPTIONS,
    reachState: (page) => openCategory(page, 'color'),
  },
  {
    name: 'sticker-book-empty',
    options: { data: { profiles: PROFILES } },
    reachState: (page) => openCategory(page, 'object'),
  },
  {
    name: 'sticker-book-loading',
    options: OPTIONS,
    async reachState(page) {
      await page.evaluate(
        'window.standIns.keyValueStore.faults.waitBeforeCall = () => new Promise(() => {}); undefined',
      );
      await pressControl(page, 'open-sticker-book');
      await waitForControl(page, 'sticker-book-loading');
    },
  },
  {
    name: 'sticker-book-failed',
    options: OPTIONS,
    async reachState(page) {
      await page.evaluate('window.standIns.keyValueStore.faults.failReads = true');
      await pressControl(page, 'open-sticker-book');
      await waitForControl(page, 'sticker-book-failed');
    },
  },
];
