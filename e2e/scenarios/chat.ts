import { expect } from '@playwright/test';
import { createTestMessage } from '@streetball/server/test/factories/chat';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { randomUUID } from 'node:crypto';
import { disconnectThread, getComposer, sendChatMessage } from '../support/chat';
import type { Scenario, ScenarioContext } from '../support/scenario';

const THREAD_ROUTE = 'chats/[channelId]';

async function openThread({ openApp, signInAs }: ScenarioContext, isMatchingChannel) {
  const player = await signInAs('JayRock');
  const { channels } = await player.call('listChannels');
  return openApp(player, { path: `/chats/${channels.find(isMatchingChannel).id}` });
}

function openDirectThread(context: ScenarioContext, name: string) {
  return openThread(context, ({ kind, counterpart }) => kind === 'dm' && counterpart.name === name);
}

async function blockPlayer({ signInAs }: ScenarioContext, blockerName, blockedName) {
  await (await signInAs(blockerName)).call('blockPlayer', { playerId: (await signInAs(blockedName)).id });
}

function openTeamThread(context: ScenarioContext) {
  return openThread(context, ({ kind, lastMessage }) => kind === 'team' && lastMessage?.kind === 'text');
}

async function sendRefusedMessage(context: ScenarioContext) {
  await blockPlayer(context, 'Lefty', 'JayRock');
  const page = await openDirectThread(context, 'Lefty');
  await sendChatMessage(page, 'Are you coming tonight?');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  return page;
}

export const scenarios: Scenario[] = [
  {
    name: 'list',
    route: 'chats',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: '/chats' }),
  },
  {
    name: 'new-message',
    route: 'chats',
    async open({ openApp, signInAs }) {
      const page = await openApp(await signInAs('JayRock'), { path: '/chats' });
      await page.getByRole('button', { name: 'New message' }).click();
      await expect(page.getByText('From your recent runs')).toBeVisible();
      return page;
    },
  },
  {
    name: 'match-empty',
    route: THREAD_ROUTE,
    open: (context) => openThread(context, ({ kind, lastMessage }) => kind === 'match' && lastMessage === null),
  },
  {
    name: 'match-offline',
    route: THREAD_ROUTE,
    async open(context) {
      const page = await openThread(
        context,
        ({ kind, lastMessage }) => kind === 'match' && lastMessage?.kind === 'text',
      );
      await expect(page.getByText(/^\d+ vs \d+$/)).toBeVisible();
      await disconnectThread(page);
      await sendChatMessage(page, 'On the train, there in 20');
      return page;
    },
  },
  { name: 'team', route: THREAD_ROUTE, open: openTeamThread },
  { name: 'direct', route: THREAD_ROUTE, open: (context) => openDirectThread(context, 'MikaB') },
  {
    name: 'options',
    route: THREAD_ROUTE,
    async open(context) {
      const page = await openDirectThread(context, 'MikaB');
      await page.getByRole('button', { name: 'Chat options' }).click();
      await expect(page.getByRole('button', { name: 'Block MikaB' })).toBeVisible();
      return page;
    },
  },
  {
    name: 'message-actions',
    route: THREAD_ROUTE,
    async open(context) {
      const page = await openDirectThread(context, 'MikaB');
      await page.getByRole('button', { name: /Post an offer/ }).hover();
      await page.mouse.down();
      await expect(page.getByRole('button', { name: 'Report message' })).toBeVisible();
      return page;
    },
  },
  { name: 'refused', route: THREAD_ROUTE, open: sendRefusedMessage },
  {
    name: 'list-with-refused-message',
    route: 'chats',
    async open(context) {
      const page = await sendRefusedMessage(context);
      await page.goto('/chats');
      await expect(page.getByText('1 message not sent')).toBeVisible();
      return page;
    },
  },
  {
    name: 'team-with-blocked-player',
    route: THREAD_ROUTE,
    async open(context) {
      await blockPlayer(context, 'JayRock', 'Priya');
      return openTeamThread(context);
    },
  },
  {
    name: 'deleted-player',
    route: THREAD_ROUTE,
    async open({ server, openApp, signInAs }) {
      const [viewer, sender] = [await signInAs('JayRock'), await createTestPlayer(server)];
      const { channelId } = await sender.call('openDirectChannel', { playerId: viewer.id });
      await createTestMessage(server, sender, channelId, 'Last run before I move');
      await createTestMessage(server, viewer, channelId, 'Good luck out there');
      await sender.call('deleteAccount');
      return openApp(viewer, { path: `/chats/${channelId}` });
    },
  },
  {
    name: 'blocked',
    route: THREAD_ROUTE,
    async open(context) {
      await blockPlayer(context, 'JayRock', 'Coach Lou');
      return openDirectThread(context, 'Coach Lou');
    },
  },
  {
    name: 'new-too-long',
    route: THREAD_ROUTE,
    async open({ openApp, signInAs }) {
      const player = await signInAs('JayRock');
      const { channelId } = await player.call('openDirectChannel', { playerId: (await signInAs('Old Man Winter')).id });
      const page = await openApp(player, { path: `/chats/${channelId}` });
      await getComposer(page).fill('Ball is life. '.repeat(145));
      return page;
    },
  },
  {
    name: 'empty-list',
    route: 'chats',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('Ref Rae'), { path: '/chats' }),
  },
  {
    name: 'not-allowed',
    route: THREAD_ROUTE,
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: `/chats/${randomUUID()}` }),
  },
];
