import { createTestCourt, getPositionNorth } from '@streetball/server/test/factories/courts';
import { createTestOffer } from '@streetball/server/test/factories/offers';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { createHostedRun, createTestRun } from '@streetball/server/test/factories/runs';
import { expect, test } from '../support/fixtures';

async function addCourt(page, name) {
  await page.getByRole('button', { name: 'Add court' }).click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('button', { name: 'Save court' }).click();
}

test('acceptance check 2: adding a court to an empty map shows its pin', async ({ server, openApp }) => {
  const page = await openApp(await createTestPlayer(server));
  await expect(page.getByText('No courts here yet')).toBeVisible();

  await addCourt(page, 'Rucker Park');
  await expect(page.getByRole('heading', { name: 'RUCKER PARK' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Rucker Park, court' })).toBeVisible();
});

test('acceptance check 2: a similar name 30 m away shows "Already listed"', async ({ server, openApp }) => {
  const player = await createTestPlayer(server);
  await createTestCourt(player, { name: 'Rucker Park', ...getPositionNorth(30) });
  const page = await openApp(player);

  await addCourt(page, 'rucker park courts');

  await expect(page.getByText('Already listed')).toBeVisible();
});

test('a new run appears on the map of another player', async ({ server, openApp }) => {
  const host = await createTestPlayer(server);
  const court = await createTestCourt(host);
  const page = await openApp(await createTestPlayer(server));
  await expect(page.getByRole('button', { name: 'Riverside Park, court' })).toBeVisible();

  await createTestRun(host, court.id);

  await expect(page.getByRole('button', { name: 'Riverside Park, run today, 3:00 PM' })).toBeVisible();
});

test('one tap from launch joins a nearby run', async ({ server, openApp }) => {
  await createHostedRun(server);
  const page = await openApp(await createTestPlayer(server));

  await page.getByRole('button', { name: 'Join run at Riverside Park' }).click();

  await expect(page.getByText('You’re in')).toBeVisible();
});

test('the nearby list keeps its height after a visit to another screen', async ({ server, openApp }) => {
  await createHostedRun(server);
  const page = await openApp(await createTestPlayer(server));
  await page.getByRole('button', { name: 'Host a run' }).click();

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('button', { name: 'Join run at Riverside Park' })).toBeInViewport({ ratio: 1 });
});

test('panning the map loads the courts around its new centre', async ({ server, openApp }) => {
  const player = await createTestPlayer(server);
  await createTestCourt(player, { name: 'Far North', ...getPositionNorth(11_500) });
  const page = await openApp(player);
  await expect(page.getByText('No courts here yet')).toBeVisible();

  await page.mouse.move(100, 190);
  await page.mouse.down();
  await page.mouse.move(100, 500, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByText('Far North')).toBeAttached();
});

test('a court found by search becomes the home court', async ({ server, openApp }) => {
  const player = await createTestPlayer(server);
  await createTestCourt(player, { name: 'Plaza Bolívar', ...getPositionNorth(50_000) });
  const page = await openApp(player);
  await page.getByRole('button', { name: 'Search courts' }).click();
  await page.getByLabel('Court name').fill('boliv');
  await page.getByRole('button', { name: 'Plaza Bolívar' }).click();

  await page.getByRole('button', { name: 'Set as home court' }).click();

  await expect(page.getByRole('button', { name: 'Your home court' })).toBeVisible();
});

test('a new offer appears on the map of another player', async ({ server, openApp }) => {
  const poster = await createTestPlayer(server);
  const court = await createTestCourt(poster);
  const page = await openApp(await createTestPlayer(server));
  await expect(page.getByRole('button', { name: 'Riverside Park, court' })).toBeVisible();

  await createTestOffer(poster, court.id);

  await expect(page.getByRole('button', { name: 'Riverside Park, ranked, 1 offer' })).toBeVisible();
});
