import * as v from 'valibot';
import { FORMATS } from '../rules/rating';
import { courtSummarySchema } from './courts';
import { createIntegerSchema, idSchema } from './fields';
import type { RouteTable } from './route-definition';
import { playerSummarySchema } from './users';

const MAX_CURSOR_VALUE = 1_000_000_000;

export const formatSchema = v.picklist(FORMATS);

const outcomeSchema = v.picklist(['win', 'loss']);

export type Outcome = v.InferOutput<typeof outcomeSchema>;

const ratedEntries = {
  id: idSchema,
  kind: v.picklist(['player', 'team']),
  name: v.string(),
  rating: v.number(),
  isProvisional: v.boolean(),
  winCount: v.number(),
  lossCount: v.number(),
};

/** A player in 1v1 or a team in 3v3. `recentForm` holds the last five outcomes, oldest first. */
export const competitorSchema = v.object({ ...ratedEntries, recentForm: v.array(outcomeSchema) });

export type Competitor = v.InferOutput<typeof competitorSchema>;

/** The confirmed matches between two competitors, from the first one's point of view. */
export const headToHeadSchema = v.object({ winCount: v.number(), lossCount: v.number() });

export type HeadToHead = v.InferOutput<typeof headToHeadSchema>;

export const ratingOverviewSchema = v.object({
  ...competitorSchema.entries,
  /** Null until the first confirmed match. Equal ratings share a rank. */
  rank: v.nullable(v.number()),
  /** The rating before and after each of the last 30 changes, oldest first. Empty without a change. */
  ratingHistory: v.array(v.number()),
  /** The sum of the changes of the last 30 days. */
  trend: v.number(),
  streak: v.nullable(v.object({ outcome: outcomeSchema, matchCount: v.number() })),
});

export type RatingOverview = v.InferOutput<typeof ratingOverviewSchema>;

const leaderboardEntrySchema = v.object({
  ...ratedEntries,
  rank: v.number(),
  homeCourtName: v.nullable(v.string()),
});

export type LeaderboardEntry = v.InferOutput<typeof leaderboardEntrySchema>;

const leaderboardSchema = v.object({
  entries: v.array(leaderboardEntrySchema),
  /** The viewer's own entry in 1v1, and those of the viewer's teams in 3v3, best first. */
  viewerEntries: v.array(leaderboardEntrySchema),
  nextCursor: v.nullable(v.string()),
});

export type Leaderboard = v.InferOutput<typeof leaderboardSchema>;

/** The counts cover the results that count, so they sum to at most 10. */
const courtStandingSchema = v.object({
  rank: v.number(),
  player: playerSummarySchema,
  points: v.number(),
  winCount: v.number(),
  lossCount: v.number(),
});

export type CourtStanding = v.InferOutput<typeof courtStandingSchema>;

export const crownRaceSchema = v.object({
  /** Null while nobody has a point. */
  crownHolder: v.nullable(courtStandingSchema),
  /** Null while the viewer has no result that counts. */
  viewerStanding: v.nullable(courtStandingSchema),
  /** The points that the viewer needs to take the crown. Null when the viewer or nobody holds it. */
  crownGap: v.nullable(v.number()),
});

export const courtLeaderboardSchema = v.object({
  ...crownRaceSchema.entries,
  standings: v.array(courtStandingSchema),
  nextCursor: v.nullable(v.number()),
});

export type CourtLeaderboard = v.InferOutput<typeof courtLeaderboardSchema>;

export const ratingRoutes = {
  getLeaderboard: {
    method: 'GET',
    path: '/leaderboards/:format',
    summary: 'List players (1v1) or teams (3v3) by rating, 50 a page',
    input: v.object({
      format: formatSchema,
      cursor: v.optional(v.pipe(v.string(), v.regex(/^-?\d{1,9}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/))),
    }),
    output: leaderboardSchema,
  },
  getCourtLeaderboard: {
    method: 'GET',
    path: '/courts/:courtId/leaderboard',
    summary: 'List the players of a court by court points, 50 a page',
    input: v.object({ courtId: idSchema, cursor: v.optional(createIntegerSchema(0, MAX_CURSOR_VALUE)) }),
    output: v.object({ ...courtLeaderboardSchema.entries, court: courtSummarySchema }),
  },
} as const satisfies RouteTable;
