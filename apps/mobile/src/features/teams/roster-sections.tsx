import type { TeamPage } from '@streetball/core/contract/rosters';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { MAX_ROSTER_SIZE } from '@streetball/core/rules/teams';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { formatCount } from '../../ui/format';
import { ListCard, ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { showToast } from '../../ui/toast';
import { PlayerPickerSheet } from '../players/player-picker-sheet';
import { InviteRow } from './invite-row';
import { InviteeRow, MemberRow, RequesterRow } from './roster-rows';

function InviteMemberRow({ team, remainingCapacity }: { team: TeamPage; remainingCapacity: number }): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const inviteMember = useApiMutation('inviteTeamMember', { onSuccess: () => showToast('Invite sent') });

  function invitePlayer(player: PlayerSummary): void {
    setIsPickerOpen(false);
    inviteMember.mutate({ teamId: team.id, playerId: player.id });
  }

  return (
    <>
      <InviteRow
        subtitle={inviteMember.isPending ? 'Sending…' : `${formatCount(remainingCapacity, 'spot')} left`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PlayerPickerSheet
          title="Invite a player"
          excludedIds={[...team.members, ...team.invitees, ...team.requesters].map(({ id }) => id)}
          onSelect={invitePlayer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function RosterSections({ team }: { team: TeamPage }): ReactNode {
  const { members, invitees, requesters, memberCount } = team;
  const unnamedCount = memberCount - members.length;
  const remainingCapacity = MAX_ROSTER_SIZE - memberCount - invitees.length;
  return (
    <>
      {requesters.length > 0 && (
        <Section title="Asking to join">
          <ListCard>
            {requesters.map((player) => (
              <RequesterRow key={player.id} team={team} player={player} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title="Roster" detail={remainingCapacity > 0 ? `${memberCount} of ${MAX_ROSTER_SIZE}` : 'Full'}>
        <ListCard>
          {members.map((player) => (
            <MemberRow key={player.id} team={team} player={player} />
          ))}
          {unnamedCount > 0 && (
            <ListRow icon={UserIcon} title={formatCount(unnamedCount, 'other player')} titleColor="textMuted" />
          )}
          {team.isCaptain && remainingCapacity > 0 && (
            <InviteMemberRow team={team} remainingCapacity={remainingCapacity} />
          )}
        </ListCard>
      </Section>
      {invitees.length > 0 && (
        <Section title="Invites sent">
          <ListCard>
            {invitees.map((player) => (
              <InviteeRow key={player.id} team={team} player={player} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
