import * as v from 'valibot';
import { busyHoursSchema, courtPresenceSchema } from './check-ins';
import { courtSchema, courtSummarySchema } from './courts';
import { coordinateEntries, idSchema } from './fields';
import { matchSummarySchema } from './matches';
import { offerSummarySchema } from './offer-schemas';
import { courtLeaderboardSchema } from './ratings';
import type { RouteTable } from './route-definition';
import { runSummarySchema } from './runs';
import { tournamentSummarySchema } from './tournaments';

/** What is live or scheduled on one or more courts. */
const courtActivitySchema = v.object({
  runs: v.array(runSummarySchema),
  matches: v.array(matchSummarySchema),
  tournaments: v.array(tournamentSummarySchema),
});

export type CourtActivity = v.InferOutput<typeof courtActivitySchema>;

const mapAreaSchema = v.object({
  ...courtActivitySchema.entries,
  /** Nearest first. */
  courts: v.array(courtSummarySchema),
  presences: v.array(courtPresenceSchema),
  offerCounts: v.array(v.object({ courtId: idSchema, offerCount: v.number() })),
});

export type MapArea = v.InferOutput<typeof mapAreaSchema>;

const courtPageSchema = v.object({
  ...courtActivitySchema.entries,
  court: courtSchema,
  presence: courtPresenceSchema,
  offers: v.array(offerSummarySchema),
  leaderboard: courtLeaderboardSchema,
  /** Null until there is enough data. */
  busyHours: v.nullable(busyHoursSchema),
});

export type CourtPage = v.InferOutput<typeof courtPageSchema>;

export const courtActivityRoutes = {
  getMapArea: {
    method: 'GET',
    path: '/map',
    summary: 'Read the nearest 1,000 courts within 10 km of a position, and their activity',
    input: v.object(coordinateEntries),
    output: mapAreaSchema,
  },
  getCourtPage: {
    method: 'GET',
    path: '/courts/:courtId',
    summary: 'Read a court with its players, leaderboard and upcoming activity',
    input: v.object({ courtId: idSchema }),
    output: courtPageSchema,
  },
} as const satisfies RouteTable;
