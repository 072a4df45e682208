import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Profile } from '@streetball/core/contract/users';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { getCourt } from '../courts/court-queries';
import { buildDisplayNameColumns, rethrowDisplayNameConflict } from './display-name';
import { getProfile } from './get-profile';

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
    return getProfile(transaction, viewer.id);
  });
}
