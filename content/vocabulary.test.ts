import { groupBy } from 'remeda';

import { LANGUAGES } from '@/content/enums';
import recognizerLabels from '@/content/recognizer-labels.json';
import {
  findVocabItem,
  getNumberItem,
  getVocabItem,
  isRequestableByName,
  VOCABULARY,
  type VocabItem,
} from '@/content/vocabulary';

function findDuplicateKeys(items: VocabItem[], getValue: (item: VocabItem) => string): string[] {
  return Object.values(groupBy(items, getValue))
    .filter((group) => group.length > 1)
    .flatMap((group) => group.map((item) => item.key));
}

test('has at least 130 items', () => {
  expect(VOCABULARY.length).toBeGreaterThanOrEqual(130);
});

test('has at least 45 requestable objects', () => {
  const requestableObjects = VOCABULARY.filter(
    (item) => item.category === 'object' && item.safetyClass === 'requestable',
  );
  expect(requestableObjects.length).toBeGreaterThanOrEqual(45);
});

test('has unique keys', () => {
  expect(findDuplicateKeys(VOCABULARY, (item) => item.key)).toEqual([]);
});

test('has one entry in recognizer-labels.json per item', () => {
  expect(Object.keys(recognizerLabels).sort()).toEqual(VOCABULARY.map((item) => item.key).sort());
});

test.each(LANGUAGES)('has unique words in %s, apart from the color orange', (language) => {
  const items = VOCABULARY.filter((item) => item.key !== 'orange');
  expect(findDuplicateKeys(items, (item) => item.words[language].toLowerCase())).toEqual([]);
});

test('assigns firstWords to every word acquired before month 25', () => {
  const earlyItems = VOCABULARY.filter((item) => item.acquisitionMonth < 25);
  expect(earlyItems.filter((item) => item.minLevel !== 'firstWords')).toEqual([]);
});

test.each(['color', 'body', 'object'])(
  'has at least 8 firstWords targets in category %s',
  (category) => {
    const targets = VOCABULARY.filter(isRequestableByName).filter(
      (item) => item.category === category && item.minLevel === 'firstWords',
    );
    expect(targets.length).toBeGreaterThanOrEqual(8);
  },
);

test('derives firstLetter from the word without its article', () => {
  expect(getVocabItem('ball').firstLetter).toEqual({
    en: 'B',
    es: 'P',
    fr: 'B',
    pt: 'B',
    it: 'P',
    de: 'B',
    nl: 'B',
    ko: 'ㄱ',
  });
});

test('derives the audio path from the line id of the word', () => {
  expect(getVocabItem('ball').audio.fr).toBe('assets/audio/fr/word.ball.word.mp3');
});

test('findVocabItem returns undefined for an unknown key', () => {
  expect(findVocabItem('spaceship')).toBeUndefined();
});

test('getVocabItem throws for an unknown key', () => {
  expect(() => getVocabItem('spaceship')).toThrow('No VocabItem has key "spaceship".');
});

test('getNumberItem maps each count to its word', () => {
  const keys = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((count) => getNumberItem(count).key);
  expect(keys.join(' ')).toBe('one two three four five six seven eight nine ten');
});

test.each([0, 11, 1.5])('getNumberItem throws for count %d', (count) => {
  expect(() => getNumberItem(count)).toThrow(RangeError);
});

test.each([
  ['requestable', true, true],
  ['requestable', false, false],
  ['nameOnly', true, false],
  ['hazard', true, false],
] as const)(
  'isRequestableByName with safetyClass %s and isReliablyRecognized %s returns %s',
  (safetyClass, isReliablyRecognized, expected) => {
    const item = { ...getVocabItem('cup'), safetyClass, isReliablyRecognized };
    expect(isRequestableByName(item)).toBe(expected);
  },
);
