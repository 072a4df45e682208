import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteOutput, RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { assertCaptain, setCaptain } from '../teams/captaincy';
import { isMember } from '../teams/roster-queries';
import { changeTeam } from '../teams/team-lock';
import { applyRosterChange } from './roster-effects';

export function transferCaptaincy(
  context: ServerContext,
  viewer: Viewer,
  { teamId, playerId }: RouteParsedInput<'transferCaptaincy'>,
): Promise<RouteOutput<'transferCaptaincy'>> {
  return changeTeam(context, teamId, async (transaction, roster) => {
    if (roster.captainId === playerId && isMember(roster, viewer.id)) return;
    assertCaptain(roster, viewer.id);
    if (!isMember(roster, playerId)) {
      throw new ApiError(
        'player_unavailable',
        `playerId must be an active member of team ${teamId}, received ${playerId}`,
      );
    }
    await setCaptain(transaction, roster, playerId);
    await applyRosterChange(transaction, teamId);
  });
}
