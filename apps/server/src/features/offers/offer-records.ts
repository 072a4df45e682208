import { ApiError } from '@streetball/core/contract/api-error';
import type { Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { OfferRequests, Offers } from '../../infrastructure/database/schema';
import type { TransactionContext } from '../../infrastructure/database/transaction';

export type OfferRecord = Selectable<Offers>;
export type RequestRecord = Selectable<OfferRequests>;

export async function getOfferRecord(database: Database, offerId: string): Promise<OfferRecord> {
  const offer = await database.selectFrom('offers').selectAll().where('id', '=', offerId).executeTakeFirst();
  if (!offer) throw new ApiError('not_found', `Offer ${offerId} does not exist`);
  return offer;
}

export async function getRequestRecord(database: Database, offerId: string, requestId: string): Promise<RequestRecord> {
  const request = await database
    .selectFrom('offerRequests')
    .selectAll()
    .where('id', '=', requestId)
    .where('offerId', '=', offerId)
    .executeTakeFirst();
  if (!request) throw new ApiError('not_found', `Offer ${offerId} has no request ${requestId}`);
  return request;
}

/** Oldest first. Includes a request whose time has passed until the scheduler has expired it. */
export function findPendingRequests(database: Database, offerId: string): Promise<RequestRecord[]> {
  return database
    .selectFrom('offerRequests')
    .selectAll()
    .where('offerId', '=', offerId)
    .where('status', '=', 'pending')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/**
 * An offer's row lock also guards its requests. To prevent deadlocks, a transaction locks its teams first and then all
 * of its offers in one call. Returns the offers that are stored as open.
 */
export async function lockOpenOffers({ database }: TransactionContext, offerIds: string[]): Promise<OfferRecord[]> {
  if (offerIds.length === 0) return [];
  return database
    .selectFrom('offers')
    .selectAll()
    .where('id', 'in', offerIds)
    .where('status', '=', 'open')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
