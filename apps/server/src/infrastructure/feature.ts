import type { TopicKind } from '@streetball/core/contract/topics';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import type { RouteHandler } from './http/route-handler';
import type { JobHandler, ScheduledTask } from './jobs/job';
import type { MessageHandlers } from './realtime/message-handlers';
import type { Viewer } from './session';

export type TopicAuthorizer = (context: ServerContext, viewer: Viewer, id: string) => Promise<boolean> | boolean;

/** What a feature contributes to the server. */
export interface Feature {
  routes?: RouteHandler[];
  jobs?: JobHandler[];
  scheduledTasks?: ScheduledTask[];
  /** A subscription to a topic kind without an authorizer is refused. */
  topicAuthorizers?: Partial<Record<TopicKind, TopicAuthorizer>>;
  /** Exactly one feature provides these. */
  messageHandlers?: MessageHandlers;
  /** Registers HTTP routes outside the JSON API, in an encapsulated Fastify scope. */
  registerPages?: (http: FastifyInstance, context: ServerContext) => Promise<void> | void;
}

/** The authorizer of a resource that every player may read. */
export function allowEveryPlayer(): boolean {
  return true;
}
