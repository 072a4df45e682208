import * as v from 'valibot';
import { HOUR_MS } from '../rules/durations';
import { CONFIRMATION_METHODS, MATCH_ACTIONS, MATCH_STATUSES, VOID_REASONS } from '../rules/matches';
import { MAX_SCORE, SIDES } from '../rules/score';
import { SUBMISSION_REFUSAL_REASONS } from '../rules/score-confirmation';
import { courtSummarySchema } from './courts';
import { createIntegerSchema, emptySchema, idSchema, timestampSchema } from './fields';
import { competitorSchema, crownRaceSchema, formatSchema, headToHeadSchema } from './ratings';
import type { RouteTable } from './route-definition';
import { lineupSchema } from './teams';
import { playerSummarySchema } from './users';

const sideSchema = v.picklist(SIDES);

export const scoreSchema = v.pipe(
  v.object({ a: createIntegerSchema(0, MAX_SCORE), b: createIntegerSchema(0, MAX_SCORE) }),
  v.rawCheck(({ dataset, addIssue }) => {
    if (dataset.typed && dataset.value.a === dataset.value.b) {
      addIssue({ message: 'A game can’t end in a tie', expected: 'different values of a and b' });
    }
  }),
);

const claimSchema = v.union([scoreSchema, v.literal('not_played')]);

const matchSideSchema = v.object({
  competitor: competitorSchema,
  players: v.array(playerSummarySchema),
  /** The latest submission of this side. Null for a viewer who is not in the match. */
  claim: v.nullable(claimSchema),
  /** Null unless the match is confirmed. */
  ratingChange: v.nullable(v.object({ ratingBefore: v.number(), delta: v.number() })),
});

export const matchSummarySchema = v.object({
  id: idSchema,
  format: formatSchema,
  court: courtSummarySchema,
  scheduledAt: timestampSchema,
  status: v.picklist(MATCH_STATUSES),
  isLive: v.boolean(),
  sides: v.object({ a: matchSideSchema, b: matchSideSchema }),
  /** The side that the viewer plays on or captains. */
  viewerSide: v.nullable(sideSchema),
  /** Null unless the match is confirmed. */
  score: v.nullable(scoreSchema),
  voidReason: v.nullable(v.picklist(VOID_REASONS)),
  /** The time at which an open match is confirmed or voided without further input. */
  deadlineAt: v.nullable(timestampSchema),
  /** What the match needs from the viewer. */
  requiredAction: v.nullable(v.picklist(MATCH_ACTIONS)),
});

export type MatchSummary = v.InferOutput<typeof matchSummarySchema>;

/** What a confirmed match did for one player of a lineup, with the court's present standings. */
const courtOutcomeSchema = v.object({
  ...crownRaceSchema.entries,
  points: v.number(),
  hasTakenCrown: v.boolean(),
  /** True until the player calls markMatchResultSeen. */
  isUnseen: v.boolean(),
});

export type CourtOutcome = v.InferOutput<typeof courtOutcomeSchema>;

const matchSchema = v.object({
  ...matchSummarySchema.entries,
  /** Null for a viewer who is not in the match chat. */
  channelId: v.nullable(idSchema),
  /** True for the player of a 1v1 side and the captain of a 3v3 side. */
  isRepresentative: v.boolean(),
  isUnstarted: v.boolean(),
  canWithdraw: v.boolean(),
  canRematch: v.boolean(),
  submissionRefusalReason: v.nullable(v.picklist(['forbidden', ...SUBMISSION_REFUSAL_REASONS])),
  correctionDeadlineAt: v.nullable(timestampSchema),
  proposal: v.nullable(v.object({ startsAt: timestampSchema, side: sideSchema })),
  /** The active roster of the viewer's team while the viewer may edit its lineup, otherwise empty. */
  lineupCandidates: v.array(playerSummarySchema),
  /** From side A's point of view. */
  headToHead: headToHeadSchema,
  confirmationMethod: v.nullable(v.picklist(CONFIRMATION_METHODS)),
  courtOutcome: v.nullable(courtOutcomeSchema),
});

export type Match = v.InferOutput<typeof matchSchema>;

