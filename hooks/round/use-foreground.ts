import { useRef, useState } from 'react';

import { useLifecycle } from '@/hooks/use-lifecycle';

const ABANDON_TIMEOUT_MS = 10 * 60 * 1000;

/** `away` is the background or an interruption such as a call. */
export type ForegroundStatus = 'foreground' | 'away' | 'timedOut';

/** Timers do not run in the background, so a return after more than 10 minutes gives `timedOut`. */
export function useForeground(): ForegroundStatus {
  const [status, setStatus] = useState<ForegroundStatus>('foreground');
  const leftAt = useRef<number | null>(null);

  useLifecycle((state) => {
    if (state !== 'active') {
      leftAt.current ??= Date.now();
      setStatus('away');
    } else if (leftAt.current !== null) {
      setStatus(Date.now() - leftAt.current > ABANDON_TIMEOUT_MS ? 'timedOut' : 'foreground');
      leftAt.current = null;
    }
  });

  return status;
}
