import { useRef } from 'react';

const DOUBLE_TAP_WINDOW_MS = 400;

/** Returns a function that runs `action` unless it ran one within the last 400 ms. */
export function useTapGuard(): (action: () => void) => void {
  const lastTapAt = useRef(-Infinity);

  return (action) => {
    const now = Date.now();
    // The absolute value keeps taps working after the clock has been moved back.
    if (Math.abs(now - lastTapAt.current) < DOUBLE_TAP_WINDOW_MS) return;
    lastTapAt.current = now;
    action();
  };
}
