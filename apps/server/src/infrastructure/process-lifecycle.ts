import type { Logger } from 'pino';
import type { ErrorReporter } from './monitoring/error-reporter';

interface LifecycleOptions {
  logger: Logger;
  errorReporter: ErrorReporter | undefined;
  stopServer: () => Promise<void>;
  shutdownTimeoutMs: number;
}

/** Drains the server on SIGTERM or SIGINT, and reports an uncaught error before the process exits. */
export function handleProcessEvents({ logger, errorReporter, stopServer, shutdownTimeoutMs }: LifecycleOptions): void {
  let isStopping = false;

  async function exitProcess(exitCode: number): Promise<void> {
    await errorReporter?.flushReports();
    process.exit(exitCode);
  }

  async function drainAndExit(signal: string): Promise<void> {
    // A terminal and npm both deliver Ctrl-C, so one request to stop can arrive twice.
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'stopping');
    const timer = setTimeout(() => {
      logger.error({ shutdownTimeoutMs }, 'shutdown timed out');
      void exitProcess(1);
    }, shutdownTimeoutMs);
    await stopServer();
    clearTimeout(timer);
    logger.info('stopped');
    await exitProcess(0);
  }

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void drainAndExit(signal));

  // Node raises an unhandled rejection as an uncaught exception.
  process.on('uncaughtException', (error, origin) => {
    logger.fatal({ error }, origin);
    void exitProcess(1);
  });
}
