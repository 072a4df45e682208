import { describe, expect } from 'vitest';
import {
  createTestNotification,
  listTestNotifications,
  registerTestDevice,
  TEST_TARGET,
} from '../../../test/factories/notifications';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';
import { runTransaction } from '../../infrastructure/database/transaction';
import { createNotifications, markNotificationsRead } from './create-notifications';

describe('createNotifications', () => {
  it('stores a notification for a player without a push token', async ({ server }) => {
    const [player, actor] = await createTestPlayers(server, 2);

    await createTestNotification(server, [player], { actorId: actor.id });

    expect(await listTestNotifications(player)).toMatchObject([
      { title: 'Run cancelled', target: TEST_TARGET, actor: { displayName: actor.displayName }, isRead: false },
    ]);
  });

  it('notifies a repeated recipient once', async ({ server }) => {
    const player = await createTestPlayer(server);

    await createTestNotification(server, [player, player]);

    expect(await listTestNotifications(player)).toHaveLength(1);
  });

  it.for(['suspendedAt', 'deletedAt'])('skips a recipient with %s', async (column, { server }) => {
    const player = await createTestPlayer(server);
    await server.database
      .updateTable('users')
      .set({ [column]: server.clock.getNow() })
      .execute();

    await createTestNotification(server, [player]);

    expect(await server.database.selectFrom('notifications').select('id').execute()).toEqual([]);
  });

  it('updates the badge of a connected recipient', async ({ server }) => {
    const player = await createTestPlayer(server);
    const socket = await connectSocket(server, player);

    await createTestNotification(server, [player]);

    await expect.poll(() => socket.frames).toContainEqual({ type: 'changed', topic: 'account:notifications' });
  });

  it('pushes nothing when the transaction rolls back', async ({ server }) => {
    const player = await createTestPlayer(server);
    await registerTestDevice(player);
    const input = { recipientIds: [player.id], category: 'myRuns', target: TEST_TARGET, title: 'A', body: 'B' };

    const result = runTransaction(server.context, async (transaction) => {
      await createNotifications(transaction, input);
      throw new Error('Rollback');
    });
    await expect(result).rejects.toThrow('Rollback');
    await server.runJobs();

    expect(server.pushSender.messages).toEqual([]);
  });
});

describe('createNotifications with a collapseKey', () => {
  const collapseKey = 'chat:1';

  it('keeps one notification with the latest text', async ({ server }) => {
    const player = await createTestPlayer(server);

    await createTestNotification(server, [player], { collapseKey, body: 'First' });
    await createTestNotification(server, [player], { collapseKey, body: 'Second' });

    expect(await listTestNotifications(player)).toMatchObject([{ body: 'Second', eventCount: 2 }]);
  });

  it('moves the notification to the start of the inbox', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createTestNotification(server, [player], { collapseKey, body: 'First' });
    await createTestNotification(server, [player], { body: 'Unrelated' });

    await createTestNotification(server, [player], { collapseKey, body: 'Second' });

    expect(await listTestNotifications(player)).toMatchObject([{ body: 'Second' }, { body: 'Unrelated' }]);
  });

  it('pushes a concurrent burst once per recipient', async ({ server }) => {
    const players = await createTestPlayers(server, 2);
    const pushTokens = await Promise.all(players.map((player) => registerTestDevice(player)));
    const recipientLists = [players, [...players].reverse(), players, [...players].reverse()];

    await Promise.all(recipientLists.map((recipients) => createTestNotification(server, recipients, { collapseKey })));
    await server.runJobs();

    expect(server.pushSender.messages.map(({ to }) => to).sort()).toEqual(pushTokens.sort());
  });

  it('pushes again after the notification was read', async ({ server }) => {
    const player = await createTestPlayer(server);
    await registerTestDevice(player);
    await createTestNotification(server, [player], { collapseKey, body: 'First' });
    await server.runJobs();
    await runTransaction(server.context, (transaction) => markNotificationsRead(transaction, player.id, collapseKey));

    await createTestNotification(server, [player], { collapseKey, body: 'Second' });
    await server.runJobs();

    expect(server.pushSender.messages).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
  });
});
