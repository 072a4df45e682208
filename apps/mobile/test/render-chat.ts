import type { RouteHandlers } from './fake-api';
import type { FakeChatService } from './fake-chat-service';
import { buildProfile } from './fixtures';
import { renderApp } from './render-app';

/** Renders the app as the player of `service`, which answers the chat routes and frames. */
export async function renderChat(path: string, service: FakeChatService, routes: RouteHandlers = {}) {
  const app = await renderApp(path, {
    profile: buildProfile(service.player),
    routes: {
      listChannels: async () => ({ channels: await service.listChannels() }),
      getThread: ({ channelId }) => service.getThread(channelId),
      listMessages: async ({ channelId, beforeSequenceNumber }) => ({
        messages: await service.listMessages(channelId, Number(beforeSequenceNumber)),
      }),
      markChannelRead: ({ channelId, sequenceNumber }) =>
        service.markChannelRead(channelId, sequenceNumber).then(() => ({})),
      ...routes,
    },
  });
  const { socketServer } = app;
  service.addListener((event) => event.type === 'message' && socketServer.sendFrame(event));
  socketServer.onSendMessage = ({ id, channelId, text }) =>
    service.sendMessage({ id, channelId, text }).then(
      (message) => socketServer.sendFrame({ type: 'messageAccepted', id, message }),
      (error) => socketServer.sendFrame({ type: 'messageRefused', id, error: error.toBody() }),
    );
  return app;
}
