import { sql } from 'kysely';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { publishRunChange } from './publish-run-change';
import { closeRunInvitation } from './run-invitations';
import { lockRuns } from './run-lock';
import { buildRunActiveSql } from './run-summaries';
import { deleteWaitlistEntry, releaseRunPlayer } from './run-waitlist';

/** Notifies neither user. Every active run of both is locked, so that a concurrent join waits and then sees the block. */
export async function applyBlockToRuns(
  transaction: TransactionContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const { database, now } = transaction;
  const userIds = [blockerId, blockedId];
  const runs = await lockRuns(transaction, sql`runs.host_id = any(${userIds}::uuid[]) and ${buildRunActiveSql(now)}`);
  for (const run of runs) {
    const guestId = run.hostId === blockerId ? blockedId : blockerId;
    await deleteWaitlistEntry(transaction, run.id, guestId);
    await closeRunInvitation(transaction, run.id, guestId);
    if (run.hostId === blockerId && run.startsAt > now) await releaseRunPlayer(transaction, run.id, blockedId);
    await publishRunChange(transaction, run.id);
  }

  await database
    .updateTable('runInvitations')
    .set({ isPending: false })
    .where('userId', 'in', userIds)
    .where('inviterId', 'in', userIds)
    .execute();
  transaction.publishAccountChange(userIds, 'account:runs');
}
