import { allowEveryPlayer, type Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { addCourt } from './add-court';
import { searchCourts } from './search-courts';
import { updateCourt } from './update-court';

export const courtsFeature: Feature = {
  routes: [
    handleRoute('addCourt', ({ context, viewer, input }) => addCourt(context, viewer, input)),
    handleRoute('updateCourt', ({ context, input }) => updateCourt(context, input)),
    handleRoute('searchCourts', async ({ context, input }) => ({
      courts: await searchCourts(context.database, input),
    })),
  ],
  topicAuthorizers: { area: allowEveryPlayer, court: allowEveryPlayer },
};
