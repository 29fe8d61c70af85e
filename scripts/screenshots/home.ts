import { NO_ENTITLEMENT } from '@/dev/fakeBilling';
import { createSampleProfile, createSampleProfiles } from '@/dev/sample-data';
import { pressControl } from '@/e2e/page-steps';
import type { Scenario } from '@/scripts/screenshots/scenario';

const data = { profiles: [createSampleProfile()] };
const notEntitledOptions = {
  data,
  billing: { entitlement: NO_ENTITLEMENT },
};

export const SCENARIOS: Scenario[] = [
  { name: 'home-main', isMainScreen: true, options: { data } },
  {
    name: 'home-widest-name',
    isMainScreen: true,
    options: { data: { profiles: [createSampleProfile({ name: '뷁'.repeat(20) })] } },
  },
  {
    name: 'home-muted-camera-denied',
    options: { data: { ...data, settings: { soundOn: false } }, camera: { permission: 'denied' } },
  },
  { name: 'home-locked', options: notEntitledOptions },
  {
    name: 'home-ask-grown-up',
    options: notEntitledOptions,
    reachState: (page) => pressControl(page, 'tile-colors'),
  },
  {
    name: 'home-players',
    options: { data: { profiles: createSampleProfiles(3) } },
    reachState: (page) => pressControl(page, 'switch-player'),
  },
  {
    name: 'home-lock-hold',
    options: { data },
    async reachState(page) {
      await page.getByTestId('parent-lock').hover({ force: true });
      await page.mouse.down();
    },
  },
];
