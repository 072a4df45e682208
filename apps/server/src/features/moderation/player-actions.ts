import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { ModerationActionType } from '@streetball/core/rules/moderation';
import type { ServerContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { revokeSessions } from '../auth/sessions';
import { deleteCheckIn } from '../check-ins/check-out';
import { voidUnstartedMatches } from '../matches/void-unstarted-matches';
import { deleteActorNotifications } from '../notifications/delete-actor-notifications';
import { withdrawUserFromOffers } from '../offers/remove-user';
import { publishStandingChanges } from '../ratings/court-results';
import { retireCompetitor } from '../ratings/rating-rows';
import { relistEligiblePlayer } from '../ratings/relist-player';
import { removeUserFromRosters } from '../rosters/remove-user';
import { withdrawUserFromRuns } from '../runs/remove-user';
import { withdrawUserFromTournaments } from '../tournaments/remove-user';
import { assignNeutralDisplayName, setSuspension } from '../users/account-standing';
import { notifyAccount } from './notify-account';
import { performAction } from './perform-action';

type PlayerActionInput = RouteParsedInput<'suspendPlayer'>;

interface LockedUser {
  id: string;
  timeZone: string;
  suspendedAt: Date | null;
}

/** One moderator cannot act against another. An operator revokes the role first. */
export function performPlayerAction(
  context: ServerContext,
  viewer: Viewer,
  input: PlayerActionInput,
  type: ModerationActionType,
  apply: (transaction: TransactionContext, user: LockedUser) => Promise<void>,
): Promise<void> {
  const { playerId } = input;
  return performAction(context, viewer, input, {
    type,
    targetType: 'user',
    targetId: playerId,
    async apply(transaction) {
      const user = await transaction.database
        .selectFrom('users')
        .select(['id', 'timeZone', 'suspendedAt', 'isModerator'])
        .where('id', '=', playerId)
        .where('deletedAt', 'is', null)
        .forNoKeyUpdate()
        .executeTakeFirst();
      if (!user) throw new ApiError('not_found', `Player ${playerId} is deleted`);
      if (user.isModerator) throw new ApiError('target_is_moderator', `Player ${playerId} has the moderator role`);
      await apply(transaction, user);
    },
  });
}

/** Ends the sessions and everything that the player can no longer attend. Direct chats and past results stay. */
export async function suspendAccount(transaction: TransactionContext, userId: string): Promise<void> {
  await setSuspension(transaction, userId, true);
  await revokeSessions(transaction, 'userId', userId);
  await deleteCheckIn(transaction, userId);
  await withdrawUserFromRuns(transaction, userId);
  await removeUserFromRosters(transaction, userId);
  await withdrawUserFromOffers(transaction, userId);
  await voidUnstartedMatches(transaction, '1v1', userId);
  await withdrawUserFromTournaments(transaction, userId);
  await retireCompetitor(transaction, '1v1', userId);
  await publishStandingChanges(transaction, userId);
}

export function suspendPlayer(context: ServerContext, viewer: Viewer, input: PlayerActionInput): Promise<void> {
  return performPlayerAction(context, viewer, input, 'suspend_user', async (transaction, user) => {
    if (user.suspendedAt) throw new ApiError('target_state_changed', `Player ${user.id} is already suspended`);
    await suspendAccount(transaction, user.id);
  });
}

export function reinstatePlayer(context: ServerContext, viewer: Viewer, input: PlayerActionInput): Promise<void> {
  return performPlayerAction(context, viewer, input, 'reinstate_user', async (transaction, user) => {
    if (!user.suspendedAt) throw new ApiError('target_state_changed', `Player ${user.id} is not suspended`);
    await setSuspension(transaction, user.id, false);
    await relistEligiblePlayer(transaction, user.id);
    await publishStandingChanges(transaction, user.id);
    await notifyAccount(transaction, user.id, {
      title: 'Your account is active again',
      body: 'Your suspension is over. Please keep to the community rules.',
    });
  });
}

export function resetDisplayName(context: ServerContext, viewer: Viewer, input: PlayerActionInput): Promise<void> {
  return performPlayerAction(context, viewer, input, 'reset_display_name', async (transaction, user) => {
    await assignNeutralDisplayName(transaction, user.id);
    // A notification stores the name in its text.
    await deleteActorNotifications(transaction, user.id);
    await notifyAccount(transaction, user.id, {
      title: 'Your name was reset',
      body: 'It broke the community rules. Pick a new one in Settings.',
    });
  });
}
