import { redactError } from '@streetball/core/rules/error-redaction';
import Rollbar from 'rollbar';
import type { ErrorReporter } from '../error-reporter';

// Bounds the reports of an app that is in an error loop.
const MAX_ITEMS_PER_MINUTE = 10;

export interface RollbarSettings {
  accessToken: string;
  endpoint: string;
  environment: string;
  appVersion: string | undefined;
}

export interface RollbarReporter extends ErrorReporter {
  /** Resolves when Rollbar has answered or the request has failed. */
  reportFatalError: (error: unknown) => Promise<void>;
}

export function createRollbarReporter({ appVersion, ...settings }: RollbarSettings): RollbarReporter {
  let currentUserId: string | null = null;
  const rollbar = new Rollbar({
    ...settings,
    payload: { code_version: appVersion },
    itemsPerMinute: MAX_ITEMS_PER_MINUTE,
    captureIp: false,
    // Telemetry would record request URLs, which hold coordinates and search text.
    autoInstrument: false,
    includeItemsInTelemetry: false,
    transform(item) {
      // The SDK copies window.location into `request`.
      delete item.request;
      if (currentUserId !== null) item.person = { id: currentUserId };
    },
  });

  return {
    setUserId(userId) {
      currentUserId = userId;
    },
    reportError(error) {
      rollbar.error(redactError(error));
    },
    reportFailedCall({ routeName, code }) {
      rollbar.warning(`${routeName} failed with ${code}`);
    },
    reportFatalError(error) {
      return new Promise((resolve) => rollbar.critical(redactError(error), () => resolve()));
    },
  };
}
