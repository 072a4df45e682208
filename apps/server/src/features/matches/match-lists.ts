import type { MatchPage, MatchSummary } from '@streetball/core/contract/matches';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import { MATCH_LIVE_DURATION_MS } from '@streetball/core/rules/matches';
import { sql } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';
import { buildEarlierTimeSql } from '../../infrastructure/database/time-sql';
import type { Viewer } from '../../infrastructure/session';
import { buildListableSql, buildParticipantSql, buildPlayedBySql } from './match-conditions';
import { buildMatchQuery, loadMatchRecords, type MatchQuery } from './match-records';
import { findMatchSummaries, mapMatchSummary } from './match-summaries';

const MAX_OPEN_MATCH_COUNT = 200;
const RECENT_MATCH_COUNT = 20;
const HISTORY_PAGE_SIZE = 20;

function orderSoonestFirst(query: MatchQuery): MatchQuery {
  return query.orderBy('scheduledAt').orderBy('matches.id').limit(MAX_OPEN_MATCH_COUNT);
}

const selectCourtMatches = defineStatement(
  (builder, { courtIds, now }: Placeholders<{ courtIds: string[]; now: Date }>) =>
    orderSoonestFirst(buildMatchQuery(builder))
      .where(sql<boolean>`matches.court_id = any(${courtIds}::uuid[])`)
      .where('scheduledAt', '>', buildEarlierTimeSql(now, MATCH_LIVE_DURATION_MS))
      // A literal, so that a reused plan can use the partial index.
      .where('status', '=', sql.lit('scheduled' as const)),
);

/** The live and upcoming matches of the courts, soonest first, at most 200. */
export async function findActiveMatches(
  { database, now }: QueryContext,
  viewer: Viewer,
  courtIds: string[],
): Promise<MatchSummary[]> {
  const matches = await loadMatchRecords(database, await selectCourtMatches(database, { courtIds, now }));
  return matches.map((match) => mapMatchSummary(match, viewer, now));
}

/**
 * The viewer's open matches, soonest first, followed by the 20 that were confirmed or voided last. Those with a
 * `requiredAction` need the viewer.
 */
export async function listMyMatches(context: QueryContext, viewer: Viewer): Promise<MatchSummary[]> {
  const isParticipant = buildParticipantSql(viewer.id);
  const openMatches = await findMatchSummaries(context, viewer, (query) =>
    orderSoonestFirst(query).where(isParticipant).where('closedAt', 'is', null),
  );
  const closedMatches = await findMatchSummaries(context, viewer, (query) =>
    query
      .where(isParticipant)
      .where('closedAt', 'is not', null)
      .orderBy('closedAt', 'desc')
      .orderBy('matches.id')
      .limit(RECENT_MATCH_COUNT),
  );
  return [...openMatches, ...closedMatches];
}

/** Confirmed matches, newest first. A cursor is the id of the last match of the previous page. */
export async function listMatchHistory(
  context: QueryContext,
  viewer: Viewer,
  { kind, id, cursor }: RouteParsedInput<'listMatchHistory'>,
  pageSize = HISTORY_PAGE_SIZE,
): Promise<MatchPage> {
  const isAfterCursor =
    cursor === undefined
      ? sql<boolean>`true`
      : sql<boolean>`(scheduled_at, matches.id) < (select scheduled_at, id from matches where id = ${cursor})`;
  const matches = await findMatchSummaries(context, viewer, (query) =>
    query
      .where(buildPlayedBySql(kind, id))
      .where('status', '=', 'confirmed')
      .where(buildListableSql(viewer.id, context.now))
      .where(isAfterCursor)
      .orderBy('scheduledAt', 'desc')
      .orderBy('matches.id', 'desc')
      .limit(pageSize + 1),
  );
  const lastMatch = matches.length > pageSize ? matches[pageSize - 1] : undefined;
  return { matches: matches.slice(0, pageSize), nextCursor: lastMatch?.id ?? null };
}
