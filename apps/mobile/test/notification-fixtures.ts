import { randomUUID } from 'node:crypto';

export function buildNotification(overrides = {}) {
  return {
    id: randomUUID(),
    sequenceNumber: 7,
    category: 'myRuns',
    target: { type: 'run', id: randomUUID() },
    title: 'Run cancelled',
    body: 'The Cage, Sun, Jan 10, 7:30 PM',
    actor: null,
    eventCount: 1,
    createdAt: '2027-01-10T17:30:00.000Z',
    isRead: false,
    ...overrides,
  };
}

/** Route handlers for an inbox of one page. */
export function createInboxRoutes(notifications = []) {
  return {
    listNotifications: () => ({ notifications, nextCursor: null }),
    countUnreadNotifications: () => ({ unreadCount: notifications.filter(({ isRead }) => !isRead).length }),
    markInboxRead() {
      notifications = notifications.map((notification) => ({ ...notification, isRead: true }));
      return {};
    },
    markTargetRead: () => ({}),
    registerPushToken: () => ({}),
  };
}
