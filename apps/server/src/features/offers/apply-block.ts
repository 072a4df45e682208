import type { TransactionContext } from '../../infrastructure/database/transaction';
import { closeOffer, setRequestStatus } from './close-offer';
import { publishOfferChange } from './offer-events';
import { lockOpenOffers } from './offer-lock';
import { findPendingRequests } from './offer-records';

/** Declines the challenges and requests between two players or the teams that they captain. Nobody is notified. */
export async function applyBlockToOffers(
  transaction: TransactionContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const userIds = [blockerId, blockedId];
  for (const offer of await lockOpenOffers(transaction, 'posterUserId', userIds)) {
    if (offer.opponentUserId && userIds.includes(offer.opponentUserId))
      await closeOffer(transaction, offer, 'declined');
    for (const request of await findPendingRequests(transaction.database, offer.id)) {
      if (!userIds.includes(request.requesterUserId)) continue;
      await setRequestStatus(transaction, request, 'declined');
      await publishOfferChange(transaction, offer);
    }
  }
  // The blocked player's offers leave the blocker's list.
  transaction.publishAccountChange([blockerId], 'account:ranked');
}
