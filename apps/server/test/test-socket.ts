import { REALTIME_PATH } from '@streetball/core/contract/realtime';
import { EventEmitter, once } from 'node:events';
import { WebSocket } from 'ws';
import { createTopicChange } from '../src/infrastructure/realtime/publication';

// No position maps to this cell.
const MARKER_TOPIC = 'area:9999-9999';
const FRAME_TIMEOUT_MS = 15_000;

/** A WebSocket client that records every frame. */
export class TestSocket {
  readonly frames = [];
  readonly socket: WebSocket;
  /** Resolves to the close code. */
  readonly closed: Promise<number>;
  readonly #frameEvents = new EventEmitter();

  constructor(baseUrl: string) {
    this.socket = new WebSocket(baseUrl.replace('http', 'ws') + REALTIME_PATH);
    this.closed = new Promise((resolve) => this.socket.once('close', resolve));
    this.socket.on('message', (data) => {
      this.frames.push(JSON.parse(String(data)));
      this.#frameEvents.emit('frame');
    });
  }

  sendFrame(frame) {
    this.socket.send(JSON.stringify(frame));
  }

  /** Resolves to the first frame at or after `startIndex` that has every field of `fields`. */
  async waitForFrame(fields, startIndex = 0) {
    const signal = AbortSignal.timeout(FRAME_TIMEOUT_MS);
    const isMatch = (frame) => Object.entries(fields).every(([key, value]) => frame[key] === value);
    while (!this.frames.slice(startIndex).some(isMatch)) await once(this.#frameEvents, 'frame', { signal });
    return this.frames.slice(startIndex).find(isMatch);
  }

  subscribe(topics) {
    this.sendFrame({ type: 'subscribe', topics });
    return this.waitForFrame({ type: 'subscribed' }, this.frames.length);
  }
}

export async function openSocket(server) {
  const client = new TestSocket(server.url);
  await once(client.socket, 'open');
  return client;
}

async function openAuthenticatedSocket(server, player, topics) {
  const client = await openSocket(server);
  client.sendFrame({ type: 'authenticate', token: player.token });
  await client.subscribe(topics);
  return client;
}

/** Notifications arrive in order, so once a new one is delivered, none of an earlier write is still in transit. */
async function waitForEarlierEvents(server, player) {
  const probe = await openAuthenticatedSocket(server, player, [MARKER_TOPIC]);
  await server.context.eventPublisher.publish([createTopicChange(MARKER_TOPIC)]);
  await probe.waitForFrame({ topic: MARKER_TOPIC });
  probe.socket.close();
  await probe.closed;
}

/** On a server in this process, the socket receives only the events of later writes. */
export async function connectSocket(server, player, topics = []) {
  if (server.context) await waitForEarlierEvents(server, player);
  return openAuthenticatedSocket(server, player, topics);
}
