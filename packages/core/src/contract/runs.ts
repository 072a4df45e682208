import * as v from 'valibot';
import { DAY_MS, HOUR_MS } from '../rules/durations';
import {
  ANNOUNCEMENT_MAX_LENGTH,
  JOIN_REFUSAL_REASONS,
  MAX_PLAYER_CAP,
  MIN_PLAYER_CAP,
  RUN_NOTE_MAX_LENGTH,
  RUN_STATUSES,
} from '../rules/runs';
import { courtSummarySchema } from './courts';
import {
  createIntegerSchema,
  createParagraphSchema,
  emptySchema,
  idSchema,
  skillLevelSchema,
  timestampSchema,
} from './fields';
import type { RouteTable } from './route-definition';
import { playerSummarySchema } from './users';

export const runSummarySchema = v.object({
  id: idSchema,
  court: courtSummarySchema,
  startsAt: timestampSchema,
  skillMin: v.number(),
  skillMax: v.number(),
  playerCap: v.number(),
  playerCount: v.number(),
  status: v.picklist(RUN_STATUSES),
  isLive: v.boolean(),
  isHost: v.boolean(),
  isJoined: v.boolean(),
  isInvited: v.boolean(),
  /** True while the run's weekly series continues. */
  isWeekly: v.boolean(),
  /** The viewer's position on the waitlist, from 1. */
  waitlistPosition: v.nullable(v.number()),
  joinRefusalReason: v.nullable(v.picklist(JOIN_REFUSAL_REASONS)),
});

export type RunSummary = v.InferOutput<typeof runSummarySchema>;

/** A player under 16 is absent from `host` and `players` unless the viewer hosts or has joined the run. */
const runSchema = v.object({
  ...runSummarySchema.entries,
  note: v.string(),
  host: v.nullable(playerSummarySchema),
  players: v.array(playerSummarySchema),
  waitlistLength: v.number(),
  /** The next occurrence of the run's weekly series that is live or upcoming. */
  nextRunId: v.nullable(idSchema),
  /** Empty unless the viewer hosts or has joined the run. */
  invitedPlayerIds: v.array(idSchema),
  /** Newest first. Empty unless the viewer hosts or has joined the run. */
  announcements: v.array(v.object({ id: idSchema, text: v.string(), createdAt: timestampSchema })),
  /** The balanced sides. Empty before the first split, and unless the viewer hosts or has joined the run. */
  sides: v.array(v.object({ players: v.array(playerSummarySchema), averageSkillLevel: v.number() })),
});

export type Run = v.InferOutput<typeof runSchema>;

const runIdSchema = v.object({ runId: idSchema });

const editableRunEntries = {
  startsAt: timestampSchema,
  playerCap: createIntegerSchema(MIN_PLAYER_CAP, MAX_PLAYER_CAP),
  note: createParagraphSchema(0, RUN_NOTE_MAX_LENGTH),
};

