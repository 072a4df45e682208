const MAX_MESSAGE_LENGTH = 500;
const MAX_CAUSE_DEPTH = 3;

/** Libraries quote the values that caused an error. Each pattern matches one form that such a value can take. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  // Greedy, because the quoted value can contain quotes itself.
  [/".*"/s, '"[redacted]"'],
  [/\{.*\}/s, '{[redacted]}'],
  [/\?\S+/g, '?[query]'],
  [/[^\s<>]+@[^\s<>]+/g, '[email]'],
  [/Expo(nent)?PushToken\[\S*/g, '[push token]'],
  [/[\w-]{40,}/g, '[token]'],
  [/\b\d{4}-\d\d-\d\d\b/g, '[date]'],
  [/-?\b\d{1,3}\.\d{3,}\b/g, '[coordinate]'],
  [/\b\d{6}\b/g, '[code]'],
];

function redactMessage(message: string): string {
  // The first cut bounds the time that the patterns take, and the added quote closes a value that it split.
  const boundedMessage = message.length > MAX_MESSAGE_LENGTH ? `${message.slice(0, MAX_MESSAGE_LENGTH)}"}` : message;
  return REDACTIONS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), boundedMessage);
}

/**
 * Returns a copy that is safe to log and to report: the name, the stack frames, the redacted message and the redacted
 * causes. Other properties are dropped. A thrown value that is not an Error is reduced to its type.
 */
export function redactError(error: unknown, depth = 0): Error {
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown`);
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  const copy = new Error(redactMessage(error.message), hasCause ? { cause: redactError(error.cause, depth + 1) } : {});
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  copy.name = error.name;
  copy.stack = [`${copy.name}: ${copy.message}`, ...frames].join('\n');
  return copy;
}
