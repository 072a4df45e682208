import { router } from 'expo-router';
import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useProfile } from '../auth/account-provider';
import { NotificationsButton } from '../notifications/notifications-button';
import { PlayerProfile, PlayerProfileSkeleton } from '../players/player-profile';
import { usePlayerPage } from '../players/use-player-page';

export function ProfileScreen(): ReactNode {
  const { id, isModerator, isUnderSixteen, homeCourt } = useProfile();
  const query = usePlayerPage(id);
  return (
    <Screen
      kind="tab"
      title=""
      onRefresh={query.refetch}
      actions={
        <>
          {isModerator && <IconButton label="Moderation" icon={GavelIcon} onPress={() => router.push('/moderation')} />}
          <IconButton label="Find players" icon={MagnifyingGlassIcon} onPress={() => router.push('/players/search')} />
          <NotificationsButton />
          <IconButton label="Settings" icon={GearIcon} onPress={() => router.push('/settings')} />
        </>
      }
    >
      <QueryView query={query} skeleton={<PlayerProfileSkeleton />}>
        {(page) => (
          <PlayerProfile page={page}>
            {isUnderSixteen && homeCourt === null && (
              <Notice
                icon={HouseIcon}
                tone="accent"
                title="Pick a home court"
                message="It’s how you hear about new runs."
                onPress={() => router.push('/settings/edit')}
              />
            )}
          </PlayerProfile>
        )}
      </QueryView>
    </Screen>
  );
}
