import { ApiError } from '@streetball/core/contract/api-error';
import type { Court } from '@streetball/core/contract/courts';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import { assertAcceptableName, maskSlurs } from '../../infrastructure/profanity';
import { getCourt } from './court-queries';
import { assertCourtNotListed, lockCourtPosition } from './duplicate-check';
import { publishCourtChange } from './publish-court-change';
import { buildSearchTerms } from './search-terms';

type CourtDetails = Omit<RouteParsedInput<'updateCourt'>, 'courtId'>;

/** Writes the given details without checking who may change them. */
export async function saveCourtDetails(
  transaction: TransactionContext,
  court: Court,
  details: CourtDetails,
): Promise<void> {
  if (Object.keys(details).length === 0) return;
  const searchTerms = details.name === undefined ? undefined : buildSearchTerms(details.name);
  const accessNotes = details.accessNotes && maskSlurs(details.accessNotes);
  await transaction.database
    .updateTable('courts')
    .set({ ...details, searchTerms, accessNotes })
    .where('id', '=', court.id)
    .execute();
  publishCourtChange(transaction, court);
}

async function assertNameAssignable({ database }: TransactionContext, court: Court, name: string): Promise<void> {
  assertAcceptableName(name);
  await lockCourtPosition(database, court);
  // Read again under the lock, because another player may have named the court meanwhile.
  const currentCourt = await getCourt(database, court.id);
  if (!currentCourt.isNamed) return assertCourtNotListed(database, { ...court, name });
  if (currentCourt.name !== name) throw new ApiError('court_already_named', `Court ${court.id} already has a name`);
}

export function updateCourt(
  context: ServerContext,
  { courtId, ...details }: RouteParsedInput<'updateCourt'>,
): Promise<Court> {
  return runTransaction(context, async (transaction) => {
    const court = await getCourt(transaction.database, courtId);
    if (details.name !== undefined) await assertNameAssignable(transaction, court, details.name);
    await saveCourtDetails(transaction, court, details);
    return getCourt(transaction.database, court.id);
  });
}
