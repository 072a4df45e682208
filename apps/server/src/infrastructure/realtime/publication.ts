import type { Message } from '@streetball/core/contract/chat';
import type { RealtimeEvent } from '@streetball/core/contract/realtime';
import type { AccountTopic, Topic } from '@streetball/core/contract/topics';

// Change the name with the payload format, because an upgrade restarts the instances one at a time.
export const NOTIFY_CHANNEL = 'realtime_publications';

// Leaves room for the other fields and the routing keys in a NOTIFY payload, which must be under 8,000 bytes.
const MAX_INLINE_TEXT_BYTES = 4500;

/** Selects connections: the subscribers of a topic, all devices of a user, or the sockets of one session. */
export type RoutingKey = Topic | `user:${string}` | `session:${string}`;

/** Each instance loads the message and sends it as a `message` event. */
export interface MessageReference {
  type: 'messageReference';
  messageId: string;
}

export interface Publication {
  routingKeys: RoutingKey[];
  event:
    | RealtimeEvent
    | MessageReference
    // Closes the selected connections instead of being sent to them.
    | { type: 'sessionRevoked' };
}

function getUserKeys(userIds: string[]): RoutingKey[] {
  return userIds.map((id): RoutingKey => `user:${id}`);
}

export function createTopicChange(topic: Topic): Publication {
  return { routingKeys: [topic], event: { type: 'changed', topic } };
}

export function createAccountChange(userIds: string[], topic: AccountTopic): Publication {
  return { routingKeys: getUserKeys(userIds), event: { type: 'changed', topic } };
}

export function createMessagePublication(userIds: string[], message: Message): Publication {
  const isInline = Buffer.byteLength(JSON.stringify(message.text)) <= MAX_INLINE_TEXT_BYTES;
  return {
    routingKeys: getUserKeys(userIds),
    event: isInline ? { type: 'message', message } : { type: 'messageReference', messageId: message.id },
  };
}

export function createSessionRevocation(sessionIds: string[]): Publication {
  return { routingKeys: sessionIds.map((id): RoutingKey => `session:${id}`), event: { type: 'sessionRevoked' } };
}
