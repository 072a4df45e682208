import type { NotificationTarget } from '@streetball/core/contract/notifications';

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: NotificationTarget;
  /** Android shows nothing on a channel that the app has not created. */
  channelId: string;
  badgeCount: number;
  /** The push service discards the message if the device is unreachable until then. */
  expiresAt: Date | null;
}

/**
 * - `unregistered`: the token is no longer valid.
 * - `retryable`: the same message can succeed later.
 * - `rejected`: the same message would fail again.
 */
export interface PushFailure {
  status: 'unregistered' | 'retryable' | 'rejected';
  /** Safe to log: it contains no token and no message text. */
  errorCode: string;
}

export type PushTicket = { status: 'accepted'; ticketId: string } | PushFailure;

export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushSender {
  /** Resolves to one ticket per message, in the order of `messages`. A failed request gives failed tickets. */
  sendMessages: (messages: PushMessage[]) => Promise<PushTicket[]>;
  /** Resolves to the receipts by ticket id. A receipt that is not ready is absent. */
  fetchReceipts: (ticketIds: string[]) => Promise<Map<string, PushReceipt>>;
}
