import type { WebSocket } from 'ws';

const HEARTBEAT_INTERVAL_MS = 30_000;

/**
 * Pings the socket until the timer is cleared, and terminates it when a ping is still unanswered at the next one.
 * Each socket has its own timer, which spreads the work of `onHeartbeat` over the interval.
 */
export function startHeartbeat(socket: WebSocket, onHeartbeat: () => void): NodeJS.Timeout {
  let isAwaitingPong = false;
  socket.on('pong', () => (isAwaitingPong = false));
  return setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    onHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);
}
