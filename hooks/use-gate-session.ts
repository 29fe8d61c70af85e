import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Gate } from '@/contexts/gate-context';
import { useLifecycle } from '@/hooks/use-lifecycle';

/** `suspended` is closed after having been open: the parent area stays mounted behind the gate. */
type GateStatus = 'closed' | 'open' | 'suspended';

type GateSession = Gate & { status: GateStatus; setStatus(status: GateStatus): void };

export function useGateSession(): GateSession {
  const [status, setStatus] = useState<GateStatus>('closed');
  const exemptOperationCount = useRef(0);

  // A child screen has opened on top of this route.
  if (!useIsFocused() && status !== 'closed') setStatus('closed');

  useLifecycle((state) => {
    if (state !== 'background' || status !== 'open' || exemptOperationCount.current > 0) return;
    Keyboard.dismiss();
    setStatus('suspended');
  });

  async function runWithGateOpen<Result>(operation: () => Promise<Result>): Promise<Result> {
    exemptOperationCount.current += 1;
    return operation().finally(() => {
      exemptOperationCount.current -= 1;
    });
  }

  return { status, setStatus, runWithGateOpen };
}
