import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/services-context';

type CameraAccess = 'checking' | 'granted' | 'denied';

/** Checks again whenever `isVisible` turns true, since system settings may have changed it. */
export function useCameraAccess(isVisible: boolean): CameraAccess {
  const { camera } = useServices();
  const [access, setAccess] = useState<CameraAccess>('checking');
  // The system prompt itself takes the app out of the foreground, so it must not repeat.
  const hasRequested = useRef(false);

  useEffect(() => {
    if (!isVisible) return;
    let isCancelled = false;

    async function checkPermission(): Promise<boolean> {
      const permission = await camera.getPermission();
      if (permission !== 'undetermined' || hasRequested.current) return permission === 'granted';
      hasRequested.current = true;
      return (await camera.requestPermission()) === 'granted';
    }

    void checkPermission()
      .catch(() => false)
      .then((isGranted) => {
        if (!isCancelled) setAccess(isGranted ? 'granted' : 'denied');
      });
    return () => {
      isCancelled = true;
      setAccess((previous) => (previous === 'granted' ? 'checking' : previous));
    };
  }, [camera, isVisible]);

  return access;
}
