import type { Offer } from '@streetball/core/contract/offer-schemas';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { assertRankedAge } from '../users/viewer';
import { setRequestStatus } from './close-offer';
import { matchOffer } from './match-offer';
import { assertOfferOpen, assertPoster, assertRequestPending, changeOffer } from './offer-lock';
import { getRequestRecord } from './offer-records';
import { getPosterSide, getRequesterSide } from './offer-sides';
import { assertAcceptable } from './pairing';

export function acceptOfferRequest(
  context: ServerContext,
  viewer: Viewer,
  { offerId, requestId }: RouteParsedInput<'acceptOfferRequest'>,
): Promise<Offer> {
  return changeOffer(context, viewer, { offerId, requestId }, async (transaction, offer) => {
    assertPoster(offer, viewer);
    const request = await getRequestRecord(transaction.database, offerId, requestId);
    if (request.status === 'accepted') return;
    assertRankedAge(viewer);
    assertOfferOpen(offer, transaction.now);
    assertRequestPending(request, transaction.now);
    const requester = getRequesterSide(request);
    await assertAcceptable(transaction, offer.format, getPosterSide(offer), requester);

    await setRequestStatus(transaction, request, 'accepted');
    await matchOffer(transaction, offer, requester, request.startsAt);
  });
}
