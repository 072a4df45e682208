import { randomUUID } from 'node:crypto';
import type { Database } from '../../infrastructure/database/database';
import { OperatorError } from '../../infrastructure/run-command';
import { setModeratorRole } from '../users/account-standing';

interface RoleChange {
  email: string;
  isModerator: boolean;
  now: Date;
}

/** Returns the player's display name, and whether the role changed. */
export function changeModeratorRole(
  rootDatabase: Database,
  { email, isModerator, now }: RoleChange,
): Promise<{ displayName: string; hasChanged: boolean }> {
  return rootDatabase.transaction().execute(async (database) => {
    const user = await database
      .selectFrom('users')
      .select(['id', 'displayName', 'isModerator', 'suspendedAt', 'eighteenthBirthdayAt'])
      .where('email', '=', email.trim().toLowerCase())
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!user)
      throw new OperatorError(`No account has the email "${email}". Its owner must finish profile setup first.`);
    const { id, displayName } = user;
    if (user.isModerator === isModerator) return { displayName, hasChanged: false };
    if (isModerator && user.suspendedAt)
      throw new OperatorError(`${displayName} is suspended. Reinstate the account first.`);
    if (isModerator && now < user.eighteenthBirthdayAt) {
      throw new OperatorError(
        `${displayName} is under 18. A moderator reads reports about minors and must be an adult.`,
      );
    }

    await setModeratorRole(database, id, isModerator);
    const type = isModerator ? 'grant_moderator' : 'revoke_moderator';
    await database
      .insertInto('moderationActions')
      .values({ id: randomUUID(), type, targetType: 'user', targetId: id, subjectId: id, note: '', createdAt: now })
      .execute();
    return { displayName, hasChanged: true };
  });
}
