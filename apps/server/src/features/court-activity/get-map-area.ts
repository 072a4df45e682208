import type { MapArea } from '@streetball/core/contract/court-activity';
import { NEARBY_RADIUS_METERS, type Coordinates } from '@streetball/core/rules/geography';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { findCourtPresences } from '../check-ins/court-presence';
import { findCourtsWithinRadius } from '../courts/nearby-courts';
import { countOpenOffers } from '../offers/offer-lists';
import { findCourtActivity } from './find-court-activity';

const MAX_COURT_COUNT = 1000;

export async function getMapArea(context: QueryContext, viewer: Viewer, center: Coordinates): Promise<MapArea> {
  const courts = await findCourtsWithinRadius(context.database, center, NEARBY_RADIUS_METERS, MAX_COURT_COUNT);
  const courtIds = courts.map((court) => court.id);
  const [activity, presences, offerCounts] = await Promise.all([
    findCourtActivity(context, viewer, courtIds),
    findCourtPresences(context, viewer, courtIds),
    countOpenOffers(context, viewer, courtIds),
  ]);
  return { courts, presences, offerCounts, ...activity };
}