export const matchPageSchema = v.object({ matches: v.array(matchSummarySchema), nextCursor: v.nullable(idSchema) });

export type MatchPage = v.InferOutput<typeof matchPageSchema>;

const matchIdSchema = v.object({ matchId: idSchema });
const proposalSchema = v.object({ matchId: idSchema, startsAt: timestampSchema });
const MATCH_CHANGE_RATE_LIMIT = { maxCount: 120, windowMs: HOUR_MS };

export const matchRoutes = {
  getMatch: {
    method: 'GET',
    path: '/matches/:matchId',
    summary: 'Read a match with what the viewer may do',
    input: matchIdSchema,
    output: matchSchema,
  },
  listMatchHistory: {
    method: 'GET',
    path: '/match-history/:kind/:id',
    summary: 'List the confirmed matches of a player or team, newest first, 20 a page',
    input: v.object({ kind: competitorSchema.entries.kind, id: idSchema, cursor: v.optional(idSchema) }),
    output: matchPageSchema,
  },
  confirmScore: {
    method: 'PUT',
    path: '/matches/:matchId/score',
    summary: "Submit, correct or confirm the score, as a side's player or captain",
    rateLimit: MATCH_CHANGE_RATE_LIMIT,
    input: v.object({ matchId: idSchema, score: scoreSchema }),
    output: matchSchema,
  },
  declareMatchNotPlayed: {
    method: 'PUT',
    path: '/matches/:matchId/not-played',
    summary: "State that the match was not played, as a side's player or captain",
    rateLimit: MATCH_CHANGE_RATE_LIMIT,
    input: matchIdSchema,
    output: matchSchema,
  },
  proposeMatchTime: {
    method: 'PUT',
    path: '/matches/:matchId/proposal',
    summary: 'Propose a new start within 30 days, replacing any earlier proposal',
    rateLimit: MATCH_CHANGE_RATE_LIMIT,
    input: proposalSchema,
    output: matchSchema,
  },
  acceptMatchTime: {
    method: 'POST',
    path: '/matches/:matchId/proposal/acceptance',
    summary: "Accept the other side's proposal, which must still be `startsAt`",
    rateLimit: MATCH_CHANGE_RATE_LIMIT,
    input: proposalSchema,
    output: matchSchema,
  },
  discardMatchProposal: {
    method: 'DELETE',
    path: '/matches/:matchId/proposal',
    summary: 'Decline or withdraw the proposed start',
    rateLimit: MATCH_CHANGE_RATE_LIMIT,
    input: matchIdSchema,
    output: matchSchema,
  },
  cancelMatch: {
    method: 'POST',
    path: '/matches/:matchId/cancellation',
    summary: "Cancel a match before its start, as a side's player or captain",
    rateLimit: MATCH_CHANGE_RATE_LIMIT,
    input: matchIdSchema,
    output: matchSchema,
  },
  setMatchLineup: {
    method: 'PUT',
    path: '/matches/:matchId/lineup',
    summary: 'Name the three players of a side before the start, as its captain',
    rateLimit: MATCH_CHANGE_RATE_LIMIT,
    input: v.object({ matchId: idSchema, playerIds: lineupSchema }),
    output: matchSchema,
  },
  withdrawFromMatchLineup: {
    method: 'DELETE',
    path: '/matches/:matchId/lineup/me',
    summary: 'Leave a 3v3 lineup before the start',
    rateLimit: MATCH_CHANGE_RATE_LIMIT,
    input: matchIdSchema,
    output: matchSchema,
  },
  markMatchResultSeen: {
    method: 'PUT',
    path: '/matches/:matchId/result-view',
    summary: 'Record that the player has seen the result of a confirmed match',
    input: matchIdSchema,
    output: emptySchema,
  },
} as const satisfies RouteTable;

export const matchErrorStatuses = {
  match_closed: 409,
  match_started: 409,
  match_not_started: 409,
  match_not_disputed: 409,
  match_not_confirmed: 409,
  correction_expired: 409,
  proposal_changed: 409,
  proposal_unchanged: 422,
  proposal_out_of_range: 422,
} as const;
