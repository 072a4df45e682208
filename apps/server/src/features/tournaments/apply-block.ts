import type { TransactionContext } from '../../infrastructure/database/transaction';
import { deleteUnseededEntry } from './entries';
import { lockTournament, publishTournamentChange } from './tournament-lock';

/**
 * Withdraws the blocked player, or a team that they captain, from the blocker's tournaments without notifying them.
 * A started bracket stands, so that a block cannot decide a game.
 */
export async function applyBlockToTournaments(
  transaction: TransactionContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const tournaments = await transaction.database
    .selectFrom('tournaments')
    .select('id')
    .where('organiserId', '=', blockerId)
    .where('status', '=', 'registering')
    .orderBy('id')
    .execute();
  for (const { id } of tournaments) {
    const tournament = await lockTournament(transaction, id);
    const entry = tournament.entries.find(({ representativeId }) => representativeId === blockedId);
    if (!entry) continue;
    await deleteUnseededEntry(transaction, tournament, entry.entrantId);
    publishTournamentChange(transaction, tournament);
  }
}
