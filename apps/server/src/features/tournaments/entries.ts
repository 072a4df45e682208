import type { TransactionContext } from '../../infrastructure/database/transaction';
import { findEntry, type TournamentState } from './tournament-state';

// The caller of each function holds the tournament's row lock.

/** Replaces the players of an entry. A player who is on another entry stays there. Returns the resulting player count. */
export async function setEntryPlayers(
  transaction: TransactionContext,
  tournamentId: string,
  entrantId: string,
  playerIds: string[],
): Promise<number> {
  const { database } = transaction;
  await database
    .deleteFrom('tournamentPlayers')
    .where('tournamentId', '=', tournamentId)
    .where('entrantId', '=', entrantId)
    .execute();
  if (playerIds.length === 0) return 0;
  transaction.publishAccountChange(playerIds, 'account:tournaments');
  const insertedPlayers = await database
    .insertInto('tournamentPlayers')
    .values(playerIds.map((userId) => ({ tournamentId, entrantId, userId })))
    .onConflict((conflict) => conflict.columns(['tournamentId', 'userId']).doNothing())
    .returning('userId')
    .execute();
  return insertedPlayers.length;
}

export async function insertEntry(
  transaction: TransactionContext,
  { id: tournamentId, format }: TournamentState,
  { entrantId, playerIds }: { entrantId: string; playerIds: string[] },
): Promise<void> {
  const reference = format === '1v1' ? { playerId: entrantId } : { teamId: entrantId };
  await transaction.database
    .insertInto('tournamentEntries')
    .values({ tournamentId, entrantId, ...reference })
    .execute();
  await setEntryPlayers(transaction, tournamentId, entrantId, playerIds);
}

/** Does nothing once the bracket is seeded, because the bracket is derived from its entries. */
export async function deleteUnseededEntry(
  { database }: TransactionContext,
  tournament: TournamentState,
  entrantId: string,
): Promise<void> {
  if (tournament.bracket.length > 0 || !findEntry(tournament, entrantId)) return;
  await database
    .deleteFrom('tournamentEntries')
    .where('tournamentId', '=', tournament.id)
    .where('entrantId', '=', entrantId)
    .execute();
}

export async function markEntryRemoved(
  transaction: TransactionContext,
  tournamentId: string,
  entrantId: string,
): Promise<void> {
  await transaction.database
    .updateTable('tournamentEntries')
    .set({ removedAt: transaction.now, seed: null })
    .where('tournamentId', '=', tournamentId)
    .where('entrantId', '=', entrantId)
    .execute();
  await setEntryPlayers(transaction, tournamentId, entrantId, []);
}
