import type { Message } from '@streetball/core/contract/chat';
import { MINUTE_MS } from '@streetball/core/rules/durations';
import { getWallClock } from '../../ui/wall-clock';
import type { OutboxEntry } from './outbox';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

type RowContent = { kind: 'message'; message: Message } | { kind: 'outbox'; entry: OutboxEntry };

export interface RowPosition {
  /** A day separator precedes the row. */
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
  /** True for the last stored message, and for one that a pause follows. */
  isTimeShown: boolean;
}

/** A pending message keeps its `id` when it is stored, so its row is not remounted. */
export type ThreadRow = RowContent & RowPosition & { id: string; createdAt: string };

/** Adjacent rows with the same key form one group. */
function getGroupKey(content: RowContent): string {
  if (content.kind === 'outbox') return content.entry.refusalCode === null ? 'pending' : content.entry.id;
  const { kind, sender, id } = content.message;
  return kind === 'text' && sender ? sender.id : id;
}

type LocalDateGetter = (source: Message | OutboxEntry) => string;

/** Memoised, or each new message would convert the time of every loaded one again. */
export function createLocalDateGetter(timeZone: string): LocalDateGetter {
  const dates = new WeakMap<object, string>();
  return (source) => {
    const date = dates.get(source) ?? getWallClock(source.createdAt, timeZone).date;
    dates.set(source, date);
    return date;
  };
}

/** Lists the stored messages, followed by the outbox entries that are not among them. */
export function buildThreadRows(
  messages: Message[],
  entries: OutboxEntry[],
  getLocalDate: LocalDateGetter,
): ThreadRow[] {
  const storedIds = new Set(messages.map((message) => message.id));
  const items = [
    ...messages.map((message): RowContent => ({ kind: 'message', message })),
    ...entries.filter((entry) => !storedIds.has(entry.id)).map((entry): RowContent => ({ kind: 'outbox', entry })),
  ].map((content) => {
    const source = content.kind === 'message' ? content.message : content.entry;
    return {
      content,
      id: source.id,
      createdAt: source.createdAt,
      date: getLocalDate(source),
      groupKey: getGroupKey(content),
    };
  });

  function isSoonAfterPrevious(index: number): boolean {
    const [previous, item] = [items[index - 1], items[index]];
    if (!previous || !item || previous.date !== item.date) return false;
    return Date.parse(item.createdAt) - Date.parse(previous.createdAt) <= MAX_GROUP_INTERVAL_MS;
  }

  function isGroupedWithPrevious(index: number): boolean {
    return isSoonAfterPrevious(index) && items[index - 1]?.groupKey === items[index]?.groupKey;
  }

  return items.map(({ content, id, createdAt, date }, index) => ({
    ...content,
    id,
    createdAt,
    // An outbox entry can be older than the message above it, and then starts no day.
    isFirstOfDay: date > (items[index - 1]?.date ?? ''),
    isFirstOfGroup: !isGroupedWithPrevious(index),
    isLastOfGroup: !isGroupedWithPrevious(index + 1),
    isTimeShown: index === messages.length - 1 || !isSoonAfterPrevious(index + 1),
  }));
}
