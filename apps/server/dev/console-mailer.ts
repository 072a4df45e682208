import type { Mailer, MailMessage } from '../src/infrastructure/mail/mailer';

export class ConsoleMailer implements Mailer {
  sendMail({ to, subject }: MailMessage): Promise<void> {
    console.log(`Email to ${to}: ${subject}`);
    return Promise.resolve();
  }
}
