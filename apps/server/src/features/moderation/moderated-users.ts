import type { ModeratedUser } from '@streetball/core/contract/moderation-views';
import type { Database } from '../../infrastructure/database/database';

function getUserStatus(user: { suspendedAt: Date | null; deletedAt: Date | null }): ModeratedUser['status'] {
  if (user.deletedAt) return 'deleted';
  return user.suspendedAt ? 'suspended' : 'active';
}

/** In the order of `userIds`. */
export async function findModeratedUsers(database: Database, userIds: string[]): Promise<ModeratedUser[]> {
  if (userIds.length === 0) return [];
  const rows = await database
    .selectFrom('users')
    .select(['id', 'displayName', 'isModerator', 'createdAt', 'suspendedAt', 'deletedAt'])
    .where('id', 'in', userIds)
    .execute();
  return rows
    .sort((row, otherRow) => userIds.indexOf(row.id) - userIds.indexOf(otherRow.id))
    .map((row) => ({
      type: 'user',
      id: row.id,
      displayName: row.displayName,
      status: getUserStatus(row),
      isModerator: row.isModerator,
      createdAt: row.createdAt.toISOString(),
    }));
}
