import type { ServerContext } from '../../infrastructure/context';
import type { PushFailure } from '../../infrastructure/push/push-sender';

export interface FailedDelivery extends PushFailure {
  id: string;
  pushTokenId: string;
}

/** Clears the tokens of unregistered devices, and logs the failures that need an operator, such as bad credentials. */
export async function handlePushFailures(
  { database, logger }: ServerContext,
  failures: FailedDelivery[],
): Promise<void> {
  const unregisteredIds = failures.filter(({ status }) => status === 'unregistered').map((row) => row.pushTokenId);
  if (unregisteredIds.length > 0) await database.deleteFrom('pushTokens').where('id', 'in', unregisteredIds).execute();

  const rejections = failures.filter(({ status }) => status === 'rejected');
  if (rejections.length > 0) {
    const errorCodes = [...new Set(rejections.map(({ errorCode }) => errorCode))];
    logger.error({ errorCodes, messageCount: rejections.length }, 'push service rejected messages');
  }
}
