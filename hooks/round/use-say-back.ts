import pTimeout from 'p-timeout';
import { useEffect, useRef, useState, type Dispatch } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { clamp, doNothing } from 'remeda';

import { useDatabaseSnapshot } from '@/contexts/database-context';
import { useServices } from '@/contexts/services-context';
import type { RoundEvent } from '@/game/round/round-state';
import { detectVoice, MAX_VOICE_DURATION_MS } from '@/game/round/voice-detection';
import type { LevelSample } from '@/services/types';

const RELEASE_TIMEOUT_MS = 1000;
/** The levels, in dBFS, at which the bars are empty and full. */
const DISPLAY_RANGE_DB = { min: -60, max: -15 };

export type SayBack = {
  isMetering: boolean;
  /** From 0 to 1. */
  level: SharedValue<number>;
  waitForMicrophoneRelease(): Promise<void>;
};

function normalizeLevel(levelDb: number): number {
  const { min, max } = DISPLAY_RANGE_DB;
  return Number.isNaN(levelDb) ? 0 : (clamp(levelDb, DISPLAY_RANGE_DB) - min) / (max - min);
}

/** While `isListening`, runs the timeout and, if permitted, meters the microphone. */
export function useSayBack(
  isListening: boolean,
  timeoutSeconds: number,
  dispatch: Dispatch<RoundEvent>,
): SayBack {
  const { microphoneMeter } = useServices();
  const { voiceWaitOn } = useDatabaseSnapshot().settings;
  const [isMetering, setIsMetering] = useState(false);
  const level = useSharedValue(0);
  const release = useRef<Promise<void>>(Promise.resolve());

  useEffect(() => {
    if (!isListening) return;
    const endSayBack = (): void => dispatch({ type: 'sayBackEnded' });
    const samples: LevelSample[] = [];
    let timeout = setTimeout(endSayBack, timeoutSeconds * 1000);
    let isCancelled = false;
    let hasOpened = false;
    let hasVoice = false;

    function handleSample(sample: LevelSample): void {
      if (isCancelled) return;
      samples.push(sample);
      level.set(normalizeLevel(sample.levelDb));
      const activity = detectVoice(samples);
      if (activity.hasVoice && !hasVoice) {
        hasVoice = true;
        dispatch({ type: 'voiceDetected' });
        // A child who starts just before the timeout may finish, even if the samples stop.
        clearTimeout(timeout);
        timeout = setTimeout(endSayBack, MAX_VOICE_DURATION_MS - activity.voiceDurationMs);
      }
      if (activity.hasEnded) endSayBack();
    }

    async function openMicrophone(): Promise<void> {
      if ((await microphoneMeter.getPermission()) !== 'granted' || isCancelled) return;
      hasOpened = true;
      await microphoneMeter.startMetering(handleSample);
      if (!isCancelled) setIsMetering(true);
    }

    // Without the microphone, the button and the timeout still end the say-back.
    if (voiceWaitOn) openMicrophone().catch(doNothing());

    return () => {
      isCancelled = true;
      clearTimeout(timeout);
      level.set(0);
      setIsMetering(false);
      if (!hasOpened) return;
      const stopping = microphoneMeter.stopMetering();
      release.current = pTimeout(stopping, { milliseconds: RELEASE_TIMEOUT_MS }).catch(doNothing());
    };
  }, [dispatch, isListening, level, microphoneMeter, timeoutSeconds, voiceWaitOn]);

  return { isMetering, level, waitForMicrophoneRelease: () => release.current };
}
