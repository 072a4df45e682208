import { CLOSE_CODES } from '@streetball/core/contract/realtime';
import { sendFrame } from './connection-registry';
import type { ConnectionServices } from './connection-services';
import type { Publication } from './publication';

/** Applies a publication from any instance to the sockets of this one. */
export function deliverPublication(
  { context, registry, messageHandlers }: ConnectionServices,
  { routingKeys, event }: Publication,
): void {
  const sockets = registry.findSockets(routingKeys);
  if (sockets.length === 0) return;

  switch (event.type) {
    case 'sessionRevoked':
      return sockets.forEach((socket) => socket.close(CLOSE_CODES.unauthenticated, 'session revoked'));
    case 'messageReference':
      return void messageHandlers.getMessage(context.database, event.messageId).then(
        (message) => sendFrame(sockets, { type: 'message', message }),
        (error: unknown) => {
          context.logger.error({ error }, 'loading a referenced message failed');
          sendFrame(sockets, { type: 'resync' });
        },
      );
    default:
      return sendFrame(sockets, event);
  }
}
