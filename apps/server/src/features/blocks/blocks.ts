import { ApiError } from '@streetball/core/contract/api-error';
import { MAX_BLOCK_COUNT } from '@streetball/core/contract/blocks';
import type { RouteOutput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/database';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';

/** The blocked player receives no event, because a block is not disclosed. */
function publishBlockChange(transaction: TransactionContext, blockerId: string): void {
  transaction.publishAccountChange([blockerId], 'account:blocks');
  transaction.publishAccountChange([blockerId], 'account:chats');
}

async function assertWithinBlockLimit(database: Database, blockerId: string): Promise<void> {
  const { blockCount } = await database
    .selectFrom('blocks')
    .select(({ fn }) => fn.countAll<number>().as('blockCount'))
    .where('blockerId', '=', blockerId)
    .executeTakeFirstOrThrow();
  if (blockCount > MAX_BLOCK_COUNT) {
    throw new ApiError('block_limit_reached', `Player ${blockerId} can block at most ${MAX_BLOCK_COUNT} players`);
  }
}

/** Writes the block only. `blockUser` in moderation also applies it to runs, teams, offers and tournaments. */
export async function insertBlock(
  transaction: TransactionContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const { database, now } = transaction;
  await database
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await assertWithinBlockLimit(database, blockerId);
  publishBlockChange(transaction, blockerId);
}

export function unblockUser(context: ServerContext, viewer: Viewer, blockedId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await transaction.database
      .deleteFrom('blocks')
      .where('blockerId', '=', viewer.id)
      .where('blockedId', '=', blockedId)
      .execute();
    publishBlockChange(transaction, viewer.id);
  });
}

export async function listBlockedPlayers(
  database: Database,
  viewer: Viewer,
): Promise<RouteOutput<'listBlockedPlayers'>> {
  const rows = await database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'users.displayName', 'blocks.createdAt'])
    .where('blockerId', '=', viewer.id)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('users.displayNameKey')
    .execute();
  return { players: rows.map(({ createdAt, ...player }) => ({ blockedAt: createdAt.toISOString(), ...player })) };
}
