import { omit } from 'remeda';

import { expandLines } from '@/content/expand-lines';
import type { UtteranceFile } from '@/content/schemas';
import { UTTERANCE_FILES } from '@/content/utterances';

const ENGLISH_FILE = UTTERANCE_FILES.en;

function replaceDogEntry(entry: UtteranceFile['words'][string]): UtteranceFile {
  return { ...ENGLISH_FILE, words: { ...ENGLISH_FILE.words, dog: entry } };
}

test("prefers a word's own line to its pattern's template", () => {
  const file = replaceDogEntry({ ...ENGLISH_FILE.words.dog, lines: { name: 'Hello, {word}!' } });
  expect(expandLines(file, 'en')).toContainEqual({ id: 'word.dog.name', text: 'Hello, dog!' });
});

test('throws if a vocabulary word has no entry', () => {
  const file = { ...ENGLISH_FILE, words: omit(ENGLISH_FILE.words, ['dog']) };
  expect(() => expandLines(file, 'en')).toThrow('en.json has no entry "words.dog".');
});

test('throws if an entry names an unknown pattern', () => {
  const file = replaceDogEntry({ pattern: 'animal' });
  expect(() => expandLines(file, 'en')).toThrow('en.json has no pattern "animal".');
});

test('throws if a requestable word has no phrase', () => {
  const ball = { forms: { definite: 'the ball', indefinite: 'a ball' } };
  const file = { ...ENGLISH_FILE, words: { ...ENGLISH_FILE.words, ball } };
  expect(() => expandLines(file, 'en')).toThrow('no template for line "word.ball.phrase".');
});
