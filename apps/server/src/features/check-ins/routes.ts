import type { Feature } from '../../infrastructure/feature';
import { handleCommandRoute, handleRoute } from '../../infrastructure/http/route-handler';
import { EVERY_FIVE_MINUTES, EVERY_HOUR, EVERY_MINUTE } from '../../infrastructure/jobs/job';
import { deleteOldHourlyCounts, recordHourlyCounts } from './busy-hours';
import { checkIn } from './check-in';
import { checkOut, deleteExpiredCheckIns } from './check-out';
import { sendHomeCourtAlerts } from './send-home-court-alerts';

export const checkInsFeature: Feature = {
  routes: [
    handleRoute('checkIn', ({ context, viewer, input }) => checkIn(context, viewer, input)),
    handleCommandRoute('checkOut', ({ context, viewer }) => checkOut(context, viewer)),
  ],
  scheduledTasks: [
    { name: 'deleteExpiredCheckIns', schedule: EVERY_MINUTE, run: deleteExpiredCheckIns },
    { name: 'recordHourlyCounts', schedule: EVERY_FIVE_MINUTES, run: recordHourlyCounts },
    { name: 'sendHomeCourtAlerts', schedule: EVERY_FIVE_MINUTES, run: sendHomeCourtAlerts },
    { name: 'deleteOldHourlyCounts', schedule: EVERY_HOUR, run: deleteOldHourlyCounts },
  ],
};
