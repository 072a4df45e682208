import type { OfferSummary } from '@streetball/core/contract/offer-schemas';
import { calculateDistanceMeters, NEARBY_RADIUS_METERS, type Coordinates } from '@streetball/core/rules/geography';
import { FORMATS } from '@streetball/core/rules/rating';
import { sql } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { buildBlockedBetweenSql } from '../blocks/block-queries';
import { buildCourtDistanceSql, buildCourtWithinRadiusSql } from '../courts/court-queries';
import { findMemberTeamIds } from '../teams/memberships';
import { findUnexpiredOffers, restrictToUnexpiredOffers, type OfferFilter } from './offer-summaries';
import { findOpenOfferIds } from './open-offer-ids';

const MAX_NEARBY_COUNT_PER_FORMAT = 50;

function restrictToCourts(courtIds: string[]): OfferFilter {
  return () => sql<boolean>`offers.court_id = any(${courtIds}::uuid[])`;
}

function restrictToPublicOffers(viewer: Viewer, filter: OfferFilter): OfferFilter {
  return (where) =>
    where.and([
      filter(where),
      where('offers.opponentUserId', 'is', null),
      where('courts.hiddenAt', 'is', null),
      where.not(buildBlockedBetweenSql('offers.posterUserId', viewer.id)),
    ]);
}

/** The open offers on the courts, earliest first, at most 200, without challenges and offers across a block. */
export function findOpenOffers(context: QueryContext, viewer: Viewer, courtIds: string[]): Promise<OfferSummary[]> {
  return findUnexpiredOffers(context, viewer, restrictToPublicOffers(viewer, restrictToCourts(courtIds)));
}

/** Counts what findOpenOffers lists, for the courts that have any. */
export function countOpenOffers(
  { database, now }: QueryContext,
  viewer: Viewer,
  courtIds: string[],
): Promise<{ courtId: string; offerCount: number }[]> {
  return database
    .selectFrom('offers')
    .innerJoin('courts', 'courts.id', 'offers.courtId')
    .select(({ fn }) => ['offers.courtId', fn.countAll<number>().as('offerCount')])
    .where(restrictToUnexpiredOffers(now, restrictToPublicOffers(viewer, restrictToCourts(courtIds))))
    .groupBy('offers.courtId')
    .execute();
}

/** Nearest first, without the offers of the viewer's own sides. */
export async function listNearbyOffers(
  context: QueryContext,
  viewer: Viewer,
  center: Coordinates,
): Promise<OfferSummary[]> {
  const options = { order: buildCourtDistanceSql(center), maxCount: MAX_NEARBY_COUNT_PER_FORMAT };
  const offersByFormat = await Promise.all(
    FORMATS.map((format) => {
      const isNearby: OfferFilter = (where) =>
        where.and([buildCourtWithinRadiusSql(center, NEARBY_RADIUS_METERS), where('offers.format', '=', format)]);
      return findUnexpiredOffers(context, viewer, restrictToPublicOffers(viewer, isNearby), options);
    }),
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
  const { database } = context;
  const offerIds = [
    ...(await findOpenOfferIds(database, 'user', [viewer.id])),
    ...(await findOpenOfferIds(database, 'team', await findMemberTeamIds(database, viewer.id))),
  ];
  if (offerIds.length === 0) return [];
  return findUnexpiredOffers(context, viewer, (where) => where('offers.id', 'in', offerIds));
}
