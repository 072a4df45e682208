import { DAY_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { createOpponents, createOpponentsWithMatch, playTestMatch, TEST_SCORE } from '../../../test/factories/matches';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { createQueryContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import { getRatingOverview } from './rating-overview';
import { removeUserFromRatings } from './remove-user';

const format = '1v1';

describe('getLeaderboard', () => {
  it('omits a player without a confirmed match', async ({ server }) => {
    const { playerA } = await createOpponentsWithMatch(server);

    expect(await playerA.call('getLeaderboard', { format })).toEqual({
      entries: [],
      viewerEntries: [],
      nextCursor: null,
    });
  });

  it('pages through equal ratings, which share a rank', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);
    await playTestMatch(server, playerA, playerB, courtId);
    for (let index = 0; index < 25; index++)
      await playTestMatch(server, ...(await createTestPlayers(server, 2)), courtId);

    const firstPage = await playerB.call('getLeaderboard', { format });
    const secondPage = await playerB.call('getLeaderboard', { format, cursor: firstPage.nextCursor });

    const entries = [...firstPage.entries, ...secondPage.entries];
    expect(entries.map((entry) => entry.rank)).toEqual([...Array(26).fill(1), ...Array(26).fill(27)]);
    expect(new Set(entries.map((entry) => entry.id)).size).toBe(52);
  });

  it('omits the home court of a player who hides their presence', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);
    await playTestMatch(server, playerA, playerB, courtId);
    await playerA.call('updateProfile', { homeCourtId: courtId, isPresenceHidden: true });
    await playerB.call('updateProfile', { homeCourtId: courtId });

    const { entries } = await playerB.call('getLeaderboard', { format });

    expect(entries.map((entry) => entry.homeCourtName)).toEqual([null, expect.any(String)]);
  });

  it("returns the viewer's own entry", async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);
    await playTestMatch(server, playerA, playerB, courtId);

    const { viewerEntries } = await playerB.call('getLeaderboard', { format });

    expect(viewerEntries).toMatchObject([{ name: 'Ben', rank: 2, rating: 979, lossCount: 1, isProvisional: true }]);
  });

  it('rejects a malformed cursor', async ({ server }) => {
    const player = await createTestPlayer(server);

    await expect(player.call('getLeaderboard', { format, cursor: '1000_x' })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('removeUserFromRatings', () => {
  it('moves the remaining players up', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);
    await playTestMatch(server, playerA, playerB, courtId);

    await runTransaction(server.context, (transaction) => removeUserFromRatings(transaction, playerA.id));

    expect((await playerB.call('getLeaderboard', { format })).entries).toMatchObject([{ name: 'Ben', rank: 1 }]);
  });

  it('keeps a deleted player off both leaderboards when their score settles later', async ({ server }) => {
    const { playerA, playerB, courtId, matchId } = await createOpponentsWithMatch(server);
    await playerA.call('confirmScore', { matchId, score: TEST_SCORE });
    await runTransaction(server.context, async (transaction) => {
      await transaction.database
        .updateTable('users')
        .set({ deletedAt: transaction.now })
        .where('id', '=', playerA.id)
        .execute();
      await removeUserFromRatings(transaction, playerA.id);
    });

    await playerB.call('confirmScore', { matchId, score: TEST_SCORE });

    expect((await playerB.call('getLeaderboard', { format })).entries).toMatchObject([{ name: 'Ben', rating: 979 }]);
    expect((await playerB.call('getCourtLeaderboard', { courtId })).standings).toHaveLength(1);
  });
});

describe('getRatingOverview', () => {
  it('describes a player without a match', async ({ server }) => {
    const player = await createTestPlayer(server);

    const overview = await getRatingOverview(createQueryContext(server.context), format, player.id);

    expect(overview).toMatchObject({ rating: 1000, rank: null, ratingHistory: [], trend: 0, streak: null });
  });

  it('describes a loss followed, 31 days later, by two wins', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);
    await playTestMatch(server, playerB, playerA, courtId);
    server.clock.advanceTime(29 * DAY_MS);
    // Keeps the sessions from expiring after 30 idle days.
    await Promise.all([playerA, playerB].map((player) => player.call('getProfile')));
    server.clock.advanceTime(2 * DAY_MS);
    await playTestMatch(server, playerA, playerB, courtId);
    await playTestMatch(server, playerA, playerB, courtId);

    const overview = await getRatingOverview(createQueryContext(server.context), format, playerA.id);

    expect(overview).toMatchObject({
      rank: 1,
      ratingHistory: [1000, 979, 1003, 1024],
      trend: 45,
      recentForm: ['loss', 'win', 'win'],
      streak: { outcome: 'win', matchCount: 2 },
    });
  });
});

describe('rating_changes', () => {
  it('rejects an update', async ({ server }) => {
    const { playerA, playerB, courtId } = await createOpponents(server);
    await playTestMatch(server, playerA, playerB, courtId);

    await expect(server.database.updateTable('ratingChanges').set({ delta: 0 }).execute()).rejects.toThrow(
      'append-only',
    );
  });
});
