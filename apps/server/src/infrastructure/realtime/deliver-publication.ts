import { CLOSE_CODES } from '@streetball/core/contract/realtime';
import type { ConnectionServices } from './connection-services';
import type { ReceivedPublication } from './notify-payloads';
import type { MessageReference } from './publication';

/** Applies a publication from any instance to the sockets of this one. */
export function deliverPublication(
  { context, registry, frameWriter, messageHandlers }: ConnectionServices,
  { routingKeys, eventType, eventJson }: ReceivedPublication,
): void {
  const peers = registry.findPeers(routingKeys);
  if (peers.length === 0) return;

  switch (eventType) {
    case 'sessionRevoked':
      return peers.forEach(({ socket }) => socket.close(CLOSE_CODES.unauthenticated, 'session revoked'));
    case 'messageReference': {
      const { messageId } = JSON.parse(eventJson) as MessageReference;
      return void messageHandlers.getMessage(context.database, messageId).then(
        (message) => frameWriter.sendFrame(peers, { type: 'message', message }),
        (error: unknown) => {
          context.logger.error({ error }, 'loading a referenced message failed');
          frameWriter.sendFrame(peers, { type: 'resync' });
        },
      );
    }
    default:
      return frameWriter.sendEncodedFrame(peers, eventType, eventJson);
  }
}
