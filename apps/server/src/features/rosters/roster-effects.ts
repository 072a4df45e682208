import type { TransactionContext } from '../../infrastructure/database/transaction';
import { applyRosterChangeToMatches } from '../matches/apply-roster-change';
import { applyRosterChangeToOffers } from '../offers/apply-roster-change';
import { applyRosterChangeToTournaments } from '../tournaments/apply-roster-change';

/** Call this under the team's row lock after a member joins or leaves or the captain changes. */
export async function applyRosterChange(transaction: TransactionContext, teamId: string): Promise<void> {
  await applyRosterChangeToOffers(transaction, teamId);
  await applyRosterChangeToMatches(transaction, teamId);
  await applyRosterChangeToTournaments(transaction, teamId);
}
