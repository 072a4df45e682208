import * as v from 'valibot';
import type { JobDefinition } from '../../infrastructure/jobs/job';

/** Account deletion is a higher-level feature than moderation, so it handles this job instead of being called. */
export const DELETE_UNDERAGE_ACCOUNT_JOB: JobDefinition<{ userId: string }> = {
  name: 'deleteUnderageAccount',
  payloadSchema: v.object({ userId: v.string() }),
  maxAttemptCount: 25,
};
