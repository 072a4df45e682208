import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteOutput, RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import { getProfile } from '../users/get-profile';
import { redeemCode } from './redeem-code';
import { createSession } from './sessions';
import { isEmailSuspended } from './suspended-emails';

export async function signIn(
  context: ServerContext,
  { email, code }: RouteParsedInput<'signIn'>,
  ipAddress: string,
): Promise<RouteOutput<'signIn'>> {
  await redeemCode(context, { email, ipAddress }, code, 'signIn');
  return runTransaction(context, async (transaction) => {
    const user = await transaction.database
      .selectFrom('users')
      .select(['id', 'suspendedAt'])
      .where('email', '=', email)
      .executeTakeFirst();
    if (!user && (await isEmailSuspended(transaction, context.config.hashSecret, email))) {
      throw new ApiError('account_suspended', 'email belongs to an account that was deleted while suspended');
    }
    if (!user) return { token: await createSession(transaction, { signUpEmail: email }), profile: null };
    if (user.suspendedAt) throw new ApiError('account_suspended', `User ${user.id} is suspended`);
    const token = await createSession(transaction, { userId: user.id });
    return { token, profile: await getProfile(transaction, user.id) };
  });
}
