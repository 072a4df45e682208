import type { PermissionStatus } from './capabilities';

export interface PushAdapter {
  getPermission: () => Promise<PermissionStatus>;
}
