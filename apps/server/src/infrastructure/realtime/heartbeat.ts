import type { WebSocket } from 'ws';

const HEARTBEAT_INTERVAL_MS = 30_000;

/**
 * Pings the socket until it closes, and terminates it when a ping is still unanswered at the next one.
 * Each socket has its own timer, which spreads the work of `onHeartbeat` over the interval.
 */
export function startHeartbeat(socket: WebSocket, onHeartbeat: () => void): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    onHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(timer));
}
