import type { PermissionResponse } from 'expo';

import type { Permission } from './types';

type PermissionQuery = () => Promise<PermissionResponse>;

export function createPermission(
  getResponse: PermissionQuery,
  requestResponse: PermissionQuery,
): Permission {
  return {
    getStatus: async () => (await getResponse()).status,
    request: async () => (await requestResponse()).status,
  };
}
