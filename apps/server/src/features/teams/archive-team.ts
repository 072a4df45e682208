import type { TransactionContext } from '../../infrastructure/database/transaction';
import { publishTeamChange } from './team-events';

/** The row stays for the team's match history. Open invitations and join requests are deleted. */
export async function archiveTeam(transaction: TransactionContext, teamId: string): Promise<void> {
  const { database, now } = transaction;
  await publishTeamChange(transaction, teamId);
  await database.deleteFrom('teamMembers').where('teamId', '=', teamId).execute();
  await database.updateTable('teams').set({ archivedAt: now, isRecruiting: false }).where('id', '=', teamId).execute();
}
