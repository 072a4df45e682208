import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestPlayer } from '../../../test/factories/players';
import { createFullRun, createHostedRun } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';

function postAnnouncement(host, runId, overrides = {}) {
  return host.call('postRunAnnouncement', { runId, id: randomUUID(), text: 'Far court today', ...overrides });
}

describe('postRunAnnouncement', () => {
  it('notifies a joined player once when it is retried', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);
    const id = randomUUID();
    await postAnnouncement(host, runId, { id });

    await postAnnouncement(host, runId, { id });

    expect(await listTestNotifications(player)).toMatchObject([{ body: 'Far court today' }]);
  });

  it('does not notify a joined player who has blocked the host', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);
    await player.call('blockPlayer', { playerId: host.id });

    await postAnnouncement(host, runId);

    expect(await listTestNotifications(player)).toEqual([]);
  });

  it('shows a joined player the newest first', async ({ server }) => {
    const { host, runId, player } = await createFullRun(server);
    await postAnnouncement(host, runId, { text: 'First' });
    server.clock.advanceTime(MINUTE_MS);

    await postAnnouncement(host, runId, { text: 'Second' });

    expect((await player.call('getRun', { runId })).announcements).toMatchObject([
      { text: 'Second' },
      { text: 'First' },
    ]);
  });

  it('is hidden from a player outside the run', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    const viewer = await createTestPlayer(server);

    await postAnnouncement(host, runId);

    expect((await viewer.call('getRun', { runId })).announcements).toEqual([]);
  });

  it('masks a slur', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);

    expect((await postAnnouncement(host, runId, { text: 'No retards' })).announcements).toMatchObject([
      { text: 'No *******' },
    ]);
  });

  it('refuses text of whitespace only', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);

    await expect(postAnnouncement(host, runId, { text: ' \n ' })).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('refuses the 21st announcement of a run', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    await Promise.all(Array.from({ length: 20 }, () => postAnnouncement(host, runId)));

    await expect(postAnnouncement(host, runId)).rejects.toMatchObject({ code: 'too_many_announcements' });
  });
});
