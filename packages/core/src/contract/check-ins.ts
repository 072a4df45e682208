import * as v from 'valibot';
import { HOUR_MS } from '../rules/durations';
import { coordinateEntries, emptySchema, idSchema, timestampSchema } from './fields';
import type { RouteTable } from './route-definition';
import { playerSummarySchema } from './users';

/** Who is playing at a court: check-ins plus the players of live runs and live matches. */
export const courtPresenceSchema = v.object({
  courtId: idSchema,
  playerCount: v.number(),
  /** Omits players who are under 16, have opted out, or have a block with the viewer. */
  players: v.array(playerSummarySchema),
  /** Set while the viewer is checked in at this court. */
  checkInExpiresAt: v.nullable(timestampSchema),
});

export type CourtPresence = v.InferOutput<typeof courtPresenceSchema>;

/** The average player count, indexed by weekday (Sunday is 0) and then by hour, in the court's time zone. */
export const busyHoursSchema = v.array(v.array(v.number()));

export type BusyHours = v.InferOutput<typeof busyHoursSchema>;

export const checkInRoutes = {
  checkIn: {
    method: 'PUT',
    path: '/me/check-in',
    summary: 'Check in for 2 hours at a court within 300 m of the position, which is not stored',
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    input: v.object({ courtId: idSchema, ...coordinateEntries }),
    output: courtPresenceSchema,
  },
  checkOut: {
    method: 'DELETE',
    path: '/me/check-in',
    summary: 'End the current check-in',
    input: emptySchema,
    output: emptySchema,
  },
} as const satisfies RouteTable;

export const checkInErrorStatuses = {
  too_far_from_court: 422,
} as const;
