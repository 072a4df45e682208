import type { CourtSummary } from '@streetball/core/contract/courts';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { sql } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import { lockKey } from '../../infrastructure/database/lock-key';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';
import { createNotifications } from '../notifications/create-notifications';
import {
  buildCourtWindowStartSql,
  buildStandingsSql,
  findCourtStandings,
  IS_CROWN_HOLDER_SQL,
  isCrownHolder,
} from './court-standings';

async function findCrownHolder(context: QueryContext, courtId: string): Promise<PlayerSummary | undefined> {
  const standings = await findCourtStandings(context, { courtId, firstRank: 1, lastRank: 1, viewerId: null });
  return standings.find(isCrownHolder)?.player;
}

/** The courts whose crown the player holds, by name. Only courts with a recent win of theirs are ranked. */
export async function findHeldCrowns({ database, now }: QueryContext, userId: string): Promise<CourtSummary[]> {
  const candidateIds = await database
    .selectFrom('courtResults')
    .select('courtId')
    .distinct()
    .where('userId', '=', userId)
    .where('playedAt', '>=', buildCourtWindowStartSql(now))
    .where('points', '>', 0)
    .execute();
  const rows = await database
    .selectFrom('courts')
    .select(COURT_SUMMARY_COLUMNS)
    .where(sql<boolean>`id = any(${candidateIds.map((row) => row.courtId)}::uuid[])`)
    .where('hiddenAt', 'is', null)
    .where(
      sql<boolean>`${userId} = (
        select user_id from ${buildStandingsSql(sql.ref('courts.id'), now)} as standings where ${IS_CROWN_HOLDER_SQL}
      )`,
    )
    .orderBy('name')
    .execute();
  return rows.map(mapCourtSummary);
}

/**
 * Runs `operation`, which writes the court's results, and tells the players who gain and lose the crown through it.
 * Returns the id of the new holder, or null if the crown did not pass to another player.
 */
export async function trackCrownChange(
  transaction: TransactionContext,
  court: CourtSummary,
  operation: () => Promise<unknown>,
): Promise<string | null> {
  // Without the lock, two concurrent confirmations would each compare against the same previous holder.
  await lockKey(transaction, `crown:${court.id}`);
  const previousHolder = await findCrownHolder(transaction, court.id);
  await operation();
  const holder = await findCrownHolder(transaction, court.id);
  if (holder?.id === previousHolder?.id) return null;

  const notification = { category: 'ranked', target: { type: 'court', id: court.id } } as const;
  if (holder) {
    transaction.publishChange(`player:${holder.id}`);
    await createNotifications(transaction, {
      ...notification,
      recipientIds: [holder.id],
      title: 'You took the crown',
      body: `You’re number one at ${court.name}.`,
    });
  }
  if (previousHolder) {
    transaction.publishChange(`player:${previousHolder.id}`);
    await createNotifications(transaction, {
      ...notification,
      recipientIds: [previousHolder.id],
      actorId: holder?.id,
      title: 'You lost the crown',
      body: `${holder?.displayName ?? 'Nobody'} holds it at ${court.name} now. Win there to take it back.`,
    });
  }
  return holder?.id ?? null;
}
