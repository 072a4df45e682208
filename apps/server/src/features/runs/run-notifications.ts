import { formatCourtTime } from '@streetball/core/rules/court-time';
import { RUN_DURATION_MS } from '@streetball/core/rules/runs';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';
import { createNotifications } from '../notifications/create-notifications';

interface RunNotification {
  recipientIds: string[];
  title: string;
  /** Defaults to the run's court and start time. */
  body?: string;
  category?: 'myRuns' | 'nearbyRuns';
  actorId?: string;
}

/** The notification opens the run, and its push expires when the run is done. */
export async function sendRunNotification(
  transaction: TransactionContext,
  runId: string,
  { body, category = 'myRuns', ...notification }: RunNotification,
): Promise<void> {
  const run = await transaction.database
    .selectFrom('runs')
    .innerJoin('courts', 'courts.id', 'runs.courtId')
    .select(['runs.startsAt', ...COURT_SUMMARY_COLUMNS])
    .where('runs.id', '=', runId)
    .executeTakeFirstOrThrow();
  const court = mapCourtSummary(run);
  await createNotifications(transaction, {
    ...notification,
    category,
    target: { type: 'run', id: runId },
    body: body ?? `${court.name} · ${formatCourtTime(run.startsAt, court.timeZone)}`,
    expiresAt: new Date(run.startsAt.getTime() + RUN_DURATION_MS),
  });
}
