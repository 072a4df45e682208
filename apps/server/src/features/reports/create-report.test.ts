import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createDirectChannel, createTestMessage, createTestMessages } from '../../../test/factories/chat';
import { createTestCourt } from '../../../test/factories/courts';
import {
  createModeratedDispute,
  createReportedMessage,
  createTestModerator,
  createTestReport,
} from '../../../test/factories/moderation';
import { createTestPlayer, createTestPlayers } from '../../../test/factories/players';
import { createTestTeam } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';
import { runTransaction } from '../../infrastructure/database/transaction';
import { createSystemReport } from './create-report';

async function getEvidenceTexts(server, reportId) {
  const moderator = await createTestModerator(server);
  const { evidence } = await moderator.call('getReport', { reportId });
  return evidence.map((item) => item.text);
}

async function countReports(server) {
  return (await server.database.selectFrom('reports').select('id').execute()).length;
}

describe('report evidence', () => {
  it('keeps a display name that later changes', async ({ server }) => {
    const player = await createTestPlayer(server, { displayName: 'Rude Name' });
    const reportId = await createTestReport(await createTestPlayer(server), 'user', player.id);

    await player.call('updateProfile', { displayName: 'Polite Name' });

    expect(await getEvidenceTexts(server, reportId)).toEqual(['Rude Name']);
  });

  it('holds a message and only the five before it', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    await createTestMessages(server, sender, channelId, 6);
    const message = await createTestMessage(server, sender, channelId, 'Reported');
    await createTestMessage(server, sender, channelId, 'Later');

    const reportId = await createTestReport(recipient, 'message', message.id);

    expect(await getEvidenceTexts(server, reportId)).toEqual([
      ...['Message 2', 'Message 3', 'Message 4', 'Message 5', 'Message 6'],
      'Reported',
    ]);
  });

  it("holds a court's name and access notes", async ({ server }) => {
    const player = await createTestPlayer(server);
    const court = await createTestCourt(player);
    await player.call('updateCourt', { courtId: court.id, accessNotes: 'Buy followers here' });

    const reportId = await createTestReport(player, 'court', court.id);

    expect(await getEvidenceTexts(server, reportId)).toEqual(['Riverside Park', 'Buy followers here']);
  });

  it("holds a team's name", async ({ server }) => {
    const { teamId } = await createTestTeam(server, 1);

    const reportId = await createTestReport(await createTestPlayer(server), 'team', teamId);

    expect(await getEvidenceTexts(server, reportId)).toEqual(['Glass Cleaners']);
  });

  it("holds both of a match's submissions", async ({ server }) => {
    const { playerA, matchId } = await createModeratedDispute(server);

    const reportId = await createTestReport(playerA, 'match', matchId);

    expect(await getEvidenceTexts(server, reportId)).toEqual(['21–11', '18–21']);
  });
});

describe('createReport', () => {
  it('refuses a message from a chat that the reporter is not in', async ({ server }) => {
    const { messageId } = await createReportedMessage(server);
    const nonMember = await createTestPlayer(server);

    await expect(createTestReport(nonMember, 'message', messageId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it.for(['user', 'message', 'court', 'team', 'match'])('refuses an unknown %s', async (targetType, { server }) => {
    const reporter = await createTestPlayer(server);

    await expect(createTestReport(reporter, targetType, randomUUID())).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses a report about the reporter', async ({ server }) => {
    const reporter = await createTestPlayer(server);

    await expect(createTestReport(reporter, 'user', reporter.id)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it.for([
    { reason: 'duplicate_court' },
    { reason: 'unresolved_dispute' },
    { details: ' ' },
    { details: 'x'.repeat(1001) },
  ])('refuses invalid input %#', async (overrides, { server }) => {
    const [reporter, player] = await createTestPlayers(server, 2);

    await expect(createTestReport(reporter, 'user', player.id, overrides)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  it('accepts a player who has blocked the reporter', async ({ server }) => {
    const [reporter, player] = await createTestPlayers(server, 2);
    await player.call('blockPlayer', { playerId: reporter.id });

    await createTestReport(reporter, 'user', player.id);

    expect(await countReports(server)).toBe(1);
  });

  it('stores a retry once', async ({ server }) => {
    const [reporter, player] = await createTestPlayers(server, 2);
    const id = randomUUID();

    await Promise.all([1, 2].map(() => createTestReport(reporter, 'user', player.id, { id })));

    expect(await countReports(server)).toBe(1);
  });

  it('stores a repeat of an open report once', async ({ server }) => {
    const [reporter, player] = await createTestPlayers(server, 2);
    await createTestReport(reporter, 'user', player.id);

    await createTestReport(reporter, 'user', player.id);

    expect(await countReports(server)).toBe(1);
  });

  it('keeps a second report that adds new details', async ({ server }) => {
    const [reporter, player] = await createTestPlayers(server, 2);
    await createTestReport(reporter, 'user', player.id);

    await createTestReport(reporter, 'user', player.id, { details: 'It happened again' });

    expect(await countReports(server)).toBe(2);
  });

  it("refuses the id of another player's report", async ({ server }) => {
    const [reporter, otherReporter, player] = await createTestPlayers(server, 3);
    const id = await createTestReport(reporter, 'user', player.id);

    await expect(createTestReport(otherReporter, 'user', player.id, { id })).rejects.toMatchObject({
      code: 'id_conflict',
    });
  });

  it("refreshes a moderator's queue", async ({ server }) => {
    const [reporter, player] = await createTestPlayers(server, 2);
    const socket = await connectSocket(server, await createTestModerator(server));

    await createTestReport(reporter, 'user', player.id);

    await expect.poll(() => socket.frames).toContainEqual({ type: 'changed', topic: 'account:moderation' });
  });
});

describe('createSystemReport', () => {
  it('raises one report per match and reason', async ({ server }) => {
    const { matchId } = await createModeratedDispute(server);

    for (const reason of ['unresolved_dispute', 'unresolved_dispute', 'repeated_opponents'] as const) {
      await runTransaction(server.context, (transaction) =>
        createSystemReport(transaction, { matchId, reason, evidence: '' }),
      );
    }

    expect(await countReports(server)).toBe(2);
  });
});
