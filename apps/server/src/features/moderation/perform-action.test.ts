import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createTestCourt } from '../../../test/factories/courts';
import {
  createModeratedResult,
  createReportedMessage,
  createTestModerator,
  createTestReport,
  performTestAction,
} from '../../../test/factories/moderation';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { runTransaction } from '../../infrastructure/database/transaction';
import { changeModeratorRole } from './change-moderator-role';
import { removeUserFromModeration } from './remove-user';

async function listEntries(moderator) {
  return (await moderator.call('listAuditEntries')).entries;
}

function changeRole(server, email, isModerator) {
  return changeModeratorRole(server.database, { email, isModerator, now: server.clock.getNow() });
}

describe('the audit log', () => {
  it('records who did what to whom, and why', async ({ server }) => {
    const { sender, moderator } = await createReportedMessage(server);

    await performTestAction(moderator, 'suspendPlayer', { playerId: sender.id, note: 'Third report' });

    expect((await listEntries(moderator))[0]).toMatchObject({
      type: 'suspend_user',
      moderatorName: moderator.displayName,
      targetName: 'Loudmouth',
      note: 'Third report',
      createdAt: '2027-01-10T18:00:00.000Z',
    });
  });

  it('records a retried action once', async ({ server }) => {
    const { sender, moderator } = await createReportedMessage(server);
    const input = { id: randomUUID(), playerId: sender.id };

    await Promise.all([1, 2].map(() => performTestAction(moderator, 'suspendPlayer', input)));

    expect((await listEntries(moderator)).map(({ type }) => type)).toEqual(['suspend_user', 'grant_moderator']);
  });

  it('refuses the id of a different action', async ({ server }) => {
    const { sender, moderator } = await createReportedMessage(server);
    const input = { id: randomUUID(), playerId: sender.id };
    await performTestAction(moderator, 'suspendPlayer', input);

    await expect(performTestAction(moderator, 'reinstatePlayer', input)).rejects.toMatchObject({ code: 'id_conflict' });
  });

  it('continues after 30 entries', async ({ server }) => {
    const moderator = await createTestModerator(server);
    const { id: courtId } = await createTestCourt(moderator);
    for (let count = 0; count < 30; count++) await performTestAction(moderator, 'editCourt', { courtId, details: {} });
    const { nextCursor } = await moderator.call('listAuditEntries');

    const page = await moderator.call('listAuditEntries', { cursor: nextCursor });

    expect(page).toMatchObject({ entries: [{ type: 'grant_moderator' }], nextCursor: null });
  });

  it('erases the notes about a deleted player', async ({ server }) => {
    const { sender, moderator, messageId } = await createReportedMessage(server);
    await performTestAction(moderator, 'removeReportedMessage', { messageId, note: 'Loudmouth again' });

    await runTransaction(server.context, (transaction) => removeUserFromModeration(transaction, sender.id));

    expect((await listEntries(moderator))[0]).toMatchObject({ type: 'remove_message', note: '' });
  });
});

describe('reportId', () => {
  it("resolves a message's report by an action on its sender", async ({ server }) => {
    const { sender, moderator, reportId } = await createReportedMessage(server);

    await performTestAction(moderator, 'suspendPlayer', { playerId: sender.id, reportId });

    expect((await moderator.call('getReport', { reportId })).report.status).toBe('actioned');
  });

  it("resolves a match's report by an action on one of its players", async ({ server }) => {
    const { playerA, playerB, moderator, matchId } = await createModeratedResult(server);
    const reportId = await createTestReport(playerB, 'match', matchId);

    await performTestAction(moderator, 'suspendPlayer', { playerId: playerA.id, reportId });

    expect((await moderator.call('getReport', { reportId })).report.status).toBe('actioned');
  });

  it('is refused for an action on an unrelated target', async ({ server }) => {
    const { recipient, moderator, reportId } = await createReportedMessage(server);

    await expect(
      performTestAction(moderator, 'suspendPlayer', { playerId: recipient.id, reportId }),
    ).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('changeModeratorRole', () => {
  it('grants the role to an email in any case, with spaces around it', async ({ server }) => {
    const player = await createTestPlayer(server, { email: 'rae@example.com' });

    await changeRole(server, ' Rae@Example.com ', true);

    expect(await player.call('getProfile')).toMatchObject({ isModerator: true });
  });

  it('revokes the role from an open session', async ({ server }) => {
    const moderator = await createTestModerator(server);

    await changeRole(server, moderator.email, false);

    await expect(listEntries(moderator)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('reports a repeated grant as no change', async ({ server }) => {
    const moderator = await createTestModerator(server);

    expect(await changeRole(server, moderator.email, true)).toMatchObject({ hasChanged: false });
  });

  it('names an unknown email', async ({ server }) => {
    await expect(changeRole(server, 'nobody@example.com', true)).rejects.toThrow(
      'No account has the email "nobody@example.com"',
    );
  });

  it('refuses a 17-year-old', async ({ server }) => {
    const player = await createTestPlayer(server, { birthDate: '2009-01-11' });

    await expect(changeRole(server, player.email, true)).rejects.toThrow('is under 18');
  });
});
