import type { TransactionContext } from '../../infrastructure/database/transaction';
import { assertAcceptableName } from '../../infrastructure/profanity';
import { findRosters, getMemberIds } from './roster-queries';
import { createTeamNotifications, publishTeamChange } from './team-events';

/** `toCourtId` is null to clear the home court. That also ends recruiting, which needs a court. */
export async function moveTeamsToCourt(
  transaction: TransactionContext,
  fromCourtId: string,
  toCourtId: string | null,
): Promise<void> {
  const teams = await transaction.database
    .updateTable('teams')
    .set(toCourtId === null ? { homeCourtId: null, isRecruiting: false } : { homeCourtId: toCourtId })
    .where('homeCourtId', '=', fromCourtId)
    .returning('id')
    .execute();
  for (const team of teams) await publishTeamChange(transaction, team.id);
}

/** Renames a team on a moderator's behalf and tells its members. */
export async function overwriteTeamName(transaction: TransactionContext, teamId: string, name: string): Promise<void> {
  assertAcceptableName(name);
  await transaction.database.updateTable('teams').set({ name }).where('id', '=', teamId).execute();
  const [roster] = await findRosters(transaction, [teamId]);
  await publishTeamChange(transaction, teamId);
  // An archived team has no roster, but its name still appears in match histories.
  if (!roster) return;
  const recipientIds = getMemberIds(roster);
  transaction.publishAccountChange(recipientIds, 'account:chats');
  await createTeamNotifications(transaction, roster, {
    recipientIds,
    body: 'A moderator changed your team’s name because it broke the community rules.',
  });
}
