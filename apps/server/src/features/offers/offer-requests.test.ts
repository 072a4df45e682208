import { describe, expect } from 'vitest';
import { listTestNotifications } from '../../../test/factories/notifications';
import {
  confirmPosterWin,
  createPostedOffer,
  createRequestedOffer,
  createRequestedTeamOffer,
  createTeamOffer,
  createTestOffer,
  createTestRequest,
  TEST_SLOT,
} from '../../../test/factories/offers';
import { createTestPlayer, createTestPlayers, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { createTeamOf } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';

describe('createOfferRequest', () => {
  it('notifies the poster', async ({ server }) => {
    const { poster, offerId } = await createRequestedOffer(server);

    expect(await listTestNotifications(poster)).toMatchObject([
      { title: 'New request from DreDay', target: { type: 'offer_request', id: offerId } },
    ]);
  });

  it.for([
    ['2027-01-10T19:59:00Z', 'start_outside_slots'],
    [TEST_SLOT.to, 'start_outside_slots'],
    ['2027-01-10T18:00:00Z', 'start_passed'],
  ])('refuses the time %s with %s', async ([startsAt, code], { server }) => {
    const { offerId } = await createPostedOffer(server);

    await expect(createTestRequest(await createTestPlayer(server), offerId, { startsAt })).rejects.toMatchObject({
      code,
    });
  });

  it('masks a slur in the message', async ({ server }) => {
    const { poster, offerId } = await createPostedOffer(server);

    await createTestRequest(await createTestPlayer(server), offerId, { message: 'No retards' });

    expect((await poster.call('getOffer', { offerId })).requests).toMatchObject([{ message: 'No *******' }]);
  });

  it('refuses the poster', async ({ server }) => {
    const { poster, offerId } = await createPostedOffer(server);

    await expect(createTestRequest(poster, offerId)).rejects.toMatchObject({ code: 'own_offer' });
  });

  it('refuses a player under 16', async ({ server }) => {
    const { offerId } = await createPostedOffer(server);
    const minor = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });

    await expect(createTestRequest(minor, offerId)).rejects.toMatchObject({ code: 'ranked_age_required' });
  });

  it('refuses a second request', async ({ server }) => {
    const { requester, offerId } = await createRequestedOffer(server);

    await expect(createTestRequest(requester, offerId)).rejects.toMatchObject({ code: 'duplicate_request' });
  });

  it('refuses a new request after the poster has declined one', async ({ server }) => {
    const { poster, requester, offerId, requestId } = await createRequestedOffer(server);
    await poster.call('declineOfferRequest', { offerId, requestId });

    await expect(createTestRequest(requester, offerId)).rejects.toMatchObject({ code: 'duplicate_request' });
  });

  it('accepts a new request after a withdrawal', async ({ server }) => {
    const { requester, offerId, requestId } = await createRequestedOffer(server);
    await requester.call('withdrawOfferRequest', { offerId, requestId });

    const newRequestId = await createTestRequest(requester, offerId);

    expect((await requester.call('getOffer', { offerId })).requests).toMatchObject([
      { id: newRequestId, status: 'pending' },
    ]);
  });

  it('creates nothing for a retry', async ({ server }) => {
    const { poster, requester, offerId, requestId } = await createRequestedOffer(server);

    await createTestRequest(requester, offerId, { id: requestId });

    expect(await listTestNotifications(poster)).toHaveLength(1);
  });

  it('refuses a 51st pending request', async ({ server }) => {
    const { offerId } = await createPostedOffer(server);
    const [lastPlayer, ...players] = await createTestPlayers(server, 51);
    for (const player of players) await createTestRequest(player, offerId);

    await expect(createTestRequest(lastPlayer, offerId)).rejects.toMatchObject({ code: 'offer_request_limit_reached' });
  });

  it("refuses a team that shares a member with the poster's roster", async ({ server }) => {
    const { team, offerId } = await createTeamOffer(server, 4);
    const { captain, lineup } = await createTeamOf([...(await createTestPlayers(server, 3)), team.members[3]]);

    await expect(createTestRequest(captain, offerId, { lineup })).rejects.toMatchObject({ code: 'rosters_overlap' });
  });
});

describe('the visibility of requests', () => {
  it("shows the poster each requester's rating, record and lineup", async ({ server }) => {
    const { team, rivalTeam, offerId } = await createRequestedTeamOffer(server);

    const { requests } = await team.captain.call('getOffer', { offerId });

    expect(requests).toMatchObject([
      {
        requester: { name: 'Uptown Trio', rating: 1000, winCount: 0, lossCount: 0 },
        lineup: { players: rivalTeam.members.map(({ id }) => ({ id })) },
      },
    ]);
  });

  it('shows the poster the form and head-to-head record of an earlier opponent', async ({ server }) => {
    const { poster, requester, court, offerId, requestId } = await createRequestedOffer(server);
    const { matchId } = await poster.call('acceptOfferRequest', { offerId, requestId });
    await confirmPosterWin(server, matchId, [poster, requester]);
    const offer = await createTestOffer(poster, court.id);
    await createTestRequest(requester, offer.id, { startsAt: '2027-01-10T21:45:00Z' });

    const { requests } = await poster.call('getOffer', { offerId: offer.id });

    expect(requests).toMatchObject([
      { requester: { recentForm: ['loss'] }, headToHead: { winCount: 1, lossCount: 0 } },
    ]);
  });

  it('hides the requests and their count from a visitor', async ({ server }) => {
    const { offerId } = await createRequestedOffer(server);
    const visitor = await createTestPlayer(server);

    expect(await visitor.call('getOffer', { offerId })).toMatchObject({ requests: [], pendingRequestCount: null });
  });

  it("hides the requests from the poster's teammates", async ({ server }) => {
    const { team, offerId } = await createRequestedTeamOffer(server);

    expect((await team.members[1].call('getOffer', { offerId })).requests).toEqual([]);
  });

  it('shows a requester only their own request', async ({ server }) => {
    const { requester, offerId, requestId } = await createRequestedOffer(server);
    await createTestRequest(await createTestPlayer(server), offerId);

    expect((await requester.call('getOffer', { offerId })).requests).toMatchObject([{ id: requestId }]);
  });
});

it.for(['acceptOfferRequest', 'declineOfferRequest', 'withdrawOfferRequest', 'withdrawOffer'])(
  '%s refuses a third player',
  async (routeName, { server }) => {
    const { offerId, requestId } = await createRequestedOffer(server);
    const visitor = await createTestPlayer(server);

    await expect(visitor.call(routeName, { offerId, requestId })).rejects.toMatchObject({ code: 'forbidden' });
  },
);
