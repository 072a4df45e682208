import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestPlayer, createTestPlayers, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { callCreateTeam, createTestTeam } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';

describe('createTeam', () => {
  it('starts with the captain as the only member and a rating of 1000', async ({ server }) => {
    const { captain, teamId } = await createTestTeam(server, 1);

    const page = await captain.call('getTeamPage', { teamId });

    expect(page).toMatchObject({ rating: 1000, isCaptain: true, members: [{ id: captain.id, isCaptain: true }] });
  });

  it('notifies each invitee', async ({ server }) => {
    const captain = await createTestPlayer(server, { displayName: 'JayRock' });
    const invitee = await createTestPlayer(server);

    await callCreateTeam(captain, { inviteeIds: [invitee.id] });

    expect(await listTestNotifications(invitee)).toMatchObject([
      { title: 'Glass Cleaners', body: 'JayRock invited you to join the team' },
    ]);
  });

  it('refuses an invitee under 16 when the captain is an adult', async ({ server }) => {
    const captain = await createTestPlayer(server);
    const underSixteenPlayer = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });

    const result = callCreateTeam(captain, { inviteeIds: [underSixteenPlayer.id] });

    await expect(result).rejects.toMatchObject({
      code: 'player_unavailable',
      details: { playerId: underSixteenPlayer.id },
    });
  });

  it('creates one team and one chat for concurrent retries', async ({ server }) => {
    const captain = await createTestPlayer(server);
    const id = randomUUID();

    await Promise.all([callCreateTeam(captain, { id }), callCreateTeam(captain, { id })]);

    expect((await captain.call('listChannels')).channels).toHaveLength(1);
  });

  it("refuses the id of another captain's team", async ({ server }) => {
    const { teamId } = await createTestTeam(server, 1);
    const player = await createTestPlayer(server);

    await expect(callCreateTeam(player, { id: teamId })).rejects.toMatchObject({ code: 'id_conflict' });
  });

  it('refuses the id of a player', async ({ server }) => {
    const [captain, player] = await createTestPlayers(server, 2);

    await expect(callCreateTeam(captain, { id: player.id })).rejects.toMatchObject({ code: 'id_conflict' });
  });

  it('normalises whitespace in the name', async ({ server }) => {
    const team = await callCreateTeam(await createTestPlayer(server), { name: '  No   Fouls ' });

    expect(team.name).toBe('No Fouls');
  });

  it.for([
    ['A', 'invalid_input'],
    ['A'.repeat(25), 'invalid_input'],
    ['!!!', 'invalid_input'],
    ['Fuck Squad', 'name_not_allowed'],
  ])('refuses the name %s with %s', async ([name, code], { server }) => {
    await expect(callCreateTeam(await createTestPlayer(server), { name })).rejects.toMatchObject({ code });
  });

  it('refuses a recruiting team without a home court', async ({ server }) => {
    const captain = await createTestPlayer(server);

    await expect(callCreateTeam(captain, { isRecruiting: true })).rejects.toMatchObject({
      code: 'team_court_required',
    });
  });

  it('refuses a 21st team', async ({ server }) => {
    const captain = await createTestPlayer(server);
    for (let index = 0; index < 20; index++) await callCreateTeam(captain);

    await expect(callCreateTeam(captain)).rejects.toMatchObject({ code: 'team_limit_reached' });
  });
});

describe('updateTeam', () => {
  const details = { name: 'No Fouls', homeCourtId: null, isRecruiting: false };

  it('renames the team', async ({ server }) => {
    const { captain, teamId } = await createTestTeam(server, 1);

    await captain.call('updateTeam', { teamId, ...details });

    expect((await captain.call('getTeamPage', { teamId })).name).toBe('No Fouls');
  });

  it('refuses a profane name', async ({ server }) => {
    const { captain, teamId } = await createTestTeam(server, 1);

    const result = captain.call('updateTeam', { teamId, ...details, name: 'Fuck Squad' });

    await expect(result).rejects.toMatchObject({ code: 'name_not_allowed' });
  });

  it('refuses a member who is not the captain', async ({ server }) => {
    const { members, teamId } = await createTestTeam(server, 2);

    await expect(members[1].call('updateTeam', { teamId, ...details })).rejects.toMatchObject({ code: 'forbidden' });
  });
});
