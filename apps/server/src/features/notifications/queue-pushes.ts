import { idSchema } from '@streetball/core/contract/fields';
import { HOUR_MS } from '@streetball/core/rules/durations';
import { isBroadcastCategory, type NotificationCategory } from '@streetball/core/rules/notifications';
import { SESSION_IDLE_TIMEOUT_MS } from '@streetball/core/rules/sign-in';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { enqueueJob, type JobDefinition } from '../../infrastructure/jobs/job';
import { buildCategoryEnabledSql } from './preferences';

// The size of one request to the push service.
const DELIVERIES_PER_JOB = 100;
const MAX_RESEND_AGE_MS = 4 * HOUR_MS;

export const sendPushesJob: JobDefinition<{ deliveryIds: string[] }> = {
  name: 'sendPushes',
  payloadSchema: v.object({ deliveryIds: v.array(idSchema) }),
  // With the worker's exponential backoff, the last attempt is about 3.5 hours after the first.
  maxAttemptCount: 10,
};

// A broadcast can fill hundreds of jobs, so every other job runs first.
const sendBroadcastPushesJob = { ...sendPushesJob, priority: 1 };

async function enqueueDeliveries(
  transaction: TransactionContext,
  job: typeof sendPushesJob,
  deliveries: { id: string }[],
): Promise<void> {
  for (let index = 0; index < deliveries.length; index += DELIVERIES_PER_JOB) {
    const deliveryIds = deliveries.slice(index, index + DELIVERIES_PER_JOB).map(({ id }) => id);
    await enqueueJob(transaction, job, { deliveryIds });
  }
}

/** Creates a delivery for each signed-in device of each recipient who has `category` turned on. */
export async function queuePushes(
  transaction: TransactionContext,
  notificationIds: string[],
  category: NotificationCategory,
): Promise<void> {
  if (notificationIds.length === 0) return;
  // The row lock skips a token that a concurrent sign-out is deleting, which would otherwise violate the foreign key.
  const { rows } = await sql<{ id: string }>`
    insert into push_deliveries (notification_id, push_token_id)
    select notifications.id, push_tokens.id
    from notifications
    join sessions on sessions.user_id = notifications.user_id
    join push_tokens on push_tokens.session_id = sessions.id
    where notifications.id = any(${notificationIds})
      and sessions.last_used_at > ${subMilliseconds(transaction.now, SESSION_IDLE_TIMEOUT_MS)}
      and ${buildCategoryEnabledSql('notifications.user_id', category)}
    for key share of push_tokens
    returning id
  `.execute(transaction.database);

  const job = isBroadcastCategory(category) ? sendBroadcastPushesJob : sendPushesJob;
  await enqueueDeliveries(transaction, job, rows);
}

/** Marks sent deliveries as unsent and queues them again, unless their notification is 4 hours old. */
export async function requeueDeliveries(transaction: TransactionContext, deliveryIds: string[]): Promise<void> {
  if (deliveryIds.length === 0) return;
  const deliveries = await transaction.database
    .updateTable('pushDeliveries')
    .set({ ticketId: null, sentAt: null })
    .from('notifications')
    .whereRef('notifications.id', '=', 'pushDeliveries.notificationId')
    .where('notifications.createdAt', '>', subMilliseconds(transaction.now, MAX_RESEND_AGE_MS))
    .where('pushDeliveries.id', 'in', deliveryIds)
    .returning('pushDeliveries.id')
    .execute();
  await enqueueDeliveries(transaction, sendPushesJob, deliveries);
}
