import type { TeamPage } from '@streetball/core/contract/rosters';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { useSheets } from '../../ui/sheets-provider';
import { describeShortRosterEffect } from './roster-capacity';

function describeDeparture(team: TeamPage): string {
  if (team.memberCount === 1) return 'You’re the last player, so the team closes for good. Its results stay.';
  // After the captain, members are ordered by length of service.
  const successor = team.isCaptain ? team.members[1] : undefined;
  const succession = successor ? ` ${successor.displayName} becomes captain.` : '';
  return `You lose the team chat.${succession}${describeShortRosterEffect(team)}`;
}

export function LeaveTeamButton({ team }: { team: TeamPage }): ReactNode {
  const { showConfirmation } = useSheets();
  const leaveTeam = useApiMutation('leaveTeam', { onSuccess: () => router.dismissTo('/teams') });
  const confirmDeparture = (): void =>
    showConfirmation({
      title: `Leave ${team.name}?`,
      message: describeDeparture(team),
      confirmLabel: 'Leave',
      isDestructive: true,
      onConfirm: () => leaveTeam.mutate({ teamId: team.id }),
    });
  return <Button label="Leave team" variant="danger" isLoading={leaveTeam.isPending} onPress={confirmDeparture} />;
}
