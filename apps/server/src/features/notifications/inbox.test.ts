import { DAY_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { createTestNotification, listTestNotifications, TEST_TARGET } from '../../../test/factories/notifications';
import { createTestPlayer, createTestPlayers, signInTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { runTransaction } from '../../infrastructure/database/transaction';
import { deleteActorNotifications } from './delete-actor-notifications';
import { removeUserFromNotifications } from './remove-user';

async function createNumberedNotifications(server, player, count) {
  for (let number = 1; number <= count; number += 1) {
    await createTestNotification(server, [player], { title: String(number) });
  }
}

describe('listNotifications', () => {
  it('continues after 30 notifications, whatever arrived meanwhile', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createNumberedNotifications(server, player, 32);
    const { nextCursor } = await player.call('listNotifications');
    await createTestNotification(server, [player]);

    const page = await player.call('listNotifications', { cursor: nextCursor });

    expect(page).toMatchObject({ notifications: [{ title: '2' }, { title: '1' }], nextCursor: null });
  });

  it('omits the notifications of other players', async ({ server }) => {
    const [player, otherPlayer] = await createTestPlayers(server, 2);
    await createTestNotification(server, [otherPlayer]);

    expect(await listTestNotifications(player)).toEqual([]);
  });
});

describe('countUnreadNotifications', () => {
  it.for([
    [0, 0],
    [3, 3],
    [101, 100],
  ])('counts %i notifications as %i', async ([count, expectedCount], { server }) => {
    const player = await createTestPlayer(server);
    await createNumberedNotifications(server, player, count);

    expect(await player.call('countUnreadNotifications')).toEqual({ unreadCount: expectedCount });
  });
});

describe('markInboxRead', () => {
  it('leaves a later notification unread', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createNumberedNotifications(server, player, 2);
    const [, older] = await listTestNotifications(player);

    await player.call('markInboxRead', { throughSequenceNumber: older.sequenceNumber });

    expect(await listTestNotifications(player)).toMatchObject([{ isRead: false }, { isRead: true }]);
  });

  it('leaves the notifications of other players unread', async ({ server }) => {
    const [player, otherPlayer] = await createTestPlayers(server, 2);
    await createTestNotification(server, [otherPlayer]);

    await player.call('markInboxRead', { throughSequenceNumber: Number.MAX_SAFE_INTEGER });

    expect(await otherPlayer.call('countUnreadNotifications')).toEqual({ unreadCount: 1 });
  });
});

describe('markTargetRead', () => {
  it('marks only the notifications about the target', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createTestNotification(server, [player], { target: TEST_TARGET });
    await createTestNotification(server, [player], { target: { type: 'none', id: null } });

    await player.call('markTargetRead', TEST_TARGET);

    expect(await listTestNotifications(player)).toMatchObject([{ isRead: false }, { isRead: true }]);
  });

  it("marks the notifications about an offer's requests with the offer", async ({ server }) => {
    const player = await createTestPlayer(server);
    await createTestNotification(server, [player], { target: { type: 'offer_request', id: TEST_TARGET.id } });

    await player.call('markTargetRead', { type: 'offer', id: TEST_TARGET.id });

    expect(await listTestNotifications(player)).toMatchObject([{ isRead: true }]);
  });
});

describe('removeOldNotifications', () => {
  it.for([
    [60 * DAY_MS - 1, 1],
    [60 * DAY_MS, 0],
  ])('after %i ms keeps %i notifications', async ([elapsedMs, expectedCount], { server }) => {
    const { id } = await createTestPlayer(server);
    await createTestNotification(server, [{ id }]);
    server.clock.advanceTime(elapsedMs);

    await server.runScheduledTasks();

    expect(await listTestNotifications(await signInTestPlayer(server, id))).toHaveLength(expectedCount);
  });
});

describe('deleteActorNotifications', () => {
  it('keeps the notifications of the actor about other targets', async ({ server }) => {
    const [player, actor] = await createTestPlayers(server, 2);
    const otherTarget = { type: 'team', id: actor.id };
    await createTestNotification(server, [player], { actorId: actor.id, target: TEST_TARGET });
    await createTestNotification(server, [player], { actorId: actor.id, target: otherTarget });

    await runTransaction(server.context, (transaction) => deleteActorNotifications(transaction, actor.id, TEST_TARGET));

    expect(await listTestNotifications(player)).toMatchObject([{ target: otherTarget }]);
  });
});

describe('removeUserFromNotifications', () => {
  it('deletes the notifications that others have about the user', async ({ server }) => {
    const [player, actor] = await createTestPlayers(server, 2);
    await createTestNotification(server, [player], { title: 'By the actor', actorId: actor.id });
    await createTestNotification(server, [player], { title: 'Unrelated' });

    await runTransaction(server.context, (transaction) => removeUserFromNotifications(transaction, actor.id));

    expect(await listTestNotifications(player)).toMatchObject([{ title: 'Unrelated' }]);
  });

  it('deletes the inbox of the user', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createTestNotification(server, [player]);

    await runTransaction(server.context, (transaction) => removeUserFromNotifications(transaction, player.id));

    expect(await listTestNotifications(player)).toEqual([]);
  });
});
