import { fitFontSize } from '@/components/ui/fit-font-size';

const LIMITS = { width: 100, minSize: 9, maxSize: 20 };

test('keeps maxSize for a short word', () => {
  expect(fitFontSize('cup', LIMITS)).toBe(20);
});

test('shrinks a long word to one line', () => {
  expect(fitFontSize('vrachtwagen', LIMITS)).toBe(14);
});

test('fits several words on two lines', () => {
  expect(fitFontSize('vrachtwagen vrachtwagen', LIMITS)).toBe(14);
});

test('stops at minSize', () => {
  expect(fitFontSize('W'.repeat(20), LIMITS)).toBe(9);
});

test('counts an emoji sequence as one character', () => {
  expect(fitFontSize('👨‍👩‍👧'.repeat(5), LIMITS)).toBe(15);
});
