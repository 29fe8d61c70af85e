import { icons } from '@iconify-json/fluent-emoji';

import { MYSTERIES, STORIES } from '@/content/adventures';
import { LANGUAGES, SPEECH_LEVELS, STORY_KEYS } from '@/content/enums';
import { getLine } from '@/content/lines';
import { getVocabItem, isRequestableByName } from '@/content/vocabulary';

const MYSTERY_ITEMS = MYSTERIES.map((mystery) => getVocabItem(mystery.vocabKey));

test('has at least 25 mysteries that are requestable by name', () => {
  expect(MYSTERY_ITEMS.filter(isRequestableByName).length).toBeGreaterThanOrEqual(25);
});

test('has an existing icon for every clue picture', () => {
  expect(MYSTERIES.filter((mystery) => !icons.icons[mystery.cluePicture])).toEqual([]);
});

test('has a different clue picture for every mystery', () => {
  expect(new Set(MYSTERIES.map((mystery) => mystery.cluePicture)).size).toBe(MYSTERIES.length);
});

test.each(STORY_KEYS)('story %s requests only items that are requestable by name', (storyKey) => {
  const { stepKeys } = STORIES[storyKey];
  expect(stepKeys.filter((key) => !isRequestableByName(getVocabItem(key)))).toEqual([]);
});

describe.each(LANGUAGES)('%s', (language) => {
  test('omits the answer from every clue', () => {
    const revealingClues = MYSTERY_ITEMS.flatMap((item) =>
      SPEECH_LEVELS.map((level) => getLine(language, `clue.${item.key}.${level}`)).filter((line) =>
        line.text.toLowerCase().includes(item.words[language].toLowerCase()),
      ),
    );
    expect(revealingClues).toEqual([]);
  });

  test.each(STORY_KEYS)('names the target in each step of story %s', (storyKey) => {
    STORIES[storyKey].stepKeys.forEach((key, index) => {
      const { text } = getLine(language, `story.${storyKey}.step.${index}`);
      expect(text).toContain(getVocabItem(key).words[language]);
    });
  });
});
