import { describe, expect } from 'vitest';
import { createLiveTournament, createOpenTournament, finishTestTournament } from '../../../test/factories/tournaments';
import { fetchPage } from '../../../test/fetch-page';
import { it } from '../../../test/fixtures';

describe('GET /tournaments/:id', () => {
  it('describes the tournament in its link preview', async ({ server }) => {
    const { tournamentId } = await createOpenTournament(server);

    const page = await fetchPage(server, `/tournaments/${tournamentId}`);

    expect(page.getMetaContent('og:description')).toBe(
      '1v1 tournament · Sun, Jan 10, 3:00 PM · Riverside Park · Registration open',
    );
  });

  it('describes a tournament without remaining capacity as full', async ({ server }) => {
    const { tournamentId } = await createOpenTournament(server, 4, { size: 4 });

    const page = await fetchPage(server, `/tournaments/${tournamentId}`);

    expect(page.getMetaContent('og:description')).toMatch(/ · Full$/);
  });

  it('responds with 404 when its court is hidden', async ({ server }) => {
    const { tournamentId } = await createOpenTournament(server);
    await server.database.updateTable('courts').set({ hiddenAt: server.clock.getNow() }).execute();

    expect((await fetchPage(server, `/tournaments/${tournamentId}`)).status).toBe(404);
  });

  it('lists the entrants during registration', async ({ server }) => {
    const { tournamentId, players } = await createOpenTournament(server, 2);

    const page = await fetchPage(server, `/tournaments/${tournamentId}`);

    expect(page.text).toContain(`1 ${players[0].displayName} 2 ${players[1].displayName}`);
  });

  it('shows the bracket with seeds, byes and scores', async ({ server }) => {
    const { tournamentId, players, recordScore } = await createLiveTournament(server, 3);
    await recordScore(0, 1, { a: 18, b: 21 });

    const page = await fetchPage(server, `/tournaments/${tournamentId}`);

    const [first, second, third] = players.map((player) => player.displayName);
    expect(page.text).toContain(`Semi-finals 1 ${first} Bye 2 ${second} 18 3 ${third} 21 Final 1 ${first} 3 ${third}`);
  });

  it('shows a forfeit in place of a score', async ({ server }) => {
    const { organiser, tournamentId, players } = await createLiveTournament(server, 2);
    const result = { kind: 'forfeit', absentSide: 'b' };
    await organiser.call('recordGameResult', { tournamentId, roundIndex: 0, gameIndex: 0, result });

    const page = await fetchPage(server, `/tournaments/${tournamentId}`);

    expect(page.text).toContain(`1 ${players[0].displayName} 2 ${players[1].displayName} Forfeit`);
  });

  it('names the champion', async ({ server }) => {
    const { organiser, tournamentId, players } = await createOpenTournament(server, 2);
    await finishTestTournament(organiser, tournamentId);

    const page = await fetchPage(server, `/tournaments/${tournamentId}`);

    expect(page.text).toContain(`Champion ${players[0].displayName}`);
  });

  it('does not name an entrant whose corrected age is under 16', async ({ server }) => {
    const { tournamentId, players } = await createLiveTournament(server, 2);
    await server.database
      .updateTable('users')
      .set({ sixteenthBirthdayAt: new Date('2028-01-01') })
      .where('id', '=', players[1].id)
      .execute();

    const page = await fetchPage(server, `/tournaments/${tournamentId}`);

    expect(page.text).toContain(`1 ${players[0].displayName} 2 Player`);
    expect(page.html).not.toContain(players[1].displayName);
  });
});
