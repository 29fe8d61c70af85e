import { useEffect, type Dispatch } from 'react';

import { findNextDotIndex, type RoundEvent, type RoundState } from '@/game/round/round-state';

const DOT_TAP_TIMEOUT_MS = 3000;

/** Kiko counts the next dot when the child does not, so that counting always ends. */
export function useAutoCount(
  state: RoundState,
  isPaused: boolean,
  dispatch: Dispatch<RoundEvent>,
): void {
  const isWaiting = state.phase === 'counting' && state.cue === null && !isPaused;
  const dotIndex = isWaiting ? findNextDotIndex(state) : undefined;

  useEffect(() => {
    if (dotIndex === undefined) return;
    const timeout = setTimeout(
      () => dispatch({ type: 'dotCounted', dotIndex }),
      DOT_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [dispatch, dotIndex]);
}
