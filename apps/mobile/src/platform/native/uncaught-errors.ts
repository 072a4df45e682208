import type { RollbarReporter } from './rollbar-reporter';

const FATAL_REPORT_TIMEOUT_MS = 2000;

interface HermesGlobals {
  HermesInternal?: {
    enablePromiseRejectionTracker: (options: {
      allRejections: boolean;
      onUnhandled: (id: number, reason: unknown) => void;
    }) => void;
  };
}

/** Rollbar's own capture options rely on browser events, which React Native does not emit. */
export function reportUncaughtErrors(reporter: RollbarReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (!isFatal) {
      reporter.reportError(error);
      defaultHandler(error, isFatal);
      return;
    }
    // The default handler terminates a release build, which would cancel the report.
    const timeout = new Promise((resolve) => setTimeout(resolve, FATAL_REPORT_TIMEOUT_MS));
    void Promise.race([reporter.reportFatalError(error), timeout]).then(() => defaultHandler(error, isFatal));
  });

  (globalThis as HermesGlobals).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reporter.reportError(reason),
  });
}
