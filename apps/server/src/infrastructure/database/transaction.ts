import type { AccountTopic, Topic } from '@streetball/core/contract/topics';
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

export async function runTransaction<Result>(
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
