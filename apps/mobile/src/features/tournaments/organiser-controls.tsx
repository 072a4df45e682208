import type { Tournament } from '@streetball/core/contract/tournaments';
import { MIN_ENTRANT_COUNT } from '@streetball/core/rules/bracket';
import { router } from 'expo-router';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button, IconButton } from '../../ui/button';
import { useShareLink } from '../../ui/share-button';
import { useSheets } from '../../ui/sheets-provider';
import { Text } from '../../ui/text';
import { useCacheTournament } from './tournament-queries';
import { getEntrantKind, getTournamentLink } from './tournament-text';

/** The organiser's main action during registration: invite until there are enough entrants, then start. */
export function StartControls({ tournament }: { tournament: Tournament }): ReactNode {
  const shareLink = useShareLink();
  const { showConfirmation } = useSheets();
  const startTournament = useApiMutation('startTournament', { onSuccess: useCacheTournament() });
  const { id: tournamentId, entrantCount } = tournament;
  const confirmStart = (): void =>
    showConfirmation({
      title: `Start with ${entrantCount} ${getEntrantKind(tournament)}s?`,
      message: 'Registration closes, the bracket is seeded by rating, and every entrant is told.',
      confirmLabel: 'Draw the bracket',
      onConfirm: () => startTournament.mutate({ tournamentId }),
    });
  if (entrantCount >= MIN_ENTRANT_COUNT) {
    return <Button label="Start now" isLoading={startTournament.isPending} onPress={confirmStart} />;
  }
  return (
    <>
      <Text variant="caption" align="center">
        It needs {MIN_ENTRANT_COUNT} entrants by the start, or it’s cancelled.
      </Text>
      <Button label="Invite players" onPress={() => shareLink(getTournamentLink(tournament))} />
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
