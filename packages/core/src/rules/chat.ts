import { MINUTE_MS } from './durations';

export const MESSAGE_MAX_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 50;
export const MESSAGE_RATE_LIMIT = { maxCount: 120, windowMs: MINUTE_MS };

/** The chat list holds the most recently active channels. */
export const MAX_LISTED_CHANNEL_COUNT = 200;

/** Unread messages are counted among this many of the newest messages of a channel. */
export const MAX_UNREAD_COUNT = 100;
