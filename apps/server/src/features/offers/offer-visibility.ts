import { ApiError } from '@streetball/core/contract/api-error';
import type { OfferSummary } from '@streetball/core/contract/offer-schemas';
import { createQueryContext, type QueryContext, type ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { findMemberTeamIds } from '../teams/memberships';
import { findUnderSixteenIds } from '../users/under-sixteen';
import type { OfferRecord } from './offer-records';
import { getPosterSide, getSideUserIds } from './offer-sides';
import { findViewerRequests } from './viewer-requests';

export function getViewerRole(
  offer: OfferRecord,
  viewerId: string,
  viewerTeamIds: string[],
): OfferSummary['viewerRole'] {
  if (offer.posterUserId === viewerId) return 'poster';
  if (offer.opponentUserId === viewerId) return 'opponent';
  if (viewerTeamIds.some((teamId) => teamId === offer.posterTeamId)) return 'poster_teammate';
  if (viewerTeamIds.some((teamId) => teamId === offer.opponentTeamId)) return 'opponent_teammate';
  return 'visitor';
}

/** A correction of the birth date closes the player's offers, which would still show where they play. */
async function hasUnderSixteenPoster(context: QueryContext, offer: OfferRecord): Promise<boolean> {
  if (offer.status === 'open') return false;
  return (await findUnderSixteenIds(context, getSideUserIds(getPosterSide(offer)))).length > 0;
}

/** A challenge, and an offer with a player under 16, is visible only to its two sides. */
async function isOfferVisible(context: QueryContext, viewerId: string, offer: OfferRecord): Promise<boolean> {
  if (offer.opponentUserId === null && !(await hasUnderSixteenPoster(context, offer))) return true;
  const teamIds = await findMemberTeamIds(context.database, viewerId);
  if (getViewerRole(offer, viewerId, teamIds) !== 'visitor') return true;
  const requests = await findViewerRequests(context.database, [offer.id], viewerId, teamIds);
  return requests.some((request) => request.status === 'accepted');
}

export async function assertOfferVisible(context: QueryContext, viewerId: string, offer: OfferRecord): Promise<void> {
  if (!(await isOfferVisible(context, viewerId, offer)))
    throw new ApiError('not_found', `Offer ${offer.id} does not exist`);
}

export async function authorizeOfferTopic(context: ServerContext, viewer: Viewer, offerId: string): Promise<boolean> {
  const offer = await context.database.selectFrom('offers').selectAll().where('id', '=', offerId).executeTakeFirst();
  return offer !== undefined && isOfferVisible(createQueryContext(context), viewer.id, offer);
}
