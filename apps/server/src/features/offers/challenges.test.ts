import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createTestCourt, TEST_POSITION } from '../../../test/factories/courts';
import { listTestNotifications } from '../../../test/factories/notifications';
import {
  confirmPosterWin,
  createAcceptedTeamOffer,
  createChallenge,
  createPostedOffer,
  createTestOffer,
  createTestRequest,
  TEST_PROPOSED_START,
} from '../../../test/factories/offers';
import { createTestPlayer, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { createTestTeam } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

const acceptChallenge = (player, offerId, overrides = {}) =>
  player.call('acceptChallenge', { offerId, startsAt: TEST_PROPOSED_START, lineup: null, ...overrides });

describe('a challenge', () => {
  it('notifies the opponent', async ({ server }) => {
    const { opponent } = await createChallenge(server);

    expect(await listTestNotifications(opponent)).toMatchObject([{ title: 'JayRock challenged you' }]);
  });

  it('is not found by a third player', async ({ server }) => {
    const { offerId } = await createChallenge(server);
    const visitor = await createTestPlayer(server);

    await expect(visitor.call('getOffer', { offerId })).rejects.toMatchObject({ code: 'not_found' });
  });

  it('cannot be requested by a third player', async ({ server }) => {
    const { offerId } = await createChallenge(server);

    await expect(createTestRequest(await createTestPlayer(server), offerId)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it("refuses a third player's subscription", async ({ server }) => {
    const { offerId } = await createChallenge(server);
    const socket = await connectSocket(server, await createTestPlayer(server));

    expect(await socket.subscribe([`offer:${offerId}`])).toMatchObject({ refusedTopics: [`offer:${offerId}`] });
  });

  it('is absent from the nearby offers', async ({ server }) => {
    await createChallenge(server);
    const visitor = await createTestPlayer(server);

    expect((await visitor.call('getRankedOverview', TEST_POSITION)).nearbyOffers).toEqual([]);
  });

  it('becomes a match at the time that the opponent chooses', async ({ server }) => {
    const { opponent, offerId } = await createChallenge(server);

    const { matchId } = await acceptChallenge(opponent, offerId);

    expect((await opponent.call('getMatch', { matchId })).scheduledAt).toBe(TEST_PROPOSED_START);
  });

  it('becomes a 3v3 match when the challenged captain names a lineup', async ({ server }) => {
    const [team, rivalTeam] = [await createTestTeam(server), await createTestTeam(server)];
    const court = await createTestCourt(team.captain);
    const offer = await createTestOffer(team.captain, court.id, { lineup: team.lineup, opponentId: rivalTeam.teamId });

    const { matchId } = await acceptChallenge(rivalTeam.captain, offer.id, { lineup: rivalTeam.lineup });

    expect((await rivalTeam.members[1].call('getMatch', { matchId })).viewerSide).toBe('b');
  });

  it('refuses a time outside its slots', async ({ server }) => {
    const { opponent, offerId } = await createChallenge(server);

    const result = acceptChallenge(opponent, offerId, { startsAt: '2027-01-10T23:00:00Z' });

    await expect(result).rejects.toMatchObject({ code: 'start_outside_slots' });
  });

  it('cannot be accepted by its poster', async ({ server }) => {
    const { poster, offerId } = await createChallenge(server);

    await expect(acceptChallenge(poster, offerId)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('tells the poster when it is declined', async ({ server }) => {
    const { poster, opponent, offerId } = await createChallenge(server);

    await opponent.call('declineChallenge', { offerId });

    expect(await listTestNotifications(poster)).toMatchObject([{ title: 'Challenge declined' }]);
  });

  it('is refused while another to the same opponent is open', async ({ server }) => {
    const { poster, opponent, court } = await createChallenge(server);

    const result = createTestOffer(poster, court.id, { opponentId: opponent.id });

    await expect(result).rejects.toMatchObject({ code: 'duplicate_challenge' });
  });

  it('is refused for an opponent under 16 without stating the age', async ({ server }) => {
    const minor = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });

    await expect(createPostedOffer(server, { opponentId: minor.id })).rejects.toMatchObject({
      code: 'opponent_unavailable',
    });
  });
});

describe('createRematch', () => {
  async function createPlayedMatch(server) {
    const { poster, opponent, court, offerId } = await createChallenge(server);
    const { matchId } = await acceptChallenge(opponent, offerId);
    await confirmPosterWin(server, matchId, [poster, opponent]);
    return { winner: poster, loser: opponent, court, matchId };
  }

  it('challenges the other side on the same court', async ({ server }) => {
    const { winner, loser, court, matchId } = await createPlayedMatch(server);

    const offer = await loser.call('createRematch', { id: randomUUID(), matchId });

    expect(offer).toMatchObject({
      status: 'open',
      poster: { id: loser.id },
      opponent: { id: winner.id },
      court: { id: court.id },
    });
  });

  it('returns the rematch that the other side has already sent', async ({ server }) => {
    const { winner, loser, matchId } = await createPlayedMatch(server);
    const offer = await loser.call('createRematch', { id: randomUUID(), matchId });

    expect((await winner.call('createRematch', { id: randomUUID(), matchId })).id).toBe(offer.id);
  });

  it('replaces a player who has left the team', async ({ server }) => {
    const { team, rivalTeam, matchId } = await createAcceptedTeamOffer(server, 4);
    await confirmPosterWin(server, matchId, [team.captain, rivalTeam.captain]);
    const [captain, departedMember, ...otherMembers] = team.members;
    await departedMember.call('leaveTeam', { teamId: team.teamId });

    const { lineup } = await captain.call('createRematch', { id: randomUUID(), matchId });

    expect(lineup.players.map(({ id }) => id).sort()).toEqual([captain, ...otherMembers].map(({ id }) => id).sort());
  });

  it('refuses a player who was not in the match', async ({ server }) => {
    const { matchId } = await createPlayedMatch(server);
    const visitor = await createTestPlayer(server);

    await expect(visitor.call('createRematch', { id: randomUUID(), matchId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
