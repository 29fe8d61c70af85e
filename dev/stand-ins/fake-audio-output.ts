import type { Language } from '@/content/enums';
import type { Utterance } from '@/content/utterance';
import type { AudioOutput, SoundEffect, Voice } from '@/services/types';

export type AudioSwitches = {
  /** How long each line of an utterance plays. */
  lineDurationMs: number;
  shouldPlaybackFail: boolean;
  deviceVoiceLanguages: Language[];
};

export type FakeAudioOutput = AudioOutput &
  AudioSwitches & {
    utterances: (Utterance & { voice: Voice })[];
    soundEffects: SoundEffect[];
    isPlaying: boolean;
  };

/** Silent. Records what the app asks to play. */
export function createFakeAudioOutput(switches: Partial<AudioSwitches> = {}): FakeAudioOutput {
  let finishPlayback: (() => void) | undefined;

  const output: FakeAudioOutput = {
    lineDurationMs: 100,
    shouldPlaybackFail: false,
    deviceVoiceLanguages: ['en', 'es', 'nl', 'ko'],
    ...switches,
    utterances: [],
    soundEffects: [],
    isPlaying: false,

    async playUtterance(utterance, voice) {
      output.stopUtterance();
      output.utterances.push({ ...utterance, voice });
      if (output.shouldPlaybackFail)
        throw new Error('Playback failed: shouldPlaybackFail is true.');

      output.isPlaying = true;
      await new Promise<void>((resolve) => {
        const timeout = setTimeout(
          output.stopUtterance,
          output.lineDurationMs * utterance.lines.length,
        );
        finishPlayback = () => {
          clearTimeout(timeout);
          resolve();
        };
      });
    },
    stopUtterance() {
      output.isPlaying = false;
      finishPlayback?.();
    },
    playSoundEffect(effect) {
      output.soundEffects.push(effect);
    },
    hasDeviceVoice: async (language) => output.deviceVoiceLanguages.includes(language),
  };
  return output;
}
