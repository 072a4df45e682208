import { DAY_MS } from '@streetball/core/rules/durations';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { findColumnsContaining } from '../../../test/column-search';
import { createActivePlayer, PERSONAL_DATA } from '../../../test/factories/account-deletion';
import { createOpponentsWithMatch, TEST_SCORE } from '../../../test/factories/matches';
import { createTestPlayer, signInTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';
import { createTestClient } from '../../../test/test-client';
import { addCourt } from '../courts/add-court';
import { RETENTION_TABLE } from './retention-table';

const ERASED_COLUMNS = RETENTION_TABLE.flatMap((entry) => entry.erasedColumns);
const RETAINED_COLUMNS = RETENTION_TABLE.flatMap((entry) => Object.keys(entry.retainedColumns));

async function findPersonalData(server) {
  const entries = Object.entries(PERSONAL_DATA).map(async ([name, value]) => [
    name,
    await findColumnsContaining(server.database, value),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function deleteActivePlayer(server) {
  const activity = await createActivePlayer(server);
  await activity.player.call('deleteAccount');
  return activity;
}

describe('createActivePlayer', () => {
  it('has a row in every column that a deletion erases', async ({ server }) => {
    const { player } = await createActivePlayer(server);

    const columns = await findColumnsContaining(server.database, player.id);

    expect(ERASED_COLUMNS.filter((name) => !columns.includes(name))).toEqual([]);
  });
});

describe('deleteAccount', () => {
  it('leaves no personal data in any table or job payload, except report evidence', async ({ server }) => {
    await deleteActivePlayer(server);

    expect(await findPersonalData(server)).toEqual({
      email: [],
      birthDate: [],
      displayName: ['report_evidence.author_name'],
      text: ['report_evidence.text'],
    });
  });

  it('leaves no personal data after 90 days', async ({ server }) => {
    await deleteActivePlayer(server);
    server.clock.advanceTime(90 * DAY_MS);

    await server.runScheduledTasks();

    expect(await findPersonalData(server)).toEqual({ email: [], birthDate: [], displayName: [], text: [] });
  });

  it('leaves the id only in retained columns, once the queued jobs have run', async ({ server }) => {
    const { player } = await deleteActivePlayer(server);
    await server.runJobs();

    const columns = await findColumnsContaining(server.database, player.id);

    expect(columns.filter((name) => !RETAINED_COLUMNS.includes(name))).toEqual([]);
  });

  it('leaves nothing in the user row from which the person could be recognised', async ({ server }) => {
    const { player } = await deleteActivePlayer(server);

    const row = await server.database.selectFrom('users').selectAll().where('id', '=', player.id).executeTakeFirst();

    expect(row).toMatchObject({
      lastLat: null,
      lastLng: null,
      homeCourtId: null,
      timeZone: 'UTC',
      sixteenthBirthdayAt: new Date(0),
      eighteenthBirthdayAt: new Date(0),
    });
  });

  it('keeps the opponent’s rating and history, with "Deleted player"', async ({ server }) => {
    const { opponent, confirmedMatchId } = await deleteActivePlayer(server);

    const { matches } = await opponent.call('listMatchHistory', { kind: 'player', id: opponent.id });

    // The opponent, rated 1000, beat a player rated 1021 by 10 points: 32 × 1.333 × 0.530 rounds to 23.
    expect(matches.find((match) => match.id === confirmedMatchId)).toMatchObject({
      status: 'confirmed',
      score: { a: 21, b: 11 },
      sides: { a: { competitor: { rating: 1023, winCount: 1 } }, b: { competitor: { name: 'Deleted player' } } },
    });
  });

  it('takes the player off the leaderboard', async ({ server }) => {
    const { opponent, others } = await deleteActivePlayer(server);

    const { entries } = await opponent.call('getLeaderboard', { format: '1v1' });

    expect(entries.map((entry) => entry.id)).toEqual([opponent.id, others[0].id]);
  });

  it('closes what the player hosted or had scheduled', async ({ server }) => {
    const { opponent, hostedRunId, offerId, unstartedMatchId, hostedTournamentId } = await deleteActivePlayer(server);

    const items = await Promise.all([
      opponent.call('getRun', { runId: hostedRunId }),
      opponent.call('getOffer', { offerId }),
      opponent.call('getMatch', { matchId: unstartedMatchId }),
      opponent.call('getTournament', { tournamentId: hostedTournamentId }),
    ]);

    expect(items.map((item) => item.status)).toEqual(['cancelled', 'withdrawn', 'void', 'cancelled']);
  });

  it('passes on the captaincy', async ({ server }) => {
    const { others, teamId } = await deleteActivePlayer(server);

    const team = await server.database
      .selectFrom('teams')
      .select('captainId')
      .where('id', '=', teamId)
      .executeTakeFirst();

    expect(others.map((teammate) => teammate.id)).toContain(team.captainId);
  });

  it('keeps a finished bracket', async ({ server }) => {
    const { opponent, finishedTournamentId } = await deleteActivePlayer(server);

    const { entrants } = await opponent.call('getTournament', { tournamentId: finishedTournamentId });

    expect(entrants.map((entrant) => entrant.name)).toEqual([opponent.displayName, 'Deleted player']);
  });

  it('lets a submitted score settle without a new record of the player', async ({ server }) => {
    const { playerA, playerB, matchId } = await createOpponentsWithMatch(server);
    await playerA.call('confirmScore', { matchId, score: TEST_SCORE });
    await playerA.call('deleteAccount');

    const match = await playerB.call('confirmScore', { matchId, score: TEST_SCORE });

    const columns = await findColumnsContaining(server.database, playerA.id);
    expect(match.sides.b.competitor.rating).toBe(979);
    expect(columns.filter((name) => !RETAINED_COLUMNS.includes(name))).toEqual([]);
  });

  it('closes the socket of another device', async ({ server, secondServer }) => {
    const player = await createTestPlayer(server);
    const socket = await connectSocket(secondServer, await signInTestPlayer(server, player.id));

    await player.call('deleteAccount');

    await expect.poll(() => socket.socket.readyState).toBe(socket.socket.CLOSED);
  });

  it('frees the email and the display name for a new account', async ({ server }) => {
    const { email, displayName, birthDate } = PERSONAL_DATA;
    const player = await createTestPlayer(server, { email, displayName });
    await player.call('deleteAccount');
    await server.anonymous.call('requestSignInCode', { email });
    const { token } = await server.anonymous.call('signIn', { email, code: server.mailer.getLatestCode(email) });
    const details = { timeZone: 'UTC', skillLevel: 3, homeCourtId: null, hasAcceptedRules: true };

    const profile = await createTestClient(server.url, token).call('signUp', { displayName, birthDate, ...details });

    expect(profile.id).not.toBe(player.id);
  });

  it('erases what a request in flight wrote after the deletion', async ({ server }) => {
    const player = await createTestPlayer(server);
    await player.call('deleteAccount');
    const court = { id: randomUUID(), name: 'The Cage', lat: 40, lng: -75, hoopCount: 2, isIndoor: false };
    await addCourt(server.context, player.viewer, court);

    await server.runScheduledTasks();

    expect(await findColumnsContaining(server.database, player.id)).not.toContain('courts.added_by');
  });
});
