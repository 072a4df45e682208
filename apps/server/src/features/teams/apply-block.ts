import type { TransactionContext } from '../../infrastructure/database/transaction';
import { publishTeamChange } from './team-events';
import { lockTeams } from './team-lock';

/** Deletes the invitations and join requests between either player and the teams that the other captains. */
export async function applyBlockToTeams(
  transaction: TransactionContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const { database } = transaction;
  const userIds = [blockerId, blockedId];
  const teams = await database
    .selectFrom('teams')
    .select('id')
    .where('captainId', 'in', userIds)
    .where('archivedAt', 'is', null)
    .execute();
  const teamIds = teams.map((team) => team.id);
  if (teamIds.length === 0) return;

  await lockTeams(transaction, teamIds);
  const deletedRows = await database
    .deleteFrom('teamMembers')
    .where('teamId', 'in', teamIds)
    .where('userId', 'in', userIds)
    .where('status', '!=', 'active')
    .returning(['teamId', 'userId'])
    .execute();
  for (const { teamId, userId } of deletedRows) {
    transaction.publishAccountChange([userId], 'account:teams');
    await publishTeamChange(transaction, teamId);
  }
}
