import { type Voice as SpeechVoice, VoiceQuality } from 'expo-speech';
import { Platform } from 'react-native';
import { firstBy } from 'remeda';

import type { Language } from '@/content/enums';
import type { DeviceLocale } from '@/services/types';
import { isLatinAmericanVariant } from '@/services/voice';

/** The regional variant in which each language's lines are written. */
const CONTENT_REGION_CODES: Record<Language, string> = {
  en: 'US',
  es: 'ES',
  fr: 'FR',
  pt: 'BR',
  it: 'IT',
  de: 'DE',
  nl: 'NL',
  ko: 'KR',
};

/** Apple's robotic and novelty voices (Eddy, Zarvox, Bubbles), which model no natural speech. */
const ROBOTIC_VOICE_PATTERN = /^com\.apple\.(eloquence|speech\.synthesis\.voice)\./;

/** The best offline voice for `language`: the expected regional variant first, then quality. */
export function selectVoice(
  voices: SpeechVoice[],
  language: Language,
  locale: DeviceLocale,
): SpeechVoice | undefined {
  const candidates = voices.filter(
    (voice) =>
      getVoiceLocale(voice).languageCode === language &&
      isOffline(voice) &&
      !ROBOTIC_VOICE_PATTERN.test(voice.identifier),
  );

  function isExpectedVariant(voice: SpeechVoice): boolean {
    const voiceLocale = getVoiceLocale(voice);
    return isLatinAmericanVariant(language, locale)
      ? isLatinAmericanVariant(language, voiceLocale)
      : voiceLocale.regionCode === CONTENT_REGION_CODES[language];
  }

  return firstBy(
    candidates,
    [isExpectedVariant, 'desc'],
    [(voice) => voice.quality === VoiceQuality.Enhanced, 'desc'],
  );
}

function getVoiceLocale(voice: SpeechVoice): DeviceLocale {
  const [languageCode = null, regionCode = null] = voice.language.split(/[-_]/);
  return { languageCode, regionCode };
}

function isOffline(voice: SpeechVoice): boolean {
  if ('localService' in voice) return voice.localService === true;
  // expo-speech omits Android's network flag. By convention, offline voices end in "-local".
  return Platform.OS !== 'android' || voice.identifier.endsWith('-local');
}
