import { createQueryContext } from '../../infrastructure/context';
import type { Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { getCourtPage } from './get-court-page';
import { getMapArea } from './get-map-area';

export const courtActivityFeature: Feature = {
  routes: [
    handleRoute('getMapArea', ({ context, viewer, input }) => getMapArea(createQueryContext(context), viewer, input)),
    handleRoute('getCourtPage', ({ context, viewer, input }) =>
      getCourtPage(createQueryContext(context), viewer, input.courtId),
    ),
  ],
};
