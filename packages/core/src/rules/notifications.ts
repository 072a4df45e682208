import { DAY_MS } from './durations';

/** The categories that a player can turn off. */
export const OPTIONAL_CATEGORIES = [
  'nearbyRuns',
  'myRuns',
  'messages',
  'ranked',
  'teams',
  'tournaments',
  'homeCourt',
] as const;

/** Each category is also the id of an Android notification channel. */
export const NOTIFICATION_CATEGORIES = [...OPTIONAL_CATEGORIES, 'account'] as const;

export const NOTIFICATION_TARGET_TYPES = [
  'run',
  'offer_request',
  'offer',
  'match',
  'chat',
  'team',
  'tournament',
  'court',
  'none',
] as const;

export type OptionalCategory = (typeof OPTIONAL_CATEGORIES)[number];
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const NOTIFICATION_RETENTION_MS = 60 * DAY_MS;
export const NOTIFICATION_PAGE_SIZE = 30;

/** Counting stops here, so that the count query is bounded. A badge shows this value as "99+". */
export const MAX_UNREAD_NOTIFICATION_COUNT = 100;

export function isCategoryEnabledByDefault(category: NotificationCategory): boolean {
  return category !== 'homeCourt';
}

/**
 * A broadcast is addressed by location, so turning its category off also keeps it out of the inbox. Every other
 * category concerns something that the player takes part in, so turning it off stops only the push.
 */
export function isBroadcastCategory(category: NotificationCategory): boolean {
  return category === 'nearbyRuns' || category === 'homeCourt';
}
