import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import type { TokenAuthenticator } from '../session';
import { createConnectionRegistry, type ConnectionRegistry } from './connection-registry';
import { createFrameWriter, type FrameWriter } from './frame-writer';
import type { MessageHandlers } from './message-handlers';

/** What all connections of an instance share. */
export interface ConnectionServices {
  context: ServerContext;
  registry: ConnectionRegistry;
  frameWriter: FrameWriter;
  authenticateToken: TokenAuthenticator;
  topicAuthorizers: NonNullable<Feature['topicAuthorizers']>;
  messageHandlers: MessageHandlers;
}

export function createConnectionServices(
  context: ServerContext,
  features: Feature[],
  authenticateToken: TokenAuthenticator,
): ConnectionServices {
  const [messageHandlers] = features.flatMap((feature) => feature.messageHandlers ?? []);
  if (!messageHandlers) throw new Error('features must include one with messageHandlers');
  const topicAuthorizers = Object.fromEntries(
    features.flatMap((feature) => Object.entries(feature.topicAuthorizers ?? {})),
  );
  return {
    context,
    registry: createConnectionRegistry(),
    frameWriter: createFrameWriter(),
    authenticateToken,
    topicAuthorizers,
    messageHandlers,
  };
}
