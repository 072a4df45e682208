import type { Feature } from '../../infrastructure/feature';
import { handleCommandRoute, handleRoute } from '../../infrastructure/http/route-handler';
import { listBlockedPlayers, unblockUser } from './blocks';

export const blocksFeature: Feature = {
  routes: [
    handleCommandRoute('unblockPlayer', ({ context, viewer, input }) => unblockUser(context, viewer, input.playerId)),
    handleRoute('listBlockedPlayers', ({ context, viewer }) => listBlockedPlayers(context.database, viewer)),
  ],
};
