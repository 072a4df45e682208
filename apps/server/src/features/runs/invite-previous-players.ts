import { sql } from 'kysely';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import { enqueueJob } from '../../infrastructure/jobs/job';
import { processRows } from '../../infrastructure/jobs/process-rows';
import { buildBlockedBetweenSql } from '../blocks/block-queries';
import { BROADCAST_RUN_JOB } from './broadcast-run';
import { publishRunChange } from './publish-run-change';
import { insertRunInvitations } from './run-invitations';
import { sendRunNotification } from './run-notifications';
import { buildRunActiveSql } from './run-summaries';

interface Occurrence {
  id: string;
  hostId: string;
  seriesId: string | null;
  weekIndex: number | null;
}

/** The players of the latest earlier occurrence that was not cancelled, without those who need no invitation. */
async function findPreviousPlayerIds({ database }: TransactionContext, run: Occurrence): Promise<string[]> {
  const previousRunId = database
    .selectFrom('runs')
    .select('id')
    .where('seriesId', '=', run.seriesId)
    .where('weekIndex', '<', run.weekIndex)
    .where('cancelledAt', 'is', null)
    .orderBy('weekIndex', 'desc')
    .limit(1);
  const rows = await database
    .selectFrom('runPlayers')
    .select('userId')
    .where('runId', '=', previousRunId)
    .where('userId', '!=', run.hostId)
    .where((where) => where.not(buildBlockedBetweenSql('runPlayers.userId', run.hostId)))
    .except(database.selectFrom('runPlayers').select('userId').where('runId', '=', run.id))
    .except(database.selectFrom('runWaitlistEntries').select('userId').where('runId', '=', run.id))
    .except(database.selectFrom('runRemovals').select('userId').where('runId', '=', run.id))
    .execute();
  return rows.map((row) => row.userId);
}

async function inviteToOccurrence(transaction: TransactionContext, runId: string): Promise<void> {
  const run = await transaction.database
    .updateTable('runs')
    .set({ invitationsDueAt: null })
    .where('id', '=', runId)
    .where('invitationsDueAt', 'is not', null)
    .returning([
      'id',
      'hostId',
      'seriesId',
      'weekIndex',
      sql<boolean>`${buildRunActiveSql(transaction.now)}`.as('isActive'),
    ])
    .executeTakeFirst();
  if (!run?.isActive) return;

  const userIds = await findPreviousPlayerIds(transaction, run);
  const recipientIds = await insertRunInvitations(transaction, { runId, inviterId: run.hostId, userIds });
  await sendRunNotification(transaction, runId, { recipientIds, title: 'Your weekly run is on again. Are you in?' });
  await enqueueJob(transaction, BROADCAST_RUN_JOB, { runId });
  await publishRunChange(transaction, runId);
}

/**
 * Invites players to an occurrence, and broadcasts it, when the previous week's ends. At the occurrence's creation the
 * previous one is still a week away, and its players are not known yet.
 */
export async function invitePreviousPlayers(context: ServerContext): Promise<void> {
  const dueRuns = await context.database
    .selectFrom('runs')
    .select('id')
    .where('invitationsDueAt', '<=', context.clock.getNow())
    .execute();
  await processRows(context, dueRuns, ({ id }) =>
    runTransaction(context, (transaction) => inviteToOccurrence(transaction, id)),
  );
}
