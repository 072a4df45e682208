import { MAX_FRAME_BYTES, REALTIME_PATH } from '@streetball/core/contract/realtime';
import type { Server } from 'node:http';
import { WebSocketServer } from 'ws';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import type { TokenAuthenticator } from '../session';
import { Connection } from './connection';
import { createConnectionServices } from './connection-services';
import { deliverPublication } from './deliver-publication';
import { createEventListener } from './event-listener';

interface RealtimeServer {
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

export function createRealtimeServer(
  context: ServerContext,
  features: Feature[],
  authenticateToken: TokenAuthenticator,
  httpServer: Server,
): RealtimeServer {
  const services = createConnectionServices(context, features, authenticateToken);
  const socketServer = new WebSocketServer({
    noServer: true,
    path: REALTIME_PATH,
    maxPayload: MAX_FRAME_BYTES,
    clientTracking: false,
    // The frame writer shares the stream with ws, which would write compressed frames asynchronously.
    perMessageDeflate: false,
  });
  const connections = new Set<Connection>();

  const listener = createEventListener({
    databaseUrl: context.config.databaseUrl,
    logger: context.logger,
    onPublication: (publication) => deliverPublication(services, publication),
    onReconnect: () => connections.forEach((connection) => connection.resynchronize()),
  });

  httpServer.on('upgrade', (request, stream, head) =>
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      const connection = new Connection({ socket, stream }, services);
      connections.add(connection);
      socket.on('close', () => {
        connections.delete(connection);
        void connection.releaseResources();
      });
    }),
  );

  return {
    start: listener.start,
    async stop() {
      socketServer.close();
      for (const connection of connections) connection.closeForRestart();
      await listener.stop();
    },
  };
}
