import type { Feature } from '../../infrastructure/feature';
import { handleCommandRoute } from '../../infrastructure/http/route-handler';
import { blockUser } from './block-user';

export const moderationFeature: Feature = {
  routes: [
    handleCommandRoute('blockPlayer', ({ context, viewer, input }) => blockUser(context, viewer, input.playerId)),
  ],
};
