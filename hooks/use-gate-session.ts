import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Gate } from '@/contexts/gate-context';
import { useLifecycle } from '@/hooks/use-lifecycle';

/** Android can deliver a sheet's result shortly before it reports the return to the foreground. */
const RESUME_GRACE_PERIOD_MS = 3000;

/** `suspended` is closed after having been open: the parent area stays mounted behind the gate. */
type GateStatus = 'closed' | 'open' | 'suspended';

type GateSession = Gate & { status: GateStatus; setStatus(status: GateStatus): void };

export function useGateSession(): GateSession {
  const [status, setStatus] = useState<GateStatus>('closed');
  const exemptOperationCount = useRef(0);
  const operationEndedAtMs = useRef(0);
  const isInBackground = useRef(false);

  // A child screen has opened on top of this route.
  if (!useIsFocused() && status !== 'closed') setStatus('closed');

  function suspendUnlessExempt(): void {
    if (status !== 'open' || exemptOperationCount.current > 0) return;
    Keyboard.dismiss();
    setStatus('suspended');
  }

  useLifecycle((state) => {
    // The exempt operation ended in the background, and the app was not resumed with it.
    const isLateResume =
      isInBackground.current && Date.now() - operationEndedAtMs.current > RESUME_GRACE_PERIOD_MS;
    isInBackground.current = state === 'background';
    if (isInBackground.current || isLateResume) suspendUnlessExempt();
  });

  async function runWithGateOpen<Result>(operation: () => Promise<Result>): Promise<Result> {
    exemptOperationCount.current += 1;
    return operation().finally(() => {
      exemptOperationCount.current -= 1;
      operationEndedAtMs.current = Date.now();
    });
  }

  return { status, setStatus, runWithGateOpen };
}
