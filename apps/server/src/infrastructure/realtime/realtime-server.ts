import { MAX_FRAME_BYTES, REALTIME_PATH } from '@streetball/core/contract/realtime';
import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import type { TokenAuthenticator } from '../session';
import { Connection, type ConnectionServices } from './connection';
import { createConnectionRegistry, sendFrame } from './connection-registry';
import { createEventListener } from './event-listener';

const HEARTBEAT_INTERVAL_MS = 30_000;
const SERVICE_RESTART_CLOSE_CODE = 1012;

export interface RealtimeServer {
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

export function createRealtimeServer(
  context: ServerContext,
  features: Feature[],
  authenticateToken: TokenAuthenticator,
  httpServer: Server,
): RealtimeServer {
  const registry = createConnectionRegistry();
  const topicAuthorizers = Object.fromEntries(
    features.flatMap((feature) => Object.entries(feature.topicAuthorizers ?? {})),
  );
  const services: ConnectionServices = { context, registry, authenticateToken, topicAuthorizers };
  const socketServer = new WebSocketServer({ noServer: true, path: REALTIME_PATH, maxPayload: MAX_FRAME_BYTES });
  const socketsAwaitingPong = new WeakSet<WebSocket>();
  let heartbeatTimer: NodeJS.Timeout | undefined;

  const listener = createEventListener({
    databaseUrl: context.config.databaseUrl,
    logger: context.logger,
    onPublication: registry.deliverPublication,
    onReconnect: () => socketServer.clients.forEach((socket) => sendFrame(socket, { type: 'resync' })),
  });

  httpServer.on('upgrade', (request, stream, head) =>
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      socket.on('pong', () => socketsAwaitingPong.delete(socket));
      new Connection(socket, services);
    }),
  );

  function sendHeartbeats(): void {
    for (const socket of socketServer.clients) {
      if (socketsAwaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      socketsAwaitingPong.add(socket);
    }
  }

  return {
    async start() {
      await listener.start();
      heartbeatTimer = setInterval(sendHeartbeats, HEARTBEAT_INTERVAL_MS);
    },
    async stop() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      for (const socket of socketServer.clients) socket.close(SERVICE_RESTART_CLOSE_CODE);
      await listener.stop();
    },
  };
}
