import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { removeMessage } from '../chat/remove-message';
import { overwriteTeamName } from '../teams/apply-moderation';
import { notifyAccount } from './notify-account';
import { performAction } from './perform-action';

export function removeReportedMessage(
  context: ServerContext,
  viewer: Viewer,
  input: RouteParsedInput<'removeReportedMessage'>,
): Promise<void> {
  const { messageId } = input;
  return performAction(context, viewer, input, {
    type: 'remove_message',
    targetType: 'message',
    targetId: messageId,
    async apply(transaction) {
      const message = await transaction.database
        .selectFrom('messages')
        .select('senderId')
        .where('id', '=', messageId)
        .where('removedAt', 'is', null)
        .executeTakeFirst();
      if (!message?.senderId) throw new ApiError('target_state_changed', `Message ${messageId} is already removed`);
      await removeMessage(transaction, messageId);
      await notifyAccount(transaction, message.senderId, {
        title: 'A message of yours was removed',
        body: 'It broke the community rules. More of this can get your account suspended.',
      });
    },
  });
}

export function renameTeam(
  context: ServerContext,
  viewer: Viewer,
  input: RouteParsedInput<'renameTeam'>,
): Promise<void> {
  return performAction(context, viewer, input, {
    type: 'rename_team',
    targetType: 'team',
    targetId: input.teamId,
    apply: (transaction) => overwriteTeamName(transaction, input.teamId, input.name),
  });
}
