import type { Permission, PermissionName, PermissionStatus, TokenStorage } from '@/services/types';

const TOKEN_KEY = 'keepsight.token';

export const tokenStorage: TokenStorage = {
  load: async () => localStorage.getItem(TOKEN_KEY),
  save: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

/**
 * The localStorage key `keepsight.permission.<name>` presets a PermissionStatus. The default is `granted`. A request
 * grants an `undetermined` permission and leaves any other status as it is.
 */
function createPermission(name: PermissionName): Permission {
  const key = `keepsight.permission.${name}`;
  const getStatus = async (): Promise<PermissionStatus> => (localStorage.getItem(key) ?? 'granted') as PermissionStatus;
  return {
    getStatus,
    async request() {
      if (localStorage.getItem(key) === 'undetermined') localStorage.setItem(key, 'granted');
      return getStatus();
    },
  };
}

export const permissions: Record<PermissionName, Permission> = {
  camera: createPermission('camera'),
  location: createPermission('location'),
  microphone: createPermission('microphone'),
  notifications: createPermission('notifications'),
};
