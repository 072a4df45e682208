import { router, Stack, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { renderWithErrorBoundary } from '../../ui/screen-error-boundary';
import { AccountProvider } from '../auth/account-provider';
import { useSession } from '../auth/session-provider';
import { ChatProvider } from '../chat/chat-provider';
import { useLocationUpload } from '../location/use-location-upload';
import { NotificationsProvider } from '../notifications/notifications-provider';
import { useHideSplashScreen } from './use-hide-splash-screen';

const FORM_ROUTE_PATTERN = /\/(new|edit)$|^report$/;

function AccountStack(): ReactNode {
  useLocationUpload();
  useHideSplashScreen();
  return (
    <Stack
      screenLayout={renderWithErrorBoundary}
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: FORM_ROUTE_PATTERN.test(route.name) ? 'slide_from_bottom' : 'default',
      })}
    />
  );
}

/** Unlike Redirect, it reuses a sign-in screen that is already open, which would otherwise stay beneath the account. */
function SignInRedirect({ nextPath }: { nextPath: string | undefined }): ReactNode {
  useFocusEffect(
    useCallback(
      () => router.dismissTo({ pathname: '/sign-in', params: nextPath ? { next: nextPath } : {} }),
      [nextPath],
    ),
  );
  return null;
}

/** The layout of every screen that needs a profile. */
export function AccountLayout(): ReactNode {
  const { session, accountStorage } = useSession();
  const pathname = usePathname();
  // A layout that mounts without a session was opened by a link, which sign-in then returns to.
  const [linkPath] = useState(session.status === 'signedIn' || pathname === '/' ? undefined : pathname);

  if (session.status !== 'signedIn' || !accountStorage) return <SignInRedirect nextPath={linkPath} />;
  return (
    <AccountProvider key={session.token} token={session.token} profile={session.profile} storage={accountStorage}>
      <ChatProvider>
        <NotificationsProvider>
          <AccountStack />
        </NotificationsProvider>
      </ChatProvider>
    </AccountProvider>
  );
}
