import type { TeamPage } from '@streetball/core/contract/rosters';
import { MAX_ROSTER_SIZE } from '@streetball/core/rules/teams';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { formatCount, joinDetails } from '../../ui/format';
import { ListCard, ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { InviteRow } from './invite-row';
import { getRemainingCapacity } from './roster-capacity';
import { InviteeRow, MemberRow, RequesterRow } from './roster-rows';

export function JoinRequestsSection({ team }: { team: TeamPage }): ReactNode {
  if (team.requesters.length === 0) return null;
  return (
    <Section title="Asking to join" detail={getRemainingCapacity(team) === 0 ? 'Free a spot to accept' : undefined}>
      <ListCard>
        {team.requesters.map((player) => (
          <RequesterRow key={player.id} team={team} player={player} />
        ))}
      </ListCard>
    </Section>
  );
}

export function RosterSections({ team, onInvite }: { team: TeamPage; onInvite: () => void }): ReactNode {
  const { members, invitees, memberCount } = team;
  const unnamedCount = memberCount - members.length;
  const remainingCapacity = getRemainingCapacity(team);
  return (
    <>
      <Section
        title="Roster"
        detail={joinDetails(
          `${memberCount} of ${MAX_ROSTER_SIZE}`,
          invitees.length > 0 && `${invitees.length} invited`,
        )}
      >
        <ListCard>
          {members.map((player) => (
            <MemberRow key={player.id} team={team} player={player} />
          ))}
          {unnamedCount > 0 && (
            <ListRow icon={UserIcon} title={formatCount(unnamedCount, 'other player')} titleColor="textMuted" />
          )}
          {team.isCaptain && remainingCapacity > 0 && (
            <InviteRow remainingCapacity={remainingCapacity} onPress={onInvite} />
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
