import { ApiError } from '@streetball/core/contract/api-error';
import type { Tournament } from '@streetball/core/contract/tournaments';
import type { ServerContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { changeOwnTournament } from './tournament-lock';
import { notifyEntrants } from './tournament-notifications';
import type { TournamentState } from './tournament-state';

/** Does nothing to a finished or cancelled tournament. */
export async function markCancelled(
  transaction: TransactionContext,
  tournament: TournamentState,
  notificationBody: string,
): Promise<void> {
  if (tournament.status === 'finished' || tournament.status === 'cancelled') return;
  await transaction.database
    .updateTable('tournaments')
    .set({ status: 'cancelled' })
    .where('id', '=', tournament.id)
    .execute();
  await notifyEntrants(transaction, tournament, notificationBody);
}

export function cancelTournament(context: ServerContext, viewer: Viewer, tournamentId: string): Promise<Tournament> {
  return changeOwnTournament(context, viewer, tournamentId, async (transaction, tournament) => {
    if (tournament.status === 'finished') {
      throw new ApiError('tournament_finished', `Tournament ${tournamentId} is finished`);
    }
    await markCancelled(transaction, tournament, 'The organiser cancelled this tournament.');
  });
}
