import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { FakeChatBackend } from '../../../test/fake-chat-service';
import { buildPlayer } from '../../../test/fixtures';
import { renderChat } from '../../../test/render-chat';

function createConversation(teamName?: string) {
  const backend = new FakeChatBackend();
  const [viewer, other] = ['JayRock', 'DreDay'].map((name) => backend.createService(buildPlayer(name)));
  const channelId = backend.createChannel([viewer.player, other.player], teamName);
  const receiveText = (text: string) => other.sendMessage({ id: randomUUID(), channelId, text });
  async function renderThread() {
    const app = await renderChat(`/chats/${channelId}`, viewer);
    await screen.findByRole('button', { name: 'Chat options' });
    await app.socketServer.waitForConnection();
    return app;
  }
  return { backend, viewer, other, channelId, receiveText, renderThread };
}

function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

describe('ChatsScreen', () => {
  it('offers player search when there is no chat', async () => {
    await renderChat('/chats', createConversation().viewer);

    expect(await screen.findByRole('button', { name: 'Find a player' })).toBeOnTheScreen();
  });

  it('opens the thread of the player who is picked for a new message', async () => {
    const { viewer, other, channelId } = createConversation();
    const searchPlayers = () => ({ players: [{ ...other.player, skillLevel: 4, homeCourt: null }] });
    await renderChat('/chats', viewer, { searchPlayers, openDirectChannel: () => ({ channelId }) });
    fireEvent.press(await screen.findByRole('button', { name: 'New message' }));

    fireEvent.press(await screen.findByText('DreDay'));

    expect(await screen.findByRole('button', { name: 'Open DreDay' })).toBeOnTheScreen();
  });

  it('shows the last message and the unread count of a channel', async () => {
    const { viewer, receiveText } = createConversation('Glass Cleaners');
    await receiveText('Practice at 6');

    await renderChat('/chats', viewer);

    const name = 'Glass Cleaners, Team chat, 1 unread, DreDay: Practice at 6, 1:00 PM';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('counts a live message in the tab badge', async () => {
    const { viewer, receiveText } = createConversation();
    await renderChat('/chats', viewer);
    await screen.findByText('No chats yet');

    await act(() => receiveText('To 21?'));

    expect(await screen.findByRole('tab', { name: 'Chats, 1 new' })).toBeOnTheScreen();
  });
});

describe('ThreadScreen', () => {
  it('shows a message as sent after its acknowledgement', async () => {
    await createConversation().renderThread();

    sendText('On my way');

    expect(await screen.findByText('Sent · 1:00 PM')).toBeOnTheScreen();
  });

  it('disables Send above 2,000 characters', async () => {
    await createConversation().renderThread();

    fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(2001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('removes a refused message on Discard', async () => {
    const { backend, viewer, other, renderThread } = createConversation();
    backend.blockPlayer(other.player.id, viewer.player.id);
    await renderThread();
    sendText('Hello');

    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('marks a live message as read', async () => {
    const { channelId, receiveText, renderThread } = createConversation();
    const { api } = await renderThread();

    await act(() => receiveText('To 21?'));

    await waitFor(() => expect(api.getInputs('markChannelRead')).toEqual([{ channelId, sequenceNumber: 1 }]));
  });

  it('fetches a message whose event was lost', async () => {
    const { viewer, receiveText, renderThread } = createConversation();
    await renderThread();
    viewer.setConnected(false);
    await receiveText('Lost');
    viewer.setConnected(true);

    await act(() => receiveText('Delivered'));

    expect(await screen.findByText('Lost')).toBeOnTheScreen();
  });

  it('collapses the message of a blocked player in a team chat', async () => {
    const { backend, viewer, other, receiveText, renderThread } = createConversation('Glass Cleaners');
    backend.blockPlayer(viewer.player.id, other.player.id);
    await receiveText('Hidden');

    await renderThread();

    expect(await screen.findByText('Message from a blocked player · Show')).toBeOnTheScreen();
    expect(screen.queryByText('Hidden')).toBeNull();
  });

  it('offers Report and Block on a long press', async () => {
    const { receiveText, renderThread } = createConversation();
    await receiveText('Trash talk');
    await renderThread();

    fireEvent(await screen.findByRole('button', { name: 'DreDay: Trash talk' }), 'longPress');

    expect(await screen.findByText('Report message')).toBeOnTheScreen();
    expect(screen.getByText('Block DreDay')).toBeOnTheScreen();
  });

  it('tells a non-member that the thread is not allowed', async () => {
    await renderChat(`/chats/${randomUUID()}`, createConversation().viewer);

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });
});
