import {
  createDirectChannel,
  createTestMessage,
  createTestMessages,
  listThreadTexts,
  runMessageNotificationJobs,
} from '@streetball/server/test/factories/chat';
import { listTestNotifications } from '@streetball/server/test/factories/notifications';
import { createTestPlayers } from '@streetball/server/test/factories/players';
import { disconnectThread, getComposer, listTextsFromTop, sendChatMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';

const REFUSAL_TEXT = 'Not sent · You can’t message this player';

test('acceptance check 10: a DM to a player who has blocked the sender is refused', async ({ server, openApp }) => {
  const { sender, recipient, channelId } = await createDirectChannel(server, { displayName: 'DreDay' });
  await createTestMessage(server, sender, channelId, 'Before the block');
  const blockerPage = await openApp(recipient, { path: `/chats/${channelId}` });
  await blockerPage.getByRole('button', { name: 'Chat options' }).click();
  await blockerPage.getByRole('button', { name: 'Block DreDay' }).click();
  await blockerPage.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(blockerPage.getByRole('button', { name: 'Unblock', exact: true })).toBeVisible();
  const senderPage = await openApp(sender, { path: `/chats/${channelId}` });

  await sendChatMessage(senderPage, 'After the block');

  await expect(senderPage.getByText(REFUSAL_TEXT)).toBeVisible();
  expect(await listThreadTexts(recipient, channelId)).toEqual(['Before the block']);
});

test('acceptance check 12: an offline message is pending and delivers on reconnect', async ({ server, openApp }) => {
  const { sender, recipient, channelId } = await createDirectChannel(server);
  const senderPage = await openApp(sender, { path: `/chats/${channelId}` });
  const recipientPage = await openApp(recipient, { path: `/chats/${channelId}` });
  await disconnectThread(senderPage);

  await sendChatMessage(senderPage, 'On the train, there in 20');
  await expect(senderPage.getByText('Pending · sends when you’re back online')).toBeVisible();
  expect(await listThreadTexts(recipient, channelId)).toEqual([]);
  await senderPage.context().setOffline(false);

  await expect(senderPage.getByText('Sent · 1:00 PM')).toBeVisible();
  await expect(recipientPage.getByText('On the train, there in 20', { exact: true })).toBeVisible();
});

test('a player starts a DM from a profile', async ({ server, openApp }) => {
  const [sender, recipient] = await createTestPlayers(server, 2);
  const recipientPage = await openApp(recipient, { path: '/chats' });
  const senderPage = await openApp(sender, { path: `/players/${recipient.id}` });

  await senderPage.getByRole('button', { name: 'Message', exact: true }).click();
  await sendChatMessage(senderPage, 'Run tonight?');

  await expect(recipientPage.getByRole('button', { name: /1 unread, Run tonight\?/ })).toBeVisible();
});

test('a queued message fails visibly when the recipient has since blocked the sender', async ({ server, openApp }) => {
  const { sender, recipient, channelId } = await createDirectChannel(server);
  const page = await openApp(sender, { path: `/chats/${channelId}` });
  await disconnectThread(page);
  await sendChatMessage(page, 'Still on?');
  await recipient.call('blockPlayer', { playerId: sender.id });

  await page.context().setOffline(false);

  await expect(page.getByText(REFUSAL_TEXT)).toBeVisible();
});

test('a recipient who was disconnected catches up', async ({ server, openApp }) => {
  const { sender, recipient, channelId } = await createDirectChannel(server);
  const page = await openApp(recipient, { path: `/chats/${channelId}` });
  await disconnectThread(page);
  await createTestMessages(server, sender, channelId, 3);

  await page.context().setOffline(false);

  await expect
    .poll(() => listTextsFromTop(page.getByText(/^Message \d$/)))
    .toEqual(['Message 1', 'Message 2', 'Message 3']);
});

test('a message in an open thread causes no notification', async ({ server, openApp }) => {
  const { sender, recipient, channelId } = await createDirectChannel(server);
  const page = await openApp(recipient, { path: `/chats/${channelId}` });
  await expect(getComposer(page)).toBeVisible();

  await createTestMessage(server, sender, channelId);
  await expect.poll(async () => (await recipient.call('listChannels')).channels[0].unreadCount).toBe(0);
  await runMessageNotificationJobs(server);

  expect(await listTestNotifications(recipient)).toEqual([]);
});

test('opening a thread clears the tab badge', async ({ server, openApp }) => {
  const { sender, recipient, channelId } = await createDirectChannel(server);
  await createTestMessages(server, sender, channelId, 2);
  const page = await openApp(recipient, { path: '/chats' });
  await expect(page.getByRole('tab', { name: 'Chats, 2 new' })).toBeVisible();

  await page.getByRole('button', { name: /2 unread/ }).click();
  await expect(page.getByRole('button', { name: /: Message 2$/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('scrolling up loads the history to its first message', async ({ server, openApp }) => {
  const { sender, recipient, channelId } = await createDirectChannel(server);
  await createTestMessages(server, sender, channelId, 120);
  const page = await openApp(recipient, { path: `/chats/${channelId}` });
  await expect(page.getByText('Message 120', { exact: true })).toBeInViewport();
  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

test('unsent text survives a restart', async ({ server, openApp }) => {
  const { sender, channelId } = await createDirectChannel(server);
  const page = await openApp(sender, { path: `/chats/${channelId}` });
  await getComposer(page).fill('Half a thought');

  await page.reload();

  await expect(getComposer(page)).toHaveValue('Half a thought');
});
