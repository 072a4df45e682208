import type { OfferSummary } from '@streetball/core/contract/offer-schemas';
import { calculateDistanceMeters, NEARBY_RADIUS_METERS, type Coordinates } from '@streetball/core/rules/geography';
import { FORMATS } from '@streetball/core/rules/rating';
import { sql, type RawBuilder } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import { defineStatement, type Placeholders, type SqlValue } from '../../infrastructure/database/statement';
import type { Viewer } from '../../infrastructure/session';
import { buildBlockedBetweenSql } from '../blocks/block-queries';
import type { CourtListValues } from '../courts/court-queries';
import { buildCourtDistanceSql, buildCourtWithinRadiusSql } from '../courts/nearby-courts';
import { findMemberTeamIds } from '../teams/memberships';
import { buildOfferSummaryQuery, loadOfferSummaries, type OfferSummaryQuery } from './offer-summaries';
import { findOpenOfferIds } from './open-offer-ids';

const MAX_OFFER_COUNT = 200;
const MAX_NEARBY_COUNT_PER_FORMAT = 50;

/** Holds for an offer that can still be requested or accepted. */
function buildUnexpiredSql(now: SqlValue<Date>): RawBuilder<boolean> {
  return sql`(offers.status = 'open' and offers.expires_at > ${now})`;
}

/** Excludes challenges, offers across a block and those on a hidden court. */
function buildListedSql(viewerId: SqlValue<string>, now: SqlValue<Date>): RawBuilder<boolean> {
  return sql`(
    ${buildUnexpiredSql(now)} and offers.opponent_user_id is null and courts.hidden_at is null
    and not ${buildBlockedBetweenSql('offers.posterUserId', viewerId)}
  )`;
}

function buildListedOnCourtsSql({ courtIds, viewerId, now }: Placeholders<CourtListValues>): RawBuilder<boolean> {
  return sql`(offers.court_id = any(${courtIds}::uuid[]) and ${buildListedSql(viewerId, now)})`;
}

function orderEarliestFirst(query: OfferSummaryQuery, maxCount = MAX_OFFER_COUNT): OfferSummaryQuery {
  return query
    .orderBy(sql`offers.slots -> 0 ->> 'from'`)
    .orderBy('offers.id')
    .limit(maxCount);
}

const selectCourtOffers = defineStatement((builder, values: Placeholders<CourtListValues>) =>
  orderEarliestFirst(buildOfferSummaryQuery(builder, values.viewerId, values.now)).where(
    buildListedOnCourtsSql(values),
  ),
);

/** The listed offers on the courts, earliest first, at most 200. */
export async function findOpenOffers(
  context: QueryContext,
  viewer: Viewer,
  courtIds: string[],
): Promise<OfferSummary[]> {
  const rows = await selectCourtOffers(context.database, { courtIds, viewerId: viewer.id, now: context.now });
  return loadOfferSummaries(context, viewer, rows);
}

const selectOfferCounts = defineStatement((builder, values: Placeholders<CourtListValues>) =>
  builder
    .selectFrom('offers')
    .innerJoin('courts', 'courts.id', 'offers.courtId')
    .select(({ fn }) => ['offers.courtId', fn.countAll<number>().as('offerCount')])
    .where(buildListedOnCourtsSql(values))
    .groupBy('offers.courtId'),
);

/** Counts what findOpenOffers lists, for the courts that have any. */
export function countOpenOffers(
  { database, now }: QueryContext,
  viewer: Viewer,
  courtIds: string[],
): Promise<{ courtId: string; offerCount: number }[]> {
  return selectOfferCounts(database, { courtIds, viewerId: viewer.id, now });
}

/** Nearest first, without the offers of the viewer's own sides. */
export async function listNearbyOffers(
  context: QueryContext,
  viewer: Viewer,
  center: Coordinates,
): Promise<OfferSummary[]> {
  const { database, now } = context;
  const nearestFirst = buildOfferSummaryQuery(database, viewer.id, now)
    .where(buildCourtWithinRadiusSql(center, NEARBY_RADIUS_METERS))
    .where(buildListedSql(viewer.id, now))
    .orderBy(buildCourtDistanceSql(center));
  const query = orderEarliestFirst(nearestFirst, MAX_NEARBY_COUNT_PER_FORMAT);
  const offersByFormat = await Promise.all(
    FORMATS.map(async (format) =>
      loadOfferSummaries(context, viewer, await query.where('offers.format', '=', format).execute()),
    ),
  );
  return offersByFormat
    .flat()
    .filter((offer) => offer.viewerRole === 'visitor')
    .sort(
      (first, second) => calculateDistanceMeters(center, first.court) - calculateDistanceMeters(center, second.court),
    );
}

/** The open offers that the viewer or one of the viewer's teams has posted, received or requested, earliest first. */
export async function listMyOffers(context: QueryContext, viewer: Viewer): Promise<OfferSummary[]> {
  const { database, now } = context;
  const offerIds = [
    ...(await findOpenOfferIds(database, 'user', [viewer.id])),
    ...(await findOpenOfferIds(database, 'team', await findMemberTeamIds(database, viewer.id))),
  ];
  if (offerIds.length === 0) return [];
  const rows = await orderEarliestFirst(buildOfferSummaryQuery(database, viewer.id, now))
    .where('offers.id', 'in', offerIds)
    .where(buildUnexpiredSql(now))
    .execute();
  return loadOfferSummaries(context, viewer, rows);
}
