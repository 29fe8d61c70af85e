import { fillTemplate } from '@/content/fill-template';

test('replaces a placeholder with its value', () => {
  expect(fillTemplate("That's {indefinite}!", { indefinite: 'a ball' })).toBe("That's a ball!");
});

test('capitalizes the value of a capitalized placeholder', () => {
  expect(fillTemplate('{Word}!', { word: 'écharpe' })).toBe('Écharpe!');
});

test('throws if a placeholder has no value', () => {
  expect(() => fillTemplate('{Definite} again!', {})).toThrow('No value for "definite"');
});
