import { useMyTeams } from './team-queries';

/** The invitations and join requests that wait for an answer. */
export function useTeamsBadgeCount(): number {
  const teams = useMyTeams().data?.teams ?? [];
  return teams.reduce((count, team) => count + team.joinRequestCount + Number(team.viewerStatus === 'invited'), 0);
}
