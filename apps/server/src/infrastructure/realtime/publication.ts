import type { RealtimeEvent } from '@streetball/core/contract/realtime';
import type { AccountTopic, Topic } from '@streetball/core/contract/topics';

export const NOTIFY_CHANNEL = 'realtime_events';

/** Selects connections: the subscribers of a topic, all devices of a user, or the sockets of one session. */
export type RoutingKey = Topic | `user:${string}` | `session:${string}`;

export interface Publication {
  routingKeys: RoutingKey[];
  /** `sessionRevoked` closes the selected connections instead of being sent to them. */
  event: RealtimeEvent | { type: 'sessionRevoked' };
}

export function createTopicChange(topic: Topic): Publication {
  return { routingKeys: [topic], event: { type: 'changed', topic } };
}

export function createAccountChange(userIds: string[], topic: AccountTopic): Publication {
  return { routingKeys: userIds.map((id): RoutingKey => `user:${id}`), event: { type: 'changed', topic } };
}

export function createSessionRevocation(sessionIds: string[]): Publication {
  return { routingKeys: sessionIds.map((id): RoutingKey => `session:${id}`), event: { type: 'sessionRevoked' } };
}
