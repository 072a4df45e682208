import * as v from 'valibot';
import { MINUTE_MS } from '../rules/durations';
import { courtSummarySchema } from './courts';
import { createLineSchema, idSchema } from './fields';
import { matchSummarySchema } from './matches';
import { ratingOverviewSchema } from './ratings';
import type { RouteTable } from './route-definition';
import { runSummarySchema } from './runs';
import { tournamentSummarySchema, tournamentTitleSchema } from './tournaments';
import { playerSummarySchema } from './users';

export const MAX_PLAYER_RESULT_COUNT = 30;
export const PLAYER_QUERY_MAX_LENGTH = 60;

const publicPlayerSchema = v.object({
  ...playerSummarySchema.entries,
  skillLevel: v.number(),
  /** Null also when the viewer may not see it. */
  homeCourt: v.nullable(v.object({ id: idSchema, name: v.string() })),
});

export type PublicPlayer = v.InferOutput<typeof publicPlayerSchema>;

const activePlayerPageSchema = v.object({
  status: v.literal('active'),
  ...publicPlayerSchema.entries,
  isSelf: v.boolean(),
  /** True when the viewer has blocked the player. A block in the other direction is never disclosed. */
  isBlocked: v.boolean(),
  rating: ratingOverviewSchema,
  /** The runs that the player was on the joined list of when they ended. */
  runCount: v.number(),
  disputeVoidCount: v.number(),
  crowns: v.array(courtSummarySchema),
  titles: v.array(tournamentTitleSchema),
  recentMatches: v.array(matchSummarySchema),
  hasMoreMatches: v.boolean(),
  /** Null on another player's page, because it says where the player will be. */
  schedule: v.nullable(v.object({ runs: v.array(runSummarySchema), tournaments: v.array(tournamentSummarySchema) })),
});

export type ActivePlayerPage = v.InferOutput<typeof activePlayerPageSchema>;

const playerPageSchema = v.variant('status', [
  activePlayerPageSchema,
  v.object({ status: v.literal('suspended'), ...playerSummarySchema.entries, isBlocked: v.boolean() }),
  v.object({ status: v.literal('deleted'), id: idSchema }),
]);

export type PlayerPage = v.InferOutput<typeof playerPageSchema>;

export const playerRoutes = {
  getPlayer: {
    method: 'GET',
    path: '/players/:playerId',
    summary: 'Read the public profile of a player, with their rating, crowns, titles and recent matches',
    input: v.object({ playerId: idSchema }),
    output: playerPageSchema,
  },
  searchPlayers: {
    method: 'GET',
    path: '/players',
    summary: `Find up to ${MAX_PLAYER_RESULT_COUNT} players by name; an empty query lists the players of recent runs`,
    rateLimit: { maxCount: 300, windowMs: MINUTE_MS },
    input: v.object({ query: createLineSchema(0, PLAYER_QUERY_MAX_LENGTH) }),
    output: v.object({ players: v.array(publicPlayerSchema) }),
  },
} as const satisfies RouteTable;
