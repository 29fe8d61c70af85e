import { createSampleProfile } from '@/dev/sample-data';
import {
  pressControl,
  setScene,
  waitForControl,
  type Scenario,
} from '@/scripts/screenshots/scenario';

const TASK_COUNT = 5;
/** Longer than the window in which a second tap counts as part of a double tap. */
const TAP_INTERVAL_MS = 600;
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
        await setScene(page, { itemKey });
        // Kiko asks for something else once before a repeat counts.
        const tapCount = itemKeys.indexOf(itemKey) < index ? 2 : 1;
        for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
          await pressControl(page, 'spot-button');
          await page.waitForTimeout(TAP_INTERVAL_MS);
        }
        await waitForControl(page, 'said-button');
        if (index > 0) await pressControl(page, 'said-button');
        await page.getByTestId('word-card').waitFor({ state: 'detached' });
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
