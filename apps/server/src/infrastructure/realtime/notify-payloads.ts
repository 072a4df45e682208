import type { Publication, RoutingKey } from './publication';

// A payload is a list of items, and an item has the fields type, event and routing keys. Neither JSON nor a routing key
// contains a control character, so the separators need no escaping and a listener forwards the event without parsing it.
const ITEM_SEPARATOR = '\r';
const FIELD_SEPARATOR = '\t';

// PostgreSQL rejects a NOTIFY payload of 8,000 bytes or more.
const MAX_PAYLOAD_BYTES = 7900;
const MAX_ROUTING_KEY_COUNT = 50;

export interface ReceivedPublication {
  routingKeys: RoutingKey[];
  eventType: Publication['event']['type'];
  eventJson: string;
}

/** Returns several items for a publication with many routing keys, so that each fits in a payload. */
export function encodePublication({ routingKeys, event }: Publication): string[] {
  const eventJson = JSON.stringify(event);
  const items: string[] = [];
  for (let index = 0; index < routingKeys.length; index += MAX_ROUTING_KEY_COUNT) {
    items.push(
      [event.type, eventJson, ...routingKeys.slice(index, index + MAX_ROUTING_KEY_COUNT)].join(FIELD_SEPARATOR),
    );
  }
  return items;
}

/** Packs items into payloads of at most MAX_PAYLOAD_BYTES. */
export function packPayloads(items: string[]): string[] {
  const batches: { items: string[]; byteCount: number }[] = [];
  for (const item of items) {
    const byteCount = Buffer.byteLength(item) + ITEM_SEPARATOR.length;
    const batch = batches.at(-1);
    if (batch && batch.byteCount + byteCount <= MAX_PAYLOAD_BYTES) {
      batch.items.push(item);
      batch.byteCount += byteCount;
    } else {
      batches.push({ items: [item], byteCount });
    }
  }
  return batches.map((batch) => batch.items.join(ITEM_SEPARATOR));
}

export function decodePayload(payload: string): ReceivedPublication[] {
  return payload.split(ITEM_SEPARATOR).map((item) => {
    const [eventType, eventJson, ...routingKeys] = item.split(FIELD_SEPARATOR);
    return { routingKeys, eventType, eventJson } as ReceivedPublication;
  });
}
