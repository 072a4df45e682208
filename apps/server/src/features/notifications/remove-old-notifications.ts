import { NOTIFICATION_RETENTION_MS } from '@streetball/core/rules/notifications';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { ServerContext } from '../../infrastructure/context';

// Bounds the duration and the locks of each statement.
const BATCH_SIZE = 5000;

export async function removeOldNotifications({ database, clock }: ServerContext): Promise<void> {
  const batchIds = database
    .selectFrom('notifications')
    .select('id')
    .where('createdAt', '<=', subMilliseconds(clock.getNow(), NOTIFICATION_RETENTION_MS))
    .orderBy('createdAt')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();

  let result;
  do {
    result = await database.deleteFrom('notifications').where('id', 'in', batchIds).executeTakeFirstOrThrow();
  } while (result.numDeletedRows > 0);
}
