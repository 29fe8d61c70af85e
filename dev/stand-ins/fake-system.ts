import type { DeviceLocale, LifecycleState, System } from '@/services/types';

export type FakeSystem = System & {
  openSettingsCount: number;
  isKeptAwake: boolean;
  hapticCount: number;
  emitLifecycle(state: LifecycleState): void;
};

export function createFakeSystem(
  locale: DeviceLocale = { languageCode: 'en', regionCode: 'GB' },
): FakeSystem {
  const listeners = new Set<(state: LifecycleState) => void>();
  let lifecycleState: LifecycleState = 'active';

  const system: FakeSystem = {
    openSettingsCount: 0,
    isKeptAwake: false,
    hapticCount: 0,
    emitLifecycle(state) {
      lifecycleState = state;
      [...listeners].forEach((listener) => listener(state));
    },

    getLocale: () => locale,
    getLifecycleState: () => lifecycleState,
    subscribeToLifecycle(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSettings() {
      system.openSettingsCount += 1;
    },
    setKeepAwake(isEnabled) {
      system.isKeptAwake = isEnabled;
    },
    triggerHaptic() {
      system.hapticCount += 1;
    },
  };
  return system;
}
