import * as v from 'valibot';
import { coordinateEntries, emptySchema } from './fields';
import { matchSummarySchema } from './matches';
import { offerSummarySchema } from './offer-schemas';
import { ratingOverviewSchema } from './ratings';
import type { RouteTable } from './route-definition';

const rankedOverviewSchema = v.object({
  isUnderSixteen: v.boolean(),
  rating: ratingOverviewSchema,
  /** The given position, or else the home court. Null when there is neither, and `nearbyOffers` is then empty. */
  center: v.nullable(v.object(coordinateEntries)),
  /** Other players' open offers within 10 km: the nearest 50 of each format. */
  nearbyOffers: v.array(offerSummarySchema),
  /** The open offers that the viewer or one of the viewer's teams has posted, received or requested. */
  myOffers: v.array(offerSummarySchema),
  /** The open matches, soonest first, followed by the 20 that closed last. */
  matches: v.array(matchSummarySchema),
});

export type RankedOverview = v.InferOutput<typeof rankedOverviewSchema>;

export const rankedRoutes = {
  getRankedOverview: {
    method: 'GET',
    path: '/ranked',
    summary: "Read the player's rating, offers and matches, and the offers near a position",
    input: v.partial(v.object(coordinateEntries)),
    output: rankedOverviewSchema,
  },
  countRankedActions: {
    method: 'GET',
    path: '/ranked/action-count',
    summary: 'Count the offers and matches that wait for the player',
    input: emptySchema,
    output: v.object({ actionCount: v.number() }),
  },
} as const satisfies RouteTable;
