import type { Profile } from '@streetball/core/contract/users';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { createAccountStorage, eraseAccountData, type AccountStorage } from '../../api/account-storage';
import { ApiClientContext, createApiClient } from '../../api/client';
import { usePlatform } from '../../platform/platform';
import { useRequiredContext } from '../../required-context';
import { loadSession, saveSession, type SessionState } from './stored-session';

interface SessionControls {
  session: SessionState;
  accountStorage: AccountStorage | null;
  /** A null profile leads to profile setup. */
  startSession: (token: string, profile: Profile | null) => Promise<void>;
  /** Erases everything that this device stores about the account. Revoke the session on the server first. */
  endSession: () => Promise<void>;
  /** Returns to sign-in and keeps the account's data, including the chat outbox. */
  expireSession: () => void;
}

const SessionContext = createContext<SessionControls | null>(null);

/** Renders nothing until the stored session is read. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const platform = usePlatform();
  const { secureStorage, storage, errorReporter } = platform;
  const [session, setSession] = useState<SessionState | null>(null);
  const token = session && session.status !== 'signedOut' ? session.token : null;
  const userId = session?.status === 'signedIn' ? session.profile.id : null;

  useEffect(() => {
    loadSession(secureStorage).then(setSession, (error: unknown) => {
      errorReporter.reportError(error);
      setSession({ status: 'signedOut' });
    });
  }, [secureStorage, errorReporter]);
  useEffect(() => {
    if (session) saveSession(secureStorage, session).catch(errorReporter.reportError);
  }, [secureStorage, errorReporter, session]);
  useEffect(() => errorReporter.setUserId(userId), [errorReporter, userId]);

  // A late refusal of an earlier token must not end the current session.
  const expireSession = useCallback(
    () =>
      setSession((current) => {
        if (!current || current.status === 'signedOut' || current.token !== token) return current;
        return { status: 'signedOut', expiredEmail: current.status === 'signedIn' ? current.profile.email : undefined };
      }),
    [token],
  );
  const api = useMemo(() => createApiClient(platform, token, expireSession), [platform, token, expireSession]);
  const accountStorage = useMemo(
    () => (userId === null ? null : createAccountStorage(storage, userId)),
    [storage, userId],
  );

  const controls = useMemo<SessionControls | null>(
    () =>
      session && {
        session,
        accountStorage,
        expireSession,
        async startSession(newToken, profile) {
          await eraseAccountData(storage, profile?.id ?? null);
          setSession(
            profile ? { status: 'signedIn', token: newToken, profile } : { status: 'signingUp', token: newToken },
          );
        },
        async endSession() {
          accountStorage?.close();
          setSession({ status: 'signedOut' });
          await eraseAccountData(storage, null);
        },
      },
    [session, accountStorage, expireSession, storage],
  );

  if (!controls) return null;
  return (
    <SessionContext value={controls}>
      <ApiClientContext value={api}>{children}</ApiClientContext>
    </SessionContext>
  );
}

export function useSession(): SessionControls {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
