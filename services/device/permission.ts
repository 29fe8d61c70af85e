import type { PermissionResponse } from 'expo';

import type { Permission } from '@/services/types';

type ResponseSource = () => Promise<PermissionResponse>;

export function createPermission(
  getResponse: ResponseSource,
  requestResponse: ResponseSource,
): Permission {
  let wasRefusedSinceLaunch = false;

  return {
    async getPermission() {
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      // Android reports an expired "Only this time" grant as denied, although it will prompt again.
      return canAskAgain && !wasRefusedSinceLaunch ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const { granted } = await requestResponse();
      wasRefusedSinceLaunch = !granted;
      return granted ? 'granted' : 'denied';
    },
  };
}
