import type { TransactionContext } from '../../infrastructure/database/transaction';
import { markCancelled } from './cancel-tournament';
import { deleteUnseededEntry } from './entries';
import { changeTournament } from './tournament-lock';

/**
 * Cancels the user's unfinished tournaments and withdraws their own entries. A seeded bracket keeps the entry, and its
 * organiser records a forfeit. Team entries follow from applyRosterChangeToTournaments.
 */
export async function withdrawUserFromTournaments(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  const organisedIds = database.selectFrom('tournaments').select('id').where('organiserId', '=', userId);
  const enteredIds = database
    .selectFrom('tournamentEntries')
    .select('tournamentId as id')
    .where('entrantId', '=', userId);
  const tournaments = await database
    .selectFrom('tournaments')
    .select('id')
    .where('id', 'in', organisedIds.union(enteredIds))
    .where('status', 'in', ['registering', 'live'])
    .orderBy('id')
    .execute();
  for (const { id } of tournaments) {
    await changeTournament(transaction, id, async (tournament) => {
      await deleteUnseededEntry(transaction, tournament, userId);
      if (tournament.organiser.id !== userId) return;
      await markCancelled(transaction, tournament, 'Cancelled: the organiser is no longer available.');
    });
  }
}

/** Also erases the record of which entries the user played on, and with it their titles. */
export async function removeUserFromTournaments(transaction: TransactionContext, userId: string): Promise<void> {
  await withdrawUserFromTournaments(transaction, userId);
  await transaction.database.deleteFrom('tournamentPlayers').where('userId', '=', userId).execute();
}
