import { createQueryContext } from '../../infrastructure/context';
import { allowEveryPlayer, type Feature } from '../../infrastructure/feature';
import { handleCommandRoute, handleRoute } from '../../infrastructure/http/route-handler';
import { getProfile } from './get-profile';
import { updateLocation } from './update-location';
import { updateProfile } from './update-profile';

export const usersFeature: Feature = {
  routes: [
    handleRoute('getProfile', ({ context, viewer }) => getProfile(createQueryContext(context), viewer.id)),
    handleRoute('updateProfile', ({ context, viewer, input }) => updateProfile(context, viewer, input)),
    handleCommandRoute('updateLocation', ({ context, viewer, input }) => updateLocation(context, viewer, input)),
  ],
  topicAuthorizers: { player: allowEveryPlayer },
};
