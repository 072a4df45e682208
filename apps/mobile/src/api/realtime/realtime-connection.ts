import { CLOSE_CODES, REALTIME_PATH, type ClientFrame, type ServerFrame } from '@streetball/core/contract/realtime';
import ReconnectingWebSocket from 'partysocket/ws';

const HEARTBEAT_INTERVAL_MS = 25_000;

/** `disconnected` is raised locally, whenever the socket closes. */
type ConnectionEvent = ServerFrame | { type: 'disconnected' };

export interface RealtimeConnection {
  isAuthenticated: () => boolean;
  /** Drops the frame unless the connection is authenticated. */
  sendFrame: (frame: ClientFrame) => void;
  addListener: (listener: (event: ConnectionEvent) => void) => () => void;
  /** Connects now, without waiting for the backoff delay. */
  open: () => void;
  close: () => void;
}

interface ConnectionOptions {
  apiUrl: string;
  WebSocket: typeof WebSocket;
  token: string;
  onUnauthenticated: () => void;
}

function connectSocket({ apiUrl, WebSocket }: ConnectionOptions): ReconnectingWebSocket {
  return new ReconnectingWebSocket(apiUrl.replace(/^http/, 'ws') + REALTIME_PATH, [], {
    WebSocket,
    maxEnqueuedMessages: 0,
    connectionTimeout: 10_000,
    // The random factor spreads the reconnections of all devices after a server restart.
    minReconnectionDelay: 500 + Math.random() * 2000,
    maxReconnectionDelay: 15_000 + Math.random() * 10_000,
    reconnectionDelayGrowFactor: 1.6,
  });
}

export function createRealtimeConnection(options: ConnectionOptions): RealtimeConnection {
  const { token, onUnauthenticated } = options;
  const listeners = new Set<(event: ConnectionEvent) => void>();
  let socket: ReconnectingWebSocket | undefined;
  let isAuthenticated = false;
  let hasReceivedFrame = false;
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;

  function sendFrame(frame: ClientFrame): void {
    if (isAuthenticated) socket?.send(JSON.stringify(frame));
  }

  function checkHeartbeat(): void {
    if (!hasReceivedFrame) return socket?.reconnect();
    hasReceivedFrame = false;
    sendFrame({ type: 'ping' });
  }

  function handleDisconnection(): void {
    isAuthenticated = false;
    clearInterval(heartbeatTimer);
    listeners.forEach((listener) => listener({ type: 'disconnected' }));
  }

  function handleOpen(): void {
    socket?.send(JSON.stringify({ type: 'authenticate', token } satisfies ClientFrame));
    clearInterval(heartbeatTimer);
    heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  function handleMessage({ data }: { data: unknown }): void {
    const frame = JSON.parse(String(data)) as ServerFrame;
    hasReceivedFrame = true;
    if (frame.type === 'authenticated') isAuthenticated = true;
    listeners.forEach((listener) => listener(frame));
  }

  function handleClose({ code }: { code: number }): void {
    handleDisconnection();
    if (code === CLOSE_CODES.unauthenticated) onUnauthenticated();
  }

  return {
    isAuthenticated: () => isAuthenticated,
    sendFrame,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    open() {
      // reconnect() cannot interrupt a backoff delay that has begun, so the socket is replaced.
      socket?.close();
      socket = connectSocket(options);
      socket.onopen = handleOpen;
      socket.onmessage = handleMessage;
      socket.onclose = handleClose;
    },
    close() {
      socket?.close();
      handleDisconnection();
    },
  };
}
