import { createSampleProfile } from '@/dev/sample-data';
import {
  finishTask,
  pressControl,
  spotScenes,
  TAP_INTERVAL_MS,
  waitForControl,
} from '@/e2e/page-steps';
import type { Scenario } from '@/scripts/screenshots/scenario';

const TASK_COUNT = 5;
const FIVE_ITEM_KEYS = ['teddy', 'sock', 'banana', 'chair', 'cup'];

type Setup = { itemKeys: string[]; childName?: string; isMainScreen?: boolean };

/** Plays Explore: finds `itemKeys`, says each but the first, and skips the remaining tasks. */
function createScenario(
  name: string,
  { itemKeys, childName = 'Mia', isMainScreen }: Setup,
): Scenario {
  return {
    name: `reward-${name}`,
    isMainScreen,
    options: { data: { profiles: [createSampleProfile({ name: childName })] } },
    async reachState(page) {
      await pressControl(page, 'tile-explore');
      await pressControl(page, 'continue-button');

      for (const [index, itemKey] of itemKeys.entries()) {
        // Kiko asks for something else once before a repeat counts.
        if (itemKeys.indexOf(itemKey) < index) await spotScenes(page, { itemKey });
        await finishTask(page, itemKey, { isSaid: index > 0 });
      }
      for (let taskIndex = itemKeys.length; taskIndex < TASK_COUNT; taskIndex++) {
        await page.waitForTimeout(TAP_INTERVAL_MS);
        await pressControl(page, 'skip-button');
      }
      await waitForControl(page, 'reward-screen');
    },
  };
}

export const SCENARIOS: Scenario[] = [
  createScenario('five-stickers', { itemKeys: FIVE_ITEM_KEYS, isMainScreen: true }),
  createScenario('repeats', { itemKeys: ['cup', 'ball', 'cup', 'shoe'] }),
  createScenario('one-sticker', { itemKeys: ['cup'] }),
  createScenario('no-stickers', { itemKeys: [] }),
  createScenario('widest-name', {
    itemKeys: FIVE_ITEM_KEYS,
    childName: 'W'.repeat(20),
    isMainScreen: true,
  }),
];
