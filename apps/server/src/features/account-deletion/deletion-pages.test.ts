import { DAY_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { findColumnsContaining } from '../../../test/column-search';
import { createTestModerator, performTestAction } from '../../../test/factories/moderation';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';

async function submitForm(server, path, fields) {
  const response = await fetch(server.url + path, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: response.status, html: await response.text() };
}

const requestCode = (server, email) => submitForm(server, '/delete-account', { email });
const submitCode = (server, email, code = server.mailer.getLatestCode(email)) =>
  submitForm(server, '/delete-account/confirmation', { email, code });

describe('the public deletion page', () => {
  it('says what goes and what stays', async ({ server }) => {
    const html = await (await fetch(`${server.url}/delete-account`)).text();

    expect(html).toMatch(/What goes.*Your email.*What stays.*Deleted player/s);
  });

  it('deletes the account with the emailed code, from input as it is typed', async ({ server }) => {
    const player = await createTestPlayer(server);
    await requestCode(server, ` ${player.email.toUpperCase()} `);

    await submitCode(server, player.email, server.mailer.getLatestCode(player.email).replace(/^.../, '$& '));

    await expect(player.call('getProfile')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('deletes a suspended account', async ({ server }) => {
    const player = await createTestPlayer(server);
    await performTestAction(await createTestModerator(server), 'suspendPlayer', { playerId: player.id });
    await requestCode(server, player.email);

    await submitCode(server, player.email);

    expect(await findColumnsContaining(server.database, player.email)).toEqual([]);
  });

  it('erases the email of an unfinished sign-up', async ({ server }) => {
    const email = 'newcomer@example.com';
    await server.anonymous.call('requestSignInCode', { email });
    await server.anonymous.call('signIn', { email, code: server.mailer.getLatestCode(email) });
    await requestCode(server, email);

    await submitCode(server, email);

    expect(await findColumnsContaining(server.database, email)).toEqual([]);
  });

  it('refuses a sign-in code and keeps the account', async ({ server }) => {
    const player = await createTestPlayer(server);
    await server.anonymous.call('requestSignInCode', { email: player.email });

    const page = await submitCode(server, player.email);

    expect(page).toMatchObject({ status: 400, html: expect.stringContaining('That code isn’t right') });
    expect(await player.call('getProfile')).toMatchObject({ email: player.email });
  });

  it('answers a code request alike with and without an account', async ({ server }) => {
    const pageWithoutAccount = await requestCode(server, 'sam@example.com');
    await createTestPlayer(server, { email: 'sam@example.com' });

    expect(await requestCode(server, 'sam@example.com')).toEqual(pageWithoutAccount);
  });

  it('keeps an invalid email in its field, as text', async ({ server }) => {
    const page = await requestCode(server, '"><b>sam');

    expect(page).toMatchObject({ status: 400, html: expect.stringContaining('value="&quot;&gt;&lt;b&gt;sam"') });
  });

  it.for(['/delete-account', '/delete-account/confirmation'])(
    'refuses an empty POST to %s',
    async (path, { server }) => {
      const response = await fetch(server.url + path, { method: 'POST' });

      expect(response.status).toBe(400);
    },
  );
});

describe('the email of an account that was deleted on the page', () => {
  async function deleteOnPage(server, { isSuspended }) {
    const { id, email } = await createTestPlayer(server);
    if (isSuspended) await performTestAction(await createTestModerator(server), 'suspendPlayer', { playerId: id });
    await requestCode(server, email);
    await submitCode(server, email);
    return email;
  }

  async function signIn(server, email) {
    await server.anonymous.call('requestSignInCode', { email });
    return server.anonymous.call('signIn', { email, code: server.mailer.getLatestCode(email) });
  }

  it('can sign up again at once if the account was active', async ({ server }) => {
    const email = await deleteOnPage(server, { isSuspended: false });

    expect(await signIn(server, email)).toMatchObject({ profile: null });
  });

  it('is refused after 89 days if the account was suspended', async ({ server }) => {
    const email = await deleteOnPage(server, { isSuspended: true });
    server.clock.advanceTime(89 * DAY_MS);

    await expect(signIn(server, email)).rejects.toMatchObject({ code: 'account_suspended' });
  });

  it('can sign up again after 90 days if the account was suspended', async ({ server }) => {
    const email = await deleteOnPage(server, { isSuspended: true });
    server.clock.advanceTime(90 * DAY_MS);

    expect(await signIn(server, email)).toMatchObject({ profile: null });
  });

  it('leaves no hash after 90 days', async ({ server }) => {
    await deleteOnPage(server, { isSuspended: true });
    server.clock.advanceTime(90 * DAY_MS);

    await server.runScheduledTasks();

    expect(await server.database.selectFrom('suspendedEmails').selectAll().execute()).toEqual([]);
  });
});
