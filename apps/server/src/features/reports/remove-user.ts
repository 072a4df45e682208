import { EVIDENCE_RETENTION_MS } from '@streetball/core/rules/reports';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';

/** Starts the retention period of every report that the user wrote, is the subject of, or is quoted in. */
export async function removeUserFromReports({ database, now }: TransactionContext, userId: string): Promise<void> {
  const reportIds = database
    .selectFrom('reportEvidence')
    .select('reportId')
    .where('userId', '=', userId)
    .union(database.selectFrom('reports').select('id as reportId').where('reporterId', '=', userId))
    .union(database.selectFrom('reports').select('id as reportId').where('subjectId', '=', userId));
  await database
    .updateTable('reports')
    .set({ evidenceExpiresAt: new Date(now.getTime() + EVIDENCE_RETENTION_MS) })
    .where('id', 'in', reportIds)
    // An earlier deletion has already set an earlier deadline.
    .where('evidenceExpiresAt', 'is', null)
    .execute();
  await database.updateTable('reports').set({ reporterId: null }).where('reporterId', '=', userId).execute();
}

/** The reporter's details are erased with the evidence, because they can name or quote the deleted user. */
export function deleteExpiredEvidence(context: ServerContext): Promise<void> {
  return runTransaction(context, async ({ database, now }) => {
    const expiredIds = database.selectFrom('reports').select('id').where('evidenceExpiresAt', '<=', now);
    await database.deleteFrom('reportEvidence').where('reportId', 'in', expiredIds).execute();
    await database
      .updateTable('reports')
      .set({ details: '', evidenceExpiresAt: null })
      .where('evidenceExpiresAt', '<=', now)
      .execute();
  });
}
