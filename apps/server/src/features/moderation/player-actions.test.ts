import { CLOSE_CODES } from '@streetball/core/contract/realtime';
import { describe, expect } from 'vitest';
import {
  createModeratedMatch,
  createModeratedResult,
  createTestModerator,
  createTestReport,
  listAccountNotifications,
  performTestAction,
} from '../../../test/factories/moderation';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createAcceptedTeamOffer, createRequestedOffer } from '../../../test/factories/offers';
import { createTestPlayer, createTestPlayers, signInTestPlayer } from '../../../test/factories/players';
import { createHostedRun } from '../../../test/factories/runs';
import { createTestTeam } from '../../../test/factories/teams';
import { createOpenTournament } from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

async function performPlayerAction(server, routeName, player) {
  return performTestAction(await createTestModerator(server), routeName, { playerId: player.id });
}

async function listLeaderboardNames(viewer) {
  return (await viewer.call('getLeaderboard', { format: '1v1' })).entries.map(({ name }) => name);
}

describe('suspendPlayer', () => {
  it('ends every session', async ({ server }) => {
    const player = await createTestPlayer(server);
    const secondDevice = await signInTestPlayer(server, player.id);

    await performPlayerAction(server, 'suspendPlayer', player);

    for (const device of [player, secondDevice]) {
      await expect(device.call('getProfile')).rejects.toMatchObject({ code: 'unauthenticated' });
    }
  });

  it('closes a socket on another server instance', async ({ server, secondServer }) => {
    const player = await createTestPlayer(server);
    const socket = await connectSocket(secondServer, player);

    await performPlayerAction(server, 'suspendPlayer', player);

    expect(await socket.closed).toBe(CLOSE_CODES.unauthenticated);
  });

  it("cancels the player's run", async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    const viewer = await createTestPlayer(server);

    await performPlayerAction(server, 'suspendPlayer', host);

    expect(await viewer.call('getRun', { runId })).toMatchObject({ status: 'cancelled' });
  });

  it("withdraws the player's offer", async ({ server }) => {
    const { poster, requester, offerId } = await createRequestedOffer(server);

    await performPlayerAction(server, 'suspendPlayer', poster);

    expect(await requester.call('getOffer', { offerId })).toMatchObject({ status: 'withdrawn' });
  });

  it("voids the player's unstarted match", async ({ server }) => {
    const { playerA, playerB, matchId } = await createModeratedMatch(server);

    await performPlayerAction(server, 'suspendPlayer', playerA);

    expect(await playerB.call('getMatch', { matchId })).toMatchObject({ status: 'void' });
  });

  it('takes a captain off the roster and passes on the captaincy', async ({ server }) => {
    const { teamId, members } = await createTestTeam(server, 2);
    const [captain, teammate] = members;

    await performPlayerAction(server, 'suspendPlayer', captain);

    expect((await teammate.call('getTeamPage', { teamId })).members).toMatchObject([
      { id: teammate.id, isCaptain: true },
    ]);
  });

  it('voids the unstarted match of a team that is left with two players', async ({ server }) => {
    const { team, rivalTeam, matchId } = await createAcceptedTeamOffer(server);

    await performPlayerAction(server, 'suspendPlayer', team.members[1]);

    expect(await rivalTeam.captain.call('getMatch', { matchId })).toMatchObject({ status: 'void' });
  });

  it("cancels the player's tournament", async ({ server }) => {
    const { organiser, players, tournamentId } = await createOpenTournament(server, 1);

    await performPlayerAction(server, 'suspendPlayer', organiser);

    expect(await players[0].call('getTournament', { tournamentId })).toMatchObject({ status: 'cancelled' });
  });

  it('takes the player off the global leaderboard', async ({ server }) => {
    const { playerA, playerB } = await createModeratedResult(server);

    await performPlayerAction(server, 'suspendPlayer', playerA);

    expect(await listLeaderboardNames(playerB)).toEqual(['DreDay']);
  });

  it('takes the player off a court leaderboard', async ({ server }) => {
    const { playerA, playerB, court } = await createModeratedResult(server);

    await performPlayerAction(server, 'suspendPlayer', playerA);

    expect(await playerB.call('getCourtLeaderboard', { courtId: court.id })).toMatchObject({
      crownHolder: null,
      standings: [{ rank: 1, player: { id: playerB.id } }],
    });
  });

  it('tells each reporter of the player once', async ({ server }) => {
    const [player, reporter] = await createTestPlayers(server, 2);
    for (const reason of ['spam', 'cheating']) await createTestReport(reporter, 'user', player.id, { reason });

    await performPlayerAction(server, 'suspendPlayer', player);

    expect(await listAccountNotifications(reporter)).toMatchObject([{ body: expect.stringContaining('took action') }]);
  });

  it('refuses the moderator as the target', async ({ server }) => {
    const moderator = await createTestModerator(server);

    await expect(performTestAction(moderator, 'suspendPlayer', { playerId: moderator.id })).rejects.toMatchObject({
      code: 'conflict_of_interest',
    });
  });

  it('refuses another moderator as the target', async ({ server }) => {
    const otherModerator = await createTestModerator(server);

    await expect(performPlayerAction(server, 'suspendPlayer', otherModerator)).rejects.toMatchObject({
      code: 'target_is_moderator',
    });
  });
});

describe('reinstatePlayer', () => {
  it('makes a new session valid', async ({ server }) => {
    const player = await createTestPlayer(server);
    await performPlayerAction(server, 'suspendPlayer', player);

    await performPlayerAction(server, 'reinstatePlayer', player);

    expect(await (await signInTestPlayer(server, player.id)).call('getProfile')).toMatchObject({ id: player.id });
  });

  it('leaves the earlier session invalid', async ({ server }) => {
    const player = await createTestPlayer(server);
    await performPlayerAction(server, 'suspendPlayer', player);

    await performPlayerAction(server, 'reinstatePlayer', player);

    await expect(player.call('getProfile')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('returns the player to the global leaderboard', async ({ server }) => {
    const { playerA, playerB } = await createModeratedResult(server);
    await performPlayerAction(server, 'suspendPlayer', playerA);

    await performPlayerAction(server, 'reinstatePlayer', playerA);

    expect(await listLeaderboardNames(playerB)).toEqual(['JayRock', 'DreDay']);
  });

  it('returns the crown to the player', async ({ server }) => {
    const { playerA, playerB, court } = await createModeratedResult(server);
    await performPlayerAction(server, 'suspendPlayer', playerA);

    await performPlayerAction(server, 'reinstatePlayer', playerA);

    const { crownHolder } = await playerB.call('getCourtLeaderboard', { courtId: court.id });
    expect(crownHolder).toMatchObject({ player: { id: playerA.id } });
  });

  it('refuses a player who is not suspended', async ({ server }) => {
    const player = await createTestPlayer(server);

    await expect(performPlayerAction(server, 'reinstatePlayer', player)).rejects.toMatchObject({
      code: 'target_state_changed',
    });
  });
});

describe('resetDisplayName', () => {
  it('replaces the name with a neutral one', async ({ server }) => {
    const player = await createTestPlayer(server, { displayName: 'Rude Name' });

    await performPlayerAction(server, 'resetDisplayName', player);

    expect((await player.call('getProfile')).displayName).toMatch(/^Player \d{12}$/);
  });

  it("deletes other players' notifications that show the old name", async ({ server }) => {
    const { poster, requester } = await createRequestedOffer(server);

    await performPlayerAction(server, 'resetDisplayName', requester);

    expect(await listTestNotifications(poster)).toEqual([]);
  });
});
