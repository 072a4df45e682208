import type { RouteOutput, RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { assertCaptain } from './captaincy';
import { getMemberIds } from './roster-queries';
import { validateTeamDetails } from './team-details';
import { changeTeam } from './team-lock';

export function updateTeam(
  context: ServerContext,
  viewer: Viewer,
  { teamId, ...input }: RouteParsedInput<'updateTeam'>,
): Promise<RouteOutput<'updateTeam'>> {
  return changeTeam(context, teamId, async (transaction, roster) => {
    assertCaptain(roster, viewer.id);
    const details = await validateTeamDetails(transaction.database, input);
    await transaction.database.updateTable('teams').set(details).where('id', '=', teamId).execute();
    // The team's name is the title of its chat.
    if (details.name !== roster.name) transaction.publishAccountChange(getMemberIds(roster), 'account:chats');
  });
}
