import type { TransactionContext } from '../../infrastructure/database/transaction';
import { closeOfferAsWithdrawn } from './close-offer';
import { publishOfferChange } from './offer-events';
import { lockOpenOffers } from './offer-lock';

export async function moveOffersToCourt(
  transaction: TransactionContext,
  sourceCourtId: string,
  targetCourtId: string,
): Promise<void> {
  const openOffers = await lockOpenOffers(transaction, 'courtId', [sourceCourtId]);
  await transaction.database
    .updateTable('offers')
    .set({ courtId: targetCourtId })
    .where('courtId', '=', sourceCourtId)
    .execute();
  for (const offer of openOffers) await publishOfferChange(transaction, { ...offer, courtId: targetCourtId });
}

export async function withdrawOffersAtCourt(transaction: TransactionContext, courtId: string): Promise<void> {
  for (const offer of await lockOpenOffers(transaction, 'courtId', [courtId])) {
    await closeOfferAsWithdrawn(transaction, offer, 'A moderator took the court off the map.');
  }
}
