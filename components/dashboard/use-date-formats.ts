import { useMemo } from 'react';

import { useParentLanguage } from '@/hooks/use-translation';

type DateFormats = Record<
  'shortDate' | 'longDate' | 'shortWeekday' | 'longWeekday' | 'year',
  Intl.DateTimeFormat
>;

/** In the parent's language. */
export function useDateFormats(): DateFormats {
  const language = useParentLanguage();
  return useMemo(
    () => ({
      shortDate: new Intl.DateTimeFormat(language, { month: 'short', day: 'numeric' }),
      longDate: new Intl.DateTimeFormat(language, { month: 'long', day: 'numeric' }),
      shortWeekday: new Intl.DateTimeFormat(language, { weekday: 'short' }),
      longWeekday: new Intl.DateTimeFormat(language, { weekday: 'long' }),
      year: new Intl.DateTimeFormat(language, { year: 'numeric' }),
    }),
    [language],
  );
}
