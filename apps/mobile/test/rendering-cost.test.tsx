import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import * as bubbles from '../src/features/chat/bubble';
import { FakeChatBackend } from './fake-chat-service';
import { buildPlayer } from './fixtures';
import { renderChat } from './render-chat';

describe('a message event with 5,000 messages loaded', () => {
  it('renders only the new row and the one that it follows', async () => {
    const backend = new FakeChatBackend();
    const [viewer, other] = ['JayRock', 'DreDay'].map((name) => backend.createService(buildPlayer(name)));
    const channelId = backend.createChannel([viewer.player, other.player]);
    const receiveText = (text) => other.sendMessage({ id: randomUUID(), channelId, text });
    for (let number = 1; number <= 5000; number++) await receiveText(`Message ${number}`);
    const Bubble = jest.spyOn(bubbles, 'Bubble');
    const getThread = async () => ({ ...(await viewer.getThread(channelId)), messages: backend.channels[0].messages });
    const { socketServer } = await renderChat(`/chats/${channelId}`, viewer, { getThread });
    await screen.findByText('Message 5000');
    await socketServer.waitForConnection();
    Bubble.mockClear();

    await act(() => receiveText('Message 5001'));
    await screen.findByText('Message 5001');

    expect([...new Set(Bubble.mock.calls.map(([props]) => props.text))].sort()).toEqual([
      'Message 5000',
      'Message 5001',
    ]);
  });
});
