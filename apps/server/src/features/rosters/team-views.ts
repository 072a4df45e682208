import type { TeamPage, TeamPlayer } from '@streetball/core/contract/rosters';
import type { MemberStatus } from '@streetball/core/rules/teams';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { COURT_SUMMARY_COLUMNS, mapCourtSummary } from '../courts/court-queries';

type TeamView = Pick<
  TeamPage,
  | 'id'
  | 'homeCourt'
  | 'isArchived'
  | 'isRecruiting'
  | 'isCaptain'
  | 'viewerStatus'
  | 'memberCount'
  | 'members'
  | 'invitees'
  | 'requesters'
  | 'channelId'
>;

/** What the viewer may see of each team's people, in the order of `teamIds`. An unknown team is omitted. */
export async function findTeamViews(
  { database, now }: QueryContext,
  viewer: Viewer,
  teamIds: string[],
): Promise<TeamView[]> {
  if (teamIds.length === 0) return [];
  const teams = await database.selectFrom('teams').selectAll().where('id', 'in', teamIds).execute();
  const courts = await database
    .selectFrom('courts')
    .select(COURT_SUMMARY_COLUMNS)
    .where('id', 'in', database.selectFrom('teams').select('homeCourtId').where('id', 'in', teamIds))
    .where('hiddenAt', 'is', null)
    .execute();
  const memberships = await database
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select(['teamId', 'status', 'users.id', 'displayName', 'skillLevel', 'sixteenthBirthdayAt'])
    .where('teamId', 'in', teamIds)
    .orderBy('joinedAt')
    .orderBy('displayName')
    .execute();

  const orderedTeams = teamIds.flatMap((teamId) => teams.find((team) => team.id === teamId) ?? []);
  return orderedTeams.map((team) => {
    const rows = memberships.filter((membership) => membership.teamId === team.id);
    const viewerStatus = rows.find((row) => row.id === viewer.id)?.status ?? null;
    const isViewerMember = viewerStatus === 'active';
    const isCaptain = isViewerMember && team.captainId === viewer.id;
    const court = courts.find(({ courtId }) => courtId === team.homeCourtId);

    const getPlayers = (status: MemberStatus): TeamPlayer[] =>
      rows
        .filter((row) => row.status === status)
        .filter((row) => isViewerMember || viewerStatus === 'invited' || row.sixteenthBirthdayAt <= now)
        .map(({ id, displayName, skillLevel }) => ({ id, displayName, skillLevel, isCaptain: id === team.captainId }));
    return {
      id: team.id,
      homeCourt: court ? mapCourtSummary(court) : null,
      isArchived: team.archivedAt !== null,
      isRecruiting: team.isRecruiting,
      isCaptain,
      viewerStatus,
      memberCount: rows.filter((row) => row.status === 'active').length,
      members: getPlayers('active').sort((first, second) => Number(second.isCaptain) - Number(first.isCaptain)),
      invitees: isViewerMember ? getPlayers('invited') : [],
      requesters: isCaptain ? getPlayers('requested') : [],
      channelId: isViewerMember ? team.channelId : null,
    };
  });
}
