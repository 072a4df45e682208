import * as v from 'valibot';
import { DAY_MS } from '../rules/durations';
import { emptySchema, idSchema, timestampSchema } from './fields';
import type { RouteTable } from './route-definition';
import { playerSummarySchema } from './users';

export const MAX_BLOCK_COUNT = 1000;

const playerIdSchema = v.object({ playerId: idSchema });

export const blockRoutes = {
  blockPlayer: {
    method: 'PUT',
    path: '/me/blocks/:playerId',
    summary: 'Block a player, who is not told, and end the pending requests and invitations between the two',
    rateLimit: { maxCount: 200, windowMs: DAY_MS },
    input: playerIdSchema,
    output: emptySchema,
  },
  unblockPlayer: {
    method: 'DELETE',
    path: '/me/blocks/:playerId',
    summary: 'Remove a block',
    input: playerIdSchema,
    output: emptySchema,
  },
  listBlockedPlayers: {
    method: 'GET',
    path: '/me/blocks',
    summary: `List the blocked players, most recent first; there are at most ${MAX_BLOCK_COUNT}`,
    input: emptySchema,
    output: v.object({
      players: v.array(v.object({ ...playerSummarySchema.entries, blockedAt: timestampSchema })),
    }),
  },
} as const satisfies RouteTable;

export const blockErrorStatuses = {
  block_limit_reached: 409,
} as const;
