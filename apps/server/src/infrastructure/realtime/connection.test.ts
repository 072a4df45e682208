import { once } from 'node:events';
import { afterEach, describe, expect, vi } from 'vitest';
import { createTestPlayer, signInTestPlayer } from '../../../test/factories/players';
import { it } from '../../../test/fixtures';
import { connectSocket, openSocket } from '../../../test/test-socket';
import { createSession } from '../../features/auth/sessions';
import { runTransaction } from '../database/transaction';

const THIRTY_DAYS_MS = 2_592_000_000;

function createAreaTopics(count) {
  return Array.from({ length: count }, (_, index) => `area:1-${index}`);
}

afterEach(() => {
  vi.useRealTimers();
});

describe('authentication', () => {
  it('accepts a session token in the first frame', async ({ server }) => {
    const { token } = await createTestPlayer(server);
    const client = await openSocket(server);

    client.sendFrame({ type: 'authenticate', token });

    expect(await client.waitForFrame({})).toEqual({ type: 'authenticated' });
  });

  it.for([
    ['an unknown token', { type: 'authenticate', token: 'unknown' }],
    ['another first frame', { type: 'subscribe', topics: [] }],
  ])('closes with 4401 on %s', async ([, frame], { server }) => {
    const client = await openSocket(server);

    client.sendFrame(frame);

    expect(await client.closed).toBe(4401);
  });

  it('closes with 4401 on a session without a profile', async ({ server }) => {
    const token = await runTransaction(server.context, (transaction) =>
      createSession(transaction, { signUpEmail: 'new@example.com' }),
    );
    const client = await openSocket(server);

    client.sendFrame({ type: 'authenticate', token });

    expect(await client.closed).toBe(4401);
  });

  it('closes with 4400 on a second authenticate frame', async ({ server }) => {
    const player = await createTestPlayer(server);
    const client = await connectSocket(server, player);

    client.sendFrame({ type: 'authenticate', token: player.token });

    expect(await client.closed).toBe(4400);
  });

  it('closes with 4408 after 10 s without a frame', async ({ server }) => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const client = await openSocket(server);

    vi.advanceTimersByTime(10_000);

    expect(await client.closed).toBe(4408);
  });
});

describe('the end of a session', () => {
  it('closes its socket on another instance at sign-out', async ({ server, secondServer }) => {
    const player = await createTestPlayer(server);
    const client = await connectSocket(secondServer, player);

    await player.call('signOut');

    expect(await client.closed).toBe(4401);
  });

  it('leaves the socket of another session open', async ({ server }) => {
    const player = await createTestPlayer(server);
    const otherClient = await connectSocket(server, await signInTestPlayer(server, player.id));
    const client = await connectSocket(server, player);

    await player.call('signOut');
    await client.closed;

    expect(await otherClient.subscribe([])).toMatchObject({ type: 'subscribed' });
  });

  it('closes the socket of an expired session at its next frame', async ({ server }) => {
    const client = await connectSocket(server, await createTestPlayer(server));
    server.clock.advanceTime(THIRTY_DAYS_MS);

    client.sendFrame({ type: 'ping' });

    expect(await client.closed).toBe(4401);
  });

  it('closes an idle socket at a heartbeat when the revocation was never published', async ({ server }) => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const client = await connectSocket(server, await createTestPlayer(server));
    await server.database.deleteFrom('sessions').execute();
    server.clock.advanceTime(300_000);

    vi.advanceTimersByTime(30_000);

    expect(await client.closed).toBe(4401);
  });
});

describe('limits', () => {
  it.for(['not JSON', 'null', '{"type":"unknown"}', '{"type":"subscribe","topics":["user:1"]}'])(
    'closes with 4400 on the frame %s',
    async (text, { server }) => {
      const client = await connectSocket(server, await createTestPlayer(server));

      client.socket.send(text);

      expect(await client.closed).toBe(4400);
    },
  );

  it('answers a frame of 16,384 bytes', async ({ server }) => {
    const client = await connectSocket(server, await createTestPlayer(server));

    client.socket.send('{"type":"ping"}'.padEnd(16_384));

    expect(await client.waitForFrame({}, client.frames.length)).toEqual({ type: 'pong' });
  });

  it('closes with 1009 on a frame of 16,385 bytes', async ({ server }) => {
    const client = await connectSocket(server, await createTestPlayer(server));

    client.socket.send('{"type":"ping"}'.padEnd(16_385));

    expect(await client.closed).toBe(1009);
  });

  it('closes with 4429 on frame 201 within 10 s', async ({ server }) => {
    vi.useFakeTimers({ toFake: ['performance'] });
    const client = await connectSocket(server, await createTestPlayer(server));

    // Connecting has used two frames.
    for (let count = 0; count < 199; count++) client.sendFrame({ type: 'ping' });

    expect(await client.closed).toBe(4429);
  });

  it('accepts 100 subscriptions', async ({ server }) => {
    const client = await connectSocket(server, await createTestPlayer(server));

    const { topics } = await client.subscribe(createAreaTopics(100));

    expect(topics).toHaveLength(100);
  });

  it('closes with 4400 on 101 subscriptions', async ({ server }) => {
    const client = await connectSocket(server, await createTestPlayer(server));

    client.sendFrame({ type: 'subscribe', topics: createAreaTopics(101) });

    expect(await client.closed).toBe(4400);
  });
});

describe('the heartbeat', () => {
  it('terminates a socket that leaves a ping unanswered', async ({ server }) => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const client = await connectSocket(server, await createTestPlayer(server));

    // Both heartbeats run before the client can answer the first.
    vi.advanceTimersByTime(60_000);

    expect(await client.closed).toBe(1006);
  });

  it('keeps a socket that answers', async ({ server }) => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const client = await connectSocket(server, await createTestPlayer(server));
    vi.advanceTimersByTime(30_000);
    await once(client.socket, 'ping');
    // The reply proves that the server has read the pong, which was sent earlier.
    await client.subscribe([]);

    vi.advanceTimersByTime(30_000);

    expect(await client.subscribe([])).toMatchObject({ type: 'subscribed' });
  });
});
