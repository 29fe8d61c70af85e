import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';

import { createSampleProfile } from '@/dev/sample-data';
import { launchBrowser } from '@/e2e/browser';
import { startPreviewServer } from '@/e2e/preview-server';
import { completeOnboarding, playPhoto, readStoredFinds } from '@/e2e/preview-steps';
import { answerGate, openGate, pressControl, waitForControl } from '@/e2e/page-steps';

const PHOTO_NAMES = ['coffee', 'chelsea', 'coffee', 'chelsea', 'coffee'];

let server, browser;

before(async () => {
  server = await startPreviewServer();
  browser = await launchBrowser();
});

after(async () => {
  await browser?.close();
  await server?.close();
});

describe('an Explore round on real photos and the real models', () => {
  const requestUrls = [];
  const pageErrors = [];
  let page;

  before(async () => {
    page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-GB' });
    page.setDefaultTimeout(90_000);
    page.on('request', (request) => requestUrls.push(request.url()));
    page.on('pageerror', (error) => pageErrors.push(error.message));

    await page.goto(server.url);
    await completeOnboarding(page);
    await pressControl(page, 'tile-explore');
    for (const name of PHOTO_NAMES) await playPhoto(page, `dev/photos/${name}.jpg`);
    await waitForControl(page, 'reward-screen');
  });

  after(() => page.close());

  test('ends with a sticker for each word', async () => {
    const stickers = await page.getByTestId(/^sticker-(cup|cat)$/).allInnerTexts();
    assert.deepEqual(stickers, ['cup', 'cat']);
  });

  test('stores Finds that the recognizer confirmed, and keeps them over a reload', async () => {
    await page.reload();
    await waitForControl(page, 'tile-explore');
    const finds = await readStoredFinds(page);
    assert.deepEqual(
      finds.map(({ vocabKey, confirmedBy }) => `${vocabKey} ${confirmedBy}`),
      ['cup recognizer', 'cat recognizer', 'cup recognizer', 'cat recognizer', 'cup recognizer'],
    );
  });

  test('appears on the Dashboard', async () => {
    await page.reload();
    await openGate(page);
    await answerGate(page);
    await waitForControl(page, 'dashboard-words');
    assert.match(await page.getByTestId('dashboard-words').innerText(), /cup[^]*Found 3 times/);
  });

  test('requests nothing but its own bundled files', () => {
    assert.deepEqual(
      requestUrls.filter(
        (url) => !url.replace(/^blob:/, '').startsWith(server.url) && !url.startsWith('data:'),
      ),
      [],
    );
  });

  test('throws no error in the page', () => {
    assert.deepEqual(pageErrors, []);
  });
});

describe("a toddler's touches on Home", () => {
  let page, devTools;

  beforeEach(async () => {
    page = await browser.newPage({ viewport: { width: 390, height: 844 }, hasTouch: true });
    devTools = await page.context().newCDPSession(page);
    const options = { data: { profiles: [createSampleProfile()] } };
    await page.addInitScript(`window.standInOptions = ${JSON.stringify(options)};`);
    await page.goto(server.url);
  });

  afterEach(() => page.close());

  async function getTouchPoint(testId, id) {
    const { x, y, width, height } = await page.getByTestId(testId).boundingBox();
    return { x: x + width / 2, y: y + height / 2, id };
  }

  async function touchControl(testId, durationMs, restingPoints = []) {
    const point = await getTouchPoint(testId, 1);
    const touchPoints = [...restingPoints, point];
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    await page.waitForTimeout(durationMs);
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [point] });
    await page.waitForTimeout(500);
  }

  test('a long press counts as one tap', async () => {
    await touchControl('language-button', 2500);
    assert.match(await page.getByTestId('tile-colors').innerText(), /Colores/);
  });

  test('a tap counts while another finger rests on a tile', async () => {
    await touchControl('language-button', 50, [await getTouchPoint('tile-body', 2)]);
    assert.match(await page.getByTestId('tile-colors').innerText(), /Colores/);
  });

  test('a short hold on the lock does not open the gate', async () => {
    await touchControl('parent-lock', 700);
    await page.waitForTimeout(2000);
    assert.equal(await page.getByTestId('gate-question').count(), 0);
  });

  test('a hold of more than 2 s on the lock opens the gate', async () => {
    await touchControl('parent-lock', 3500);
    assert.equal(await page.getByTestId('gate-question').count(), 1);
  });
});
