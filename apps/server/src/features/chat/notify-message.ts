import { MINUTE_MS } from '@streetball/core/rules/durations';
import * as v from 'valibot';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { JobDefinition } from '../../infrastructure/jobs/job';
import { isBlockedBetween } from '../blocks/block-queries';
import { createNotifications, markNotificationsRead } from '../notifications/create-notifications';
import { getMessage } from './message-queries';

/** An open thread marks a message as read within this time, which cancels its notification. */
export const NOTIFICATION_DELAY_SECONDS = 3;

/** After the first unread message, later ones cause no notification for this time, or until the member reads. */
export const BURST_DURATION_MS = 10 * MINUTE_MS;

const PREVIEW_MAX_LENGTH = 140;

const TITLE_SUFFIXES = { dm: '', team: ' · Team chat', match: ' · Match chat' };

const payloadSchema = v.object({ messageId: v.string(), recipientId: v.string() });

type Payload = v.InferOutput<typeof payloadSchema>;

export const messageNotificationJob: JobDefinition<Payload> = {
  name: 'notifyMessage',
  payloadSchema,
  maxAttemptCount: 5,
};

export function getChatCollapseKey(channelId: string): string {
  return `chat:${channelId}`;
}

function createPreview(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  return codePoints.slice(0, PREVIEW_MAX_LENGTH).join('') + (codePoints.length > PREVIEW_MAX_LENGTH ? '…' : '');
}

/** Notifies a recipient of the first message of a burst, unless it has been read or removed since. */
export function notifyMessage(context: ServerContext, { messageId, recipientId }: Payload): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const { channelId, sequenceNumber, sender, text, isRemoved } = await getMessage(database, messageId);
    // The lock orders this job with markChannelRead, so that no notification stays unread for a read message.
    const unreadChannel = await database
      .selectFrom('channelMembers')
      .innerJoin('channels', 'channels.id', 'channelMembers.channelId')
      .select('channels.kind')
      .where('channelId', '=', channelId)
      .where('userId', '=', recipientId)
      .where('lastReadSequenceNumber', '<', sequenceNumber)
      .forNoKeyUpdate('channelMembers')
      .executeTakeFirst();
    if (!unreadChannel || !sender || isRemoved || (await isBlockedBetween(database, recipientId, sender.id))) return;

    const collapseKey = getChatCollapseKey(channelId);
    // An unread notification of an earlier burst would absorb this one, and no push would be sent.
    await markNotificationsRead(transaction, recipientId, collapseKey);
    await createNotifications(transaction, {
      recipientIds: [recipientId],
      category: 'messages',
      target: { type: 'chat', id: channelId },
      title: sender.displayName + TITLE_SUFFIXES[unreadChannel.kind],
      body: createPreview(text),
      actorId: sender.id,
      collapseKey,
    });
  });
}
