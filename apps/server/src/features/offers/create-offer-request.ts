import { ApiError } from '@streetball/core/contract/api-error';
import type { Offer } from '@streetball/core/contract/offer-schemas';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import { MAX_PENDING_REQUEST_COUNT } from '@streetball/core/rules/offers';
import type { ServerContext } from '../../infrastructure/context';
import { isConstraintViolation } from '../../infrastructure/database/database';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { maskSlurs } from '../../infrastructure/profanity';
import type { Viewer } from '../../infrastructure/session';
import { expirePassedRequests } from './expire-offers';
import { createOfferNotifications, getSideName, notifyNamedPlayers } from './offer-events';
import { assertOfferOpen, changeOffer } from './offer-lock';
import { findPendingRequests, type OfferRecord } from './offer-records';
import { getPosterSide, type OfferSide } from './offer-sides';
import { assertPairing } from './pairing';
import { assertProposedStart } from './start-time';
import { validateViewerSide } from './viewer-side';

function rethrowRequestConflict(error: unknown): never {
  if (isConstraintViolation(error, 'offer_requests_competitor_unique')) {
    throw new ApiError('duplicate_request', 'The competitor already has a pending or declined request on this offer');
  }
  if (isConstraintViolation(error, 'offer_requests_pkey'))
    throw new ApiError('id_conflict', 'id belongs to another request');
  throw error;
}

async function notifyPoster(transaction: TransactionContext, offer: OfferRecord, requester: OfferSide): Promise<void> {
  const { name, actorId } = await getSideName(transaction.database, requester);
  await createOfferNotifications(transaction, offer, {
    recipientIds: [offer.posterUserId],
    actorId,
    target: { type: 'offer_request', id: offer.id },
    title: `New request from ${name}`,
    detail: 'Accept to set the match.',
  });
}

export function createOfferRequest(
  context: ServerContext,
  viewer: Viewer,
  { id, offerId, lineup, ...input }: RouteParsedInput<'createOfferRequest'>,
): Promise<Offer> {
  return changeOffer(context, viewer, { offerId, teamId: lineup?.teamId }, async (transaction, offer) => {
    const { database, now } = transaction;
    const retriedRequest = await database
      .selectFrom('offerRequests')
      .select('id')
      .where((where) => where.and({ id, offerId, requesterUserId: viewer.id }))
      .executeTakeFirst();
    if (retriedRequest) return;

    const requester = await validateViewerSide(transaction, viewer, offer.format, lineup);
    if (offer.opponentUserId) throw new ApiError('forbidden', `Offer ${offerId} is a challenge; call acceptChallenge`);
    assertOfferOpen(offer, now);
    await assertPairing(transaction, requester, getPosterSide(offer));
    const startsAt = new Date(input.startsAt);
    assertProposedStart(offer, startsAt, now);

    // A request whose time has passed must not count as a duplicate or toward the limit.
    await expirePassedRequests(transaction, offer);
    if ((await findPendingRequests(database, offerId)).length >= MAX_PENDING_REQUEST_COUNT) {
      throw new ApiError(
        'offer_request_limit_reached',
        `Offer ${offerId} has ${MAX_PENDING_REQUEST_COUNT} pending requests`,
      );
    }
    const { teamId: requesterTeamId, playerIds } = requester;
    const message = maskSlurs(input.message);
    await database
      .insertInto('offerRequests')
      .values({
        id,
        offerId,
        requesterUserId: viewer.id,
        requesterTeamId,
        playerIds,
        startsAt,
        message,
        createdAt: now,
      })
      .execute()
      .catch(rethrowRequestConflict);
    await notifyPoster(transaction, offer, requester);
    await notifyNamedPlayers(transaction, offer, requester);
  });
}
