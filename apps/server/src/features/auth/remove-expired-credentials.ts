import { SESSION_IDLE_TIMEOUT_MS } from '@streetball/core/rules/sign-in';
import type { ServerContext } from '../../infrastructure/context';
import { EVERY_HOUR, type ScheduledTask } from '../../infrastructure/jobs/job';

const SESSION_BATCH_SIZE = 1000;

/** Deleting a session cascades to its push token, so a backlog is removed in short transactions. */
async function removeExpiredSessions({ database, clock }: ServerContext): Promise<void> {
  const expiredIds = database
    .selectFrom('sessions')
    .select('id')
    .where('lastUsedAt', '<=', new Date(clock.getNow().getTime() - SESSION_IDLE_TIMEOUT_MS))
    .limit(SESSION_BATCH_SIZE);
  let deletedCount: number;
  do {
    const result = await database.deleteFrom('sessions').where('id', 'in', expiredIds).executeTakeFirstOrThrow();
    deletedCount = Number(result.numDeletedRows);
  } while (deletedCount === SESSION_BATCH_SIZE);
}

async function removeExpiredCredentials(context: ServerContext): Promise<void> {
  await context.database.deleteFrom('signInCodes').where('expiresAt', '<=', context.clock.getNow()).execute();
  await context.database.deleteFrom('suspendedEmails').where('expiresAt', '<=', context.clock.getNow()).execute();
  await removeExpiredSessions(context);
  await context.rateLimiter.removeExpiredCounters();
}

export const removeExpiredCredentialsTask: ScheduledTask = {
  name: 'removeExpiredCredentials',
  schedule: EVERY_HOUR,
  run: removeExpiredCredentials,
};
