import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteOutput, RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { assertCaptain } from '../teams/captaincy';
import { createInvitation } from '../teams/invitations';
import { addActiveMember, assertRosterCapacity, findMemberStatus } from '../teams/memberships';
import type { Roster } from '../teams/roster-queries';
import { createTeamNotifications } from '../teams/team-events';
import { changeTeam } from '../teams/team-lock';
import { getActivePlayer } from '../users/viewer';
import { getMembershipRefusalReason } from './join-rules';
import { applyRosterChange } from './roster-effects';

async function acceptJoinRequest(transaction: TransactionContext, roster: Roster, playerId: string): Promise<void> {
  await assertRosterCapacity(transaction.database, roster.id);
  // The captain is not given the reason, which could reveal the player's age.
  if (await getMembershipRefusalReason(transaction, roster.id, await getActivePlayer(transaction, playerId))) {
    throw new ApiError('player_unavailable', `Player ${playerId} cannot join team ${roster.id} at present`);
  }
  await addActiveMember(transaction, roster, playerId);
  await applyRosterChange(transaction, roster.id);
  await createTeamNotifications(transaction, roster, { recipientIds: [playerId], body: 'You’re on the team' });
}

export function inviteTeamMember(
  context: ServerContext,
  viewer: Viewer,
  { teamId, playerId }: RouteParsedInput<'inviteTeamMember'>,
): Promise<RouteOutput<'inviteTeamMember'>> {
  return changeTeam(context, teamId, async (transaction, roster) => {
    assertCaptain(roster, viewer.id);
    const status = await findMemberStatus(transaction.database, teamId, playerId);
    if (status === null) await createInvitation(transaction, roster, viewer, playerId);
    if (status === 'requested') await acceptJoinRequest(transaction, roster, playerId);
  });
}
