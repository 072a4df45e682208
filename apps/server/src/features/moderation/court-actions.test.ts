import { describe, expect } from 'vitest';
import { createTestCourt, getPositionNorth, TEST_POSITION } from '../../../test/factories/courts';
import {
  createModeratedMatch,
  createModeratedResult,
  createTestModerator,
  performTestAction,
} from '../../../test/factories/moderation';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createPostedOffer } from '../../../test/factories/offers';
import { createTestPlayer } from '../../../test/factories/players';
import { createHostedRun } from '../../../test/factories/runs';
import { createRecruitingTeam } from '../../../test/factories/teams';
import { createOpenTournament } from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';

async function performCourtAction(server, routeName, court, input = {}) {
  const moderator = await createTestModerator(server);
  await performTestAction(moderator, routeName, { courtId: court.id, ...input });
  return moderator;
}

async function createCourt(server) {
  return createTestCourt(await createTestPlayer(server));
}

describe('editCourt', () => {
  it('renames a court, so that search finds the new name', async ({ server }) => {
    const moderator = await performCourtAction(server, 'editCourt', await createCourt(server), {
      details: { name: 'The Cage' },
    });

    expect((await moderator.call('searchCourts', { query: 'cage' })).courts).toMatchObject([{ name: 'The Cage' }]);
  });

  it('moves a court into the time zone of its new position', async ({ server }) => {
    const court = await createCourt(server);

    const moderator = await performCourtAction(server, 'editCourt', court, {
      details: {},
      position: { lat: 41.88, lng: -87.63 },
    });

    const page = await moderator.call('getCourtPage', { courtId: court.id });
    expect(page.court).toMatchObject({ lat: 41.88, timeZone: 'America/Chicago' });
  });

  it('logs the fields whose value changed', async ({ server }) => {
    const details = { name: 'Riverside Park', hoopCount: 6 };

    const moderator = await performCourtAction(server, 'editCourt', await createCourt(server), { details });

    expect((await moderator.call('listAuditEntries')).entries[0].summary).toBe('Changed: hoops');
  });

  it.for([
    [0.5, 'Changed: nothing'],
    [2, 'Changed: position'],
  ])('logs a position %s m away as "%s"', async ([distanceMeters, expectedSummary], { server }) => {
    const input = { details: {}, position: getPositionNorth(distanceMeters) };

    const moderator = await performCourtAction(server, 'editCourt', await createCourt(server), input);

    expect((await moderator.call('listAuditEntries')).entries[0].summary).toBe(expectedSummary);
  });
});

describe('hideCourt', () => {
  it('takes the court off the map', async ({ server }) => {
    const moderator = await performCourtAction(server, 'hideCourt', await createCourt(server));

    expect((await moderator.call('getMapArea', TEST_POSITION)).courts).toEqual([]);
  });

  it('cancels a run', async ({ server }) => {
    const { host, court, runId } = await createHostedRun(server);

    await performCourtAction(server, 'hideCourt', court);

    expect(await host.call('getRun', { runId })).toMatchObject({ status: 'cancelled' });
  });

  it('tells the host of a cancelled run', async ({ server }) => {
    const { host, court } = await createHostedRun(server);

    await performCourtAction(server, 'hideCourt', court);

    expect(await listTestNotifications(host)).toMatchObject([{ title: 'Run cancelled: court removed' }]);
  });

  it('withdraws an offer', async ({ server }) => {
    const { poster, court, offerId } = await createPostedOffer(server);

    await performCourtAction(server, 'hideCourt', court);

    expect(await poster.call('getOffer', { offerId })).toMatchObject({ status: 'withdrawn' });
  });

  it('voids an unstarted match', async ({ server }) => {
    const { playerA, court, matchId } = await createModeratedMatch(server);

    await performCourtAction(server, 'hideCourt', court);

    expect(await playerA.call('getMatch', { matchId })).toMatchObject({ status: 'void' });
  });

  it('cancels a tournament', async ({ server }) => {
    const { organiser, court, tournamentId } = await createOpenTournament(server);

    await performCourtAction(server, 'hideCourt', court);

    expect(await organiser.call('getTournament', { tournamentId })).toMatchObject({ status: 'cancelled' });
  });

  it('ends the recruiting of a team at the court', async ({ server }) => {
    const { court } = await createRecruitingTeam(server);

    await performCourtAction(server, 'hideCourt', court);

    const teams = await server.database.selectFrom('teams').select(['homeCourtId', 'isRecruiting']).execute();
    expect(teams).toEqual([{ homeCourtId: null, isRecruiting: false }]);
  });

  it('ends a check-in', async ({ server }) => {
    const court = await createCourt(server);
    await (await createTestPlayer(server)).call('checkIn', { courtId: court.id, ...TEST_POSITION });

    await performCourtAction(server, 'hideCourt', court);

    expect(await server.database.selectFrom('checkIns').selectAll().execute()).toEqual([]);
  });
});

describe('restoreCourt', () => {
  it('brings back the court with its crown holder', async ({ server }) => {
    const { playerA, court } = await createModeratedResult(server);
    await performCourtAction(server, 'hideCourt', court);

    await performCourtAction(server, 'restoreCourt', court);

    const { crownHolder } = await playerA.call('getCourtLeaderboard', { courtId: court.id });
    expect(crownHolder.player.displayName).toBe('JayRock');
  });

  it('refuses a court that is listed', async ({ server }) => {
    await expect(performCourtAction(server, 'restoreCourt', await createCourt(server))).rejects.toMatchObject({
      code: 'target_state_changed',
    });
  });
});
