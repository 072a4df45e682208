import { describe, expect } from 'vitest';
import { TEST_POSITION } from '../../../test/factories/courts';
import { createTestPlayer } from '../../../test/factories/players';
import { createRecruitingTeam, createTestTeam } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';

describe.for(['captain', 'player'])('a block by the %s', (blockerRole) => {
  async function createParties(server) {
    const { captain, teamId } = await createRecruitingTeam(server);
    const player = await createTestPlayer(server);
    const [blocker, blocked] = blockerRole === 'captain' ? [captain, player] : [player, captain];
    return { captain, player, teamId, applyBlock: () => blocker.call('blockPlayer', { playerId: blocked.id }) };
  }

  it('refuses an invitation', async ({ server }) => {
    const { captain, player, teamId, applyBlock } = await createParties(server);
    await applyBlock();

    const result = captain.call('inviteTeamMember', { teamId, playerId: player.id });

    await expect(result).rejects.toMatchObject({ code: 'player_unavailable' });
  });

  it('refuses a join request as if the team were not recruiting', async ({ server }) => {
    const { player, teamId, applyBlock } = await createParties(server);
    await applyBlock();

    await expect(player.call('joinTeam', { teamId })).rejects.toMatchObject({ code: 'team_not_recruiting' });
  });

  it('deletes a pending invitation', async ({ server }) => {
    const { captain, player, teamId, applyBlock } = await createParties(server);
    await captain.call('inviteTeamMember', { teamId, playerId: player.id });

    await applyBlock();

    expect((await player.call('listMyTeams')).teams).toEqual([]);
  });

  it('hides the team from the recruiting list', async ({ server }) => {
    const { player, applyBlock } = await createParties(server);

    await applyBlock();

    expect((await player.call('listRecruitingTeams', TEST_POSITION)).teams).toEqual([]);
  });
});

it('refuses an invitee whom the new captain has blocked', async ({ server }) => {
  const { captain, members, teamId } = await createTestTeam(server, 2);
  const invitee = await createTestPlayer(server);
  await captain.call('inviteTeamMember', { teamId, playerId: invitee.id });
  await members[1].call('blockPlayer', { playerId: invitee.id });
  await captain.call('transferCaptaincy', { teamId, playerId: members[1].id });

  await expect(invitee.call('joinTeam', { teamId })).rejects.toMatchObject({ code: 'team_not_recruiting' });
});
