import { createDirectChannel, createTestMessage, listThreadTexts } from '@streetball/server/test/factories/chat';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { disconnectThread, getComposer, sendChatMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { signInWithCode } from '../support/sign-in';

const FIVE_TEXTS = ['One', 'Two', 'Three', 'Four', 'Five'];

async function queueOfflineMessages(server, openApp, texts) {
  const channel = await createDirectChannel(server);
  const page = await openApp(channel.sender, { path: `/chats/${channel.channelId}` });
  await disconnectThread(page);
  for (const text of texts) await sendChatMessage(page, text);
  return { ...channel, page, listTexts: () => listThreadTexts(channel.recipient, channel.channelId) };
}

/** Reloads the page with a socket that drops each server frame for which `shouldDropFrame` is true. */
async function dropServerFrames(page, shouldDropFrame) {
  await expect(getComposer(page)).toBeVisible();
  await page.routeWebSocket(/realtime/, (socket) => {
    socket.connectToServer().onMessage((text) => shouldDropFrame(JSON.parse(text), socket) || socket.send(text));
  });
  await page.reload();
}

test('five offline messages arrive once each and in order', async ({ server, openApp }) => {
  const { page, listTexts } = await queueOfflineMessages(server, openApp, FIVE_TEXTS);

  await page.context().setOffline(false);

  await expect.poll(listTexts).toEqual(FIVE_TEXTS);
});

test('five offline messages arrive once each and in order after a restart', async ({ server, openApp }) => {
  const { page, listTexts } = await queueOfflineMessages(server, openApp, FIVE_TEXTS);
  const context = page.context();
  await page.close();
  await context.setOffline(false);
  expect(await listTexts()).toEqual([]);

  await (await context.newPage()).goto('/');

  await expect.poll(listTexts).toEqual(FIVE_TEXTS);
});

test('a lost acknowledgement and a resend leave one copy', async ({ server, openApp }) => {
  const { sender, recipient, channelId } = await createDirectChannel(server);
  const page = await openApp(sender, { path: `/chats/${channelId}` });
  let acknowledgementCount = 0;
  await dropServerFrames(page, (frame, socket) => {
    const isFirstAcknowledgement = frame.type === 'messageAccepted' && ++acknowledgementCount === 1;
    if (isFirstAcknowledgement) void socket.close({ code: 1011 });
    return isFirstAcknowledgement || frame.type === 'message';
  });

  await sendChatMessage(page, 'Once');

  await expect.poll(() => acknowledgementCount, { timeout: 20_000 }).toBe(2);
  await expect(page.getByText('Once', { exact: true })).toHaveCount(1);
  expect(await listThreadTexts(recipient, channelId)).toEqual(['Once']);
});

test('the outbox survives an expired session', async ({ server, openApp, advanceTime }) => {
  const { page, sender, channelId } = await queueOfflineMessages(server, openApp, ['Still here']);
  await advanceTime(31 * 24 * 3_600_000);
  await page.context().setOffline(false);

  await signInWithCode(page, server, sender.email);

  const listStoredMessages = () =>
    server.database.selectFrom('messages').select('text').where('channelId', '=', channelId).execute();
  await expect.poll(listStoredMessages).toEqual([{ text: 'Still here' }]);
});

test('a second account on the phone finds nothing of the first', async ({ server, openApp }) => {
  const { sender, recipient, channelId } = await createDirectChannel(server);
  await createTestMessage(server, recipient, channelId, 'Cached secret');
  const page = await openApp(sender, { path: `/chats/${channelId}` });
  // Without the authenticated frame the app sends nothing, so its message stays in the outbox.
  let isSocketBlocked = true;
  await dropServerFrames(page, () => isSocketBlocked);
  await sendChatMessage(page, 'Queued secret');
  await getComposer(page).fill('Typed secret');
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Cached secret');
  const listTokenOwners = () =>
    server.database
      .selectFrom('pushTokens')
      .innerJoin('sessions', 'sessions.id', 'sessionId')
      .select('sessions.userId')
      .execute();
  await expect.poll(listTokenOwners).toEqual([{ userId: sender.id }]);
  const secondPlayer = await createTestPlayer(server);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  isSocketBlocked = false;
  await signInWithCode(page, server, secondPlayer.email);
  await page.getByRole('tab', { name: 'Chats' }).click();

  await expect(page.getByText('No chats yet')).toBeVisible();
  await expect.poll(listTokenOwners).toEqual([{ userId: secondPlayer.id }]);
  expect(await readStorage()).not.toMatch(new RegExp(`secret|${sender.id}`));
  expect(await listThreadTexts(recipient, channelId)).toEqual(['Cached secret']);
});
