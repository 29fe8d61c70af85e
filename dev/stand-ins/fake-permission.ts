import type { Permission, PermissionStatus } from '@/services/types';

export type PermissionSwitches = {
  permission: PermissionStatus;
  /** The answer to the system prompt, which appears only while `permission` is undetermined. */
  promptAnswer: 'granted' | 'denied';
};

export function createFakePermission(getSwitches: () => PermissionSwitches): Permission {
  return {
    getPermission: async () => getSwitches().permission,
    async requestPermission() {
      const switches = getSwitches();
      if (switches.permission === 'undetermined') switches.permission = switches.promptAnswer;
      return switches.permission;
    },
  };
}
