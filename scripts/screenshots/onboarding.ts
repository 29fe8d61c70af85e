import type { Page } from 'playwright-core';

import { pressControl, waitForControl } from '@/e2e/page-steps';
import type { Scenario } from '@/scripts/screenshots/scenario';

async function openNameStep(page: Page): Promise<void> {
  await pressControl(page, 'onboarding-start');
}

async function openLevelStep(page: Page, name = 'Mia'): Promise<void> {
  await openNameStep(page);
  await page.getByTestId('profile-name').fill(name);
  await pressControl(page, 'onboarding-continue');
  await waitForControl(page, 'onboarding-level');
}

async function fillLevelStep(page: Page): Promise<void> {
  await openLevelStep(page);
  await pressControl(page, 'profile-age');
  await pressControl(page, 'profile-age-3');
  await pressControl(page, 'profile-level');
  await pressControl(page, 'profile-level-firstWords');
}

async function openLanguageStep(page: Page): Promise<void> {
  await fillLevelStep(page);
  await pressControl(page, 'onboarding-continue');
  await waitForControl(page, 'onboarding-languages');
}

async function fillLanguageStep(page: Page): Promise<void> {
  await openLanguageStep(page);
  await pressControl(page, 'language-en');
  await pressControl(page, 'language-es');
}

async function openAvatarStep(page: Page): Promise<void> {
  await fillLanguageStep(page);
  await pressControl(page, 'onboarding-continue');
  await waitForControl(page, 'onboarding-avatar');
}

async function createProfile(page: Page): Promise<void> {
  await openAvatarStep(page);
  await pressControl(page, 'create-profile');
}

export const SCENARIOS: Scenario[] = [
  { name: 'onboarding-welcome', isMainScreen: true },
  { name: 'onboarding-name', reachState: openNameStep },
  {
    name: 'onboarding-name-too-long',
    async reachState(page) {
      await openNameStep(page);
      await page.getByTestId('profile-name').fill('Maximiliana Wilhelmina');
    },
  },
  { name: 'onboarding-level', reachState: fillLevelStep },
  {
    name: 'onboarding-level-list',
    async reachState(page) {
      await fillLevelStep(page);
      await pressControl(page, 'profile-level');
    },
  },
  {
    name: 'onboarding-level-missing-widest-name',
    async reachState(page) {
      await openLevelStep(page, 'W'.repeat(20));
      await pressControl(page, 'onboarding-continue');
    },
  },
  { name: 'onboarding-languages', isMainScreen: true, reachState: fillLanguageStep },
  {
    name: 'onboarding-languages-missing',
    async reachState(page) {
      await openLanguageStep(page);
      await pressControl(page, 'onboarding-continue');
    },
  },
  { name: 'onboarding-avatar', reachState: openAvatarStep },
  {
    name: 'onboarding-save-failed',
    async reachState(page) {
      await page.evaluate(() => (window.standIns.keyValueStore.faults.failWrites = true));
      await createProfile(page);
    },
  },
  { name: 'onboarding-camera', isMainScreen: true, reachState: createProfile },
  {
    name: 'onboarding-microphone',
    async reachState(page) {
      await createProfile(page);
      await pressControl(page, 'allow-camera');
    },
  },
];
