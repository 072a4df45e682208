import { DAY_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { it } from '../../test/fixtures';
import { loadDemoData } from './load-demo-data';

async function countRuns(server) {
  return (await server.database.selectFrom('runs').select('id').execute()).length;
}

describe('loadDemoData', () => {
  it('adds nothing on a second run', async ({ server }) => {
    await loadDemoData(server.context);
    const runCount = await countRuns(server);

    await loadDemoData(server.context);

    expect(await countRuns(server)).toBe(runCount);
  });

  it('adds new activity once the old has passed', async ({ server }) => {
    await loadDemoData(server.context);
    const runCount = await countRuns(server);
    server.clock.advanceTime(8 * DAY_MS);

    await loadDemoData(server.context);

    expect(await countRuns(server)).toBeGreaterThan(runCount);
  });
});
