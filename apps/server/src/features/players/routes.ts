import { createQueryContext } from '../../infrastructure/context';
import type { Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { searchPlayers } from './search-players';

export const playersFeature: Feature = {
  routes: [
    handleRoute('searchPlayers', async ({ context, viewer, input }) => ({
      players: await searchPlayers(createQueryContext(context), viewer, input.query),
    })),
  ],
};
