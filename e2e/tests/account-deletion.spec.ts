import { createTestPlayer } from '@streetball/server/test/factories/players';
import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';

const PATH = '/settings/delete-account';

test('deleting the account returns to sign-in and leaves nothing of it on the phone', async ({ server, openApp }) => {
  const player = await createTestPlayer(server);
  const page = await openApp(player, { path: PATH });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete forever' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByLabel('Email', { exact: true })).toHaveValue('');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(player.email);
});

test('the export is shared as a JSON file', async ({ server, openApp }) => {
  const player = await createTestPlayer(server);
  const page = await openApp(player, { path: PATH });
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export my data' }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(content).profile.email).toBe(player.email);
});

test('the public page deletes an account with an emailed code', async ({ server, page }) => {
  const { email } = await createTestPlayer(server);
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Code')).toBeVisible();

  await page.getByLabel('Code').fill(server.mailer.getLatestCode(email));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
});
