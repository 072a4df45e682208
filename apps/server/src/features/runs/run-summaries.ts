import { ApiError } from '@streetball/core/contract/api-error';
import type { RunSummary } from '@streetball/core/contract/runs';
import { getJoinRefusalReason, getRunStatus, isRunLive, RUN_DURATION_MS } from '@streetball/core/rules/runs';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/database';
import type { DB, Runs } from '../../infrastructure/database/schema';
import { defineStatement, type Placeholders, type SqlValue } from '../../infrastructure/database/statement';
import { buildEarlierTimeSql } from '../../infrastructure/database/time-sql';
import type { Viewer } from '../../infrastructure/session';
import { buildBlockedBetweenSql } from '../blocks/block-queries';
import {
  COURT_SUMMARY_COLUMNS,
  mapCourtSummary,
  type CourtListValues,
  type CourtSummaryRow,
} from '../courts/court-queries';

const MAX_RUN_COUNT = 200;

const RUN_COLUMNS = ['hostId', 'startsAt', 'skillMin', 'skillMax', 'playerCap', 'playerCount', 'cancelledAt'] as const;

interface RunSummaryRow extends CourtSummaryRow, Pick<Selectable<Runs>, 'id' | (typeof RUN_COLUMNS)[number]> {
  isJoined: boolean;
  isExcluded: boolean;
  isInvited: boolean;
  isWeekly: boolean;
  waitlistPosition: number | null;
}

type RunSummaryQuery = SelectQueryBuilder<DB, 'runs' | 'courts', RunSummaryRow>;

/** True for a row of `runs` that is live or upcoming. */
export function buildRunActiveSql(now: SqlValue<Date>): RawBuilder<boolean> {
  return sql<boolean>`(runs.cancelled_at is null and runs.starts_at > ${buildEarlierTimeSql(now, RUN_DURATION_MS)})`;
}

function buildJoinedSql(userId: SqlValue<string>): RawBuilder<boolean> {
  return sql<boolean>`exists (select from run_players where run_id = runs.id and user_id = ${userId})`;
}

/** A block counts as a removal, so that a refusal does not reveal the block. */
function buildExcludedSql(userId: SqlValue<string>): RawBuilder<boolean> {
  return sql<boolean>`(
    exists (select from run_removals where run_id = runs.id and user_id = ${userId})
    or ${buildBlockedBetweenSql('runs.hostId', userId)}
  )`;
}

function buildWaitlistPositionSql(userId: SqlValue<string>): RawBuilder<number | null> {
  return sql<number | null>`(
    select nullif(count(*), 0) from run_waitlist_entries own
    join run_waitlist_entries other on other.run_id = own.run_id and other.sequence_number <= own.sequence_number
    where own.run_id = runs.id and own.user_id = ${userId}
  )`;
}

function buildRunSummaryQuery(builder: Database, viewerId: SqlValue<string>): RunSummaryQuery {
  return builder
    .selectFrom('runs')
    .innerJoin('courts', 'courts.id', 'runs.courtId')
    .select(COURT_SUMMARY_COLUMNS)
    .select(['runs.id', ...RUN_COLUMNS])
    .select([
      buildJoinedSql(viewerId).as('isJoined'),
      buildExcludedSql(viewerId).as('isExcluded'),
      buildWaitlistPositionSql(viewerId).as('waitlistPosition'),
      sql<boolean>`exists (
        select from run_invitations where run_id = runs.id and user_id = ${viewerId} and is_pending
      )`.as('isInvited'),
      sql<boolean>`exists (select from run_series where id = runs.series_id and cancelled_at is null)`.as('isWeekly'),
    ]);
}

/** The live and upcoming runs, soonest first, without those that a removal or a block closes to the viewer. */
function buildActiveRunQuery(builder: Database, viewerId: SqlValue<string>, now: SqlValue<Date>): RunSummaryQuery {
  return buildRunSummaryQuery(builder, viewerId)
    .where(buildRunActiveSql(now))
    .where((where) => where.or([where.not(buildExcludedSql(viewerId)), buildJoinedSql(viewerId)]))
    .orderBy('startsAt')
    .orderBy('runs.id')
    .limit(MAX_RUN_COUNT);
}

function mapRunSummary(row: RunSummaryRow, viewer: Viewer, now: Date): RunSummary {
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
}

const selectRun = defineStatement((builder, { runId, viewerId }: Placeholders<{ runId: string; viewerId: string }>) =>
  buildRunSummaryQuery(builder, viewerId).where('runs.id', '=', runId),
);

export async function getRunSummary(
  { database, now }: QueryContext,
  viewer: Viewer,
  runId: string,
): Promise<RunSummary> {
  const [row] = await selectRun(database, { runId, viewerId: viewer.id });
  if (!row) throw new ApiError('not_found', `Run ${runId} does not exist`);
  return mapRunSummary(row, viewer, now);
}

const selectCourtRuns = defineStatement((builder, { courtIds, viewerId, now }: Placeholders<CourtListValues>) =>
  buildActiveRunQuery(builder, viewerId, now).where(sql<boolean>`runs.court_id = any(${courtIds}::uuid[])`),
);

export async function findActiveRuns(
  { database, now }: QueryContext,
  viewer: Viewer,
  courtIds: string[],
): Promise<RunSummary[]> {
  const rows = await selectCourtRuns(database, { courtIds, viewerId: viewer.id, now });
  return rows.map((row) => mapRunSummary(row, viewer, now));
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

export async function listMyRuns({ database, now }: QueryContext, viewer: Viewer): Promise<RunSummary[]> {
  const rows = await buildActiveRunQuery(database, viewer.id, now).where(buildUserRunSql(viewer.id)).execute();
  return rows.map((row) => mapRunSummary(row, viewer, now));
}
