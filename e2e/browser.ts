import { chromium, type Browser } from 'playwright-core';
import which from 'which';

/** Launches the Chromium that CHROMIUM_PATH names, or else the one on PATH. */
export async function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
  });
}
