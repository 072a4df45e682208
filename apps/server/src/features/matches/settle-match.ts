import { resolveTimeout, type Settlement } from '@streetball/core/rules/score-confirmation';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { confirmMatch } from './confirm-match';
import { getMatchRecord, type MatchRecord } from './match-records';
import { voidMatch } from './void-match';

/** The one path by which a submission, a timer or a moderator closes a locked, open match. */
export function settleMatch(
  transaction: TransactionContext,
  match: MatchRecord,
  settlement: Settlement,
  actingUserId?: string,
): Promise<void> {
  return settlement.status === 'confirmed'
    ? confirmMatch(transaction, match, settlement, actingUserId)
    : voidMatch(transaction, match, settlement.reason, actingUserId);
}

/** Settles a locked match whose deadline has passed, and returns its state afterwards. */
export async function settleMatchIfOverdue(transaction: TransactionContext, match: MatchRecord): Promise<MatchRecord> {
  if (!match.deadlineAt || transaction.now < match.deadlineAt) return match;
  await settleMatch(transaction, match, resolveTimeout(match));
  return getMatchRecord(transaction.database, match.id);
}
