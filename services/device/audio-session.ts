import { Mutex } from 'async-mutex';
import { setAudioModeAsync } from 'expo-audio';
import { doNothing } from 'remeda';

/** Orders the changes to the app's one audio session, which playback and the microphone share. */
export const audioSessionLock = new Mutex();

/**
 * Plays despite the silent switch, and ends the record-only mode in which an AudioStream leaves
 * iOS. Never rejects: a failure, as during a phone call, is retried before the next utterance.
 */
export async function enablePlaybackMode(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }).catch(
    doNothing(),
  );
}
