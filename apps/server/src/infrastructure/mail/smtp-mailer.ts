import nodemailer from 'nodemailer';
import type { Mailer } from './mailer';

export interface SmtpSettings {
  url: string;
  from: string;
}

// nodemailer's defaults of 30 to 600 s exceed the app's request timeout of 10 s.
const SMTP_TIMEOUT_MS = 4000;

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = nodemailer.createTransport({
    url,
    requireTLS: true,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, ...content }) {
      await transport.sendMail({ from, to: { name: '', address: to }, ...content });
    },
  };
}
