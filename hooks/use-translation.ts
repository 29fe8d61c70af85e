import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getParentLanguage } from '@/constants/i18n';
import type { Language } from '@/content/enums';

/** Child screens are written in the play language, whatever the device's language is. */
export function useChildTranslation(language: Language): TFunction {
  return useTranslation(undefined, { lng: language }).t;
}

export function useParentLanguage(): Language {
  return getParentLanguage(useTranslation().i18n.language);
}
