import { parseApiError } from '@streetball/core/contract/api-error';
import type { Message, MessageDraft } from '@streetball/core/contract/chat';
import { ERROR_STATUSES } from '@streetball/core/contract/error-codes';
import { NetworkError, type ApiClient } from '../../api/client';
import type { RealtimeConnection } from '../../api/realtime/realtime-connection';
import type { ChatService } from './chat-service';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

function sendMessage(connection: RealtimeConnection, { id, channelId, text }: MessageDraft): Promise<Message> {
  if (!connection.isAuthenticated()) return Promise.reject(new NetworkError('no_connection', 'sendMessage'));

  let timer: ReturnType<typeof setTimeout>;
  let removeListener: () => void;
  const reply = new Promise<Message>((resolve, reject) => {
    timer = setTimeout(() => reject(new NetworkError('timeout', 'sendMessage')), ACKNOWLEDGEMENT_TIMEOUT_MS);
    removeListener = connection.addListener((event) => {
      if (event.type === 'disconnected') reject(new NetworkError('no_connection', 'sendMessage'));
      if (event.type === 'messageAccepted' && event.id === id) resolve(event.message);
      if (event.type === 'messageRefused' && event.id === id) {
        reject(parseApiError(event.error, ERROR_STATUSES[event.error.code]));
      }
    });
    connection.sendFrame({ type: 'sendMessage', id, channelId, text });
  });
  return reply.finally(() => {
    clearTimeout(timer);
    removeListener();
  });
}

/** Messages travel on the WebSocket, and everything else over HTTP. */
export function createServerChatService(api: ApiClient, connection: RealtimeConnection): ChatService {
  return {
    listChannels: async () => (await api.call('listChannels', {})).channels,
    openDirectChannel: async (playerId) => (await api.call('openDirectChannel', { playerId })).channelId,
    getThread: (channelId) => api.call('getThread', { channelId }),
    listMessages: async (channelId, beforeSequenceNumber) =>
      (await api.call('listMessages', { channelId, beforeSequenceNumber })).messages,
    async markChannelRead(channelId, sequenceNumber) {
      await api.call('markChannelRead', { channelId, sequenceNumber });
    },
    sendMessage: (draft) => sendMessage(connection, draft),
    addListener: (listener) =>
      connection.addListener((event) => {
        if (event.type === 'message') listener(event);
        if (event.type === 'authenticated') listener({ type: 'connected' });
      }),
  };
}
