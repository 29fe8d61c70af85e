import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language } from '@/content/enums';

import adventure from './en/adventure.json';
import common from './en/common.json';
import dashboard from './en/dashboard.json';
import gate from './en/gate.json';
import home from './en/home.json';
import legal from './en/legal.json';
import onboarding from './en/onboarding.json';
import parent from './en/parent.json';
import paywall from './en/paywall.json';
import profiles from './en/profiles.json';
import reward from './en/reward.json';
import settings from './en/settings.json';
import stickerBook from './en/stickerBook.json';
import storyPicker from './en/storyPicker.json';
import root from './en/root.json';

const en = {
  adventure,
  common,
  dashboard,
  gate,
  home,
  legal,
  onboarding,
  parent,
  paywall,
  profiles,
  reward,
  root,
  settings,
  stickerBook,
  storyPicker,
};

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
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders values as plain text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
