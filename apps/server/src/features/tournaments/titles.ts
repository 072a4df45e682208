import type { TournamentTitle } from '@streetball/core/contract/tournaments';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';

const MAX_TITLE_COUNT = 50;

/** `entries` selects the tournament_id and entrant_id of each entry to consider. */
async function findTitles(database: Database, entries: RawBuilder<unknown>): Promise<TournamentTitle[]> {
  const rows = await database
    .selectFrom('tournaments')
    .innerJoin('courts', 'courts.id', 'tournaments.courtId')
    .leftJoin('teams', 'teams.id', 'tournaments.championId')
    .select(COURT_SUMMARY_COLUMNS)
    .select(['tournaments.id', 'tournaments.name', 'format', 'startsAt', 'teams.name as teamName'])
    .where(sql<boolean>`(tournaments.id, champion_id) in (${entries})`)
    .orderBy('startsAt', 'desc')
    .limit(MAX_TITLE_COUNT)
    .execute();
  return rows.map((row) => {
    const { id, name, format, startsAt, teamName } = row;
    return { tournamentId: id, name, format, court: mapCourtSummary(row), startsAt: startsAt.toISOString(), teamName };
  });
}

/** Latest first. Includes the titles of each team whose roster held the player at the start. */
export function findPlayerTitles(database: Database, userId: string): Promise<TournamentTitle[]> {
  return findTitles(database, sql`select tournament_id, entrant_id from tournament_players where user_id = ${userId}`);
}

/** Latest first. */
export function findTeamTitles(database: Database, teamId: string): Promise<TournamentTitle[]> {
  return findTitles(
    database,
    sql`select tournament_id, entrant_id from tournament_entries where entrant_id = ${teamId}`,
  );
}
