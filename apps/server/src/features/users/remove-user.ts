import { DELETED_PLAYER_NAME } from '@streetball/core/rules/display-name';
import { MIN_SKILL_LEVEL } from '@streetball/core/rules/skill';
import type { TransactionContext } from '../../infrastructure/database/transaction';

const EPOCH = new Date(0);

/** Keeps the row, which match history references, and overwrites every personal value. The email and name become free. */
export async function removeUserFromUsers(transaction: TransactionContext, userId: string): Promise<void> {
  await transaction.database
    .updateTable('users')
    .set({
      email: null,
      displayName: DELETED_PLAYER_NAME,
      displayNameKey: null,
      birthDate: null,
      // The birth date can be derived from either of these.
      sixteenthBirthdayAt: EPOCH,
      eighteenthBirthdayAt: EPOCH,
      timeZone: 'UTC',
      skillLevel: MIN_SKILL_LEVEL,
      homeCourtId: null,
      lastLat: null,
      lastLng: null,
      isPresenceHidden: true,
      isModerator: false,
      deletedAt: transaction.now,
    })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();
  transaction.publishChange(`player:${userId}`);
}
