import type { RouteOutput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { findMemberStatus } from '../teams/memberships';
import { createTeamNotifications } from '../teams/team-events';
import { changeTeam } from '../teams/team-lock';
import { endMembership } from './end-membership';

export function leaveTeam(context: ServerContext, viewer: Viewer, teamId: string): Promise<RouteOutput<'leaveTeam'>> {
  return changeTeam(context, teamId, async (transaction, roster) => {
    const status = await findMemberStatus(transaction.database, teamId, viewer.id);
    if (status === null) return;
    await endMembership(transaction, roster, viewer.id);
    if (status === 'requested' || roster.captainId === viewer.id) return;
    await createTeamNotifications(transaction, roster, {
      recipientIds: [roster.captainId],
      actorId: viewer.id,
      body: `${viewer.displayName} ${status === 'active' ? 'left the team' : 'declined your invite'}`,
    });
  });
}
