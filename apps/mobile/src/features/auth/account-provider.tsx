import type { Profile } from '@streetball/core/contract/users';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccountStorageContext, type AccountStorage } from '../../api/account-storage';
import { createPersistOptions } from '../../api/cache-persistence';
import { createQueryClient } from '../../api/query-client';
import { RealtimeProvider } from '../../api/realtime/realtime-context';
import { useApiQuery } from '../../api/use-api-query';
import { useRequiredContext } from '../../required-context';
import { useSession } from './session-provider';

const ProfileContext = createContext<Profile | null>(null);

function ProfileProvider({ signInProfile, children }: PropsWithChildren<{ signInProfile: Profile }>): ReactNode {
  const { data: profile = signInProfile } = useApiQuery('getProfile', {}, { topics: ['account:profile'] });
  // Screens mount after the cache is restored, so a cached screen never shows its skeleton.
  return useIsRestoring() ? null : <ProfileContext value={profile}>{children}</ProfileContext>;
}

type AccountProviderProps = PropsWithChildren<{ token: string; profile: Profile; storage: AccountStorage }>;

/** Owns the cache, storage and socket of one account. It unmounts on sign-out, which discards them. */
export function AccountProvider({ token, profile, storage, children }: AccountProviderProps): ReactNode {
  const { expireSession } = useSession();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage));
  return (
    <AccountStorageContext value={storage}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <RealtimeProvider token={token} onUnauthenticated={expireSession}>
          <ProfileProvider signInProfile={profile}>{children}</ProfileProvider>
        </RealtimeProvider>
      </PersistQueryClientProvider>
    </AccountStorageContext>
  );
}

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'AccountProvider');
}

/** Null during profile setup. */
export function useOptionalProfile(): Profile | null {
  return use(ProfileContext);
}
