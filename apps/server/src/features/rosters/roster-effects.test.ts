import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import {
  createAcceptedTeamOffer,
  createRequestedTeamOffer,
  createTeamOffer,
  createTestOffer,
} from '../../../test/factories/offers';
import { createTestTeam } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';

describe('a roster that falls below three', () => {
  it('withdraws its offer', async ({ server }) => {
    const { team, offerId } = await createTeamOffer(server);

    await team.members[2].call('leaveTeam', { teamId: team.teamId });

    expect((await team.captain.call('getOffer', { offerId })).status).toBe('withdrawn');
  });

  it('withdraws its request', async ({ server }) => {
    const { rivalTeam, offerId } = await createRequestedTeamOffer(server);

    await rivalTeam.members[2].call('leaveTeam', { teamId: rivalTeam.teamId });

    expect((await rivalTeam.captain.call('getOffer', { offerId })).requests).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('declines a challenge that it has received', async ({ server }) => {
    const [team, rivalTeam] = [await createTestTeam(server), await createTestTeam(server)];
    const court = await createTestCourt(team.captain);
    const offer = await createTestOffer(team.captain, court.id, { lineup: team.lineup, opponentId: rivalTeam.teamId });

    await rivalTeam.members[2].call('leaveTeam', { teamId: rivalTeam.teamId });

    expect((await team.captain.call('getOffer', { offerId: offer.id })).status).toBe('declined');
  });

  it('voids its unstarted match', async ({ server }) => {
    const { team, matchId } = await createAcceptedTeamOffer(server);

    await team.captain.call('removeTeamMember', { teamId: team.teamId, playerId: team.members[2].id });

    expect((await team.captain.call('getMatch', { matchId })).status).toBe('void');
  });

  it('leaves no scheduled match when the departure races the acceptance', async ({ server }) => {
    const { team, rivalTeam, offerId, requestId } = await createRequestedTeamOffer(server);

    await Promise.all([
      team.captain
        .call('acceptOfferRequest', { offerId, requestId })
        .catch((error) => expect(error.code).toBe('request_closed')),
      rivalTeam.members[2].call('leaveTeam', { teamId: rivalTeam.teamId }),
    ]);

    const { matches } = await team.captain.call('getRankedOverview');
    expect(matches.map((match) => match.status)).not.toContain('scheduled');
  });
});

describe('a roster that keeps three', () => {
  it("drops the departed player from the offer's lineup", async ({ server }) => {
    const { team, offerId } = await createTeamOffer(server, 4);

    await team.members[2].call('leaveTeam', { teamId: team.teamId });

    const offer = await team.captain.call('getOffer', { offerId });
    expect(offer.lineup.players.map(({ id }) => id)).toEqual([team.captain.id, team.members[1].id]);
  });
});

describe('a change of captain', () => {
  it('makes the new captain the poster', async ({ server }) => {
    const { team, offerId } = await createRequestedTeamOffer(server);

    await team.captain.call('transferCaptaincy', { teamId: team.teamId, playerId: team.members[1].id });

    expect(await team.members[1].call('getOffer', { offerId })).toMatchObject({
      viewerRole: 'poster',
      pendingRequestCount: 1,
    });
  });

  it('hides the requests from the former captain', async ({ server }) => {
    const { team, offerId } = await createRequestedTeamOffer(server);

    await team.captain.call('transferCaptaincy', { teamId: team.teamId, playerId: team.members[1].id });

    expect((await team.captain.call('getOffer', { offerId })).requests).toEqual([]);
  });

  it('lets the new captain withdraw the request', async ({ server }) => {
    const { rivalTeam, offerId } = await createRequestedTeamOffer(server);

    await rivalTeam.captain.call('transferCaptaincy', { teamId: rivalTeam.teamId, playerId: rivalTeam.members[1].id });

    expect((await rivalTeam.members[1].call('getOffer', { offerId })).requests).toMatchObject([{ canWithdraw: true }]);
  });

  it("withdraws an offer that would be the new captain's sixth", async ({ server }) => {
    const { team, court, offerId } = await createTeamOffer(server);
    for (let index = 0; index < 5; index++) await createTestOffer(team.members[1], court.id);

    await team.captain.call('transferCaptaincy', { teamId: team.teamId, playerId: team.members[1].id });

    expect((await team.captain.call('getOffer', { offerId })).status).toBe('withdrawn');
  });
});
