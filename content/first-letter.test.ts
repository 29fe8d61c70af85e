import { getFirstLetter } from '@/content/first-letter';

test('returns the initial in upper case', () => {
  expect(getFirstLetter('ball', 'en')).toBe('B');
});

test.each([
  ['écharpe', 'fr', 'E'],
  ['ônibus', 'pt', 'O'],
  ['árbol', 'es', 'A'],
] as const)('folds the accent of %s', (word, language, expectedLetter) => {
  expect(getFirstLetter(word, language)).toBe(expectedLetter);
});

test('decomposes the French ligature œ', () => {
  expect(getFirstLetter('œuf', 'fr')).toBe('O');
});

test('returns the initial consonant of a Korean word', () => {
  expect(getFirstLetter('가방', 'ko')).toBe('ㄱ');
});

test('keeps a Korean double consonant', () => {
  expect(getFirstLetter('딸기', 'ko')).toBe('ㄸ');
});
