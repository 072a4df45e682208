import type { TeamPage } from '@streetball/core/contract/rosters';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { useShareLink } from '../../ui/share-button';
import { Tag } from '../../ui/tag';
import { InviteButton, InvitedTag } from '../players/invite-controls';
import { PlayerPickerSheet } from '../players/player-picker-sheet';
import { getRemainingCapacity } from './roster-capacity';
import { getTeamLink } from './team-link';

function InviteAction({ team, player }: { team: TeamPage; player: PlayerSummary }): ReactNode {
  const inviteMember = useApiMutation('inviteTeamMember');
  if (team.invitees.some(({ id }) => id === player.id)) return <InvitedTag />;
  if (getRemainingCapacity(team) === 0) return <Tag label="Roster full" />;
  return (
    <InviteButton
      player={player}
      isLoading={inviteMember.isPending}
      onPress={() => inviteMember.mutate({ teamId: team.id, playerId: player.id })}
    />
  );
}

/** Stays open, so that the captain can invite several players in turn. */
export function InviteMembersSheet({ team, onClose }: { team: TeamPage; onClose: () => void }): ReactNode {
  const shareLink = useShareLink();
  return (
    <PlayerPickerSheet
      title="Invite players"
      excludedIds={[...team.members, ...team.requesters].map(({ id }) => id)}
      renderAction={(player) => <InviteAction team={team} player={player} />}
      onClose={onClose}
    >
      {/* The recipient of the link can ask to join only while the team is recruiting. */}
      {team.isRecruiting && (
        <Button label="Share the link" icon={ExportIcon} onPress={() => shareLink(getTeamLink(team))} />
      )}
    </PlayerPickerSheet>
  );
}
