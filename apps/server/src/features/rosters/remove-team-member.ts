import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteOutput, RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { assertCaptain } from '../teams/captaincy';
import { findMemberStatus } from '../teams/memberships';
import { createTeamNotifications } from '../teams/team-events';
import { changeTeam } from '../teams/team-lock';
import { endMembership } from './end-membership';

export function removeTeamMember(
  context: ServerContext,
  viewer: Viewer,
  { teamId, playerId }: RouteParsedInput<'removeTeamMember'>,
): Promise<RouteOutput<'removeTeamMember'>> {
  return changeTeam(context, teamId, async (transaction, roster) => {
    assertCaptain(roster, viewer.id);
    if (playerId === viewer.id) throw new ApiError('invalid_input', 'playerId must not be the captain; call leaveTeam');
    const status = await findMemberStatus(transaction.database, teamId, playerId);
    if (status === null) return;
    await endMembership(transaction, roster, playerId);
    if (status === 'invited') return;
    const body = status === 'active' ? 'You were removed from the team' : 'Your request to join was declined';
    await createTeamNotifications(transaction, roster, { recipientIds: [playerId], body });
  });
}
