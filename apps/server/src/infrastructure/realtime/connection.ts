import { clientFrameSchema, CLOSE_CODES, type ClientFrame } from '@streetball/core/contract/realtime';
import { parseTopic, type Topic } from '@streetball/core/contract/topics';
import * as v from 'valibot';
import type { WebSocket } from 'ws';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import type { TokenAuthenticator, Viewer } from '../session';
import { sendFrame, type ConnectionRegistry } from './connection-registry';
import type { RoutingKey } from './publication';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const FRAME_WINDOW_MS = 10_000;
const MAX_FRAME_COUNT_PER_WINDOW = 200;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

const frameTextSchema = v.pipe(v.string(), v.parseJson(), clientFrameSchema);

export interface ConnectionServices {
  context: ServerContext;
  registry: ConnectionRegistry;
  authenticateToken: TokenAuthenticator;
  topicAuthorizers: NonNullable<Feature['topicAuthorizers']>;
}

/** The protocol state of one socket. Frames are processed serially, in the order of arrival. */
export class Connection {
  readonly #socket: WebSocket;
  readonly #services: ConnectionServices;
  #viewer: Viewer | null = null;
  #identityKeys: RoutingKey[] = [];
  #topics: Topic[] = [];
  #lastTask = Promise.resolve();
  #windowStartMs = 0;
  #windowFrameCount = 0;
  #authenticationTimer: NodeJS.Timeout;

  constructor(socket: WebSocket, services: ConnectionServices) {
    this.#socket = socket;
    this.#services = services;
    this.#authenticationTimer = setTimeout(
      () => socket.close(CLOSE_CODES.authenticationTimeout, 'authenticate frame not received'),
      AUTHENTICATION_TIMEOUT_MS,
    );
    socket.on('message', (data: Buffer) => this.#receiveText(data.toString()));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => this.#enqueueTask(() => this.#releaseResources()));
  }

  #enqueueTask(task: () => Promise<void> | void): void {
    this.#lastTask = this.#lastTask.then(task).catch((error: unknown) => {
      this.#services.context.logger.error({ error, userId: this.#viewer?.id }, 'frame failed');
      this.#socket.close(INTERNAL_ERROR_CLOSE_CODE);
    });
  }

  #receiveText(text: string): void {
    if (performance.now() - this.#windowStartMs > FRAME_WINDOW_MS) {
      this.#windowStartMs = performance.now();
      this.#windowFrameCount = 0;
    }
    if (++this.#windowFrameCount > MAX_FRAME_COUNT_PER_WINDOW) {
      return this.#socket.close(CLOSE_CODES.rateLimited, 'frame rate exceeded');
    }
    const result = v.safeParse(frameTextSchema, text, { abortEarly: true });
    if (!result.success) return this.#socket.close(CLOSE_CODES.invalidFrame, 'frame does not match the schema');
    this.#enqueueTask(() => this.#handleFrame(result.output));
  }

  async #handleFrame(frame: ClientFrame): Promise<void> {
    if (this.#socket.readyState !== this.#socket.OPEN) return;
    if (!this.#viewer) {
      if (frame.type === 'authenticate') return this.#authenticateSession(frame.token);
      return this.#socket.close(CLOSE_CODES.unauthenticated, 'first frame must be authenticate');
    }
    switch (frame.type) {
      case 'authenticate':
        return this.#socket.close(CLOSE_CODES.invalidFrame, 'already authenticated');
      case 'subscribe':
        return this.#replaceSubscriptions(this.#viewer, frame.topics);
      case 'ping':
        return sendFrame(this.#socket, { type: 'pong' });
    }
  }

  async #authenticateSession(token: string): Promise<void> {
    const { context, registry, authenticateToken } = this.#services;
    const session = await authenticateToken(context, token);
    clearTimeout(this.#authenticationTimer);
    if (!session?.viewer) return this.#socket.close(CLOSE_CODES.unauthenticated, 'invalid session token');
    this.#viewer = session.viewer;
    this.#identityKeys = [`user:${session.viewer.id}`, `session:${session.id}`];
    registry.addSocket(this.#socket, this.#identityKeys);
    sendFrame(this.#socket, { type: 'authenticated' });
  }

  async #replaceSubscriptions(viewer: Viewer, requestedTopics: Topic[]): Promise<void> {
    const { context, registry, topicAuthorizers } = this.#services;
    const topics: Topic[] = [];
    const refusedTopics: Topic[] = [];
    for (const topic of new Set(requestedTopics)) {
      const { kind, id } = parseTopic(topic);
      const isAllowed = this.#topics.includes(topic) || (await topicAuthorizers[kind]?.(context, viewer, id));
      (isAllowed ? topics : refusedTopics).push(topic);
    }
    registry.removeSocket(this.#socket, this.#topics);
    registry.addSocket(this.#socket, topics);
    this.#topics = topics;
    sendFrame(this.#socket, { type: 'subscribed', topics, refusedTopics });
  }

  #releaseResources(): void {
    clearTimeout(this.#authenticationTimer);
    this.#services.registry.removeSocket(this.#socket, [...this.#identityKeys, ...this.#topics]);
  }
}
