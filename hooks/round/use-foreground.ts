import { useState } from 'react';

import { useServices } from '@/contexts/services-context';
import { useLifecycle } from '@/hooks/use-lifecycle';

const ABANDON_TIMEOUT_MS = 10 * 60 * 1000;

/** `away` is the background or an interruption such as a call. */
export type ForegroundStatus = 'foreground' | 'away' | 'timedOut';

/** Timers do not run in the background, so a return after more than 10 minutes gives `timedOut`. */
export function useForeground(): ForegroundStatus {
  const { system } = useServices();
  // A round can mount in the background, because Home opens it after speaking the mode's name.
  const [leftAt, setLeftAt] = useState(() =>
    system.getLifecycleState() === 'active' ? null : Date.now(),
  );
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useLifecycle((state) => {
    const now = Date.now();
    if (state === 'active' && leftAt !== null && now - leftAt > ABANDON_TIMEOUT_MS) {
      setHasTimedOut(true);
    }
    setLeftAt((previous) => (state === 'active' ? null : (previous ?? now)));
  });

  if (hasTimedOut) return 'timedOut';
  return leftAt === null ? 'foreground' : 'away';
}
