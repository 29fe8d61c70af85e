import { createSampleProfile } from '@/dev/sample-data';
import { pressControl, waitForControl } from '@/e2e/page-steps';
import type { Scenario } from '@/scripts/screenshots/scenario';

const data = { profiles: [createSampleProfile()] };

export const SCENARIOS: Scenario[] = [
  { name: 'root-unreadable-data', options: { data, storeFaults: { failReads: true } } },
  {
    name: 'root-crash',
    options: { data },
    async reachState(page) {
      await page.evaluate(() => Object.assign(window.standIns.system, { setKeepAwake: null }));
      await pressControl(page, 'tile-explore');
      await waitForControl(page, 'crash-view');
    },
  },
];
