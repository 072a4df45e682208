import type { Feature } from '../../infrastructure/feature';
import { handleCommandRoute, handleRoute } from '../../infrastructure/http/route-handler';
import { handleJob } from '../../infrastructure/jobs/job';
import { listMessages } from './get-thread';
import { listChannels } from './list-channels';
import { markChannelRead } from './mark-channel-read';
import { findMemberIds } from './membership';
import { getMessage } from './message-queries';
import { messageNotificationJob, notifyMessage } from './notify-message';
import { openDirectChannel } from './open-direct-channel';
import { sendMessage } from './send-message';

export const chatFeature: Feature = {
  routes: [
    handleRoute('listChannels', async ({ context, viewer }) => ({
      channels: await listChannels(context.database, viewer),
    })),
    handleRoute('openDirectChannel', async ({ context, viewer, input }) => ({
      channelId: await openDirectChannel(context, viewer, input.playerId),
    })),
    handleRoute('listMessages', async ({ context, viewer, input }) => ({
      messages: await listMessages(context.database, viewer, input),
    })),
    handleCommandRoute('markChannelRead', ({ context, viewer, input }) => markChannelRead(context, viewer, input)),
  ],
  jobs: [handleJob(messageNotificationJob, notifyMessage)],
  topicAuthorizers: {
    channel: async ({ database }, viewer, channelId) => (await findMemberIds(database, channelId)).includes(viewer.id),
  },
  messageHandlers: { sendMessage, getMessage },
};
