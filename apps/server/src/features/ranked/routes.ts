import { createQueryContext } from '../../infrastructure/context';
import type { Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { countRankedActions, getRankedOverview } from './ranked-overview';

export const rankedFeature: Feature = {
  routes: [
    handleRoute('getRankedOverview', ({ context, viewer, input }) =>
      getRankedOverview(createQueryContext(context), viewer, input),
    ),
    handleRoute('countRankedActions', async ({ context, viewer }) => ({
      actionCount: await countRankedActions(createQueryContext(context), viewer),
    })),
  ],
};
