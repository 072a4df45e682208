export const authErrorTexts = {
  code_incorrect: 'That code isn’t right',
  code_expired: 'That code has expired. Send a new one.',
  code_locked: 'Too many tries for this code. Send a new one.',
  sign_in_locked: 'Too many wrong codes. Try again later.',
  mail_unavailable: 'We couldn’t send the email. Try again in a minute.',
  account_suspended: 'This account is suspended. Contact us to appeal.',
};
