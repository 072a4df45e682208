import { describe, expect } from 'vitest';
import { createTestCourt, getPositionNorth, TEST_POSITION } from '../../../test/factories/courts';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';

async function searchNames(player, input) {
  return (await player.call('searchCourts', input)).courts.map((court) => court.name);
}

/** Adds more courts than a search reads for a common word. */
async function createDistantCourts(server, name) {
  await server.context.pool.query(
    `insert into courts (id, name, search_terms, lat, lng, time_zone, created_at)
     select gen_random_uuid(), $1, lower($1)::tsvector, 10, index / 100.0, 'UTC', now()
     from generate_series(1, 1000) as index`,
    [name],
  );
}

describe('searchCourts by name', () => {
  it.for([
    ['Rucker Park', 'ruck'],
    ['Rucker Park', '  PARK   rucker '],
    ['Plaza Bolívar', 'bolivar'],
    ['St. Mary’s Park', "st mary's"],
    ['Парк Горького', 'ГОРЬК'],
    ['代々木公園', '公園'],
    ['Pier 2 (East)', "pier & 2 | !(east):* \\ '"],
  ])('finds %s by %j', async ([name, query], { server }) => {
    const player = await createTestPlayer(server);
    await createTestCourt(player, { name });

    expect(await searchNames(player, { query })).toEqual([name]);
  });

  it.for(['rucker beach', '%', '_'])('does not find Rucker Park by %j', async (query, { server }) => {
    const player = await createTestPlayer(server);
    await createTestCourt(player, { name: 'Rucker Park' });

    expect(await searchNames(player, { query })).toEqual([]);
  });

  it('orders by distance, at any distance', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createTestCourt(player, { name: 'Far Park', ...getPositionNorth(900_000) });
    await createTestCourt(player, { name: 'Near Park', ...getPositionNorth(900) });

    expect(await searchNames(player, { query: 'park', ...TEST_POSITION })).toEqual(['Near Park', 'Far Park']);
  });

  it('finds the nearby court among a thousand distant matches', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createDistantCourts(server, 'Far Park');
    await createTestCourt(player, { name: 'Near Park' });

    const names = await searchNames(player, { query: 'park', ...TEST_POSITION });

    expect(names).toEqual(['Near Park', ...Array(29).fill('Far Park')]);
  });

  it.for(['park rucker', 'far beach'])('finds the one match of %j among common words', async (query, { server }) => {
    const player = await createTestPlayer(server);
    await createDistantCourts(server, 'Far Park');
    await createDistantCourts(server, 'Beach Gym');
    await createTestCourt(player, { name: 'Far Rucker Beach Park' });

    expect(await searchNames(player, { query })).toEqual(['Far Rucker Beach Park']);
  });

  it('finds a whole word among a thousand longer ones', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createDistantCourts(server, 'Oakwood Park');
    await createTestCourt(player, { name: 'Oak Park' });

    expect((await searchNames(player, { query: 'oak' }))[0]).toBe('Oak Park');
  });

  it('lists a court once when two of its words match', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createTestCourt(player, { name: 'Parkside Park' });

    expect(await searchNames(player, { query: 'park', ...TEST_POSITION })).toEqual(['Parkside Park']);
  });

  it('finds a renamed court by a word that it keeps', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createTestCourt(player, { name: 'Rucker Park' });
    await server.database.updateTable('courts').set({ name: 'Dyckman Park', searchTerms: 'dyckman park' }).execute();

    expect(await searchNames(player, { query: 'park' })).toEqual(['Dyckman Park']);
  });

  it('omits a hidden court', async ({ server }) => {
    const player = await createTestPlayer(server);
    await createTestCourt(player);
    await server.database.updateTable('courts').set({ hiddenAt: new Date() }).execute();

    expect(await searchNames(player, { query: 'riverside', ...TEST_POSITION })).toEqual([]);
  });
});

describe('searchCourts by position', () => {
  it.for([
    ['at distance zero', TEST_POSITION, TEST_POSITION],
    ['at 9,990 m', getPositionNorth(9990), TEST_POSITION],
    ['west across the antimeridian', { lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 }],
    ['east across the antimeridian', { lat: -16.8, lng: -179.99 }, { lat: -16.8, lng: 179.99 }],
    ['across the pole', { lat: 89.99, lng: 0 }, { lat: 89.99, lng: 180 }],
  ])('finds a court %s', async ([, courtPosition, center], { server }) => {
    const player = await createTestPlayer(server);
    await createTestCourt(player, courtPosition);

    expect(await searchNames(player, { query: '', ...center })).toEqual(['Riverside Park']);
  });

  it.for([
    ['at 10,010 m', getPositionNorth(10_010)],
    ['in a corner of the bounding box', { lat: TEST_POSITION.lat + 0.08, lng: TEST_POSITION.lng + 0.1 }],
  ])('omits a court %s', async ([, courtPosition], { server }) => {
    const player = await createTestPlayer(server);
    await createTestCourt(player, courtPosition);

    expect(await searchNames(player, { query: '', ...TEST_POSITION })).toEqual([]);
  });
});
