import { HOUR_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { createModeratedDispute, createModeratedResult, performTestAction } from '../../../test/factories/moderation';
import { it } from '../../../test/fixtures';
import { changeModeratorRole } from './change-moderator-role';

async function getRating(player) {
  return (await player.call('getPlayer', { playerId: player.id })).rating.rating;
}

describe('decideDispute', () => {
  it("shows the moderator both sides' submissions", async ({ server }) => {
    const { moderator, matchId } = await createModeratedDispute(server);

    const { target } = await moderator.call('getModerationCase', { targetType: 'match', targetId: matchId });

    expect(target.sides).toMatchObject({
      a: { name: 'JayRock', claim: { a: 21, b: 11 } },
      b: { name: 'DreDay', claim: { a: 18, b: 21 } },
    });
  });

  it('applies the ratings of the chosen score', async ({ server }) => {
    const { moderator, playerA, playerB, matchId } = await createModeratedDispute(server);

    await performTestAction(moderator, 'decideDispute', { matchId, score: { a: 21, b: 11 } });

    expect([await getRating(playerA), await getRating(playerB)]).toEqual([1021, 979]);
  });

  it('voids the match without a score', async ({ server }) => {
    const { moderator, playerA, matchId } = await createModeratedDispute(server);

    await performTestAction(moderator, 'decideDispute', { matchId, score: null });

    expect(await playerA.call('getMatch', { matchId })).toMatchObject({ status: 'void', voidReason: 'moderator' });
  });

  it('resolves the report that the dispute raised', async ({ server }) => {
    const { moderator, matchId } = await createModeratedDispute(server);
    server.clock.advanceTime(48 * HOUR_MS);
    await server.runScheduledTasks();

    await performTestAction(moderator, 'decideDispute', { matchId, score: null });

    const { reports } = await moderator.call('listReports', { status: 'resolved' });
    expect(reports).toMatchObject([
      { reason: 'unresolved_dispute', status: 'actioned', targetName: 'JayRock vs DreDay' },
    ]);
  });

  it('refuses a moderator who played in the match', async ({ server }) => {
    const { playerA, matchId } = await createModeratedDispute(server);
    await changeModeratorRole(server.database, { email: playerA.email, isModerator: true, now: server.clock.getNow() });

    await expect(
      performTestAction(playerA, 'decideDispute', { matchId, score: { a: 21, b: 11 } }),
    ).rejects.toMatchObject({
      code: 'conflict_of_interest',
    });
  });
});

describe('reverseMatch', () => {
  it('restores both ratings', async ({ server }) => {
    const { moderator, playerA, playerB, matchId } = await createModeratedResult(server);

    await performTestAction(moderator, 'reverseMatch', { matchId });

    expect([await getRating(playerA), await getRating(playerB)]).toEqual([1000, 1000]);
  });

  it('refuses a match that is already reversed', async ({ server }) => {
    const { moderator, matchId } = await createModeratedResult(server);
    await performTestAction(moderator, 'reverseMatch', { matchId });

    await expect(performTestAction(moderator, 'reverseMatch', { matchId })).rejects.toMatchObject({
      code: 'match_not_confirmed',
    });
  });
});
