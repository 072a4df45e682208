import type { ReportSummary } from '@streetball/core/contract/moderation-views';
import type { RouteOutput, RouteParsedInput } from '@streetball/core/contract/routes';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { Viewer } from '../../infrastructure/session';
import type { ReportFilter } from '../reports/resolve-reports';
import { PAGE_SIZE, splitPage } from './pagination';
import { buildTargetNameSql } from './target-names';

/** The expressions of reports_open_index and reports_resolved_index. */
const OPEN_SORT_KEY = sql`(reports.reason <> 'minor_safety'), reports.created_at, reports.id`;
const RESOLVED_SORT_KEY = sql`reports.resolved_at, reports.id`;

interface ReportQuery {
  filter: ReportFilter;
  order?: RawBuilder<unknown>;
  limit: number;
}

/** Newest first by default. A report about the viewer or their match is omitted, since it discloses its reporter. */
export async function findReports(
  database: Database,
  viewer: Viewer,
  { filter, order = sql`reports.created_at desc`, limit }: ReportQuery,
): Promise<ReportSummary[]> {
  const rows = await database
    .selectFrom('reports')
    .select(['id', 'targetType', 'targetId', 'reason', 'details', 'status', 'reporterId', 'createdAt'])
    .select(buildTargetNameSql('reports').as('targetName'))
    .select(sql<string>`(select display_name from users where users.id = reports.reporter_id)`.as('reporterName'))
    .where(filter)
    .where('subjectId', 'is distinct from', viewer.id)
    .where(sql<boolean>`not exists (select from match_players where match_id = target_id and user_id = ${viewer.id})`)
    .orderBy(order)
    .limit(limit)
    .execute();
  return rows.map(({ reporterId, reporterName, createdAt, ...report }) => ({
    reporter: reporterId === null ? null : { id: reporterId, displayName: reporterName },
    createdAt: createdAt.toISOString(),
    ...report,
  }));
}

function buildQueueFilter({ status, cursor }: RouteParsedInput<'listReports'>): RawBuilder<boolean> {
  const statusCondition = status === 'open' ? sql<boolean>`status = 'open'` : sql<boolean>`status <> 'open'`;
  if (cursor === undefined) return statusCondition;
  const sortKey = status === 'open' ? OPEN_SORT_KEY : RESOLVED_SORT_KEY;
  const operator = status === 'open' ? sql`>` : sql`<`;
  return sql`${statusCondition} and (${sortKey}) ${operator} (select ${sortKey} from reports where id = ${cursor})`;
}

export async function listReports(
  database: Database,
  viewer: Viewer,
  input: RouteParsedInput<'listReports'>,
): Promise<RouteOutput<'listReports'>> {
  const reports = await findReports(database, viewer, {
    filter: () => buildQueueFilter(input),
    order: input.status === 'open' ? OPEN_SORT_KEY : sql`reports.resolved_at desc, reports.id desc`,
    limit: PAGE_SIZE + 1,
  });
  const { page, nextCursor } = splitPage(reports);
  return { reports: page, nextCursor };
}
