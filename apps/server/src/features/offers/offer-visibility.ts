import { ApiError } from '@streetball/core/contract/api-error';
import type { OfferSummary } from '@streetball/core/contract/offer-schemas';
import type { ServerContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/database';
import type { Viewer } from '../../infrastructure/session';
import { findMemberTeamIds } from '../teams/memberships';
import type { OfferRecord } from './offer-records';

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

/** A challenge is visible only to its two sides. */
async function isOfferVisible(database: Database, viewerId: string, offer: OfferRecord): Promise<boolean> {
  if (offer.opponentUserId === null) return true;
  return getViewerRole(offer, viewerId, await findMemberTeamIds(database, viewerId)) !== 'visitor';
}

export async function assertOfferVisible(database: Database, viewerId: string, offer: OfferRecord): Promise<void> {
  if (!(await isOfferVisible(database, viewerId, offer)))
    throw new ApiError('not_found', `Offer ${offer.id} does not exist`);
}

export async function authorizeOfferTopic(
  { database }: ServerContext,
  viewer: Viewer,
  offerId: string,
): Promise<boolean> {
  const offer = await database.selectFrom('offers').selectAll().where('id', '=', offerId).executeTakeFirst();
  return offer !== undefined && isOfferVisible(database, viewer.id, offer);
}
