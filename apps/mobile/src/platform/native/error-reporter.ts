import Constants from 'expo-constants';
import type { ErrorReporter } from '../error-reporter';
import { createRollbarReporter } from './rollbar-reporter';
import { reportUncaughtErrors } from './uncaught-errors';

const DEFAULT_ENDPOINT = 'https://api.rollbar.com/api/1/item/';

/** Without EXPO_PUBLIC_ROLLBAR_ACCESS_TOKEN, errors go to the device log and nothing leaves the phone. */
export function createNativeErrorReporter(): ErrorReporter {
  const accessToken = process.env.EXPO_PUBLIC_ROLLBAR_ACCESS_TOKEN;
  if (!accessToken) return { setUserId: () => undefined, reportError: console.error, reportFailedCall: console.warn };

  const reporter = createRollbarReporter({
    accessToken,
    endpoint: process.env.EXPO_PUBLIC_ROLLBAR_ENDPOINT ?? DEFAULT_ENDPOINT,
    environment: process.env.EXPO_PUBLIC_ROLLBAR_ENVIRONMENT ?? 'production',
    appVersion: Constants.expoConfig?.version,
  });
  reportUncaughtErrors(reporter);
  return reporter;
}
