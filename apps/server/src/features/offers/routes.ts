import { createQueryContext } from '../../infrastructure/context';
import type { Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { EVERY_MINUTE } from '../../infrastructure/jobs/job';
import { acceptOfferRequest } from './accept-offer-request';
import { acceptChallenge, declineChallenge } from './answer-challenge';
import { declineOfferRequest, withdrawOfferRequest } from './close-offer-request';
import { createOffer } from './create-offer';
import { createOfferRequest } from './create-offer-request';
import { createRematch } from './create-rematch';
import { expireOffers } from './expire-offers';
import { getOffer } from './get-offer';
import { getOfferOptions } from './get-offer-options';
import { setOfferLineup, withdrawFromOfferLineup } from './offer-lineups';
import { authorizeOfferTopic } from './offer-visibility';
import { withdrawOffer } from './withdraw-offer';

export const offersFeature: Feature = {
  routes: [
    handleRoute('getOfferOptions', ({ context, viewer, input }) =>
      getOfferOptions(createQueryContext(context), viewer, input),
    ),
    handleRoute('createOffer', ({ context, viewer, input }) => createOffer(context, viewer, input)),
    handleRoute('createRematch', ({ context, viewer, input }) => createRematch(context, viewer, input)),
    handleRoute('getOffer', ({ context, viewer, input }) =>
      getOffer(createQueryContext(context), viewer, input.offerId),
    ),
    handleRoute('withdrawOffer', ({ context, viewer, input }) => withdrawOffer(context, viewer, input.offerId)),
    handleRoute('acceptChallenge', ({ context, viewer, input }) => acceptChallenge(context, viewer, input)),
    handleRoute('declineChallenge', ({ context, viewer, input }) => declineChallenge(context, viewer, input.offerId)),
    handleRoute('createOfferRequest', ({ context, viewer, input }) => createOfferRequest(context, viewer, input)),
    handleRoute('acceptOfferRequest', ({ context, viewer, input }) => acceptOfferRequest(context, viewer, input)),
    handleRoute('declineOfferRequest', ({ context, viewer, input }) => declineOfferRequest(context, viewer, input)),
    handleRoute('withdrawOfferRequest', ({ context, viewer, input }) => withdrawOfferRequest(context, viewer, input)),
    handleRoute('setOfferLineup', ({ context, viewer, input }) => setOfferLineup(context, viewer, input)),
    handleRoute('withdrawFromOfferLineup', ({ context, viewer, input }) =>
      withdrawFromOfferLineup(context, viewer, input),
    ),
  ],
  scheduledTasks: [{ name: 'expireOffers', schedule: EVERY_MINUTE, run: expireOffers }],
  topicAuthorizers: { offer: authorizeOfferTopic },
};
