import { ApiError } from '@streetball/core/contract/api-error';
import type { Offer } from '@streetball/core/contract/offer-schemas';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { closeChallengeAsDeclined } from './close-offer';
import { matchOffer } from './match-offer';
import { assertOfferOpen, changeOffer } from './offer-lock';
import type { OfferRecord } from './offer-records';
import { getPosterSide } from './offer-sides';
import { assertAcceptable } from './pairing';
import { assertProposedStart } from './start-time';
import { validateViewerSide } from './viewer-side';

function assertOpponent(offer: OfferRecord, viewer: Viewer): void {
  if (offer.opponentUserId !== viewer.id) {
    throw new ApiError('forbidden', `Only the challenged player or captain may answer offer ${offer.id}`);
  }
}

export function acceptChallenge(
  context: ServerContext,
  viewer: Viewer,
  { offerId, lineup, startsAt }: RouteParsedInput<'acceptChallenge'>,
): Promise<Offer> {
  return changeOffer(context, viewer, { offerId }, async (transaction, offer) => {
    assertOpponent(offer, viewer);
    if (offer.status === 'matched') return;
    assertOfferOpen(offer, transaction.now);
    if (lineup && lineup.teamId !== offer.opponentTeamId) {
      throw new ApiError('invalid_input', `lineup.teamId must be the challenged team, received ${lineup.teamId}`);
    }
    const opponent = await validateViewerSide(transaction, viewer, offer.format, lineup);
    await assertAcceptable(transaction, offer.format, opponent, getPosterSide(offer));
    const scheduledAt = new Date(startsAt);
    assertProposedStart(offer, scheduledAt, transaction.now);

    await matchOffer(transaction, offer, opponent, scheduledAt);
  });
}

export function declineChallenge(context: ServerContext, viewer: Viewer, offerId: string): Promise<Offer> {
  return changeOffer(context, viewer, { offerId }, async (transaction, offer) => {
    assertOpponent(offer, viewer);
    if (offer.status === 'declined') return;
    assertOfferOpen(offer, transaction.now);
    await closeChallengeAsDeclined(transaction, offer);
  });
}
