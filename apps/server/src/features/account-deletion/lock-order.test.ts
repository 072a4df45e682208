import { describe, expect } from 'vitest';
import { connectToDatabase, lockTable } from '../../../test/database-client';
import { createHostedRun } from '../../../test/factories/runs';
import { createTeamOf } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';

describe('deleteAccount', () => {
  it('holds no team lock while it waits for runs, because a block locks runs before teams', async ({ server }) => {
    const { host } = await createHostedRun(server);
    await createTeamOf([host]);
    const client = await connectToDatabase(server.config.databaseUrl);
    const { waitForBlockedQuery, releaseLock } = await lockTable(server.config.databaseUrl, 'run_series');

    const deletion = host.call('deleteAccount');
    await waitForBlockedQuery();
    const unlockedTeams = await client.query('select id from teams for no key update skip locked');
    await releaseLock();
    await deletion;

    expect(unlockedTeams.rowCount).toBe(1);
  });
});
