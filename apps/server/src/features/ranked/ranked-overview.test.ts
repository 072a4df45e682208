import { describe, expect } from 'vitest';
import { createTestCourt, getPositionNorth, TEST_POSITION } from '../../../test/factories/courts';
import {
  createChallenge,
  createPostedOffer,
  createRequestedOffer,
  createRequestedTeamOffer,
  createTestOffer,
  TEST_PROPOSED_START,
  TEST_SLOT,
} from '../../../test/factories/offers';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

describe('getRankedOverview', () => {
  it('lists the offers within 10 km, nearest first', async ({ server }) => {
    const [poster, viewer] = await createTestPlayers(server, 2);
    for (const distanceMeters of [9900, 10_100, 500]) {
      const court = await createTestCourt(poster, {
        name: `Court ${distanceMeters}`,
        ...getPositionNorth(distanceMeters),
      });
      await createTestOffer(poster, court.id);
    }

    const { nearbyOffers } = await viewer.call('getRankedOverview', TEST_POSITION);

    expect(nearbyOffers.map((offer) => offer.court.name)).toEqual(['Court 500', 'Court 9900']);
  });

  it('searches around the home court without a position', async ({ server }) => {
    const { court, offerId } = await createPostedOffer(server);
    const viewer = await createTestPlayer(server, { homeCourtId: court.id });

    expect((await viewer.call('getRankedOverview')).nearbyOffers).toMatchObject([{ id: offerId, outlook: 'even' }]);
  });

  it('has no center without a position or a home court', async ({ server }) => {
    const viewer = await createTestPlayer(server);

    expect((await viewer.call('getRankedOverview')).center).toBeNull();
  });

  it('omits an expired offer', async ({ server }) => {
    await createPostedOffer(server);
    const viewer = await createTestPlayer(server);
    server.clock.setTime(TEST_SLOT.to);

    expect((await viewer.call('getRankedOverview', TEST_POSITION)).nearbyOffers).toEqual([]);
  });

  it("lists the viewer's own offer under myOffers only", async ({ server }) => {
    const { poster, offerId } = await createPostedOffer(server);

    expect(await poster.call('getRankedOverview', TEST_POSITION)).toMatchObject({
      nearbyOffers: [],
      myOffers: [{ id: offerId }],
    });
  });

  it("lists a team's request for each of its members", async ({ server }) => {
    const { rivalTeam, offerId } = await createRequestedTeamOffer(server);

    const { myOffers } = await rivalTeam.members[1].call('getRankedOverview');

    expect(myOffers).toMatchObject([{ id: offerId, viewerRequest: { status: 'pending' } }]);
  });

  it('is refreshed for the poster when a request is withdrawn', async ({ server }) => {
    const { poster, requester, offerId, requestId } = await createRequestedOffer(server);
    const socket = await connectSocket(server, poster);

    await requester.call('withdrawOfferRequest', { offerId, requestId });

    await expect.poll(() => socket.frames).toContainEqual({ type: 'changed', topic: 'account:ranked' });
  });
});

describe('countRankedActions', () => {
  it('counts an offer with requests for its poster', async ({ server }) => {
    const { poster } = await createRequestedOffer(server);

    expect(await poster.call('countRankedActions')).toEqual({ actionCount: 1 });
  });

  it('does not count a request for its requester', async ({ server }) => {
    const { requester } = await createRequestedOffer(server);

    expect(await requester.call('countRankedActions')).toEqual({ actionCount: 0 });
  });

  it('counts a challenge for its opponent', async ({ server }) => {
    const { opponent } = await createChallenge(server);

    expect(await opponent.call('countRankedActions')).toEqual({ actionCount: 1 });
  });

  it('counts a started match without a score', async ({ server }) => {
    const { poster, offerId, requestId } = await createRequestedOffer(server);
    await poster.call('acceptOfferRequest', { offerId, requestId });
    server.clock.setTime(TEST_PROPOSED_START);

    expect(await poster.call('countRankedActions')).toEqual({ actionCount: 1 });
  });
});
