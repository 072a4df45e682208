import { createQueryContext } from '../../infrastructure/context';
import { allowEveryPlayer, type Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { EVERY_MINUTE } from '../../infrastructure/jobs/job';
import { cancelMatch } from './cancel-match';
import { getMatch } from './get-match';
import { getThreadWithMatch } from './get-thread-with-match';
import { markMatchResultSeen } from './mark-result-seen';
import { listMatchHistory } from './match-lists';
import { processMatchTimers } from './process-match-timers';
import { acceptMatchTime, discardMatchProposal, proposeMatchTime } from './reschedule-match';
import { setMatchLineup } from './set-match-lineup';
import { submitClaim } from './submit-claim';
import { withdrawFromMatchLineup } from './withdraw-from-lineup';

export const matchesFeature: Feature = {
  routes: [
    handleRoute('getMatch', ({ context, viewer, input }) =>
      getMatch(createQueryContext(context), viewer, input.matchId),
    ),
    handleRoute('getThread', ({ context, viewer, input }) =>
      getThreadWithMatch(createQueryContext(context), viewer, input.channelId),
    ),
    handleRoute('listMatchHistory', ({ context, viewer, input }) =>
      listMatchHistory(createQueryContext(context), viewer, input),
    ),
    handleRoute('confirmScore', ({ context, viewer, input }) =>
      submitClaim(context, viewer, input.matchId, input.score),
    ),
    handleRoute('declareMatchNotPlayed', ({ context, viewer, input }) =>
      submitClaim(context, viewer, input.matchId, 'not_played'),
    ),
    handleRoute('proposeMatchTime', ({ context, viewer, input }) => proposeMatchTime(context, viewer, input)),
    handleRoute('acceptMatchTime', ({ context, viewer, input }) => acceptMatchTime(context, viewer, input)),
    handleRoute('discardMatchProposal', ({ context, viewer, input }) =>
      discardMatchProposal(context, viewer, input.matchId),
    ),
    handleRoute('cancelMatch', ({ context, viewer, input }) => cancelMatch(context, viewer, input.matchId)),
    handleRoute('setMatchLineup', ({ context, viewer, input }) => setMatchLineup(context, viewer, input)),
    handleRoute('withdrawFromMatchLineup', ({ context, viewer, input }) =>
      withdrawFromMatchLineup(context, viewer, input.matchId),
    ),
    handleRoute('markMatchResultSeen', async ({ context, viewer, input }) => {
      await markMatchResultSeen(context.database, viewer.id, input.matchId);
      return {};
    }),
  ],
  scheduledTasks: [{ name: 'processMatchTimers', schedule: EVERY_MINUTE, run: processMatchTimers }],
  topicAuthorizers: { match: allowEveryPlayer },
};
