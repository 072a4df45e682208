import { describe, expect } from 'vitest';
import { listTestNotifications } from '../../../test/factories/notifications';
import {
  createPostedOffer,
  createRequestedOffer,
  createTestRequest,
  TEST_PROPOSED_START,
  TEST_SLOT,
} from '../../../test/factories/offers';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';

describe('withdrawOffer', () => {
  it('declines the pending requests', async ({ server }) => {
    const { poster, requester, offerId } = await createRequestedOffer(server);

    await poster.call('withdrawOffer', { offerId });

    expect(await requester.call('getOffer', { offerId })).toMatchObject({
      status: 'withdrawn',
      requests: [{ status: 'declined' }],
    });
  });

  it('refuses later requests', async ({ server }) => {
    const { poster, offerId } = await createPostedOffer(server);
    await poster.call('withdrawOffer', { offerId });

    await expect(createTestRequest(await createTestPlayer(server), offerId)).rejects.toMatchObject({
      code: 'offer_closed',
    });
  });

  it('refuses a matched offer', async ({ server }) => {
    const { poster, offerId, requestId } = await createRequestedOffer(server);
    await poster.call('acceptOfferRequest', { offerId, requestId });

    await expect(poster.call('withdrawOffer', { offerId })).rejects.toMatchObject({ code: 'offer_closed' });
  });
});

describe('expiry', () => {
  const LAST_SLOT = { from: '2027-01-11T20:00:00.000Z', to: '2027-01-11T22:00:00.000Z' };

  it.for([
    ['2027-01-11T21:59:59Z', 'open'],
    ['2027-01-11T22:00:00Z', 'expired'],
  ])('at %s reads as %s without the scheduler', async ([time, expectedStatus], { server }) => {
    const { poster, offerId } = await createPostedOffer(server, { slots: [TEST_SLOT, LAST_SLOT] });

    server.clock.setTime(time);

    expect((await poster.call('getOffer', { offerId })).status).toBe(expectedStatus);
  });

  it('omits the ended slots of an open offer', async ({ server }) => {
    const { poster, offerId } = await createPostedOffer(server, { slots: [TEST_SLOT, LAST_SLOT] });

    server.clock.setTime(TEST_SLOT.to);

    expect((await poster.call('getOffer', { offerId })).slots).toEqual([LAST_SLOT]);
  });

  it('declines the pending requests', async ({ server }) => {
    const { requester, offerId } = await createRequestedOffer(server);
    server.clock.setTime(TEST_SLOT.to);

    await server.runScheduledTasks();

    expect((await requester.call('getOffer', { offerId })).viewerRequest.status).toBe('declined');
  });

  it('notifies the poster once when two scheduler instances run', async ({ server, secondServer }) => {
    const { poster } = await createPostedOffer(server);
    server.clock.setTime(TEST_SLOT.to);

    await Promise.all([server.runScheduledTasks(), secondServer.runScheduledTasks()]);

    expect(await listTestNotifications(poster)).toMatchObject([{ title: 'Offer expired' }]);
  });

  it('tells a requester whose proposed time has passed', async ({ server }) => {
    const { requester } = await createRequestedOffer(server);
    server.clock.setTime(TEST_PROPOSED_START);

    await server.runScheduledTasks();

    expect(await listTestNotifications(requester)).toMatchObject([{ title: 'Request expired' }]);
  });

  it('lets that requester propose a later time before the scheduler runs', async ({ server }) => {
    const { poster, requester, offerId } = await createRequestedOffer(server);
    server.clock.setTime(TEST_PROPOSED_START);

    const id = await createTestRequest(requester, offerId, { startsAt: '2027-01-10T21:30:00Z' });

    expect((await poster.call('getOffer', { offerId })).requests).toMatchObject([{ id }]);
  });
});
