import { createQueryContext } from '../../infrastructure/context';
import type { Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { getPlayer } from './get-player';
import { searchPlayers } from './search-players';

export const playersFeature: Feature = {
  routes: [
    handleRoute('getPlayer', ({ context, viewer, input }) =>
      getPlayer(createQueryContext(context), viewer, input.playerId),
    ),
    handleRoute('searchPlayers', async ({ context, viewer, input }) => ({
      players: await searchPlayers(createQueryContext(context), viewer, input.query),
    })),
  ],
};
