import { ApiError } from '@streetball/core/contract/api-error';
import type { Offer } from '@streetball/core/contract/offer-schemas';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { declineRequest, withdrawRequest } from './close-offer';
import { assertPoster, assertRequestPending, changeOffer } from './offer-lock';
import { getRequestRecord } from './offer-records';

export function declineOfferRequest(
  context: ServerContext,
  viewer: Viewer,
  { offerId, requestId }: RouteParsedInput<'declineOfferRequest'>,
): Promise<Offer> {
  return changeOffer(context, viewer, { offerId, requestId }, async (transaction, offer) => {
    assertPoster(offer, viewer);
    const request = await getRequestRecord(transaction.database, offerId, requestId);
    if (request.status === 'declined') return;
    assertRequestPending(request, transaction.now);
    await declineRequest(transaction, offer, request);
  });
}

export function withdrawOfferRequest(
  context: ServerContext,
  viewer: Viewer,
  { offerId, requestId }: RouteParsedInput<'withdrawOfferRequest'>,
): Promise<Offer> {
  return changeOffer(context, viewer, { offerId, requestId }, async (transaction, offer) => {
    const request = await getRequestRecord(transaction.database, offerId, requestId);
    if (request.requesterUserId !== viewer.id) {
      throw new ApiError('forbidden', `Only the requester may withdraw request ${requestId}`);
    }
    if (request.status === 'withdrawn') return;
    assertRequestPending(request, transaction.now);
    await withdrawRequest(transaction, offer, request);
  });
}
