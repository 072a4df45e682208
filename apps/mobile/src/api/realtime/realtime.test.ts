import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { FakeSocketServer } from '../../../test/fake-socket-server';
import { connectQueryInvalidation } from './query-invalidation';
import { createRealtimeConnection } from './realtime-connection';

const TOPIC = 'area:1-1';
const MAX_REFETCH_DELAY_MS = 300;
const MAX_FIRST_RECONNECTION_DELAY_MS = 2500;

/** Connects a client with one visible query on TOPIC, and waits until it is idle. */
async function connectClient() {
  const server = new FakeSocketServer();
  const onUnauthenticated = jest.fn();
  const connection = createRealtimeConnection({
    apiUrl: 'https://streetball.example',
    WebSocket: server.WebSocket,
    token: 'test-token',
    onUnauthenticated,
  });
  const queryClient = new QueryClient();
  const subscriptions = connectQueryInvalidation(connection, queryClient);
  const fetchData = jest.fn(async () => 'data');
  new QueryObserver(queryClient, { queryKey: ['area'], queryFn: fetchData, meta: { topics: [TOPIC] } }).subscribe(
    jest.fn(),
  );
  const releaseTopic = subscriptions.retainTopics([TOPIC]);
  connection.open();
  await jest.advanceTimersByTimeAsync(100);
  fetchData.mockClear();
  return { server, connection, subscriptions, releaseTopic, fetchData, onUnauthenticated };
}

function listFrames(server: FakeSocketServer, type: string) {
  return server.receivedFrames.filter((frame) => frame.type === type);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the realtime client', () => {
  it('authenticates and then subscribes', async () => {
    const { server } = await connectClient();

    expect(server.receivedFrames).toEqual([
      { type: 'authenticate', token: 'test-token' },
      { type: 'subscribe', topics: [TOPIC] },
    ]);
  });

  it.each([
    [TOPIC, 1],
    ['area:2-2', 0],
  ])('after ten changes on %s refetches %i times', async (topic, expectedCount) => {
    const { server, fetchData } = await connectClient();

    for (let count = 0; count < 10; count++) server.sendFrame({ type: 'changed', topic });
    await jest.advanceTimersByTimeAsync(2 * MAX_REFETCH_DELAY_MS);

    expect(fetchData).toHaveBeenCalledTimes(expectedCount);
  });

  it('refetches on resync', async () => {
    const { server, fetchData } = await connectClient();

    server.sendFrame({ type: 'resync' });
    await jest.advanceTimersByTimeAsync(0);

    expect(fetchData).toHaveBeenCalledTimes(1);
  });

  it('subscribes again and refetches after a server restart', async () => {
    const { server, fetchData } = await connectClient();

    server.closeSockets(1012);
    await jest.advanceTimersByTimeAsync(MAX_FIRST_RECONNECTION_DELAY_MS + 100);

    expect(listFrames(server, 'subscribe').map((frame) => frame.topics)).toEqual([[TOPIC], [TOPIC]]);
    expect(fetchData).toHaveBeenCalledTimes(1);
  });

  it('connects at once when it is opened during a backoff delay', async () => {
    const { server, connection } = await connectClient();
    server.closeSockets(1006);

    connection.open();
    await jest.advanceTimersByTimeAsync(100);

    expect(listFrames(server, 'authenticate')).toHaveLength(2);
  });

  it('reconnects when a ping is unanswered', async () => {
    const { server } = await connectClient();

    await jest.advanceTimersByTimeAsync(50_000);

    expect(listFrames(server, 'authenticate')).toHaveLength(2);
  });

  it('stays subscribed while another screen retains the topic', async () => {
    const { server, subscriptions, releaseTopic } = await connectClient();
    subscriptions.retainTopics([TOPIC]);

    releaseTopic();
    await jest.advanceTimersByTimeAsync(100);

    expect(listFrames(server, 'subscribe').at(-1).topics).toEqual([TOPIC]);
  });

  it('reports the end of the session on close code 4401', async () => {
    const { server, onUnauthenticated } = await connectClient();

    server.closeSockets(4401);

    expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  });
});
