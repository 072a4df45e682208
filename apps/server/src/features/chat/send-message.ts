import { ApiError } from '@streetball/core/contract/api-error';
import { messageTextSchema, type Message, type MessageDraft } from '@streetball/core/contract/chat';
import { MESSAGE_RATE_LIMIT } from '@streetball/core/rules/chat';
import { SECOND_MS } from '@streetball/core/rules/durations';
import * as v from 'valibot';
import type { ServerContext } from '../../infrastructure/context';
import { isConstraintViolation } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import { parseInput } from '../../infrastructure/http/parse-input';
import { maskSlurs } from '../../infrastructure/profanity';
import { createMessagePublication } from '../../infrastructure/realtime/publication';
import type { Viewer } from '../../infrastructure/session';
import { createDirectMessageRefusal } from './direct-message-rules';
import { insertMessage, type InsertResult } from './insert-message';
import { createNotMemberError } from './membership';
import { getMessage } from './message-queries';
import { publishMessage } from './publish-message';

const contentSchema = v.object({ text: messageTextSchema });

function createRefusal(result: InsertResult, senderId: string, channelId: string, now: Date): ApiError {
  if (result.senderName === null) return createNotMemberError(channelId, senderId);
  // A refusal that waiting cannot end takes precedence over the rate limit.
  if (result.isDirectMessageRefused || !result.rateLimitStartedAt) return createDirectMessageRefusal(senderId);
  const { maxCount, windowMs } = MESSAGE_RATE_LIMIT;
  const remainingMs = result.rateLimitStartedAt.getTime() + windowMs - now.getTime();
  return new ApiError('rate_limited', `sendMessage is limited to ${maxCount} per ${windowMs / SECOND_MS} s`, {
    retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS),
  });
}

/** A concurrent resend committed first. The failed statement has consumed no sequence number. */
function ignoreConcurrentResend(error: unknown): null {
  if (isConstraintViolation(error, 'messages_pkey')) return null;
  throw error;
}

/** The first attempt may have committed without being published, so a resend publishes the original again. */
function republishMessage(context: ServerContext, sender: Viewer, { id, channelId }: MessageDraft): Promise<Message> {
  return runTransaction(context, async (transaction) => {
    const message = await getMessage(transaction.database, id);
    if (message.sender?.id !== sender.id || message.channelId !== channelId) {
      throw new ApiError('id_conflict', `id ${id} belongs to another message`);
    }
    await publishMessage(transaction, id);
    return message;
  });
}

export async function sendMessage(context: ServerContext, sender: Viewer, draft: MessageDraft): Promise<Message> {
  const { id, channelId } = draft;
  const text = maskSlurs(parseInput(contentSchema, draft).text);
  const now = context.clock.getNow();
  const createdAt = now.toISOString();

  const result = await insertMessage(context.statementBatcher, sender, { id, channelId, text }, createdAt).catch(
    ignoreConcurrentResend,
  );
  if (result === null || result.isDuplicate) return republishMessage(context, sender, draft);
  const { sequenceNumber, senderName, memberIds } = result;
  if (sequenceNumber === null || senderName === null) throw createRefusal(result, sender.id, channelId, now);

  const message: Message = {
    id,
    channelId,
    sequenceNumber,
    kind: 'text',
    sender: { id: sender.id, displayName: senderName },
    text,
    isRemoved: false,
    createdAt,
  };
  await context.eventPublisher.publish([createMessagePublication(memberIds, message)]);
  return message;
}
