import type { Feature } from '../../infrastructure/feature';
import { handleCommandRoute, handleRoute } from '../../infrastructure/http/route-handler';
import { listAuditEntries } from './audit-log';
import { blockUser } from './block-user';
import { dismissReport } from './dismiss-report';
import { getModerationCase, getReport } from './get-case';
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
  ],
};
