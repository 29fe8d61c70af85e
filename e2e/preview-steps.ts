import type { Page } from 'playwright-core';

import { pressControl, TAP_INTERVAL_MS, waitForControl } from '@/e2e/page-steps';
import type { Find } from '@/services/storage/records';

/** Creates Mia, 3, First words, English and Spanish. */
export async function completeOnboarding(page: Page): Promise<void> {
  await pressControl(page, 'onboarding-start');
  await page.getByTestId('profile-name').fill('Mia');
  const testIds =
    `onboarding-continue profile-age profile-age-3 profile-level profile-level-firstWords
    onboarding-continue language-en language-es onboarding-continue create-profile allow-camera
    allow-microphone`.split(/\s+/);
  for (const testId of testIds) {
    await pressControl(page, testId);
    await page.waitForTimeout(TAP_INTERVAL_MS);
  }
}

async function pickPhoto(page: Page, photoPath: string): Promise<void> {
  await page.getByLabel('Dev panel').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByLabel('Camera: pick a photo').click();
  await (await fileChooser).setFiles(photoPath);
  await page.getByLabel('Dev panel').click();
}

/** Finishes one Explore task with the photo. A word found twice in a round needs a second tap. */
export async function playPhoto(page: Page, photoPath: string): Promise<void> {
  await waitForControl(page, 'spot-button');
  await pickPhoto(page, photoPath);
  await pressControl(page, 'spot-button');

  const repeatMessage = page.getByText(/again!/);
  await page.getByTestId('word-card').or(repeatMessage).waitFor();
  if (await repeatMessage.isVisible()) {
    await page.waitForTimeout(TAP_INTERVAL_MS);
    await pressControl(page, 'spot-button');
  }
  await pressControl(page, 'said-button');
  await page.getByTestId('word-card').waitFor({ state: 'detached' });
}

export function readStoredFinds(page: Page): Promise<Find[]> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('finds')!).records);
}
