import type { TransactionContext } from '../../infrastructure/database/transaction';
import { voidUnstartedMatches } from './void-unstarted-matches';

/**
 * Voids the player's unstarted 1v1 matches. Submitted scores still settle and confirmed matches stay. The player
 * leaves 3v3 lineups by leaving their teams.
 */
export function removeUserFromMatches(transaction: TransactionContext, userId: string): Promise<void> {
  return voidUnstartedMatches(transaction, '1v1', userId);
}
