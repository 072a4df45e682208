import { sql } from 'kysely';
import { createQueryContext, type QueryContext, type ServerContext } from '../../infrastructure/context';
import type { PushMessage } from '../../infrastructure/push/push-sender';
import { buildUnreadCountSql } from './inbox';
import { handlePushFailures, type FailedDelivery } from './push-failures';

interface PendingDelivery {
  id: string;
  pushTokenId: string;
  message: PushMessage;
}

/** Omits deliveries that an earlier attempt sent, and those whose notification is read or expired by now. */
async function findPendingDeliveries({ database, now }: QueryContext, ids: string[]): Promise<PendingDelivery[]> {
  const rows = await database
    .selectFrom('pushDeliveries')
    .innerJoin('notifications', 'notifications.id', 'pushDeliveries.notificationId')
    .innerJoin('pushTokens', 'pushTokens.id', 'pushDeliveries.pushTokenId')
    .select(['pushDeliveries.id', 'pushTokenId', 'token', 'title', 'body', 'category', 'expiresAt'])
    .select(['targetType', 'targetId', buildUnreadCountSql('notifications.userId').as('unreadCount')])
    .where('pushDeliveries.id', 'in', ids)
    .where('sentAt', 'is', null)
    .where('readAt', 'is', null)
    .where((expression) => expression.or([expression('expiresAt', 'is', null), expression('expiresAt', '>', now)]))
    .execute();

  return rows.map((row) => ({
    id: row.id,
    pushTokenId: row.pushTokenId,
    message: {
      to: row.token,
      title: row.title,
      body: row.body,
      data: { type: row.targetType, id: row.targetId },
      channelId: row.category,
      badgeCount: row.unreadCount,
      expiresAt: row.expiresAt,
    },
  }));
}

async function recordTickets(
  { database, now }: QueryContext,
  tickets: { id: string; ticketId: string }[],
): Promise<void> {
  await sql`
    update push_deliveries set ticket_id = tickets.ticket_id, sent_at = ${now}
    from unnest(${tickets.map(({ id }) => id)}::uuid[], ${tickets.map(({ ticketId }) => ticketId)}::text[])
      as tickets (id, ticket_id)
    where push_deliveries.id = tickets.id
  `.execute(database);
}

/** Deletes the deliveries that were skipped or rejected: they await neither a receipt nor a retry. */
async function deleteUnsentDeliveries({ database }: ServerContext, ids: string[]): Promise<void> {
  await database
    .deleteFrom('pushDeliveries')
    .where('id', '=', sql<string>`any(${ids})`)
    .where('sentAt', 'is', null)
    .execute();
}

/** Throws when a message can be retried, so that the worker runs the job again for the unsent deliveries. */
export async function sendPushes(context: ServerContext, { deliveryIds }: { deliveryIds: string[] }): Promise<void> {
  const deliveries = await findPendingDeliveries(createQueryContext(context), deliveryIds);
  const tickets = await context.pushSender.sendMessages(deliveries.map(({ message }) => message));

  const acceptedDeliveries: { id: string; ticketId: string }[] = [];
  const failures: FailedDelivery[] = [];
  for (const [index, { id, pushTokenId }] of deliveries.entries()) {
    const ticket = tickets[index];
    if (!ticket) throw new Error(`pushSender returned ${tickets.length} tickets for ${deliveries.length} messages`);
    if (ticket.status === 'accepted') acceptedDeliveries.push({ id, ticketId: ticket.ticketId });
    else failures.push({ id, pushTokenId, ...ticket });
  }
  await recordTickets(createQueryContext(context), acceptedDeliveries);
  await handlePushFailures(context, failures);

  const retryableFailures = failures.filter(({ status }) => status === 'retryable');
  const retryableIds = new Set(retryableFailures.map(({ id }) => id));
  await deleteUnsentDeliveries(
    context,
    deliveryIds.filter((id) => !retryableIds.has(id)),
  );
  const [firstFailure] = retryableFailures;
  if (firstFailure) {
    throw new Error(`${retryableIds.size} of ${deliveries.length} pushes failed with ${firstFailure.errorCode}`);
  }
}
