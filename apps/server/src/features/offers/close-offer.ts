import type { OfferStatus, RequestStatus } from '@streetball/core/rules/offers';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { createOfferNotifications, publishOfferChange, publishSideChange } from './offer-events';
import { findPendingRequests, type OfferRecord, type RequestRecord } from './offer-records';
import { getOpponentSide, getPosterSide, getRequesterSide, getSideUserIds } from './offer-sides';

// The caller of each function holds the offer's row lock.

const DECLINE_DETAILS = {
  matched: 'They picked another opponent.',
  withdrawn: 'The offer was withdrawn.',
  expired: 'The offer expired.',
  declined: undefined,
};

export async function setRequestStatus(
  transaction: TransactionContext,
  request: RequestRecord,
  status: RequestStatus,
): Promise<void> {
  await transaction.database.updateTable('offerRequests').set({ status }).where('id', '=', request.id).execute();
  await publishSideChange(transaction, [getRequesterSide(request)]);
}

export async function declineRequest(
  transaction: TransactionContext,
  offer: OfferRecord,
  request: RequestRecord,
  detail?: string,
): Promise<void> {
  await setRequestStatus(transaction, request, 'declined');
  const recipientIds = getSideUserIds(getRequesterSide(request));
  await createOfferNotifications(transaction, offer, { recipientIds, title: 'Request declined', detail });
}

/** Declines every pending request. `matchId` is required with the status `matched`. */
export async function closeOffer(
  transaction: TransactionContext,
  offer: OfferRecord,
  status: Exclude<OfferStatus, 'open'>,
  matchId: string | null = null,
): Promise<void> {
  await transaction.database.updateTable('offers').set({ status, matchId }).where('id', '=', offer.id).execute();
  for (const request of await findPendingRequests(transaction.database, offer.id)) {
    await declineRequest(transaction, offer, request, DECLINE_DETAILS[status]);
  }
  await publishOfferChange(transaction, offer);
}

/** Tells the lineup and the opponent of a challenge. With `cause`, the poster did not ask for it and is told too. */
export async function closeOfferAsWithdrawn(
  transaction: TransactionContext,
  offer: OfferRecord,
  cause?: string,
): Promise<void> {
  await closeOffer(transaction, offer, 'withdrawn');
  const opponent = getOpponentSide(offer);
  const title = opponent ? 'Challenge withdrawn' : 'Offer withdrawn';
  const recipientIds = getSideUserIds(getPosterSide(offer)).filter((userId) => cause || userId !== offer.posterUserId);
  await createOfferNotifications(transaction, offer, { recipientIds, title, detail: cause });
  if (opponent) await createOfferNotifications(transaction, offer, { recipientIds: [opponent.userId], title });
}

export async function closeChallengeAsDeclined(transaction: TransactionContext, offer: OfferRecord): Promise<void> {
  await closeOffer(transaction, offer, 'declined');
  const recipientIds = getSideUserIds(getPosterSide(offer));
  await createOfferNotifications(transaction, offer, { recipientIds, title: 'Challenge declined' });
}

/** Tells the lineup. With `cause`, the requester did not ask for it and is told too. */
export async function withdrawRequest(
  transaction: TransactionContext,
  offer: OfferRecord,
  request: RequestRecord,
  cause?: string,
): Promise<void> {
  await setRequestStatus(transaction, request, 'withdrawn');
  const recipientIds = getSideUserIds(getRequesterSide(request)).filter(
    (userId) => cause || userId !== request.requesterUserId,
  );
  await createOfferNotifications(transaction, offer, { recipientIds, title: 'Request withdrawn', detail: cause });
}
