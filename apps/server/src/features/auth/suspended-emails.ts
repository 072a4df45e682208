import { EVIDENCE_RETENTION_MS } from '@streetball/core/rules/reports';
import type { QueryContext, ServerContext } from '../../infrastructure/context';
import { createKeyedHash } from '../../infrastructure/hashing';

/** Makes a suspension outlast the deletion of its account, for as long as the report evidence does. */
export async function suspendEmail({ database, config, clock }: ServerContext, email: string): Promise<void> {
  const expiresAt = new Date(clock.getNow().getTime() + EVIDENCE_RETENTION_MS);
  await database
    .insertInto('suspendedEmails')
    .values({ emailHash: createKeyedHash(config.hashSecret, email), expiresAt })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet({ expiresAt }))
    .execute();
}

export async function isEmailSuspended(
  { database, now }: QueryContext,
  hashSecret: string,
  email: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('suspendedEmails')
    .select('emailHash')
    .where('emailHash', '=', createKeyedHash(hashSecret, email))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return row !== undefined;
}
