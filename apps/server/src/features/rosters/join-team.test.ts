import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import { listTestNotifications } from '../../../test/factories/notifications';
import {
  createAcceptedTeamOffer,
  createRequestedTeamOffer,
  createTeamOffer,
  createTestOffer,
} from '../../../test/factories/offers';
import { createTestPlayer, createTestPlayers, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import {
  addTestMember,
  addUnderSixteenMember,
  createRecruitingTeam,
  createTeamOf,
  createTestTeam,
} from '../../../test/factories/teams';
import { createTestTournament } from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';

async function getViewerStatus(player, teamId) {
  return (await player.call('getTeamPage', { teamId })).viewerStatus;
}

describe('invitations', () => {
  it('makes the invitee active on acceptance', async ({ server }) => {
    const team = await createTestTeam(server, 1);
    const player = await createTestPlayer(server);

    await addTestMember(team, player);

    expect(await getViewerStatus(player, team.teamId)).toBe('active');
  });

  it('adds the new member to the team chat', async ({ server }) => {
    const { members } = await createTestTeam(server, 2);

    expect((await members[1].call('listChannels')).channels).toMatchObject([{ kind: 'team' }]);
  });

  it('tells the captain of a declined invitation', async ({ server }) => {
    const { captain, teamId } = await createTestTeam(server, 1);
    const player = await createTestPlayer(server, { displayName: 'DreDay' });
    await captain.call('inviteTeamMember', { teamId, playerId: player.id });

    await player.call('leaveTeam', { teamId });

    expect(await listTestNotifications(captain)).toMatchObject([{ body: 'DreDay declined your invite' }]);
  });

  it('notifies once for a repeated invitation', async ({ server }) => {
    const { captain, teamId } = await createTestTeam(server, 1);
    const player = await createTestPlayer(server);
    await captain.call('inviteTeamMember', { teamId, playerId: player.id });

    await captain.call('inviteTeamMember', { teamId, playerId: player.id });

    expect(await listTestNotifications(player)).toHaveLength(1);
  });

  it('refuses an invitation from a member who is not the captain', async ({ server }) => {
    const { members, teamId } = await createTestTeam(server, 2);
    const { id: playerId } = await createTestPlayer(server);

    await expect(members[1].call('inviteTeamMember', { teamId, playerId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('admits 7 of 10 concurrent invitations, because the limit of 8 includes invitations', async ({ server }) => {
    const { captain, teamId } = await createTestTeam(server, 1);
    const players = await createTestPlayers(server, 10);

    const results = await Promise.allSettled(
      players.map(({ id }) => captain.call('inviteTeamMember', { teamId, playerId: id })),
    );

    expect(results.map((result) => result.reason?.code ?? 'invited').sort()).toEqual([
      ...Array(7).fill('invited'),
      ...Array(3).fill('roster_full'),
    ]);
  });
});

describe('join requests', () => {
  it('waits for the captain', async ({ server }) => {
    const { teamId } = await createRecruitingTeam(server);
    const player = await createTestPlayer(server);

    await player.call('joinTeam', { teamId });

    expect(await getViewerStatus(player, teamId)).toBe('requested');
  });

  it('makes the requester active when the captain accepts', async ({ server }) => {
    const { captain, teamId } = await createRecruitingTeam(server);
    const player = await createTestPlayer(server);
    await player.call('joinTeam', { teamId });

    await captain.call('inviteTeamMember', { teamId, playerId: player.id });

    expect(await getViewerStatus(player, teamId)).toBe('active');
  });

  it('tells the requester when the captain declines', async ({ server }) => {
    const { captain, teamId } = await createRecruitingTeam(server);
    const player = await createTestPlayer(server);
    await player.call('joinTeam', { teamId });

    await captain.call('removeTeamMember', { teamId, playerId: player.id });

    expect(await listTestNotifications(player)).toMatchObject([{ body: 'Your request to join was declined' }]);
  });

  it('refuses a request to a team that is not recruiting', async ({ server }) => {
    const { teamId } = await createTestTeam(server, 1);
    const player = await createTestPlayer(server);

    await expect(player.call('joinTeam', { teamId })).rejects.toMatchObject({ code: 'team_not_recruiting' });
  });

  it('refuses acceptance once invitations have filled the roster', async ({ server }) => {
    const { captain, teamId } = await createRecruitingTeam(server);
    const [requester, ...invitees] = await createTestPlayers(server, 8);
    await requester.call('joinTeam', { teamId });
    for (const { id } of invitees) await captain.call('inviteTeamMember', { teamId, playerId: id });

    const result = captain.call('inviteTeamMember', { teamId, playerId: requester.id });

    await expect(result).rejects.toMatchObject({ code: 'roster_full' });
  });
});

describe('a player under 16', () => {
  const createUnderSixteenPlayer = (server) => createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });

  it('cannot be invited by an adult, who receives the refusal of a block', async ({ server }) => {
    const { captain, teamId } = await createTestTeam(server, 1);
    const underSixteenPlayer = await createUnderSixteenPlayer(server);

    const result = captain.call('inviteTeamMember', { teamId, playerId: underSixteenPlayer.id });

    await expect(result).rejects.toMatchObject({ code: 'player_unavailable' });
  });

  it('can be invited by a captain who is 17', async ({ server }) => {
    const { captain, teamId } = await createTeamOf([await createTestPlayer(server, { birthDate: '2009-06-01' })]);
    const underSixteenPlayer = await createUnderSixteenPlayer(server);

    await captain.call('inviteTeamMember', { teamId, playerId: underSixteenPlayer.id });

    expect(await getViewerStatus(underSixteenPlayer, teamId)).toBe('invited');
  });

  it('joins by request a team that has no ranked activity', async ({ server }) => {
    const team = await createTestTeam(server);

    const underSixteenPlayer = await addUnderSixteenMember(server, team);

    expect(await getViewerStatus(underSixteenPlayer, team.teamId)).toBe('active');
  });

  it('cannot join a team with an open offer', async ({ server }) => {
    const { team } = await createTeamOffer(server);

    await expect(addUnderSixteenMember(server, team)).rejects.toMatchObject({ code: 'team_in_ranked_play' });
  });

  it('cannot join a team with a pending request', async ({ server }) => {
    const { rivalTeam } = await createRequestedTeamOffer(server);

    await expect(addUnderSixteenMember(server, rivalTeam)).rejects.toMatchObject({
      code: 'team_in_ranked_play',
    });
  });

  it('cannot join a team with an open match', async ({ server }) => {
    const { team } = await createAcceptedTeamOffer(server);

    await expect(addUnderSixteenMember(server, team)).rejects.toMatchObject({ code: 'team_in_ranked_play' });
  });

  it('cannot join a team with a tournament entry', async ({ server }) => {
    const team = await createTestTeam(server);
    const court = await createTestCourt(team.captain);
    const tournament = await createTestTournament(team.captain, court.id, { format: '3v3' });
    await team.captain.call('registerEntrant', { tournamentId: tournament.id, entrantId: team.teamId });

    await expect(addUnderSixteenMember(server, team)).rejects.toMatchObject({ code: 'team_in_ranked_play' });
  });

  it('is refused without the reason when the captain accepts a request after posting an offer', async ({ server }) => {
    const team = await createRecruitingTeam(server);
    const { captain, teamId, court } = team;
    const teammates = await createTestPlayers(server, 2);
    for (const teammate of teammates) await addTestMember(team, teammate);
    const underSixteenPlayer = await createUnderSixteenPlayer(server);
    await underSixteenPlayer.call('joinTeam', { teamId });
    await createTestOffer(captain, court.id, {
      lineup: { teamId, playerIds: [captain, ...teammates].map(({ id }) => id) },
    });

    const result = captain.call('inviteTeamMember', { teamId, playerId: underSixteenPlayer.id });

    await expect(result).rejects.toMatchObject({ code: 'player_unavailable' });
  });
});

it("refuses a player of the opposing team while the teams' match is open", async ({ server }) => {
  const { team, rivalTeam } = await createAcceptedTeamOffer(server);

  await expect(addTestMember(team, rivalTeam.members[1])).rejects.toMatchObject({ code: 'rosters_overlap' });
});
