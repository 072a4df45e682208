import { isMatchUnstarted } from '@streetball/core/rules/matches';
import { sql } from 'kysely';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { buildPlayedBySql } from './match-conditions';
import { lockOpenMatches } from './match-lock';
import { voidMatch } from './void-match';

/** A match that has started may have been played, so it still settles. */
export async function voidUnstartedMatchesAtCourt(transaction: TransactionContext, courtId: string): Promise<void> {
  for (const match of await lockOpenMatches(transaction, sql`matches.court_id = ${courtId}`)) {
    if (isMatchUnstarted(match, transaction.now)) await voidMatch(transaction, match, 'moderator');
  }
}

/** For a player who was never eligible: voids every open match with them in a lineup, started ones included. */
export async function voidOpenMatchesOfPlayer(transaction: TransactionContext, userId: string): Promise<void> {
  for (const match of await lockOpenMatches(transaction, buildPlayedBySql('player', userId))) {
    await voidMatch(transaction, match, 'moderator');
  }
}
