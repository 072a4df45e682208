import type { TransactionContext } from '../../infrastructure/database/transaction';
import { findRosters } from '../teams/roster-queries';
import { publishTeamChange } from '../teams/team-events';
import { lockTeams } from '../teams/team-lock';
import { endMembership } from './end-membership';

/** Leaves every team. Call it before removeUserFromOffers, so that a team's offers pass to its next captain. */
export async function removeUserFromRosters(transaction: TransactionContext, userId: string): Promise<void> {
  const memberships = await transaction.database
    .selectFrom('teamMembers')
    .select('teamId')
    .where('userId', '=', userId)
    .execute();
  const teamIds = memberships.map((membership) => membership.teamId);
  await lockTeams(transaction, teamIds);
  for (const roster of await findRosters(transaction, teamIds)) {
    await endMembership(transaction, roster, userId);
    await publishTeamChange(transaction, roster.id);
  }
}
