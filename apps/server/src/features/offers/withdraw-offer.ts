import type { Offer } from '@streetball/core/contract/offer-schemas';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { closeOfferAsWithdrawn } from './close-offer';
import { assertOfferOpen, assertPoster, changeOffer } from './offer-lock';

export function withdrawOffer(context: ServerContext, viewer: Viewer, offerId: string): Promise<Offer> {
  return changeOffer(context, viewer, { offerId }, async (transaction, offer) => {
    assertPoster(offer, viewer);
    if (offer.status === 'withdrawn') return;
    assertOfferOpen(offer, transaction.now);
    await closeOfferAsWithdrawn(transaction, offer);
  });
}
