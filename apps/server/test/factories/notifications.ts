import { randomUUID } from 'node:crypto';
import { createNotifications } from '../../src/features/notifications/create-notifications';
import { runTransaction } from '../../src/infrastructure/database/transaction';
import type { TestServer } from '../test-server';
import type { TestPlayer } from './players';

export const TEST_TARGET = { type: 'run', id: '5d0c7a52-6f0e-4a4e-9d55-3d1f3f6b8a01' } as const;

/** Gives the session of `player` a push token, and returns it. */
export async function registerTestDevice(player: TestPlayer, pushToken = `ExponentPushToken[${randomUUID()}]`) {
  await player.call('registerPushToken', { pushToken });
  return pushToken;
}

/** The first page of the inbox, newest first. */
export async function listTestNotifications(player: TestPlayer) {
  return (await player.call('listNotifications')).notifications;
}

export function createTestNotification(server: TestServer, recipients: { id: string }[], overrides = {}) {
  return runTransaction(server.context, (transaction) =>
    createNotifications(transaction, {
      recipientIds: recipients.map((recipient) => recipient.id),
      category: 'myRuns',
      target: TEST_TARGET,
      title: 'Run cancelled',
      body: 'Riverside Park, Sun 3:00 PM',
      ...overrides,
    }),
  );
}
