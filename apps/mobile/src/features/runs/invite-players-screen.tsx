import type { Run } from '@streetball/core/contract/runs';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { AvatarLink } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List, ListCard, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useShareLink } from '../../ui/share-button';
import { Tag } from '../../ui/tag';
import { showToast } from '../../ui/toast';
import { PlayerPickerSheet } from '../players/player-picker-sheet';
import { ActiveRunScreen } from './active-run-screen';
import { buildRunLink, describeRemainingCapacity } from './run-text';

const TITLE = 'Invite players';

function SuggestedPlayerRow({
  runId,
  player,
  isInvited,
}: {
  runId: string;
  player: PlayerSummary;
  isInvited: boolean;
}): ReactNode {
  const invitePlayer = useApiMutation('inviteRunPlayer');
  return (
    <ListRow
      leading={<AvatarLink id={player.id} name={player.displayName} />}
      title={player.displayName}
      trailing={isInvited && <Tag tone="success" icon={CheckCircleIcon} label="Invited" />}
      action={
        !isInvited && (
          <Button
            label="Invite"
            accessibilityLabel={`Invite ${player.displayName}`}
            variant="secondary"
            size="small"
            isLoading={invitePlayer.isPending}
            onPress={() => invitePlayer.mutate({ runId, playerId: player.id })}
          />
        )
      }
    />
  );
}

function InvitePlayers({ run }: { run: Run }): ReactNode {
  const runId = run.id;
  const shareLink = useShareLink();
  const [isSearching, setIsSearching] = useState(false);
  const options = useApiQuery('getRunInvitationOptions', { runId }, { topics: [`run:${runId}`] });
  const invitePlayer = useApiMutation('inviteRunPlayer');

  function inviteSearchResult({ id, displayName }: PlayerSummary): void {
    setIsSearching(false);
    if (id === run.host?.id || run.players.some((player) => player.id === id))
      return showToast(`${displayName} is already in`);
    invitePlayer.mutate({ runId, playerId: id }, { onSuccess: () => showToast(`${displayName} is invited`) });
  }

  return (
    <Screen title={TITLE} onRefresh={options.refetch}>
      <ListCard>
        <ListRow
          icon={ExportIcon}
          iconColor="accentText"
          title="Share the link"
          subtitle="Paste it in your group chat"
          onPress={() => shareLink(buildRunLink(run))}
        />
        <ListRow
          icon={MagnifyingGlassIcon}
          iconColor="accentText"
          title="Find a player"
          subtitle="Search by name"
          onPress={() => setIsSearching(true)}
        />
      </ListCard>
      <Section title="You’ve played with" detail={describeRemainingCapacity(run)}>
        <QueryView query={options}>
          {({ suggestedPlayers, invitedPlayerIds }) =>
            suggestedPlayers.length === 0 ? (
              <EmptyState
                icon={UsersThreeIcon}
                title="Nobody to suggest yet"
                message="Players from your other runs show up here. Until then, share the link."
              />
            ) : (
              <List>
                {suggestedPlayers.map((player) => (
                  <SuggestedPlayerRow
                    key={player.id}
                    runId={runId}
                    player={player}
                    isInvited={invitedPlayerIds.includes(player.id)}
                  />
                ))}
              </List>
            )
          }
        </QueryView>
      </Section>
      {isSearching && (
        <PlayerPickerSheet title="Find a player" onSelect={inviteSearchResult} onClose={() => setIsSearching(false)} />
      )}
    </Screen>
  );
}

export function InvitePlayersScreen(): ReactNode {
  return (
    <ActiveRunScreen access="participant" title={TITLE}>
      {(run) => <InvitePlayers run={run} />}
    </ActiveRunScreen>
  );
}
