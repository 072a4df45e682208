import type { AccountTopic, Topic } from '@streetball/core/contract/topics';
import pg from 'pg';
import type { QueryContext, ServerContext } from '../context';
import { createAccountChange, createTopicChange, type Publication } from '../realtime/publication';

/** The first parameter of every function that writes. Publications are sent after the commit, never on rollback. */
export interface TransactionContext extends QueryContext {
  publish: (publication: Publication) => void;
  /** Makes the subscribers of each topic refetch. */
  publishChange: (...topics: Topic[]) => void;
  /** Makes every device of each user refetch one section of its own data. */
  publishAccountChange: (userIds: string[], topic: AccountTopic) => void;
}

const DEADLOCK_ERROR_CODE = '40P01';
const MAX_ATTEMPT_COUNT = 3;

async function attemptTransaction<Result>(
  context: ServerContext,
  operation: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const publications: Publication[] = [];
  const result = await context.database.transaction().execute((database) =>
    operation({
      database,
      now: context.clock.getNow(),
      publish: (publication) => publications.push(publication),
      publishChange: (...topics) => publications.push(...topics.map(createTopicChange)),
      publishAccountChange: (userIds, topic) => publications.push(createAccountChange(userIds, topic)),
    }),
  );
  await context.eventPublisher.publish(publications);
  return result;
}

/**
 * An operation that spans many rows, such as a deletion, has no fixed lock order, so the victim of a deadlock runs
 * again. `operation` must therefore have no effect outside the transaction.
 */
export async function runTransaction<Result>(
  context: ServerContext,
  operation: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(context, operation);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_ERROR_CODE;
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      context.logger.warn({ error }, 'transaction retried after a deadlock');
    }
  }
}
