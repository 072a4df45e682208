import { createQueryContext } from '../../infrastructure/context';
import { allowEveryPlayer, type Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { EVERY_MINUTE } from '../../infrastructure/jobs/job';
import { cancelTournament } from './cancel-tournament';
import { createTournament } from './create-tournament';
import { getTournament } from './get-tournament';
import { findPastTournaments } from './past-tournaments';
import { clearGameResult, recordGameResult } from './record-game-result';
import { registerEntrant } from './register-entrant';
import { removeEntrant } from './remove-entrant';
import { startDueTournaments, startTournament } from './start-tournament';
import { listMyTournaments } from './tournament-summaries';
import { updateTournament } from './update-tournament';
import { withdrawEntrant } from './withdraw-entrant';

export const tournamentsFeature: Feature = {
  routes: [
    handleRoute('createTournament', ({ context, viewer, input }) => createTournament(context, viewer, input)),
    handleRoute('getTournament', ({ context, viewer, input }) =>
      getTournament(createQueryContext(context), viewer, input.tournamentId),
    ),
    handleRoute('updateTournament', ({ context, viewer, input }) => updateTournament(context, viewer, input)),
    handleRoute('startTournament', ({ context, viewer, input }) =>
      startTournament(context, viewer, input.tournamentId),
    ),
    handleRoute('cancelTournament', ({ context, viewer, input }) =>
      cancelTournament(context, viewer, input.tournamentId),
    ),
    handleRoute('registerEntrant', ({ context, viewer, input }) => registerEntrant(context, viewer, input)),
    handleRoute('withdrawEntrant', ({ context, viewer, input }) => withdrawEntrant(context, viewer, input)),
    handleRoute('removeEntrant', ({ context, viewer, input }) => removeEntrant(context, viewer, input)),
    handleRoute('recordGameResult', ({ context, viewer, input }) => recordGameResult(context, viewer, input)),
    handleRoute('clearGameResult', ({ context, viewer, input }) => clearGameResult(context, viewer, input)),
    handleRoute('listMyTournaments', async ({ context, viewer }) => ({
      tournaments: await listMyTournaments(createQueryContext(context), viewer),
      pastTournaments: await findPastTournaments(context.database, viewer.id),
    })),
  ],
  scheduledTasks: [{ name: 'startDueTournaments', schedule: EVERY_MINUTE, run: startDueTournaments }],
  topicAuthorizers: { tournament: allowEveryPlayer },
};
