import { ApiError } from '@streetball/core/contract/api-error';
import type { ModerationActionInput } from '@streetball/core/contract/moderation';
import type { ReportSummary } from '@streetball/core/contract/moderation-views';
import type { ReportTarget } from '@streetball/core/contract/reports';
import type { ModerationActionType } from '@streetball/core/rules/moderation';
import type { ServerContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/database';
import { lockKey } from '../../infrastructure/database/lock-key';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { publishModerationChange } from '../reports/publish-moderation-change';
import { getReportSummary } from './get-case';
import { resolveAnsweredReports } from './report-outcomes';
import { getSubjectId, getTarget, hasConflictOfInterest, listPartyIds, type Target } from './targets';

interface ModerationAction extends ReportTarget {
  type: ModerationActionType;
  /** Makes the change. It may resolve to a summary for the audit log, which must hold no personal data. */
  apply: (transaction: TransactionContext) => Promise<string | undefined> | Promise<void>;
}

async function isRetry(database: Database, viewer: Viewer, id: string, action: ModerationAction): Promise<boolean> {
  const entry = await database.selectFrom('moderationActions').selectAll().where('id', '=', id).executeTakeFirst();
  if (!entry) return false;
  if (entry.moderatorId === viewer.id && entry.type === action.type && entry.targetId === action.targetId) return true;
  throw new ApiError('id_conflict', `id ${id} belongs to a different moderation action`);
}

/** A report is answered by an action on its target, or on a player who answers for that target. */
async function assertReportConcerns(database: Database, report: ReportSummary, target: Target): Promise<void> {
  if (report.targetId === target.id || listPartyIds(await getTarget(database, report)).includes(target.id)) return;
  throw new ApiError('invalid_input', `reportId ${report.id} does not concern the ${target.type} ${target.id}`);
}

/** Every moderator action runs through here: it is authorised, applied, audit-logged and reported back, atomically. */
export function performAction(
  context: ServerContext,
  viewer: Viewer,
  { id, reportId, note }: ModerationActionInput,
  action: ModerationAction,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const { type, targetType, targetId } = action;
    // Actions are rare, so one lock serialises them all. This also excludes two merges in opposite directions.
    await lockKey(transaction, 'moderation');
    if (await isRetry(database, viewer, id, action)) return;

    const target = await getTarget(database, action);
    if (await hasConflictOfInterest(database, viewer.id, target)) {
      throw new ApiError('conflict_of_interest', `Moderator ${viewer.id} is a party to the ${targetType} ${targetId}`);
    }
    const report = reportId === undefined ? undefined : await getReportSummary(database, viewer, reportId);
    if (report) await assertReportConcerns(database, report, target);

    const summary = (await action.apply(transaction)) ?? '';
    const entry = { id, type, targetType, targetId, reportId, note, summary, subjectId: getSubjectId(target) };
    await database
      .insertInto('moderationActions')
      .values({ ...entry, moderatorId: viewer.id, createdAt: now })
      .execute();
    await resolveAnsweredReports(transaction, action, report);
    await publishModerationChange(transaction);
  });
}
