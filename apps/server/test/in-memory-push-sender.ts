import type { PushMessage, PushSender } from '../src/infrastructure/push/push-sender';

export class InMemoryPushSender implements PushSender {
  readonly messages: PushMessage[] = [];

  async sendMessages(messages: PushMessage[]) {
    this.messages.push(...messages);
  }
}
