import type { TransactionContext } from '../../infrastructure/database/transaction';
import { closeChallengeAsDeclined, closeOfferAsWithdrawn, withdrawRequest } from './close-offer';
import { lockOpenOffers } from './offer-lock';
import { findOpenOfferIds } from './open-offer-ids';
import { publishOfferChange } from './offer-events';
import { findPendingRequests } from './offer-records';

/** Closes the offers, challenges and requests that the player has posted or received, alone or as a captain. */
export async function withdrawUserFromOffers(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  const offerIds = await findOpenOfferIds(database, 'user', [userId]);
  for (const offer of await lockOpenOffers(transaction, 'id', offerIds)) {
    if (offer.posterUserId === userId) await closeOfferAsWithdrawn(transaction, offer);
    else if (offer.opponentUserId === userId) await closeChallengeAsDeclined(transaction, offer);
    for (const request of await findPendingRequests(database, offer.id)) {
      if (request.requesterUserId === userId) await withdrawRequest(transaction, offer, request);
    }
    await publishOfferChange(transaction, offer);
  }
}

/** Also erases the text of the player's requests. */
export async function removeUserFromOffers(transaction: TransactionContext, userId: string): Promise<void> {
  await withdrawUserFromOffers(transaction, userId);
  await transaction.database
    .updateTable('offerRequests')
    .set({ message: '' })
    .where('requesterUserId', '=', userId)
    .execute();
}
