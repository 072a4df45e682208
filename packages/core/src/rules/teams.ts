export const TEAM_NAME_MIN_LENGTH = 2;
export const TEAM_NAME_MAX_LENGTH = 24;

/** The players of one side in 3v3, and the active members that ranked play requires. */
export const LINEUP_SIZE = 3;

/** Active members plus open invitations. */
export const MAX_ROSTER_SIZE = 8;

/** Active memberships of one player. */
export const MAX_TEAM_COUNT = 20;

/** Pending join requests of one team. */
export const MAX_JOIN_REQUEST_COUNT = 50;

export const MEMBER_STATUSES = ['invited', 'requested', 'active'] as const;

export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export const ROSTER_REFUSAL_REASONS = ['roster_too_small', 'roster_under_sixteen'] as const;

export type RosterRefusalReason = (typeof ROSTER_REFUSAL_REASONS)[number];

/** Returns why a roster cannot enter ranked play or a tournament, or null if it can. */
export function getRosterRefusalReason(members: { isUnderSixteen: boolean }[]): RosterRefusalReason | null {
  if (members.length < LINEUP_SIZE) return 'roster_too_small';
  if (members.some((member) => member.isUnderSixteen)) return 'roster_under_sixteen';
  return null;
}
