import { ApiError } from '@streetball/core/contract/api-error';
import { getRosterRefusalReason, LINEUP_SIZE } from '@streetball/core/rules/teams';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { assertCaptain } from './captaincy';
import { isMember, type Roster } from './roster-queries';
import { lockRoster } from './team-lock';

function assertRankedRoster(roster: Roster): void {
  const reason = getRosterRefusalReason(roster.members);
  if (!reason) return;
  const requirement =
    reason === 'roster_too_small'
      ? `at least ${LINEUP_SIZE} active members, but has ${roster.members.length}`
      : 'only members aged 16 or over';
  throw new ApiError(reason, `Team ${roster.id} must have ${requirement}`);
}

/** `lineupSchema` checks the size and uniqueness of `playerIds`. */
export function assertLineup(roster: Roster, playerIds: string[]): void {
  const nonMemberId = playerIds.find((playerId) => !isMember(roster, playerId));
  if (nonMemberId) {
    throw new ApiError('lineup_not_on_roster', `Player ${nonMemberId} is not an active member of team ${roster.id}`);
  }
}

export function hasSharedMember(roster: Roster, otherRoster: Roster): boolean {
  return roster.members.some((member) => isMember(otherRoster, member.id));
}

/** Locks the team, and requires that `captainId` is its captain and that its roster may play ranked. */
export async function lockRankedRoster(
  transaction: TransactionContext,
  teamId: string,
  captainId: string,
): Promise<Roster> {
  const roster = await lockRoster(transaction, teamId);
  assertCaptain(roster, captainId);
  assertRankedRoster(roster);
  return roster;
}
