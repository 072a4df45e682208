import type { NotificationTarget } from '@streetball/core/contract/notifications';

const COLLECTION_PATHS = {
  run: '/runs',
  offer_request: '/offers',
  offer: '/offers',
  match: '/matches',
  chat: '/chats',
  team: '/teams',
  tournament: '/tournaments',
  court: '/courts',
};

/** Null for a notification that has no screen of its own. */
export function getTargetPath({ type, id }: NotificationTarget): string | null {
  return type === 'none' || id === null ? null : `${COLLECTION_PATHS[type]}/${id}`;
}
