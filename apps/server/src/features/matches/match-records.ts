import { ApiError } from '@streetball/core/contract/api-error';
import type { CourtSummary } from '@streetball/core/contract/courts';
import type { Competitor } from '@streetball/core/contract/ratings';
import type { PlayerSummary } from '@streetball/core/contract/users';
import type { Format } from '@streetball/core/rules/rating';
import { mapSides, type Score, type Side } from '@streetball/core/rules/score';
import type { ConfirmationState, Submission } from '@streetball/core/rules/score-confirmation';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { DB, Matches } from '../../infrastructure/database/schema';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';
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

export type MatchQuery = SelectQueryBuilder<DB, 'matches' | 'courts', object>;

function mapScore({ scoreA, scoreB }: { scoreA: number | null; scoreB: number | null }): Score | null {
  return scoreA === null || scoreB === null ? null : { a: scoreA, b: scoreB };
}

async function findCaptainIds(database: Database, teamIds: string[]): Promise<Map<string, string>> {
  if (teamIds.length === 0) return new Map();
  const teams = await database
    .selectFrom('teams')
    .select(['id', 'captainId'])
    .where('id', 'in', teamIds)
    .where('archivedAt', 'is', null)
    .execute();
  return new Map(teams.map((team) => [team.id, team.captainId]));
}

/** `narrowQuery` adds the conditions, the order and a limit. The number of queries is independent of the row count. */
export async function findMatchRecords(
  database: Database,
  narrowQuery: (query: MatchQuery) => MatchQuery,
): Promise<MatchRecord[]> {
  const rows = await narrowQuery(database.selectFrom('matches').innerJoin('courts', 'courts.id', 'matches.courtId'))
    .selectAll('matches')
    .select(COURT_SUMMARY_COLUMNS)
    .execute();
  if (rows.length === 0) return [];

  const isOfMatches = sql<boolean>`match_id = any(${rows.map((row) => row.id)}::uuid[])`;
  const getCompetitorIds = (format: Format): string[] =>
    rows.filter((row) => row.format === format).flatMap((row) => [row.competitorIdA, row.competitorIdB]);

  const [players, submissions, playerCompetitors, teamCompetitors, captainIds] = await Promise.all([
    database
      .selectFrom('matchPlayers')
      .innerJoin('users', 'users.id', 'matchPlayers.userId')
      .select(['matchId', 'side', 'users.id', 'users.displayName'])
      .where(isOfMatches)
      .orderBy('users.displayName')
      .execute(),
    database.selectFrom('matchSubmissions').selectAll().where(isOfMatches).execute(),
    findCompetitors(database, '1v1', getCompetitorIds('1v1')),
    findCompetitors(database, '3v3', getCompetitorIds('3v3')),
    findCaptainIds(database, getCompetitorIds('3v3')),
  ]);
  const competitors = { '1v1': playerCompetitors, '3v3': teamCompetitors };

  return rows.map((row) => {
    const matchPlayers = players.filter((player) => player.matchId === row.id);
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
      ...row,
      court: mapCourtSummary(row),
      score: mapScore(row),
      sides: mapSides(getSide),
      submissions: mapSides(getSubmission),
    };
  });
}

export async function getMatchRecord(database: Database, matchId: string): Promise<MatchRecord> {
  const [match] = await findMatchRecords(database, (query) => query.where('matches.id', '=', matchId));
  if (!match) throw new ApiError('not_found', `Match ${matchId} does not exist`);
  return match;
}
