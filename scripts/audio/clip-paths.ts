import type { Language } from '@/content/enums';

export const AUDIO_DIRECTORY = 'assets/audio';
/** Maps each clip's path to the text or the recording that it was generated from. */
export const MANIFEST_PATH = `${AUDIO_DIRECTORY}/manifest.json`;

/** Android drops non-ASCII characters from resource names, so they are written as code points. */
function getFileStem(lineId: string): string {
  return lineId.replace(/[^\w.]/gu, (character) => `u${character.codePointAt(0)!.toString(16)}`);
}

/** Relative to AUDIO_DIRECTORY. */
export function getClipPath(language: Language, lineId: string): string {
  return `${language}/${getFileStem(lineId)}.mp3`;
}

export function getOverridePath(language: Language, lineId: string): string {
  return `assets/audio-overrides/${language}/${getFileStem(lineId)}.wav`;
}
