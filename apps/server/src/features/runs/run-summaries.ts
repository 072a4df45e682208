import { ApiError } from '@streetball/core/contract/api-error';
import type { RunSummary } from '@streetball/core/contract/runs';
import { getJoinRefusalReason, getRunStatus, isRunLive, RUN_DURATION_MS } from '@streetball/core/rules/runs';
import { sql, type Expression, type ExpressionBuilder, type RawBuilder, type SqlBool } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import type { DB } from '../../infrastructure/database/schema';
import type { Viewer } from '../../infrastructure/session';
import { buildBlockedBetweenSql } from '../blocks/block-queries';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';

const MAX_RUN_COUNT = 200;

type RunFilter = (where: ExpressionBuilder<DB, 'runs' | 'courts'>) => Expression<SqlBool>;

/** True for a row of `runs` that is live or upcoming. */
export function buildRunActiveSql(now: Date): RawBuilder<boolean> {
  return sql<boolean>`(runs.cancelled_at is null and runs.starts_at > ${new Date(now.getTime() - RUN_DURATION_MS)})`;
}

function buildJoinedSql(userId: string): RawBuilder<boolean> {
  return sql<boolean>`exists (select from run_players where run_id = runs.id and user_id = ${userId})`;
}

/** A block counts as a removal, so that a refusal does not reveal the block. */
function buildExcludedSql(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    exists (select from run_removals where run_id = runs.id and user_id = ${userId})
    or ${buildBlockedBetweenSql('runs.hostId', userId)}
  )`;
}

function buildWaitlistPositionSql(userId: string): RawBuilder<number | null> {
  return sql<number | null>`(
    select nullif(count(*), 0) from run_waitlist_entries own
    join run_waitlist_entries other on other.run_id = own.run_id and other.sequence_number <= own.sequence_number
    where own.run_id = runs.id and own.user_id = ${userId}
  )`;
}

/** Soonest first, in any status. */
async function findRunSummaries(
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
      buildJoinedSql(viewer.id).as('isJoined'),
      buildExcludedSql(viewer.id).as('isExcluded'),
      buildWaitlistPositionSql(viewer.id).as('waitlistPosition'),
      sql<boolean>`exists (
        select from run_invitations where run_id = runs.id and user_id = ${viewer.id} and is_pending
      )`.as('isInvited'),
      sql<boolean>`exists (select from run_series where id = runs.series_id and cancelled_at is null)`.as('isWeekly'),
    ])
    .orderBy('startsAt')
    .orderBy('runs.id')
    .limit(MAX_RUN_COUNT)
    .execute();

  return rows.map((row) => {
    const { id, skillMin, skillMax, playerCap, playerCount, isJoined, isInvited, isWeekly, waitlistPosition } = row;
    const isHost = row.hostId === viewer.id;
    const candidate = { skillLevel: viewer.skillLevel, isHost, isExcluded: row.isExcluded };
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
      isInvited,
      isWeekly,
      waitlistPosition,
      joinRefusalReason: isJoined ? null : getJoinRefusalReason(row, candidate, now),
    };
  });
}

export async function getRunSummary(context: QueryContext, viewer: Viewer, runId: string): Promise<RunSummary> {
  const [summary] = await findRunSummaries(context, viewer, (where) => where('runs.id', '=', runId));
  if (!summary) throw new ApiError('not_found', `Run ${runId} does not exist`);
  return summary;
}

/** The live and upcoming runs that match `filter`, without those that a removal or a block closes to the viewer. */
export function findActiveRuns(context: QueryContext, viewer: Viewer, filter: RunFilter): Promise<RunSummary[]> {
  return findRunSummaries(context, viewer, (where) =>
    where.and([
      filter(where),
      buildRunActiveSql(context.now),
      where.or([where.not(buildExcludedSql(viewer.id)), buildJoinedSql(viewer.id)]),
    ]),
  );
}

/** True for a row of `runs` that the user hosts, has joined, is waitlisted for or has a pending invitation to. */
export function buildUserRunSql(userId: string): RawBuilder<boolean> {
  return sql<boolean>`runs.id in (
    select id from runs where host_id = ${userId}
    union select run_id from run_players where user_id = ${userId}
    union select run_id from run_waitlist_entries where user_id = ${userId}
    union select run_id from run_invitations where user_id = ${userId} and is_pending
  )`;
}

export function listMyRuns(context: QueryContext, viewer: Viewer): Promise<RunSummary[]> {
  return findActiveRuns(context, viewer, () => buildUserRunSql(viewer.id));
}
