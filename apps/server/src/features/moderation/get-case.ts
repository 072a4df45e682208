import { ApiError } from '@streetball/core/contract/api-error';
import type { ModerationCase, ReportSummary } from '@streetball/core/contract/moderation-views';
import type { ReportTarget } from '@streetball/core/contract/reports';
import type { RouteOutput } from '@streetball/core/contract/routes';
import type { Database } from '../../infrastructure/database/database';
import type { Viewer } from '../../infrastructure/session';
import { findAuditEntries } from './audit-log';
import { findReports } from './report-queue';
import { getSubjectId, getTarget, hasConflictOfInterest } from './targets';

const MAX_RECORD_ITEM_COUNT = 20;

/** The record of a user or a message covers the player and all of the player's messages. */
export async function getModerationCase(
  database: Database,
  viewer: Viewer,
  reference: ReportTarget,
): Promise<ModerationCase> {
  const target = await getTarget(database, reference);
  const subjectId = getSubjectId(target);
  const column = subjectId === null ? 'targetId' : 'subjectId';
  const id = subjectId ?? target.id;
  return {
    target,
    hasConflictOfInterest: await hasConflictOfInterest(database, viewer.id, target),
    relatedReports: await findReports(database, viewer, {
      filter: (where) => where(column, '=', id),
      limit: MAX_RECORD_ITEM_COUNT,
    }),
    auditEntries: await findAuditEntries(database, (where) => where(column, '=', id), MAX_RECORD_ITEM_COUNT),
  };
}

export async function getReportSummary(database: Database, viewer: Viewer, reportId: string): Promise<ReportSummary> {
  const [report] = await findReports(database, viewer, { filter: (where) => where('id', '=', reportId), limit: 1 });
  if (!report) throw new ApiError('not_found', `Report ${reportId} does not exist`);
  return report;
}

export async function getReport(
  database: Database,
  viewer: Viewer,
  reportId: string,
): Promise<RouteOutput<'getReport'>> {
  const report = await getReportSummary(database, viewer, reportId);
  const evidence = await database
    .selectFrom('reportEvidence')
    .select(['kind', 'authorName', 'text'])
    .where('reportId', '=', reportId)
    .orderBy('itemIndex')
    .execute();
  const moderationCase = await getModerationCase(database, viewer, report);
  const relatedReports = moderationCase.relatedReports.filter(({ id }) => id !== reportId);
  return { ...moderationCase, report, evidence, relatedReports };
}
