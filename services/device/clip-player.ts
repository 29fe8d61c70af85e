import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

/** A player reports its position every 500 ms while it plays. */
const STALL_TIMEOUT_MS = 3000;

type ClipPlayer = {
  /** Replaces the current clip. Resolves when it ends, is stopped or stalls; rejects on an error. */
  playClip(assetId: number): Promise<void>;
  stopClip(): void;
};

/** Holds at most one native player, because Android runs out of them after about 40. */
export function createClipPlayer(): ClipPlayer {
  let idlePlayer: AudioPlayer | null = null;
  let abortPlayback: (() => void) | null = null;

  function stopClip(): void {
    abortPlayback?.();
  }

  function playClip(assetId: number): Promise<void> {
    stopClip();

    return new Promise((resolve, reject) => {
      const player = idlePlayer ?? createAudioPlayer(null, { keepAudioSessionActive: true });
      idlePlayer = null;
      let lastPosition = 0;
      let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);

      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) {
          fail(new Error(`Playback of asset ${assetId} failed: ${status.error}`));
        } else if (status.didJustFinish) {
          finish();
        } else if (status.currentTime !== lastPosition) {
          lastPosition = status.currentTime;
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
        }
      });

      function unsubscribe(): void {
        clearTimeout(stallTimer);
        subscription.remove();
        abortPlayback = null;
      }

      function finish(): void {
        unsubscribe();
        idlePlayer = player;
        resolve();
      }

      function abort(): void {
        unsubscribe();
        resolve();
        releasePlayer(player);
      }

      function fail(error: unknown): void {
        unsubscribe();
        reject(error);
        releasePlayer(player);
      }

      abortPlayback = abort;
      try {
        player.replace(assetId);
        player.play();
      } catch (error) {
        fail(error);
      }
    });
  }

  return { playClip, stopClip };
}

/**
 * A player with an unfinished clip is not reused: expo-audio resumes it when the app returns to
 * the foreground, even after `pause()`, and its late events would end the next clip.
 */
function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}
