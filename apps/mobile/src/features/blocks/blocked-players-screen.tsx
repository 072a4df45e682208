import { FlashList } from '@shopify/flash-list';
import type { RouteOutput } from '@streetball/core/contract/routes';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApiQuery } from '../../api/use-api-query';
import { usePlatform } from '../../platform/platform';
import { AvatarLink } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { ListSkeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { formatCalendarDate } from '../../ui/time';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { getWallClock } from '../../ui/wall-clock';
import { useBlockPlayer } from './use-block-player';

const TITLE = 'Blocked players';

type BlockedPlayer = RouteOutput<'listBlockedPlayers'>['players'][number];

function BlockedPlayerRow({ player }: { player: BlockedPlayer }): ReactNode {
  const { unblockPlayer, isPending } = useBlockPlayer();
  const { date } = getWallClock(player.blockedAt, usePlatform().timeZone);
  return (
    <ListRow
      title={player.displayName}
      subtitle={`Since ${formatCalendarDate(date, 'MMM d, yyyy')}`}
      leading={<AvatarLink id={player.id} name={player.displayName} />}
      action={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${player.displayName}`}
          variant="secondary"
          size="small"
          isLoading={isPending}
          onPress={() => unblockPlayer(player)}
        />
      }
    />
  );
}

export function BlockedPlayersScreen(): ReactNode {
  const query = useApiQuery('listBlockedPlayers', {}, { topics: ['account:blocks'] });
  const refreshControl = useRefreshControl(query.refetch);
  const insets = useSafeAreaInsets();
  return (
    <QueryScreen title={TITLE} query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {({ players }) =>
        players.length === 0 ? (
          <Screen title={TITLE} onRefresh={query.refetch}>
            <EmptyState
              title="Nobody blocked"
              message="If someone bothers you, block them from their profile or a chat."
            >
              <Button label="Go back" variant="secondary" onPress={navigateBack} />
            </EmptyState>
          </Screen>
        ) : (
          <Screen title={TITLE} isScrollable={false}>
            <FlashList
              data={players}
              keyExtractor={(player) => player.id}
              renderItem={({ item }) => <BlockedPlayerRow player={item} />}
              ItemSeparatorComponent={Divider}
              ListHeaderComponent={
                <Text variant="caption" style={{ paddingTop: 4, paddingBottom: 8 }}>
                  They can’t message, challenge or invite you, or join your runs. They aren’t told.
                </Text>
              }
              refreshControl={refreshControl}
              contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
