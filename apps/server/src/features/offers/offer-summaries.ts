import { slotsSchema, type OfferSummary } from '@streetball/core/contract/offer-schemas';
import type { Competitor } from '@streetball/core/contract/ratings';
import { getMatchupOutlook, getOfferStatus, getRequestStatus, hasSlotEnded } from '@streetball/core/rules/offers';
import type { Format } from '@streetball/core/rules/rating';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import * as v from 'valibot';
import type { QueryContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema';
import type { Viewer } from '../../infrastructure/session';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';
import { findCompetitors, pickCompetitor } from '../ratings/competitors';
import { findMemberTeamIds } from '../teams/memberships';
import { isLineupIncomplete } from './pairing';
import type { OfferRecord, RequestRecord } from './offer-records';
import { getOpponentSide, getPosterSide, getRequesterSide } from './offer-sides';
import { getViewerRole } from './offer-visibility';
import { findViewerRequests } from './viewer-requests';

const MAX_OFFER_COUNT = 200;

export type OfferFilter = (where: ExpressionBuilder<DB, 'offers' | 'courts'>) => Expression<SqlBool>;

interface OfferListOptions {
  /** Takes precedence over the order by earliest slot. */
  order?: Expression<unknown>;
  maxCount?: number;
}

function findOfferCompetitors(
  database: Database,
  format: Format,
  offers: OfferRecord[],
  viewerIds: string[],
): Promise<Map<string, Competitor>> {
  const ids = offers
    .filter((offer) => offer.format === format)
    .flatMap((offer) => [getPosterSide(offer).competitorId, getOpponentSide(offer)?.competitorId ?? []].flat());
  return findCompetitors(database, format, ids.length === 0 ? [] : [...ids, ...viewerIds]);
}

function getRequiredAction(
  viewer: Viewer,
  offer: OfferRecord & { pendingRequestCount: number | null },
  viewerRequest: RequestRecord | undefined,
): OfferSummary['requiredAction'] {
  if (offer.opponentUserId === viewer.id) return 'answer_challenge';
  const side = viewerRequest?.status === 'pending' ? getRequesterSide(viewerRequest) : getPosterSide(offer);
  if (side.userId === viewer.id && isLineupIncomplete(offer.format, side)) return 'complete_lineup';
  return offer.pendingRequestCount ? 'answer_requests' : null;
}

/** In any status. The caller's `filter` must exclude challenges that the viewer may not see. */
export async function findOfferSummaries(
  { database, now }: QueryContext,
  viewer: Viewer,
  filter: OfferFilter,
  { order, maxCount = MAX_OFFER_COUNT }: OfferListOptions = {},
): Promise<OfferSummary[]> {
  const query = database
    .selectFrom('offers')
    .innerJoin('courts', 'courts.id', 'offers.courtId')
    .where(filter)
    .selectAll('offers')
    .select(COURT_SUMMARY_COLUMNS)
    .select(
      sql<number | null>`case when poster_user_id = ${viewer.id} then (
        select count(*) from offer_requests where offer_id = offers.id and status = 'pending' and starts_at > ${now}
      ) end`.as('pendingRequestCount'),
    );
  const offers = await (order ? query.orderBy(order) : query)
    .orderBy(sql`offers.slots -> 0 ->> 'from'`)
    .orderBy('offers.id')
    .limit(maxCount)
    .execute();
  if (offers.length === 0) return [];

  const viewerIds = { '1v1': [viewer.id], '3v3': await findMemberTeamIds(database, viewer.id) };
  const competitorsByFormat = {
    '1v1': await findOfferCompetitors(database, '1v1', offers, viewerIds['1v1']),
    '3v3': await findOfferCompetitors(database, '3v3', offers, viewerIds['3v3']),
  };
  const offerIds = offers.map((offer) => offer.id);
  const viewerRequests = await findViewerRequests(database, offerIds, viewer.id, viewerIds['3v3']);

  return offers.map((offer) => {
    const competitors = competitorsByFormat[offer.format];
    const poster = pickCompetitor(competitors, getPosterSide(offer).competitorId);
    const opponentSide = getOpponentSide(offer);
    const viewerRole = getViewerRole(offer, viewer.id, viewerIds['3v3']);
    const status = getOfferStatus(offer, now);
    const request = viewerRequests.find(({ offerId }) => offerId === offer.id);

    // A player on several teams is compared through the strongest of them.
    const rivalIds = opponentSide ? [opponentSide.competitorId] : viewerIds[offer.format];
    const rivalRatings = rivalIds.map((id) => pickCompetitor(competitors, id).rating);
    const hasOutlook = rivalRatings.length > 0 && viewerRole !== 'poster' && viewerRole !== 'poster_teammate';
    return {
      id: offer.id,
      format: offer.format,
      court: mapCourtSummary(offer),
      status,
      slots: v.parse(slotsSchema, offer.slots).filter((slot) => status !== 'open' || !hasSlotEnded(slot, now)),
      poster,
      opponent: opponentSide && pickCompetitor(competitors, opponentSide.competitorId),
      viewerRole,
      pendingRequestCount: offer.pendingRequestCount,
      viewerRequest: request
        ? { status: getRequestStatus(request, now), startsAt: request.startsAt.toISOString() }
        : null,
      requiredAction: status === 'open' ? getRequiredAction(viewer, offer, request) : null,
      outlook: hasOutlook ? getMatchupOutlook(Math.max(...rivalRatings), poster.rating) : null,
    };
  });
}

export function restrictToUnexpiredOffers(now: Date, filter: OfferFilter): OfferFilter {
  return (where) =>
    where.and([filter(where), where('offers.status', '=', 'open'), where('offers.expiresAt', '>', now)]);
}

/** The offers that match `filter` and can still be requested or accepted. */
export function findUnexpiredOffers(
  context: QueryContext,
  viewer: Viewer,
  filter: OfferFilter,
  options?: OfferListOptions,
): Promise<OfferSummary[]> {
  return findOfferSummaries(context, viewer, restrictToUnexpiredOffers(context.now, filter), options);
}
