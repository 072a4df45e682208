import type { Entrant, Tournament } from '@streetball/core/contract/tournaments';
import { hasAnyResult, MIN_ENTRANT_COUNT } from '@streetball/core/rules/bracket';
import { isAnonymousPlayerId } from '@streetball/core/rules/anonymous-players';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Avatar } from '../../ui/avatar';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/format';
import { Row } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useShareLink } from '../../ui/share-button';
import { useSheets } from '../../ui/sheets-provider';
import { Text } from '../../ui/text';
import { useCacheTournament } from './tournament-queries';
import { getEntrantKind, getTournamentLink } from './tournament-text';

export function canReseed({ status, entrantCount, bracket }: Tournament): boolean {
  return status === 'live' && entrantCount > MIN_ENTRANT_COUNT && !hasAnyResult(bracket);
}

function RemoveEntrantButton({ tournament, entrant }: { tournament: Tournament; entrant: Entrant }): ReactNode {
  const { showConfirmation } = useSheets();
  const removeEntrant = useApiMutation('removeEntrant', { onSuccess: useCacheTournament() });
  const isLive = tournament.status === 'live';
  const confirmRemoval = (): void =>
    showConfirmation({
      title: `Remove ${entrant.name}?`,
      message: `${isLive ? 'The bracket is reseeded without them. ' : ''}They’re told, and can’t enter again.`,
      confirmLabel: isLive ? 'Remove and reseed' : 'Remove',
      isDestructive: true,
      onConfirm: () => removeEntrant.mutate({ tournamentId: tournament.id, entrantId: entrant.id }),
    });
  return (
    <IconButton
      label={`Remove ${entrant.name}`}
      icon={XIcon}
      isLoading={removeEntrant.isPending}
      onPress={confirmRemoval}
    />
  );
}

interface EntrantRowProps {
  tournament: Tournament;
  entrant: Entrant;
  seed: number;
}

function EntrantRow({ tournament, entrant, seed }: EntrantRowProps): ReactNode {
  const kind = getEntrantKind(tournament);
  const path = kind === 'team' ? (`/teams/${entrant.id}` as const) : (`/players/${entrant.id}` as const);
  const isAnonymous = isAnonymousPlayerId(entrant.id);
  const isOwn = entrant.id === tournament.ownEntrantId;
  // During registration an organiser withdraws their own entry instead, because a removal prevents re-entry.
  const isRemovable = tournament.status === 'registering' ? !(isOwn && tournament.canWithdraw) : canReseed(tournament);
  return (
    <ListRow
      leading={
        <Row gap={8}>
          <Text variant="number" size={19} color="textMuted" style={{ minWidth: 20 }}>
            {seed}
          </Text>
          <Avatar id={entrant.id} name={entrant.name} kind={kind} size={40} />
        </Row>
      }
      title={isOwn ? `${entrant.name} · you` : entrant.name}
      titleColor={isOwn ? 'accentText' : 'text'}
      trailing={!isAnonymous && <Text variant="number">{entrant.rating}</Text>}
      action={
        tournament.isOrganiser && isRemovable && <RemoveEntrantButton tournament={tournament} entrant={entrant} />
      }
      onPress={isAnonymous ? undefined : () => router.push(path)}
    />
  );
}

export function EntrantsSection({ tournament }: { tournament: Tournament }): ReactNode {
  const shareLink = useShareLink();
  const { entrants, size, status } = tournament;
  const isRegistering = status === 'registering';
  const remainingCapacity = size - entrants.length;

  if (entrants.length === 0) {
    const message = `Nobody has entered yet. There’s room for ${size} ${getEntrantKind(tournament)}s.`;
    return isRegistering && <EmptyState icon={TrophyIcon} title="Wide open" message={message} />;
  }
  return (
    <Section title="Entrants" detail={isRegistering ? 'Seeded by rating at the start' : undefined} gap={0}>
      <List>
        {entrants.map((entrant, index) => (
          <EntrantRow key={entrant.id} tournament={tournament} entrant={entrant} seed={index + 1} />
        ))}
        {isRegistering && remainingCapacity > 0 && (
          <ListRow
            icon={PlusIcon}
            iconColor="accentText"
            title={`${formatCount(remainingCapacity, 'spot')} left`}
            subtitle="Invite players with the link"
            onPress={() => shareLink(getTournamentLink(tournament))}
          />
        )}
      </List>
    </Section>
  );
}
