import { describe, expect } from 'vitest';
import { createTestCourt, TEST_POSITION } from '../../../test/factories/courts';
import {
  createModeratedDispute,
  createModeratedResult,
  createTestModerator,
  performTestAction,
} from '../../../test/factories/moderation';
import {
  confirmPosterWin,
  createAcceptedTeamOffer,
  createPostedOffer,
  createRequestedTeamOffer,
  createTeamOffer,
  createTestOffer,
} from '../../../test/factories/offers';
import { createTestPlayer, signInTestPlayer, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import {
  createOpenTournament,
  createTestTournament,
  finishTestTournament,
  registerTestPlayer,
} from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';

async function correctBirthDate(server, player, birthDate = UNDER_SIXTEEN_BIRTH_DATE, overrides = {}) {
  const moderator = await createTestModerator(server);
  await performTestAction(moderator, 'correctBirthDate', { playerId: player.id, birthDate, ...overrides });
  return moderator;
}

async function listLeaderboardNames(viewer) {
  return (await viewer.call('getLeaderboard', { format: '1v1' })).entries.map(({ name }) => name);
}

describe('correctBirthDate', () => {
  it.for([
    ['2011-01-10', false],
    ['2011-01-11', true],
  ])('to %s sets isUnderSixteen to %s', async ([birthDate, isUnderSixteen], { server }) => {
    const player = await createTestPlayer(server);

    await correctBirthDate(server, player, birthDate);

    expect(await player.call('getProfile')).toMatchObject({ birthDate, isUnderSixteen });
  });

  it('opens ranked play to a player who is older than entered', async ({ server }) => {
    const player = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });
    const court = await createTestCourt(player);

    await correctBirthDate(server, player, '2001-06-01');

    expect(await createTestOffer(player, court.id)).toMatchObject({ status: 'open' });
  });

  it('keeps the date out of the audit log', async ({ server }) => {
    const moderator = await correctBirthDate(server, await createTestPlayer(server));

    const { entries } = await moderator.call('listAuditEntries');

    expect(entries[0]).toMatchObject({ type: 'correct_birth_date', summary: '', note: '' });
  });

  it('refuses a date in the future', async ({ server }) => {
    const player = await createTestPlayer(server);

    await expect(correctBirthDate(server, player, '2031-06-01', { isDeletionConfirmed: true })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('a correction to under 16', () => {
  it('erases the stored location', async ({ server }) => {
    const player = await createTestPlayer(server);
    await player.call('updateLocation', TEST_POSITION);

    await correctBirthDate(server, player);

    expect(await server.database.selectFrom('users').select('id').where('lastLat', 'is not', null).execute()).toEqual(
      [],
    );
  });

  it("withdraws the player's offer", async ({ server }) => {
    const { poster, offerId } = await createPostedOffer(server);

    await correctBirthDate(server, poster);

    expect(await poster.call('getOffer', { offerId })).toMatchObject({ status: 'withdrawn' });
  });

  it("withdraws the offer of the player's team", async ({ server }) => {
    const { team, offerId } = await createTeamOffer(server, 4);

    await correctBirthDate(server, team.members[3]);

    expect(await team.captain.call('getOffer', { offerId })).toMatchObject({ status: 'withdrawn' });
  });

  it("voids the unstarted match of the player's team", async ({ server }) => {
    const { team, matchId } = await createAcceptedTeamOffer(server, 4);

    await correctBirthDate(server, team.members[3]);

    expect(await team.captain.call('getMatch', { matchId })).toMatchObject({ status: 'void' });
  });

  it("voids the player's started match", async ({ server }) => {
    const { playerA, playerB, matchId } = await createModeratedDispute(server);

    await correctBirthDate(server, playerA);

    expect(await playerB.call('getMatch', { matchId })).toMatchObject({ status: 'void' });
  });

  it("withdraws the player's tournament entry", async ({ server }) => {
    const { organiser, players, tournamentId } = await createOpenTournament(server, 1);

    await correctBirthDate(server, players[0]);

    expect(await organiser.call('getTournament', { tournamentId })).toMatchObject({ entrantCount: 0 });
  });

  it('takes the player off the court leaderboard', async ({ server }) => {
    const { playerA, playerB, court } = await createModeratedResult(server);

    await correctBirthDate(server, playerA);

    expect(await playerB.call('getCourtLeaderboard', { courtId: court.id })).toMatchObject({ crownHolder: null });
  });

  it.for(['playerA', 'playerB'])('hides the match from an outsider in the history of %s', async (key, { server }) => {
    const result = await createModeratedResult(server);
    const outsider = await createTestPlayer(server);

    await correctBirthDate(server, result.playerA);

    expect(await outsider.call('listMatchHistory', { kind: 'player', id: result[key].id })).toMatchObject({
      matches: [],
    });
  });

  it('keeps the match in the history that the opponent sees', async ({ server }) => {
    const { playerA, playerB, matchId } = await createModeratedResult(server);

    await correctBirthDate(server, playerA);

    expect(await playerB.call('listMatchHistory', { kind: 'player', id: playerB.id })).toMatchObject({
      matches: [{ id: matchId }],
    });
  });

  it('refuses the page of the match to an outsider', async ({ server }) => {
    const { playerA, matchId } = await createModeratedResult(server);
    const outsider = await createTestPlayer(server);

    await correctBirthDate(server, playerA);

    await expect(outsider.call('getMatch', { matchId })).rejects.toMatchObject({ code: 'not_found' });
  });

  it("refuses the player's closed offer to an outsider", async ({ server }) => {
    const { poster, offerId } = await createPostedOffer(server);
    const outsider = await createTestPlayer(server);

    await correctBirthDate(server, poster);

    await expect(outsider.call('getOffer', { offerId })).rejects.toMatchObject({ code: 'not_found' });
  });

  it('keeps the offer and its match for the captain whose request was accepted', async ({ server }) => {
    const { team, rivalTeam, offerId, requestId } = await createRequestedTeamOffer(server);
    const { matchId } = await team.captain.call('acceptOfferRequest', { offerId, requestId });

    await correctBirthDate(server, team.members[1]);

    expect(await rivalTeam.captain.call('getOffer', { offerId })).toMatchObject({ matchId });
  });

  it('omits the match from the offer for a teammate who did not play', async ({ server }) => {
    const { team, rivalTeam, offerId, requestId } = await createRequestedTeamOffer(server, 4);
    const { matchId } = await team.captain.call('acceptOfferRequest', { offerId, requestId });
    await confirmPosterWin(server, matchId, [team.captain, rivalTeam.captain]);

    await correctBirthDate(server, team.members[1]);

    expect(await team.members[3].call('getOffer', { offerId })).toMatchObject({ status: 'matched', matchId: null });
  });

  it('does not show the rating of an anonymous entrant', async ({ server }) => {
    const { playerA, playerB, court } = await createModeratedResult(server);
    const { id: tournamentId } = await createTestTournament(playerB, court.id, { startsAt: '2027-01-11T20:00:00Z' });
    for (const player of [playerA, playerB]) await registerTestPlayer(player, tournamentId);
    await finishTestTournament(playerB, tournamentId);
    const outsider = await createTestPlayer(server);

    await correctBirthDate(server, playerA);

    const { entrants } = await outsider.call('getTournament', { tournamentId });
    expect(entrants[0]).toMatchObject({ name: 'Player', rating: 1000 });
  });

  it('keeps the page of the match for a moderator', async ({ server }) => {
    const { playerA, matchId } = await createModeratedResult(server);

    const moderator = await correctBirthDate(server, playerA);

    expect(await moderator.call('getMatch', { matchId })).toMatchObject({ id: matchId });
  });

  it.for(['champion', 'organiser'])(
    'does not identify the %s of a tournament to an outsider',
    async (role, { server }) => {
      const { organiser, players, tournamentId } = await createOpenTournament(server, 2);
      await finishTestTournament(organiser, tournamentId);
      const player = { champion: players[0], organiser }[role];
      const outsider = await createTestPlayer(server);

      await correctBirthDate(server, player);

      const response = JSON.stringify(await outsider.call('getTournament', { tournamentId }));
      expect(response).not.toContain(player.id);
      expect(response).not.toContain(player.displayName);
    },
  );

  it('keeps an anonymous champion among the entrants', async ({ server }) => {
    const { organiser, players, tournamentId } = await createOpenTournament(server, 2);
    await finishTestTournament(organiser, tournamentId);
    const outsider = await createTestPlayer(server);

    await correctBirthDate(server, players[0]);

    const { entrants, championId } = await outsider.call('getTournament', { tournamentId });
    expect(entrants).toMatchObject([{ id: championId, name: 'Player' }, { name: players[1].displayName }]);
  });

  it('names the player to another entrant of the tournament', async ({ server }) => {
    const { organiser, players, tournamentId } = await createOpenTournament(server, 2);
    await finishTestTournament(organiser, tournamentId);

    await correctBirthDate(server, players[0]);

    expect(await players[1].call('getTournament', { tournamentId })).toMatchObject({ championId: players[0].id });
  });

  it("hides the player's title from other players", async ({ server }) => {
    const { organiser, players, tournamentId } = await createOpenTournament(server, 2);
    await finishTestTournament(organiser, tournamentId);

    await correctBirthDate(server, players[0]);

    expect(await organiser.call('getPlayer', { playerId: players[0].id })).toMatchObject({ titles: [] });
  });

  it.for([
    ['2027-06-01T03:59:59Z', ['DreDay']],
    ['2027-06-01T04:00:00Z', ['JayRock', 'DreDay']],
  ])('lists the player globally only from the birthday: %s', async ([time, expectedNames], { server }) => {
    const { playerA, playerB } = await createModeratedResult(server);
    await correctBirthDate(server, playerA);
    server.clock.setTime(time);

    await server.runScheduledTasks();

    expect(await listLeaderboardNames(await signInTestPlayer(server, playerB.id))).toEqual(expectedNames);
  });
});

describe('a correction to under 13', () => {
  it('is refused without confirmation', async ({ server }) => {
    const player = await createTestPlayer(server);

    await expect(correctBirthDate(server, player, '2014-01-11')).rejects.toMatchObject({ code: 'below_minimum_age' });
  });

  it('ends the session at once', async ({ server }) => {
    const player = await createTestPlayer(server);

    await correctBirthDate(server, player, '2014-01-11', { isDeletionConfirmed: true });

    await expect(player.call('getProfile')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('deletes the account', async ({ server }) => {
    const player = await createTestPlayer(server);
    const moderator = await correctBirthDate(server, player, '2014-01-11', { isDeletionConfirmed: true });

    await server.runJobs();

    expect(await moderator.call('getPlayer', { playerId: player.id })).toEqual({ status: 'deleted', id: player.id });
  });
});
