import type { RouteOutput } from '@streetball/core/contract/routes';
import { UNNAMED_COURT_NAME } from '@streetball/core/rules/court-names';
import { tokenizeText } from '@streetball/core/rules/text';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { buildCourtIdsByNameSql } from '../courts/name-search';
import { findUserIdsByName } from '../users/name-search';
import { COURT_STATUS_SQL } from './moderated-courts';
import { findModeratedUsers } from './moderated-users';

type SearchResult = RouteOutput<'searchModerationTargets'>;

const MAX_RESULT_COUNT = 20;
// Bounds the rows that are sorted for a common word such as "park".
const MAX_COURT_CANDIDATE_COUNT = 500;

/** The exact email serves a player who writes to the contact address, for example to correct a birth date. */
async function searchUsers(database: Database, query: string): Promise<SearchResult['players']> {
  const emailMatches = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', query.toLowerCase())
    .execute();
  const nameMatchIds = await findUserIdsByName(database, query, sql`true`, MAX_RESULT_COUNT);
  return findModeratedUsers(database, [...emailMatches.map((user) => user.id), ...nameMatchIds]);
}

async function searchAllCourts(database: Database, query: string): Promise<SearchResult['courts']> {
  const words = tokenizeText(query);
  if (words.length === 0) return [];
  const candidateIds = buildCourtIdsByNameSql(words, sql`merged_into_id is null`, MAX_COURT_CANDIDATE_COUNT);
  return database
    .selectFrom('courts')
    .select(['id', 'lat', 'lng', COURT_STATUS_SQL.as('status')])
    .select(sql<string>`coalesce(name, ${UNNAMED_COURT_NAME})`.as('name'))
    .where(sql<boolean>`id = any(array(${candidateIds}))`)
    .orderBy(sql`char_length(name), name`)
    .limit(MAX_RESULT_COUNT)
    .execute();
}

export async function searchModerationTargets(database: Database, query: string): Promise<SearchResult> {
  return { players: await searchUsers(database, query), courts: await searchAllCourts(database, query) };
}
