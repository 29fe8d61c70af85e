import { mkdir, readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pMap from 'p-map';
import type { Browser } from 'playwright-core';

import type { Language } from '@/content/enums';
import type { StandInOptions } from '@/dev/stand-ins/stand-ins';
import { launchBrowser } from '@/e2e/browser';
import { startPreviewServer } from '@/e2e/preview-server';
import type { Scenario } from '@/scripts/screenshots/scenario';

const USAGE =
  'Usage: capture:screenshots -- <output_directory> [--only <name prefix>] [--url <running preview>]';
const SCENARIO_DIRECTORY = path.join(__dirname, 'screenshots');
/** Long enough for entrance animations to end. */
const SETTLE_DURATION_MS = 900;
const STEP_TIMEOUT_MS = 60_000;

type Variant = {
  suffix: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  language?: Language;
};

const PHONE: Variant = {
  suffix: '',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const MAIN_SCREEN_VARIANTS: Variant[] = [
  { suffix: '.small', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  {
    suffix: '.tablet-portrait',
    viewport: { width: 1024, height: 1366 },
    insets: { top: 24, bottom: 20 },
  },
  {
    suffix: '.tablet-landscape',
    viewport: { width: 1180, height: 820 },
    insets: { top: 24, bottom: 20 },
  },
  { ...PHONE, suffix: '.de', language: 'de' },
  { ...PHONE, suffix: '.ko', language: 'ko' },
];

async function loadScenarios(): Promise<Scenario[]> {
  const scenarios: Scenario[] = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const module: { SCENARIOS?: Scenario[] } = await import(
      path.join(SCENARIO_DIRECTORY, fileName)
    );
    scenarios.push(...(module.SCENARIOS ?? []));
  }
  return scenarios;
}

/** Makes `language` the device's language and every child's play language. */
function applyLanguage(options: StandInOptions, language: Language): StandInOptions {
  const languages: Language[] = [language, 'en'];
  const profiles = options.data?.profiles?.map((profile) => ({
    ...profile,
    languages,
    shuffleLanguages: [language],
    activeLanguage: language,
  }));
  return {
    ...options,
    locale: { languageCode: language, regionCode: null },
    data: options.data && { ...options.data, profiles },
  };
}

async function captureScenario(
  browser: Browser,
  url: string,
  scenario: Scenario,
  variant: Variant,
  filePath: string,
): Promise<void> {
  const { options = {} } = scenario;
  const page = await browser.newPage({ viewport: variant.viewport });
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
    const pageOptions = variant.language ? applyLanguage(options, variant.language) : options;
    await page.addInitScript(`window.standInOptions = ${JSON.stringify(pageOptions)};`);
    await page.goto(url);
    await page.getByRole('button').first().waitFor();
    await scenario.reachState?.(page);
    await page.waitForTimeout(SETTLE_DURATION_MS);
  } finally {
    pageErrors.forEach((error) => console.error(`${filePath}: ${error.stack}`));
    await page.screenshot({ path: filePath });
    await page.close();
  }
  if (pageErrors.length > 0) throw new Error(`The page threw ${pageErrors.length} errors.`);
}

async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { only: { type: 'string' }, url: { type: 'string' }, variants: { type: 'boolean' } },
  });
  const [outputDirectory] = positionals;
  if (outputDirectory === undefined) throw new Error(USAGE);
  const shouldCaptureVariants = values.variants ?? values.only === undefined;

  await mkdir(outputDirectory, { recursive: true });
  const scenarios = (await loadScenarios()).filter(({ name }) =>
    name.startsWith(values.only ?? ''),
  );
  const server =
    values.url === undefined
      ? await startPreviewServer()
      : { url: values.url, close: async () => {} };
  const browser = await launchBrowser();

  const captures = scenarios.flatMap((scenario) => {
    const hasVariants = scenario.isMainScreen && shouldCaptureVariants;
    return [PHONE, ...(hasVariants ? MAIN_SCREEN_VARIANTS : [])].map((variant) => ({
      scenario,
      variant,
    }));
  });
  await pMap(
    captures,
    async ({ scenario, variant }) => {
      const filePath = path.join(outputDirectory, `${scenario.name}${variant.suffix}.png`);
      try {
        await captureScenario(browser, server.url, scenario, variant, filePath);
        console.log(filePath);
      } catch (error) {
        console.error(`${filePath} did not reach its state: ${error}`);
        process.exitCode = 1;
      }
    },
    { concurrency: Math.ceil(availableParallelism() / 2) },
  );
  await browser.close();
  await server.close();
}

void captureScreenshots();
