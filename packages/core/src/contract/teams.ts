import * as v from 'valibot';
import { DAY_MS, HOUR_MS } from '../rules/durations';
import { LINEUP_SIZE, MAX_ROSTER_SIZE, TEAM_NAME_MAX_LENGTH, TEAM_NAME_MIN_LENGTH } from '../rules/teams';
import { tokenizeText } from '../rules/text';
import { createLineSchema, emptySchema, idSchema } from './fields';
import type { RouteTable } from './route-definition';

const teamSummarySchema = v.object({ id: idSchema, name: v.string() });

export type TeamSummary = v.InferOutput<typeof teamSummarySchema>;

export const lineupSchema = v.pipe(
  v.array(idSchema),
  v.length(LINEUP_SIZE, `Pick ${LINEUP_SIZE} players`),
  v.check((playerIds) => new Set(playerIds).size === playerIds.length, 'Pick each player once'),
);

export const teamDetailsSchema = v.object({
  name: v.pipe(
    createLineSchema(TEAM_NAME_MIN_LENGTH, TEAM_NAME_MAX_LENGTH),
    v.check((name) => tokenizeText(name).length > 0, 'Include a letter or a number'),
  ),
  homeCourtId: v.nullable(idSchema),
  isRecruiting: v.boolean(),
});

export type TeamDetails = v.InferOutput<typeof teamDetailsSchema>;

const teamIdSchema = v.object({ teamId: idSchema });
const teamPlayerSchema = v.object({ teamId: idSchema, playerId: idSchema });
const ROSTER_RATE_LIMIT = { maxCount: 120, windowMs: HOUR_MS };

export const teamRoutes = {
  createTeam: {
    method: 'POST',
    path: '/teams',
    summary: 'Create a team as its captain, and invite up to 7 players',
    rateLimit: { maxCount: 30, windowMs: DAY_MS },
    input: v.object({
      id: idSchema,
      ...teamDetailsSchema.entries,
      inviteeIds: v.pipe(v.array(idSchema), v.maxLength(MAX_ROSTER_SIZE - 1)),
    }),
    output: teamSummarySchema,
  },
  updateTeam: {
    method: 'PATCH',
    path: '/teams/:teamId',
    summary: 'Change the name, home court or recruiting flag of a team, as its captain',
    rateLimit: ROSTER_RATE_LIMIT,
    input: v.object({ teamId: idSchema, ...teamDetailsSchema.entries }),
    output: emptySchema,
  },
  inviteTeamMember: {
    method: 'PUT',
    path: '/teams/:teamId/invitations/:playerId',
    summary: 'Invite a player, as the captain; a player who has asked to join becomes a member',
    rateLimit: { maxCount: 100, windowMs: DAY_MS },
    input: teamPlayerSchema,
    output: emptySchema,
  },
  joinTeam: {
    method: 'PUT',
    path: '/teams/:teamId/members/me',
    summary: 'Accept an invitation or, without one, ask to join a recruiting team',
    rateLimit: { maxCount: 100, windowMs: DAY_MS },
    input: teamIdSchema,
    output: emptySchema,
  },
  leaveTeam: {
    method: 'DELETE',
    path: '/teams/:teamId/members/me',
    summary: 'Leave a team, decline its invitation or withdraw a join request',
    rateLimit: ROSTER_RATE_LIMIT,
    input: teamIdSchema,
    output: emptySchema,
  },
  removeTeamMember: {
    method: 'DELETE',
    path: '/teams/:teamId/members/:playerId',
    summary: 'Remove a member, cancel an invitation or decline a join request, as the captain',
    rateLimit: ROSTER_RATE_LIMIT,
    input: teamPlayerSchema,
    output: emptySchema,
  },
  transferCaptaincy: {
    method: 'PUT',
    path: '/teams/:teamId/captain',
    summary: 'Make another member the captain, as the captain',
    rateLimit: ROSTER_RATE_LIMIT,
    input: teamPlayerSchema,
    output: emptySchema,
  },
} as const satisfies RouteTable;

export const teamErrorStatuses = {
  roster_too_small: 409,
  roster_under_sixteen: 409,
  roster_full: 409,
  rosters_overlap: 409,
  lineup_not_on_roster: 422,
  team_limit_reached: 409,
  team_not_recruiting: 409,
  team_in_ranked_play: 409,
  team_court_required: 422,
  player_unavailable: 409,
} as const;
