import type { Format } from '@streetball/core/rules/rating';
import { sql } from 'kysely';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { buildCompetitorSql } from './match-conditions';
import { lockOpenMatches } from './match-lock';
import { voidMatch } from './void-match';

/** For a player (1v1) or a team (3v3) that can no longer play. Started matches still settle. */
export async function voidUnstartedMatches(
  transaction: TransactionContext,
  format: Format,
  competitorId: string,
): Promise<void> {
  const isUnstarted = sql<boolean>`${buildCompetitorSql(format, competitorId)} and scheduled_at > ${transaction.now}`;
  for (const match of await lockOpenMatches(transaction, isUnstarted)) {
    await voidMatch(transaction, match, 'side_unavailable');
  }
}
