import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { doNothing } from 'remeda';

import { useServices } from '@/contexts/services-context';
import { useLifecycle } from '@/hooks/use-lifecycle';

/** Never prompts. Checks again on focus and on a return from the system settings. */
export function useCameraDenied(): boolean {
  const { camera } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  const checkPermission = useCallback((): void => {
    camera.getPermission().then((status) => setIsDenied(status === 'denied'), doNothing());
  }, [camera]);

  useFocusEffect(checkPermission);
  useLifecycle((state) => {
    if (state === 'active') checkPermission();
  });

  return isDenied;
}
