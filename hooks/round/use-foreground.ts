import { useRef, useState } from 'react';

import { useLifecycle } from '@/hooks/use-lifecycle';

const ABANDON_TIMEOUT_MS = 10 * 60 * 1000;

/**
 * False in the background and during an interruption such as a call. Timers do not run in the
 * background, so `onTimeout` is called on a return after more than 10 minutes.
 */
export function useForeground(onTimeout: () => void): boolean {
  const [isForeground, setIsForeground] = useState(true);
  const leftAt = useRef<number | null>(null);

  useLifecycle((state) => {
    setIsForeground(state === 'active');
    if (state !== 'active') {
      leftAt.current ??= Date.now();
      return;
    }
    if (leftAt.current !== null && Date.now() - leftAt.current > ABANDON_TIMEOUT_MS) onTimeout();
    leftAt.current = null;
  });

  return isForeground;
}
