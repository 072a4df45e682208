import Rollbar from 'rollbar';
import type { ErrorReporter } from './error-reporter';

// The SDK's HTTP requests have no timeout.
const FLUSH_TIMEOUT_MS = 3000;

export interface RollbarSettings {
  accessToken: string;
  environment: string;
  endpoint: string;
}

export function createRollbarErrorReporter(settings: RollbarSettings): ErrorReporter {
  const rollbar = new Rollbar({ ...settings, captureIp: false, autoInstrument: false });
  return {
    reportError({ error, operation, userId }) {
      // The server SDK copies each key of the last argument to the top level of the item.
      rollbar.error(error, { context: operation, ...(userId !== undefined && { person: { id: userId } }) });
    },
    flushReports() {
      return new Promise((resolve) => {
        setTimeout(resolve, FLUSH_TIMEOUT_MS).unref();
        rollbar.wait(resolve);
      });
    },
  };
}
