import { ApiError } from '@streetball/core/contract/api-error';
import type { Run, RunSummary } from '@streetball/core/contract/runs';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { getRun } from './get-run';
import { publishRunChange } from './publish-run-change';
import { getRunSummary } from './run-summaries';

interface LockedRun {
  id: string;
  hostId: string;
  startsAt: Date;
}

/** Locks in id order to prevent deadlocks. A transaction that also locks a series must lock it first. */
export function lockRuns({ database }: TransactionContext, condition: Expression<SqlBool>): Promise<LockedRun[]> {
  return database
    .selectFrom('runs')
    .select(['id', 'hostId', 'startsAt'])
    .where(condition)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Runs `operation` under the run's row lock, publishes the change, and returns the run as the viewer then sees it. */
export function changeRun(
  context: ServerContext,
  viewer: Viewer,
  runId: string,
  operation: (transaction: TransactionContext, run: RunSummary) => Promise<void>,
): Promise<Run> {
  return runTransaction(context, async (transaction) => {
    await lockRuns(transaction, sql`runs.id = ${runId}`);
    await operation(transaction, await getRunSummary(transaction, viewer, runId));
    await publishRunChange(transaction, runId);
    return getRun(transaction, viewer, runId);
  });
}

export function assertRunHost(run: RunSummary): void {
  if (!run.isHost) throw new ApiError('forbidden', `Only the host may change run ${run.id}`);
}

export function assertRunActive(run: RunSummary): void {
  if (run.status === 'cancelled') throw new ApiError('run_cancelled', `Run ${run.id} is cancelled`);
  if (run.status === 'done') throw new ApiError('run_done', `Run ${run.id} is done`);
}
