import { parseApiError } from '@streetball/core/contract/api-error';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { createChannel } from '../../src/features/chat/channels';
import { sendMessage } from '../../src/features/chat/send-message';
import { runTransaction } from '../../src/infrastructure/database/transaction';
import type { TestServer } from '../test-server';
import type { TestSocket } from '../test-socket';
import { createTestPlayer, createTestPlayers, type TestPlayer } from './players';

/** An empty direct channel that `sender` has opened. */
export async function createDirectChannel(server: TestServer, senderOverrides = {}, recipientOverrides = {}) {
  const sender = await createTestPlayer(server, senderOverrides);
  const recipient = await createTestPlayer(server, recipientOverrides);
  const { channelId } = await sender.call('openDirectChannel', { playerId: recipient.id });
  return { sender, recipient, channelId };
}

/** The empty channel of a team named Glass Cleaners. The roster is left out, because chat does not read it. */
export async function createTeamChannel(server: TestServer, memberCount = 3) {
  const members = await createTestPlayers(server, memberCount);
  const teamId = randomUUID();
  const channelId = await runTransaction(server.context, async (transaction) => {
    const id = await createChannel(transaction, {
      kind: 'team',
      refId: teamId,
      memberIds: members.map(({ id }) => id),
    });
    await transaction.database
      .insertInto('teams')
      .values({
        id: teamId,
        name: 'Glass Cleaners',
        captainId: members[0].id,
        channelId: id,
        createdAt: transaction.now,
      })
      .execute();
    return id;
  });
  return { members, teamId, channelId };
}

/** Sends on the WebSocket. Resolves to the accepted message, and a refusal rejects with an ApiError. */
export async function sendMessageFrame(socket: TestSocket, channelId: string, text: string, id = randomUUID()) {
  socket.sendFrame({ type: 'sendMessage', id, channelId, text });
  const reply = await socket.waitForFrame({ id }, socket.frames.length);
  if (reply.type === 'messageRefused') throw parseApiError(reply.error, 0);
  return reply.message;
}

/** Stores a message without a socket, as the starting state of a test. */
export function createTestMessage(server: TestServer, sender: TestPlayer, channelId: string, text = 'Run it back?') {
  return sendMessage(server.context, sender.viewer, { id: randomUUID(), channelId, text });
}

/** The texts are "Message 1" to "Message <count>". */
export async function createTestMessages(server: TestServer, sender: TestPlayer, channelId: string, count: number) {
  for (let number = 1; number <= count; number++) {
    await createTestMessage(server, sender, channelId, `Message ${number}`);
  }
}

export async function listThreadTexts(player: TestPlayer, channelId: string) {
  const { messages } = await player.call('getThread', { channelId });
  return messages.map((message) => message.text);
}

/** Runs the delayed notification jobs now, and the push jobs that they enqueue. */
export async function runMessageNotificationJobs(server: TestServer) {
  await sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    from graphile_worker.jobs where task_identifier = 'notifyMessage'
  `.execute(server.database);
  await server.runJobs();
}
