import { describe, expect } from 'vitest';
import { createTestPlayer, createTestPlayers, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import {
  createFullRun,
  createHostedRun,
  createJoinedPlayer,
  listNotificationTitles,
} from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';

async function createInvitation(server) {
  const { host, runId } = await createHostedRun(server);
  const invitee = await createTestPlayer(server);
  await host.call('inviteRunPlayer', { runId, playerId: invitee.id });
  return { host, runId, invitee };
}

describe('inviteRunPlayer', () => {
  it('notifies the invitee once when it is repeated', async ({ server }) => {
    const { host, runId, invitee } = await createInvitation(server);

    await host.call('inviteRunPlayer', { runId, playerId: invitee.id });

    expect(await listNotificationTitles(invitee)).toEqual([`${host.displayName} invited you to a run`]);
  });

  it('accepts a joined player as the inviter', async ({ server }) => {
    const { runId, player } = await createFullRun(server);
    const invitee = await createTestPlayer(server);

    await player.call('inviteRunPlayer', { runId, playerId: invitee.id });

    expect((await invitee.call('listMyRuns')).runs).toMatchObject([{ id: runId, isInvited: true }]);
  });

  it('refuses an inviter outside the run', async ({ server }) => {
    const { runId } = await createHostedRun(server);
    const [inviter, invitee] = await createTestPlayers(server, 2);

    await expect(inviter.call('inviteRunPlayer', { runId, playerId: invitee.id })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it.for([
    [{ skillLevel: 1 }, 'invitee_skill_out_of_range'],
    [{ birthDate: UNDER_SIXTEEN_BIRTH_DATE }, 'run_invitation_not_allowed'],
  ])("refuses an adult's invitee with %j as %s", async ([overrides, code], { server }) => {
    const { host, runId } = await createHostedRun(server, { skillMin: 3 });
    const invitee = await createTestPlayer(server, overrides);

    await expect(host.call('inviteRunPlayer', { runId, playerId: invitee.id })).rejects.toMatchObject({ code });
  });

  it.for(['host', 'player'])('refuses an invitee who has blocked the %s', async (blockedRole, { server }) => {
    const fullRun = await createFullRun(server);
    const invitee = await createTestPlayer(server);
    await invitee.call('blockPlayer', { playerId: fullRun[blockedRole].id });

    await expect(
      fullRun.player.call('inviteRunPlayer', { runId: fullRun.runId, playerId: invitee.id }),
    ).rejects.toMatchObject({ code: 'run_invitation_not_allowed' });
  });

  it('ends when the invitee joins', async ({ server }) => {
    const { runId, invitee } = await createInvitation(server);

    expect(await invitee.call('joinRun', { runId })).toMatchObject({ isJoined: true, isInvited: false });
  });

  it('does not renew a declined invitation', async ({ server }) => {
    const { host, runId, invitee } = await createInvitation(server);
    await invitee.call('declineRunInvitation', { runId });

    await host.call('inviteRunPlayer', { runId, playerId: invitee.id });

    expect((await invitee.call('listMyRuns')).runs).toEqual([]);
  });
});

describe('invitedPlayerIds', () => {
  it('lists an invitee for a joined player', async ({ server }) => {
    const { runId, invitee } = await createInvitation(server);
    const player = await createJoinedPlayer(server, runId);

    expect((await player.call('getRun', { runId })).invitedPlayerIds).toEqual([invitee.id]);
  });

  it('is empty for a viewer outside the run', async ({ server }) => {
    const { runId, invitee } = await createInvitation(server);

    expect((await invitee.call('getRun', { runId })).invitedPlayerIds).toEqual([]);
  });

  it('omits an under-16 whom another player invited', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    const inviter = await createJoinedPlayer(server, runId, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });
    const invitee = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });

    await inviter.call('inviteRunPlayer', { runId, playerId: invitee.id });

    expect((await host.call('getRun', { runId })).invitedPlayerIds).toEqual([]);
  });
});
