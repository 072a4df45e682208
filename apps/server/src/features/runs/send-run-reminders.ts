import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import { processRows } from '../../infrastructure/jobs/process-rows';
import { sendRunNotification } from './run-notifications';
import { findRunPlayerIds } from './run-players';

async function sendRunReminder(transaction: TransactionContext, runId: string): Promise<void> {
  const { database, now } = transaction;
  const run = await database
    .updateTable('runs')
    .set({ reminderDueAt: null })
    .where('id', '=', runId)
    .where('reminderDueAt', '<=', now)
    .returning(['hostId', 'startsAt', 'cancelledAt'])
    .executeTakeFirst();
  if (!run || run.cancelledAt || run.startsAt <= now) return;

  const playerIds = await findRunPlayerIds(database, runId, { excludedId: run.hostId });
  await sendRunNotification(transaction, runId, {
    recipientIds: [run.hostId, ...playerIds],
    title: 'Your run starts within the hour',
  });
}

export async function sendRunReminders(context: ServerContext): Promise<void> {
  const dueRuns = await context.database
    .selectFrom('runs')
    .select('id')
    .where('reminderDueAt', '<=', context.clock.getNow())
    .execute();
  await processRows(context, dueRuns, ({ id }) =>
    runTransaction(context, (transaction) => sendRunReminder(transaction, id)),
  );
}
