import type pg from 'pg';
import type { Logger } from 'pino';
import { encodePublication, packPayloads } from './notify-payloads';
import { NOTIFY_CHANNEL, type Publication } from './publication';

const RETRY_DELAY_MS = 1000;
// A payload has no line feed, so payloads that are joined by one need no escaping, unlike the items of an array.
const NOTIFY_STATEMENT = {
  name: 'notify',
  text: `select pg_notify($1, payload) from unnest(string_to_array($2, E'\\n')) as payload`,
};

export interface EventPublisher {
  /** Resolves after the NOTIFY. A failure is retried in the background, because the write has already committed. */
  publish: (publications: Publication[]) => Promise<void>;
}

/** One NOTIFY statement is in flight at a time. Publications that arrive meanwhile share the next one. */
export function createEventPublisher(pool: pg.Pool, logger: Logger): EventPublisher {
  const pendingItems = new Set<string>();
  let lastFlush = Promise.resolve();

  async function flushPendingItems(): Promise<void> {
    const items = [...pendingItems];
    pendingItems.clear();
    try {
      await pool.query({ ...NOTIFY_STATEMENT, values: [NOTIFY_CHANNEL, packPayloads(items).join('\n')] });
    } catch (error) {
      logger.error({ error }, 'NOTIFY failed');
      // The listeners may still be connected, in which case no resync would replace these events.
      if (!pool.ending) setTimeout(() => void enqueueItems(items), RETRY_DELAY_MS).unref();
    }
  }

  function enqueueItems(items: string[]): Promise<void> {
    if (items.length === 0) return Promise.resolve();
    if (pendingItems.size === 0) lastFlush = lastFlush.then(flushPendingItems);
    for (const item of items) pendingItems.add(item);
    return lastFlush;
  }

  return { publish: (publications) => enqueueItems(publications.flatMap(encodePublication)) };
}