export const runRoutes = {
  createRun: {
    method: 'POST',
    path: '/runs',
    summary: 'Host a run that starts 15 minutes to 14 days from now',
    rateLimit: { maxCount: 40, windowMs: DAY_MS },
    input: v.pipe(
      v.object({
        id: idSchema,
        courtId: v.message(idSchema, 'Pick a court'),
        skillMin: skillLevelSchema,
        skillMax: skillLevelSchema,
        isHostPlaying: v.boolean(),
        isWeekly: v.optional(v.boolean()),
        ...editableRunEntries,
      }),
      v.forward(
        v.check(({ skillMin, skillMax }) => skillMin <= skillMax, 'Pick a maximum at or above the minimum'),
        ['skillMax'],
      ),
    ),
    output: runSchema,
  },
  getRun: {
    method: 'GET',
    path: '/runs/:runId',
    summary: 'Read a run with its players',
    input: runIdSchema,
    output: runSchema,
  },
  updateRun: {
    method: 'PATCH',
    path: '/runs/:runId',
    summary: 'Change the time, cap or note of a run, as its host',
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    input: v.object({ runId: idSchema, ...editableRunEntries }),
    output: runSchema,
  },
  cancelRun: {
    method: 'POST',
    path: '/runs/:runId/cancellation',
    summary: 'Cancel a run, as its host',
    input: runIdSchema,
    output: runSchema,
  },
  joinRun: {
    method: 'PUT',
    path: '/runs/:runId/players/me',
    summary: 'Join a run',
    rateLimit: { maxCount: 120, windowMs: HOUR_MS },
    input: runIdSchema,
    output: runSchema,
  },
  leaveRun: {
    method: 'DELETE',
    path: '/runs/:runId/players/me',
    summary: 'Leave a run',
    input: runIdSchema,
    output: runSchema,
  },
  removeRunPlayer: {
    method: 'DELETE',
    path: '/runs/:runId/players/:playerId',
    summary: 'Remove a player, who cannot rejoin, as the host',
    input: v.object({ runId: idSchema, playerId: idSchema }),
    output: runSchema,
  },
  cancelRunSeries: {
    method: 'POST',
    path: '/runs/:runId/series/cancellation',
    summary: 'End the weekly series of a run and cancel its occurrences that have not started, as the host',
    input: runIdSchema,
    output: runSchema,
  },
  joinRunWaitlist: {
    method: 'PUT',
    path: '/runs/:runId/waitlist/me',
    summary: 'Join the waitlist of a full run, or the run itself if it has capacity',
    rateLimit: { maxCount: 120, windowMs: HOUR_MS },
    input: runIdSchema,
    output: runSchema,
  },
  leaveRunWaitlist: {
    method: 'DELETE',
    path: '/runs/:runId/waitlist/me',
    summary: 'Leave the waitlist of a run',
    input: runIdSchema,
    output: runSchema,
  },
  inviteRunPlayer: {
    method: 'PUT',
    path: '/runs/:runId/invitations/:playerId',
    summary: 'Invite a player, as the host or a joined player',
    rateLimit: { maxCount: 200, windowMs: DAY_MS },
    input: v.object({ runId: idSchema, playerId: idSchema }),
    output: runSchema,
  },
  declineRunInvitation: {
    method: 'DELETE',
    path: '/runs/:runId/invitations/me',
    summary: 'Decline an invitation to a run',
    input: runIdSchema,
    output: runSchema,
  },
  postRunAnnouncement: {
    method: 'POST',
    path: '/runs/:runId/announcements',
    summary: 'Send a message to every joined player, as the host',
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    input: v.object({ runId: idSchema, id: idSchema, text: createParagraphSchema(1, ANNOUNCEMENT_MAX_LENGTH) }),
    output: runSchema,
  },
  balanceRunSides: {
    method: 'POST',
    path: '/runs/:runId/sides',
    summary: 'Split the players into even sides that differ from the current ones, as the host',
    rateLimit: { maxCount: 200, windowMs: HOUR_MS },
    input: runIdSchema,
    output: runSchema,
  },
  listMyRuns: {
    method: 'GET',
    path: '/me/runs',
    summary: 'List the live and upcoming runs that the player hosts, has joined, is waitlisted for or is invited to',
    input: emptySchema,
    output: v.object({ runs: v.array(runSummarySchema) }),
  },
} as const satisfies RouteTable;

export const runErrorStatuses = {
  start_too_soon: 422,
  start_too_late: 422,
  cap_below_player_count: 409,
  run_cancelled: 409,
  run_done: 409,
  run_full: 409,
  join_not_allowed: 403,
  skill_out_of_range: 403,
  waitlist_full: 409,
  too_many_weekly_runs: 409,
  too_many_announcements: 409,
  too_few_run_players: 409,
  run_invitation_not_allowed: 403,
  invitee_skill_out_of_range: 409,
} as const;
