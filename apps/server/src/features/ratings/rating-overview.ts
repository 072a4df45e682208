import type { Outcome, RatingOverview } from '@streetball/core/contract/ratings';
import { DAY_MS } from '@streetball/core/rules/durations';
import type { Format } from '@streetball/core/rules/rating';
import { sql } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import { getCompetitor, IS_UNREVERSED_RESULT_SQL } from './competitors';
import { findLeaderboardEntries } from './leaderboard';

const HISTORY_CHANGE_COUNT = 30;
const TREND_WINDOW_MS = 30 * DAY_MS;

/** Rating, record, rank, history, trend and streak of a player (1v1) or a team (3v3). */
export async function getRatingOverview(
  { database, now }: QueryContext,
  format: Format,
  competitorId: string,
): Promise<RatingOverview> {
  const competitor = await getCompetitor(database, format, competitorId);
  const [entry] = await findLeaderboardEntries(database, format, [competitorId]);
  const changes = database.selectFrom('ratingChanges').where((where) => where.and({ format, competitorId }));

  const recentChanges = await changes
    .select(['delta', 'ratingAfter'])
    .orderBy('id', 'desc')
    .limit(HISTORY_CHANGE_COUNT)
    .execute();
  const ratingsBefore = recentChanges.map((change) => change.ratingAfter - change.delta).reverse();

  const { trend } = await changes
    .select(sql<number>`coalesce(sum(delta), 0)`.as('trend'))
    .where('createdAt', '>=', new Date(now.getTime() - TREND_WINDOW_MS))
    .executeTakeFirstOrThrow();

  async function getStreak(outcome: Outcome): Promise<RatingOverview['streak']> {
    const results = changes.where(IS_UNREVERSED_RESULT_SQL);
    const lastOtherId = results.select(sql<number>`coalesce(max(id), 0)`.as('id')).where('kind', '<>', outcome);
    const { matchCount } = await results
      .select(sql<number>`count(*)`.as('matchCount'))
      .where('id', '>', lastOtherId)
      .executeTakeFirstOrThrow();
    return { outcome, matchCount };
  }

  const lastOutcome = competitor.recentForm.at(-1);
  return {
    ...competitor,
    rank: entry?.rank ?? null,
    ratingHistory: ratingsBefore.length > 0 ? [...ratingsBefore, competitor.rating] : [],
    trend,
    streak: lastOutcome ? await getStreak(lastOutcome) : null,
  };
}
