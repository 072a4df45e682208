import type { ErrorReporter } from '../error-reporter';

export function createNativeErrorReporter(): ErrorReporter {
  return { setUserId: () => undefined, reportError: console.error, reportFailedCall: console.warn };
}
