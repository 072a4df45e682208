import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { TeamSummary } from '@streetball/core/contract/teams';
import { MAX_TEAM_COUNT } from '@streetball/core/rules/teams';
import type { ServerContext } from '../../infrastructure/context';
import { lockKey } from '../../infrastructure/database/lock-key';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { createChannel } from '../chat/channels';
import { createInvitation } from './invitations';
import { hasReachedTeamLimit, setMemberStatus } from './memberships';
import { getRoster } from './roster-queries';
import { validateTeamDetails } from './team-details';
import { publishTeamChange } from './team-events';

export function createTeam(
  context: ServerContext,
  viewer: Viewer,
  { id, inviteeIds, ...input }: RouteParsedInput<'createTeam'>,
): Promise<TeamSummary> {
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    // The channel must exist before the team row, so a concurrent retry is serialised on the id instead of the row.
    await lockKey(transaction, `team:${id}`);
    const existingTeam = await database
      .selectFrom('teams')
      .select(['name', 'captainId'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (existingTeam?.captainId === viewer.id) return { id, name: existingTeam.name };
    // A competitor id is the id of a team or of a player, so a client must not choose one that names both.
    const playerWithId = await database.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst();
    if (existingTeam || playerWithId) throw new ApiError('id_conflict', `id ${id} belongs to another team or a player`);
    if (await hasReachedTeamLimit(database, viewer.id)) {
      throw new ApiError('team_limit_reached', `Player ${viewer.id} is already on ${MAX_TEAM_COUNT} teams`);
    }

    const details = await validateTeamDetails(database, input);
    const channelId = await createChannel(transaction, { kind: 'team', refId: id, memberIds: [viewer.id] });
    await database
      .insertInto('teams')
      .values({ id, ...details, captainId: viewer.id, channelId, createdAt: now })
      .execute();
    await setMemberStatus(transaction, id, viewer.id, 'active');

    const roster = await getRoster(transaction, id);
    for (const playerId of new Set(inviteeIds.filter((inviteeId) => inviteeId !== viewer.id))) {
      await createInvitation(transaction, roster, viewer, playerId);
    }
    await publishTeamChange(transaction, id);
    return { id, name: details.name };
  });
}
