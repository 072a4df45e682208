import * as v from 'valibot';
import { DAY_MS } from '../rules/durations';
import { coordinateEntries, createIntegerSchema, createLineSchema, createParagraphSchema, idSchema } from './fields';
import type { RouteTable } from './route-definition';

export const MIN_HOOP_COUNT = 1;
export const MAX_HOOP_COUNT = 12;
export const COURT_NAME_MAX_LENGTH = 80;
export const ACCESS_NOTES_MAX_LENGTH = 280;
export const COURT_SURFACES = ['asphalt', 'concrete', 'acrylic', 'rubber', 'tiles', 'wood', 'other'] as const;

export type CourtSurface = (typeof COURT_SURFACES)[number];

export const courtNameSchema = createLineSchema(2, COURT_NAME_MAX_LENGTH);
export const hoopCountSchema = createIntegerSchema(MIN_HOOP_COUNT, MAX_HOOP_COUNT);

/** `name` is UNNAMED_COURT_NAME for an imported court that nobody has named. */
export const courtSummarySchema = v.object({
  id: idSchema,
  name: v.string(),
  ...coordinateEntries,
  hoopCount: v.nullable(v.number()),
  isIndoor: v.nullable(v.boolean()),
  timeZone: v.string(),
});

export type CourtSummary = v.InferOutput<typeof courtSummarySchema>;

export const courtSchema = v.object({
  ...courtSummarySchema.entries,
  isNamed: v.boolean(),
  hasLights: v.nullable(v.boolean()),
  surface: v.nullable(v.picklist(COURT_SURFACES)),
  accessNotes: v.string(),
  attribution: v.nullable(v.string()),
});

export type Court = v.InferOutput<typeof courtSchema>;

export const courtDetailsSchema = v.partial(
  v.object({
    name: courtNameSchema,
    hoopCount: hoopCountSchema,
    isIndoor: v.boolean(),
    hasLights: v.boolean(),
    surface: v.picklist(COURT_SURFACES),
    accessNotes: createParagraphSchema(0, ACCESS_NOTES_MAX_LENGTH),
  }),
);

export const courtRoutes = {
  addCourt: {
    method: 'POST',
    path: '/courts',
    summary: 'Add a court, unless one with a similar name is within 50 m',
    rateLimit: { maxCount: 50, windowMs: DAY_MS },
    input: v.object({
      id: idSchema,
      name: courtNameSchema,
      ...coordinateEntries,
      hoopCount: hoopCountSchema,
      isIndoor: v.boolean(),
    }),
    output: courtSchema,
  },
  updateCourt: {
    method: 'PATCH',
    path: '/courts/:courtId',
    summary: 'Add or correct details of a court; only an unnamed court accepts a name',
    rateLimit: { maxCount: 100, windowMs: DAY_MS },
    input: v.object({ courtId: idSchema, ...courtDetailsSchema.entries }),
    output: courtSchema,
  },
  searchCourts: {
    method: 'GET',
    path: '/courts',
    summary: 'Find up to 30 courts by name, nearest first when a position is given',
    access: 'session',
    input: v.object({
      query: createLineSchema(0, COURT_NAME_MAX_LENGTH),
      lat: v.optional(coordinateEntries.lat),
      lng: v.optional(coordinateEntries.lng),
    }),
    output: v.object({ courts: v.array(courtSummarySchema) }),
  },
} as const satisfies RouteTable;

export const courtErrorStatuses = {
  court_already_listed: 409,
  court_already_named: 409,
} as const;
