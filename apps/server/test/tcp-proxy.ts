import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

// Of the URLs that tests proxy, only DATABASE_URL can omit its port.
const POSTGRES_DEFAULT_PORT = 5432;

/** Forwards loopback connections to the host and port of `targetUrl`. `url` is `targetUrl` through the proxy. */
export async function startTcpProxy(targetUrl: string) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || POSTGRES_DEFAULT_PORT), noDelay: true };
  const sockets = new Set<Socket>();
  const stalledSockets = new WeakSet<Socket>();
  let mode: 'forwarding' | 'refusing' | 'stalling' = 'forwarding';

  function trackSocket(socket: Socket): void {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function forwardData(source: Socket, destination: Socket): void {
    source.on('data', (chunk) => stalledSockets.has(source) || destination.write(chunk));
    source.on('close', () => stalledSockets.has(source) || destination.end());
    source.on('end', () => stalledSockets.has(source) || source.end());
  }

  const server = createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
    trackSocket(client);
    if (mode === 'refusing') return void client.resetAndDestroy();
    if (mode === 'stalling') return;
    const upstream = connect({ ...target, allowHalfOpen: true });
    trackSocket(upstream);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  /** Silently discards all traffic of the open connections, for good. Neither peer sees the other close. */
  function stallOpenConnections(): void {
    sockets.forEach((socket) => stalledSockets.add(socket));
  }

  /** Closes the open connections, and resets new ones until `resumeForwarding`. */
  function cutConnections(): void {
    mode = 'refusing';
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href.replace(/\/$/, ''),
    stallOpenConnections,
    cutConnections,
    /** Also accepts new connections without answering them, until `resumeForwarding`. */
    stallAllConnections() {
      mode = 'stalling';
      stallOpenConnections();
    },
    resumeForwarding: () => void (mode = 'forwarding'),
    async stop() {
      cutConnections();
      await once(server.close(), 'close');
    },
  };
}
