import type { Language } from '@/content/enums';

/** Each language's own name for itself, so that it reads the same in every translation. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
  it: 'Italiano',
  de: 'Deutsch',
  nl: 'Nederlands',
  ko: '한국어',
};
