import { ApiError } from '@streetball/core/contract/api-error';
import type { CourtSummary } from '@streetball/core/contract/courts';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { buildBracket, type Bracket } from '@streetball/core/rules/bracket';
import type { TournamentSize } from '@streetball/core/rules/tournaments';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';
import { findResults } from './results';

export interface Entry {
  entrantId: string;
  registrationNumber: number;
  /** The player in 1v1, the team's captain in 3v3. */
  representativeId: string;
  playerIds: string[];
}

type StateColumn = 'id' | 'name' | 'format' | 'startsAt' | 'status' | 'championId';

/** Everything that is stored about one tournament. */
export interface TournamentState extends Pick<Selectable<DB['tournaments']>, StateColumn> {
  size: TournamentSize;
  court: CourtSummary;
  organiser: PlayerSummary;
  /** In seed order after the start, in registration order before it. */
  entries: Entry[];
  removedEntrantIds: string[];
  /** Empty until the start. */
  bracket: Bracket;
}

interface EntryRow extends Entry {
  seed: number | null;
  removedAt: Date | null;
}

function findEntries(database: Database, tournamentId: string): Promise<EntryRow[]> {
  return database
    .selectFrom('tournamentEntries')
    .leftJoin('teams', 'teams.id', 'tournamentEntries.teamId')
    .select(['entrantId', 'registrationNumber', 'seed', 'removedAt'])
    .select([
      sql<string>`coalesce(teams.captain_id, player_id)`.as('representativeId'),
      sql<string[]>`array(
        select user_id from tournament_players
        where tournament_id = ${tournamentId} and entrant_id = tournament_entries.entrant_id
      )`.as('playerIds'),
    ])
    .where('tournamentId', '=', tournamentId)
    .orderBy('seed')
    .orderBy('registrationNumber')
    .execute();
}

export async function findTournamentState(database: Database, id: string): Promise<TournamentState | undefined> {
  const row = await database
    .selectFrom('tournaments')
    .innerJoin('courts', 'courts.id', 'tournaments.courtId')
    .innerJoin('users', 'users.id', 'tournaments.organiserId')
    .select(COURT_SUMMARY_COLUMNS)
    .select(['tournaments.name', 'format', 'size', 'startsAt', 'status', 'championId', 'organiserId', 'displayName'])
    .where('tournaments.id', '=', id)
    .$narrowType<{ size: TournamentSize }>()
    .executeTakeFirst();
  if (!row) return undefined;

  const entries = await findEntries(database, id);
  const seededIds = entries.filter((entry) => entry.seed !== null).map((entry) => entry.entrantId);
  const { name, format, size, startsAt, status, championId } = row;
  return {
    id,
    name,
    format,
    size,
    startsAt,
    status,
    championId,
    court: mapCourtSummary(row),
    organiser: { id: row.organiserId, displayName: row.displayName },
    entries: entries.filter((entry) => !entry.removedAt),
    removedEntrantIds: entries.filter((entry) => entry.removedAt).map((entry) => entry.entrantId),
    bracket: seededIds.length > 0 ? buildBracket(seededIds, await findResults(database, id)) : [],
  };
}

export async function getTournamentState(database: Database, tournamentId: string): Promise<TournamentState> {
  const tournament = await findTournamentState(database, tournamentId);
  if (!tournament) throw new ApiError('not_found', `Tournament ${tournamentId} does not exist`);
  return tournament;
}

export function findEntry(tournament: TournamentState, entrantId: string): Entry | undefined {
  return tournament.entries.find((entry) => entry.entrantId === entrantId);
}

export function findPlayerEntry(tournament: TournamentState, userId: string): Entry | undefined {
  return tournament.entries.find((entry) => entry.playerIds.includes(userId));
}

export function getEnteredPlayerIds(tournament: TournamentState): string[] {
  return tournament.entries.flatMap((entry) => entry.playerIds);
}

export function getEntrantPlayerIds(tournament: TournamentState, entrantIds: string[]): string[] {
  return entrantIds.flatMap((entrantId) => findEntry(tournament, entrantId)?.playerIds ?? []);
}
