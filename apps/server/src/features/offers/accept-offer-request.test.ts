import { describe, expect } from 'vitest';
import { listTestNotifications } from '../../../test/factories/notifications';
import {
  createPostedOffer,
  createRequestedOffer,
  createRequestedTeamOffer,
  createTestRequest,
  TEST_PROPOSED_START,
} from '../../../test/factories/offers';
import { createTestPlayers, signInTestPlayer } from '../../../test/factories/players';
import { addTestMember } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';

async function createOfferWithThreeRequests(server) {
  const { poster, offerId } = await createPostedOffer(server);
  const requesters = await createTestPlayers(server, 3);
  const requestIds = await Promise.all(requesters.map((requester) => createTestRequest(requester, offerId)));
  return { poster, offerId, requesters, requestIds };
}

describe('acceptOfferRequest', () => {
  it('declines the other requests', async ({ server }) => {
    const { poster, offerId, requesters, requestIds } = await createOfferWithThreeRequests(server);

    await poster.call('acceptOfferRequest', { offerId, requestId: requestIds[1] });

    const offers = await Promise.all(requesters.map((requester) => requester.call('getOffer', { offerId })));
    expect(offers.map((offer) => offer.viewerRequest.status)).toEqual(['declined', 'accepted', 'declined']);
  });

  it('creates the match at the proposed time, with the poster as side A', async ({ server }) => {
    const { poster, requester, offerId, requestId } = await createRequestedOffer(server);

    const { matchId } = await poster.call('acceptOfferRequest', { offerId, requestId });

    expect(await poster.call('getMatch', { matchId })).toMatchObject({
      scheduledAt: TEST_PROPOSED_START,
      sides: { a: { competitor: { id: poster.id } }, b: { competitor: { id: requester.id } } },
    });
  });

  it('opens the match chat for the requester', async ({ server }) => {
    const { poster, requester, offerId, requestId } = await createRequestedOffer(server);

    await poster.call('acceptOfferRequest', { offerId, requestId });

    expect((await requester.call('listChannels')).channels).toMatchObject([{ kind: 'match' }]);
  });

  it('notifies the accepted requester', async ({ server }) => {
    const { poster, requester, offerId, requestId } = await createRequestedOffer(server);

    const { matchId } = await poster.call('acceptOfferRequest', { offerId, requestId });

    expect(await listTestNotifications(requester)).toMatchObject([
      {
        title: 'JayRock accepted your request',
        body: '1v1 at Riverside Park. Sun, Jan 10, 4:00 PM.',
        target: { type: 'match', id: matchId },
      },
    ]);
  });

  it('notifies a declined requester', async ({ server }) => {
    const { poster, offerId, requesters, requestIds } = await createOfferWithThreeRequests(server);

    await poster.call('acceptOfferRequest', { offerId, requestId: requestIds[0] });

    expect(await listTestNotifications(requesters[1])).toMatchObject([{ title: 'Request declined' }]);
  });

  it('creates one match from simultaneous acceptances on two server instances', async ({ server, secondServer }) => {
    const { poster, offerId, requestIds } = await createOfferWithThreeRequests(server);
    const secondDevice = await signInTestPlayer(secondServer, poster.id);

    const results = await Promise.allSettled([
      poster.call('acceptOfferRequest', { offerId, requestId: requestIds[0] }),
      secondDevice.call('acceptOfferRequest', { offerId, requestId: requestIds[1] }),
    ]);

    expect({
      outcomes: results.map((result) => result.reason?.code ?? 'accepted').sort(),
      matchCount: (await poster.call('getRankedOverview')).matches.length,
    }).toEqual({ outcomes: ['accepted', 'offer_closed'], matchCount: 1 });
  });

  it('returns the same match for a retry', async ({ server }) => {
    const { poster, offerId, requestId } = await createRequestedOffer(server);
    const { matchId } = await poster.call('acceptOfferRequest', { offerId, requestId });

    expect((await poster.call('acceptOfferRequest', { offerId, requestId })).matchId).toBe(matchId);
  });

  it('refuses a request whose time has passed', async ({ server }) => {
    const { poster, offerId, requestId } = await createRequestedOffer(server);
    server.clock.setTime(TEST_PROPOSED_START);

    await expect(poster.call('acceptOfferRequest', { offerId, requestId })).rejects.toMatchObject({
      code: 'request_closed',
    });
  });

  it('refuses rosters that have come to overlap since the request', async ({ server }) => {
    const { team, rivalTeam, offerId, requestId } = await createRequestedTeamOffer(server);
    await addTestMember(team, rivalTeam.members[1]);

    const result = team.captain.call('acceptOfferRequest', { offerId, requestId });

    await expect(result).rejects.toMatchObject({ code: 'rosters_overlap' });
  });
});
