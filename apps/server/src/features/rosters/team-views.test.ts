import { describe, expect } from 'vitest';
import { getPositionNorth, TEST_POSITION } from '../../../test/factories/courts';
import { confirmPosterWin, createAcceptedTeamOffer } from '../../../test/factories/offers';
import { createTestPlayer, createTestPlayers, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { addUnderSixteenMember, createRecruitingTeam, createTestTeam } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';

describe('getTeamPage', () => {
  it('shows the rating and record after a confirmed 21–11 win', async ({ server }) => {
    const { team, rivalTeam, matchId } = await createAcceptedTeamOffer(server);
    await confirmPosterWin(server, matchId, [team.captain, rivalTeam.captain]);

    const page = await rivalTeam.captain.call('getTeamPage', { teamId: team.teamId });

    expect(page).toMatchObject({ rating: 1021, winCount: 1, lossCount: 0, history: { matches: [{ id: matchId }] } });
  });

  it('hides the invitees, requesters and chat from a visitor', async ({ server }) => {
    const { captain, teamId } = await createRecruitingTeam(server);
    const [invitee, requester, visitor] = await createTestPlayers(server, 3);
    await captain.call('inviteTeamMember', { teamId, playerId: invitee.id });
    await requester.call('joinTeam', { teamId });

    const page = await visitor.call('getTeamPage', { teamId });

    expect(page).toMatchObject({ invitees: [], requesters: [], channelId: null });
  });

  it('counts a member under 16 without naming them to a visitor', async ({ server }) => {
    const team = await createTestTeam(server, 1);
    await addUnderSixteenMember(server, team);
    const visitor = await createTestPlayer(server);

    const page = await visitor.call('getTeamPage', { teamId: team.teamId });

    expect(page).toMatchObject({ memberCount: 2, members: [{ id: team.captain.id }], rosterRefusalReason: null });
  });

  it.for([
    [2, false],
    [3, true],
  ])('with %i members sets canChallenge to %s', async ([memberCount, expected], { server }) => {
    const { teamId } = await createTestTeam(server, memberCount);
    const visitor = await createTestPlayer(server);

    expect((await visitor.call('getTeamPage', { teamId })).canChallenge).toBe(expected);
  });

  it('sets canChallenge to false for a visitor under 16', async ({ server }) => {
    const { teamId } = await createTestTeam(server);
    const visitor = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });

    expect((await visitor.call('getTeamPage', { teamId })).canChallenge).toBe(false);
  });

  it('keeps canChallenge true for a visitor whom the captain has blocked', async ({ server }) => {
    const { captain, teamId } = await createTestTeam(server);
    const visitor = await createTestPlayer(server);

    await captain.call('blockPlayer', { playerId: visitor.id });

    expect((await visitor.call('getTeamPage', { teamId })).canChallenge).toBe(true);
  });
});

describe('listRecruitingTeams', () => {
  it.for([
    [9900, 1],
    [10_100, 0],
  ])('at %i m lists %i teams', async ([distanceMeters, expectedCount], { server }) => {
    await createRecruitingTeam(server, getPositionNorth(distanceMeters));
    const player = await createTestPlayer(server);

    expect((await player.call('listRecruitingTeams', TEST_POSITION)).teams).toHaveLength(expectedCount);
  });

  it('searches around the home court without a position', async ({ server }) => {
    const { court, teamId } = await createRecruitingTeam(server);
    const player = await createTestPlayer(server, { homeCourtId: court.id });

    expect((await player.call('listRecruitingTeams')).teams).toMatchObject([{ id: teamId }]);
  });

  it("omits the viewer's own team", async ({ server }) => {
    const { captain } = await createRecruitingTeam(server);

    expect((await captain.call('listRecruitingTeams', TEST_POSITION)).teams).toEqual([]);
  });

  it('omits a team whose roster is full', async ({ server }) => {
    const { captain, teamId } = await createRecruitingTeam(server);
    const [player, ...invitees] = await createTestPlayers(server, 8);
    for (const { id } of invitees) await captain.call('inviteTeamMember', { teamId, playerId: id });

    expect((await player.call('listRecruitingTeams', TEST_POSITION)).teams).toEqual([]);
  });
});
