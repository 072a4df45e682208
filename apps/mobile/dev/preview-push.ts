import type { PushAdapter } from '../src/platform/push';
import { getPreviewSettings } from './preview-settings';

export function createPreviewPush(): PushAdapter {
  return { getPermission: () => Promise.resolve(getPreviewSettings().pushPermission) };
}
