import type { RunSummary } from '@streetball/core/contract/runs';
import { getJoinRefusalReason, getRunStatus, isRunLive, RUN_DURATION_MS } from '@streetball/core/rules/runs';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import type { DB } from '../../infrastructure/database/schema';
import type { Viewer } from '../../infrastructure/session';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';

const MAX_RUN_COUNT = 200;

export type RunFilter = (where: ExpressionBuilder<DB, 'runs' | 'courts'>) => Expression<SqlBool>;

/** Soonest first, in any status. */
export async function findRunSummaries(
  { database, now }: QueryContext,
  viewer: Viewer,
  filter: RunFilter,
): Promise<RunSummary[]> {
  const rows = await database
    .selectFrom('runs')
    .innerJoin('courts', 'courts.id', 'runs.courtId')
    .where(filter)
    .select(COURT_SUMMARY_COLUMNS)
    .select(['runs.id', 'hostId', 'startsAt', 'skillMin', 'skillMax', 'playerCap', 'playerCount', 'cancelledAt'])
    .select([
      sql<boolean>`exists (select from run_players where run_id = runs.id and user_id = ${viewer.id})`.as('isJoined'),
      sql<boolean>`exists (select from run_removals where run_id = runs.id and user_id = ${viewer.id})`.as('isRemoved'),
    ])
    .orderBy('startsAt')
    .orderBy('runs.id')
    .limit(MAX_RUN_COUNT)
    .execute();

  return rows.map((row) => {
    const { id, skillMin, skillMax, playerCap, playerCount, isJoined, isRemoved } = row;
    const isHost = row.hostId === viewer.id;
    const candidate = { skillLevel: viewer.skillLevel, isHost, isRemoved };
    return {
      id,
      court: mapCourtSummary(row),
      startsAt: row.startsAt.toISOString(),
      skillMin,
      skillMax,
      playerCap,
      playerCount,
      status: getRunStatus(row, now),
      isLive: isRunLive(row, now),
      isHost,
      isJoined,
      joinRefusalReason: isJoined ? null : getJoinRefusalReason(row, candidate, now),
    };
  });
}

/** The live and upcoming runs that match `filter`. */
export function findActiveRuns(context: QueryContext, viewer: Viewer, filter: RunFilter): Promise<RunSummary[]> {
  const earliestStart = new Date(context.now.getTime() - RUN_DURATION_MS);
  return findRunSummaries(context, viewer, (where) =>
    where.and([filter(where), where('runs.cancelledAt', 'is', null), where('runs.startsAt', '>', earliestStart)]),
  );
}

export function listMyRuns(context: QueryContext, viewer: Viewer): Promise<RunSummary[]> {
  const { database } = context;
  const hostedIds = database.selectFrom('runs').select('id').where('hostId', '=', viewer.id);
  const joinedIds = database.selectFrom('runPlayers').select('runId as id').where('userId', '=', viewer.id);
  return findActiveRuns(context, viewer, (where) => where('runs.id', 'in', hostedIds.union(joinedIds)));
}
