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
import { it } from '../../../test/fixtures';
import { runTransaction } from '../../infrastructure/database/transaction';
import { removeUserFromModeration } from './remove-user';

async function listEntries(moderator) {
  return (await moderator.call('listAuditEntries')).entries;
}

describe('the audit log', () => {
  it('records the moderator, type, target, note and time', async ({ server }) => {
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
