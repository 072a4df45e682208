import { sql } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';

/** Returns those of `userIds` that belong to a player under 16. */
export async function findUnderSixteenIds({ database, now }: QueryContext, userIds: string[]): Promise<string[]> {
  const users = await database
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`id = any(${userIds}::uuid[])`)
    .where('sixteenthBirthdayAt', '>', now)
    .execute();
  return users.map(({ id }) => id);
}
