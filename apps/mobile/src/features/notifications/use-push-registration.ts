import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiClient } from '../../api/client';
import { useIsOnline } from '../../api/connectivity';
import { usePlatform } from '../../platform/platform';

/** Attaches the device's token to the session at launch. After a failure, each return to the foreground retries. */
export function usePushRegistration(isPermitted: boolean): void {
  const { push, errorReporter } = usePlatform();
  const api = useApiClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isPermitted || !isOnline) return undefined;
    let isRegistered = false;

    async function registerToken(): Promise<void> {
      const pushToken = await push.getToken();
      // The API client reports its own failures.
      isRegistered = await api.call('registerPushToken', { pushToken }).then(
        () => true,
        () => false,
      );
    }

    registerToken().catch(errorReporter.reportError);
    return focusManager.subscribe((isFocused) => {
      if (isFocused && !isRegistered) registerToken().catch(errorReporter.reportError);
    });
  }, [isPermitted, isOnline, push, api, errorReporter]);
}
