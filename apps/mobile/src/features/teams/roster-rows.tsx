import type { TeamPage, TeamPlayer } from '@streetball/core/contract/rosters';
import { getSkillLabel } from '@streetball/core/rules/skill';
import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Avatar } from '../../ui/avatar';
import { Button, IconButton } from '../../ui/button';
import { joinDetails } from '../../ui/format';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useSheets } from '../../ui/sheets-provider';
import { useProfile } from '../auth/account-provider';
import { ROSTER_AVATAR_SIZE } from './invite-row';
import { describeShortRosterEffect, getRemainingCapacity } from './roster-capacity';

interface RosterRowProps {
  team: TeamPage;
  player: TeamPlayer;
}

function PlayerRow({ player, action }: { player: TeamPlayer; action: ReactNode }): ReactNode {
  const isViewer = useProfile().id === player.id;
  return (
    <ListRow
      leading={<Avatar id={player.id} name={player.displayName} size={ROSTER_AVATAR_SIZE} />}
      title={player.displayName}
      subtitle={joinDetails(isViewer && 'You', player.isCaptain && 'Captain', getSkillLabel(player.skillLevel))}
      action={action}
      onPress={() => router.push(`/players/${player.id}`)}
    />
  );
}

export function MemberRow({ team, player }: RosterRowProps): ReactNode {
  const { showActions, showConfirmation } = useSheets();
  const removeMember = useApiMutation('removeTeamMember');
  const transferCaptaincy = useApiMutation('transferCaptaincy');
  const input = { teamId: team.id, playerId: player.id };
  const name = player.displayName;

  const confirmTransfer = (): void =>
    showConfirmation({
      title: `Make ${name} captain?`,
      message: 'They take over the roster, offers and scores. You stay on the team, and only they can hand it back.',
      confirmLabel: 'Pass the captaincy',
      onConfirm: () => transferCaptaincy.mutate(input),
    });
  const confirmRemoval = (): void =>
    showConfirmation({
      title: `Remove ${name}?`,
      message: `They lose the team chat right away.${describeShortRosterEffect(team)}`,
      confirmLabel: 'Remove',
      isDestructive: true,
      onConfirm: () => removeMember.mutate(input),
    });
  const showMemberActions = (): void =>
    showActions(name, [
      { label: 'Make captain', icon: UserCircleIcon, onPress: confirmTransfer },
      { label: 'Remove from team', icon: XCircleIcon, isDestructive: true, onPress: confirmRemoval },
    ]);

  const isPending = removeMember.isPending || transferCaptaincy.isPending;
  const menuButton = (
    <IconButton label={`Manage ${name}`} icon={DotsThreeIcon} isLoading={isPending} onPress={showMemberActions} />
  );
  return <PlayerRow player={player} action={team.isCaptain && !player.isCaptain && menuButton} />;
}

export function InviteeRow({ team, player }: RosterRowProps): ReactNode {
  const cancelInvitation = useApiMutation('removeTeamMember');
  const cancelButton = (
    <Button
      label="Cancel"
      accessibilityLabel={`Cancel invite to ${player.displayName}`}
      variant="secondary"
      size="small"
      isLoading={cancelInvitation.isPending}
      onPress={() => cancelInvitation.mutate({ teamId: team.id, playerId: player.id })}
    />
  );
  return <PlayerRow player={player} action={team.isCaptain && cancelButton} />;
}

export function RequesterRow({ team, player }: RosterRowProps): ReactNode {
  const acceptRequest = useApiMutation('inviteTeamMember');
  const declineRequest = useApiMutation('removeTeamMember');
  const input = { teamId: team.id, playerId: player.id };
  const answerButtons = (
    <Row>
      <IconButton
        label={`Decline ${player.displayName}`}
        icon={XIcon}
        isLoading={declineRequest.isPending}
        onPress={() => declineRequest.mutate(input)}
      />
      <IconButton
        label={`Accept ${player.displayName}`}
        icon={CheckIcon}
        variant="primary"
        isDisabled={getRemainingCapacity(team) === 0}
        isLoading={acceptRequest.isPending}
        onPress={() => acceptRequest.mutate(input)}
      />
    </Row>
  );
  return <PlayerRow player={player} action={answerButtons} />;
}
