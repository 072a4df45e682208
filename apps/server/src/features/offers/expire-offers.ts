import { getOfferStatus, getRequestStatus } from '@streetball/core/rules/offers';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import { processRows } from '../../infrastructure/jobs/process-rows';
import { closeOffer, setRequestStatus } from './close-offer';
import { createOfferNotifications, publishOfferChange } from './offer-events';
import { lockOpenOffers } from './offer-lock';
import { findPendingRequests, type OfferRecord } from './offer-records';
import { getPosterSide, getRequesterSide, getSideUserIds } from './offer-sides';

/** Per run of the scheduled task. The remainder already reads as expired, and the next run stores it. */
const MAX_BATCH_SIZE = 2000;

/** Each of their requesters can then send another request. The caller holds the offer's row lock. */
export async function expirePassedRequests(transaction: TransactionContext, offer: OfferRecord): Promise<void> {
  for (const request of await findPendingRequests(transaction.database, offer.id)) {
    if (getRequestStatus(request, transaction.now) !== 'expired') continue;
    await setRequestStatus(transaction, request, 'expired');
    await createOfferNotifications(transaction, offer, {
      recipientIds: getSideUserIds(getRequesterSide(request)),
      title: 'Request expired',
      detail: 'The time you picked passed without an answer.',
    });
  }
}

async function applyDeadlines(transaction: TransactionContext, offerId: string): Promise<void> {
  const [offer] = await lockOpenOffers(transaction, 'id', [offerId]);
  if (!offer) return;
  if (getOfferStatus(offer, transaction.now) === 'open') {
    await expirePassedRequests(transaction, offer);
    await publishOfferChange(transaction, offer);
    return;
  }
  await closeOffer(transaction, offer, 'expired');
  await createOfferNotifications(transaction, offer, {
    recipientIds: getSideUserIds(getPosterSide(offer)),
    title: offer.opponentUserId ? 'Challenge expired' : 'Offer expired',
    detail: 'Its last time has passed.',
  });
}

/** Expires each offer whose last slot has ended, and each request whose proposed time has passed. */
export async function expireOffers(context: ServerContext): Promise<void> {
  const { database } = context;
  const now = context.clock.getNow();
  const dueOffers = await database
    .selectFrom('offers')
    .select('id')
    .where('status', '=', 'open')
    .where('expiresAt', '<=', now)
    .union(
      database
        .selectFrom('offerRequests')
        .select('offerId as id')
        .where('status', '=', 'pending')
        .where('startsAt', '<=', now),
    )
    .limit(MAX_BATCH_SIZE)
    .execute();
  await processRows(context, dueOffers, ({ id }) =>
    runTransaction(context, (transaction) => applyDeadlines(transaction, id)),
  );
}
