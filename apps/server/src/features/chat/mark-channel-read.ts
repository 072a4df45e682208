import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { markNotificationsRead } from '../notifications/create-notifications';
import { getMembership } from './membership';
import { getChatCollapseKey } from './notify-message';

export function markChannelRead(
  context: ServerContext,
  viewer: Viewer,
  { channelId, sequenceNumber }: RouteParsedInput<'markChannelRead'>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { lastSequenceNumber } = await getMembership(transaction.database, channelId, viewer.id);
    const lastReadSequenceNumber = Math.min(sequenceNumber, lastSequenceNumber);
    const { numUpdatedRows } = await transaction.database
      .updateTable('channelMembers')
      .set({ lastReadSequenceNumber, burstStartedAt: null })
      .where('channelId', '=', channelId)
      .where('userId', '=', viewer.id)
      .where('lastReadSequenceNumber', '<', lastReadSequenceNumber)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;

    await markNotificationsRead(transaction, viewer.id, getChatCollapseKey(channelId));
    transaction.publishAccountChange([viewer.id], 'account:chats');
  });
}
