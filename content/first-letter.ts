import { getChoseong } from 'es-hangul';

import type { Language } from '@/content/enums';

/** Returns the upper-case initial of `word` without its accent; in Korean, the initial consonant. */
export function getFirstLetter(word: string, language: Language): string {
  if (language === 'ko') return getChoseong(word.charAt(0));
  // NFD separates an accent from its letter, but does not decompose the ligature Œ.
  return word.toUpperCase().normalize('NFD').replace('Œ', 'OE').charAt(0);
}
