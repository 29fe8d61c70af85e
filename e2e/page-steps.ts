import type { Page } from 'playwright-core';

import type { Scene } from '@/dev/scripted-vision';

/** Longer than the window in which a second tap counts as part of a double tap. */
export const TAP_INTERVAL_MS = 600;

export function pressControl(page: Page, testId: string): Promise<void> {
  return page.getByTestId(testId).filter({ visible: true }).last().click({ force: true });
}

export function waitForControl(page: Page, testId: string): Promise<void> {
  return page.getByTestId(testId).filter({ visible: true }).last().waitFor();
}

export function setScene(page: Page, scene: Scene): Promise<void> {
  return page.evaluate((pageScene) => window.standIns.setScene(pageScene), scene);
}

/** Holds the lock on Home until the gate shows. */
export async function openGate(page: Page): Promise<void> {
  await page.getByTestId('parent-lock').hover({ force: true });
  await page.mouse.down();
  await waitForControl(page, 'gate-question');
  await page.mouse.up();
}

/** Answers the gate's question correctly. */
export async function answerGate(page: Page): Promise<void> {
  const question = await page.getByTestId('gate-question').innerText();
  const [left, right] = question.match(/\d/g)!.map(Number);
  for (const digit of String(left! * right!)) await pressControl(page, `gate-key-${digit}`);
  await pressControl(page, 'gate-submit');
}

export async function spotScenes(page: Page, ...scenes: Scene[]): Promise<void> {
  for (const scene of scenes) {
    await setScene(page, scene);
    await pressControl(page, 'spot-button');
    await page.waitForTimeout(TAP_INTERVAL_MS);
  }
}

export async function finishTask(
  page: Page,
  itemKey: string,
  { isSaid } = { isSaid: true },
): Promise<void> {
  await spotScenes(page, { itemKey });
  await waitForControl(page, 'word-card');
  if (isSaid) await pressControl(page, 'said-button');
  await page.getByTestId('word-card').waitFor({ state: 'detached' });
}
