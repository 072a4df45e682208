import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import { createTestPlayer, createTestPlayers, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { createHostedRun } from '../../../test/factories/runs';
import { it } from '../../../test/fixtures';

async function searchNames(viewer, query) {
  const { players } = await viewer.call('searchPlayers', { query });
  return players.map((player) => player.displayName);
}

describe('searchPlayers', () => {
  it.for(['old', ' OLD  man ', 'man w', 'winter', 'wínt'])('finds Old Man Winter by %j', async (query, { server }) => {
    await createTestPlayer(server, { displayName: 'Old Man Winter' });
    const viewer = await createTestPlayer(server);

    expect(await searchNames(viewer, query)).toEqual(['Old Man Winter']);
  });

  it('finds a name in another script', async ({ server }) => {
    await createTestPlayer(server, { displayName: 'Дмитрий' });
    const viewer = await createTestPlayer(server);

    expect(await searchNames(viewer, 'дми')).toEqual(['Дмитрий']);
  });

  it('lists an exact match first and a match of a later word last', async ({ server }) => {
    for (const displayName of ['Big Sol', 'Solo', 'Sol']) await createTestPlayer(server, { displayName });
    const viewer = await createTestPlayer(server);

    expect(await searchNames(viewer, 'sol')).toEqual(['Sol', 'Solo', 'Big Sol']);
  });

  it.for(['%', '_ce', '\\', "'", '\u200b'])('treats %j as text', async (query, { server }) => {
    await createTestPlayer(server, { displayName: 'Ace' });
    const viewer = await createTestPlayer(server);

    expect(await searchNames(viewer, query)).toEqual([]);
  });

  it('returns at most 30 players', async ({ server }) => {
    const [viewer] = await createTestPlayers(server, 33);

    expect(await searchNames(viewer, 'player')).toHaveLength(30);
  });

  it.for([
    ['lil theo', ['Lil Theo']],
    ['lil the', []],
    ['theo', []],
  ])('finds an under-16 only by the exact name: %j', async ([query, expectedNames], { server }) => {
    await createTestPlayer(server, { displayName: 'Lil Theo', birthDate: UNDER_SIXTEEN_BIRTH_DATE });
    const viewer = await createTestPlayer(server);

    expect(await searchNames(viewer, query)).toEqual(expectedNames);
  });

  it('omits the home court of an under-16', async ({ server }) => {
    const viewer = await createTestPlayer(server);
    const court = await createTestCourt(viewer);
    await createTestPlayer(server, { displayName: 'Theo', birthDate: UNDER_SIXTEEN_BIRTH_DATE, homeCourtId: court.id });

    const { players } = await viewer.call('searchPlayers', { query: 'Theo' });

    expect(players).toMatchObject([{ homeCourt: null }]);
  });

  it('omits the viewer', async ({ server }) => {
    const viewer = await createTestPlayer(server, { displayName: 'Ace' });

    expect(await searchNames(viewer, 'ace')).toEqual([]);
  });

  it('omits a player whom the viewer has blocked', async ({ server }) => {
    const player = await createTestPlayer(server, { displayName: 'Ace' });
    const viewer = await createTestPlayer(server);
    await viewer.call('blockPlayer', { playerId: player.id });

    expect(await searchNames(viewer, 'ace')).toEqual([]);
  });

  it('still finds a player who has blocked the viewer', async ({ server }) => {
    const player = await createTestPlayer(server, { displayName: 'Ace' });
    const viewer = await createTestPlayer(server);
    await player.call('blockPlayer', { playerId: viewer.id });

    expect(await searchNames(viewer, 'ace')).toEqual(['Ace']);
  });

  it('suggests the players aged 16 or over of recent runs for an empty query', async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    const adult = await createTestPlayer(server, { displayName: 'Ace' });
    const minor = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });
    await createTestPlayer(server, { displayName: 'Stranger' });
    for (const player of [adult, minor]) await player.call('joinRun', { runId });

    expect(await searchNames(host, '')).toEqual(['Ace']);
  });
});
