import type { PlayerSummary } from '@streetball/core/contract/users';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useApiMutation } from '../../api/use-api-mutation';
import type { SheetAction } from '../../ui/sheets-provider';
import { showToast } from '../../ui/toast';
import { useMyTeams } from './team-queries';

/** One menu action for each team that the viewer captains and that `player` is not a member of. */
export function useTeamInvitationActions(player: PlayerSummary): SheetAction[] {
  const teams = useMyTeams().data?.teams ?? [];
  const inviteMember = useApiMutation('inviteTeamMember', { onSuccess: () => showToast('Invite sent') });
  return teams
    .filter((team) => team.isCaptain && !team.members.some(({ id }) => id === player.id))
    .map((team) => ({
      label: `Invite to ${team.name}`,
      icon: UsersThreeIcon,
      onPress: () => inviteMember.mutate({ teamId: team.id, playerId: player.id }),
    }));
}
