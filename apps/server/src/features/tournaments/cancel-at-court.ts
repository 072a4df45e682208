import type { TransactionContext } from '../../infrastructure/database/transaction';
import { markCancelled } from './cancel-tournament';
import { changeTournament } from './tournament-lock';

export async function cancelTournamentsAtCourt(transaction: TransactionContext, courtId: string): Promise<void> {
  const tournaments = await transaction.database
    .selectFrom('tournaments')
    .select('id')
    .where('courtId', '=', courtId)
    .where('status', 'in', ['registering', 'live'])
    .orderBy('id')
    .execute();
  for (const { id } of tournaments) {
    await changeTournament(transaction, id, (tournament) =>
      markCancelled(transaction, tournament, 'Cancelled: a moderator took the court off the map.'),
    );
  }
}
