import { SCENES } from '@/components/story/scenes';
import { fitStage, getSlotFrame } from '@/components/story/stage';
import { STORIES } from '@/content/adventures';
import { STORY_KEYS } from '@/content/enums';

test('centers the stage vertically in a tall box', () => {
  expect(fitStage({ width: 640, height: 1000 })).toEqual({ scale: 2, left: 0, top: 250 });
});

test('centers the stage horizontally in a wide box', () => {
  expect(fitStage({ width: 400, height: 125 })).toEqual({ scale: 0.5, left: 120, top: 0 });
});

test('positions a slot by the middle of its bottom edge', () => {
  const frame = getSlotFrame({ x: 100, y: 200, size: 40 }, { scale: 2, left: 10, top: 20 });

  expect(frame).toEqual({ left: 170, top: 340, width: 80, height: 80 });
});

test.each(STORY_KEYS)('the %s scene has one slot for each step of its story', (storyKey) => {
  const slotKeys = Object.keys(SCENES[storyKey].slotByVocabKey);

  expect(slotKeys.sort()).toEqual([...STORIES[storyKey].stepKeys].sort());
});
