import { describe, expect } from 'vitest';
import { buildPitch, importFeatures, listStoredCourts } from '../../../test/court-import';
import { createTestCourt, getPositionNorth } from '../../../test/factories/courts';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';

function getAddOutcome(player, overrides) {
  return createTestCourt(player, overrides).then(
    () => 'added',
    (error) => error.code,
  );
}

async function importUnnamedCourt(server) {
  await importFeatures(server, [buildPitch(0)]);
  return (await listStoredCourts(server))[0].id;
}

describe('addCourt', () => {
  it.for([
    [{ lat: 39.9776, lng: -75.165 }, 'America/New_York'],
    [{ lat: 14.5995, lng: 120.9842 }, 'Asia/Manila'],
  ])('gives a court at %j the time zone %s', async ([position, timeZone], { server }) => {
    expect(await createTestCourt(await createTestPlayer(server), position)).toMatchObject({ timeZone });
  });

  it.for([
    ['Rucker Park', 'rucker park courts', 30, 'court_already_listed'],
    ['Rucker Park', 'Rucker Park', 49, 'court_already_listed'],
    ['Rucker Park', 'Rucker Park', 51, 'added'],
    ['Venice Beach', 'venice beech', 30, 'court_already_listed'],
    ['West 4th Street', 'W. Fourth St', 30, 'court_already_listed'],
    ['Plaza Bolívar', 'PLAZA BOLIVAR', 30, 'court_already_listed'],
    ['Парк Горького', 'парк горьково', 30, 'court_already_listed'],
    ['Rucker Park', 'Basketball Court', 30, 'court_already_listed'],
    ['Court 1', 'Court 2', 10, 'added'],
    ['Lincoln North', 'Lincoln South', 10, 'added'],
    ['Rucker Park', 'Dyckman Park', 10, 'added'],
  ])('beside %s, %s at %i m gives %s', async ([existingName, name, distanceMeters, expected], { server }) => {
    const player = await createTestPlayer(server);
    await createTestCourt(player, { name: existingName });

    expect(await getAddOutcome(player, { name, ...getPositionNorth(distanceMeters) })).toBe(expected);
  });

  it('identifies the existing court in the refusal', async ({ server }) => {
    const player = await createTestPlayer(server);
    const court = await createTestCourt(player);

    await expect(createTestCourt(player)).rejects.toMatchObject({
      details: { courtId: court.id, courtName: 'Riverside Park' },
    });
  });

  it('finds a duplicate across the antimeridian', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createTestCourt(player, { lat: -16.8, lng: 179.9999 });

    expect(await getAddOutcome(player, { lat: -16.8, lng: -179.9999 })).toBe('court_already_listed');
  });

  it('makes one court from concurrent adds on both sides of a lock band boundary', async ({ server }) => {
    const players = await createTestPlayers(server, 8);

    await Promise.all(players.map((player, index) => getAddOutcome(player, { lat: 39.97785 + index * 0.00005 })));

    expect(await listStoredCourts(server)).toHaveLength(1);
  });

  it('returns the same court for a retry', async ({ server }) => {
    const player = await createTestPlayer(server);
    const court = await createTestCourt(player);

    expect(await createTestCourt(player, { id: court.id })).toEqual(court);
  });

  it("refuses the id of another player's court", async ({ server }) => {
    const { id } = await createTestCourt(await createTestPlayer(server));

    expect(await getAddOutcome(await createTestPlayer(server), { id, lat: 10 })).toBe('id_conflict');
  });

  it('makes one court from concurrent adds that share an id at distant positions', async ({ server }) => {
    const players = await createTestPlayers(server, 6);
    const id = crypto.randomUUID();

    const outcomes = await Promise.all(players.map((player, index) => getAddOutcome(player, { id, lat: index })));

    expect(outcomes.sort()).toEqual(['added', ...Array(5).fill('id_conflict')]);
  });

  it.for([
    [{ hoopCount: 0 }, 'invalid_input'],
    [{ hoopCount: 1 }, 'added'],
    [{ hoopCount: 12 }, 'added'],
    [{ hoopCount: 13 }, 'invalid_input'],
    [{ name: '   ' }, 'invalid_input'],
    [{ name: '🏀🏀' }, 'added'],
    [{ name: 'Dickinson Park' }, 'added'],
    [{ name: 'Fuck Park' }, 'name_not_allowed'],
    [{ lat: 90, lng: 180 }, 'added'],
  ])('%j gives %s', async ([overrides, expected], { server }) => {
    expect(await getAddOutcome(await createTestPlayer(server), overrides)).toBe(expected);
  });
});

describe('updateCourt', () => {
  it('masks a slur in the access notes', async ({ server }) => {
    const courtId = await importUnnamedCourt(server);
    const player = await createTestPlayer(server);

    const court = await player.call('updateCourt', { courtId, accessNotes: 'No retards' });

    expect(court.accessNotes).toBe('No *******');
  });

  it('fills in the unknown details of an imported court', async ({ server }) => {
    const courtId = await importUnnamedCourt(server);
    const player = await createTestPlayer(server);
    const details = { hoopCount: 4, isIndoor: false, hasLights: true, surface: 'asphalt', accessNotes: 'Side gate' };

    expect(await player.call('updateCourt', { courtId, ...details })).toMatchObject(details);
  });

  it('makes a newly named court searchable', async ({ server }) => {
    const courtId = await importUnnamedCourt(server);
    const player = await createTestPlayer(server);

    await player.call('updateCourt', { courtId, name: 'The Cage' });

    expect(await player.call('searchCourts', { query: 'cage' })).toMatchObject({ courts: [{ id: courtId }] });
  });

  it('accepts one of two concurrent names', async ({ server }) => {
    const courtId = await importUnnamedCourt(server);
    const player = await createTestPlayer(server);

    const results = await Promise.allSettled(
      ['Elm', 'Oak'].map((name) => player.call('updateCourt', { courtId, name })),
    );

    expect(results.map((result) => result.reason?.code ?? 'named').sort()).toEqual(['court_already_named', 'named']);
  });
});
