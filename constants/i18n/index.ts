import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';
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

const TRANSLATIONS: Record<Language, object> = { en, es, fr, pt, it, de, nl, ko };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The language of the parent screens: the device's if it is supported, otherwise English. */
export function getParentLanguage(languageCode: string | null): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}

export function createI18n(parentLanguage: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: parentLanguage,
    fallbackLng: false,
    resources: mapValues(TRANSLATIONS, (translation) => ({ translation })),
    initAsync: false,
    // React Native renders values as plain text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
