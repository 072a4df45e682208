import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { buildPitch, importFeatures, importFile, listStoredCourts } from '../../../../test/court-import';
import { createTestCourt, getPositionNorth, TEST_POSITION } from '../../../../test/factories/courts';
import { createTestPlayer } from '../../../../test/factories/players';
import { it } from '../../../../test/fixtures';
import { lockCourtPosition } from '../duplicate-check';

async function listStoredNames(server) {
  return (await listStoredCourts(server)).map((court) => court.name);
}

async function countLockWaiters(server) {
  const { rows } = await sql`
    select 1 from pg_stat_activity where datname = current_database() and wait_event = 'advisory'
  `.execute(server.database);
  return rows.length;
}

describe('duplicates within a file', () => {
  it.for([
    [49, 1],
    [51, 2],
  ])('lists unnamed courts %i m apart as %i', async ([distanceMeters, expectedCount], { server }) => {
    await importFeatures(server, [buildPitch(0), buildPitch(distanceMeters)]);

    expect(await listStoredCourts(server)).toHaveLength(expectedCount);
  });

  it('combines the details of merged courts', async ({ server }) => {
    await importFeatures(server, [
      buildPitch(0, { hoops: '2', lit: 'no' }),
      buildPitch(20, { hoops: '4', lit: 'yes', surface: 'concrete' }),
    ]);

    expect(await listStoredCourts(server)).toMatchObject([{ hoopCount: 6, hasLights: true, surface: 'concrete' }]);
  });

  it('counts the hoops of a repeated row once', async ({ server }) => {
    await importFeatures(server, [buildPitch(0, { hoops: '2' }), buildPitch(0, { hoops: '2' })]);

    expect(await listStoredCourts(server)).toMatchObject([{ hoopCount: 2 }]);
  });

  it('caps the merged hoop count at 12', async ({ server }) => {
    await importFeatures(server, [buildPitch(0, { hoops: '8' }), buildPitch(20, { hoops: '8' })]);

    expect(await listStoredCourts(server)).toMatchObject([{ hoopCount: 12 }]);
  });

  it('keeps distinctive names that follow an unnamed and a generic row', async ({ server }) => {
    await importFeatures(server, [
      buildPitch(0),
      buildPitch(5, { name: 'Basketball courts' }),
      buildPitch(10, { name: 'Court 1' }),
      buildPitch(20, { name: 'Court 2' }),
    ]);

    expect(await listStoredNames(server)).toEqual(['Court 1', 'Court 2']);
  });

  it('merges courts across the antimeridian', async ({ server }) => {
    await importFile(server, 'courts.csv', 'lat,lng\n-16.8,179.9999\n-16.8,-179.9999\n');

    expect(await listStoredCourts(server)).toHaveLength(1);
  });
});

describe('duplicates of stored courts', () => {
  it('skips a row that is similar to a court of a player', async ({ server }) => {
    const court = await createTestCourt(await createTestPlayer(server), { name: 'Rucker Park' });

    const result = await importFeatures(server, [buildPitch(30, { name: 'rucker park courts' })]);

    expect(result.skippedRows).toMatchObject([{ reason: `"Rucker Park" (${court.id}) is already listed within 50 m` }]);
  });

  it('skips a row that is similar to a hidden court', async ({ server }) => {
    await createTestCourt(await createTestPlayer(server));
    await server.database.updateTable('courts').set({ hiddenAt: new Date() }).execute();

    const result = await importFeatures(server, [buildPitch(30)]);

    expect(result.courtRows).toEqual([]);
  });

  it('adds one court when a player adds the same one concurrently', async ({ server }) => {
    const player = await createTestPlayer(server);
    const lockHolder = await server.database.startTransaction().execute();
    await lockCourtPosition(lockHolder, TEST_POSITION);
    const results = Promise.allSettled([
      createTestCourt(player, { name: 'Rucker Park', ...getPositionNorth(10) }),
      importFeatures(server, [buildPitch(0, { name: 'Rucker Park' })]),
    ]);
    await expect.poll(() => countLockWaiters(server)).toBe(2);

    await lockHolder.commit().execute();
    await results;

    expect(await listStoredNames(server)).toEqual(['Rucker Park']);
  });

  it('adds each court once when two imports of several batches run concurrently', async ({ server }) => {
    const features = Array.from({ length: 600 }, (_, index) => buildPitch(index * 60));

    await Promise.all([importFeatures(server, features), importFeatures(server, features.toReversed())]);

    expect(await listStoredCourts(server)).toHaveLength(600);
  });
});

describe('a second run', () => {
  const features = [buildPitch(0, { hoops: '2' }), buildPitch(20, { hoops: '2' }), buildPitch(500, { name: 'Elm' })];

  it.for([
    ['nothing changed', {}],
    ['the courts were renamed', { name: 'Maple Yard' }],
    ['the courts were hidden', { hiddenAt: new Date() }],
    ['the courts were moved', { lng: -75.2 }],
  ])('changes nothing after %s', async ([, changes], { server }) => {
    await importFeatures(server, features);
    await server.database
      .updateTable('courts')
      .set({ accessNotes: '', ...changes })
      .execute();
    const expectedCourts = await listStoredCourts(server);

    await importFeatures(server, features);

    expect(await listStoredCourts(server)).toEqual(expectedCourts);
  });

  it('does not add a row whose unnamed duplicate a player has named since', async ({ server }) => {
    const player = await createTestPlayer(server);
    await importFeatures(server, [buildPitch(0)]);
    await importFeatures(server, [buildPitch(20, { name: 'Elm Park' })]);
    const [{ id: courtId }] = await listStoredCourts(server);
    await player.call('updateCourt', { courtId, name: 'The Cage' });

    await importFeatures(server, [buildPitch(20, { name: 'Elm Park' })]);

    expect(await listStoredNames(server)).toEqual(['The Cage']);
  });

  it('adds the rows that are new in the file', async ({ server }) => {
    await importFeatures(server, features);

    const result = await importFeatures(server, [...features, buildPitch(900)]);

    expect(result.courtRows).toMatchObject([{ rowNumber: 4 }]);
  });
});

describe('a dry run', () => {
  it('writes no court', async ({ server }) => {
    await importFeatures(server, [buildPitch(0)], { isDryRun: true });

    expect(await listStoredCourts(server)).toEqual([]);
  });

  it('reports what the real run then does', async ({ server }) => {
    await createTestCourt(await createTestPlayer(server));
    const features = [buildPitch(10), buildPitch(500), buildPitch(520)];

    const dryRunResult = await importFeatures(server, features, { isDryRun: true });

    expect(await importFeatures(server, features)).toEqual(dryRunResult);
  });
});

it('makes an imported court searchable by name', async ({ server }) => {
  const player = await createTestPlayer(server);
  await importFeatures(server, [buildPitch(0, { name: 'Peña Park' })]);

  const { courts } = await player.call('searchCourts', { query: 'pena' });

  expect(courts).toMatchObject([{ name: 'Peña Park' }]);
});
