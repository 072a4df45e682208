import type { PermissionStatus } from '../capabilities';

export function mapPermission({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
