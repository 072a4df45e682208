import type { TeamPage } from '@streetball/core/contract/rosters';
import { LINEUP_SIZE, MAX_ROSTER_SIZE } from '@streetball/core/rules/teams';

/** Open invitations count toward the limit. Only members receive them, so the result is exact only for a member. */
export function getRemainingCapacity({ memberCount, invitees }: TeamPage): number {
  return MAX_ROSTER_SIZE - memberCount - invitees.length;
}

/** The sentence to add to a confirmation when one departure would take the roster below three. */
export function describeShortRosterEffect(team: TeamPage): string {
  return team.memberCount === LINEUP_SIZE
    ? ' That leaves two, so the team’s offers, upcoming matches and tournament entries are called off.'
    : '';
}
