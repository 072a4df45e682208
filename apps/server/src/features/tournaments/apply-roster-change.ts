import { getRosterRefusalReason, LINEUP_SIZE } from '@streetball/core/rules/teams';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { findRosters, getMemberIds } from '../teams/roster-queries';
import { deleteUnseededEntry, setEntryPlayers } from './entries';
import { changeTournament } from './tournament-lock';
import { notifyPlayers } from './tournament-notifications';
import { findEntry, type TournamentState } from './tournament-state';

/** Copies the team's roster to its entry, and withdraws the entry if that leaves it without an eligible lineup. */
export async function refreshTeamEntry(
  transaction: TransactionContext,
  tournament: TournamentState,
  teamId: string,
): Promise<void> {
  const [roster] = await findRosters(transaction, [teamId]);
  const memberIds = roster ? getMemberIds(roster) : [];
  const playerCount = await setEntryPlayers(transaction, tournament.id, teamId, memberIds);
  if (roster && playerCount >= LINEUP_SIZE && !getRosterRefusalReason(roster.members)) return;

  await deleteUnseededEntry(transaction, tournament, teamId);
  await notifyPlayers(transaction, tournament, memberIds, 'Your team was withdrawn: it needs three eligible players.');
}

/** Call this under the team's row lock after a member joins or leaves. A started tournament keeps its rosters. */
export async function applyRosterChangeToTournaments(transaction: TransactionContext, teamId: string): Promise<void> {
  const entries = await transaction.database
    .selectFrom('tournamentEntries')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentEntries.tournamentId')
    .select('tournamentId')
    .where('entrantId', '=', teamId)
    .where('status', '=', 'registering')
    .orderBy('tournamentId')
    .execute();
  for (const { tournamentId } of entries) {
    await changeTournament(transaction, tournamentId, async (tournament) => {
      if (tournament.status !== 'registering' || !findEntry(tournament, teamId)) return;
      await refreshTeamEntry(transaction, tournament, teamId);
    });
  }
}
