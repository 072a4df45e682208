import { slotsSchema, type OfferSummary } from '@streetball/core/contract/offer-schemas';
import type { Competitor } from '@streetball/core/contract/ratings';
import { getMatchupOutlook, getOfferStatus, getRequestStatus, hasSlotEnded } from '@streetball/core/rules/offers';
import type { Format } from '@streetball/core/rules/rating';
import { sql, type SelectQueryBuilder } from 'kysely';
import * as v from 'valibot';
import type { QueryContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema';
import type { SqlValue } from '../../infrastructure/database/statement';
import type { Viewer } from '../../infrastructure/session';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary, type CourtSummaryRow } from '../courts/court-queries';
import { findCompetitors, pickCompetitor } from '../ratings/competitors';
import { findMemberTeamIds } from '../teams/memberships';
import { isLineupIncomplete } from './pairing';
import type { OfferRecord, RequestRecord } from './offer-records';
import { getOpponentSide, getPosterSide, getRequesterSide } from './offer-sides';
import { getViewerRole } from './offer-visibility';
import { findViewerRequests } from './viewer-requests';

interface OfferSummaryRow extends OfferRecord, CourtSummaryRow {
  /** Null unless the viewer posted the offer. */
  pendingRequestCount: number | null;
}

export type OfferSummaryQuery = SelectQueryBuilder<DB, 'offers' | 'courts', OfferSummaryRow>;

/** In any status. The caller's conditions must exclude challenges that the viewer may not see. */
export function buildOfferSummaryQuery(
  builder: Database,
  viewerId: SqlValue<string>,
  now: SqlValue<Date>,
): OfferSummaryQuery {
  return builder
    .selectFrom('offers')
    .innerJoin('courts', 'courts.id', 'offers.courtId')
    .selectAll('offers')
    .select(COURT_SUMMARY_COLUMNS)
    .select(
      sql<number | null>`case when poster_user_id = ${viewerId} then (
        select count(*) from offer_requests where offer_id = offers.id and status = 'pending' and starts_at > ${now}
      ) end`.as('pendingRequestCount'),
    );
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
  offer: OfferSummaryRow,
  viewerRequest: RequestRecord | undefined,
): OfferSummary['requiredAction'] {
  if (offer.opponentUserId === viewer.id) return 'answer_challenge';
  const side = viewerRequest?.status === 'pending' ? getRequesterSide(viewerRequest) : getPosterSide(offer);
  if (side.userId === viewer.id && isLineupIncomplete(offer.format, side)) return 'complete_lineup';
  return offer.pendingRequestCount ? 'answer_requests' : null;
}

/** Reads the competitors and the viewer's requests. The number of queries is independent of the row count. */
export async function loadOfferSummaries(
  { database, now }: QueryContext,
  viewer: Viewer,
  offers: OfferSummaryRow[],
): Promise<OfferSummary[]> {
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
    const comparedIds = opponentSide ? [opponentSide.competitorId] : viewerIds[offer.format];
    const comparedRatings = comparedIds.map((id) => pickCompetitor(competitors, id).rating);
    const hasOutlook = comparedRatings.length > 0 && viewerRole !== 'poster' && viewerRole !== 'poster_teammate';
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
      outlook: hasOutlook ? getMatchupOutlook(Math.max(...comparedRatings), poster.rating) : null,
    };
  });
}
