import { ApiError } from '@streetball/core/contract/api-error';
import type { Run } from '@streetball/core/contract/runs';
import { sql } from 'kysely';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { markRunCancelled } from './cancel-run';
import { getRun } from './get-run';
import { publishRunChange } from './publish-run-change';
import { assertRunHost, lockRuns } from './run-lock';
import { buildRunActiveSql, getRunSummary } from './run-summaries';

export function cancelRunSeries(context: ServerContext, viewer: Viewer, runId: string): Promise<Run> {
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    assertRunHost(await getRunSummary(transaction, viewer, runId));
    const series = await database
      .updateTable('runSeries')
      .set({ cancelledAt: now })
      .where('id', '=', database.selectFrom('runs').select('seriesId').where('id', '=', runId))
      .returning('id')
      .executeTakeFirst();
    if (!series) throw new ApiError('not_found', `Run ${runId} belongs to no weekly series`);

    for (const run of await lockRuns(transaction, sql`runs.series_id = ${series.id} and ${buildRunActiveSql(now)}`)) {
      if (run.startsAt > now) await markRunCancelled(transaction, run);
      await publishRunChange(transaction, run.id);
    }
    return getRun(transaction, viewer, runId);
  });
}
