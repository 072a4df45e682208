import type { PastTournament } from '@streetball/core/contract/tournaments';
import type { Database } from '../../infrastructure/database/database';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';

const MAX_PAST_TOURNAMENT_COUNT = 50;

/** The finished and cancelled tournaments that the player organised or played in, latest first. */
export async function findPastTournaments(database: Database, userId: string): Promise<PastTournament[]> {
  const organisedIds = database.selectFrom('tournaments').select('id').where('organiserId', '=', userId);
  const enteredIds = database.selectFrom('tournamentPlayers').select('tournamentId as id').where('userId', '=', userId);
  const rows = await database
    .selectFrom('tournaments')
    .innerJoin('courts', 'courts.id', 'tournaments.courtId')
    .leftJoin('tournamentPlayers as championPlayers', (join) =>
      join
        .onRef('championPlayers.tournamentId', '=', 'tournaments.id')
        .onRef('championPlayers.entrantId', '=', 'tournaments.championId')
        .on('championPlayers.userId', '=', userId),
    )
    .select(COURT_SUMMARY_COLUMNS)
    .select(['tournaments.id', 'tournaments.name', 'format', 'startsAt', 'status', 'organiserId'])
    .select('championPlayers.userId as championPlayerId')
    .where('tournaments.id', 'in', organisedIds.union(enteredIds))
    .where('status', 'in', ['finished', 'cancelled'])
    .orderBy('startsAt', 'desc')
    .orderBy('tournaments.id')
    .limit(MAX_PAST_TOURNAMENT_COUNT)
    .execute();
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    format: row.format,
    court: mapCourtSummary(row),
    startsAt: row.startsAt.toISOString(),
    isCancelled: row.status === 'cancelled',
    isOrganiser: row.organiserId === userId,
    isChampion: row.championPlayerId === userId,
  }));
}
