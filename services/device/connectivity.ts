import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/types';

export function createConnectivity(): Connectivity {
  // By default NetInfo sends a request to Google every 60 s on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOnline() {
      // `fetch` returns a cached state, which misses changes made while the app was suspended.
      const { isConnected } = await NetInfo.refresh();
      // Null means unknown, and then the store is worth trying.
      return isConnected !== false;
    },
  };
}
