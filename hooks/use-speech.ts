import { useCallback, useEffect, useRef, useState } from 'react';
import { doNothing } from 'remeda';

import type { Utterance } from '@/content/utterance';
import { useDatabase } from '@/contexts/database-context';
import { useServices } from '@/contexts/services-context';
import { useLifecycle } from '@/hooks/use-lifecycle';
import type { SoundEffect } from '@/services/types';
import { getVoice } from '@/services/voice';

type Speech = {
  /**
   * Replaces the current utterance. Resolves when it ends, is stopped or fails. Silent when muted
   * or in the background.
   */
  speak(utterance: Utterance): Promise<void>;
  /** Stops only an utterance that this hook instance started. */
  stopSpeaking(): void;
  playSoundEffect(effect: SoundEffect): void;
  isSpeaking: boolean;
};

/** Kiko's voice for one screen. The functions are stable; unmounting or backgrounding stops it. */
export function useSpeech(): Speech {
  const { audioOutput, system } = useServices();
  const database = useDatabase();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const currentPlayback = useRef<Promise<void> | null>(null);

  const speak = useCallback(
    async (utterance: Utterance): Promise<void> => {
      const { settings } = database.getSnapshot();
      if (!settings.soundOn || system.getLifecycleState() === 'background') return;

      const voice = getVoice(utterance.language, settings, system.getLocale());
      // Every line is also on screen, so play continues after a failed clip.
      const playback = audioOutput.playUtterance(utterance, voice).catch(doNothing());
      currentPlayback.current = playback;
      setIsSpeaking(true);
      await playback;
      if (currentPlayback.current !== playback) return;
      currentPlayback.current = null;
      setIsSpeaking(false);
    },
    [audioOutput, database, system],
  );

  const stopSpeaking = useCallback((): void => {
    if (currentPlayback.current) audioOutput.stopUtterance();
  }, [audioOutput]);

  const playSoundEffect = useCallback(
    (effect: SoundEffect): void => {
      if (database.getSnapshot().settings.soundOn) audioOutput.playSoundEffect(effect);
    },
    [audioOutput, database],
  );

  useEffect(() => stopSpeaking, [stopSpeaking]);
  useLifecycle((state) => {
    if (state === 'background') stopSpeaking();
  });

  return { speak, stopSpeaking, playSoundEffect, isSpeaking };
}
