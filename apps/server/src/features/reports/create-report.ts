import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { SystemReportReason } from '@streetball/core/rules/reports';
import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../infrastructure/context';
import type { Reports } from '../../infrastructure/database/schema';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { copyTarget, type TargetCopy } from './evidence';
import { publishModerationChange } from './publish-moderation-change';

/** Does nothing when a unique index identifies the report as a duplicate. */
async function insertReport(
  transaction: TransactionContext,
  report: Omit<Insertable<Reports>, 'createdAt'>,
  evidenceItems: TargetCopy['items'],
): Promise<void> {
  const { database, now } = transaction;
  const insertedReport = await database
    .insertInto('reports')
    .values({ ...report, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedReport) return;

  const rows = evidenceItems
    .filter((item) => item.text !== '')
    .map((item, itemIndex) => ({ ...item, itemIndex, reportId: report.id }));
  if (rows.length > 0) await database.insertInto('reportEvidence').values(rows).execute();
  await publishModerationChange(transaction);
}

export function createReport(
  context: ServerContext,
  viewer: Viewer,
  input: RouteParsedInput<'createReport'>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const existing = await database
      .selectFrom('reports')
      .select('reporterId')
      .where('id', '=', input.id)
      .executeTakeFirst();
    if (existing?.reporterId === viewer.id) return;
    if (existing) throw new ApiError('id_conflict', `id ${input.id} belongs to another player's report`);

    const { targetId, subjectId, items } = await copyTarget(database, input, viewer.id);
    if (subjectId === viewer.id) throw new ApiError('forbidden', `Player ${viewer.id} cannot report their own content`);
    await insertReport(transaction, { ...input, targetId, subjectId, reporterId: viewer.id }, items);
  });
}

interface SystemReport {
  matchId: string;
  reason: SystemReportReason;
  /** One sentence for the moderator. It must not name a player. */
  evidence: string;
}

/** Idempotent per match and reason, also after the report is resolved. */
export async function createSystemReport(
  transaction: TransactionContext,
  { matchId, reason, evidence }: SystemReport,
): Promise<void> {
  await insertReport(
    transaction,
    { id: randomUUID(), targetType: 'match', targetId: matchId, reason, details: evidence },
    [],
  );
}
