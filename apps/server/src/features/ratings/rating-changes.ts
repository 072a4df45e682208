import { calculateRatingDelta, type Format } from '@streetball/core/rules/rating';
import type { RatingChangeKind } from '../../infrastructure/database/schema';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { getCompetitor } from './competitors';
import { changeRatings } from './rating-rows';

export interface RatedMatch {
  matchId: string;
  format: Format;
  winnerId: string;
  loserId: string;
}

interface RatingChange {
  competitorId: string;
  kind: RatingChangeKind;
  delta: number;
  winCountDelta?: number;
  lossCountDelta?: number;
}

async function appendRatingChange(
  { database, now }: TransactionContext,
  { matchId, format }: RatedMatch,
  { competitorId, kind, delta, winCountDelta = 0, lossCountDelta = 0 }: RatingChange,
): Promise<void> {
  const { rating } = await database
    .updateTable('ratings')
    .set((builder) => ({
      rating: builder('rating', '+', delta),
      winCount: builder('winCount', '+', winCountDelta),
      lossCount: builder('lossCount', '+', lossCountDelta),
    }))
    .where((where) => where.and({ format, competitorId }))
    .returning('rating')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('ratingChanges')
    .values({ format, competitorId, matchId, kind, delta, ratingAfter: rating, createdAt: now })
    .execute();
}

/** Returns the ratings before the change and what the winner gained. */
export function applyRatingResult(
  transaction: TransactionContext,
  match: RatedMatch,
  margin: number,
): Promise<{ winnerRating: number; loserRating: number; delta: number }> {
  const { format, winnerId, loserId } = match;
  return changeRatings(transaction, format, [winnerId, loserId], async () => {
    const winner = await getCompetitor(transaction.database, format, winnerId);
    const loser = await getCompetitor(transaction.database, format, loserId);
    const delta = calculateRatingDelta(winner.rating, loser.rating, margin);
    const changes: RatingChange[] = [
      { competitorId: winnerId, kind: 'win', delta, winCountDelta: 1 },
      { competitorId: loserId, kind: 'loss', delta: -delta, lossCountDelta: 1 },
    ];
    for (const change of changes) await appendRatingChange(transaction, match, change);
    return { winnerRating: winner.rating, loserRating: loser.rating, delta };
  });
}

/** Appends the compensating changes for a match in which the winner gained `delta`. Later matches are unaffected. */
export function reverseRatingResult(transaction: TransactionContext, match: RatedMatch, delta: number): Promise<void> {
  const { format, winnerId, loserId } = match;
  return changeRatings(transaction, format, [winnerId, loserId], async () => {
    const changes: RatingChange[] = [
      { competitorId: winnerId, kind: 'reversal', delta: -delta, winCountDelta: -1 },
      { competitorId: loserId, kind: 'reversal', delta, lossCountDelta: -1 },
    ];
    for (const change of changes) await appendRatingChange(transaction, match, change);
  });
}
