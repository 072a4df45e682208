import { ApiError, parseApiError } from '@streetball/core/contract/api-error';
import { REALTIME_PATH } from '@streetball/core/contract/realtime';
import { buildRouteRequest } from '@streetball/core/contract/route-request';
import { ROUTES } from '@streetball/core/contract/routes';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import type { TestPlayer } from '../factories/players';
import type { Cluster } from './cluster';

// Shorter than the app's 10 s, so that more resends overlap an attempt that is still running.
const REPLY_TIMEOUT_MS = 2000;
const RETRY_DELAY_MS = 200;

/**
 * A player with one run and one chat open. It follows the app's protocol but never polls, so it converges only through
 * events, `resync` and reconnection.
 */
export class SimulatedDevice {
  run = null;
  readonly messagesBySequenceNumber = new Map();
  readonly #replies = new EventEmitter();
  #socket: WebSocket;
  #lastRefetch = Promise.resolve();
  #pendingRefetches = new Set();
  #isStopped = false;

  constructor(
    readonly cluster: Cluster,
    readonly player: TestPlayer,
    readonly runId: string,
    readonly channelId: string,
  ) {
    this.#connectSocket();
  }

  /** Retries a failed call, and rejects on a refusal. It has no timeout, so a request that hangs fails the test. */
  call(name, input = {}) {
    return this.#retryUntilAnswered(async () => {
      const { path, ...init } = buildRouteRequest(ROUTES[name], input, this.player.token);
      const response = await fetch(this.cluster.pickUrl() + path, init);
      if (response.status >= 500) throw new Error(`${name} returned status ${response.status}`);
      if (!response.ok) throw parseApiError(await response.json(), response.status);
      return response.json();
    });
  }

  /** Resends with the same id until the server replies. */
  sendMessage(id: string, text: string) {
    return this.#retryUntilAnswered(async () => {
      this.#sendFrame({ type: 'sendMessage', id, channelId: this.channelId, text });
      const [reply] = await once(this.#replies, id, { signal: AbortSignal.timeout(REPLY_TIMEOUT_MS) });
      if (reply.type === 'messageRefused') throw parseApiError(reply.error, 0);
      return reply.message;
    });
  }

  stop() {
    this.#isStopped = true;
    this.#socket.terminate();
  }

  async #retryUntilAnswered(attempt) {
    while (!this.#isStopped) {
      try {
        return await attempt();
      } catch (error) {
        if (error instanceof ApiError) throw error;
        await sleep(RETRY_DELAY_MS);
      }
    }
    // The test has ended, so the caller must not continue.
    return new Promise(() => undefined);
  }

  #sendFrame(frame) {
    if (this.#socket.readyState === WebSocket.OPEN) this.#socket.send(JSON.stringify(frame));
  }

  #connectSocket() {
    if (this.#isStopped) return;
    this.#socket = new WebSocket(this.cluster.pickUrl().replace('http', 'ws') + REALTIME_PATH)
      .on('open', () => {
        this.#sendFrame({ type: 'authenticate', token: this.player.token });
        this.#sendFrame({ type: 'subscribe', topics: [`run:${this.runId}`] });
      })
      .on('message', (data) => this.#handleFrame(JSON.parse(String(data))))
      // A close event follows every error.
      .on('error', () => undefined)
      .on('close', () => setTimeout(() => this.#connectSocket(), RETRY_DELAY_MS));
  }

  #handleFrame(frame) {
    const isResync = frame.type === 'subscribed' || frame.type === 'resync';
    if (isResync || frame.topic === `run:${this.runId}`) this.#scheduleRefetch(this.#refetchRun);
    if (isResync) this.#scheduleRefetch(this.#refetchMessages);
    if (frame.message?.channelId === this.channelId) this.#storeMessages([frame.message]);
    if (frame.type === 'messageAccepted' || frame.type === 'messageRefused') this.#replies.emit(frame.id, frame);
  }

  /** Refetches run one at a time, so that an older response cannot replace a newer one. */
  #scheduleRefetch(refetch) {
    if (this.#pendingRefetches.has(refetch)) return;
    this.#pendingRefetches.add(refetch);
    this.#lastRefetch = this.#lastRefetch.then(() => {
      this.#pendingRefetches.delete(refetch);
      return refetch.call(this);
    });
  }

  async #refetchRun() {
    this.run = await this.call('getRun', { runId: this.runId });
  }

  async #refetchMessages() {
    const { channelId } = this;
    let { messages } = await this.call('getThread', { channelId });
    this.#storeMessages(messages);
    while (messages[0]?.sequenceNumber > 1) {
      ({ messages } = await this.call('listMessages', { channelId, beforeSequenceNumber: messages[0].sequenceNumber }));
      this.#storeMessages(messages);
    }
  }

  #storeMessages(messages) {
    for (const message of messages) this.messagesBySequenceNumber.set(message.sequenceNumber, message);
  }
}
