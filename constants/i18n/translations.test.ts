import { mapValues } from 'remeda';

import { LANGUAGES, type Language } from '@/content/enums';

import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ko from './ko.json';
import nl from './nl.json';
import pt from './pt.json';

type Resource = { [key: string]: string | Resource };
type TextByKey = Record<string, string>;

const RESOURCES: Record<Language, Resource> = { en, es, fr, pt, it, de, nl, ko };
/** The cardinal plural categories that CLDR defines for each language. */
const PLURAL_CATEGORIES: Record<Language, string[]> = {
  en: ['one', 'other'],
  es: ['one', 'many', 'other'],
  fr: ['one', 'many', 'other'],
  pt: ['one', 'many', 'other'],
  it: ['one', 'many', 'other'],
  de: ['one', 'other'],
  nl: ['one', 'other'],
  ko: ['other'],
};
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;

/** Converts a nested resource to a map from dotted key to text. */
function flattenResource(resource: Resource, keyPrefix = ''): TextByKey {
  return Object.fromEntries(
    Object.entries(resource).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[`${keyPrefix}${key}`, value]]
        : Object.entries(flattenResource(value, `${keyPrefix}${key}.`)),
    ),
  );
}

function listNonPluralKeys(texts: TextByKey): string[] {
  return Object.keys(texts)
    .filter((key) => !PLURAL_SUFFIX.test(key))
    .sort();
}

function listPluralKeys(texts: TextByKey): string[] {
  return Object.keys(texts)
    .filter((key) => PLURAL_SUFFIX.test(key))
    .sort();
}

function listPlaceholders(text = ''): string[] {
  return (text.match(PLACEHOLDER) ?? []).sort();
}

const ENGLISH_TEXTS = flattenResource(en);
const PLURAL_BASE_KEYS = [
  ...new Set(listPluralKeys(ENGLISH_TEXTS).map((key) => key.replace(PLURAL_SUFFIX, ''))),
];

/** Falls back to the `_other` form for a plural category that English lacks. */
function getEnglishText(key: string): string | undefined {
  return ENGLISH_TEXTS[key] ?? ENGLISH_TEXTS[key.replace(PLURAL_SUFFIX, '_other')];
}

describe.each(LANGUAGES)('the %s resource', (language) => {
  const texts = flattenResource(RESOURCES[language]);

  test('has every plural key in exactly the plural categories of its language', () => {
    const expectedKeys = PLURAL_BASE_KEYS.flatMap((baseKey) =>
      PLURAL_CATEGORIES[language].map((category) => `${baseKey}_${category}`),
    );

    expect(listPluralKeys(texts)).toEqual(expectedKeys.sort());
  });

  test('has no empty text', () => {
    const emptyEntries = Object.entries(texts).filter(([, text]) => text.trim() === '');

    expect(emptyEntries).toEqual([]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the %s translation',
  (language) => {
    const texts = flattenResource(RESOURCES[language]);

    test('has exactly the non-plural keys of the English resource', () => {
      expect(listNonPluralKeys(texts)).toEqual(listNonPluralKeys(ENGLISH_TEXTS));
    });

    test('has the placeholders of the English text in every text', () => {
      const expectedPlaceholders = mapValues(texts, (_, key) =>
        listPlaceholders(getEnglishText(key)),
      );

      expect(mapValues(texts, (text) => listPlaceholders(text))).toEqual(expectedPlaceholders);
    });
  },
);
