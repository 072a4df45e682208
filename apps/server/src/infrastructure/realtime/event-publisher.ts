import type pg from 'pg';
import type { Logger } from 'pino';
import { NOTIFY_CHANNEL, type Publication } from './publication';

// PostgreSQL rejects a NOTIFY payload of 8,000 bytes or more.
const MAX_PAYLOAD_BYTES = 7900;
const MAX_ROUTING_KEY_COUNT = 50;

export interface EventPublisher {
  /** Resolves after the NOTIFY. A failure is logged and not thrown, because the write has already committed. */
  publish: (publications: Publication[]) => Promise<void>;
}

function serializePublication({ routingKeys, event }: Publication): string[] {
  const items: string[] = [];
  for (let index = 0; index < routingKeys.length; index += MAX_ROUTING_KEY_COUNT) {
    items.push(JSON.stringify({ routingKeys: routingKeys.slice(index, index + MAX_ROUTING_KEY_COUNT), event }));
  }
  return items;
}

/** Packs serialised publications into JSON arrays of at most MAX_PAYLOAD_BYTES. */
function packPayloads(items: Iterable<string>): string[] {
  const batches: { items: string[]; byteCount: number }[] = [];
  for (const item of items) {
    const byteCount = Buffer.byteLength(item) + 1;
    const batch = batches.at(-1);
    if (batch && batch.byteCount + byteCount <= MAX_PAYLOAD_BYTES) {
      batch.items.push(item);
      batch.byteCount += byteCount;
    } else {
      batches.push({ items: [item], byteCount });
    }
  }
  return batches.map((batch) => `[${batch.items.join(',')}]`);
}

/** One NOTIFY statement is in flight at a time. Publications that arrive meanwhile share the next one. */
export function createEventPublisher(pool: pg.Pool, logger: Logger): EventPublisher {
  const pendingItems = new Set<string>();
  let lastFlush = Promise.resolve();

  async function flushPendingItems(): Promise<void> {
    const payloads = packPayloads(pendingItems);
    pendingItems.clear();
    try {
      await pool.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [NOTIFY_CHANNEL, payloads]);
    } catch (error) {
      logger.error({ error }, 'NOTIFY failed');
    }
  }

  return {
    publish(publications) {
      const items = publications.flatMap(serializePublication);
      if (items.length === 0) return Promise.resolve();
      if (pendingItems.size === 0) lastFlush = lastFlush.then(flushPendingItems);
      for (const item of items) pendingItems.add(item);
      return lastFlush;
    },
  };
}
