import { calculateReminderTime } from '@streetball/core/rules/runs';
import type { SkillRange } from '@streetball/core/rules/skill';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { publishRunChange } from './publish-run-change';
import { insertRunPlayer } from './run-players';

/** What every occurrence of a weekly run shares. */
export interface RunTemplate extends SkillRange {
  courtId: string;
  hostId: string;
  playerCap: number;
  note: string;
  isHostPlaying: boolean;
}

interface NewRun extends RunTemplate {
  id: string;
  startsAt: Date;
  seriesId?: string;
  weekIndex?: number;
  invitationsDueAt?: Date;
}

/** Returns false if the id, or the week of the series, exists already. */
export async function insertRun(transaction: TransactionContext, { isHostPlaying, ...run }: NewRun): Promise<boolean> {
  const { database, now } = transaction;
  const insertedRow = await database
    .insertInto('runs')
    .values({ ...run, createdAt: now, reminderDueAt: calculateReminderTime(run.startsAt, now) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) return false;

  if (isHostPlaying) await insertRunPlayer(transaction, run.id, run.hostId);
  await publishRunChange(transaction, run.id);
  return true;
}
