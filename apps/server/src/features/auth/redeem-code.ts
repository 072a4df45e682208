import { ApiError } from '@streetball/core/contract/api-error';
import { MAX_CODE_ATTEMPT_COUNT } from '@streetball/core/rules/sign-in';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import { createKeyedHash } from '../../infrastructure/hashing';
import type { CodePurpose } from './code-email';
import { getCodeFailureLimits, type CodeClient } from './sign-in-limits';

/** Returns the refusal instead of throwing it, because the incremented attempt count must commit. */
async function attemptCode(
  { database, now }: TransactionContext,
  emailHash: string,
  codeHash: string,
): Promise<ApiError | null> {
  const storedCode = await database
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .forUpdate()
    .executeTakeFirst();
  if (!storedCode || storedCode.expiresAt <= now) return new ApiError('code_expired', 'email has no unexpired code');

  const lockedError = new ApiError('code_locked', `The code reached its limit of ${MAX_CODE_ATTEMPT_COUNT} attempts`);
  if (storedCode.attemptCount >= MAX_CODE_ATTEMPT_COUNT) return lockedError;

  if (storedCode.codeHash === codeHash) {
    await database.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
    return null;
  }
  const attemptCount = storedCode.attemptCount + 1;
  await database.updateTable('signInCodes').set({ attemptCount }).where('emailHash', '=', emailHash).execute();
  const remainingAttemptCount = MAX_CODE_ATTEMPT_COUNT - attemptCount;
  if (remainingAttemptCount === 0) return lockedError;
  return new ApiError('code_incorrect', 'code does not match', { remainingAttemptCount });
}

/** Consumes the code that was sent to `client.email`, or throws an ApiError. */
export async function redeemCode(
  context: ServerContext,
  client: CodeClient,
  code: string,
  purpose: CodePurpose,
): Promise<void> {
  const { config, rateLimiter } = context;
  // An attempt is counted as a failure in advance and refunded on success, so parallel attempts cannot exceed a limit.
  const limits = getCodeFailureLimits(client);
  for (const { limit, subject } of limits) await rateLimiter.consume(limit, ...subject);

  const emailHash = createKeyedHash(config.hashSecret, client.email);
  const codeHash = createKeyedHash(config.hashSecret, client.email, code, purpose);
  const refusal = await runTransaction(context, (transaction) => attemptCode(transaction, emailHash, codeHash));
  if (refusal) throw refusal;
  for (const { limit, subject } of limits) await rateLimiter.refund(limit, ...subject);
}
