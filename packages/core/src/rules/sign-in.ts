import { DAY_MS, MINUTE_MS } from './durations';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
