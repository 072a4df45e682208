import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import { processRows } from '../../infrastructure/jobs/process-rows';
import { relistEligiblePlayer } from '../ratings/relist-player';

/** A corrected birth date can take a player off the global leaderboard. This lists them again once they are 16. */
export async function relistPlayersOfAge(context: ServerContext): Promise<void> {
  const users = await context.database
    .selectFrom('moderationActions')
    .innerJoin('users', 'users.id', 'moderationActions.subjectId')
    .innerJoin('ratings', (join) => join.onRef('competitorId', '=', 'users.id').on('format', '=', '1v1'))
    .select('users.id')
    .distinct()
    .where('type', '=', 'correct_birth_date')
    .where('isRetired', '=', true)
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .where('sixteenthBirthdayAt', '<=', context.clock.getNow())
    .execute();
  await processRows(context, users, ({ id }) =>
    runTransaction(context, (transaction) => relistEligiblePlayer(transaction, id)),
  );
}
