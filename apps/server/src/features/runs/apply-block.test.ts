import { describe, expect } from 'vitest';
import { createTestPlayer } from '../../../test/factories/players';
import {
  createFullRun,
  createHostedRun,
  createWaitlistedPlayer,
  listNotificationTitles,
  TEST_RUN_START,
} from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';
import { createAccountChange } from '../../infrastructure/realtime/publication';

const BLOCK_DIRECTIONS = ['host blocks guest', 'guest blocks host'];

function createBlock(direction, host, guest) {
  const [blocker, blocked] = direction === 'host blocks guest' ? [host, guest] : [guest, host];
  return blocker.call('blockPlayer', { playerId: blocked.id });
}

describe('blocks in runs', () => {
  it("remove the blocked player from the blocker's future run", async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);

    await host.call('blockPlayer', { playerId: player.id });

    expect((await host.call('getRun', { runId })).players).toMatchObject([{ id: host.id }]);
  });

  it('do not notify the blocked player', async ({ server }) => {
    const { host, player } = await createFullRun(server);

    await host.call('blockPlayer', { playerId: player.id });

    expect(await listNotificationTitles(player)).toEqual([]);
  });

  it.for(BLOCK_DIRECTIONS)(
    'send the blocked player no event when the %s and no run changes',
    async (direction, { server }) => {
      const { host } = await createHostedRun(server);
      const guest = await createTestPlayer(server);
      const blocked = direction === 'host blocks guest' ? guest : host;
      const socket = await connectSocket(server, blocked);

      await createBlock(direction, host, guest);

      // Events arrive in order, so an event of the block would precede this marker.
      await server.context.eventPublisher.publish([createAccountChange([blocked.id], 'account:teams')]);
      await socket.waitForFrame({ topic: 'account:teams' });
      expect(socket.frames).not.toContainEqual({ type: 'changed', topic: 'account:runs' });
    },
  );

  it('promote a waitlisted player into the freed capacity', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);
    const waitlisted = await createWaitlistedPlayer(server, runId);

    await host.call('blockPlayer', { playerId: player.id });

    expect(await waitlisted.call('getRun', { runId })).toMatchObject({ isJoined: true });
  });

  it('leave the blocked player in a live run', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);
    server.clock.setTime(TEST_RUN_START);

    await host.call('blockPlayer', { playerId: player.id });

    expect(await player.call('getRun', { runId })).toMatchObject({ isJoined: true });
  });

  it("leave the blocker in the blocked player's run", async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);

    await player.call('blockPlayer', { playerId: host.id });

    expect((await player.call('listMyRuns')).runs).toMatchObject([{ id: runId, isJoined: true }]);
  });

  it('leave the blocked player out when a join races the block', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    const guest = await createTestPlayer(server);

    await Promise.allSettled([guest.call('joinRun', { runId }), host.call('blockPlayer', { playerId: guest.id })]);

    expect(await host.call('getRun', { runId })).toMatchObject({ playerCount: 1 });
  });

  it.for(BLOCK_DIRECTIONS)('refuse a join with the code of a removal when the %s', async (direction, { server }) => {
    const { host, runId } = await createHostedRun(server);
    const guest = await createTestPlayer(server);
    await createBlock(direction, host, guest);

    await expect(guest.call('joinRun', { runId })).rejects.toMatchObject({ code: 'join_not_allowed' });
  });

  it.for(BLOCK_DIRECTIONS)('refuse a waitlist entry when the %s', async (direction, { server }) => {
    const { host, runId } = await createFullRun(server);
    const guest = await createTestPlayer(server);
    await createBlock(direction, host, guest);

    await expect(guest.call('joinRunWaitlist', { runId })).rejects.toMatchObject({ code: 'join_not_allowed' });
  });

  it.for(BLOCK_DIRECTIONS)('delete a waitlist entry when the %s', async (direction, { server }) => {
    const { host, runId } = await createFullRun(server);
    const guest = await createWaitlistedPlayer(server, runId);

    await createBlock(direction, host, guest);

    expect(await host.call('getRun', { runId })).toMatchObject({ waitlistLength: 0 });
  });

  it.for(['host', 'player'])(
    "decline an invitation when the invitee blocks the run's %s",
    async (blockedRole, { server }) => {
      const fullRun = await createFullRun(server);
      const { runId, player } = fullRun;
      const invitee = await createTestPlayer(server);
      await player.call('inviteRunPlayer', { runId, playerId: invitee.id });

      await invitee.call('blockPlayer', { playerId: fullRun[blockedRole].id });

      expect(await invitee.call('getRun', { runId })).toMatchObject({ isInvited: false });
    },
  );

  it.for(BLOCK_DIRECTIONS)('hide the run on the court page when the %s', async (direction, { server }) => {
    const { host, court } = await createHostedRun(server);
    const guest = await createTestPlayer(server);

    await createBlock(direction, host, guest);

    expect((await guest.call('getCourtPage', { courtId: court.id })).runs).toEqual([]);
  });
});
