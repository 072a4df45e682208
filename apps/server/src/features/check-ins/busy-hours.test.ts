import { DAY_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { checkInTestPlayer, createCheckedInPlayers, createCourtWithViewer } from '../../../test/factories/check-ins';
import { createTestPlayers } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { createQueryContext } from '../../infrastructure/context';
import { findBusyHours } from './busy-hours';

/** Three players are at the court at 1 PM local time on each of `dayCount` days, from Sunday on. */
async function createCourtWithHistory(server, dayCount) {
  const { court } = await createCourtWithViewer(server);
  const players = await createTestPlayers(server, 3);
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    await Promise.all(players.map((player) => checkInTestPlayer(player, court)));
    await server.runScheduledTasks();
    server.clock.advanceTime(DAY_MS);
  }
  return court;
}

function readHourlyCounts(server) {
  return server.database.selectFrom('courtHourlyCounts').selectAll().execute();
}

describe('busy hours', () => {
  it('are absent after 7 active days', async ({ server }) => {
    const court = await createCourtWithHistory(server, 7);

    expect(await findBusyHours(createQueryContext(server.context), court)).toBeNull();
  });

  it("are in the court's local time after 8 active days", async ({ server }) => {
    const court = await createCourtWithHistory(server, 8);

    const [sunday] = await findBusyHours(createQueryContext(server.context), court);

    expect(sunday.slice(12, 15)).toEqual([0, 3, 0]);
  });

  it('store no user', async ({ server }) => {
    const court = await createCourtWithHistory(server, 1);

    expect(await readHourlyCounts(server)).toEqual([
      { courtId: court.id, localDate: '2027-01-10', localHour: 13, playerCount: 3 },
    ]);
  });

  it('store the maximum player count of an hour', async ({ server }) => {
    const { court } = await createCourtWithViewer(server);
    const [player] = await createCheckedInPlayers(server, court, 2);
    await server.runScheduledTasks();
    await player.call('checkOut');

    await server.runScheduledTasks();

    expect(await readHourlyCounts(server)).toEqual([
      { courtId: court.id, localDate: '2027-01-10', localHour: 13, playerCount: 2 },
    ]);
  });

  it('delete a count that has left the window', async ({ server }) => {
    await createCourtWithHistory(server, 1);
    server.clock.advanceTime(57 * DAY_MS);

    await server.runScheduledTasks();

    expect(await readHourlyCounts(server)).toEqual([]);
  });
});
