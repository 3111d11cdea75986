import type { PermissionResponse } from 'expo';

import type { Permission } from './types';

type PermissionQuery = () => Promise<PermissionResponse>;

export function createPermission(
  getResponse: PermissionQuery,
  requestResponse: PermissionQuery,
): Permission {
  return {
    async getStatus() {
      const { status, canAskAgain } = await getResponse();
      // Android reports an expired one-time grant as `denied`, and only a new request renews it.
      return status === 'denied' && canAskAgain ? 'undetermined' : status;
    },

    async request() {
      // On Android, a request pauses the activity even when the permission is already granted.
      if ((await getResponse()).granted) return 'granted';
      return (await requestResponse()).status;
    },
  };
}
