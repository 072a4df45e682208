import { MINUTE_MS } from '@streetball/core/rules/durations';
import { SIGN_IN_CODE_LIFETIME_MS } from '@streetball/core/rules/sign-in';
import type { MailMessage } from '../../infrastructure/mail/mailer';

export type CodePurpose = 'signIn' | 'deleteAccount';

const INSTRUCTIONS: Record<CodePurpose, string> = {
  signIn: 'Enter this code in the app to sign in.',
  deleteAccount: 'Enter this code on the deletion page to permanently delete your Streetball account.',
};

/** The message contains no text from a user. */
export function buildCodeEmail(to: string, code: string, purpose: CodePurpose): MailMessage {
  const instruction = INSTRUCTIONS[purpose];
  const footer = `It works once, for ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes. If you didn’t ask for it, ignore this email.`;
  return {
    to,
    subject: `${code} is your Streetball code`,
    text: `${instruction}\n\n${code}\n\n${footer}\n`,
    html: `<!doctype html>
<html lang="en">
  <body style="margin:0;padding:24px;background:#F6F5F1;color:#131417;font-family:Helvetica,Arial,sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
      <tr>
        <td style="padding:24px;background:#FF6B1F;border-radius:18px 18px 0 0;color:#140A03;font-size:24px;font-weight:800">STREETBALL</td>
      </tr>
      <tr>
        <td style="padding:24px;background:#FFFFFF;border-radius:0 0 18px 18px">
          <p style="margin:0;font-size:16px;line-height:24px">${instruction}</p>
          <p style="margin:20px 0;font-size:44px;font-weight:800;letter-spacing:8px">${code}</p>
          <p style="margin:0;font-size:13px;line-height:20px;color:#5C616B">${footer}</p>
        </td>
      </tr>
    </table>
  </body>
</html>`,
  };
}
