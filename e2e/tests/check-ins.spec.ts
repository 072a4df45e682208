import { createCourtWithViewer } from '@streetball/server/test/factories/check-ins';
import { createTestCourt, getPositionNorth } from '@streetball/server/test/factories/courts';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { expect, test } from '../support/fixtures';

test("a check-in appears on another player's map", async ({ server, openApp }) => {
  const { viewer, court } = await createCourtWithViewer(server);
  const mapPage = await openApp(viewer);
  await expect(mapPage.getByRole('button', { name: court.name }).first()).toBeVisible();
  const courtPage = await openApp(await createTestPlayer(server), { path: `/courts/${court.id}` });

  await courtPage.getByRole('button', { name: 'Check in' }).click();

  await expect(mapPage.getByRole('button', { name: 'Riverside Park, live, 1 playing' })).toBeVisible();
});

test('a check-in from 1 km away is refused with the reason', async ({ server, openApp }) => {
  const player = await createTestPlayer(server);
  const court = await createTestCourt(player, getPositionNorth(1000));
  const page = await openApp(player, { path: `/courts/${court.id}` });

  await page.getByRole('button', { name: 'Check in' }).click();

  await expect(page.getByText(/You’re (1\.0 km|0\.6 mi) from Riverside Park/)).toBeVisible();
});

test('a check-out empties the court', async ({ server, openApp }) => {
  const { viewer, court } = await createCourtWithViewer(server);
  const page = await openApp(viewer, { path: `/courts/${court.id}` });
  await page.getByRole('button', { name: 'Check in' }).click();

  await page.getByRole('button', { name: 'Check out' }).click();

  await expect(page.getByText('Nobody’s checked in')).toBeVisible();
});
