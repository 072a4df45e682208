import { randomUUID } from 'node:crypto';
import type { PushMessage, PushReceipt, PushSender, PushTicket } from '../src/infrastructure/push/push-sender';

/** Records each message and reports it as delivered. Failures are tested against ExpoPushMock. */
export class InMemoryPushSender implements PushSender {
  readonly messages: PushMessage[] = [];

  async sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    this.messages.push(...messages);
    return messages.map(() => ({ status: 'accepted', ticketId: randomUUID() }));
  }

  async fetchReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>> {
    return new Map(ticketIds.map((ticketId) => [ticketId, { status: 'delivered' }]));
  }
}
