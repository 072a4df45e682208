import type { PushAdapter } from '../src/platform/push';

export function createFakePush(): PushAdapter {
  return { getPermission: async () => 'granted' };
}
