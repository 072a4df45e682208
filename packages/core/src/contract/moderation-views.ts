import * as v from 'valibot';
import { MATCH_STATUSES } from '../rules/matches';
import { EVIDENCE_KINDS, MODERATION_ACTION_TYPES, REPORT_STATUSES } from '../rules/moderation';
import { PLAYER_REPORT_REASONS, SYSTEM_REPORT_REASONS } from '../rules/reports';
import { courtSchema } from './courts';
import { idSchema, timestampSchema } from './fields';
import { scoreSchema } from './matches';
import { formatSchema } from './ratings';
import { reportTargetSchema } from './reports';
import { playerSummarySchema } from './users';

/** `targetName` is the present name of the target; for a message, that of its sender. */
const namedTargetEntries = { ...reportTargetSchema.entries, targetName: v.string() };

export const reportSummarySchema = v.object({
  id: idSchema,
  ...namedTargetEntries,
  reason: v.picklist([...PLAYER_REPORT_REASONS, ...SYSTEM_REPORT_REASONS]),
  details: v.string(),
  status: v.picklist(REPORT_STATUSES),
  /** Null when the server raised the report or the reporter's account is deleted. */
  reporter: v.nullable(playerSummarySchema),
  createdAt: timestampSchema,
});

export type ReportSummary = v.InferOutput<typeof reportSummarySchema>;

export const auditEntrySchema = v.object({
  id: idSchema,
  type: v.picklist(MODERATION_ACTION_TYPES),
  ...namedTargetEntries,
  /** Null for an operator's command. */
  moderatorName: v.nullable(v.string()),
  summary: v.string(),
  note: v.string(),
  createdAt: timestampSchema,
});

export type AuditEntry = v.InferOutput<typeof auditEntrySchema>;

/** A moderator sees neither the email nor the birth date. */
export const moderatedUserSchema = v.object({
  type: v.literal('user'),
  ...playerSummarySchema.entries,
  status: v.picklist(['active', 'suspended', 'deleted']),
  isModerator: v.boolean(),
  createdAt: timestampSchema,
});

export type ModeratedUser = v.InferOutput<typeof moderatedUserSchema>;

const moderatedMessageSchema = v.object({
  type: v.literal('message'),
  id: idSchema,
  isRemoved: v.boolean(),
  sender: moderatedUserSchema,
});

export type ModeratedMessage = v.InferOutput<typeof moderatedMessageSchema>;

const courtStatusSchema = v.picklist(['listed', 'hidden', 'merged']);

const moderatedCourtSchema = v.object({
  type: v.literal('court'),
  ...courtSchema.entries,
  status: courtStatusSchema,
  contributor: v.nullable(playerSummarySchema),
  /** The listed courts into which this one can be merged, nearest first. */
  mergeCandidates: v.array(v.object({ id: idSchema, name: v.string(), distanceMeters: v.number() })),
});

export type ModeratedCourt = v.InferOutput<typeof moderatedCourtSchema>;

const moderatedTeamSchema = v.object({
  type: v.literal('team'),
  id: idSchema,
  name: v.string(),
  captain: playerSummarySchema,
});

export type ModeratedTeam = v.InferOutput<typeof moderatedTeamSchema>;

const moderatedSideSchema = v.object({
  name: v.string(),
  players: v.array(playerSummarySchema),
  claim: v.nullable(v.union([scoreSchema, v.literal('not_played')])),
});

const moderatedMatchSchema = v.object({
  type: v.literal('match'),
  id: idSchema,
  format: formatSchema,
  status: v.picklist(MATCH_STATUSES),
  courtName: v.string(),
  scheduledAt: timestampSchema,
  score: v.nullable(scoreSchema),
  sides: v.object({ a: moderatedSideSchema, b: moderatedSideSchema }),
});

export type ModeratedMatch = v.InferOutput<typeof moderatedMatchSchema>;

/** The present state of a target, with its record. Both lists hold at most 20 items, newest first. */
export const moderationCaseSchema = v.object({
  target: v.variant('type', [
    moderatedUserSchema,
    moderatedMessageSchema,
    moderatedCourtSchema,
    moderatedTeamSchema,
    moderatedMatchSchema,
  ]),
  /** True when the target is the viewer, or the viewer's message, team or match. The viewer then cannot act on it. */
  hasConflictOfInterest: v.boolean(),
  relatedReports: v.array(reportSummarySchema),
  auditEntries: v.array(auditEntrySchema),
});

export type ModerationCase = v.InferOutput<typeof moderationCaseSchema>;

export const evidenceItemSchema = v.object({
  kind: v.picklist(EVIDENCE_KINDS),
  authorName: v.nullable(v.string()),
  text: v.string(),
});

export type EvidenceItem = v.InferOutput<typeof evidenceItemSchema>;

export const courtSearchResultSchema = v.object({
  id: idSchema,
  name: v.string(),
  lat: v.number(),
  lng: v.number(),
  status: courtStatusSchema,
});
