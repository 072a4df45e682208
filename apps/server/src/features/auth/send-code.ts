import { ApiError } from '@streetball/core/contract/api-error';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@streetball/core/rules/sign-in';
import { randomInt } from 'node:crypto';
import type { ServerContext } from '../../infrastructure/context';
import { createKeyedHash } from '../../infrastructure/hashing';
import { buildCodeEmail, type CodePurpose } from './code-email';
import { getCodeRequestLimits, type CodeClient } from './sign-in-limits';

/** Never reads `users`, so neither the response nor its timing reveals whether the account exists. */
export async function sendCode(context: ServerContext, client: CodeClient, purpose: CodePurpose): Promise<void> {
  const { database, config, clock, mailer, rateLimiter, logger } = context;
  for (const { limit, subject } of getCodeRequestLimits(client)) await rateLimiter.consume(limit, ...subject);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const columns = {
    codeHash: createKeyedHash(config.hashSecret, client.email, code, purpose),
    attemptCount: 0,
    expiresAt: new Date(clock.getNow().getTime() + SIGN_IN_CODE_LIFETIME_MS),
  };
  await database
    .insertInto('signInCodes')
    .values({ emailHash: createKeyedHash(config.hashSecret, client.email), ...columns })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(columns))
    .execute();

  try {
    await mailer.sendMail(buildCodeEmail(client.email, code, purpose));
  } catch (error) {
    logger.error({ error }, 'code email failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the code email');
  }
}
