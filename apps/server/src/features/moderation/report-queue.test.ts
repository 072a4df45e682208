import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import {
  createModeratedMatch,
  createReportedMessage,
  createTestModerator,
  createTestReport,
  listAccountNotifications,
  performTestAction,
} from '../../../test/factories/moderation';
import { createTestPlayer, createTestPlayers, UNDER_SIXTEEN_BIRTH_DATE } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { changeModeratorRole } from './change-moderator-role';

async function listReportIds(moderator, status = 'open') {
  return (await moderator.call('listReports', { status })).reports.map(({ id }) => id);
}

describe('listReports', () => {
  it('refuses a player without the moderator role', async ({ server }) => {
    const player = await createTestPlayer(server);

    await expect(listReportIds(player)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it("lists a report about a minor's safety first, then the oldest", async ({ server }) => {
    const [reporter, player] = await createTestPlayers(server, 2);
    const reportIds = [];
    for (const reason of ['spam', 'cheating', 'minor_safety']) {
      reportIds.push(await createTestReport(reporter, 'user', player.id, { reason }));
      server.clock.advanceTime(1000);
    }

    expect(await listReportIds(await createTestModerator(server))).toEqual([reportIds[2], reportIds[0], reportIds[1]]);
  });

  it.for(['open', 'resolved'])('pages through 31 %s reports with equal times', async (status, { server }) => {
    const [reporter, player] = await createTestPlayers(server, 2);
    const moderator = await createTestModerator(server);
    for (let index = 0; index < 31; index++)
      await createTestReport(reporter, 'user', player.id, { details: `${index}` });
    if (status === 'resolved') await performTestAction(moderator, 'suspendPlayer', { playerId: player.id });

    const firstPage = await moderator.call('listReports', { status });
    const secondPage = await moderator.call('listReports', { status, cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.reports, ...secondPage.reports].map(({ id }) => id)).size).toBe(31);
    expect(secondPage).toMatchObject({ reports: [{}], nextCursor: null });
  });

  it('hides a report about the moderator from that moderator', async ({ server }) => {
    const moderator = await createTestModerator(server);
    await createTestReport(await createTestPlayer(server), 'user', moderator.id);

    expect(await listReportIds(moderator)).toEqual([]);
  });

  it('hides a report about a match from a moderator who plays in it', async ({ server }) => {
    const { playerA, playerB, matchId } = await createModeratedMatch(server);
    await changeModeratorRole(server.database, { email: playerA.email, isModerator: true, now: server.clock.getNow() });
    await createTestReport(playerB, 'match', matchId);

    expect(await listReportIds(playerA)).toEqual([]);
  });
});

describe('getReport', () => {
  it("lists the other reports about a message's sender", async ({ server }) => {
    const { sender, recipient, moderator, reportId } = await createReportedMessage(server);
    const otherReportId = await createTestReport(recipient, 'user', sender.id);

    const { relatedReports } = await moderator.call('getReport', { reportId });

    expect(relatedReports).toMatchObject([{ id: otherReportId, targetName: 'Loudmouth' }]);
  });
});

describe('dismissReport', () => {
  it('moves the report to the resolved list', async ({ server }) => {
    const { moderator, reportId } = await createReportedMessage(server);

    await performTestAction(moderator, 'dismissReport', { reportId });

    expect([await listReportIds(moderator), await listReportIds(moderator, 'resolved')]).toEqual([[], [reportId]]);
  });

  it('tells the reporter the outcome', async ({ server }) => {
    const { recipient, moderator, reportId } = await createReportedMessage(server);

    await performTestAction(moderator, 'dismissReport', { reportId });

    expect(await listAccountNotifications(recipient)).toMatchObject([
      { body: expect.stringContaining('found nothing') },
    ]);
  });

  it('leaves another report about the same target open', async ({ server }) => {
    const { recipient, moderator, messageId, reportId } = await createReportedMessage(server);
    const otherReportId = await createTestReport(recipient, 'message', messageId, { reason: 'spam' });

    await performTestAction(moderator, 'dismissReport', { reportId });

    expect(await listReportIds(moderator)).toEqual([otherReportId]);
  });

  it('admits one of two concurrent dismissals', async ({ server }) => {
    const { moderator, reportId } = await createReportedMessage(server);
    const moderators = [moderator, await createTestModerator(server)];

    const results = await Promise.allSettled(
      moderators.map((actor) => performTestAction(actor, 'dismissReport', { reportId })),
    );

    expect(results.map((result) => result.reason?.code ?? 'dismissed').sort()).toEqual([
      'dismissed',
      'report_resolved',
    ]);
  });
});

describe('searchModerationTargets', () => {
  it.for(['lil t', ' THEO@example.com '])('finds a suspended under-16 by %j', async (query, { server }) => {
    const moderator = await createTestModerator(server);
    const overrides = { displayName: 'Lil Theo', email: 'theo@example.com', birthDate: UNDER_SIXTEEN_BIRTH_DATE };
    await performTestAction(moderator, 'suspendPlayer', { playerId: (await createTestPlayer(server, overrides)).id });

    const { players } = await moderator.call('searchModerationTargets', { query });

    expect(players).toMatchObject([{ displayName: 'Lil Theo', status: 'suspended' }]);
  });

  it('finds a hidden court', async ({ server }) => {
    const moderator = await createTestModerator(server);
    await performTestAction(moderator, 'hideCourt', { courtId: (await createTestCourt(moderator)).id });

    const { courts } = await moderator.call('searchModerationTargets', { query: 'river' });

    expect(courts).toMatchObject([{ name: 'Riverside Park', status: 'hidden' }]);
  });
});
