import type { TransactionContext } from '../../infrastructure/database/transaction';
import { revokeSessions } from './sessions';

/** Must run before the email is erased, because a session that never completed sign-up is found by that email. */
export async function removeUserFromAuth(transaction: TransactionContext, userId: string): Promise<void> {
  const { email } = await transaction.database
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await revokeSessions(transaction, 'userId', userId);
  if (email) await revokeSessions(transaction, 'signUpEmail', email);
}
