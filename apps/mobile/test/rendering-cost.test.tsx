import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import * as bubbles from '../src/features/chat/bubble';
import { FakeChatBackend } from './fake-chat-service';
import { buildCourtPage, buildMapArea, buildPlayer } from './fixtures';
import { renderApp } from './render-app';
import { renderChat } from './render-chat';

describe('opening a court from the map', () => {
  const page = buildCourtPage();

  async function renderMap() {
    const app = await renderApp('/', {
      routes: { getMapArea: () => buildMapArea({ courts: [page.court] }), getCourtPage: () => page },
    });
    await screen.findByLabelText('The Cage, court');
    await app.socketServer.waitForConnection();
    return app;
  }

  async function openCourt() {
    fireEvent.press(await screen.findByLabelText('The Cage, court'));
    await screen.findByText('THE CAGE');
  }

  it('takes one request', async () => {
    const { api } = await renderMap();
    const callCount = api.calls.length;

    await openCourt();

    expect(api.calls.slice(callCount).map((call) => call.name)).toEqual(['getCourtPage']);
  });

  it('renders a cached court while the server does not answer', async () => {
    const { api } = await renderMap();
    await openCourt();
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    api.handlers.getCourtPage = () => new Promise(() => undefined);

    fireEvent.press(await screen.findByLabelText('The Cage, court'));

    expect(screen.getByText('THE CAGE')).toBeOnTheScreen();
  });
});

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
