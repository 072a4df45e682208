import * as v from 'valibot';
import { MEMBER_STATUSES, ROSTER_REFUSAL_REASONS } from '../rules/teams';
import { courtSummarySchema } from './courts';
import { coordinateEntries, emptySchema, idSchema } from './fields';
import { matchPageSchema, matchSummarySchema } from './matches';
import { competitorSchema, ratingOverviewSchema } from './ratings';
import type { RouteTable } from './route-definition';
import { tournamentTitleSchema } from './tournaments';
import { playerSummarySchema } from './users';

const rosterEntries = {
  homeCourt: v.nullable(courtSummarySchema),
  /** Includes the members that `members` omits. */
  memberCount: v.number(),
  isCaptain: v.boolean(),
  viewerStatus: v.nullable(v.picklist(MEMBER_STATUSES)),
};

const teamListItemSchema = v.object({
  ...competitorSchema.entries,
  ...rosterEntries,
  /** A member under 16 is named only to the team's members and invitees. */
  members: v.array(playerSummarySchema),
  /** Zero for everyone but the captain. */
  joinRequestCount: v.number(),
});

export type TeamListItem = v.InferOutput<typeof teamListItemSchema>;

const teamPlayerSchema = v.object({ ...playerSummarySchema.entries, skillLevel: v.number(), isCaptain: v.boolean() });

export type TeamPlayer = v.InferOutput<typeof teamPlayerSchema>;

const JOIN_REFUSAL_REASONS = [
  'team_not_recruiting',
  'roster_full',
  'team_limit_reached',
  'team_in_ranked_play',
  'rosters_overlap',
] as const;

export type TeamJoinRefusalReason = (typeof JOIN_REFUSAL_REASONS)[number];

const teamPageSchema = v.object({
  ...ratingOverviewSchema.entries,
  ...rosterEntries,
  isArchived: v.boolean(),
  isRecruiting: v.boolean(),
  /** The captain first, then by length of service. A member under 16 is named only to members and invitees. */
  members: v.array(teamPlayerSchema),
  /** Empty for everyone but the members. */
  invitees: v.array(teamPlayerSchema),
  /** Empty for everyone but the captain. */
  requesters: v.array(teamPlayerSchema),
  /** Null for everyone but the members. */
  channelId: v.nullable(idSchema),
  /** Why the team cannot play ranked. Null for everyone but the members. */
  rosterRefusalReason: v.nullable(v.picklist(ROSTER_REFUSAL_REASONS)),
  /** Why the viewer cannot accept the invitation or ask to join. */
  joinRefusalReason: v.nullable(v.picklist(JOIN_REFUSAL_REASONS)),
  canChallenge: v.boolean(),
  titles: v.array(tournamentTitleSchema),
  /** Neither confirmed nor void, soonest first. */
  openMatches: v.array(matchSummarySchema),
  history: matchPageSchema,
});

export type TeamPage = v.InferOutput<typeof teamPageSchema>;

export const rosterRoutes = {
  listMyTeams: {
    method: 'GET',
    path: '/me/teams',
    summary: 'List the teams that the player is on, is invited to or has asked to join',
    input: emptySchema,
    output: v.object({ teams: v.array(teamListItemSchema) }),
  },
  listRecruitingTeams: {
    method: 'GET',
    path: '/recruiting-teams',
    summary: 'List the nearest 50 recruiting teams within 10 km of a position, or else of the home court',
    input: v.partial(v.object(coordinateEntries)),
    output: v.object({ center: v.nullable(v.object(coordinateEntries)), teams: v.array(teamListItemSchema) }),
  },
  getTeamPage: {
    method: 'GET',
    path: '/teams/:teamId',
    summary: 'Read a team with its rating, roster, titles and matches',
    input: v.object({ teamId: idSchema }),
    output: teamPageSchema,
  },
} as const satisfies RouteTable;
