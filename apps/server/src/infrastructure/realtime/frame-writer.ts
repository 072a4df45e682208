import type { ServerFrame } from '@streetball/core/contract/realtime';
import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';

const MAX_BUFFERED_BYTES = 1_048_576;

/** A WebSocket and the TCP stream that it writes to. */
export interface Peer {
  socket: WebSocket;
  stream: Duplex;
}

/**
 * The frames that a peer receives in one iteration of the event loop share one system call.
 * Terminates a client that does not read, which bounds memory. It refetches when it reconnects.
 */
export function sendFrame(peers: Peer[], frame: ServerFrame): void {
  const data = Buffer.from(JSON.stringify(frame));
  for (const { socket, stream } of peers) {
    stream.cork();
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(data, { binary: false });
  }
  setImmediate(() => peers.forEach(({ stream }) => stream.uncork()));
}
