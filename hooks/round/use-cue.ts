import pTimeout from 'p-timeout';
import { useEffect, useEffectEvent } from 'react';
import { doNothing } from 'remeda';

import type { Cue } from '@/game/round/round-state';
import { useSpeech } from '@/hooks/use-speech';

/** Above the longest utterance, for a player that never reports its end. */
const UTTERANCE_TIMEOUT_MS = 20_000;

type Options = {
  /** Keeps a card on screen when sound is off or its clip fails. */
  minDurationMs: number;
  /** iOS plays nothing until the microphone has been released. */
  waitForPlaybackMode(): Promise<void>;
  onEnd(cue: Cue): void;
};

/** Speaks each new `cue`, and stops when it is replaced. Returns whether Kiko is speaking. */
export function useCue(cue: Cue | null, options: Options): boolean {
  const { speak, stopSpeaking, playSoundEffect, isSpeaking } = useSpeech();
  const waitForPlaybackMode = useEffectEvent(options.waitForPlaybackMode);
  const reportEnd = useEffectEvent(options.onEnd);
  const getMinDurationMs = useEffectEvent(() => options.minDurationMs);

  useEffect(() => {
    if (cue === null) return;
    let isCancelled = false;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    async function playCue({ utterance, soundEffect }: Cue): Promise<void> {
      await waitForPlaybackMode();
      if (isCancelled) return;
      if (soundEffect) playSoundEffect(soundEffect);
      await pTimeout(speak(utterance), {
        milliseconds: UTTERANCE_TIMEOUT_MS,
        fallback: doNothing(),
      });
    }

    const minDuration = new Promise((resolve) => {
      timeout = setTimeout(resolve, getMinDurationMs());
    });
    void Promise.all([playCue(cue), minDuration]).then(() => {
      if (!isCancelled) reportEnd(cue);
    });

    return () => {
      isCancelled = true;
      clearTimeout(timeout);
      stopSpeaking();
    };
  }, [cue, playSoundEffect, speak, stopSpeaking]);

  return isSpeaking;
}
