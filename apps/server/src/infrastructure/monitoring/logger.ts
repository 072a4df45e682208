import { pino, type DestinationStream, type Logger } from 'pino';

/** Database and SMTP errors quote the values that caused them, so quoted text and email addresses are removed. */
function redactText(text: string): string {
  return text.replace(/"[^"]*"/g, '"[redacted]"').replace(/[^\s<>/]+@[^\s<>/]+/g, '[email]');
}

function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  const { code, constraint } = error as { code?: string; constraint?: string };
  return { type: error.name, code, constraint, stack: redactText(error.stack ?? error.message) };
}

/** Writes JSON lines. Log ids, never user input, and pass an exception under the key `error`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
