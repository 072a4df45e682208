import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import { insertTestMatch, TEST_MATCH_START, TEST_SCORE as score } from '../../../test/factories/matches';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestTeam } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';
import { createQueryContext } from '../../infrastructure/context';
import { listMyMatches } from './match-lists';

/** Team A has four members, and its captain is not in the lineup. Team B has three. */
async function createTeamMatch(server) {
  const teamA = await createTestTeam(server, 4, { name: 'Riverside Kings' });
  const teamB = await createTestTeam(server, 3, { name: 'Glass Cleaners' });
  const court = await createTestCourt(teamA.captain);
  const sides = [
    { competitorId: teamA.teamId, playerIds: getIds(teamA.members.slice(1)) },
    { competitorId: teamB.teamId, playerIds: getIds(teamB.members) },
  ];
  const matchId = await insertTestMatch(server, '3v3', sides, court.id, TEST_MATCH_START);
  return { teamA, teamB, matchId, courtId: court.id, playerA: teamA.members[3] };
}

async function createConfirmedTeamMatch(server) {
  const setup = await createTeamMatch(server);
  server.clock.setTime(TEST_MATCH_START);
  for (const { captain } of [setup.teamA, setup.teamB])
    await captain.call('confirmScore', { matchId: setup.matchId, score });
  return setup;
}

function getIds(players) {
  return players.map((player) => player.id).sort();
}

