import { DAY_MS, MINUTE_MS } from '@streetball/core/rules/durations';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql } from 'kysely';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import { handlePushFailures, type FailedDelivery } from './push-failures';
import { requeueDeliveries } from './queue-pushes';

// Expo advises fetching a receipt 15 minutes after the send, and discards it after 24 hours.
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;
const BATCH_SIZE = 900;

interface SentDelivery {
  id: string;
  pushTokenId: string;
  ticketId: string;
  sentAt: Date;
}

function findSentDeliveries(
  { database, clock }: ServerContext,
  after: SentDelivery | undefined,
): Promise<SentDelivery[]> {
  return database
    .selectFrom('pushDeliveries')
    .select(['id', 'pushTokenId', 'ticketId', 'sentAt'])
    .where('sentAt', '<=', subMilliseconds(clock.getNow(), RECEIPT_DELAY_MS))
    .where(after ? sql<boolean>`(sent_at, id) > (${after.sentAt}, ${after.id})` : sql<boolean>`true`)
    .orderBy('sentAt')
    .orderBy('id')
    .limit(BATCH_SIZE)
    .$narrowType<{ ticketId: string; sentAt: Date }>()
    .execute();
}

async function applyReceipts(context: ServerContext, deliveries: SentDelivery[]): Promise<void> {
  const receipts = await context.pushSender.fetchReceipts(deliveries.map(({ ticketId }) => ticketId));
  const failures = deliveries.flatMap(({ id, pushTokenId, ticketId }): FailedDelivery[] => {
    const receipt = receipts.get(ticketId);
    return receipt && receipt.status !== 'delivered' ? [{ id, pushTokenId, ...receipt }] : [];
  });
  await handlePushFailures(context, failures);

  const retryableIds = failures.filter(({ status }) => status === 'retryable').map(({ id }) => id);
  const completedIds = deliveries.filter(({ ticketId }) => receipts.has(ticketId)).map(({ id }) => id);
  if (completedIds.length === 0) return;
  await runTransaction(context, async (transaction) => {
    await requeueDeliveries(transaction, retryableIds);
    await transaction.database
      .deleteFrom('pushDeliveries')
      .where('id', 'in', completedIds)
      .where('sentAt', 'is not', null)
      .execute();
  });
}

/** A delivery whose receipt is not ready is kept for the next run. */
export async function checkPushReceipts(context: ServerContext): Promise<void> {
  await context.database
    .deleteFrom('pushDeliveries')
    .where('sentAt', '<', subMilliseconds(context.clock.getNow(), RECEIPT_LIFETIME_MS))
    .execute();

  let deliveries = await findSentDeliveries(context, undefined);
  while (deliveries.length > 0) {
    await applyReceipts(context, deliveries);
    deliveries = await findSentDeliveries(context, deliveries.at(-1));
  }
}
