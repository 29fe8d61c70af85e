import { subWeeks } from 'date-fns';
import type { Page } from 'playwright-core';
import { sortBy, times } from 'remeda';

import {
  createSampleFind,
  createSampleHistory,
  createSampleProfile,
  createSampleProfiles,
} from '@/dev/sample-data';
import type { SeedData } from '@/dev/seed-entries';
import { answerGate, openGate, pressControl, waitForControl } from '@/e2e/page-steps';
import type { Scenario } from '@/scripts/screenshots/scenario';

const [, leo] = createSampleProfiles(2);
const mia = createSampleProfile({ focusWordKeys: ['ball', 'pizza', 'spoon', 'nose'] });
const history = createSampleHistory(mia, 63);
const familyData: SeedData = { profiles: [mia, leo!], ...history };

/** Enough correct Finds to lift both of the last two weeks above 80%. */
const highResults = [2, 1].flatMap((weekCount) =>
  times(100, () =>
    createSampleFind({ mode: 'mystery', at: subWeeks(new Date(), weekCount).toISOString() }),
  ),
);
const proposalData: SeedData = {
  ...familyData,
  finds: sortBy([...history.finds, ...highResults], ({ at }) => at),
};

async function openDashboard(page: Page): Promise<void> {
  await openGate(page);
  await answerGate(page);
  await waitForControl(page, 'dashboard-screen');
}

/** Opens the Dashboard and presses each control in turn. */
function pressOnDashboard(...testIds: string[]): Scenario['reachState'] {
  return async (page) => {
    await openDashboard(page);
    for (const testId of testIds) await pressControl(page, testId);
  };
}

/** Shows last week, which is full on any day of the week, with `testId` at the top. */
function scrollToCard(testId: string): Scenario['reachState'] {
  return async (page) => {
    await openDashboard(page);
    await pressControl(page, 'dashboard-previous-week');
    await page.getByTestId(testId).evaluate((card) => {
      card.style.scrollMarginTop = '12px';
      card.scrollIntoView();
    });
  };
}

export const SCENARIOS: Scenario[] = [
  { name: 'dashboard-this-week', options: { data: familyData }, reachState: openDashboard },
  {
    name: 'dashboard-last-week',
    isMainScreen: true,
    options: { data: familyData },
    reachState: pressOnDashboard('dashboard-previous-week'),
  },
  {
    name: 'dashboard-words',
    isMainScreen: true,
    options: { data: familyData },
    reachState: scrollToCard('dashboard-words'),
  },
  {
    name: 'dashboard-focus-words',
    options: { data: familyData },
    reachState: scrollToCard('dashboard-focus-words'),
  },
  {
    name: 'dashboard-most-practiced',
    options: { data: familyData },
    reachState: scrollToCard('dashboard-most-practiced'),
  },
  { name: 'dashboard-empty', options: { data: { profiles: [leo!] } }, reachState: openDashboard },
  {
    name: 'dashboard-empty-past-week',
    options: { data: { profiles: [mia] } },
    reachState: pressOnDashboard('dashboard-previous-week'),
  },
  {
    name: 'dashboard-proposal-results',
    options: { data: proposalData },
    reachState: openDashboard,
  },
  {
    name: 'dashboard-proposal-age',
    options: { data: { ...history, profiles: [{ ...mia, age: 4, hasAgeIncreased: true }] } },
    reachState: openDashboard,
  },
  {
    name: 'dashboard-proposal-accepted',
    options: { data: proposalData },
    reachState: pressOnDashboard('dashboard-proposal-accept'),
  },
  {
    name: 'dashboard-twelve-children',
    options: { data: { ...history, profiles: createSampleProfiles(12) } },
    reachState: openDashboard,
  },
  {
    name: 'dashboard-child-dropdown',
    options: { data: { ...history, profiles: createSampleProfiles(12) } },
    reachState: pressOnDashboard('dashboard-child-select'),
  },
  {
    name: 'dashboard-loading',
    options: { data: familyData },
    async reachState(page) {
      await openGate(page);
      // A string, because tsx compiles an assigned function to a helper that the page lacks.
      await page.evaluate(
        'window.standIns.keyValueStore.faults.waitBeforeCall = (key) => new Promise((resolve) => key !== "finds" && resolve()); null',
      );
      await answerGate(page);
      await waitForControl(page, 'dashboard-loading');
    },
  },
  {
    name: 'dashboard-failed',
    options: { data: familyData },
    async reachState(page) {
      await openGate(page);
      await page.evaluate(() => window.standIns.keyValueStore.faults.unreadableKeys.push('finds'));
      await answerGate(page);
      await waitForControl(page, 'dashboard-failed');
    },
  },
];
