import { ApiError } from '@streetball/core/contract/api-error';
import { MAX_RUN_LEAD_TIME_MS, MAX_SERIES_COUNT, RUN_DURATION_MS } from '@streetball/core/rules/runs';
import { calculateOccurrenceStart } from '@streetball/core/rules/weekly-runs';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import { processRows } from '../../infrastructure/jobs/process-rows';
import { findCourt } from '../courts/court-queries';
import { insertRun, type RunTemplate } from './insert-run';

function getSchedulingHorizon(now: Date): Date {
  return new Date(now.getTime() + MAX_RUN_LEAD_TIME_MS);
}

/** Creates the missing occurrences up to 14 days ahead. The series' row lock serialises concurrent schedulers. */
async function extendRunSeries(transaction: TransactionContext, seriesId: string): Promise<void> {
  const { database, now } = transaction;
  const series = await database
    .selectFrom('runSeries')
    .select(['courtId', 'hostId', 'skillMin', 'skillMax', 'playerCap', 'note', 'isHostPlaying'])
    .select(['firstStartsAt', 'nextWeekIndex'])
    .where('id', '=', seriesId)
    .where('cancelledAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!series) return;

  const { firstStartsAt, nextWeekIndex, ...template } = series;
  const seriesUpdate = database.updateTable('runSeries').where('id', '=', seriesId);
  const court = await findCourt(database, series.courtId);
  if (!court) {
    await seriesUpdate.set({ cancelledAt: now }).execute();
    return;
  }

  const getStart = (weekIndex: number): Date => calculateOccurrenceStart(firstStartsAt, weekIndex, court.timeZone);
  let weekIndex = nextWeekIndex;
  for (; getStart(weekIndex) <= getSchedulingHorizon(now); weekIndex += 1) {
    const startsAt = getStart(weekIndex);
    if (startsAt <= now) continue;
    const invitationsDueAt = new Date(getStart(weekIndex - 1).getTime() + RUN_DURATION_MS);
    const occurrence = { id: randomUUID(), courtId: court.id, startsAt, seriesId, weekIndex, invitationsDueAt };
    await insertRun(transaction, { ...template, ...occurrence });
  }
  await seriesUpdate.set({ nextWeekIndex: weekIndex, nextStartsAt: getStart(weekIndex) }).execute();
}

/** Makes an existing run week 0 of a new series, which takes the run's id. */
export async function createRunSeries(
  transaction: TransactionContext,
  { id, startsAt }: { id: string; startsAt: Date },
  template: RunTemplate,
): Promise<void> {
  const { database } = transaction;
  const activeSeries = await database
    .selectFrom('runSeries')
    .select('id')
    .where('hostId', '=', template.hostId)
    .where('cancelledAt', 'is', null)
    .execute();
  if (activeSeries.length >= MAX_SERIES_COUNT) {
    throw new ApiError('too_many_weekly_runs', `Player ${template.hostId} hosts ${MAX_SERIES_COUNT} weekly series`);
  }

  await database
    .insertInto('runSeries')
    .values({ ...template, id, firstStartsAt: startsAt, nextWeekIndex: 1, nextStartsAt: startsAt })
    .execute();
  await database.updateTable('runs').set({ seriesId: id, weekIndex: 0 }).where('id', '=', id).execute();
  await extendRunSeries(transaction, id);
}

/** The series of a suspended host gets no new occurrence until the suspension ends. */
export async function createDueOccurrences(context: ServerContext): Promise<void> {
  const dueSeries = await context.database
    .selectFrom('runSeries')
    .innerJoin('users', 'users.id', 'runSeries.hostId')
    .select('runSeries.id')
    .where('cancelledAt', 'is', null)
    .where('nextStartsAt', '<=', getSchedulingHorizon(context.clock.getNow()))
    .where('suspendedAt', 'is', null)
    .execute();
  await processRows(context, dueSeries, ({ id }) =>
    runTransaction(context, (transaction) => extendRunSeries(transaction, id)),
  );
}
