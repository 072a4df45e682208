import { randomUUID } from 'node:crypto';
import type { PushMessage, PushReceipt, PushSender, PushTicket } from '../src/infrastructure/push/push-sender';

/** Prints each message and reports it as delivered. */
export class LoggingPushSender implements PushSender {
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    for (const { to, title, body } of messages) console.log(`Push to ${to}: ${title}: ${body}`);
    return Promise.resolve(messages.map(() => ({ status: 'accepted', ticketId: randomUUID() })));
  }

  fetchReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>> {
    return Promise.resolve(new Map(ticketIds.map((ticketId) => [ticketId, { status: 'delivered' }])));
  }
}
