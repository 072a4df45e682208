import { describe, expect, vi } from 'vitest';
import { getWrongCode, requestTestCode, TEST_EMAIL } from '../../../test/factories/auth';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { sendCode } from './send-code';

function submitCode(server, code: string, email = TEST_EMAIL) {
  return server.anonymous.call('signIn', { email, code });
}

async function submitWrongCodes(server, code: string, count: number) {
  const results = await Promise.allSettled(Array.from({ length: count }, () => submitCode(server, getWrongCode(code))));
  return results.map((result) => result.reason.code).sort();
}

describe('requestSignInCode', () => {
  it('puts the same six digits in the subject, the text and the HTML', async ({ server }) => {
    const code = await requestTestCode(server);

    const containsCode = expect.stringContaining(code);
    expect(server.mailer.messages).toEqual([
      { to: TEST_EMAIL, subject: containsCode, text: containsCode, html: containsCode },
    ]);
  });

  it('stores neither the code nor the email', async ({ server }) => {
    const code = await requestTestCode(server);

    const rows = await server.database.selectFrom('signInCodes').selectAll().execute();
    const counters = await server.database.selectFrom('rateLimits').select('key').execute();

    expect(rows).toHaveLength(1);
    expect(JSON.stringify([rows, counters])).not.toMatch(new RegExp(`${code}|${TEST_EMAIL}`));
  });

  it('returns the same response for an existing and an unknown account', async ({ server }) => {
    const { email } = await createTestPlayer(server);

    const existingResponse = await server.anonymous.call('requestSignInCode', { email });

    expect(await server.anonymous.call('requestSignInCode', { email: TEST_EMAIL })).toEqual(existingResponse);
  });

  it.for(['jay', 'jay@example', 'jay@example.com, kim@example.com', 'jay@example.com\r\nBcc: kim@example.com'])(
    'refuses the email %j',
    async (email, { server }) => {
      await expect(requestTestCode(server, email)).rejects.toMatchObject({ code: 'invalid_input' });
    },
  );

  it('reports a failure of the mail server', async ({ server }) => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('Connection timeout'));

    await expect(requestTestCode(server)).rejects.toMatchObject({ code: 'mail_unavailable' });
  });
});

describe('signIn', () => {
  it('returns no profile for a new email', async ({ server }) => {
    expect(await submitCode(server, await requestTestCode(server))).toMatchObject({ profile: null });
  });

  it('finds the account whatever the case and the surrounding spaces of the email', async ({ server }) => {
    const player = await createTestPlayer(server, { email: TEST_EMAIL });
    await server.anonymous.call('requestSignInCode', { email: ' Jay@Example.com' });

    const { profile } = await submitCode(server, server.mailer.getLatestCode(TEST_EMAIL), 'JAY@EXAMPLE.COM ');

    expect(profile.id).toBe(player.id);
  });

  it('accepts a code that is typed with a space', async ({ server }) => {
    const code = await requestTestCode(server);

    expect(await submitCode(server, `${code.slice(0, 3)} ${code.slice(3)}`)).toHaveProperty('token');
  });

  it('accepts a code once among concurrent attempts', async ({ server }) => {
    const code = await requestTestCode(server);

    const results = await Promise.allSettled([submitCode(server, code), submitCode(server, code)]);

    expect(results.map((result) => result.reason?.code ?? 'accepted').sort()).toEqual(['accepted', 'code_expired']);
  });

  it.for([
    [599_999, 'accepted'],
    [600_000, 'code_expired'],
  ])('after %i ms, a code is %s', async ([ageMs, expectedOutcome], { server }) => {
    const code = await requestTestCode(server);
    server.clock.advanceTime(ageMs);

    const [result] = await Promise.allSettled([submitCode(server, code)]);

    expect(result.reason?.code ?? 'accepted').toBe(expectedOutcome);
  });

  it('refuses a code that a resend has replaced', async ({ server }) => {
    const firstCode = await requestTestCode(server);
    while ((await requestTestCode(server)) === firstCode);

    await expect(submitCode(server, firstCode)).rejects.toMatchObject({ code: 'code_incorrect' });
  });

  it('refuses the code of another email', async ({ server }) => {
    const code = await requestTestCode(server);

    await expect(submitCode(server, code, 'kim@example.com')).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('refuses a code that was sent for account deletion', async ({ server }) => {
    await sendCode(server.context, { email: TEST_EMAIL, ipAddress: '127.0.0.1' }, 'deleteAccount');

    await expect(submitCode(server, server.mailer.getLatestCode(TEST_EMAIL))).rejects.toMatchObject({
      code: 'code_incorrect',
    });
  });

  it('refuses a wrong code with the same error for an existing and an unknown account', async ({ server }) => {
    const { email } = await createTestPlayer(server);
    const errors = [];

    for (const address of [email, TEST_EMAIL]) {
      const wrongCode = getWrongCode(await requestTestCode(server, address));
      errors.push(await submitCode(server, wrongCode, address).catch((error) => error.toBody()));
    }

    const expectedError = {
      code: 'code_incorrect',
      message: 'code does not match',
      details: { remainingAttemptCount: 4 },
    };
    expect(errors).toEqual([expectedError, expectedError]);
  });

  it('accepts the correct code as the fifth attempt', async ({ server }) => {
    const code = await requestTestCode(server);
    await submitWrongCodes(server, code, 4);

    expect(await submitCode(server, code)).toHaveProperty('token');
  });

  it('refuses the correct code as the sixth attempt', async ({ server }) => {
    const code = await requestTestCode(server);
    await submitWrongCodes(server, code, 5);

    await expect(submitCode(server, code)).rejects.toMatchObject({ code: 'code_locked' });
  });

  it('counts each of ten concurrent attempts', async ({ server }) => {
    const errorCodes = await submitWrongCodes(server, await requestTestCode(server), 10);

    expect(errorCodes).toEqual([...Array(4).fill('code_incorrect'), ...Array(6).fill('code_locked')]);
  });

  it('accepts a new code after the previous one was locked', async ({ server }) => {
    await submitWrongCodes(server, await requestTestCode(server), 5);

    expect(await submitCode(server, await requestTestCode(server))).toHaveProperty('token');
  });

  it('refuses a suspended account', async ({ server }) => {
    await createTestPlayer(server, { email: TEST_EMAIL });
    await server.database.updateTable('users').set({ suspendedAt: new Date() }).execute();

    await expect(submitCode(server, await requestTestCode(server))).rejects.toMatchObject({
      code: 'account_suspended',
    });
  });
});
