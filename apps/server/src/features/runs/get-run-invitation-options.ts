import type { RouteOutput } from '@streetball/core/contract/routes';
import type { RunSummary } from '@streetball/core/contract/runs';
import type { PlayerSummary } from '@streetball/core/contract/users';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { buildBlockedBySql } from '../blocks/block-queries';
import { assertRunParticipant } from './run-lock';
import { getRunSummary } from './run-summaries';

const RECENT_RUN_COUNT = 20;
const MAX_SUGGESTION_COUNT = 30;

/** The players of the viewer's recent runs who fit `run` and have not joined it, most frequent first. */
function findSuggestedPlayers(
  { database, now }: QueryContext,
  viewer: Viewer,
  run: RunSummary,
): Promise<PlayerSummary[]> {
  const joinedRunIds = database
    .selectFrom('runPlayers')
    .select('runId')
    .where('userId', '=', viewer.id)
    .orderBy('joinedAt', 'desc')
    .limit(RECENT_RUN_COUNT);
  const hostedRunIds = database
    .selectFrom('runs')
    .select('id as runId')
    .where('hostId', '=', viewer.id)
    .orderBy('startsAt', 'desc')
    .limit(RECENT_RUN_COUNT);
  const recentRunIds = database
    .selectFrom(joinedRunIds.as('joined'))
    .select('runId')
    .union(database.selectFrom(hostedRunIds.as('hosted')).select('runId'));

  return database
    .selectFrom('runPlayers')
    .innerJoin('users', 'users.id', 'runPlayers.userId')
    .select(['users.id', 'users.displayName'])
    .where('runId', 'in', recentRunIds)
    .where('users.id', '!=', viewer.id)
    .where('users.id', 'not in', database.selectFrom('runPlayers').select('userId').where('runId', '=', run.id))
    .where('users.id', '!=', database.selectFrom('runs').select('hostId').where('id', '=', run.id))
    .where((where) => where.between('skillLevel', run.skillMin, run.skillMax))
    .where((where) => where.not(buildBlockedBySql('users.id', viewer.id)))
    .where('suspendedAt', 'is', null)
    .$if(viewer.isAdult, (query) => query.where('sixteenthBirthdayAt', '<=', now))
    .groupBy('users.id')
    .orderBy((order) => order.fn.countAll(), 'desc')
    .orderBy('displayName')
    .limit(MAX_SUGGESTION_COUNT)
    .execute();
}

export async function getRunInvitationOptions(
  context: QueryContext,
  viewer: Viewer,
  runId: string,
): Promise<RouteOutput<'getRunInvitationOptions'>> {
  const { database, now } = context;
  const run = await getRunSummary(context, viewer, runId);
  assertRunParticipant(run);
  // An invited under-16 is not in the run, so only their inviter learns of them.
  const invitations = await database
    .selectFrom('runInvitations')
    .innerJoin('users', 'users.id', 'runInvitations.userId')
    .select('userId')
    .where('runId', '=', runId)
    .where((where) => where.or([where('inviterId', '=', viewer.id), where('sixteenthBirthdayAt', '<=', now)]))
    .execute();
  return {
    suggestedPlayers: await findSuggestedPlayers(context, viewer, run),
    invitedPlayerIds: invitations.map((invitation) => invitation.userId),
  };
}
