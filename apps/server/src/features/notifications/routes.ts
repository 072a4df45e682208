import type { Feature } from '../../infrastructure/feature';
import { handleCommandRoute, handleRoute } from '../../infrastructure/http/route-handler';
import { EVERY_FIVE_MINUTES, EVERY_HOUR, handleJob } from '../../infrastructure/jobs/job';
import { checkPushReceipts } from './check-push-receipts';
import { countUnreadNotifications, listNotifications } from './inbox';
import { markInboxRead, markTargetRead } from './mark-read';
import { getNotificationPreferences, setNotificationPreference } from './preferences';
import { registerPushToken } from './push-tokens';
import { sendPushesJob } from './queue-pushes';
import { removeOldNotifications } from './remove-old-notifications';
import { sendPushes } from './send-pushes';

export const notificationsFeature: Feature = {
  routes: [
    handleRoute('listNotifications', ({ context, viewer, input }) =>
      listNotifications(context.database, viewer.id, input.cursor),
    ),
    handleRoute('countUnreadNotifications', ({ context, viewer }) =>
      countUnreadNotifications(context.database, viewer.id),
    ),
    handleCommandRoute('markInboxRead', ({ context, viewer, input }) =>
      markInboxRead(context, viewer, input.throughSequenceNumber),
    ),
    handleCommandRoute('markTargetRead', ({ context, viewer, input }) => markTargetRead(context, viewer, input)),
    handleRoute('getNotificationPreferences', ({ context, viewer }) =>
      getNotificationPreferences(context.database, viewer.id),
    ),
    handleRoute('setNotificationPreference', ({ context, viewer, input }) =>
      setNotificationPreference(context, viewer, input),
    ),
    handleCommandRoute('registerPushToken', ({ context, session, input }) =>
      registerPushToken(context, session.id, input.pushToken),
    ),
  ],
  jobs: [handleJob(sendPushesJob, sendPushes)],
  scheduledTasks: [
    { name: 'checkPushReceipts', schedule: EVERY_FIVE_MINUTES, run: checkPushReceipts },
    { name: 'removeOldNotifications', schedule: EVERY_HOUR, run: removeOldNotifications },
  ],
};
