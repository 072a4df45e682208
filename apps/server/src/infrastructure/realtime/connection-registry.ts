import type { ServerFrame } from '@streetball/core/contract/realtime';
import type { WebSocket } from 'ws';
import type { RoutingKey } from './publication';

const MAX_BUFFERED_BYTES = 1_048_576;

/** Terminates a client that does not read, which bounds memory. It refetches when it reconnects. */
export function sendFrame(sockets: Iterable<WebSocket>, frame: ServerFrame): void {
  // Encoded once for all sockets.
  const data = Buffer.from(JSON.stringify(frame));
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(data, { binary: false });
  }
}

/** The sockets of this instance, indexed by routing key. */
export interface ConnectionRegistry {
  addSocket: (socket: WebSocket, routingKeys: RoutingKey[]) => void;
  removeSocket: (socket: WebSocket, routingKeys: RoutingKey[]) => void;
  findSockets: (routingKeys: RoutingKey[]) => WebSocket[];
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
    findSockets(routingKeys) {
      const sockets: WebSocket[] = [];
      for (const key of routingKeys) socketsByKey.get(key)?.forEach((socket) => sockets.push(socket));
      return sockets;
    },
  };
}
