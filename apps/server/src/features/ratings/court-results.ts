import type { CourtSummary } from '@streetball/core/contract/courts';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { trackCrownChange } from './crowns';

interface MatchCourtResults {
  matchId: string;
  court: CourtSummary;
  playedAt: Date;
  winnerIds: string[];
  loserIds: string[];
  winPoints: number;
}

/** A deleted player gets no result. Returns the id of the player who took the crown, if one did. */
export async function addCourtResults(
  transaction: TransactionContext,
  { matchId, court, playedAt, winnerIds, loserIds, winPoints }: MatchCourtResults,
): Promise<string | null> {
  const { database } = transaction;
  const playerIds = [...winnerIds, ...loserIds];
  if (playerIds.length === 0) return null;
  // The lock waits for a deletion in progress, which would otherwise miss the new rows.
  const players = await database
    .selectFrom('users')
    .select('id')
    .where('id', 'in', playerIds)
    .where('deletedAt', 'is', null)
    .forKeyShare()
    .execute();
  if (players.length === 0) return null;

  const rows = players.map(({ id }) => ({
    matchId,
    userId: id,
    courtId: court.id,
    points: winnerIds.includes(id) ? winPoints : 0,
    playedAt,
  }));
  return trackCrownChange(transaction, court, () => database.insertInto('courtResults').values(rows).execute());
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
