import type { Language } from '@/content/enums';
import type { UtteranceFile } from '@/content/schemas';
import en from '@/content/utterances/en.json';

export const UTTERANCE_FILES: Record<Language, UtteranceFile> = {
  en,
  es: en,
  fr: en,
  pt: en,
  it: en,
  de: en,
  nl: en,
  ko: en,
};
