import { MYSTERIES, STORIES } from '@/content/adventures';
import { LANGUAGES } from '@/content/enums';
import { listLines } from '@/content/lines';
import { getVocabItem, VOCABULARY } from '@/content/vocabulary';

const HAZARDS = VOCABULARY.filter((item) => item.safetyClass === 'hazard');

function isUnsafeTarget(key: string): boolean {
  return getVocabItem(key).safetyClass !== 'requestable';
}

test.each(['knife', 'scissors', 'stove', 'candle', 'socket', 'medicine', 'balloon', 'plasticBag'])(
  'classifies %s as a hazard',
  (key) => {
    expect(getVocabItem(key).safetyClass).toBe('hazard');
  },
);

test.each(['bottle', 'bathtub', 'toilet', 'window', 'curtain', 'stairs', 'dresser', 'grapes'])(
  'classifies %s as nameOnly',
  (key) => {
    expect(getVocabItem(key).safetyClass).toBe('nameOnly');
  },
);

test('hides only requestable items in mysteries', () => {
  expect(MYSTERIES.map((mystery) => mystery.vocabKey).filter(isUnsafeTarget)).toEqual([]);
});

test('uses only requestable items in story steps', () => {
  const stepKeys = Object.values(STORIES).flatMap((story) => story.stepKeys);
  expect(stepKeys.filter(isUnsafeTarget)).toEqual([]);
});

test('counts only requestable items', () => {
  const countableKeys = VOCABULARY.filter((item) => item.maxCount !== null).map((item) => item.key);
  expect(countableKeys.filter(isUnsafeTarget)).toEqual([]);
});

test('has only the word and name lines for a hazard', () => {
  const ids = listLines('en').map((line) => line.id);
  expect(ids.filter((id) => id.startsWith('word.knife.'))).toEqual([
    'word.knife.word',
    'word.knife.name',
  ]);
});

test('has no prompt for a nameOnly item', () => {
  const ids = listLines('en').map((line) => line.id);
  expect(ids.filter((id) => id.startsWith('word.bathtub.'))).toEqual([
    'word.bathtub.word',
    'word.bathtub.name',
    'word.bathtub.again',
  ]);
});

test.each(LANGUAGES)('mentions a hazard only in its own lines in %s', (language) => {
  const mentions = HAZARDS.flatMap((hazard) => {
    // A Korean particle attaches to its noun, so only the start of the word is delimited.
    const wordEnd = language === 'ko' ? '' : '(?!\\p{L})';
    const wordPattern = new RegExp(`(?<!\\p{L})${hazard.words[language]}${wordEnd}`, 'iu');
    return listLines(language).filter(
      ({ id, text }) => !id.startsWith(`word.${hazard.key}.`) && wordPattern.test(text),
    );
  });
  expect(mentions).toEqual([]);
});
