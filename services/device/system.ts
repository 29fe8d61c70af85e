import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

import type { System } from '@/services/types';

const KEEP_AWAKE_TAG = 'adventure';

/** No member throws or rejects: play continues without any of these features. */
export function createSystem(): System {
  return {
    getLocale() {
      // Despite its type, the list is empty when Android cannot read any locale.
      const locale = getLocales().at(0);
      return { languageCode: locale?.languageCode ?? null, regionCode: locale?.regionCode ?? null };
    },

    getLifecycleState() {
      const state = AppState.currentState;
      return state === 'inactive' || state === 'background' ? state : 'active';
    },

    subscribeToLifecycle(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
      });
      return () => subscription.remove();
    },

    openSettings: () => ignoreFailure(() => Linking.openSettings()),

    setKeepAwake(isEnabled) {
      void ignoreFailure(() =>
        isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      );
    },

    triggerHaptic(kind) {
      void ignoreFailure(() =>
        kind === 'success'
          ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
          : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
      );
    },
  };
}

async function ignoreFailure(action: () => Promise<unknown>): Promise<void> {
  try {
    await action();
  } catch {
    // The device lacks the feature, or Android has no current activity.
  }
}
