import { describe, expect } from 'vitest';
import { createHostedRun, listNotificationTitles } from '../../test/factories/runs';
import { it } from '../../test/fixtures';
import { FEATURES } from './features';
import { sendRunReminders } from './runs/send-run-reminders';

const ONE_HOUR_BEFORE_RUN_START = '2027-01-10T19:00:00Z';

/** Formatting the start time of this run throws, because its court has an unknown time zone. */
async function createFailingRun(server) {
  const hostedRun = await createHostedRun(server);
  await server.database
    .updateTable('courts')
    .set({ timeZone: 'Unknown/Zone', lat: 0 })
    .where('id', '=', hostedRun.court.id)
    .execute();
  return hostedRun;
}

describe('a scheduled task with a row that fails', () => {
  it('processes the remaining rows', async ({ server }) => {
    await createFailingRun(server);
    const { host } = await createHostedRun(server);
    server.clock.setTime(ONE_HOUR_BEFORE_RUN_START);

    await sendRunReminders(server.context);

    expect(await listNotificationTitles(host)).toEqual(['Your run starts within the hour']);
  });

  it('logs the id of that row', async ({ server }) => {
    const { runId } = await createFailingRun(server);
    server.clock.setTime(ONE_HOUR_BEFORE_RUN_START);

    await sendRunReminders(server.context);

    expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ level: 50, rowId: runId }),
    );
  });
});

describe('the names of jobs and scheduled tasks', () => {
  it('are unique, because the worker finds a handler by its name', () => {
    const names = FEATURES.flatMap(({ jobs = [], scheduledTasks = [] }) =>
      [...jobs, ...scheduledTasks].map(({ name }) => name),
    );

    expect(names).toEqual([...new Set(names)]);
  });
});
