import * as v from 'valibot';
import { getAreaCellId, getNearbyAreaCellIds } from '../rules/area-grid';
import type { Coordinates } from '../rules/geography';

const RESOURCE_KINDS = ['court', 'run', 'player', 'channel', 'team', 'offer', 'match', 'tournament'] as const;

export type TopicKind = (typeof RESOURCE_KINDS)[number] | 'area';

/** Requires a subscription, which the server authorises. */
export type Topic = `${TopicKind}:${string}`;

/** A section of one player's own data. Every connection of that player receives it without a subscription. */
export type AccountTopic =
  | 'account:profile'
  | 'account:blocks'
  | 'account:notifications'
  | 'account:chats'
  | 'account:runs'
  | 'account:check-in'
  | 'account:teams'
  | 'account:ranked'
  | 'account:tournaments'
  | 'account:moderation';

const UUID_PATTERN = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const TOPIC_PATTERN = new RegExp(`^(area:\\d{1,4}-\\d{1,4}|(${RESOURCE_KINDS.join('|')}):${UUID_PATTERN})$`);

export function isTopic(value: unknown): value is Topic {
  return typeof value === 'string' && TOPIC_PATTERN.test(value);
}

export const topicSchema = v.custom<Topic>(isTopic);

export function parseTopic(topic: Topic): { kind: TopicKind; id: string } {
  const separatorIndex = topic.indexOf(':');
  return { kind: topic.slice(0, separatorIndex) as TopicKind, id: topic.slice(separatorIndex + 1) };
}

export function getAreaTopic(coordinates: Coordinates): Topic {
  return `area:${getAreaCellId(coordinates)}`;
}

export function getNearbyAreaTopics(center: Coordinates): Topic[] {
  return getNearbyAreaCellIds(center).map((cellId): Topic => `area:${cellId}`);
}
