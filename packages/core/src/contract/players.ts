import * as v from 'valibot';
import { MINUTE_MS } from '../rules/durations';
import { createLineSchema, idSchema } from './fields';
import type { RouteTable } from './route-definition';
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

export const playerRoutes = {
  searchPlayers: {
    method: 'GET',
    path: '/players',
    summary: `Find up to ${MAX_PLAYER_RESULT_COUNT} players by name; an empty query lists the players of recent runs`,
    rateLimit: { maxCount: 300, windowMs: MINUTE_MS },
    input: v.object({ query: createLineSchema(0, PLAYER_QUERY_MAX_LENGTH) }),
    output: v.object({ players: v.array(publicPlayerSchema) }),
  },
} as const satisfies RouteTable;
