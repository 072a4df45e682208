import { CLOSE_CODES, type ServerFrame } from '@streetball/core/contract/realtime';
import type { WebSocket } from 'ws';
import type { Publication, RoutingKey } from './publication';

const MAX_BUFFERED_BYTES = 1_048_576;

/** Terminates a client that does not read, which bounds memory. It refetches when it reconnects. */
function sendText(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(text);
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  sendText(socket, JSON.stringify(frame));
}

/** The sockets of this instance, indexed by routing key. */
export interface ConnectionRegistry {
  addSocket: (socket: WebSocket, routingKeys: RoutingKey[]) => void;
  removeSocket: (socket: WebSocket, routingKeys: RoutingKey[]) => void;
  deliverPublication: (publication: Publication) => void;
}

export function createConnectionRegistry(): ConnectionRegistry {
  const socketsByKey = new Map<RoutingKey, Set<WebSocket>>();

  return {
    addSocket(socket, routingKeys) {
      for (const key of routingKeys) socketsByKey.set(key, (socketsByKey.get(key) ?? new Set<WebSocket>()).add(socket));
    },
    removeSocket(socket, routingKeys) {
      for (const key of routingKeys) {
        const sockets = socketsByKey.get(key);
        sockets?.delete(socket);
        if (sockets?.size === 0) socketsByKey.delete(key);
      }
    },
    deliverPublication({ routingKeys, event }) {
      const text = JSON.stringify(event);
      for (const key of routingKeys) {
        for (const socket of socketsByKey.get(key) ?? []) {
          if (event.type === 'sessionRevoked') socket.close(CLOSE_CODES.unauthenticated, 'session revoked');
          else sendText(socket, text);
        }
      }
    },
  };
}
