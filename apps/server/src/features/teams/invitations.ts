import { ApiError } from '@streetball/core/contract/api-error';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { isBlockedBetween } from '../blocks/block-queries';
import { getActivePlayer } from '../users/viewer';
import { assertRosterCapacity, setMemberStatus } from './memberships';
import type { Roster } from './roster-queries';
import { createTeamNotifications } from './team-events';

/** The caller holds the team's row lock, and the player has no membership in any status. */
export async function createInvitation(
  transaction: TransactionContext,
  roster: Roster,
  captain: Viewer,
  playerId: string,
): Promise<void> {
  const invitee = await getActivePlayer(transaction, playerId);
  // One code covers both causes, so that a refusal reveals neither a block nor an age.
  const isRefused =
    (captain.isAdult && invitee.isUnderSixteen) || (await isBlockedBetween(transaction.database, captain.id, playerId));
  if (isRefused) {
    throw new ApiError('player_unavailable', `Player ${playerId} cannot be added to team ${roster.id}`, { playerId });
  }
  await assertRosterCapacity(transaction.database, roster.id);
  await setMemberStatus(transaction, roster.id, playerId, 'invited');
  await createTeamNotifications(transaction, roster, {
    recipientIds: [playerId],
    actorId: captain.id,
    body: `${captain.displayName} invited you to join the team`,
  });
}
