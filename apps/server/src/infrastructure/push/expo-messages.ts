import { SECOND_MS } from '@streetball/core/rules/durations';
import type { ExpoPushErrorReceipt, ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import type { PushFailure, PushMessage, PushReceipt, PushTicket } from './push-sender';

// A code point takes at most 6 bytes of JSON, so the text uses at most 2,400 of the 4,096 bytes that Expo allows.
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 300;

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

export function buildExpoMessage(message: PushMessage): ExpoPushMessage {
  return {
    to: message.to,
    title: truncateText(message.title, MAX_TITLE_LENGTH),
    body: truncateText(message.body, MAX_BODY_LENGTH),
    data: message.data,
    channelId: message.channelId,
    badge: message.badgeCount,
    sound: 'default',
    // Android holds a message of normal priority while the device sleeps.
    priority: 'high',
    ...(message.expiresAt && { expiration: Math.floor(message.expiresAt.getTime() / SECOND_MS) }),
  };
}

/** `message` is not used, because it quotes the token. */
function mapExpoError({ details }: ExpoPushErrorReceipt): PushFailure {
  const errorCode = details?.error ?? 'Unknown';
  if (errorCode === 'DeviceNotRegistered') return { status: 'unregistered', errorCode };
  if (errorCode === 'MessageRateExceeded') return { status: 'retryable', errorCode };
  return { status: 'rejected', errorCode };
}

export function mapExpoTicket(ticket: ExpoPushTicket): PushTicket {
  return ticket.status === 'ok' ? { status: 'accepted', ticketId: ticket.id } : mapExpoError(ticket);
}

export function mapExpoReceipt(receipt: ExpoPushReceipt): PushReceipt {
  return receipt.status === 'ok' ? { status: 'delivered' } : mapExpoError(receipt);
}
