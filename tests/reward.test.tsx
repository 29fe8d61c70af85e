import { screen, within } from '@testing-library/react-native';

import { advanceTime, pressControl } from '@/tests/support/render-app';
import {
  finishTask,
  isShown,
  listSpokenLines,
  spotScene,
  startAdventure,
  TAP_INTERVAL_MS,
  waitForControl,
} from '@/tests/support/round-steps';

const TASK_COUNT = 5;

async function skipToReward(taskCount: number) {
  for (let taskIndex = 0; taskIndex < taskCount; taskIndex++) {
    await pressControl('skip-button');
    await advanceTime(TAP_INTERVAL_MS);
  }
  await waitForControl('reward-screen');
}

/** Plays an Explore round in which the child finds a cup, says it and skips the other tasks. */
async function reachRewardWithCup(options: Parameters<typeof startAdventure>[1] = {}) {
  const standIns = await startAdventure('explore', options);
  await finishTask(standIns, { itemKey: 'cup' });
  await skipToReward(TASK_COUNT - 1);
  return standIns;
}

test("shows the child's name as plain text in the title", async () => {
  await reachRewardWithCup({ profile: { name: '<b>{{name}}' } });

  expect(screen.getByTestId('reward-title')).toHaveTextContent('Hooray, <b>{{name}}!');
});

test('plays the fanfare once', async () => {
  const { audioOutput } = await reachRewardWithCup();

  expect(audioOutput.soundEffects.filter((effect) => effect === 'fanfare')).toHaveLength(1);
});

test('a word said aloud has a star', async () => {
  await reachRewardWithCup();

  expect(
    within(screen.getByTestId('sticker-cup')).getByTestId('picture-ui/glowingStar'),
  ).toBeOnTheScreen();
});

test('a word whose say-back timed out has no star', async () => {
  const standIns = await startAdventure('explore');
  await spotScene(standIns, { itemKey: 'cup' });
  await waitForControl('skip-button');
  await skipToReward(TASK_COUNT - 1);

  expect(
    within(screen.getByTestId('sticker-cup')).queryByTestId('picture-ui/glowingStar'),
  ).toBeNull();
});

test('a sticker replays its word in the language that it was found in', async () => {
  const standIns = await startAdventure('explore', { profile: { languages: ['es', 'en'] } });
  await finishTask(standIns, { itemKey: 'cup' });
  await pressControl('round-language-button');
  await skipToReward(TASK_COUNT - 1);

  await pressControl('sticker-cup');

  expect(listSpokenLines(standIns).at(-1)).toMatchObject({ id: 'word.cup.word', language: 'es' });
});

test('a round without a Find invites another in place of stickers', async () => {
  await startAdventure('explore');
  await skipToReward(TASK_COUNT);

  expect(screen.getByTestId('reward-no-stickers')).toHaveTextContent("Let's find more!");
});

test('Play again starts another round', async () => {
  await reachRewardWithCup();

  await pressControl('play-again-button');
  await waitForControl('spot-button');

  expect(isShown('reward-screen')).toBe(false);
});

test('the home button returns to Home', async () => {
  await reachRewardWithCup();

  await pressControl('reward-home-button');

  expect(screen.getByTestId('tile-explore')).toBeVisible();
});
