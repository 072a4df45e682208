import type { TransactionContext } from '../../infrastructure/database/transaction';
import { createNotifications } from '../notifications/create-notifications';
import type { Roster } from './roster-queries';

/** Refreshes the team's page and the Teams tab of every member, invitee and requester. */
export async function publishTeamChange(transaction: TransactionContext, teamId: string): Promise<void> {
  const rows = await transaction.database
    .selectFrom('teamMembers')
    .select('userId')
    .where('teamId', '=', teamId)
    .execute();
  transaction.publishChange(`team:${teamId}`);
  transaction.publishAccountChange(
    rows.map((row) => row.userId),
    'account:teams',
  );
}

/** `actorId` is the player whom `body` names, if any. */
export async function createTeamNotifications(
  transaction: TransactionContext,
  roster: Roster,
  notification: { recipientIds: string[]; body: string; actorId?: string },
): Promise<void> {
  await createNotifications(transaction, {
    ...notification,
    category: 'teams',
    target: { type: 'team', id: roster.id },
    title: roster.name,
  });
}
