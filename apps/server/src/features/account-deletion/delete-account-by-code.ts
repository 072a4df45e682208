import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import { redeemCode } from '../auth/redeem-code';
import { revokeSessions } from '../auth/sessions';
import type { CodeClient } from '../auth/sign-in-limits';
import { suspendEmail } from '../auth/suspended-emails';
import { deleteAccount } from './delete-account';

/** Works for a suspended account too. Returns false if no account has the email. */
export async function deleteAccountByCode(context: ServerContext, client: CodeClient, code: string): Promise<boolean> {
  await redeemCode(context, client, code, 'deleteAccount');
  const user = await context.database
    .selectFrom('users')
    .select(['id', 'suspendedAt'])
    .where('email', '=', client.email)
    .executeTakeFirst();
  if (user) {
    if (user.suspendedAt) await suspendEmail(context, client.email);
    await deleteAccount(context, user.id);
    return true;
  }
  // An unfinished sign-up stores the email on its session.
  await runTransaction(context, (transaction) => revokeSessions(transaction, 'signUpEmail', client.email));
  return false;
}
