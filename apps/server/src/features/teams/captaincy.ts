import { ApiError } from '@streetball/core/contract/api-error';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { addSystemMessage } from '../chat/channels';
import type { Roster } from './roster-queries';
import { createTeamNotifications } from './team-events';

export function assertCaptain(roster: Roster, userId: string): void {
  if (roster.captainId !== userId) throw new ApiError('forbidden', `Only the captain may act for team ${roster.id}`);
}

/** The caller holds the team's row lock, and `captainId` is an active member. */
export async function setCaptain(transaction: TransactionContext, roster: Roster, captainId: string): Promise<void> {
  await transaction.database.updateTable('teams').set({ captainId }).where('id', '=', roster.id).execute();
  await addSystemMessage(transaction, roster.channelId, { text: 'is now the captain', actorId: captainId });
  await createTeamNotifications(transaction, roster, { recipientIds: [captainId], body: 'You’re the captain now' });
}
