import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform';
import { useSession } from '../auth/session-provider';

/** Removes the previous account's pushes from the device. Call it at the root, which stays mounted after sign-out. */
export function usePushCleanup(): void {
  const { push, errorReporter } = usePlatform();
  const isSignedOut = useSession().session.status === 'signedOut';
  useEffect(() => {
    if (isSignedOut) push.clearPushes().catch(errorReporter.reportError);
  }, [isSignedOut, push, errorReporter]);
}
