import { isMatchUnstarted } from '@streetball/core/rules/matches';
import type { Format } from '@streetball/core/rules/rating';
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
  for (const match of await lockOpenMatches(transaction, buildCompetitorSql(format, competitorId))) {
    if (isMatchUnstarted(match, transaction.now)) await voidMatch(transaction, match, 'side_unavailable');
  }
}
