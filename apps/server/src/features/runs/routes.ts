import { createQueryContext } from '../../infrastructure/context';
import { allowEveryPlayer, type Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { EVERY_MINUTE, handleJob } from '../../infrastructure/jobs/job';
import { balanceRunSides } from './balance-run-sides';
import { BROADCAST_RUN_JOB, broadcastRun } from './broadcast-run';
import { cancelRun } from './cancel-run';
import { cancelRunSeries } from './cancel-run-series';
import { createRun } from './create-run';
import { getRun } from './get-run';
import { invitePreviousPlayers } from './invite-previous-players';
import { inviteRunPlayer } from './invite-run-player';
import { joinRun, joinRunWaitlist } from './join-run';
import { declineRunInvitation, leaveRun, leaveRunWaitlist } from './leave-run';
import { postRunAnnouncement } from './post-run-announcement';
import { removeRunPlayer } from './remove-run-player';
import { createDueOccurrences } from './run-series';
import { listMyRuns } from './run-summaries';
import { sendRunReminders } from './send-run-reminders';
import { updateRun } from './update-run';

export const runsFeature: Feature = {
  routes: [
    handleRoute('createRun', ({ context, viewer, input }) => createRun(context, viewer, input)),
    handleRoute('getRun', ({ context, viewer, input }) => getRun(createQueryContext(context), viewer, input.runId)),
    handleRoute('updateRun', ({ context, viewer, input }) => updateRun(context, viewer, input)),
    handleRoute('cancelRun', ({ context, viewer, input }) => cancelRun(context, viewer, input.runId)),
    handleRoute('cancelRunSeries', ({ context, viewer, input }) => cancelRunSeries(context, viewer, input.runId)),
    handleRoute('joinRun', ({ context, viewer, input }) => joinRun(context, viewer, input.runId)),
    handleRoute('leaveRun', ({ context, viewer, input }) => leaveRun(context, viewer, input.runId)),
    handleRoute('removeRunPlayer', ({ context, viewer, input }) => removeRunPlayer(context, viewer, input)),
    handleRoute('joinRunWaitlist', ({ context, viewer, input }) => joinRunWaitlist(context, viewer, input.runId)),
    handleRoute('leaveRunWaitlist', ({ context, viewer, input }) => leaveRunWaitlist(context, viewer, input.runId)),
    handleRoute('inviteRunPlayer', ({ context, viewer, input }) => inviteRunPlayer(context, viewer, input)),
    handleRoute('declineRunInvitation', ({ context, viewer, input }) =>
      declineRunInvitation(context, viewer, input.runId),
    ),
    handleRoute('postRunAnnouncement', ({ context, viewer, input }) => postRunAnnouncement(context, viewer, input)),
    handleRoute('balanceRunSides', ({ context, viewer, input }) => balanceRunSides(context, viewer, input.runId)),
    handleRoute('listMyRuns', async ({ context, viewer }) => ({
      runs: await listMyRuns(createQueryContext(context), viewer),
    })),
  ],
  jobs: [handleJob(BROADCAST_RUN_JOB, broadcastRun)],
  scheduledTasks: [
    { name: 'createDueRunOccurrences', schedule: EVERY_MINUTE, run: createDueOccurrences },
    { name: 'invitePreviousRunPlayers', schedule: EVERY_MINUTE, run: invitePreviousPlayers },
    { name: 'sendRunReminders', schedule: EVERY_MINUTE, run: sendRunReminders },
  ],
  topicAuthorizers: { run: allowEveryPlayer },
};