describe('a 3v3 result', () => {
  it('changes only the team ratings', async ({ server }) => {
    const { playerA } = await createConfirmedTeamMatch(server);

    expect(await playerA.call('getLeaderboard', { format: '3v3' })).toMatchObject({
      entries: [
        { name: 'Riverside Kings', rating: 1021 },
        { name: 'Glass Cleaners', rating: 979 },
      ],
      viewerEntries: [{ name: 'Riverside Kings', rank: 1 }],
    });
    expect((await playerA.call('getLeaderboard', { format: '1v1' })).entries).toEqual([]);
  });

  it('gives court points only to the winning lineup', async ({ server }) => {
    const { teamA, playerA, courtId } = await createConfirmedTeamMatch(server);

    const { standings } = await playerA.call('getCourtLeaderboard', { courtId });

    expect(standings.map((standing) => standing.points)).toEqual([3, 3, 3, 0, 0, 0]);
    expect(getIds(standings.slice(0, 3).map((standing) => standing.player))).toEqual(getIds(teamA.members.slice(1)));
  });

  it('cannot be submitted by a player who is not the captain', async ({ server }) => {
    const { playerA, matchId } = await createTeamMatch(server);
    server.clock.setTime(TEST_MATCH_START);

    await expect(playerA.call('confirmScore', { matchId, score })).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('cannot be submitted by a former captain', async ({ server }) => {
    const { teamA, playerA, matchId } = await createTeamMatch(server);
    server.clock.setTime(TEST_MATCH_START);
    await teamA.captain.call('transferCaptaincy', { teamId: teamA.teamId, playerId: playerA.id });

    await expect(teamA.captain.call('confirmScore', { matchId, score })).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('is asked of a captain who is not in the lineup', async ({ server }) => {
    const { teamA } = await createTeamMatch(server);
    server.clock.setTime(TEST_MATCH_START);

    const matches = await listMyMatches(createQueryContext(server.context), teamA.captain.viewer);

    expect(matches).toMatchObject([{ viewerSide: 'a', requiredAction: 'enter_score' }]);
  });
});

describe('a lineup', () => {
  it('notifies the named players', async ({ server }) => {
    const { playerA } = await createTeamMatch(server);

    expect((await listTestNotifications(playerA))[0]).toMatchObject({ title: 'You’re playing for Riverside Kings' });
  });

  it('is replaced by the captain', async ({ server }) => {
    const { teamA, matchId } = await createTeamMatch(server);
    const playerIds = getIds(teamA.members.slice(0, 3));

    const match = await teamA.captain.call('setMatchLineup', { matchId, playerIds });

    expect(getIds(match.sides.a.players)).toEqual(playerIds);
  });

  it('takes a replaced player out of the match chat', async ({ server }) => {
    const { teamA, playerA, matchId } = await createTeamMatch(server);

    const { channelId } = await teamA.captain.call('setMatchLineup', { matchId, playerIds: teamA.lineup.playerIds });

    const { channels } = await playerA.call('listChannels');
    expect(channels.map((channel) => channel.id)).not.toContain(channelId);
  });

  it('refuses a player who is not on the roster', async ({ server }) => {
    const { teamA, teamB, matchId } = await createTeamMatch(server);

    const change = teamA.captain.call('setMatchLineup', { matchId, playerIds: teamB.lineup.playerIds });

    await expect(change).rejects.toMatchObject({ code: 'lineup_not_on_roster' });
  });

  it('refuses a new member who plays for the other side', async ({ server }) => {
    const { teamA, teamB, matchId } = await createTeamMatch(server);
    // joinTeam refuses this membership, so only a race between two joins can produce it.
    const membership = {
      teamId: teamA.teamId,
      userId: teamB.members[1].id,
      status: 'active',
      joinedAt: TEST_MATCH_START,
    };
    await server.database.insertInto('teamMembers').values(membership).execute();
    const playerIds = getIds([...teamA.members.slice(0, 2), teamB.members[1]]);

    await expect(teamA.captain.call('setMatchLineup', { matchId, playerIds })).rejects.toMatchObject({
      code: 'rosters_overlap',
    });
  });

  it('asks the captain for a replacement when a player withdraws', async ({ server }) => {
    const { teamA, playerA, matchId } = await createTeamMatch(server);

    await playerA.call('withdrawFromMatchLineup', { matchId });

    expect(await teamA.captain.call('getMatch', { matchId })).toMatchObject({
      requiredAction: 'complete_lineup',
      sides: { a: { players: { length: 2 } } },
    });
  });

  it.for(['setMatchLineup', 'withdrawFromMatchLineup'])('refuses %s from the start', async (route, { server }) => {
    const { teamB, matchId } = await createTeamMatch(server);
    server.clock.setTime(TEST_MATCH_START);

    await expect(teamB.captain.call(route, { matchId, playerIds: teamB.lineup.playerIds })).rejects.toMatchObject({
      code: 'match_started',
    });
  });
});

describe('a departure from a team', () => {
  it('removes the player from an unstarted lineup', async ({ server }) => {
    const { teamA, playerA, matchId } = await createTeamMatch(server);

    await playerA.call('leaveTeam', { teamId: teamA.teamId });

    const match = await teamA.captain.call('getMatch', { matchId });
    expect(getIds(match.sides.a.players)).toEqual(getIds(teamA.members.slice(1, 3)));
  });

  it.for([
    ['before the start voids', '2027-01-10T19:59:59Z', { status: 'void', voidReason: 'side_unavailable' }],
    [
      'after the start keeps',
      '2027-01-10T20:00:00Z',
      { status: 'scheduled', sides: { b: { players: { length: 3 } } } },
    ],
  ])('%s the match of a team of three', async ([, time, expected], { server }) => {
    const { teamB, playerA, matchId } = await createTeamMatch(server);
    server.clock.setTime(time);

    await teamB.members[2].call('leaveTeam', { teamId: teamB.teamId });

    expect(await playerA.call('getMatch', { matchId })).toMatchObject(expected);
  });

  it('by its last member removes the team from the leaderboard', async ({ server }) => {
    const { teamB, playerA } = await createConfirmedTeamMatch(server);

    for (const member of teamB.members) await member.call('leaveTeam', { teamId: teamB.teamId });

    expect((await playerA.call('getLeaderboard', { format: '3v3' })).entries).toMatchObject([
      { name: 'Riverside Kings' },
    ]);
  });
});
