import { isMatchUnstarted } from '@streetball/core/rules/matches';
import { sql } from 'kysely';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { moveCourtResults } from '../ratings/court-results';
import { lockOpenMatches } from './match-lock';
import { voidMatch } from './void-match';

/** For a court merge: moves the matches and the court results. */
export async function moveMatchesToCourt(
  transaction: TransactionContext,
  sourceCourtId: string,
  targetCourtId: string,
): Promise<void> {
  await transaction.database
    .updateTable('matches')
    .set({ courtId: targetCourtId })
    .where('courtId', '=', sourceCourtId)
    .execute();
  await moveCourtResults(transaction, sourceCourtId, targetCourtId);
}

/** A match that has started may have been played, so it still settles. */
export async function voidUnstartedMatchesAtCourt(transaction: TransactionContext, courtId: string): Promise<void> {
  for (const match of await lockOpenMatches(transaction, sql`matches.court_id = ${courtId}`)) {
    if (isMatchUnstarted(match, transaction.now)) await voidMatch(transaction, match, 'moderator');
  }
}
