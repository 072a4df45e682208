import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Profile } from '@streetball/core/contract/users';
import { hasReachedAge, MINIMUM_AGE } from '@streetball/core/rules/age';
import { sql } from 'kysely';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Session } from '../../infrastructure/session';
import { createUser } from '../users/create-user';
import { getProfile } from '../users/get-profile';
import { revokeSessions } from './sessions';

/** Locks every pending session of the same email, so that two devices cannot create the account twice. */
async function lockSessionOwner(
  { database }: TransactionContext,
  sessionId: string,
): Promise<{ userId: string } | { signUpEmail: string }> {
  await database
    .selectFrom('sessions')
    .select('id')
    .where('signUpEmail', '=', sql<string>`(select sign_up_email from sessions where id = ${sessionId})`)
    .orderBy('id')
    .forUpdate()
    .execute();
  const session = await database
    .selectFrom('sessions')
    .select(['userId', 'signUpEmail'])
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (session?.userId) return { userId: session.userId };
  if (session?.signUpEmail) return { signUpEmail: session.signUpEmail };
  throw new ApiError('unauthenticated', `Session ${sessionId} was revoked`);
}

/** A repeated call returns the existing profile. For an applicant below the minimum age, nothing is kept. */
export async function signUp(
  context: ServerContext,
  session: Session,
  input: RouteParsedInput<'signUp'>,
): Promise<Profile> {
  const profile = await runTransaction(context, async (transaction) => {
    const owner = await lockSessionOwner(transaction, session.id);
    if ('userId' in owner) return getProfile(transaction, owner.userId);

    if (!hasReachedAge(input.birthDate, MINIMUM_AGE, input.timeZone, transaction.now)) {
      await revokeSessions(transaction, 'signUpEmail', owner.signUpEmail);
      return null;
    }
    const userId = await createUser(transaction, { ...input, email: owner.signUpEmail });
    await transaction.database
      .updateTable('sessions')
      .set({ userId, signUpEmail: null })
      .where('signUpEmail', '=', owner.signUpEmail)
      .execute();
    return getProfile(transaction, userId);
  });
  if (!profile) throw new ApiError('below_minimum_age', `birthDate must be at least ${MINIMUM_AGE} years ago`);
  return profile;
}
