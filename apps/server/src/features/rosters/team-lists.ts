import type { TeamListItem } from '@streetball/core/contract/rosters';
import type { RouteOutput, RouteParsedInput } from '@streetball/core/contract/routes';
import { NEARBY_RADIUS_METERS } from '@streetball/core/rules/geography';
import { MAX_ROSTER_SIZE } from '@streetball/core/rules/teams';
import { sql } from 'kysely';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { buildBlockedBetweenSql } from '../blocks/block-queries';
import { buildCourtDistanceSql, buildCourtWithinRadiusSql } from '../courts/nearby-courts';
import { findCompetitors, pickCompetitor } from '../ratings/competitors';
import { getPlayerSummaries } from '../teams/roster-queries';
import { findSearchCenter } from '../users/search-center';
import { findTeamViews } from './team-views';

const MAX_RECRUITING_TEAM_COUNT = 50;
const MAX_LISTED_MEMBERSHIP_COUNT = 100;

/** In the order of `teamIds`. */
async function findTeamListItems(context: QueryContext, viewer: Viewer, teamIds: string[]): Promise<TeamListItem[]> {
  const competitors = await findCompetitors(context.database, '3v3', teamIds);
  const views = await findTeamViews(context, viewer, teamIds);
  return views.map(({ id, homeCourt, memberCount, isCaptain, viewerStatus, members, requesters }) => ({
    homeCourt,
    memberCount,
    isCaptain,
    viewerStatus,
    members: getPlayerSummaries(members),
    joinRequestCount: requesters.length,
    ...pickCompetitor(competitors, id),
  }));
}

export async function listMyTeams(context: QueryContext, viewer: Viewer): Promise<RouteOutput<'listMyTeams'>> {
  const memberships = await context.database
    .selectFrom('teamMembers')
    .select('teamId')
    .where('userId', '=', viewer.id)
    .orderBy(sql`status = 'active'`, 'desc')
    .orderBy('joinedAt', 'desc')
    .orderBy('teamId')
    .limit(MAX_LISTED_MEMBERSHIP_COUNT)
    .execute();
  const teamIds = memberships.map((membership) => membership.teamId);
  return { teams: await findTeamListItems(context, viewer, teamIds) };
}

/** Omits a team whose roster is full, that has the viewer as a member, or whose captain has a block with the viewer. */
export async function listRecruitingTeams(
  context: QueryContext,
  viewer: Viewer,
  position: RouteParsedInput<'listRecruitingTeams'>,
): Promise<RouteOutput<'listRecruitingTeams'>> {
  const center = await findSearchCenter(context.database, viewer, position);
  if (!center) return { center, teams: [] };
  const teams = await context.database
    .selectFrom('teams')
    .innerJoin('courts', 'courts.id', 'teams.homeCourtId')
    .select('teams.id')
    .where('isRecruiting', '=', true)
    .where(buildCourtWithinRadiusSql(center, NEARBY_RADIUS_METERS))
    .where((where) => where.not(buildBlockedBetweenSql('teams.captainId', viewer.id)))
    .where(
      sql<boolean>`(
        select count(*) < ${MAX_ROSTER_SIZE} and not bool_or(user_id = ${viewer.id})
        from team_members where team_id = teams.id and status <> 'requested'
      )`,
    )
    .orderBy(buildCourtDistanceSql(center))
    .orderBy('teams.name')
    .limit(MAX_RECRUITING_TEAM_COUNT)
    .execute();
  const teamIds = teams.map((team) => team.id);
  return { center, teams: await findTeamListItems(context, viewer, teamIds) };
}
