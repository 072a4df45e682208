import type { Feature } from '../../infrastructure/feature';
import { handleCommandRoute } from '../../infrastructure/http/route-handler';
import { EVERY_HOUR } from '../../infrastructure/jobs/job';
import { createReport } from './create-report';
import { deleteExpiredEvidence } from './remove-user';

export const reportsFeature: Feature = {
  routes: [handleCommandRoute('createReport', ({ context, viewer, input }) => createReport(context, viewer, input))],
  scheduledTasks: [{ name: 'deleteExpiredEvidence', schedule: EVERY_HOUR, run: deleteExpiredEvidence }],
};
