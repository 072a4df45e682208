import { createQueryContext } from '../../infrastructure/context';
import type { Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { convertToCourtSummary, getCourt } from '../courts/court-queries';
import { getCourtLeaderboard } from './court-leaderboard';
import { getLeaderboard, LEADERBOARD_PAGE_SIZE } from './leaderboard';

export const ratingsFeature: Feature = {
  routes: [
    handleRoute('getLeaderboard', ({ context, viewer, input }) => getLeaderboard(context.database, viewer, input)),
    handleRoute('getCourtLeaderboard', async ({ context, viewer, input }) => {
      const court = await getCourt(context.database, input.courtId);
      const page = { cursor: input.cursor, pageSize: LEADERBOARD_PAGE_SIZE };
      const leaderboard = await getCourtLeaderboard(createQueryContext(context), viewer, court.id, page);
      return { ...leaderboard, court: convertToCourtSummary(court) };
    }),
  ],
};
