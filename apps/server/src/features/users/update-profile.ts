import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Profile } from '@streetball/core/contract/users';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { getCourt } from '../courts/court-queries';
import { publishCourtChange } from '../courts/publish-court-change';
import { buildDisplayNameColumns, rethrowDisplayNameConflict } from './display-name';
import { getProfile } from './get-profile';

async function publishCheckInCourtChange(transaction: TransactionContext, userId: string): Promise<void> {
  const court = await transaction.database
    .selectFrom('checkIns')
    .innerJoin('courts', 'courts.id', 'checkIns.courtId')
    .select(['courts.id', 'lat', 'lng'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (court) publishCourtChange(transaction, court);
}

export function updateProfile(
  context: ServerContext,
  viewer: Viewer,
  changes: RouteParsedInput<'updateProfile'>,
): Promise<Profile> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    if (Object.keys(changes).length === 0) return getProfile(transaction, viewer.id);

    const { displayName, skillLevel, isPresenceHidden } = changes;
    const homeCourtId = changes.homeCourtId && (await getCourt(database, changes.homeCourtId)).id;
    const nameColumns = displayName === undefined ? {} : buildDisplayNameColumns(displayName);
    await database
      .updateTable('users')
      .set({ ...nameColumns, skillLevel, isPresenceHidden, homeCourtId })
      .where('id', '=', viewer.id)
      .where('deletedAt', 'is', null)
      .execute()
      .catch(rethrowDisplayNameConflict);
    transaction.publishAccountChange([viewer.id], 'account:profile');
    transaction.publishChange(`player:${viewer.id}`);
    if (isPresenceHidden !== undefined) await publishCheckInCourtChange(transaction, viewer.id);
    return getProfile(transaction, viewer.id);
  });
}
