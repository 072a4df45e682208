import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createModeratedMatch } from '../../../test/factories/moderation';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createChallenge } from '../../../test/factories/offers';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import { createHostedRun } from '../../../test/factories/runs';
import { callCreateTeam } from '../../../test/factories/teams';
import { createOpenTournament } from '../../../test/factories/tournaments';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';

async function listBlockedIds(player) {
  return (await player.call('listBlockedPlayers')).players.map(({ id }) => id);
}

describe('blockPlayer', () => {
  it('lists the most recently blocked player first', async ({ server }) => {
    const [blocker, first, second] = await createTestPlayers(server, 3);
    await blocker.call('blockPlayer', { playerId: first.id });
    server.clock.advanceTime(1000);

    await blocker.call('blockPlayer', { playerId: second.id });

    expect(await listBlockedIds(blocker)).toEqual([second.id, first.id]);
  });

  it('is idempotent', async ({ server }) => {
    const [blocker, blocked] = await createTestPlayers(server, 2);

    await Promise.all([1, 2].map(() => blocker.call('blockPlayer', { playerId: blocked.id })));

    expect(await listBlockedIds(blocker)).toEqual([blocked.id]);
  });

  it("reaches the blocker's other devices", async ({ server }) => {
    const [blocker, blocked] = await createTestPlayers(server, 2);
    const socket = await connectSocket(server, blocker);

    await blocker.call('blockPlayer', { playerId: blocked.id });

    await expect.poll(() => socket.frames).toContainEqual({ type: 'changed', topic: 'account:blocks' });
  });

  it('sends the blocked player no notification', async ({ server }) => {
    const [blocker, blocked] = await createTestPlayers(server, 2);

    await blocker.call('blockPlayer', { playerId: blocked.id });

    expect(await listTestNotifications(blocked)).toEqual([]);
  });

  it('refuses the caller as the target', async ({ server }) => {
    const player = await createTestPlayer(server);

    await expect(player.call('blockPlayer', { playerId: player.id })).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('refuses an unknown player', async ({ server }) => {
    const player = await createTestPlayer(server);

    await expect(player.call('blockPlayer', { playerId: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses block 1,001', async ({ server }) => {
    const [blocker, blocked] = await createTestPlayers(server, 2);
    await sql`
      with inserted as (
        insert into users (email, display_name, display_name_key, birth_date, time_zone, sixteenth_birthday_at,
          eighteenth_birthday_at, skill_level, rules_accepted_at, created_at)
        select n, n, n, '2000-01-01', 'UTC', now(), now(), 3, now(), now() from generate_series(1, 1000) as n
        returning id
      )
      insert into blocks select ${blocker.id}, id, now() from inserted
    `.execute(server.database);

    await expect(blocker.call('blockPlayer', { playerId: blocked.id })).rejects.toMatchObject({
      code: 'block_limit_reached',
    });
  });

  it("removes the blocked player from the blocker's run", async ({ server }) => {
    const { host, runId } = await createHostedRun(server);
    const player = await createTestPlayer(server);
    await player.call('joinRun', { runId });

    await host.call('blockPlayer', { playerId: player.id });

    expect(await player.call('getRun', { runId })).toMatchObject({ isJoined: false });
  });

  it('deletes a team invitation from the blocked player', async ({ server }) => {
    const [captain, invitee] = await createTestPlayers(server, 2);
    await callCreateTeam(captain, { inviteeIds: [invitee.id] });

    await invitee.call('blockPlayer', { playerId: captain.id });

    expect(await server.database.selectFrom('teamMembers').select('userId').execute()).toEqual([
      { userId: captain.id },
    ]);
  });

  it('declines a challenge from the blocked player', async ({ server }) => {
    const { poster, opponent, offerId } = await createChallenge(server);

    await opponent.call('blockPlayer', { playerId: poster.id });

    expect(await poster.call('getOffer', { offerId })).toMatchObject({ status: 'declined' });
  });

  it("removes the blocked player from the blocker's tournament", async ({ server }) => {
    const { organiser, tournamentId, players } = await createOpenTournament(server, 1);

    await organiser.call('blockPlayer', { playerId: players[0].id });

    expect(await organiser.call('getTournament', { tournamentId })).toMatchObject({ entrantCount: 0 });
  });

  it('leaves a match between the two scheduled', async ({ server }) => {
    const { playerA, playerB, matchId } = await createModeratedMatch(server);

    await playerA.call('blockPlayer', { playerId: playerB.id });

    expect(await playerA.call('getMatch', { matchId })).toMatchObject({ status: 'scheduled' });
  });
});

describe('unblockPlayer', () => {
  it('removes the block', async ({ server }) => {
    const [blocker, blocked] = await createTestPlayers(server, 2);
    await blocker.call('blockPlayer', { playerId: blocked.id });

    await blocker.call('unblockPlayer', { playerId: blocked.id });

    expect(await listBlockedIds(blocker)).toEqual([]);
  });

  it('cannot remove a block in the other direction', async ({ server }) => {
    const [blocker, blocked] = await createTestPlayers(server, 2);
    await blocker.call('blockPlayer', { playerId: blocked.id });

    await blocked.call('unblockPlayer', { playerId: blocker.id });

    expect(await listBlockedIds(blocker)).toEqual([blocked.id]);
  });
});
