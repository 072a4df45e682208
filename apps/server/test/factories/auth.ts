import { createTestClient } from '../test-client';
import type { TestServer } from '../test-server';

export const TEST_EMAIL = 'jay@example.com';

export const SIGN_UP_INPUT = {
  displayName: 'JayRock',
  birthDate: '2000-01-01',
  timeZone: 'America/New_York',
  skillLevel: 3,
  homeCourtId: null,
  hasAcceptedRules: true,
};

export async function requestTestCode(server: TestServer, email = TEST_EMAIL) {
  await server.anonymous.call('requestSignInCode', { email });
  return server.mailer.getLatestCode(email);
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** Signs in through the API. The session of a new email has no profile yet. */
export async function signInWithCode(server: TestServer, email = TEST_EMAIL) {
  const { token } = await server.anonymous.call('signIn', { email, code: await requestTestCode(server, email) });
  return createTestClient(server.url, token);
}
