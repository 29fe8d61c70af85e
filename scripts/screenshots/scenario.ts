import type { Page } from 'playwright-core';

import type { Scene } from '@/dev/scripted-vision';
import type { StandInOptions } from '@/dev/stand-ins/stand-ins';

/** One screen in one state. Each file of this directory exports `SCENARIOS: Scenario[]`. */
export type Scenario = {
  /** The file name without its extension: `<area>-<state>`. */
  name: string;
  /** A main screen is also captured on a small phone, on a tablet, in German and in Korean. */
  isMainScreen?: boolean;
  options?: StandInOptions;
  /** Drives the app from launch to the state. `window.standIns` holds its services. */
  reachState?(page: Page): Promise<void>;
};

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
