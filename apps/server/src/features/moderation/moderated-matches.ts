import type { ModeratedMatch } from '@streetball/core/contract/moderation-views';
import { UNNAMED_COURT_NAME } from '@streetball/core/rules/court-names';
import type { Database } from '../../infrastructure/database/database';
import { buildSideNameSql } from './target-names';

type ModeratedSide = ModeratedMatch['sides']['a'];

function getScore({ scoreA, scoreB }: { scoreA: number | null; scoreB: number | null }): ModeratedMatch['score'] {
  return scoreA === null || scoreB === null ? null : { a: scoreA, b: scoreB };
}

async function getSide(database: Database, matchId: string, side: 'a' | 'b', name: string): Promise<ModeratedSide> {
  const players = await database
    .selectFrom('matchPlayers')
    .innerJoin('users', 'users.id', 'matchPlayers.userId')
    .select(['users.id', 'users.displayName'])
    .where('matchId', '=', matchId)
    .where('side', '=', side)
    .orderBy('users.displayName')
    .execute();
  const submission = await database
    .selectFrom('matchSubmissions')
    .select(['scoreA', 'scoreB'])
    .where('matchId', '=', matchId)
    .where('side', '=', side)
    .executeTakeFirst();
  return { name, players, claim: submission ? (getScore(submission) ?? 'not_played') : null };
}

/** Includes both submissions, which the match's own page shows only to its sides. */
export async function findModeratedMatch(database: Database, matchId: string): Promise<ModeratedMatch | undefined> {
  const match = await database
    .selectFrom('matches')
    .innerJoin('courts', 'courts.id', 'matches.courtId')
    .select(['format', 'status', 'scheduledAt', 'scoreA', 'scoreB', 'courts.name as courtName'])
    .select([buildSideNameSql('a').as('nameA'), buildSideNameSql('b').as('nameB')])
    .where('matches.id', '=', matchId)
    .executeTakeFirst();
  if (!match) return undefined;
  return {
    type: 'match',
    id: matchId,
    format: match.format,
    status: match.status,
    courtName: match.courtName ?? UNNAMED_COURT_NAME,
    scheduledAt: match.scheduledAt.toISOString(),
    score: getScore(match),
    sides: {
      a: await getSide(database, matchId, 'a', match.nameA),
      b: await getSide(database, matchId, 'b', match.nameB),
    },
  };
}
