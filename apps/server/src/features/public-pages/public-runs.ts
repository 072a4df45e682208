import type { CourtSummary } from '@streetball/core/contract/courts';
import { formatCourtTime } from '@streetball/core/rules/court-time';
import { getRunStatus, isRunLive, RUN_DURATION_MS, type RunState, type RunStatus } from '@streetball/core/rules/runs';
import { formatSkillRange } from '@streetball/core/rules/skill';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';
import { formatCount, type StatusTag } from './page-text';

const MAX_RUN_COUNT = 10;

/** What anyone with the link may see. It has no player, and no note, because a note can name one. */
export interface PublicRun {
  id: string;
  court: CourtSummary;
  startsAt: Date;
  startText: string;
  skillText: string;
  playerCap: number;
  playerCount: number;
  status: RunStatus;
  tag: StatusTag;
}

function getRunTag(run: RunState, now: Date): StatusTag {
  const status = getRunStatus(run, now);
  if (status === 'cancelled') return { label: 'Cancelled', tone: 'danger' };
  if (status === 'done') return { label: 'Finished', tone: 'neutral' };
  if (isRunLive(run, now)) return { label: 'Live now', tone: 'success' };
  if (status === 'full') return { label: 'Full', tone: 'neutral' };
  return { label: `${formatCount(run.playerCap - run.playerCount, 'spot')} left`, tone: 'accent' };
}

async function findPublicRuns({ database, now }: QueryContext, condition: Expression<SqlBool>): Promise<PublicRun[]> {
  const rows = await database
    .selectFrom('runs')
    .innerJoin('courts', 'courts.id', 'runs.courtId')
    .select(COURT_SUMMARY_COLUMNS)
    .select(['runs.id', 'startsAt', 'skillMin', 'skillMax', 'playerCap', 'playerCount', 'cancelledAt'])
    .where(condition)
    .where('courts.hiddenAt', 'is', null)
    .orderBy('startsAt')
    .limit(MAX_RUN_COUNT)
    .execute();

  return rows.map((row) => ({
    id: row.id,
    court: mapCourtSummary(row),
    startsAt: row.startsAt,
    startText: formatCourtTime(row.startsAt, row.timeZone),
    skillText: formatSkillRange(row),
    playerCap: row.playerCap,
    playerCount: row.playerCount,
    status: getRunStatus(row, now),
    tag: getRunTag(row, now),
  }));
}

export async function findPublicRun(context: QueryContext, runId: string): Promise<PublicRun | undefined> {
  return (await findPublicRuns(context, sql`runs.id = ${runId}`))[0];
}

/** The next live and upcoming runs, soonest first. */
export function findPublicCourtRuns(context: QueryContext, courtId: string): Promise<PublicRun[]> {
  const earliestStart = subMilliseconds(context.now, RUN_DURATION_MS);
  return findPublicRuns(
    context,
    sql`runs.court_id = ${courtId} and runs.cancelled_at is null and runs.starts_at > ${earliestStart}`,
  );
}
