import * as v from 'valibot';
import { HOUR_MS } from '../rules/durations';
import { MODERATION_NOTE_MAX_LENGTH } from '../rules/moderation';
import { courtDetailsSchema } from './courts';
import {
  calendarDateSchema,
  coordinateEntries,
  createLineSchema,
  createParagraphSchema,
  emptySchema,
  idSchema,
} from './fields';
import { scoreSchema } from './matches';
import {
  auditEntrySchema,
  courtSearchResultSchema,
  evidenceItemSchema,
  moderatedUserSchema,
  moderationCaseSchema,
  reportSummarySchema,
} from './moderation-views';
import { reportTargetSchema } from './reports';
import type { RouteTable } from './route-definition';
import { teamDetailsSchema } from './teams';

/** The longest email address. */
export const MODERATION_QUERY_MAX_LENGTH = 254;

const moderationNoteSchema = createParagraphSchema(0, MODERATION_NOTE_MAX_LENGTH);

/** `id` becomes the id of the audit entry. `reportId` names the report that the action resolves. */
const actionSchema = v.object({ id: idSchema, reportId: v.optional(idSchema), note: moderationNoteSchema });

export type ModerationActionInput = v.InferOutput<typeof actionSchema>;

const playerActionSchema = v.object({ ...actionSchema.entries, playerId: idSchema });
const courtActionSchema = v.object({ ...actionSchema.entries, courtId: idSchema });
const matchActionSchema = v.object({ ...actionSchema.entries, matchId: idSchema });

const QUERY_ROUTE = { method: 'GET', access: 'moderator' } as const;
const ACTION_ROUTE = {
  method: 'POST',
  access: 'moderator',
  rateLimit: { maxCount: 600, windowMs: HOUR_MS },
  output: emptySchema,
} as const;

const actionRoutes = {
  dismissReport: {
    ...ACTION_ROUTE,
    path: '/moderation/reports/:reportId/dismissal',
    summary: 'Close a report without action',
    input: v.object({ ...actionSchema.entries, reportId: idSchema }),
  },
  removeReportedMessage: {
    ...ACTION_ROUTE,
    path: '/moderation/messages/:messageId/removal',
    summary: 'Erase a message for every member of its chat',
    input: v.object({ ...actionSchema.entries, messageId: idSchema }),
  },
  suspendPlayer: {
    ...ACTION_ROUTE,
    path: '/moderation/players/:playerId/suspension',
    summary: 'Suspend a player, which ends their sessions and sockets at once',
    input: playerActionSchema,
  },
  reinstatePlayer: {
    ...ACTION_ROUTE,
    path: '/moderation/players/:playerId/reinstatement',
    summary: 'Let a suspended player sign in again',
    input: playerActionSchema,
  },
  correctBirthDate: {
    ...ACTION_ROUTE,
    path: '/moderation/players/:playerId/birth-date',
    summary: 'Correct a birth date; a player who is then under 16 leaves ranked play and loses the stored location',
    input: v.object({
      ...playerActionSchema.entries,
      birthDate: calendarDateSchema,
      /** Required for a date that puts the player under 13, which deletes the account. */
      isDeletionConfirmed: v.optional(v.boolean()),
    }),
  },
  resetDisplayName: {
    ...ACTION_ROUTE,
    path: '/moderation/players/:playerId/name-reset',
    summary: 'Replace a display name with a neutral one',
    input: playerActionSchema,
  },
  editCourt: {
    ...ACTION_ROUTE,
    path: '/moderation/courts/:courtId/edit',
    summary: 'Change the name, details or position of a court',
    input: v.object({
      ...courtActionSchema.entries,
      details: courtDetailsSchema,
      position: v.optional(v.object(coordinateEntries)),
    }),
  },
  hideCourt: {
    ...ACTION_ROUTE,
    path: '/moderation/courts/:courtId/hiding',
    summary: 'Take a court off the map and cancel what is planned on it',
    input: courtActionSchema,
  },
  restoreCourt: {
    ...ACTION_ROUTE,
    path: '/moderation/courts/:courtId/restoration',
    summary: 'Put a hidden court back on the map',
    input: courtActionSchema,
  },
  mergeCourt: {
    ...ACTION_ROUTE,
    path: '/moderation/courts/:courtId/merge',
    summary: 'Move everything on a duplicate court to a court within 1 km, and redirect its id',
    input: v.object({ ...courtActionSchema.entries, destinationCourtId: idSchema }),
  },
  renameTeam: {
    ...ACTION_ROUTE,
    path: '/moderation/teams/:teamId/renaming',
    summary: 'Change the name of a team',
    input: v.object({ ...actionSchema.entries, teamId: idSchema, name: teamDetailsSchema.entries.name }),
  },
  decideDispute: {
    ...ACTION_ROUTE,
    path: '/moderation/matches/:matchId/decision',
    summary: 'Confirm a disputed match on `score`, or void it when `score` is null',
    input: v.object({ ...matchActionSchema.entries, score: v.nullable(scoreSchema) }),
  },
  reverseMatch: {
    ...ACTION_ROUTE,
    path: '/moderation/matches/:matchId/reversal',
    summary: 'Void a confirmed match, with compensating rating changes, and remove its court results',
    input: matchActionSchema,
  },
} as const satisfies RouteTable;

export type ModerationActionName = keyof typeof actionRoutes;

export const moderationRoutes = {
  listReports: {
    ...QUERY_ROUTE,
    path: '/moderation/reports',
    summary: 'List open reports, those about minors first and then oldest first, or resolved ones; 30 a page',
    input: v.object({ status: v.picklist(['open', 'resolved']), cursor: v.optional(idSchema) }),
    output: v.object({ reports: v.array(reportSummarySchema), nextCursor: v.nullable(idSchema) }),
  },
  getReport: {
    ...QUERY_ROUTE,
    path: '/moderation/reports/:reportId',
    summary: 'Read a report with its evidence and the present state of its target',
    input: v.object({ reportId: idSchema }),
    output: v.object({
      report: reportSummarySchema,
      evidence: v.array(evidenceItemSchema),
      ...moderationCaseSchema.entries,
    }),
  },
  getModerationCase: {
    ...QUERY_ROUTE,
    path: '/moderation/targets/:targetType/:targetId',
    summary: 'Read the state and record of a user, message, court, team or match',
    input: reportTargetSchema,
    output: moderationCaseSchema,
  },
  searchModerationTargets: {
    ...QUERY_ROUTE,
    path: '/moderation/targets',
    summary: 'Find players by name or exact email and courts by name, suspended and hidden ones included',
    input: v.object({ query: createLineSchema(0, MODERATION_QUERY_MAX_LENGTH) }),
    output: v.object({ players: v.array(moderatedUserSchema), courts: v.array(courtSearchResultSchema) }),
  },
  listAuditEntries: {
    ...QUERY_ROUTE,
    path: '/moderation/actions',
    summary: 'List the audit log, newest first, 30 a page',
    input: v.object({ cursor: v.optional(idSchema) }),
    output: v.object({ entries: v.array(auditEntrySchema), nextCursor: v.nullable(idSchema) }),
  },
  ...actionRoutes,
} as const satisfies RouteTable;

export const moderationErrorStatuses = {
  conflict_of_interest: 403,
  target_is_moderator: 403,
  report_resolved: 409,
  target_state_changed: 409,
  merge_destination_invalid: 422,
} as const;
