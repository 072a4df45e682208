import * as v from 'valibot';
import { courtSchema, courtSummarySchema } from './courts';
import { coordinateEntries, idSchema } from './fields';
import type { RouteTable } from './route-definition';
import { runSummarySchema } from './runs';

const mapAreaSchema = v.object({
  courts: v.array(courtSummarySchema),
  runs: v.array(runSummarySchema),
});

export type MapArea = v.InferOutput<typeof mapAreaSchema>;

const courtPageSchema = v.object({
  court: courtSchema,
  runs: v.array(runSummarySchema),
});

export type CourtPage = v.InferOutput<typeof courtPageSchema>;

export const courtActivityRoutes = {
  getMapArea: {
    method: 'GET',
    path: '/map',
    summary: 'Read the courts within 10 km of a position and their activity',
    input: v.object(coordinateEntries),
    output: mapAreaSchema,
  },
  getCourtPage: {
    method: 'GET',
    path: '/courts/:courtId',
    summary: 'Read a court with its upcoming activity',
    input: v.object({ courtId: idSchema }),
    output: courtPageSchema,
  },
} as const satisfies RouteTable;
