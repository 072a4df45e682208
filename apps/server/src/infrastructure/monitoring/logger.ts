import { redactError } from '@streetball/core/rules/error-redaction';
import { destination as createDestination, levels, pino, type DestinationStream, type Logger } from 'pino';
import type { ErrorReport, ErrorReporter } from './error-reporter';

// Standard output is written in blocks, because a write for each request costs more than formatting its entry.
const OUTPUT_BUFFER_BYTES = 8192;
const OUTPUT_FLUSH_INTERVAL_MS = 200;

interface LoggerOptions {
  /** Defaults to standard output. */
  destination?: DestinationStream;
  /** Receives every entry of level `error` or `fatal`. */
  errorReporter?: ErrorReporter;
}

interface ErrorFields {
  error?: unknown;
  userId?: string;
  route?: string;
  job?: string;
}

function formatStack(error: Error): string {
  return error.cause instanceof Error ? `${error.stack}\nCaused by: ${formatStack(error.cause)}` : `${error.stack}`;
}

function serializeError(error: unknown): object | undefined {
  if (error === undefined || error === null) return undefined;
  const { code, constraint } = error as { code?: string; constraint?: string };
  const redactedError = redactError(error);
  return { type: redactedError.name, code, constraint, stack: formatStack(redactedError) };
}

function buildErrorReport([first, second]: unknown[]): ErrorReport {
  const [fields, message] = typeof first === 'string' ? [{}, first] : [first, String(second)];
  const { error = new Error(message), userId, route, job } = fields as ErrorFields;
  return { error: redactError(error), operation: [message, route ?? job].filter(Boolean).join(': '), userId };
}

/** Writes JSON lines. Log ids, never user input, and pass an exception under the key `error`. */
export function createLogger(level: string, { destination, errorReporter }: LoggerOptions = {}): Logger {
  return pino(
    {
      level,
      serializers: { error: serializeError },
      hooks: {
        logMethod(args, writeEntry, entryLevel) {
          writeEntry.apply(this, args);
          if (['error', 'fatal'].includes(levels.labels[entryLevel] ?? '')) {
            errorReporter?.reportError(buildErrorReport(args));
          }
        },
      },
    },
    destination ??
      createDestination({ sync: false, minLength: OUTPUT_BUFFER_BYTES, periodicFlush: OUTPUT_FLUSH_INTERVAL_MS }),
  );
}
