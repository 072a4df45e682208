import { INITIAL_RATING, type Format } from '@streetball/core/rules/rating';
import type { Selectable } from 'kysely';
import type { Ratings } from '../../infrastructure/database/schema';
import type { TransactionContext } from '../../infrastructure/database/transaction';

type RatingRow = Selectable<Ratings>;

/** Creates missing rows. Rows are locked in id order to prevent deadlocks between concurrent confirmations. */
function lockRatings({ database }: TransactionContext, format: Format, competitorIds: string[]): Promise<RatingRow[]> {
  return (
    database
      .insertInto('ratings')
      .values([...competitorIds].sort().map((competitorId) => ({ format, competitorId, rating: INITIAL_RATING })))
      // The update changes nothing. It locks an existing row and makes the statement return it.
      .onConflict((conflict) => conflict.columns(['format', 'competitorId']).doUpdateSet({ format }))
      .returningAll()
      .execute()
  );
}

/** One statement in rating order, so that concurrent transactions lock the counts in the same order. */
async function updateRatingCounts(
  { database }: TransactionContext,
  format: Format,
  previousRows: RatingRow[],
  currentRows: RatingRow[],
): Promise<void> {
  const countListedRows = (rows: RatingRow[], rating: number): number =>
    rows.filter((row) => row.isListed && row.rating === rating).length;
  const differences = [...new Set([...previousRows, ...currentRows].map((row) => row.rating))]
    .sort((left, right) => left - right)
    .map((rating) => ({
      format,
      rating,
      competitorCount: countListedRows(currentRows, rating) - countListedRows(previousRows, rating),
    }))
    .filter((difference) => difference.competitorCount !== 0);
  if (differences.length === 0) return;

  await database
    .insertInto('ratingCounts')
    .values(differences)
    .onConflict((conflict) =>
      conflict.columns(['format', 'rating']).doUpdateSet((builder) => ({
        competitorCount: builder('ratingCounts.competitorCount', '+', builder.ref('excluded.competitorCount')),
      })),
    )
    .execute();
}

/** The only way to write `ratings`: runs `operation` under the row locks, then updates `rating_counts` to match. */
export async function changeRatings<Result>(
  transaction: TransactionContext,
  format: Format,
  competitorIds: string[],
  operation: () => Promise<Result>,
): Promise<Result> {
  const previousRows = await lockRatings(transaction, format, competitorIds);
  const result = await operation();
  const currentRows = await transaction.database
    .selectFrom('ratings')
    .selectAll()
    .where('format', '=', format)
    .where('competitorId', 'in', competitorIds)
    .execute();
  await updateRatingCounts(transaction, format, previousRows, currentRows);
  return result;
}

/** Removes a deleted player or an archived team from the leaderboard. Its rating still changes when a match settles. */
export async function retireCompetitor(
  transaction: TransactionContext,
  format: Format,
  competitorId: string,
): Promise<void> {
  await changeRatings(transaction, format, [competitorId], () =>
    transaction.database
      .updateTable('ratings')
      .set({ isRetired: true })
      .where((where) => where.and({ format, competitorId }))
      .execute(),
  );
}
