import * as v from 'valibot';
import { HOUR_MS } from '../rules/durations';
import { NOTIFICATION_CATEGORIES, NOTIFICATION_TARGET_TYPES, OPTIONAL_CATEGORIES } from '../rules/notifications';
import { emptySchema, idSchema, timestampSchema } from './fields';
import type { RouteTable } from './route-definition';
import { playerSummarySchema } from './users';

/** What a tap opens. It is also the `data` of a push. For `offer_request`, `id` is the id of the offer. */
export const notificationTargetSchema = v.object({
  type: v.picklist(NOTIFICATION_TARGET_TYPES),
  id: v.nullable(idSchema),
});

export type NotificationTarget = v.InferOutput<typeof notificationTargetSchema>;

const sequenceNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const notificationSchema = v.object({
  id: idSchema,
  /** Orders the inbox. It increases when a later event is collapsed into the notification. */
  sequenceNumber: sequenceNumberSchema,
  category: v.picklist(NOTIFICATION_CATEGORIES),
  target: notificationTargetSchema,
  title: v.string(),
  body: v.string(),
  actor: v.nullable(playerSummarySchema),
  /** The number of events that were collapsed into the notification. */
  eventCount: v.number(),
  createdAt: timestampSchema,
  isRead: v.boolean(),
});

export type InboxNotification = v.InferOutput<typeof notificationSchema>;

const preferencesSchema = v.object(v.entriesFromList(OPTIONAL_CATEGORIES, v.boolean()));

export type NotificationPreferences = v.InferOutput<typeof preferencesSchema>;

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'List one page of the inbox, newest first',
    input: v.object({ cursor: v.optional(sequenceNumberSchema) }),
    output: v.object({ notifications: v.array(notificationSchema), nextCursor: v.nullable(sequenceNumberSchema) }),
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/me/notifications/unread-count',
    summary: 'Count the unread notifications, up to 100',
    input: emptySchema,
    output: v.object({ unreadCount: v.number() }),
  },
  markInboxRead: {
    method: 'POST',
    path: '/me/notifications/read',
    summary: 'Mark every notification up to a sequence number as read',
    input: v.object({ throughSequenceNumber: sequenceNumberSchema }),
    output: emptySchema,
  },
  markTargetRead: {
    method: 'POST',
    path: '/me/notifications/read-target',
    summary: 'Mark every notification about one target as read',
    input: notificationTargetSchema,
    output: emptySchema,
  },
  getNotificationPreferences: {
    method: 'GET',
    path: '/me/notification-preferences',
    summary: 'Read which notification categories are on',
    input: emptySchema,
    output: preferencesSchema,
  },
  setNotificationPreference: {
    method: 'PUT',
    path: '/me/notification-preferences/:category',
    summary: 'Turn a notification category on or off',
    rateLimit: { maxCount: 240, windowMs: HOUR_MS },
    input: v.object({ category: v.picklist(OPTIONAL_CATEGORIES), isEnabled: v.boolean() }),
    output: preferencesSchema,
  },
  registerPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Attach an Expo push token to this session, and detach it from any other',
    rateLimit: { maxCount: 240, windowMs: HOUR_MS },
    input: v.object({ pushToken: v.pipe(v.string(), v.regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/)) }),
    output: emptySchema,
  },
} as const satisfies RouteTable;
