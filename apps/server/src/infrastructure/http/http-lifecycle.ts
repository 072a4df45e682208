import type { FastifyInstance } from 'fastify';
import { OperatorError } from '../run-command';

const IDLE_CHECK_INTERVAL_MS = 50;

export interface ListenAddress {
  host: string;
  port: number;
}

/** Resolves to the URL that `http` listens on. */
export async function startListening(http: FastifyInstance, { host, port }: ListenAddress): Promise<string> {
  await http.ready();
  try {
    return await http.listen({ host, port });
  } catch (error) {
    const cause = (error as Error).message;
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${cause}\nFree the port, or configure another address.`);
  }
}

/** Refuses new connections, and resolves when every request in progress has its response. */
export async function drainRequests(http: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle at the call. The others would stay open until keep-alive expires.
  const timer = setInterval(() => http.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  try {
    await http.close();
  } finally {
    clearInterval(timer);
  }
}
