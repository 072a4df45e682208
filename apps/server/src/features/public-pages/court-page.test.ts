import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import { createHostedRun } from '../../../test/factories/runs';
import { fetchPage } from '../../../test/fetch-page';
import { it } from '../../../test/fixtures';

describe('GET /courts/:id', () => {
  it('describes the court in its link preview', async ({ server }) => {
    const { host, court } = await createHostedRun(server);
    await host.call('updateCourt', { courtId: court.id, hasLights: true, surface: 'asphalt' });

    const page = await fetchPage(server, `/courts/${court.id}`);

    expect(page.getMetaContent('og:description')).toBe('Outdoor · 2 hoops · Lights · Asphalt · 1 run coming up');
  });

  it('links to an upcoming run', async ({ server }) => {
    const { court, runId } = await createHostedRun(server);

    const page = await fetchPage(server, `/courts/${court.id}`);

    expect(page.links).toContain(`/runs/${runId}`);
  });

  it('omits a cancelled run', async ({ server }) => {
    const { host, court, runId } = await createHostedRun(server);
    await host.call('cancelRun', { runId });

    const page = await fetchPage(server, `/courts/${court.id}`);

    expect(page.text).toContain('Nothing is posted yet');
  });

  it('responds with 404 for a hidden court', async ({ server }) => {
    const { court } = await createHostedRun(server);
    await server.database.updateTable('courts').set({ hiddenAt: server.clock.getNow() }).execute();

    expect((await fetchPage(server, `/courts/${court.id}`)).status).toBe(404);
  });

  it('opens the replacement of a merged court', async ({ server }) => {
    const { host, court } = await createHostedRun(server);
    const replacement = await createTestCourt(host, { name: 'The Cage' });
    await server.database
      .updateTable('courts')
      .set({ hiddenAt: server.clock.getNow(), mergedIntoId: replacement.id })
      .where('id', '=', court.id)
      .execute();

    const page = await fetchPage(server, `/courts/${court.id}`);

    expect(page.links).toContain(`streetball://courts/${replacement.id}`);
  });
});
