import type { MessageDraft } from '@streetball/core/contract/chat';
import type { ErrorCode } from '@streetball/core/contract/error-codes';
import type { KeyValueStorage } from '../../platform/capabilities';

const STORAGE_KEY = 'chat-outbox';

// The entries share one storage value, which Android cannot read back above about 2 MB.
export const MAX_OUTBOX_ENTRY_COUNT = 200;

export interface OutboxEntry extends MessageDraft {
  createdAt: string;
  /** Null while the entry is pending. A refused entry stays until the player retries or discards it. */
  refusalCode: ErrorCode | null;
}

/** The unacknowledged messages of one account, oldest first. A change is visible only after it is persisted. */
export interface Outbox {
  getEntries: () => OutboxEntry[];
  subscribe: (listener: () => void) => () => void;
  /** Reads the persisted entries. Every change does this first, so none can overwrite them. */
  loadEntries: () => Promise<void>;
  /** Moves an entry with the same id to the end, as pending. */
  appendEntry: (entry: Omit<OutboxEntry, 'refusalCode'>) => Promise<void>;
  markEntryRefused: (id: string, refusalCode: ErrorCode) => Promise<void>;
  removeEntry: (id: string) => Promise<void>;
}

export function createOutbox(storage: KeyValueStorage): Outbox {
  const listeners = new Set<() => void>();
  let entries: OutboxEntry[] = [];
  let isLoaded = false;
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function applyUpdate(getNextEntries: (current: OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    const current = isLoaded ? entries : (JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as OutboxEntry[]);
    const next = getNextEntries(current);
    if (next !== current) await storage.setItem(STORAGE_KEY, JSON.stringify(next));
    entries = next;
    isLoaded = true;
    listeners.forEach((listener) => listener());
  }

  /** Updates run one at a time. A failure rejects its own caller and leaves the entries unchanged. */
  function enqueueUpdate(getNextEntries: (current: OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    const update = lastUpdate.then(() => applyUpdate(getNextEntries));
    lastUpdate = Promise.allSettled([update]);
    return update;
  }

  return {
    getEntries: () => entries,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    loadEntries: () => enqueueUpdate((current) => current),
    appendEntry: (entry) =>
      enqueueUpdate((current) => [...current.filter(({ id }) => id !== entry.id), { ...entry, refusalCode: null }]),
    markEntryRefused: (id, refusalCode) =>
      enqueueUpdate((current) => current.map((entry) => (entry.id === id ? { ...entry, refusalCode } : entry))),
    removeEntry: (id) => enqueueUpdate((current) => current.filter((entry) => entry.id !== id)),
  };
}
