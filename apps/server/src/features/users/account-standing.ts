import { foldText } from '@streetball/core/rules/text';
import type { Updateable } from 'kysely';
import { randomInt } from 'node:crypto';
import type { Database } from '../../infrastructure/database/database';
import type { Users } from '../../infrastructure/database/schema';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { buildBirthDateColumns } from './birth-date';

// The changes to an account that only a moderator or an operator makes. The caller authorises them.

async function updateUser(transaction: TransactionContext, userId: string, columns: Updateable<Users>): Promise<void> {
  await transaction.database.updateTable('users').set(columns).where('id', '=', userId).execute();
  transaction.publishAccountChange([userId], 'account:profile');
  transaction.publishChange(`player:${userId}`);
}

export function setSuspension(transaction: TransactionContext, userId: string, isSuspended: boolean): Promise<void> {
  return updateUser(transaction, userId, { suspendedAt: isSuspended ? transaction.now : null });
}

/** Runs in a command without a server, so it publishes no event. The role applies from the next request. */
export async function setModeratorRole(database: Database, userId: string, isModerator: boolean): Promise<void> {
  await database.updateTable('users').set({ isModerator }).where('id', '=', userId).execute();
}

/** Erases the stored location of a user who is under 16 by the new date. */
export async function setBirthDate(
  transaction: TransactionContext,
  user: { id: string; timeZone: string },
  birthDate: string,
): Promise<{ isUnderSixteen: boolean }> {
  const columns = buildBirthDateColumns(birthDate, user.timeZone);
  const isUnderSixteen = transaction.now < columns.sixteenthBirthdayAt;
  await updateUser(transaction, user.id, isUnderSixteen ? { ...columns, lastLat: null, lastLng: null } : columns);
  return { isUnderSixteen };
}

/** Twelve random digits make a collision with an existing name negligible. */
export function assignNeutralDisplayName(transaction: TransactionContext, userId: string): Promise<void> {
  const displayName = `Player ${randomInt(10 ** 11, 10 ** 12)}`;
  return updateUser(transaction, userId, { displayName, displayNameKey: foldText(displayName) });
}

/** `destinationCourtId` is null to clear the home court. */
export async function moveHomeCourts(
  transaction: TransactionContext,
  courtId: string,
  destinationCourtId: string | null,
): Promise<void> {
  const users = await transaction.database
    .updateTable('users')
    .set({ homeCourtId: destinationCourtId })
    .where('homeCourtId', '=', courtId)
    .returning('id')
    .execute();
  transaction.publishAccountChange(
    users.map((user) => user.id),
    'account:profile',
  );
}
