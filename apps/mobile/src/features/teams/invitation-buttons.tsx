import type { TeamSummary } from '@streetball/core/contract/teams';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button, ButtonRow } from '../../ui/button';
import { useJoinTeam } from './team-queries';

interface InvitationButtonsProps {
  team: TeamSummary;
  size?: 'large' | 'small';
  isJoinDisabled?: boolean;
}

export function InvitationButtons({ team, size, isJoinDisabled }: InvitationButtonsProps): ReactNode {
  const joinTeam = useJoinTeam();
  const declineInvitation = useApiMutation('leaveTeam');
  const input = { teamId: team.id };
  return (
    <ButtonRow>
      <Button
        label="Decline"
        accessibilityLabel={`Decline invite from ${team.name}`}
        variant="secondary"
        size={size}
        flex={1}
        isLoading={declineInvitation.isPending}
        onPress={() => declineInvitation.mutate(input)}
      />
      <Button
        label="Join team"
        accessibilityLabel={`Join team ${team.name}`}
        size={size}
        flex={1}
        isDisabled={isJoinDisabled}
        isLoading={joinTeam.isPending}
        onPress={() => joinTeam.mutate(input)}
      />
    </ButtonRow>
  );
}
