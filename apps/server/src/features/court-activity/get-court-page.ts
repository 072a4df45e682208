import type { CourtPage } from '@streetball/core/contract/court-activity';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { findBusyHours } from '../check-ins/busy-hours';
import { getCourtPresence } from '../check-ins/court-presence';
import { getCourt } from '../courts/court-queries';
import { findOpenOffers } from '../offers/offer-lists';
import { getCourtLeaderboard } from '../ratings/court-leaderboard';
import { findCourtActivity } from './find-court-activity';

export async function getCourtPage(context: QueryContext, viewer: Viewer, courtId: string): Promise<CourtPage> {
  const court = await getCourt(context.database, courtId);
  const [activity, offers, presence, leaderboard, busyHours] = await Promise.all([
    findCourtActivity(context, viewer, [court.id]),
    findOpenOffers(context, viewer, [court.id]),
    getCourtPresence(context, viewer, court.id),
    getCourtLeaderboard(context, viewer, court.id),
    findBusyHours(context, court),
  ]);
  return { court, offers, presence, leaderboard, busyHours, ...activity };
}
