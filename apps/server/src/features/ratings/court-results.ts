import type { CourtSummary } from '@streetball/core/contract/courts';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { buildCourtWindowStartSql } from './court-standings';
import { trackCrownChange } from './crowns';

interface MatchCourtResults {
  matchId: string;
  court: CourtSummary;
  playedAt: Date;
  winnerIds: string[];
  loserIds: string[];
  winPoints: number;
}

/** Returns the id of the player who took the crown, if one did. */
export async function addCourtResults(
  transaction: TransactionContext,
  { matchId, court, playedAt, winnerIds, loserIds, winPoints }: MatchCourtResults,
): Promise<string | null> {
  const rows = [...winnerIds, ...loserIds].map((userId) => ({
    matchId,
    userId,
    courtId: court.id,
    points: winnerIds.includes(userId) ? winPoints : 0,
    playedAt,
  }));
  if (rows.length === 0) return null;
  return trackCrownChange(transaction, court, () =>
    transaction.database.insertInto('courtResults').values(rows).execute(),
  );
}

export async function removeCourtResults(
  transaction: TransactionContext,
  matchId: string,
  court: CourtSummary,
): Promise<void> {
  await trackCrownChange(transaction, court, () =>
    transaction.database.deleteFrom('courtResults').where('matchId', '=', matchId).execute(),
  );
}

export async function moveCourtResults(
  { database }: TransactionContext,
  sourceCourtId: string,
  targetCourtId: string,
): Promise<void> {
  await database
    .updateTable('courtResults')
    .set({ courtId: targetCourtId })
    .where('courtId', '=', sourceCourtId)
    .execute();
}

/** Refreshes every court whose standings can hold the player. */
export async function publishStandingChanges(transaction: TransactionContext, userId: string): Promise<void> {
  const results = await transaction.database
    .selectFrom('courtResults')
    .select('courtId')
    .distinct()
    .where('userId', '=', userId)
    .where('playedAt', '>=', buildCourtWindowStartSql(transaction.now))
    .execute();
  for (const { courtId } of results) transaction.publishChange(`court:${courtId}`);
}
