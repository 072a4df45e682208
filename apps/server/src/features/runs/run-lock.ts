import { ApiError } from '@streetball/core/contract/api-error';
import type { Run } from '@streetball/core/contract/runs';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { getRun } from './get-run';
import { publishRunChange } from './publish-run-change';

/** Runs `operation` under the run's row lock, publishes the change, and returns the run as the viewer then sees it. */
export function changeRun(
  context: ServerContext,
  viewer: Viewer,
  runId: string,
  operation: (transaction: TransactionContext, run: Run) => Promise<void>,
): Promise<Run> {
  return runTransaction(context, async (transaction) => {
    await transaction.database.selectFrom('runs').select('id').where('id', '=', runId).forNoKeyUpdate().execute();
    await operation(transaction, await getRun(transaction, viewer, runId));
    await publishRunChange(transaction, runId);
    return getRun(transaction, viewer, runId);
  });
}

export function assertRunHost(run: Run): void {
  if (!run.isHost) throw new ApiError('forbidden', `Only the host may change run ${run.id}`);
}

export function assertRunActive(run: Run): void {
  if (run.status === 'cancelled') throw new ApiError('run_cancelled', `Run ${run.id} is cancelled`);
  if (run.status === 'done') throw new ApiError('run_done', `Run ${run.id} is done`);
}
