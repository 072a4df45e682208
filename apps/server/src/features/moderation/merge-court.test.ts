import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { createTestCourt, getPositionNorth, TEST_POSITION } from '../../../test/factories/courts';
import { createModeratedResult, createTestModerator, performTestAction } from '../../../test/factories/moderation';
import { createTestPlayer } from '../../../test/factories/players';
import { createTestRun } from '../../../test/factories/runs';
import { createTeamOf } from '../../../test/factories/teams';
import { createTestTournament } from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';

const TOMORROW = '2027-01-11T20:00:00.000Z';

async function createCourtPair(server, distanceMeters = 200) {
  const moderator = await createTestModerator(server);
  const court = await createTestCourt(moderator);
  return { moderator, court, destination: await createDestination(moderator, distanceMeters) };
}

function createDestination(player, distanceMeters = 200) {
  return createTestCourt(player, { name: 'The Cage', ...getPositionNorth(distanceMeters) });
}

function mergeCourt(moderator, court, destination) {
  return performTestAction(moderator, 'mergeCourt', { courtId: court.id, destinationCourtId: destination.id });
}

/** Maps each table with a foreign key to courts to its number of rows that reference `courtId`. */
async function countCourtReferences({ database }, courtId) {
  const { rows: columns } = await sql`
    select conrelid::regclass::text as table_name, attname as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'courts'::regclass and conrelid <> confrelid
  `.execute(database);
  const counts = {};
  for (const { tableName, columnName } of columns) {
    const { rows } = await sql`select from ${sql.table(tableName)} where ${sql.ref(columnName)} = ${courtId}`.execute(
      database,
    );
    counts[tableName] = rows.length;
  }
  return counts;
}

describe('mergeCourt', () => {
  it('moves the rows of every table that references courts', async ({ server }) => {
    const { playerA, court, moderator } = await createModeratedResult(server);
    await playerA.call('updateProfile', { homeCourtId: court.id });
    await playerA.call('checkIn', { courtId: court.id, ...TEST_POSITION });
    await createTestRun(playerA, court.id, { startsAt: TOMORROW, isWeekly: true });
    await createTestTournament(playerA, court.id, { startsAt: TOMORROW });
    await createTeamOf([playerA], { homeCourtId: court.id });
    await server.runScheduledTasks();
    const expectedCounts = await countCourtReferences(server, court.id);
    // A table that is added later fails here until this test gives it a row.
    expect(Object.keys(expectedCounts).filter((tableName) => expectedCounts[tableName] === 0)).toEqual([]);
    const destination = await createDestination(moderator);

    await mergeCourt(moderator, court, destination);

    expect(await countCourtReferences(server, destination.id)).toEqual(expectedCounts);
  });

  it('keeps the higher count of an hour in which both courts had players', async ({ server }) => {
    const { moderator, court, destination } = await createCourtPair(server);
    for (const { id } of [court, court, destination]) {
      await (await createTestPlayer(server)).call('checkIn', { courtId: id, ...TEST_POSITION });
    }
    await server.runScheduledTasks();

    await mergeCourt(moderator, court, destination);

    const counts = await server.database.selectFrom('courtHourlyCounts').select(['courtId', 'playerCount']).execute();
    expect(counts).toEqual([{ courtId: destination.id, playerCount: 2 }]);
  });

  it('makes the old id open the destination', async ({ server }) => {
    const { moderator, court, destination } = await createCourtPair(server);

    await mergeCourt(moderator, court, destination);

    expect((await moderator.call('getCourtPage', { courtId: court.id })).court.id).toBe(destination.id);
  });

  it('fills in only the details that the destination lacks', async ({ server }) => {
    const { moderator, court, destination } = await createCourtPair(server);
    await moderator.call('updateCourt', { courtId: court.id, hasLights: true, hoopCount: 8 });

    await mergeCourt(moderator, court, destination);

    const page = await moderator.call('getCourtPage', { courtId: destination.id });
    expect(page.court).toMatchObject({ name: 'The Cage', hasLights: true, hoopCount: 2 });
  });

  it('refuses a destination 1,001 m away', async ({ server }) => {
    const { moderator, court, destination } = await createCourtPair(server, 1001);

    await expect(mergeCourt(moderator, court, destination)).rejects.toMatchObject({
      code: 'merge_destination_invalid',
    });
  });

  it('admits one of two concurrent merges in opposite directions', async ({ server }) => {
    const { moderator, court, destination } = await createCourtPair(server);

    const results = await Promise.allSettled([
      mergeCourt(moderator, court, destination),
      mergeCourt(moderator, destination, court),
    ]);

    expect(results.map((result) => result.reason?.code ?? 'merged').sort()).toEqual([
      'merge_destination_invalid',
      'merged',
    ]);
  });

  it('leaves a merged court unable to be restored', async ({ server }) => {
    const { moderator, court, destination } = await createCourtPair(server);
    await mergeCourt(moderator, court, destination);

    await expect(performTestAction(moderator, 'restoreCourt', { courtId: court.id })).rejects.toMatchObject({
      code: 'target_state_changed',
    });
  });
});
