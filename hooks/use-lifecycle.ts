import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/services-context';
import type { LifecycleState } from '@/services/types';

/** Calls `onChange` whenever the app moves between foreground, interruption and background. */
export function useLifecycle(onChange: (state: LifecycleState) => void): void {
  const { system } = useServices();
  const handleChange = useEffectEvent(onChange);
  useEffect(() => system.subscribeToLifecycle((state) => handleChange(state)), [system]);
}
