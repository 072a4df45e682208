import type { Feature } from '../../infrastructure/feature';
import { handleCommandRoute, handleRoute } from '../../infrastructure/http/route-handler';
import { EVERY_MINUTE, handleJob } from '../../infrastructure/jobs/job';
import { DELETE_UNDERAGE_ACCOUNT_JOB } from '../moderation/underage-account-job';
import { deleteAccount, repeatRecentDeletions } from './delete-account';
import { registerDeletionPages } from './deletion-pages';
import { exportData } from './export-data';

export const accountDeletionFeature: Feature = {
  routes: [
    handleCommandRoute('deleteAccount', ({ context, viewer }) => deleteAccount(context, viewer.id)),
    handleRoute('exportData', ({ context, viewer }) => exportData(context, viewer.id)),
  ],
  jobs: [handleJob(DELETE_UNDERAGE_ACCOUNT_JOB, (context, { userId }) => deleteAccount(context, userId))],
  scheduledTasks: [{ name: 'repeatRecentDeletions', schedule: EVERY_MINUTE, run: repeatRecentDeletions }],
  registerPages: registerDeletionPages,
};
