import pg from 'pg';
import type { Logger } from 'pino';
import { decodePayload, type ReceivedPublication } from './notify-payloads';
import { NOTIFY_CHANNEL } from './publication';

const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 15_000;
const QUERY_TIMEOUT_MS = 5000;

interface EventListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onPublication: (publication: ReceivedPublication) => void;
  /** Called after a lost connection is restored. Notifications sent in between are lost. */
  onReconnect: () => void;
}

interface EventListener {
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Holds a dedicated LISTEN connection and restores it when it fails. */
export function createEventListener({
  databaseUrl,
  logger,
  onPublication,
  onReconnect,
}: EventListenerOptions): EventListener {
  let activeClient: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connectClient(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'streetball-listener',
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    activeClient = client;
    // A connection that only listens cannot detect a dropped network path without traffic.
    const healthCheckTimer = setInterval(
      () => void client.query('select 1').catch(() => client.end()),
      HEALTH_CHECK_INTERVAL_MS,
    );
    client.on('error', (error) => logger.warn({ error }, 'LISTEN connection failed'));
    client.on('notification', ({ payload = '' }) => decodePayload(payload).forEach(onPublication));
    client.once('end', () => {
      clearInterval(healthCheckTimer);
      if (!isStopped) reconnectTimer = setTimeout(reconnectClient, RECONNECT_DELAY_MS);
    });
    await client.connect();
    await client.query(`listen ${NOTIFY_CHANNEL}`);
  }

  function reconnectClient(): void {
    connectClient().then(onReconnect, (error: unknown) => {
      logger.warn({ error }, 'LISTEN reconnection failed');
      // The end event schedules the next attempt.
      void activeClient?.end();
    });
  }

  return {
    start: connectClient,
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await activeClient?.end();
    },
  };
}
