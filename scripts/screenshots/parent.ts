import { addDays, subDays } from 'date-fns';
import type { Page } from 'playwright-core';

import { NO_ENTITLEMENT, YEARLY_ENTITLEMENT, type FakeBillingSwitches } from '@/dev/fakeBilling';
import { createSampleProfile } from '@/dev/sample-data';
import type { StandInOptions } from '@/dev/stand-ins/stand-ins';
import { answerGate, openGate, pressControl, waitForControl } from '@/e2e/page-steps';
import type { Scenario } from '@/scripts/screenshots/scenario';

const NEVER_MS = 600_000;
const data = { profiles: [createSampleProfile()] };
const UNSUBSCRIBED: StandInOptions = { data, billing: { entitlement: NO_ENTITLEMENT } };

async function failGate(page: Page, failureCount: number): Promise<void> {
  await openGate(page);
  for (let index = 0; index < failureCount; index++) {
    await pressControl(page, 'gate-key-1');
    await pressControl(page, 'gate-submit');
  }
}

async function openSettings(page: Page, ...testIds: string[]): Promise<void> {
  await openGate(page);
  await answerGate(page);
  for (const testId of ['tab-settings', ...testIds]) await pressControl(page, testId);
}

function scrollToControl(page: Page, testId: string): Promise<void> {
  return page.getByTestId(testId).evaluate((element) => element.scrollIntoView());
}

function setBilling(page: Page, switches: Partial<FakeBillingSwitches>): Promise<void> {
  return page.evaluate((changes) => void Object.assign(window.standIns.billing, changes), switches);
}

/** The Paywall opens with `switches` already set. */
function createLoadScenario(state: string, switches: Partial<FakeBillingSwitches>): Scenario {
  return {
    name: `parent-paywall-${state}`,
    options: UNSUBSCRIBED,
    async reachState(page) {
      await openSettings(page);
      await setBilling(page, switches);
      await pressControl(page, 'settings-subscription');
    },
  };
}

/** The plans load first; then `switches` are set and the control is pressed. */
function createResultScenario(
  state: string,
  testId: string,
  switches: Partial<FakeBillingSwitches>,
): Scenario {
  return {
    name: `parent-paywall-${state}`,
    options: UNSUBSCRIBED,
    async reachState(page) {
      await openSettings(page, 'settings-subscription');
      await waitForControl(page, 'paywall-subscribe');
      await setBilling(page, switches);
      await pressControl(page, testId);
    },
  };
}

const GATE_SCENARIOS: Scenario[] = [
  {
    name: 'parent-gate',
    isMainScreen: true,
    options: { data },
    async reachState(page) {
      await openGate(page);
      await pressControl(page, 'gate-key-5');
    },
  },
  { name: 'parent-gate-incorrect', options: { data }, reachState: (page) => failGate(page, 1) },
  { name: 'parent-gate-locked', options: { data }, reachState: (page) => failGate(page, 3) },
];

const PAYWALL_SCENARIOS: Scenario[] = [
  { ...createLoadScenario('plans', {}), isMainScreen: true },
  createLoadScenario('loading', { latencyMs: NEVER_MS }),
  createLoadScenario('no-plans', { plans: [] }),
  createLoadScenario('unreachable', { offline: true }),
  {
    name: 'parent-paywall-offline',
    options: { ...UNSUBSCRIBED, isOffline: true },
    reachState: (page) => openSettings(page, 'settings-subscription'),
  },
  {
    name: 'parent-paywall-already-subscribed',
    options: { data },
    reachState: (page) => openSettings(page, 'settings-subscription'),
  },
  createResultScenario('purchasing', 'paywall-subscribe', { latencyMs: NEVER_MS }),
  createResultScenario('purchased', 'paywall-subscribe', {}),
  createResultScenario('pending', 'paywall-subscribe', { sheetOutcome: 'pending' }),
  createResultScenario('cancelled', 'paywall-subscribe', { sheetOutcome: 'cancelled' }),
  createResultScenario('refused', 'paywall-subscribe', { refuse: true }),
  createResultScenario('restored', 'paywall-restore', {
    restorableEntitlement: YEARLY_ENTITLEMENT,
  }),
  createResultScenario('nothing-to-restore', 'paywall-restore', {}),
];

const SETTINGS_SCENARIOS: Scenario[] = [
  { name: 'parent-settings', isMainScreen: true, options: { data }, reachState: openSettings },
  {
    name: 'parent-settings-subscription',
    options: {
      data,
      billing: {
        entitlement: { ...YEARLY_ENTITLEMENT, expiresAt: addDays(new Date(), 200).toISOString() },
      },
    },
    async reachState(page) {
      await openSettings(page);
      await scrollToControl(page, 'settings-erase');
    },
  },
  {
    name: 'parent-settings-unconfirmed',
    options: {
      data: {
        ...data,
        entitlementCache: {
          ...YEARLY_ENTITLEMENT,
          checkedAt: subDays(new Date(), 8).toISOString(),
        },
      },
      isOffline: true,
    },
    async reachState(page) {
      await openSettings(page, 'settings-restore');
      await scrollToControl(page, 'settings-erase');
    },
  },
  {
    name: 'parent-settings-microphone-denied',
    options: {
      data: { profiles: [createSampleProfile({ languages: ['fr'] })] },
      microphone: { permission: 'denied' },
    },
    reachState: openSettings,
  },
  {
    name: 'parent-settings-save-failed',
    options: { data },
    async reachState(page) {
      await openSettings(page);
      await page.evaluate(() => void (window.standIns.keyValueStore.faults.failWrites = true));
      await pressControl(page, 'settings-sound');
    },
  },
  {
    name: 'parent-settings-erase',
    options: { data },
    reachState: (page) => openSettings(page, 'settings-erase'),
  },
  ...['privacy', 'terms', 'credits'].map((document) => ({
    name: `parent-legal-${document}`,
    options: { data },
    reachState: (page: Page) => openSettings(page, `settings-${document}`),
  })),
];

export const SCENARIOS = [...GATE_SCENARIOS, ...PAYWALL_SCENARIOS, ...SETTINGS_SCENARIOS];
