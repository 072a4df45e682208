import findTimeZone from '@photostructure/tz-lookup';
import { ApiError } from '@streetball/core/contract/api-error';
import type { Court } from '@streetball/core/contract/courts';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import { assertAcceptableName } from '../../infrastructure/profanity';
import type { Viewer } from '../../infrastructure/session';
import { getCourt } from './court-queries';
import { assertCourtNotListed, lockCourtPosition } from './duplicate-check';
import { publishCourtChange } from './publish-court-change';
import { buildSearchTerms } from './search-terms';

export function addCourt(context: ServerContext, viewer: Viewer, input: RouteParsedInput<'addCourt'>): Promise<Court> {
  assertAcceptableName(input.name);
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    await lockCourtPosition(database, input);

    const existing = await database
      .selectFrom('courts')
      .select('addedBy')
      .where('id', '=', input.id)
      .executeTakeFirst();
    if (existing?.addedBy === viewer.id) return getCourt(database, input.id);
    const conflictError = new ApiError('id_conflict', `id ${input.id} belongs to another court`);
    if (existing) throw conflictError;

    await assertCourtNotListed(database, input);
    await database
      .insertInto('courts')
      .values({
        ...input,
        searchTerms: buildSearchTerms(input.name),
        timeZone: findTimeZone(input.lat, input.lng),
        addedBy: viewer.id,
        createdAt: now,
      })
      // The position lock does not exclude a concurrent request with the same id at another latitude.
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => conflictError);
    publishCourtChange(transaction, input);
    return getCourt(database, input.id);
  });
}
