import type { ReactElement } from 'react';

import { Picture, type PictureName } from '@/components/ui/picture';
import type { Language } from '@/content/enums';
import { useServices } from '@/contexts/services-context';
import { isLatinAmericanVariant } from '@/services/voice';

const FLAG_BY_LANGUAGE: Record<Language, PictureName> = {
  en: 'flag/us',
  es: 'flag/es',
  fr: 'flag/fr',
  pt: 'flag/br',
  it: 'flag/it',
  de: 'flag/de',
  nl: 'flag/nl',
  ko: 'flag/kr',
};

type Props = { language: Language; size: number };

export function Flag({ language, size }: Props): ReactElement {
  const { system } = useServices();
  const name = isLatinAmericanVariant(language, system.getLocale())
    ? 'flag/mx'
    : FLAG_BY_LANGUAGE[language];

  return <Picture name={name} size={size} />;
}
