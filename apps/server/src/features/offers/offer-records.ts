import { ApiError } from '@streetball/core/contract/api-error';
import type { Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { OfferRequests, Offers } from '../../infrastructure/database/schema';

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
