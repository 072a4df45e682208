import { randomUUID } from 'node:crypto';
import { TEST_POSITION } from '../factories/courts';
import {
  createChallenge,
  createPostedOffer,
  createRequestedOffer,
  createTeamOffer,
  TEST_PROPOSED_START,
  TEST_SLOT,
} from '../factories/offers';
import { createTestPlayer } from '../factories/players';
import { arrangeCourt } from './court-cases';
import { allowEveryone, allowOwnerOnly, allowUnlessBlocked, arrangeInput } from './route-case';

function arrangeRequest(role: 'poster' | 'requester') {
  return async (server) => {
    const { offerId, requestId, ...players } = await createRequestedOffer(server);
    return { owner: players[role], input: { offerId, requestId } };
  };
}

function arrangeChallenge(input = {}) {
  return async (server) => {
    const { opponent, offerId } = await createChallenge(server);
    return { owner: opponent, input: { offerId, ...input } };
  };
}

function arrangeLineup(memberIndex: number) {
  return async (server) => {
    const { team, offerId } = await createTeamOffer(server);
    return { owner: team.members[memberIndex], input: { offerId, playerIds: team.lineup.playerIds } };
  };
}

export const OFFER_CASES = {
  getRankedOverview: allowEveryone(async (server) => ({
    owner: (await createPostedOffer(server)).poster,
    input: TEST_POSITION,
  })),
  countRankedActions: allowEveryone(arrangeInput()),
  getOfferOptions: allowEveryone(arrangeCourt({ format: '1v1' })),
  createOffer: allowUnlessBlocked('opponent_unavailable', async (server) => {
    const blocker = await createTestPlayer(server);
    const challenge = { id: randomUUID(), format: '1v1', lineup: null, slots: [TEST_SLOT], opponentId: blocker.id };
    return { ...(await arrangeCourt(challenge)(server)), blocker };
  }),
  // An open offer is public. A challenge, used here, is visible only to its two sides.
  getOffer: allowOwnerOnly('not_found', arrangeChallenge()),
  acceptChallenge: allowOwnerOnly('not_found', arrangeChallenge({ startsAt: TEST_PROPOSED_START, lineup: null })),
  declineChallenge: allowOwnerOnly('not_found', arrangeChallenge()),
  withdrawOffer: allowOwnerOnly('forbidden', arrangeRequest('poster')),
  createOfferRequest: allowUnlessBlocked('opponent_unavailable', async (server) => {
    const { poster, offerId } = await createPostedOffer(server);
    const input = { id: randomUUID(), offerId, startsAt: TEST_PROPOSED_START, lineup: null, message: 'Ready' };
    return { owner: await createTestPlayer(server), blocker: poster, input };
  }),
  acceptOfferRequest: allowOwnerOnly('forbidden', arrangeRequest('poster')),
  declineOfferRequest: allowOwnerOnly('forbidden', arrangeRequest('poster')),
  withdrawOfferRequest: allowOwnerOnly('forbidden', arrangeRequest('requester')),
  setOfferLineup: allowOwnerOnly('forbidden', arrangeLineup(0)),
  withdrawFromOfferLineup: allowOwnerOnly('forbidden', arrangeLineup(1)),
};
