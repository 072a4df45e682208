import { createQueryContext } from '../../infrastructure/context';
import { allowEveryPlayer, type Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { cancelRun } from './cancel-run';
import { createRun } from './create-run';
import { getRun } from './get-run';
import { joinRun } from './join-run';
import { leaveRun } from './leave-run';
import { removeRunPlayer } from './remove-run-player';
import { listMyRuns } from './run-summaries';
import { updateRun } from './update-run';

export const runsFeature: Feature = {
  routes: [
    handleRoute('createRun', ({ context, viewer, input }) => createRun(context, viewer, input)),
    handleRoute('getRun', ({ context, viewer, input }) => getRun(createQueryContext(context), viewer, input.runId)),
    handleRoute('updateRun', ({ context, viewer, input }) => updateRun(context, viewer, input)),
    handleRoute('cancelRun', ({ context, viewer, input }) => cancelRun(context, viewer, input.runId)),
    handleRoute('joinRun', ({ context, viewer, input }) => joinRun(context, viewer, input.runId)),
    handleRoute('leaveRun', ({ context, viewer, input }) => leaveRun(context, viewer, input.runId)),
    handleRoute('removeRunPlayer', ({ context, viewer, input }) => removeRunPlayer(context, viewer, input)),
    handleRoute('listMyRuns', async ({ context, viewer }) => ({
      runs: await listMyRuns(createQueryContext(context), viewer),
    })),
  ],
  topicAuthorizers: { run: allowEveryPlayer },
};
