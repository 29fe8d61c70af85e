import { screen } from '@testing-library/react-native';

import { pressControl } from '@/tests/support/render-app';
import { finishTask, listSpokenLines, openMode, waitForControl } from '@/tests/support/round-steps';

async function openStoryPicker() {
  const standIns = await openMode('stories');
  await waitForControl('story-picker-screen');
  return standIns;
}

test('speaks the invitation and the four titles', async () => {
  const { audioOutput } = await openStoryPicker();

  expect(audioOutput.utterances.at(-1).lines.map(({ text }) => text)).toEqual([
    'Pick a story!',
    'The Picnic',
    'Bath Time',
    'Bedtime',
    'The Birthday Party',
  ]);
});

test('a tap on Kiko repeats the invitation', async () => {
  const standIns = await openStoryPicker();

  await pressControl('story-prompt');

  expect(listSpokenLines(standIns).filter(({ id }) => id === 'shared.pickStory')).toHaveLength(2);
});

test('the flag repeats the invitation in the next language', async () => {
  const standIns = await openStoryPicker();

  await pressControl('story-picker-language-button');

  expect(listSpokenLines(standIns).at(-5)).toMatchObject({
    id: 'shared.pickStory',
    language: 'es',
  });
});

test('the home button returns to Home', async () => {
  await openStoryPicker();

  await pressControl('story-picker-home-button');

  expect(screen.getByTestId('tile-stories')).toBeVisible();
});

test("a card opens its story's scene", async () => {
  await openStoryPicker();

  await pressControl('story-card-bath');
  await pressControl('continue-button');
  await waitForControl('story-caption');

  expect(screen.getAllByTestId(/^story-scene-/).map(({ props }) => props.testID)).toEqual([
    'story-scene-bath',
  ]);
});

test('only the objects found so far appear in the scene', async () => {
  const standIns = await openStoryPicker();
  await pressControl('story-card-bath');
  await pressControl('continue-button');
  await waitForControl('story-caption');
  await pressControl('continue-button');

  await finishTask(standIns, { itemKey: 'ball' });

  expect(screen.getAllByTestId(/^picture-story\//).map(({ props }) => props.testID)).toEqual([
    'picture-story/ball',
  ]);
});
