import type { TransactionContext } from '../../infrastructure/database/transaction';
import { closeOfferAsWithdrawn } from './close-offer';
import { publishOfferChange } from './offer-events';
import { lockOpenOffers, type OfferRecord } from './offer-records';

async function lockOpenOffersAtCourt(transaction: TransactionContext, courtId: string): Promise<OfferRecord[]> {
  const offers = await transaction.database
    .selectFrom('offers')
    .select('id')
    .where('courtId', '=', courtId)
    .where('status', '=', 'open')
    .execute();
  return lockOpenOffers(
    transaction,
    offers.map((offer) => offer.id),
  );
}

export async function moveOffersToCourt(
  transaction: TransactionContext,
  fromCourtId: string,
  toCourtId: string,
): Promise<void> {
  const openOffers = await lockOpenOffersAtCourt(transaction, fromCourtId);
  await transaction.database
    .updateTable('offers')
    .set({ courtId: toCourtId })
    .where('courtId', '=', fromCourtId)
    .execute();
  for (const offer of openOffers) await publishOfferChange(transaction, { ...offer, courtId: toCourtId });
}

export async function withdrawOffersAtCourt(transaction: TransactionContext, courtId: string): Promise<void> {
  for (const offer of await lockOpenOffersAtCourt(transaction, courtId)) {
    await closeOfferAsWithdrawn(transaction, offer, 'A moderator took the court off the map.');
  }
}
