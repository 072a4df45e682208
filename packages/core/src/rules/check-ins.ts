import { HOUR_MS } from './durations';

export const CHECK_IN_RADIUS_METERS = 300;
export const CHECK_IN_DURATION_MS = 2 * HOUR_MS;

/** Enough for a 3v3 game. */
export const BUSY_COURT_PLAYER_COUNT = 6;
