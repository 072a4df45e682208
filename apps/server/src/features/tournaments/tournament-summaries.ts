import type { TournamentSummary } from '@streetball/core/contract/tournaments';
import { TOURNAMENT_LISTING_DURATION_MS, type TournamentSize } from '@streetball/core/rules/tournaments';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/database';
import type { DB, Tournaments } from '../../infrastructure/database/schema';
import { defineStatement, type Placeholders, type SqlValue } from '../../infrastructure/database/statement';
import { buildEarlierTimeSql } from '../../infrastructure/database/time-sql';
import type { Viewer } from '../../infrastructure/session';
import {
  COURT_SUMMARY_COLUMNS,
  mapCourtSummary,
  type CourtListValues,
  type CourtSummaryRow,
} from '../courts/court-queries';

const MAX_TOURNAMENT_COUNT = 100;
const UNFINISHED_STATUSES = ['registering', 'live'] as const;

const TOURNAMENT_COLUMNS = ['format', 'size', 'startsAt', 'status', 'organiserId'] as const;

interface TournamentSummaryRow
  extends CourtSummaryRow, Pick<Selectable<Tournaments>, 'id' | 'name' | (typeof TOURNAMENT_COLUMNS)[number]> {
  size: TournamentSize;
  entrantCount: number;
  isEntered: boolean;
}

function buildListedSql(now: SqlValue<Date>): RawBuilder<boolean> {
  return sql`tournaments.starts_at > ${buildEarlierTimeSql(now, TOURNAMENT_LISTING_DURATION_MS)}`;
}

/** Soonest first. */
function buildUnfinishedTournamentQuery(
  builder: Database,
  viewerId: SqlValue<string>,
): SelectQueryBuilder<DB, 'tournaments' | 'courts', TournamentSummaryRow> {
  return builder
    .selectFrom('tournaments')
    .innerJoin('courts', 'courts.id', 'tournaments.courtId')
    .where('status', 'in', UNFINISHED_STATUSES)
    .select(COURT_SUMMARY_COLUMNS)
    .select(['tournaments.id', 'tournaments.name', ...TOURNAMENT_COLUMNS])
    .select([
      sql<number>`(
        select count(*) from tournament_entries where tournament_id = tournaments.id and removed_at is null
      )`.as('entrantCount'),
      sql<boolean>`exists (
        select from tournament_players where tournament_id = tournaments.id and user_id = ${viewerId}
      )`.as('isEntered'),
    ])
    .orderBy('startsAt')
    .orderBy('tournaments.id')
    .limit(MAX_TOURNAMENT_COUNT)
    .$narrowType<{ size: TournamentSize }>();
}

function mapTournamentSummary(row: TournamentSummaryRow, viewer: Viewer): TournamentSummary {
  const { id, name, format, size, status, entrantCount, isEntered } = row;
  const isOrganiser = row.organiserId === viewer.id;
  const startsAt = row.startsAt.toISOString();
  return {
    id,
    name,
    format,
    court: mapCourtSummary(row),
    startsAt,
    size,
    entrantCount,
    status,
    isOrganiser,
    isEntered,
  };
}

const selectCourtTournaments = defineStatement((builder, { courtIds, viewerId, now }: Placeholders<CourtListValues>) =>
  buildUnfinishedTournamentQuery(builder, viewerId)
    .where(sql<boolean>`tournaments.court_id = any(${courtIds}::uuid[])`)
    .where(buildListedSql(now)),
);

/** The live and upcoming tournaments of the courts, soonest first. */
export async function findActiveTournaments(
  { database, now }: QueryContext,
  viewer: Viewer,
  courtIds: string[],
): Promise<TournamentSummary[]> {
  const rows = await selectCourtTournaments(database, { courtIds, viewerId: viewer.id, now });
  return rows.map((row) => mapTournamentSummary(row, viewer));
}

/** The organiser keeps seeing a tournament that has left the map, so that they can finish or cancel it. */
export async function listMyTournaments(context: QueryContext, viewer: Viewer): Promise<TournamentSummary[]> {
  const { database, now } = context;
  const organisedIds = database.selectFrom('tournaments').select('id').where('organiserId', '=', viewer.id);
  const enteredIds = database
    .selectFrom('tournamentPlayers')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentPlayers.tournamentId')
    .select('tournaments.id')
    .where('userId', '=', viewer.id)
    .where(buildListedSql(now));
  const rows = await buildUnfinishedTournamentQuery(database, viewer.id)
    .where('tournaments.id', 'in', organisedIds.union(enteredIds))
    .execute();
  return rows.map((row) => mapTournamentSummary(row, viewer));
}

export async function hasActiveTournamentEntry({ database, now }: QueryContext, teamId: string): Promise<boolean> {
  const entry = await database
    .selectFrom('tournamentEntries')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentEntries.tournamentId')
    .select('tournamentId')
    .where('entrantId', '=', teamId)
    .where('removedAt', 'is', null)
    .where('status', 'in', UNFINISHED_STATUSES)
    .where(buildListedSql(now))
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}
