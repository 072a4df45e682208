import { describe, expect } from 'vitest';
import { TEST_POSITION } from '../../../test/factories/courts';
import { listTestNotifications } from '../../../test/factories/notifications';
import {
  createChallenge,
  createPostedOffer,
  createRequestedOffer,
  createTeamOffer,
  createTestOffer,
  createTestRequest,
} from '../../../test/factories/offers';
import { createTestPlayer } from '../../../test/factories/players';
import { createTestTeam } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';

describe.for(['poster', 'other player'])('a block by the %s', (blockerRole) => {
  function applyBlock(poster, player) {
    const [blocker, blocked] = blockerRole === 'poster' ? [poster, player] : [player, poster];
    return blocker.call('blockPlayer', { playerId: blocked.id });
  }

  async function createBlockedPair(server) {
    const postedOffer = await createPostedOffer(server);
    const player = await createTestPlayer(server);
    await applyBlock(postedOffer.poster, player);
    return { ...postedOffer, player };
  }

  it('refuses a request', async ({ server }) => {
    const { player, offerId } = await createBlockedPair(server);

    await expect(createTestRequest(player, offerId)).rejects.toMatchObject({ code: 'opponent_unavailable' });
  });

  it('refuses a challenge', async ({ server }) => {
    const { poster, player, court } = await createBlockedPair(server);

    const result = createTestOffer(poster, court.id, { opponentId: player.id });

    await expect(result).rejects.toMatchObject({ code: 'opponent_unavailable' });
  });

  it('hides the offer from the nearby list', async ({ server }) => {
    const { player } = await createBlockedPair(server);

    expect((await player.call('getRankedOverview', TEST_POSITION)).nearbyOffers).toEqual([]);
  });

  it('covers the teams of two captains', async ({ server }) => {
    const { team, offerId } = await createTeamOffer(server);
    const { captain, lineup } = await createTestTeam(server);
    await applyBlock(team.captain, captain);

    await expect(createTestRequest(captain, offerId, { lineup })).rejects.toMatchObject({
      code: 'opponent_unavailable',
    });
  });

  it('declines a pending request', async ({ server }) => {
    const { poster, requester, offerId } = await createRequestedOffer(server);

    await applyBlock(poster, requester);

    expect((await requester.call('getOffer', { offerId })).viewerRequest.status).toBe('declined');
  });

  it('does not notify the requester', async ({ server }) => {
    const { poster, requester } = await createRequestedOffer(server);

    await applyBlock(poster, requester);

    expect(await listTestNotifications(requester)).toEqual([]);
  });

  it('declines an open challenge', async ({ server }) => {
    const { poster, opponent, offerId } = await createChallenge(server);

    await applyBlock(poster, opponent);

    expect((await poster.call('getOffer', { offerId })).status).toBe('declined');
  });
});
