import { ApiError } from '@streetball/core/contract/api-error';
import type { Tournament } from '@streetball/core/contract/tournaments';
import { getRegistrationClosureReason } from '@streetball/core/rules/tournaments';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { publishCourtChange } from '../courts/publish-court-change';
import { getTournament } from './get-tournament';
import { getEnteredPlayerIds, getTournamentState, type TournamentState } from './tournament-state';

/** Every write holds this lock. A transaction locks several tournaments in id order, after any team. */
export async function lockTournament({ database }: TransactionContext, tournamentId: string): Promise<TournamentState> {
  await database.selectFrom('tournaments').select('id').where('id', '=', tournamentId).forNoKeyUpdate().execute();
  return getTournamentState(database, tournamentId);
}

export function publishTournamentChange(transaction: TransactionContext, tournament: TournamentState): void {
  const userIds = new Set([tournament.organiser.id, ...getEnteredPlayerIds(tournament)]);
  transaction.publishChange(`tournament:${tournament.id}`);
  transaction.publishAccountChange([...userIds], 'account:tournaments');
  publishCourtChange(transaction, tournament.court);
}

/** Runs `operation` under the tournament's row lock, and publishes the change. */
export async function changeTournament(
  transaction: TransactionContext,
  tournamentId: string,
  operation: (tournament: TournamentState) => Promise<void>,
): Promise<void> {
  const tournament = await lockTournament(transaction, tournamentId);
  await operation(tournament);
  publishTournamentChange(transaction, tournament);
}

/** Requires that the viewer organises the tournament, and returns it as they see it after `operation`. */
export function changeOwnTournament(
  context: ServerContext,
  viewer: Viewer,
  tournamentId: string,
  operation: (transaction: TransactionContext, tournament: TournamentState) => Promise<void>,
): Promise<Tournament> {
  return runTransaction(context, async (transaction) => {
    await changeTournament(transaction, tournamentId, async (tournament) => {
      if (tournament.organiser.id !== viewer.id) {
        throw new ApiError('forbidden', `Only the organiser may change tournament ${tournamentId}`);
      }
      await operation(transaction, tournament);
    });
    return getTournament(transaction, viewer, tournamentId);
  });
}

export function assertNotCancelled({ id, status }: TournamentState): void {
  if (status === 'cancelled') throw new ApiError('tournament_cancelled', `Tournament ${id} is cancelled`);
}

export function assertRegistrationOpen(tournament: TournamentState, now: Date): void {
  const reason = getRegistrationClosureReason(tournament, now);
  if (reason) throw new ApiError(reason, `Registration for tournament ${tournament.id} is not open`);
}
