import { range } from 'remeda';

import { LANGUAGES, type Language } from '@/content/enums';
import { CHEER_COUNT, createUtterance, getLine, listLines } from '@/content/lines';
import { UTTERANCE_FILES } from '@/content/utterances';
import { VOCABULARY } from '@/content/vocabulary';

/** Letter lines are excluded because each language has its own initials. */
function listCommonIds(language: Language): string[] {
  return listLines(language)
    .map((line) => line.id)
    .filter((id) => !id.startsWith('letter.'))
    .sort();
}

function listTexts(language: Language, idPrefix: string): string[] {
  return listLines(language)
    .filter((line) => line.id.startsWith(idPrefix))
    .map((line) => line.text);
}

describe.each(LANGUAGES)('%s', (language) => {
  test('has the same line ids as English', () => {
    expect(listCommonIds(language)).toEqual(listCommonIds('en'));
  });

  test('has no empty text, leftover placeholder or stray whitespace', () => {
    expect(listLines(language).filter(({ text }) => /^$|[{}]|^\s|\s$|\s\s/.test(text))).toEqual([]);
  });

  test('has no entry for a word outside the vocabulary', () => {
    expect(Object.keys(UTTERANCE_FILES[language].words).sort()).toEqual(
      VOCABULARY.map((item) => item.key).sort(),
    );
  });

  test('includes the word in each of its lines', () => {
    const textsWithoutWord = VOCABULARY.filter((item) => !item.isGeneral).flatMap((item) =>
      listTexts(language, `word.${item.key}.`).filter(
        (text) => !text.toLowerCase().includes(item.words[language].toLowerCase()),
      ),
    );
    expect(textsWithoutWord).toEqual([]);
  });

  test('has a letter prompt for the initial of every requestable object', () => {
    const expectedIds = VOCABULARY.filter(
      (item) => item.safetyClass === 'requestable' && !['color', 'body'].includes(item.category),
    ).map((item) => `letter.${item.firstLetter[language]}.prompt`);
    expect(listLines(language).map((line) => line.id)).toEqual(expect.arrayContaining(expectedIds));
  });

  test('has 10 different cheers', () => {
    const cheers = range(0, CHEER_COUNT).map((index) => getLine(language, `cheer.${index}`).text);
    expect(new Set(cheers).size).toBe(10);
  });
});

test('has a prompt and a total for every count up to maxCount', () => {
  const expectedIds = VOCABULARY.flatMap(({ key, maxCount }) =>
    range(1, (maxCount ?? 0) + 1).flatMap((count) => [
      `count.${key}.${count}.prompt`,
      `count.${key}.${count}.total`,
      `count.showJust.${count}`,
    ]),
  );
  expect(listCommonIds('en')).toEqual(expect.arrayContaining(expectedIds));
});

test('never says "no" or "wrong" in English', () => {
  expect(listLines('en').filter(({ text }) => /\b(no|wrong)\b/i.test(text))).toEqual([]);
});

test('uses the specified message for a dark frame', () => {
  expect(getLine('en', 'shared.tooDark').text).toBe("Too dark! Let's try again.");
});

test('getLine throws for an unknown id', () => {
  expect(() => getLine('en', 'word.spaceship.name')).toThrow(
    'Language "en" has no line with id "word.spaceship.name".',
  );
});

test('createUtterance keeps the order of the ids', () => {
  expect(createUtterance('es', ['shared.yourTurn', 'word.ball.word'])).toEqual({
    language: 'es',
    lines: [
      { id: 'shared.yourTurn', text: 'Te toca.' },
      { id: 'word.ball.word', text: '¡Pelota!' },
    ],
  });
});
