import * as v from 'valibot';
import { DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH } from '../rules/display-name';
import { HOUR_MS } from '../rules/durations';
import { countCodePoints, foldText } from '../rules/text';
import { courtSummarySchema } from './courts';
import { coordinateEntries, createLineSchema, emptySchema, idSchema, skillLevelSchema } from './fields';
import type { RouteTable } from './route-definition';

export const displayNameSchema = v.pipe(
  createLineSchema(DISPLAY_NAME_MIN_LENGTH, DISPLAY_NAME_MAX_LENGTH),
  v.check(
    (displayName) => countCodePoints(foldText(displayName)) >= DISPLAY_NAME_MIN_LENGTH,
    `Use at least ${DISPLAY_NAME_MIN_LENGTH} characters`,
  ),
);

/** What one player may see of another in a list. */
export const playerSummarySchema = v.object({ id: idSchema, displayName: v.string() });

export type PlayerSummary = v.InferOutput<typeof playerSummarySchema>;

/** The private profile of the signed-in player. */
export const profileSchema = v.object({
  ...playerSummarySchema.entries,
  email: v.string(),
  birthDate: v.string(),
  skillLevel: v.number(),
  homeCourt: v.nullable(courtSummarySchema),
  isUnderSixteen: v.boolean(),
  isPresenceHidden: v.boolean(),
  isModerator: v.boolean(),
});

export type Profile = v.InferOutput<typeof profileSchema>;

export const userRoutes = {
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: 'Read the profile of the signed-in player',
    input: emptySchema,
    output: profileSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the profile; the birth date is locked',
    rateLimit: { maxCount: 120, windowMs: HOUR_MS },
    input: v.partial(
      v.object({
        displayName: displayNameSchema,
        skillLevel: skillLevelSchema,
        homeCourtId: v.nullable(idSchema),
        isPresenceHidden: v.boolean(),
      }),
    ),
    output: profileSchema,
  },
  updateLocation: {
    method: 'PUT',
    path: '/me/location',
    summary: 'Overwrite the last location, rounded to about 100 m; ignored for a player under 16',
    rateLimit: { maxCount: 240, windowMs: HOUR_MS },
    input: v.object(coordinateEntries),
    output: emptySchema,
  },
} as const satisfies RouteTable;

export const userErrorStatuses = {
  display_name_taken: 409,
  below_minimum_age: 403,
  ranked_age_required: 403,
} as const;
