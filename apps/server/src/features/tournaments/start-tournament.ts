import type { Tournament } from '@streetball/core/contract/tournaments';
import { MIN_ENTRANT_COUNT } from '@streetball/core/rules/bracket';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import { processRows } from '../../infrastructure/jobs/process-rows';
import type { Viewer } from '../../infrastructure/session';
import { refreshTeamEntry } from './apply-roster-change';
import { markCancelled } from './cancel-tournament';
import { assertEnoughEntrants, seedBracket } from './seed-bracket';
import { assertNotCancelled, changeOwnTournament, changeTournament } from './tournament-lock';
import { notifyPlayers, notifySeeding } from './tournament-notifications';
import { getTournamentState, type TournamentState } from './tournament-state';

/** Checks every team again, because the rosters at the start are final. */
async function refreshEntries(transaction: TransactionContext, tournament: TournamentState): Promise<TournamentState> {
  if (tournament.format === '1v1') return tournament;
  for (const entry of tournament.entries) await refreshTeamEntry(transaction, tournament, entry.entrantId);
  return getTournamentState(transaction.database, tournament.id);
}

async function markLive(transaction: TransactionContext, tournament: TournamentState): Promise<void> {
  const { database, now } = transaction;
  const startsAt = now < tournament.startsAt ? now : tournament.startsAt;
  await database.updateTable('tournaments').set({ status: 'live', startsAt }).where('id', '=', tournament.id).execute();
  await notifySeeding(transaction, await seedBracket(transaction, tournament), 'The bracket is out.');
}

export function startTournament(context: ServerContext, viewer: Viewer, tournamentId: string): Promise<Tournament> {
  return changeOwnTournament(context, viewer, tournamentId, async (transaction, lockedTournament) => {
    assertNotCancelled(lockedTournament);
    if (lockedTournament.status !== 'registering') return;
    const tournament = await refreshEntries(transaction, lockedTournament);
    assertEnoughEntrants(tournament.entries.length);
    await markLive(transaction, tournament);
  });
}

async function startOrCancel(transaction: TransactionContext, lockedTournament: TournamentState): Promise<void> {
  if (lockedTournament.status !== 'registering' || lockedTournament.startsAt > transaction.now) return;
  const tournament = await refreshEntries(transaction, lockedTournament);
  const organiserIds = [tournament.organiser.id];
  if (tournament.entries.length >= MIN_ENTRANT_COUNT) {
    await markLive(transaction, tournament);
    await notifyPlayers(
      transaction,
      tournament,
      organiserIds,
      'Your tournament has started. Enter scores as games finish.',
    );
    return;
  }
  const body = 'Cancelled: it needed at least two entrants.';
  await markCancelled(transaction, tournament, body);
  await notifyPlayers(transaction, tournament, organiserIds, body);
}

export async function startDueTournaments(context: ServerContext): Promise<void> {
  const dueTournaments = await context.database
    .selectFrom('tournaments')
    .select('id')
    .where('status', '=', 'registering')
    .where('startsAt', '<=', context.clock.getNow())
    .orderBy('startsAt')
    .execute();
  await processRows(context, dueTournaments, ({ id }) =>
    runTransaction(context, (transaction) =>
      changeTournament(transaction, id, (tournament) => startOrCancel(transaction, tournament)),
    ),
  );
}
