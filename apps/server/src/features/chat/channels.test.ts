import { describe, expect } from 'vitest';
import {
  createDirectChannel,
  createTeamChannel,
  createTestMessage,
  listThreadTexts,
  runMessageNotificationJobs,
  sendMessageFrame,
} from '../../../test/factories/chat';
import { listTestNotifications } from '../../../test/factories/notifications';
import { createTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { connectSocket } from '../../../test/test-socket';
import { runTransaction } from '../../infrastructure/database/transaction';
import { addSystemMessage, setChannelMembers } from './channels';
import { removeMessage } from './remove-message';
import { removeUserFromChat } from './remove-user';

const NOT_MEMBER = { code: 'forbidden' };

function replaceMembers(server, channelId, members) {
  const memberIds = members.map((member) => member.id);
  return runTransaction(server.context, (transaction) => setChannelMembers(transaction, channelId, memberIds));
}

describe('a non-member', () => {
  it.for([
    ['getThread', {}],
    ['listMessages', { beforeSequenceNumber: 10 }],
    ['markChannelRead', { sequenceNumber: 1 }],
  ])('cannot call %s', async ([routeName, input], { server }) => {
    const { channelId } = await createDirectChannel(server);
    const nonMember = await createTestPlayer(server);

    await expect(nonMember.call(routeName, { channelId, ...input })).rejects.toMatchObject(NOT_MEMBER);
  });

  it('cannot send', async ({ server }) => {
    const { channelId } = await createTeamChannel(server);
    const socket = await connectSocket(server, await createTestPlayer(server));

    await expect(sendMessageFrame(socket, channelId, 'Hello')).rejects.toMatchObject(NOT_MEMBER);
  });

  it('cannot subscribe', async ({ server }) => {
    const { channelId } = await createDirectChannel(server);
    const socket = await connectSocket(server, await createTestPlayer(server));

    const reply = await socket.subscribe([`channel:${channelId}`]);

    expect(reply).toMatchObject({ topics: [], refusedTopics: [`channel:${channelId}`] });
  });
});

describe('setChannelMembers', () => {
  it('stops messages to a removed member who is still subscribed', async ({ server }) => {
    const { members, channelId } = await createTeamChannel(server);
    const [captain, teammate, removedMember] = members;
    const direct = await captain.call('openDirectChannel', { playerId: removedMember.id });
    const socket = await connectSocket(server, removedMember, [`channel:${channelId}`]);

    await replaceMembers(server, channelId, [captain, teammate]);
    await createTestMessage(server, captain, channelId, 'Team only');
    await createTestMessage(server, captain, direct.channelId, 'Sent later');

    expect((await socket.waitForFrame({ type: 'message' })).message.text).toBe('Sent later');
  });

  it('gives a new member the history, already read', async ({ server }) => {
    const { members, channelId } = await createTeamChannel(server);
    await createTestMessage(server, members[0], channelId, 'Earlier');
    const newMember = await createTestPlayer(server);

    await replaceMembers(server, channelId, [...members, newMember]);

    const { channels } = await newMember.call('listChannels');
    expect(channels).toMatchObject([{ lastMessage: { text: 'Earlier' }, unreadCount: 0 }]);
  });
});

describe('addSystemMessage', () => {
  it('delivers the text with its actor, in sequence with other messages', async ({ server }) => {
    const { members, channelId } = await createTeamChannel(server);
    await createTestMessage(server, members[0], channelId);
    const socket = await connectSocket(server, members[1]);

    await runTransaction(server.context, (transaction) =>
      addSystemMessage(transaction, channelId, { text: 'joined the team', actorId: members[2].id }),
    );

    expect((await socket.waitForFrame({ type: 'message' })).message).toMatchObject({
      kind: 'system',
      sequenceNumber: 2,
      text: 'joined the team',
      sender: { displayName: members[2].displayName },
    });
  });
});

describe('removeMessage', () => {
  it('deletes the notification that quotes the message', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    const message = await createTestMessage(server, sender, channelId);
    await runMessageNotificationJobs(server);

    await runTransaction(server.context, (transaction) => removeMessage(transaction, message.id));

    expect(await listTestNotifications(recipient)).toEqual([]);
  });

  it('replaces the message on connected devices', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    const message = await createTestMessage(server, sender, channelId);
    const socket = await connectSocket(server, recipient);

    await runTransaction(server.context, (transaction) => removeMessage(transaction, message.id));

    expect((await socket.waitForFrame({ type: 'message' })).message).toEqual({ ...message, text: '', isRemoved: true });
  });
});

describe('removeUserFromChat', () => {
  it('erases the text of that user only', async ({ server }) => {
    const { sender, recipient, channelId } = await createDirectChannel(server);
    await createTestMessage(server, sender, channelId, 'Erased');
    await createTestMessage(server, recipient, channelId, 'Kept');

    await runTransaction(server.context, (transaction) => removeUserFromChat(transaction, sender.id));

    expect(await listThreadTexts(recipient, channelId)).toEqual(['', 'Kept']);
  });

  it('removes the user from group channels', async ({ server }) => {
    const { members, channelId } = await createTeamChannel(server, 2);

    await runTransaction(server.context, (transaction) => removeUserFromChat(transaction, members[1].id));

    expect((await members[0].call('getThread', { channelId })).members).toMatchObject([{ id: members[0].id }]);
  });
});
