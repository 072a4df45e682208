import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { usePushPermission } from './notifications-provider';

/** Renders nothing while push is permitted. */
export function PushPermissionNotice(): ReactNode {
  const { openSystemSettings } = usePlatform();
  const { permission, requestPermission } = usePushPermission();
  if (permission === 'undetermined') {
    return (
      <Notice
        icon={BellIcon}
        tone="accent"
        title="Hear about it first"
        message="Get runs, replies and changes of plan while the app is closed."
      >
        <Button label="Turn on notifications" size="small" onPress={requestPermission} />
      </Notice>
    );
  }
  if (permission === 'denied') {
    return (
      <Notice icon={BellIcon} title="Push is off on this phone" message="You still get everything in your inbox.">
        <Button label="Open Settings" size="small" variant="floating" onPress={() => void openSystemSettings()} />
      </Notice>
    );
  }
  return null;
}
