import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteOutput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { addActiveMember, findMemberStatus, setMemberStatus } from '../teams/memberships';
import { createTeamNotifications } from '../teams/team-events';
import { changeTeam } from '../teams/team-lock';
import { getJoinRefusalReason } from './join-rules';
import { applyRosterChange } from './roster-effects';

export function joinTeam(context: ServerContext, viewer: Viewer, teamId: string): Promise<RouteOutput<'joinTeam'>> {
  return changeTeam(context, teamId, async (transaction, roster) => {
    const status = await findMemberStatus(transaction.database, teamId, viewer.id);
    if (status === 'active' || status === 'requested') return;
    const refusalReason = await getJoinRefusalReason(transaction, roster, viewer, status);
    if (refusalReason)
      throw new ApiError(refusalReason, `Player ${viewer.id} cannot join team ${teamId}: ${refusalReason}`);

    if (status === 'invited') {
      await addActiveMember(transaction, roster, viewer.id);
      await applyRosterChange(transaction, teamId);
    } else {
      await setMemberStatus(transaction, teamId, viewer.id, 'requested');
    }
    await createTeamNotifications(transaction, roster, {
      recipientIds: [roster.captainId],
      actorId: viewer.id,
      body: `${viewer.displayName} ${status === 'invited' ? 'joined the team' : 'asked to join'}`,
    });
  });
}
