import pTimeout from 'p-timeout';
import { doNothing } from 'remeda';

import { CLIPS, SOUND_EFFECTS } from '@/assets/audio';
import type { Language } from '@/content/enums';
import type { Line, Utterance } from '@/content/utterance';
import { audioSessionLock, enablePlaybackMode } from '@/services/device/audio-session';
import { createClipPlayer } from '@/services/device/clip-player';
import { createSpeechSynthesizer } from '@/services/device/speech-synthesizer';
import type { AudioOutput, DeviceLocale, Voice } from '@/services/types';

const AUDIO_SESSION_TIMEOUT_MS = 1500;

export function createAudioOutput(getLocale: () => DeviceLocale): AudioOutput {
  const linePlayer = createClipPlayer();
  const effectPlayer = createClipPlayer();
  const synthesizer = createSpeechSynthesizer(getLocale);
  let currentUtterance: AbortController | null = null;

  // For sound effects that precede the first utterance.
  void audioSessionLock.runExclusive(enablePlaybackMode);

  function stopUtterance(): void {
    currentUtterance?.abort();
    linePlayer.stopClip();
    synthesizer.stopText();
  }

  async function playUtterance({ language, lines }: Utterance, voice: Voice): Promise<void> {
    stopUtterance();
    currentUtterance = new AbortController();
    const { signal } = currentUtterance;

    await pTimeout(audioSessionLock.runExclusive(enablePlaybackMode), {
      milliseconds: AUDIO_SESSION_TIMEOUT_MS,
      message: false,
    });
    const voiceId = voice === 'device' ? await synthesizer.findVoiceId(language) : undefined;

    for (const line of lines) {
      if (signal.aborted) return;
      const wasSynthesized = voiceId !== undefined && (await trySpeakLine(line, language, voiceId));
      if (!wasSynthesized && !signal.aborted)
        await linePlayer.playClip(getClipAsset(line, language));
    }
  }

  /** Android also lists voices whose data is not installed, and reports an error for them. */
  function trySpeakLine(line: Line, language: Language, voiceId: string): Promise<boolean> {
    return synthesizer.speakText(line.text, language, voiceId).then(
      () => true,
      () => false,
    );
  }

  return {
    playUtterance,
    stopUtterance,

    playSoundEffect(effect) {
      // Waits for a closing microphone, which would silence the effect on iOS.
      audioSessionLock
        .waitForUnlock()
        .then(() => effectPlayer.playClip(SOUND_EFFECTS[effect]))
        .catch(doNothing());
    },

    async hasDeviceVoice(language) {
      await synthesizer.refreshVoices();
      return (await synthesizer.findVoiceId(language)) !== undefined;
    },
  };
}

function getClipAsset(line: Line, language: Language): number {
  const requireClip = CLIPS[language][line.id];
  if (!requireClip) throw new Error(`Line "${line.id}" has no clip in language "${language}".`);
  return requireClip();
}
