import type { PermissionGateway, PermissionState } from '@/services/device/permissions';

export interface FakePermission extends PermissionGateway {
  permission: PermissionState;
  /** What the member answers when the app asks. */
  permissionAnswer: PermissionState;
}

export function createFakePermission(): FakePermission {
  return {
    permission: 'undetermined',
    permissionAnswer: 'granted',
    async getPermission() {
      return this.permission;
    },
    async requestPermission() {
      const canAsk = this.permission === 'undetermined' || this.permission === 'denied';
      if (canAsk) this.permission = this.permissionAnswer;
      return this.permission;
    },
  };
}
