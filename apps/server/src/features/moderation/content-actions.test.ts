import { describe, expect } from 'vitest';
import { listThreadTexts } from '../../../test/factories/chat';
import {
  createReportedMessage,
  createTestModerator,
  listAccountNotifications,
  performTestAction,
} from '../../../test/factories/moderation';
import { createTestTeam } from '../../../test/factories/teams';
import { it } from '../../../test/fixtures';

async function createRemovedMessage(server) {
  const reportedMessage = await createReportedMessage(server);
  await performTestAction(reportedMessage.moderator, 'removeReportedMessage', { messageId: reportedMessage.messageId });
  return reportedMessage;
}

describe('removeReportedMessage', () => {
  it('erases the text from the thread', async ({ server }) => {
    const { recipient, channelId } = await createRemovedMessage(server);

    expect(await listThreadTexts(recipient, channelId)).toEqual(['']);
  });

  it('keeps the text as evidence', async ({ server }) => {
    const { moderator, reportId } = await createRemovedMessage(server);

    const { evidence } = await moderator.call('getReport', { reportId });

    expect(evidence).toEqual([{ kind: 'message', authorName: 'Loudmouth', text: 'Quit the game, loser' }]);
  });

  it('tells the reporter', async ({ server }) => {
    const { recipient } = await createRemovedMessage(server);

    expect(await listAccountNotifications(recipient)).toMatchObject([
      { body: expect.stringContaining('removed the message') },
    ]);
  });

  it('tells the sender', async ({ server }) => {
    const { sender } = await createRemovedMessage(server);

    expect(await listAccountNotifications(sender)).toMatchObject([{ title: 'A message of yours was removed' }]);
  });

  it('refuses a message that is already removed', async ({ server }) => {
    const { moderator, messageId } = await createRemovedMessage(server);

    await expect(performTestAction(moderator, 'removeReportedMessage', { messageId })).rejects.toMatchObject({
      code: 'target_state_changed',
    });
  });
});

describe('renameTeam', () => {
  it('changes the name', async ({ server }) => {
    const { teamId, captain } = await createTestTeam(server, 1);

    await performTestAction(await createTestModerator(server), 'renameTeam', { teamId, name: 'Uptown Trio' });

    expect(await captain.call('getTeamPage', { teamId })).toMatchObject({ name: 'Uptown Trio' });
  });
});
