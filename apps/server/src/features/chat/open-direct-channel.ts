import { ApiError } from '@streetball/core/contract/api-error';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { getActivePlayer } from '../users/viewer';
import { buildDirectMessageRefusedSql, createDirectMessageRefusal } from './direct-message-rules';

/** Returns the id of the channel. One that has messages always opens, so that its history can be read and reported. */
export function openDirectChannel(context: ServerContext, viewer: Viewer, playerId: string): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    if (playerId === viewer.id) throw new ApiError('invalid_input', 'playerId must differ from the id of the caller');
    await getActivePlayer(transaction, playerId);

    const memberIds = [viewer.id, playerId].sort();
    const directKey = memberIds.join(':');
    const channel = await database
      .insertInto('channels')
      .values({ kind: 'dm', directKey, lastActivityAt: now })
      // The update changes nothing. It makes the statement return an existing row.
      .onConflict((conflict) => conflict.column('directKey').doUpdateSet({ kind: 'dm' }))
      .returning(['id', 'lastSequenceNumber'])
      .executeTakeFirstOrThrow();
    if (channel.lastSequenceNumber > 0) return channel.id;

    await database
      .insertInto('channelMembers')
      .values(memberIds.map((userId) => ({ channelId: channel.id, userId, lastReadSequenceNumber: 0 })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { isRefused } = await database
      .selectNoFrom(buildDirectMessageRefusedSql(channel.id, viewer, now).as('isRefused'))
      .executeTakeFirstOrThrow();
    if (isRefused) throw createDirectMessageRefusal(viewer.id);
    return channel.id;
  });
}
