import { useEffect, useState } from 'react';
import { doNothing } from 'remeda';

import { useGate } from '@/contexts/gate-context';
import { useServices } from '@/contexts/services-context';
import { useLifecycle } from '@/hooks/use-lifecycle';
import type { PermissionStatus } from '@/services/types';

type MicrophonePermission = {
  /** Null until the system has replied. */
  permission: PermissionStatus | null;
  requestPermission(): void;
};

export function useMicrophonePermission(): MicrophonePermission {
  const { microphoneMeter } = useServices();
  const { runWithGateOpen } = useGate();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    microphoneMeter.getPermission().then(setPermission, doNothing());
  }, [microphoneMeter]);
  // The parent may have changed it in the system settings.
  useLifecycle((state) => {
    if (state === 'active') microphoneMeter.getPermission().then(setPermission, doNothing());
  });

  function requestPermission(): void {
    runWithGateOpen(() => microphoneMeter.requestPermission()).then(setPermission, () =>
      setPermission('denied'),
    );
  }

  return { permission, requestPermission };
}
