import type { RankedOverview } from '@streetball/core/contract/ranked';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { listMyMatches } from '../matches/match-lists';
import { listMyOffers, listNearbyOffers } from '../offers/offer-lists';
import { getRatingOverview } from '../ratings/rating-overview';
import { findSearchCenter } from '../users/search-center';

export async function getRankedOverview(
  context: QueryContext,
  viewer: Viewer,
  position: RouteParsedInput<'getRankedOverview'>,
): Promise<RankedOverview> {
  const center = await findSearchCenter(context.database, viewer, position);
  const [rating, nearbyOffers, myOffers, matches] = await Promise.all([
    getRatingOverview(context, '1v1', viewer.id),
    center ? listNearbyOffers(context, viewer, center) : [],
    listMyOffers(context, viewer),
    listMyMatches(context, viewer),
  ]);
  return { isUnderSixteen: viewer.isUnderSixteen, rating, center, nearbyOffers, myOffers, matches };
}

export async function countRankedActions(context: QueryContext, viewer: Viewer): Promise<number> {
  const [offers, matches] = await Promise.all([listMyOffers(context, viewer), listMyMatches(context, viewer)]);
  return [...offers, ...matches].filter(({ requiredAction }) => requiredAction !== null).length;
}
