import * as v from 'valibot';
import type { ErrorBody } from './api-error';
import type { Message } from './chat';
import { idSchema } from './fields';
import { API_PREFIX } from './route-definition';
import { topicSchema, type AccountTopic, type Topic } from './topics';

export const REALTIME_PATH = `${API_PREFIX}/realtime`;
export const MAX_FRAME_BYTES = 16_384;
export const MAX_SUBSCRIPTION_COUNT = 100;

export const CLOSE_CODES = {
  invalidFrame: 4400,
  unauthenticated: 4401,
  authenticationTimeout: 4408,
  rateLimited: 4429,
} as const;

// The options are tried in order, so the most frequent is first.
export const clientFrameSchema = v.variant('type', [
  // `text` is validated by the use case, so that invalid text refuses the message and does not close the socket.
  v.object({ type: v.literal('sendMessage'), id: idSchema, channelId: idSchema, text: v.string() }),
  v.object({ type: v.literal('authenticate'), token: v.pipe(v.string(), v.maxLength(200)) }),
  // `topics` replaces the previous subscriptions of the connection.
  v.object({ type: v.literal('subscribe'), topics: v.pipe(v.array(topicSchema), v.maxLength(MAX_SUBSCRIPTION_COUNT)) }),
  v.object({ type: v.literal('ping') }),
]);

export type ClientFrame = v.InferOutput<typeof clientFrameSchema>;

/** A frame that the server publishes after a commit. */
export type RealtimeEvent =
  | { type: 'changed'; topic: Topic | AccountTopic }
  // Sent to every device of every member, for a new message and for a removed one.
  | { type: 'message'; message: Message };

export type ServerFrame =
  | RealtimeEvent
  | { type: 'authenticated' }
  | { type: 'subscribed'; topics: Topic[]; refusedTopics: Topic[] }
  | { type: 'messageAccepted'; id: string; message: Message }
  | { type: 'messageRefused'; id: string; error: ErrorBody }
  // Events may have been lost, so the client must refetch.
  | { type: 'resync' }
  | { type: 'pong' };
