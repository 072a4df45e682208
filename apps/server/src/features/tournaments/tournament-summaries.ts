import type { TournamentSummary } from '@streetball/core/contract/tournaments';
import { TOURNAMENT_LISTING_DURATION_MS, type TournamentSize } from '@streetball/core/rules/tournaments';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import type { DB } from '../../infrastructure/database/schema';
import type { Viewer } from '../../infrastructure/session';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';

const MAX_TOURNAMENT_COUNT = 100;
const UNFINISHED_STATUSES = ['registering', 'live'] as const;

export type TournamentFilter = (where: ExpressionBuilder<DB, 'tournaments' | 'courts'>) => Expression<SqlBool>;

function getEarliestListedStart(now: Date): Date {
  return new Date(now.getTime() - TOURNAMENT_LISTING_DURATION_MS);
}

async function findUnfinishedTournaments(
  { database }: QueryContext,
  viewer: Viewer,
  filter: TournamentFilter,
): Promise<TournamentSummary[]> {
  const rows = await database
    .selectFrom('tournaments')
    .innerJoin('courts', 'courts.id', 'tournaments.courtId')
    .where(filter)
    .where('status', 'in', UNFINISHED_STATUSES)
    .select(COURT_SUMMARY_COLUMNS)
    .select(['tournaments.id', 'tournaments.name', 'format', 'size', 'startsAt', 'status', 'organiserId'])
    .select([
      sql<number>`(
        select count(*) from tournament_entries where tournament_id = tournaments.id and removed_at is null
      )`.as('entrantCount'),
      sql<boolean>`exists (
        select from tournament_players where tournament_id = tournaments.id and user_id = ${viewer.id}
      )`.as('isEntered'),
    ])
    .orderBy('startsAt')
    .orderBy('tournaments.id')
    .limit(MAX_TOURNAMENT_COUNT)
    .$narrowType<{ size: TournamentSize }>()
    .execute();
  return rows.map((row) => {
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
  });
}

/** The live and upcoming tournaments that match `filter`, soonest first. */
export function findActiveTournaments(
  context: QueryContext,
  viewer: Viewer,
  filter: TournamentFilter,
): Promise<TournamentSummary[]> {
  return findUnfinishedTournaments(context, viewer, (where) =>
    where.and([filter(where), where('startsAt', '>', getEarliestListedStart(context.now))]),
  );
}

/** The organiser keeps seeing a tournament that has left the map, so that they can finish or cancel it. */
export function listMyTournaments(context: QueryContext, viewer: Viewer): Promise<TournamentSummary[]> {
  const { database, now } = context;
  const organisedIds = database.selectFrom('tournaments').select('id').where('organiserId', '=', viewer.id);
  const enteredIds = database
    .selectFrom('tournamentPlayers')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentPlayers.tournamentId')
    .select('tournaments.id')
    .where('userId', '=', viewer.id)
    .where('startsAt', '>', getEarliestListedStart(now));
  return findUnfinishedTournaments(context, viewer, (where) =>
    where('tournaments.id', 'in', organisedIds.union(enteredIds)),
  );
}

export async function hasActiveTournamentEntry({ database, now }: QueryContext, teamId: string): Promise<boolean> {
  const entry = await database
    .selectFrom('tournamentEntries')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentEntries.tournamentId')
    .select('tournamentId')
    .where('entrantId', '=', teamId)
    .where('removedAt', 'is', null)
    .where('status', 'in', UNFINISHED_STATUSES)
    .where('startsAt', '>', getEarliestListedStart(now))
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}
