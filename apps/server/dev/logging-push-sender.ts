import type { PushMessage, PushSender } from '../src/infrastructure/push/push-sender';

export class LoggingPushSender implements PushSender {
  sendMessages(messages: PushMessage[]): Promise<void> {
    for (const { title, body } of messages) console.log(`Push: ${title}: ${body}`);
    return Promise.resolve();
  }
}
