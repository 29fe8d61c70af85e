import { standardizePronunciation } from 'es-hangul';

import type { Language } from '@/content/enums';

import pronunciations from './pronunciations.json';

const SPEED_PERCENT = 85;
const ESPEAK_WORDS_PER_MINUTE = Math.round((175 * SPEED_PERCENT) / 100);

export type Engine = {
  command: string;
  debianPackages: string;
  /** A file that exists only if the voice is installed; RHVoice ignores an unknown voice name. */
  voicePath?: string;
  getArguments(text: string, textPath: string, wavPath: string): string[];
};

function createRhVoiceEngine(voice: string, voicePackage: string): Engine {
  return {
    command: 'RHVoice-test',
    debianPackages: `rhvoice ${voicePackage}`,
    voicePath: `/usr/share/RHVoice/voices/${voice}`,
    getArguments: (_, textPath, wavPath) => [
      '-p',
      voice,
      '-r',
      `${SPEED_PERCENT}`,
      '-i',
      textPath,
      '-o',
      wavPath,
    ],
  };
}

function createPicoEngine(locale: string): Engine {
  return {
    command: 'pico2wave',
    debianPackages: 'libttspico-utils',
    // Pico clips its own output at full volume.
    getArguments: (text, _, wavPath) => [
      '-l',
      locale,
      '-w',
      wavPath,
      `<volume level="50"><speed level="${SPEED_PERCENT}">${text}</speed></volume>`,
    ],
  };
}

function createEspeakEngine(voice: string): Engine {
  return {
    command: 'espeak-ng',
    debianPackages: 'espeak-ng',
    getArguments: (_, textPath, wavPath) => [
      '-v',
      voice,
      '-p',
      '70',
      '-a',
      '60',
      '-s',
      `${ESPEAK_WORDS_PER_MINUTE}`,
      '-f',
      textPath,
      '-w',
      wavPath,
    ],
  };
}

export const ENGINES: Record<Language, Engine> = {
  en: createRhVoiceEngine('slt', 'rhvoice-english'),
  es: createPicoEngine('es-ES'),
  fr: createPicoEngine('fr-FR'),
  pt: createRhVoiceEngine('Leticia-F123', 'rhvoice-brazilian-portuguese'),
  it: createPicoEngine('it-IT'),
  de: createPicoEngine('de-DE'),
  nl: createEspeakEngine('nl'),
  ko: createEspeakEngine('ko'),
};

const RESPELLINGS: Partial<Record<Language, Record<string, string>>> = pronunciations;

/** Respells the words that the language's engine would mispronounce. */
export function getEngineText(language: Language, text: string): string {
  const respelledText = text
    .replaceAll('’', "'")
    .replace(/\p{L}+(-\p{L}+)*/gu, (word) => RESPELLINGS[language]?.[word.toLowerCase()] ?? word);
  return language === 'ko'
    ? respelledText.replace(/[가-힣]+/g, (word) => standardizePronunciation(word))
    : respelledText;
}
