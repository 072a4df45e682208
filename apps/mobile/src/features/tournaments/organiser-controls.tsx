import type { Tournament } from '@streetball/core/contract/tournaments';
import { MIN_ENTRANT_COUNT } from '@streetball/core/rules/bracket';
import { HOUR_MS } from '@streetball/core/rules/durations';
import { router } from 'expo-router';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button, ButtonRow, IconButton } from '../../ui/button';
import { useShareLink } from '../../ui/share-button';
import { useSheets } from '../../ui/sheets-provider';
import { Text } from '../../ui/text';
import { formatDuration } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { useCacheTournament } from './tournament-queries';
import { getEntrantKind, getTournamentLink } from './tournament-text';

/** With more time than this until the start, an immediate start would surprise the entrants. */
const EARLY_START_THRESHOLD_MS = HOUR_MS;

/** The organiser's actions during registration. Inviting is the main one until the start is near. */
export function StartControls({ tournament }: { tournament: Tournament }): ReactNode {
  const shareLink = useShareLink();
  const { showConfirmation } = useSheets();
  const startTournament = useApiMutation('startTournament', { onSuccess: useCacheTournament() });
  const { id: tournamentId, entrantCount, size } = tournament;
  const entrantNoun = `${getEntrantKind(tournament)}s`;
  const timeUntilStartMs = Date.parse(tournament.startsAt) - useNow().getTime();
  const isEarly = timeUntilStartMs > EARLY_START_THRESHOLD_MS;
  const canStart = entrantCount >= MIN_ENTRANT_COUNT;

  function confirmStart(): void {
    const warning = isEarly ? `That’s ${formatDuration(timeUntilStartMs)} early. ` : '';
    showConfirmation({
      title: `Start with ${entrantCount} ${entrantNoun}?`,
      message: `${warning}Registration closes, the bracket is seeded by rating, and every entrant is told.`,
      confirmLabel: 'Draw the bracket',
      onConfirm: () => startTournament.mutate({ tournamentId }),
    });
  }

  return (
    <>
      <Text variant="caption" align="center">
        {canStart
          ? 'It starts on time by itself.'
          : `It needs ${MIN_ENTRANT_COUNT} ${entrantNoun} by the start, or it’s cancelled.`}
      </Text>
      <ButtonRow>
        {canStart && (
          <Button
            label="Start now"
            variant={isEarly ? 'secondary' : 'primary'}
            flex={1}
            isLoading={startTournament.isPending}
            onPress={confirmStart}
          />
        )}
        {entrantCount < size && (
          <Button
            label={`Invite ${entrantNoun}`}
            variant={isEarly || !canStart ? 'primary' : 'secondary'}
            flex={1}
            onPress={() => shareLink(getTournamentLink(tournament))}
          />
        )}
      </ButtonRow>
    </>
  );
}

export function ManageButton({ tournament }: { tournament: Tournament }): ReactNode {
  const { showActions, showConfirmation } = useSheets();
  const cancelTournament = useApiMutation('cancelTournament', { onSuccess: useCacheTournament() });
  const confirmCancellation = (): void =>
    showConfirmation({
      title: `Cancel ${tournament.name}?`,
      message: 'Every entrant is told, and nobody wins the title. This can’t be undone.',
      confirmLabel: 'Cancel tournament',
      cancelLabel: 'Keep it',
      isDestructive: true,
      onConfirm: () => cancelTournament.mutate({ tournamentId: tournament.id }),
    });
  const showMenu = (): void =>
    showActions('Manage', [
      tournament.status === 'registering' && {
        label: 'Edit name, time or size',
        icon: PencilSimpleIcon,
        onPress: () => router.push(`/tournaments/${tournament.id}/edit`),
      },
      { label: 'Cancel tournament', icon: XCircleIcon, isDestructive: true, onPress: confirmCancellation },
    ]);
  return <IconButton label="Manage" icon={DotsThreeIcon} isLoading={cancelTournament.isPending} onPress={showMenu} />;
}
