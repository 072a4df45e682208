import { router } from 'expo-router';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useProfile } from '../auth/account-provider';
import { NotificationsButton } from '../notifications/notifications-button';
import { PlayerProfile, PlayerProfileSkeleton } from '../players/player-profile';
import { usePlayerPage } from '../players/use-player-page';

export function ProfileScreen(): ReactNode {
  const query = usePlayerPage(useProfile().id);
  return (
    <Screen
      kind="tab"
      title=""
      onRefresh={query.refetch}
      actions={
        <>
          <IconButton label="Find players" icon={MagnifyingGlassIcon} onPress={() => router.push('/players/search')} />
          <NotificationsButton />
          <IconButton label="Settings" icon={GearIcon} onPress={() => router.push('/settings')} />
        </>
      }
    >
      <QueryView query={query} skeleton={<PlayerProfileSkeleton />}>
        {(page) => <PlayerProfile page={page} />}
      </QueryView>
    </Screen>
  );
}
