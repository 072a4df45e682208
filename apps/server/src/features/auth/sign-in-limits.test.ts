import { describe, expect } from 'vitest';
import { getWrongCode, TEST_EMAIL } from '../../../test/factories/auth';
import { it } from '../../../test/fixtures';
import { callFromAddress, startProxiedServer } from '../../../test/forwarded-client';

const CLIENT_ADDRESS = '203.0.113.1';
const OWNER_ADDRESS = '198.51.100.1';

function requestCode(server, ipAddress: string, email = TEST_EMAIL) {
  return callFromAddress(server, ipAddress, 'requestSignInCode', { email });
}

/** Requests a code and submits it. Resolves to the outcome of the submission. */
async function signInFrom(server, ipAddress: string, email = TEST_EMAIL) {
  await requestCode(server, ipAddress, email);
  return callFromAddress(server, ipAddress, 'signIn', { email, code: server.mailer.getLatestCode(email) });
}

/** Submits wrong codes, with a resend before every fifth. */
async function failAttempts(server, ipAddress: string, count: number) {
  for (let index = 0; index < count; index++) {
    if (index % 5 === 0) await requestCode(server, ipAddress);
    const code = getWrongCode(server.mailer.getLatestCode(TEST_EMAIL));
    await callFromAddress(server, ipAddress, 'signIn', { email: TEST_EMAIL, code });
  }
}

/** Resolves to the outcome of an eleventh code request, after one from each of ten addresses. */
async function requestElevenCodes(server, getAddress: (index: number) => string) {
  for (let index = 0; index < 10; index++) await requestCode(server, getAddress(index));
  return requestCode(server, getAddress(10));
}

describe('code failures', () => {
  it.for([
    [14, 'ok'],
    [15, 'sign_in_locked'],
  ])('after %i failures from one address, a resent code gives %s', async ([failureCount, expected], { server }) => {
    await failAttempts(server, CLIENT_ADDRESS, failureCount);

    expect(await signInFrom(server, CLIENT_ADDRESS)).toBe(expected);
  });

  it('from one client do not lock the owner out', async ({ server }) => {
    const proxiedServer = await startProxiedServer(server);
    await failAttempts(proxiedServer, CLIENT_ADDRESS, 120);

    expect(await signInFrom(proxiedServer, OWNER_ADDRESS)).toBe('ok');
  });

  it.for([
    [9, 'ok'],
    [10, 'sign_in_locked'],
  ])('after 90 + %i failures from many addresses, the email gives %s', async ([count, expected], { server }) => {
    const proxiedServer = await startProxiedServer(server);
    for (let index = 0; index < 9; index++) await failAttempts(proxiedServer, `203.0.113.${index}`, 10);
    await failAttempts(proxiedServer, '203.0.113.9', count);

    expect(await signInFrom(proxiedServer, OWNER_ADDRESS)).toBe(expected);
  });

  it('do not include successful sign-ins', async ({ server }) => {
    for (let index = 0; index < 5; index++) await signInFrom(server, CLIENT_ADDRESS);
    await failAttempts(server, CLIENT_ADDRESS, 14);

    expect(await signInFrom(server, CLIENT_ADDRESS)).toBe('ok');
  });
});

describe('code requests', () => {
  it('are limited to ten an hour per email and address', async ({ server }) => {
    expect(await requestElevenCodes(await startProxiedServer(server), () => CLIENT_ADDRESS)).toBe('rate_limited');
  });

  it('send no mail above the limit', async ({ server }) => {
    await requestElevenCodes(await startProxiedServer(server), () => CLIENT_ADDRESS);

    expect(server.mailer.messages).toHaveLength(10);
  });

  it('are counted per forwarded address behind a trusted proxy', async ({ server }) => {
    expect(await requestElevenCodes(await startProxiedServer(server), (index) => `203.0.113.${index}`)).toBe('ok');
  });

  it('ignore X-Forwarded-For by default', async ({ server }) => {
    expect(await requestElevenCodes(server, (index) => `203.0.113.${index}`)).toBe('rate_limited');
  });

  it('ignore the addresses that a client puts before the one that the proxy appends', async ({ server }) => {
    const getHeader = (index) => `198.51.100.${index}, ${CLIENT_ADDRESS}`;

    expect(await requestElevenCodes(await startProxiedServer(server), getHeader)).toBe('rate_limited');
  });

  it('are counted per IPv6 network', async ({ server }) => {
    const getAddress = (index) => `2001:db8:1:2::${index}`;

    expect(await requestElevenCodes(await startProxiedServer(server), getAddress)).toBe('rate_limited');
  });

  it('allow 200 players to sign in from one address', async ({ server }) => {
    const outcomes = new Set();

    for (let index = 0; index < 200; index++) {
      outcomes.add(await signInFrom(server, CLIENT_ADDRESS, `player${index}@example.com`));
    }

    expect([...outcomes]).toEqual(['ok']);
  });
});
