import * as Speech from 'expo-speech';
import pTimeout from 'p-timeout';
import { doNothing } from 'remeda';

import type { Language } from '@/content/enums';
import { selectVoice } from '@/services/device/voice-selection';
import type { DeviceLocale } from '@/services/types';

/** The speed of the bundled clips. */
const SPEECH_RATE = 0.85;
const VOICE_LIST_TIMEOUT_MS = 2000;
const SPEECH_BASE_TIMEOUT_MS = 4000;
/** Sized for Korean, where one character is a syllable. */
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 250;

type SpeechSynthesizer = {
  /** Reads the installed voices again. Never rejects. */
  refreshVoices(): Promise<void>;
  findVoiceId(language: Language): Promise<string | undefined>;
  /** Resolves when the text ends, is stopped or times out; rejects on an engine error. */
  speakText(text: string, language: Language, voiceId: string): Promise<void>;
  stopText(): void;
};

export function createSpeechSynthesizer(getLocale: () => DeviceLocale): SpeechSynthesizer {
  let voices: Speech.Voice[] = [];
  let latestRefresh: Promise<void> | null = null;
  let abortSpeech: (() => void) | null = null;

  async function loadVoices(): Promise<void> {
    voices = await Speech.getAvailableVoicesAsync().catch(() => voices);
  }

  function refreshVoices(): Promise<void> {
    // The list is pending until the engine has started. A late list serves later utterances.
    latestRefresh = pTimeout(loadVoices(), { milliseconds: VOICE_LIST_TIMEOUT_MS, message: false });
    return latestRefresh;
  }

  async function findVoiceId(language: Language): Promise<string | undefined> {
    await (latestRefresh ?? refreshVoices());
    return selectVoice(voices, language, getLocale())?.identifier;
  }

  function speakText(text: string, language: Language, voiceId: string): Promise<void> {
    return new Promise((resolve, reject) => {
      // iOS has no error event, so only the timeout ends a failed text there.
      const timeoutMs = SPEECH_BASE_TIMEOUT_MS + text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS;
      const timer = setTimeout(abort, timeoutMs);

      function settle(error?: Error): void {
        clearTimeout(timer);
        // The event of a stopped text arrives after the next text has started.
        if (abortSpeech === abort) abortSpeech = null;
        if (error) reject(error);
        else resolve();
      }

      function abort(): void {
        settle();
        Speech.stop().catch(doNothing());
      }

      abortSpeech = abort;
      // Without `voice`, an unavailable language silently falls back to the device's language.
      Speech.speak(text, {
        language,
        voice: voiceId,
        rate: SPEECH_RATE,
        onDone: () => settle(),
        onStopped: () => settle(),
        onError: settle,
      });
    });
  }

  return { refreshVoices, findVoiceId, speakText, stopText: () => abortSpeech?.() };
}
