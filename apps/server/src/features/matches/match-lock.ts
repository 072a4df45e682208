import { ApiError } from '@streetball/core/contract/api-error';
import type { Match } from '@streetball/core/contract/matches';
import { isMatchClosed, isMatchUnstarted } from '@streetball/core/rules/matches';
import type { RawBuilder, Updateable } from 'kysely';
import type { ServerContext } from '../../infrastructure/context';
import type { Matches } from '../../infrastructure/database/schema';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { getMatch } from './get-match';
import { publishMatchChange } from './match-events';
import { findMatchRecords, getMatchRecord, type MatchRecord } from './match-records';

export async function lockMatch({ database }: TransactionContext, matchId: string): Promise<MatchRecord> {
  await database.selectFrom('matches').select('id').where('id', '=', matchId).forNoKeyUpdate().execute();
  return getMatchRecord(database, matchId);
}

/** Locks the open matches that satisfy `condition`, in id order. */
export async function lockOpenMatches(
  { database }: TransactionContext,
  condition: RawBuilder<boolean>,
): Promise<MatchRecord[]> {
  const rows = await database
    .selectFrom('matches')
    .select('id')
    .where(condition)
    .where('closedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const matchIds = rows.map((row) => row.id);
  return matchIds.length === 0 ? [] : findMatchRecords(database, (query) => query.where('matches.id', 'in', matchIds));
}

/** Runs `operation` under the match's row lock, and returns the match as the viewer then sees it. */
export function changeMatch(
  context: ServerContext,
  viewer: Viewer,
  matchId: string,
  operation: (transaction: TransactionContext, match: MatchRecord) => Promise<void>,
): Promise<Match> {
  return runTransaction(context, async (transaction) => {
    await operation(transaction, await lockMatch(transaction, matchId));
    return getMatch(transaction, viewer, matchId);
  });
}

/** Writes columns of a locked match and publishes the change. */
export async function updateMatch(
  transaction: TransactionContext,
  match: MatchRecord,
  columns: Updateable<Matches>,
): Promise<void> {
  await transaction.database.updateTable('matches').set(columns).where('id', '=', match.id).execute();
  publishMatchChange(transaction, match);
}

export function assertMatchUnstarted(match: MatchRecord, now: Date): void {
  if (isMatchClosed(match.status)) throw new ApiError('match_closed', `Match ${match.id} is ${match.status}`);
  if (!isMatchUnstarted(match, now)) {
    throw new ApiError('match_started', `Match ${match.id} started at ${match.scheduledAt.toISOString()}`);
  }
}
