import type { ReportSummary } from '@streetball/core/contract/moderation-views';
import type { ModerationActionType } from '@streetball/core/rules/moderation';
import { TARGET_NOUNS } from '@streetball/core/rules/reports';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { createNotifications } from '../notifications/create-notifications';
import { resolveReports, type ResolvedReport } from '../reports/resolve-reports';

/** The outcome of an action on an account is not specific, because it could disclose the player's age. */
const OUTCOME_TEXTS: Partial<Record<ModerationActionType, string>> = {
  dismiss_report: 'found nothing that needs further action',
  remove_message: 'removed the message',
  edit_court: 'corrected its details',
  hide_court: 'took it off the map',
  merge_court: 'merged it with its duplicate',
  rename_team: 'changed its name',
  decide_dispute: 'decided the result',
  reverse_match: 'reversed the result',
};

/** After one of these, nothing is left to decide about the target, so all of its reports are resolved. */
const FINAL_ACTION_TYPES: ModerationActionType[] = [
  'remove_message',
  'suspend_user',
  'hide_court',
  'merge_court',
  'reverse_match',
];

async function notifyReporters(
  transaction: TransactionContext,
  reports: ResolvedReport[],
  actionType: ModerationActionType,
): Promise<void> {
  for (const targetType of new Set(reports.map((report) => report.targetType))) {
    const reporterIds = reports.filter((report) => report.targetType === targetType).map((report) => report.reporterId);
    await createNotifications(transaction, {
      recipientIds: [...new Set(reporterIds)].filter((reporterId) => reporterId !== null),
      category: 'account',
      target: { type: 'none', id: null },
      title: 'We reviewed your report',
      body: `A moderator looked at the ${TARGET_NOUNS[targetType]} you reported and ${OUTCOME_TEXTS[actionType] ?? 'took action'}. Thanks for telling us.`,
    });
  }
}

/** Resolves `report` and the other open reports that the action answers, and notifies their reporters. */
export async function resolveAnsweredReports(
  transaction: TransactionContext,
  action: { type: ModerationActionType; targetId: string },
  report: ReportSummary | undefined,
): Promise<void> {
  const resolvedReports = await resolveReports(
    transaction,
    (where) => {
      const conditions = [];
      if (report) conditions.push(where('id', '=', report.id));
      if (FINAL_ACTION_TYPES.includes(action.type)) conditions.push(where('targetId', '=', action.targetId));
      if (action.type === 'decide_dispute') {
        conditions.push(where.and({ targetId: action.targetId, reason: 'unresolved_dispute' }));
      }
      return where.or(conditions);
    },
    action.type === 'dismiss_report' ? 'dismissed' : 'actioned',
  );
  await notifyReporters(transaction, resolvedReports, action.type);
}
