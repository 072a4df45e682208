import type { Feature } from '../../infrastructure/feature';
import { handleCommandRoute, handleRoute } from '../../infrastructure/http/route-handler';
import { EVERY_HOUR } from '../../infrastructure/jobs/job';
import { listAuditEntries } from './audit-log';
import { blockUser } from './block-user';
import { removeReportedMessage, renameTeam } from './content-actions';
import { correctBirthDate } from './correct-birth-date';
import { editCourt, hideCourt, restoreCourt } from './court-actions';
import { dismissReport } from './dismiss-report';
import { getModerationCase, getReport } from './get-case';
import { decideMatchDispute, reverseConfirmedMatch } from './match-actions';
import { mergeCourt } from './merge-court';
import { reinstatePlayer, resetDisplayName, suspendPlayer } from './player-actions';
import { relistPlayersOfAge } from './relist-players-of-age';
import { listReports } from './report-queue';
import { searchModerationTargets } from './search-targets';

export const moderationFeature: Feature = {
  routes: [
    handleCommandRoute('blockPlayer', ({ context, viewer, input }) => blockUser(context, viewer, input.playerId)),
    handleRoute('listReports', ({ context, viewer, input }) => listReports(context.database, viewer, input)),
    handleRoute('getReport', ({ context, viewer, input }) => getReport(context.database, viewer, input.reportId)),
    handleRoute('getModerationCase', ({ context, viewer, input }) =>
      getModerationCase(context.database, viewer, input),
    ),
    handleRoute('searchModerationTargets', ({ context, input }) =>
      searchModerationTargets(context.database, input.query),
    ),
    handleRoute('listAuditEntries', ({ context, input }) => listAuditEntries(context.database, input.cursor)),
    handleCommandRoute('dismissReport', ({ context, viewer, input }) => dismissReport(context, viewer, input)),
    handleCommandRoute('removeReportedMessage', ({ context, viewer, input }) =>
      removeReportedMessage(context, viewer, input),
    ),
    handleCommandRoute('renameTeam', ({ context, viewer, input }) => renameTeam(context, viewer, input)),
    handleCommandRoute('suspendPlayer', ({ context, viewer, input }) => suspendPlayer(context, viewer, input)),
    handleCommandRoute('reinstatePlayer', ({ context, viewer, input }) => reinstatePlayer(context, viewer, input)),
    handleCommandRoute('resetDisplayName', ({ context, viewer, input }) => resetDisplayName(context, viewer, input)),
    handleCommandRoute('correctBirthDate', ({ context, viewer, input }) => correctBirthDate(context, viewer, input)),
    handleCommandRoute('editCourt', ({ context, viewer, input }) => editCourt(context, viewer, input)),
    handleCommandRoute('hideCourt', ({ context, viewer, input }) => hideCourt(context, viewer, input)),
    handleCommandRoute('restoreCourt', ({ context, viewer, input }) => restoreCourt(context, viewer, input)),
    handleCommandRoute('mergeCourt', ({ context, viewer, input }) => mergeCourt(context, viewer, input)),
    handleCommandRoute('decideDispute', ({ context, viewer, input }) => decideMatchDispute(context, viewer, input)),
    handleCommandRoute('reverseMatch', ({ context, viewer, input }) => reverseConfirmedMatch(context, viewer, input)),
  ],
  scheduledTasks: [{ name: 'relistPlayersOfAge', schedule: EVERY_HOUR, run: relistPlayersOfAge }],
};
