import type { Database } from '../../infrastructure/database/database';

const PARTY_COLUMNS = {
  user: { poster: 'posterUserId', opponent: 'opponentUserId', requester: 'requesterUserId' },
  team: { poster: 'posterTeamId', opponent: 'opponentTeamId', requester: 'requesterTeamId' },
} as const;

/** The offers, stored as open, that any of the users or teams has posted, received as a challenge or requested. */
export async function findOpenOfferIds(
  database: Database,
  partyKind: 'user' | 'team',
  partyIds: string[],
): Promise<string[]> {
  if (partyIds.length === 0) return [];
  const columns = PARTY_COLUMNS[partyKind];
  const openOffers = database.selectFrom('offers').select('id').where('status', '=', 'open');
  const pendingRequests = database.selectFrom('offerRequests').select('offerId as id').where('status', '=', 'pending');
  const offers = await openOffers
    .where(columns.poster, 'in', partyIds)
    .union(openOffers.where(columns.opponent, 'in', partyIds))
    .union(pendingRequests.where(columns.requester, 'in', partyIds))
    .execute();
  return offers.map((offer) => offer.id);
}
