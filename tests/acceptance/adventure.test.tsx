import { screen } from '@testing-library/react-native';

import { VOCABULARY } from '@/content/vocabulary';
import { openParentTab } from '@/tests/support/parent-area';
import { advanceTime, pressControl, readStoredData, waitUntil } from '@/tests/support/render-app';
import {
  finishTask,
  getLastLineId,
  isShown,
  listSpokenLines,
  listSpokenTexts,
  spotScene,
  startAdventure,
  waitForControl,
} from '@/tests/support/round-steps';

const COLORS_EXCEPT_RED = VOCABULARY.filter(
  ({ category, key }) => category === 'color' && key !== 'red',
).map(({ key }) => key);

test('acceptance check 2: a red cushion earns the color word, a cheer and one Find on the Dashboard', async () => {
  const standIns = await startAdventure('colors', {
    profile: { excludedWordKeys: COLORS_EXCEPT_RED },
  });
  expect(screen.getByText('Red! Find something red!')).toBeOnTheScreen();

  await spotScene(standIns, { itemKey: 'pillow', colorKey: 'red' });
  await pressControl('said-button');

  expect(listSpokenTexts(standIns)).toContain("That's red!");
  expect(screen.getByTestId('cheer-title')).toHaveTextContent('Hooray, Mia!');
  expect((await readStoredData(standIns)).finds).toMatchObject([
    { vocabKey: 'red', mode: 'colors', language: 'en', correct: true, confirmedBy: 'recognizer' },
  ]);

  await pressControl('leave-button');
  await pressControl('leave-dialog-confirm');
  await openParentTab('dashboard');
  await waitForControl('dashboard-words');

  const wordRows = screen.getAllByTestId(/^dashboard-word-/);
  expect(wordRows).toHaveLength(1);
  expect(wordRows[0]).toHaveTextContent(/red.*Colors/);
});

test('acceptance check 3: a cup in Clothes is named, leaves the task open and logs an incorrect Find', async () => {
  const standIns = await startAdventure('clothes');

  await spotScene(standIns, { itemKey: 'cup' });

  expect(listSpokenTexts(standIns)).toContain("That's a cup!");
  expect(screen.getByTestId('spot-button')).toBeOnTheScreen();
  expect(screen.getByLabelText('Found 0 of 5')).toBeOnTheScreen();
  expect((await readStoredData(standIns)).finds).toMatchObject([
    { vocabKey: 'cup', targetKey: 'clothes', correct: false },
  ]);
});

test('acceptance check 4: five Numbers tasks at First words request no count above 3', async () => {
  const standIns = await startAdventure('numbers', { profile: { speechLevel: 'firstWords' } });
  const requestedCounts = [];

  for (let taskIndex = 0; taskIndex < 5; taskIndex++) {
    await waitForControl('spot-button');
    const [, itemKey, countText] = getLastLineId(standIns).split('.');
    const count = Number(countText);
    requestedCounts.push(count);
    await spotScene(standIns, { itemKey, count });
    for (let dotNumber = 1; dotNumber <= count; dotNumber++) {
      await pressControl(`count-dot-${dotNumber}`);
    }
    await pressControl('said-button');
    await waitUntil(() => !isShown('word-card'));
  }

  await waitForControl('reward-screen');
  expect(Math.max(...requestedCounts)).toBeLessThanOrEqual(3);
  expect((await readStoredData(standIns)).finds.map(({ count }) => count)).toEqual(requestedCounts);
});

test('acceptance check 5: after a switch to French, the next prompt and its Find are French', async () => {
  const standIns = await startAdventure('explore', { profile: { languages: ['en', 'fr'] } });
  await finishTask(standIns, { itemKey: 'cup' });

  await pressControl('round-language-button');
  expect(listSpokenLines(standIns).at(-1)).toMatchObject({
    id: 'explore.prompt.firstWords',
    language: 'fr',
  });
  await spotScene(standIns, { itemKey: 'banana' });

  const { finds, profiles } = await readStoredData(standIns);
  expect(screen.getByTestId('word-card')).toHaveTextContent('banane');
  expect(finds.map(({ language }) => language)).toEqual(['en', 'fr']);
  expect(profiles[0].activeLanguage).toBe('fr');
});

test('acceptance check 6: a completed round stores five Finds and no image data', async () => {
  const standIns = await startAdventure('explore');

  for (const itemKey of ['cup', 'shoe', 'chair', 'banana', 'teddy']) {
    await finishTask(standIns, { itemKey });
  }
  await waitForControl('reward-screen');

  const { finds, sessions } = await readStoredData(standIns);
  const entries = standIns.keyValueStore.getEntries();
  expect(finds).toHaveLength(5);
  expect(sessions).toMatchObject([{ state: 'completed', tasksTotal: 5, tasksDone: 5 }]);
  expect(Object.keys(finds[0]).sort()).toEqual(
    'at childId confirmedBy correct count id language mode saidAloud sessionId targetKey vocabKey'.split(
      ' ',
    ),
  );
  expect(Object.keys(entries).sort()).toEqual([
    'entitlementCache',
    'finds',
    'profiles',
    'sessions',
    'settings',
  ]);
  // Even one 32 x 32 RGB thumbnail, at 3,072 bytes, would exceed this.
  expect(standIns.keyValueStore.getByteCount()).toBeLessThan(3000);
});

test('acceptance check 7: without the microphone, "We said it!" shows and the timeout logs saidAloud false', async () => {
  const standIns = await startAdventure('explore', { microphone: { permission: 'denied' } });

  await spotScene(standIns, { itemKey: 'cup' });
  await waitForControl('said-button');
  expect(screen.getByText('We said it!')).toBeOnTheScreen();
  await advanceTime(6000);

  expect(screen.getByTestId('cheer-title')).toBeOnTheScreen();
  expect((await readStoredData(standIns)).finds).toMatchObject([
    { vocabKey: 'cup', correct: true, saidAloud: false },
  ]);
});
