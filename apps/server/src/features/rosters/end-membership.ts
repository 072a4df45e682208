import type { TransactionContext } from '../../infrastructure/database/transaction';
import { archiveTeam } from '../teams/archive-team';
import { setCaptain } from '../teams/captaincy';
import { deleteActiveMember, deleteMembership } from '../teams/memberships';
import { isMember, type Roster } from '../teams/roster-queries';
import { applyRosterChange } from './roster-effects';

/** Ends a membership, invitation or join request. The caller holds the team's row lock. */
export async function endMembership(transaction: TransactionContext, roster: Roster, userId: string): Promise<void> {
  if (!isMember(roster, userId)) return deleteMembership(transaction, roster.id, userId);

  await deleteActiveMember(transaction, roster, userId);
  const longestServingMember = roster.members.find((member) => member.id !== userId);
  if (!longestServingMember) await archiveTeam(transaction, roster.id);
  else if (roster.captainId === userId) await setCaptain(transaction, roster, longestServingMember.id);
  await applyRosterChange(transaction, roster.id);
  transaction.publishAccountChange([userId], 'account:ranked');
}
