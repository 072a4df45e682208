import { sql } from 'kysely';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { publishRunChange } from './publish-run-change';
import { closeRunInvitation } from './run-invitations';
import { lockRuns } from './run-lock';
import { buildRunActiveSql } from './run-summaries';
import { deleteWaitlistEntry, releaseRunPlayer } from './run-waitlist';

/**
 * Notifies neither user, and publishes only what changed, because any other event would disclose the block. Every
 * active run of both is locked, so that a concurrent join waits and then sees the block.
 */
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
    const isEntryDeleted = await deleteWaitlistEntry(transaction, run.id, guestId);
    const isInvitationClosed = await closeRunInvitation(transaction, run.id, guestId);
    const isPlayerReleased =
      run.hostId === blockerId && run.startsAt > now && (await releaseRunPlayer(transaction, run.id, blockedId));
    if (isEntryDeleted || isInvitationClosed || isPlayerReleased) await publishRunChange(transaction, run.id);
  }

  const closedInvitations = await database
    .updateTable('runInvitations')
    .set({ isPending: false })
    .where('userId', 'in', userIds)
    .where('inviterId', 'in', userIds)
    .where('isPending', '=', true)
    .returning('userId')
    .execute();
  // The blocked player's runs leave the blocker's lists.
  transaction.publishAccountChange([blockerId, ...closedInvitations.map(({ userId }) => userId)], 'account:runs');
}
