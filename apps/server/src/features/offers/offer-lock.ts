import { ApiError } from '@streetball/core/contract/api-error';
import type { Offer } from '@streetball/core/contract/offer-schemas';
import { getOfferStatus, getRequestStatus } from '@streetball/core/rules/offers';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { lockTeams } from '../teams/team-lock';
import { getOffer } from './get-offer';
import { publishOfferChange } from './offer-events';
import { getOfferRecord, getRequestRecord, type OfferRecord, type RequestRecord } from './offer-records';
import { assertOfferVisible } from './offer-visibility';

interface OfferChange {
  offerId: string;
  /** The request that the operation changes. */
  requestId?: string;
  /** The team with which the viewer responds. */
  teamId?: string;
}

/**
 * Locks and returns the offers that are stored as open and have one of `ids` in `column`. An offer's row lock also
 * guards its requests. To prevent deadlocks, a transaction locks its teams first and then all of its offers in one call.
 */
export async function lockOpenOffers(
  { database }: TransactionContext,
  column: 'id' | 'courtId' | 'posterUserId',
  ids: string[],
): Promise<OfferRecord[]> {
  if (ids.length === 0) return [];
  return database
    .selectFrom('offers')
    .selectAll()
    .where(column, 'in', ids)
    .where('status', '=', 'open')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Runs `operation` with the offer and every team involved locked, and returns the offer as the viewer then sees it. */
export function changeOffer(
  context: ServerContext,
  viewer: Viewer,
  { offerId, requestId, teamId }: OfferChange,
  operation: (transaction: TransactionContext, offer: OfferRecord) => Promise<void>,
): Promise<Offer> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    // The team columns never change, so they can be read before the locks.
    const { posterTeamId, opponentTeamId } = await getOfferRecord(database, offerId);
    const request = requestId ? await getRequestRecord(database, offerId, requestId) : null;
    const teamIds = [posterTeamId, opponentTeamId, request?.requesterTeamId, teamId].flatMap((id) => id ?? []);
    await lockTeams(transaction, teamIds);
    await lockOpenOffers(transaction, 'id', [offerId]);

    const offer = await getOfferRecord(database, offerId);
    await assertOfferVisible(transaction, viewer.id, offer);
    await operation(transaction, offer);
    await publishOfferChange(transaction, offer);
    return getOffer(transaction, viewer, offerId);
  });
}

export function assertPoster(offer: OfferRecord, viewer: Viewer): void {
  if (offer.posterUserId !== viewer.id) throw new ApiError('forbidden', `Only the poster may change offer ${offer.id}`);
}

export function assertOfferOpen(offer: OfferRecord, now: Date): void {
  const status = getOfferStatus(offer, now);
  if (status !== 'open') throw new ApiError('offer_closed', `Offer ${offer.id} is ${status}`);
}

export function assertRequestPending(request: RequestRecord, now: Date): void {
  const status = getRequestStatus(request, now);
  if (status !== 'pending') throw new ApiError('request_closed', `Request ${request.id} is ${status}`);
}
