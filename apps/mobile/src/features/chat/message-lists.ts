import type { Message } from '@streetball/core/contract/chat';

// Every list here is sorted by sequence number.

/** Adds or replaces `message`. One that is older than the list is ignored, and a removal is never undone. */
export function insertMessage(messages: Message[], message: Message): Message[] {
  const { sequenceNumber } = message;
  const existing = messages.find((other) => other.sequenceNumber === sequenceNumber);
  if (existing?.isRemoved || sequenceNumber < (messages[0]?.sequenceNumber ?? 0)) return messages;
  return [...messages.filter((other) => other !== existing), message].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

export function isAfterGap(messages: Message[], message: Message): boolean {
  return message.sequenceNumber > (messages.at(-1)?.sequenceNumber ?? 0) + 1;
}

/** Prepends the part of `history` that reaches `messages` without a gap. The rest loads again on scrolling. */
export function prependHistory(history: Message[], messages: Message[]): Message[] {
  const firstSequenceNumber = messages[0]?.sequenceNumber ?? 0;
  const older = history.filter((message) => message.sequenceNumber < firstSequenceNumber);
  const contiguous = older.filter(
    (message, index) => message.sequenceNumber + (older.length - index) === firstSequenceNumber,
  );
  return [...contiguous, ...messages];
}
