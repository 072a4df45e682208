import { ApiError } from '@streetball/core/contract/api-error';
import type { MessageDraft } from '@streetball/core/contract/chat';
import { CLOSE_CODES, type ClientFrame, type ServerFrame } from '@streetball/core/contract/realtime';
import { parseTopic, type Topic } from '@streetball/core/contract/topics';
import { MINUTE_MS } from '@streetball/core/rules/durations';
import type { Viewer } from '../session';
import type { ConnectionServices } from './connection-services';
import { readFrames } from './frame-reader';
import type { Peer } from './frame-writer';
import { startHeartbeat } from './heartbeat';
import type { RoutingKey } from './publication';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const SESSION_VERIFICATION_INTERVAL_MS = 5 * MINUTE_MS;
const INTERNAL_ERROR_CLOSE_CODE = 1011;
const SERVICE_RESTART_CLOSE_CODE = 1012;

interface VerifiedSession {
  id: string;
  token: string;
  viewer: Viewer;
  verifiedAtMs: number;
}

function getIdentityKeys({ id, viewer }: VerifiedSession): RoutingKey[] {
  return [`user:${viewer.id}`, `session:${id}`];
}

/** The protocol state of one socket. Frames are processed serially, in the order of arrival. */
export class Connection {
  readonly #peer: Peer;
  readonly #services: ConnectionServices;
  readonly #heartbeatTimer: NodeJS.Timeout;
  #authenticationTimer: NodeJS.Timeout | undefined;
  #session: VerifiedSession | null = null;
  #topics: Topic[] = [];
  #lastTask = Promise.resolve();

  constructor(peer: Peer, services: ConnectionServices) {
    const { socket } = peer;
    this.#peer = peer;
    this.#services = services;
    this.#authenticationTimer = setTimeout(
      () => socket.close(CLOSE_CODES.authenticationTimeout, 'authenticate frame not received'),
      AUTHENTICATION_TIMEOUT_MS,
    );
    readFrames(socket, (frame) => this.#enqueueTask(() => this.#handleFrame(frame)));
    this.#heartbeatTimer = startHeartbeat(socket, () => this.#enqueueTask(() => this.#verifyStaleSession()));
    // ws closes the socket itself after a protocol error. Without a listener, the event would end the process.
    socket.on('error', (error) => services.context.logger.debug({ error }, 'WebSocket protocol error'));
  }

  /** Recovers from lost publications, any of which may have been the revocation of this session. */
  resynchronize(): void {
    this.#enqueueTask(async () => {
      if (this.#session && (await this.#verifySession(this.#session.token))) this.#sendFrame({ type: 'resync' });
    });
  }

  closeForRestart(): void {
    this.#peer.socket.close(SERVICE_RESTART_CLOSE_CODE);
  }

  /** Call it when the socket has closed. */
  async releaseResources(): Promise<void> {
    clearInterval(this.#heartbeatTimer);
    clearTimeout(this.#authenticationTimer);
    // A task in progress can still add routing keys.
    await this.#lastTask;
    if (!this.#session) return;
    this.#services.registry.removePeer(this.#peer, [...getIdentityKeys(this.#session), ...this.#topics]);
  }

  #isOpen(): boolean {
    return this.#peer.socket.readyState === this.#peer.socket.OPEN;
  }

  #sendFrame(frame: ServerFrame): void {
    this.#services.frameWriter.sendFrame([this.#peer], frame);
  }

  #enqueueTask(task: () => Promise<void>): void {
    this.#lastTask = this.#lastTask
      .then(() => (this.#isOpen() ? task() : undefined))
      .catch((error: unknown) => {
        this.#services.context.logger.error({ error, userId: this.#session?.viewer.id }, 'frame failed');
        this.#peer.socket.close(INTERNAL_ERROR_CLOSE_CODE);
      });
  }

  async #handleFrame(frame: ClientFrame): Promise<void> {
    if (!this.#session) {
      if (frame.type === 'authenticate') return this.#authenticateSession(frame.token);
      return this.#peer.socket.close(CLOSE_CODES.unauthenticated, 'first frame must be authenticate');
    }
    await this.#verifyStaleSession();
    if (!this.#isOpen()) return;

    switch (frame.type) {
      case 'authenticate':
        return this.#peer.socket.close(CLOSE_CODES.invalidFrame, 'already authenticated');
      case 'subscribe':
        return this.#replaceSubscriptions(this.#session.viewer, frame.topics);
      case 'sendMessage':
        return this.#sendMessage(this.#session.viewer, frame);
      case 'ping':
        return this.#sendFrame({ type: 'pong' });
    }
  }

  /** Closes the socket and resolves to null unless `token` belongs to a valid session with a profile. */
  async #verifySession(token: string): Promise<VerifiedSession | null> {
    const { context, authenticateToken } = this.#services;
    const session = await authenticateToken(context, token);
    if (!session?.viewer) {
      this.#peer.socket.close(CLOSE_CODES.unauthenticated, 'invalid session token');
      return null;
    }
    this.#session = { id: session.id, token, viewer: session.viewer, verifiedAtMs: context.clock.getNow().getTime() };
    return this.#session;
  }

  /** Covers expiry, and a revocation that was committed but never published. */
  async #verifyStaleSession(): Promise<void> {
    if (!this.#session) return;
    const ageMs = this.#services.context.clock.getNow().getTime() - this.#session.verifiedAtMs;
    if (ageMs >= SESSION_VERIFICATION_INTERVAL_MS) await this.#verifySession(this.#session.token);
  }

  async #authenticateSession(token: string): Promise<void> {
    clearTimeout(this.#authenticationTimer);
    // A cleared timer would otherwise stay in memory for the life of the socket.
    this.#authenticationTimer = undefined;
    const session = await this.#verifySession(token);
    if (!session) return;
    this.#services.registry.addPeer(this.#peer, getIdentityKeys(session));
    // A revocation published between the first verification and the registration did not reach this socket.
    if (await this.#verifySession(token)) this.#sendFrame({ type: 'authenticated' });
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
    registry.removePeer(this.#peer, this.#topics);
    registry.addPeer(this.#peer, topics);
    this.#topics = topics;
    this.#sendFrame({ type: 'subscribed', topics, refusedTopics });
  }

  async #sendMessage(viewer: Viewer, draft: MessageDraft): Promise<void> {
    const { context, messageHandlers } = this.#services;
    try {
      const message = await messageHandlers.sendMessage(context, viewer, draft);
      this.#sendFrame({ type: 'messageAccepted', id: draft.id, message });
    } catch (error) {
      // Any other error closes the socket, and the client resends after it reconnects.
      if (!(error instanceof ApiError)) throw error;
      this.#sendFrame({ type: 'messageRefused', id: draft.id, error: error.toBody() });
    }
  }
}
