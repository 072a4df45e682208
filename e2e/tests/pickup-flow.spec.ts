import { createTestCourt } from '@streetball/server/test/factories/courts';
import { createTestPlayer } from '@streetball/server/test/factories/players';
import { createHostedRun } from '@streetball/server/test/factories/runs';
import { expect, test } from '../support/fixtures';
import { completeProfileSetup, signInWithCode } from '../support/sign-in';

const JOIN_BUTTON = { name: 'Join run', exact: true };

test('acceptance check 3: Join is disabled for skill 2 in a run limited to 3–4', async ({ server, openApp }) => {
  const { runId } = await createHostedRun(server, { skillMin: 3, skillMax: 4 });

  const page = await openApp(await createTestPlayer(server, { skillLevel: 2 }), { path: `/runs/${runId}` });

  await expect(page.getByRole('button', JOIN_BUTTON)).toBeDisabled();
});

for (const isHostPlaying of [true, false]) {
  const firstJoiner = isHostPlaying ? 'the host' : 'another player';
  test(`acceptance check 4: a second join fills a run that ${firstJoiner} joined, live`, async ({
    server,
    openApp,
  }) => {
    const { host, runId } = await createHostedRun(server, { playerCap: 2, isHostPlaying });
    if (!isHostPlaying) await (await createTestPlayer(server)).call('joinRun', { runId });
    const viewerPage = await openApp(host, { path: `/runs/${runId}` });
    await expect(viewerPage.getByText('1 of 2 in')).toBeVisible();
    const joinerPage = await openApp(await createTestPlayer(server), { path: `/runs/${runId}` });

    await joinerPage.getByRole('button', JOIN_BUTTON).click();

    // The specification's limit. Polling takes 60 s, so only a realtime event can meet it.
    await expect(viewerPage.getByText('Full', { exact: true })).toBeVisible({ timeout: 5000 });
  });
}

test('a host posts a run at the home court', async ({ server, openApp }) => {
  const court = await createTestCourt(await createTestPlayer(server));
  const page = await openApp(await createTestPlayer(server, { homeCourtId: court.id }), { path: '/runs/new' });
  await page.getByLabel('Note (optional)').fill('Bring a light shirt');

  await page.getByRole('button', { name: 'Post run' }).click();

  await expect(page.getByText('1 of 10 in')).toBeVisible();
});

test('a shared link takes a new user through sign-up into the run', async ({ server, openApp }) => {
  const { runId } = await createHostedRun(server);
  const page = await openApp(null, { path: `/runs/${runId}` });

  await signInWithCode(page, server, 'new@example.com');
  await completeProfileSetup(page, 'Skywalker', '2001-05-17');

  await expect(page.getByRole('button', JOIN_BUTTON)).toBeEnabled();
});
