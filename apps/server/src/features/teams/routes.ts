import { allowEveryPlayer, type Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { createTeam } from './create-team';
import { updateTeam } from './update-team';

export const teamsFeature: Feature = {
  routes: [
    handleRoute('createTeam', ({ context, viewer, input }) => createTeam(context, viewer, input)),
    handleRoute('updateTeam', ({ context, viewer, input }) => updateTeam(context, viewer, input)),
  ],
  topicAuthorizers: { team: allowEveryPlayer },
};
