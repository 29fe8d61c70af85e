import type { Language } from '@/content/enums';
import type { Settings } from '@/services/storage/records';
import type { DeviceLocale, Voice } from '@/services/types';

/** ISO 3166-1 codes of the Americas, and UN M49's code for Latin America. */
const AMERICAN_REGION_CODES = new Set(
  `419 AG AI AR AW BB BL BM BO BQ BR BS BZ CA CL CO CR CU CW DM DO EC FK GD GF GL GP GT GY HN HT JM
   KN KY LC MF MQ MS MX NI PA PE PM PR PY SR SV SX TC TT US UY VC VE VG VI`.split(/\s+/),
);

/** The engine that generates these languages' clips is too robotic to model speech. */
const DEVICE_VOICE_LANGUAGES: Language[] = ['nl', 'ko'];

export function isLatinAmericanVariant(language: Language, locale: DeviceLocale): boolean {
  return language === 'es' && AMERICAN_REGION_CODES.has(locale.regionCode ?? '');
}

export function getVoice(
  language: Language,
  settings: Pick<Settings, 'voiceByLanguage'>,
  locale: DeviceLocale,
): Voice {
  const isDeviceVoiceDefault =
    DEVICE_VOICE_LANGUAGES.includes(language) || isLatinAmericanVariant(language, locale);
  return settings.voiceByLanguage[language] ?? (isDeviceVoiceDefault ? 'device' : 'clips');
}
