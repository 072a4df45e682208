import { MAX_OPEN_OFFER_COUNT } from '@streetball/core/rules/offers';
import type { QueryContext } from '../../infrastructure/context';
import { lockKey } from '../../infrastructure/database/lock-key';
import type { TransactionContext } from '../../infrastructure/database/transaction';

/** Serialises changes to one poster's count of open offers. It is taken after team locks and before offer locks. */
export function lockOfferCount(transaction: TransactionContext, userId: string): Promise<void> {
  return lockKey(transaction, `open-offers:${userId}`);
}

/** Challenges and the offers of the player's teams count too. */
export async function hasReachedOfferLimit({ database, now }: QueryContext, userId: string): Promise<boolean> {
  const openOffers = await database
    .selectFrom('offers')
    .select('id')
    .where('posterUserId', '=', userId)
    .where('status', '=', 'open')
    .where('expiresAt', '>', now)
    .execute();
  return openOffers.length >= MAX_OPEN_OFFER_COUNT;
}
