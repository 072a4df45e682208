import { DAY_MS } from '@streetball/core/rules/durations';
import { describe, expect } from 'vitest';
import { createTeamChannel, createTestMessage } from '../../../test/factories/chat';
import { createReportedMessage, createTestReport } from '../../../test/factories/moderation';
import { it } from '../../../test/fixtures';
import { runTransaction } from '../../infrastructure/database/transaction';
import { removeUserFromReports } from './remove-user';

function removeUser(server, user) {
  return runTransaction(server.context, (transaction) => removeUserFromReports(transaction, user.id));
}

async function getStoredTextsAfter(server, durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runScheduledTasks();
  const evidence = await server.database.selectFrom('reportEvidence').select('text').execute();
  const reports = await server.database.selectFrom('reports').select('details').execute();
  return [...evidence.map((item) => item.text), ...reports.map((report) => report.details)].filter(Boolean);
}

describe('evidence retention', () => {
  it.for([
    [90 * DAY_MS - 1, ['Quit the game, loser', 'Please look']],
    [90 * DAY_MS, []],
  ])("%i ms after the sender's deletion keeps %j", async ([durationMs, expectedTexts], { server }) => {
    const { sender } = await createReportedMessage(server);
    await removeUser(server, sender);

    expect(await getStoredTextsAfter(server, durationMs)).toEqual(expectedTexts);
  });

  it('keeps evidence about a player who has not been deleted', async ({ server }) => {
    await createReportedMessage(server);

    expect(await getStoredTextsAfter(server, 365 * DAY_MS)).toContain('Quit the game, loser');
  });

  it('expires evidence that only quotes the deleted player as context', async ({ server }) => {
    const { members, channelId } = await createTeamChannel(server);
    await createTestMessage(server, members[0], channelId, 'Context');
    const message = await createTestMessage(server, members[1], channelId);
    await createTestReport(members[2], 'message', message.id);
    await removeUser(server, members[0]);

    expect(await getStoredTextsAfter(server, 90 * DAY_MS)).toEqual([]);
  });

  it('keeps the first deadline when a second party is deleted later', async ({ server }) => {
    const { sender, recipient } = await createReportedMessage(server);
    await removeUser(server, sender);
    server.clock.advanceTime(60 * DAY_MS);
    await removeUser(server, recipient);

    expect(await getStoredTextsAfter(server, 30 * DAY_MS)).toEqual([]);
  });

  it('makes the report of a deleted reporter anonymous', async ({ server }) => {
    const { recipient, moderator, reportId } = await createReportedMessage(server);

    await removeUser(server, recipient);

    expect((await moderator.call('getReport', { reportId })).report.reporter).toBeNull();
  });
});
