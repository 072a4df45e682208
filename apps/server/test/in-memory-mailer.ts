import type { Mailer, MailMessage } from '../src/infrastructure/mail/mailer';

export class InMemoryMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  async sendMail(message: MailMessage) {
    this.messages.push(message);
  }

  getLatestCode(email: string) {
    return this.messages.findLast((message) => message.to === email)?.text.match(/\d{6}/)[0];
  }
}
