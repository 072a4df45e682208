import { createTestPlayer } from '@streetball/server/test/factories/players';
import { expect, test } from '../support/fixtures';

test('the preview scales each text by the font scale, up to its own limit', async ({ server, openApp }) => {
  const page = await openApp(await createTestPlayer(server), { path: '/teams', device: { fontScale: 2 } });

  // The button's 16 points scale fully, and the title's 36 points by at most 1.3.
  await expect(page.getByText('Create team', { exact: true })).toHaveCSS('font-size', '32px');
  await expect(page.getByRole('heading', { name: 'TEAMS', exact: true })).toHaveCSS('font-size', '46.8px');
});
