import { describe, expect } from 'vitest';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createRequestedTeamOffer, createTeamOffer } from '../../../test/factories/offers';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';

const getLastThreeIds = ({ members }) => members.slice(-3).map(({ id }) => id);

describe('setOfferLineup', () => {
  it('sends the edited lineups of the offer and the request into the match', async ({ server }) => {
    const { team, rivalTeam, offerId, requestId } = await createRequestedTeamOffer(server, 4);
    await team.captain.call('setOfferLineup', { offerId, playerIds: getLastThreeIds(team) });
    await rivalTeam.captain.call('setOfferLineup', { offerId, requestId, playerIds: getLastThreeIds(rivalTeam) });

    const { matchId } = await team.captain.call('acceptOfferRequest', { offerId, requestId });

    const { sides } = await team.captain.call('getMatch', { matchId });
    expect([sides.a, sides.b].map(({ players }) => players.map(({ id }) => id).sort())).toEqual([
      getLastThreeIds(team).sort(),
      getLastThreeIds(rivalTeam).sort(),
    ]);
  });

  it('notifies the added player', async ({ server }) => {
    const { team, offerId } = await createTeamOffer(server, 4);

    await team.captain.call('setOfferLineup', { offerId, playerIds: getLastThreeIds(team) });

    expect((await listTestNotifications(team.members[3]))[0].title).toBe('You’re in the lineup');
  });

  it('refuses a member who is not the captain', async ({ server }) => {
    const { team, offerId } = await createTeamOffer(server, 4);

    const result = team.members[1].call('setOfferLineup', { offerId, playerIds: getLastThreeIds(team) });

    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  });

  it("refuses the poster for a request's lineup", async ({ server }) => {
    const { team, rivalTeam, offerId, requestId } = await createRequestedTeamOffer(server);

    const result = team.captain.call('setOfferLineup', { offerId, requestId, playerIds: getLastThreeIds(rivalTeam) });

    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('withdrawFromOfferLineup', () => {
  it('asks the captain to complete the lineup', async ({ server }) => {
    const { team, offerId } = await createTeamOffer(server);

    await team.members[1].call('withdrawFromOfferLineup', { offerId });

    expect((await team.captain.call('getOffer', { offerId })).requiredAction).toBe('complete_lineup');
  });

  it("blocks acceptance while the poster's lineup is incomplete", async ({ server }) => {
    const { team, offerId, requestId } = await createRequestedTeamOffer(server);
    await team.members[1].call('withdrawFromOfferLineup', { offerId });

    const result = team.captain.call('acceptOfferRequest', { offerId, requestId });

    await expect(result).rejects.toMatchObject({ code: 'lineup_incomplete' });
  });

  it("blocks acceptance while the request's lineup is incomplete", async ({ server }) => {
    const { team, rivalTeam, offerId, requestId } = await createRequestedTeamOffer(server);
    await rivalTeam.members[1].call('withdrawFromOfferLineup', { offerId, requestId });

    const result = team.captain.call('acceptOfferRequest', { offerId, requestId });

    await expect(result).rejects.toMatchObject({ code: 'opponent_lineup_incomplete' });
  });

  it('refuses a player who is not on the team', async ({ server }) => {
    const { offerId } = await createTeamOffer(server);
    const visitor = await createTestPlayer(server);

    await expect(visitor.call('withdrawFromOfferLineup', { offerId })).rejects.toMatchObject({ code: 'forbidden' });
  });
});
