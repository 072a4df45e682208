import { ApiError } from '@streetball/core/contract/api-error';
import type { CourtSummary } from '@streetball/core/contract/courts';
import type { Competitor } from '@streetball/core/contract/ratings';
import type { PlayerSummary } from '@streetball/core/contract/users';
import type { Format } from '@streetball/core/rules/rating';
import { mapSides, type Score, type Side } from '@streetball/core/rules/score';
import type { ConfirmationState, Submission } from '@streetball/core/rules/score-confirmation';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { groupBy } from '../../infrastructure/collections';
import type { Database } from '../../infrastructure/database/database';
import type { DB, Matches } from '../../infrastructure/database/schema';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary, type CourtSummaryRow } from '../courts/court-queries';
import { findCompetitors, pickCompetitor } from '../ratings/competitors';

interface SideRecord {
  competitor: Competitor;
  /** Who acts for the side: the player, or the team's present captain. Null for an archived team. */
  representativeId: string | null;
  players: PlayerSummary[];
}

/** Everything that is stored about a match, independent of any viewer. */
export interface MatchRecord extends Selectable<Matches>, ConfirmationState {
  court: CourtSummary;
  sides: Record<Side, SideRecord>;
  score: Score | null;
}

type MatchRow = Selectable<Matches> & CourtSummaryRow;

export type MatchQuery = SelectQueryBuilder<DB, 'matches' | 'courts', MatchRow>;

export function buildMatchQuery(builder: Database): MatchQuery {
  return builder
    .selectFrom('matches')
    .innerJoin('courts', 'courts.id', 'matches.courtId')
    .selectAll('matches')
    .select(COURT_SUMMARY_COLUMNS);
}

const selectPlayers = defineStatement((builder, { matchIds }: Placeholders<{ matchIds: string[] }>) =>
  builder
    .selectFrom('matchPlayers')
    .innerJoin('users', 'users.id', 'matchPlayers.userId')
    .select(['matchId', 'side', 'users.id', 'users.displayName'])
    .where(sql<boolean>`match_id = any(${matchIds}::uuid[])`)
    .orderBy('users.displayName'),
);

const selectSubmissions = defineStatement((builder, { matchIds }: Placeholders<{ matchIds: string[] }>) =>
  builder
    .selectFrom('matchSubmissions')
    .selectAll()
    .where(sql<boolean>`match_id = any(${matchIds}::uuid[])`),
);

const selectCaptains = defineStatement((builder, { teamIds }: Placeholders<{ teamIds: string[] }>) =>
  builder
    .selectFrom('teams')
    .select(['id', 'captainId'])
    .where(sql<boolean>`id = any(${teamIds}::uuid[])`)
    .where('archivedAt', 'is', null),
);

function mapScore({ scoreA, scoreB }: { scoreA: number | null; scoreB: number | null }): Score | null {
  return scoreA === null || scoreB === null ? null : { a: scoreA, b: scoreB };
}

async function findCaptainIds(database: Database, teamIds: string[]): Promise<Map<string, string>> {
  if (teamIds.length === 0) return new Map();
  const teams = await selectCaptains(database, { teamIds });
  return new Map(teams.map((team) => [team.id, team.captainId]));
}

/** Reads the sides and submissions of `rows`. The number of queries is independent of the row count. */
export async function loadMatchRecords(database: Database, rows: MatchRow[]): Promise<MatchRecord[]> {
  if (rows.length === 0) return [];

  const matchIds = rows.map((row) => row.id);
  const getCompetitorIds = (format: Format): string[] =>
    rows.filter((row) => row.format === format).flatMap((row) => [row.competitorIdA, row.competitorIdB]);

  const [players, submissions, playerCompetitors, teamCompetitors, captainIds] = await Promise.all([
    selectPlayers(database, { matchIds }),
    selectSubmissions(database, { matchIds }),
    findCompetitors(database, '1v1', getCompetitorIds('1v1')),
    findCompetitors(database, '3v3', getCompetitorIds('3v3')),
    findCaptainIds(database, getCompetitorIds('3v3')),
  ]);
  const competitors = { '1v1': playerCompetitors, '3v3': teamCompetitors };
  const playersByMatchId = groupBy(players, (player) => player.matchId);

  return rows.map((row) => {
    const matchPlayers = playersByMatchId.get(row.id) ?? [];
    const getSide = (side: Side): SideRecord => {
      const competitorId = side === 'a' ? row.competitorIdA : row.competitorIdB;
      return {
        competitor: pickCompetitor(competitors[row.format], competitorId),
        representativeId: row.format === '1v1' ? competitorId : (captainIds.get(competitorId) ?? null),
        players: matchPlayers
          .filter((player) => player.side === side)
          .map(({ id, displayName }) => ({ id, displayName })),
      };
    };
    const getSubmission = (side: Side): Submission | null => {
      const submission = submissions.find((candidate) => candidate.matchId === row.id && candidate.side === side);
      if (!submission) return null;
      return { claim: mapScore(submission) ?? 'not_played', firstSubmittedAt: submission.firstSubmittedAt };
    };
    return {
      court: mapCourtSummary(row),
      score: mapScore(row),
      sides: mapSides(getSide),
      submissions: mapSides(getSubmission),
      ...row,
    };
  });
}

/** `narrowQuery` adds the conditions, the order and a limit. */
export async function findMatchRecords(
  database: Database,
  narrowQuery: (query: MatchQuery) => MatchQuery,
): Promise<MatchRecord[]> {
  return loadMatchRecords(database, await narrowQuery(buildMatchQuery(database)).execute());
}

export function createMatchNotFoundError(matchId: string): ApiError {
  return new ApiError('not_found', `Match ${matchId} does not exist`);
}

export async function getMatchRecord(database: Database, matchId: string): Promise<MatchRecord> {
  const [match] = await findMatchRecords(database, (query) => query.where('matches.id', '=', matchId));
  if (!match) throw createMatchNotFoundError(matchId);
  return match;
}
