import { describe, expect } from 'vitest';
import { createTestMessage, sendMessageFrame } from '../../../test/factories/chat';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import { addTestMember, createTeamOf, createTestTeam } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

describe('removeTeamMember', () => {
  async function createRemovedMember(server) {
    const { captain, members, teamId } = await createTestTeam(server);
    const { channelId } = await captain.call('getTeamPage', { teamId });
    const socket = await connectSocket(server, members[1]);
    await captain.call('removeTeamMember', { teamId, playerId: members[1].id });
    return { captain, removedMember: members[1], remainingMember: members[2], channelId, socket };
  }

  it('stops the removed member from reading the team chat', async ({ server }) => {
    const { removedMember, channelId } = await createRemovedMember(server);

    await expect(removedMember.call('getThread', { channelId })).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('stops the removed member from sending on a socket that was already open', async ({ server }) => {
    const { socket, channelId } = await createRemovedMember(server);

    await expect(sendMessageFrame(socket, channelId, 'Still here?')).rejects.toMatchObject({ code: 'forbidden' });
  });

  it("delivers no later team message to the removed member's open socket", async ({ server }) => {
    const { captain, removedMember, channelId, socket } = await createRemovedMember(server);
    const direct = await captain.call('openDirectChannel', { playerId: removedMember.id });

    await createTestMessage(server, captain, channelId, 'Team secret');
    // Events arrive in order, so the later direct message proves that the team message was not sent.
    await createTestMessage(server, captain, direct.channelId, 'Later message');
    await expect.poll(() => JSON.stringify(socket.frames)).toContain('Later message');

    expect(JSON.stringify(socket.frames)).not.toContain('Team secret');
  });

  it('refuses a member who is not the captain', async ({ server }) => {
    const { members, teamId } = await createTestTeam(server);

    const result = members[1].call('removeTeamMember', { teamId, playerId: members[2].id });

    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('leaveTeam', () => {
  it('passes the captaincy to the longest-serving member', async ({ server }) => {
    const team = await createTestTeam(server, 1);
    const earlierMember = await createTestPlayer(server, { displayName: 'Zee' });
    await addTestMember(team, earlierMember);
    server.clock.advanceTime(60_000);
    await addTestMember(team, await createTestPlayer(server, { displayName: 'Ace' }));

    await team.captain.call('leaveTeam', { teamId: team.teamId });

    expect((await earlierMember.call('getTeamPage', { teamId: team.teamId })).isCaptain).toBe(true);
  });

  it('archives the team when its last member leaves', async ({ server }) => {
    const { captain, teamId } = await createTestTeam(server, 1);

    await captain.call('leaveTeam', { teamId });

    expect(await captain.call('getTeamPage', { teamId })).toMatchObject({
      isArchived: true,
      members: [],
      isCaptain: false,
    });
  });

  it('cancels the invitations of an archived team', async ({ server }) => {
    const [captain, invitee] = await createTestPlayers(server, 2);
    const { teamId } = await createTeamOf([captain], { inviteeIds: [invitee.id] });

    await captain.call('leaveTeam', { teamId });

    expect((await invitee.call('listMyTeams')).teams).toEqual([]);
  });

  it('archives the team when every member leaves concurrently', async ({ server }) => {
    const { members, teamId } = await createTestTeam(server, 4);

    await Promise.all(members.map((member) => member.call('leaveTeam', { teamId })));

    expect((await members[0].call('getTeamPage', { teamId })).isArchived).toBe(true);
  });
});

describe('transferCaptaincy', () => {
  it('makes the member the captain', async ({ server }) => {
    const { captain, members, teamId } = await createTestTeam(server, 2);

    await captain.call('transferCaptaincy', { teamId, playerId: members[1].id });

    expect((await members[1].call('getTeamPage', { teamId })).isCaptain).toBe(true);
  });

  it('refuses a player who is only invited', async ({ server }) => {
    const [captain, invitee] = await createTestPlayers(server, 2);
    const { teamId } = await createTeamOf([captain], { inviteeIds: [invitee.id] });

    const result = captain.call('transferCaptaincy', { teamId, playerId: invitee.id });

    await expect(result).rejects.toMatchObject({ code: 'player_unavailable' });
  });

  it('refuses a member who is not the captain', async ({ server }) => {
    const { members, teamId } = await createTestTeam(server, 2);

    const result = members[1].call('transferCaptaincy', { teamId, playerId: members[1].id });

    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  });
});
