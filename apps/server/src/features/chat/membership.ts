import { ApiError } from '@streetball/core/contract/api-error';
import type { Channel } from '@streetball/core/contract/chat';
import type { Database } from '../../infrastructure/database/database';

interface Membership extends Omit<Channel, 'counterpart'> {
  lastSequenceNumber: number;
}

export async function findMemberIds(database: Database, channelId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('channelMembers')
    .select('userId')
    .where('channelId', '=', channelId)
    .execute();
  return rows.map((row) => row.userId);
}

/** A channel that does not exist gives the same error, so that channel ids cannot be probed. */
export function createNotMemberError(channelId: string, userId: string): ApiError {
  return new ApiError('forbidden', `Player ${userId} is not a member of channel ${channelId}`);
}

/** Returns the channel as one of its members sees it. Throws for any other user. */
export async function getMembership(database: Database, channelId: string, userId: string): Promise<Membership> {
  const membership = await database
    .selectFrom('channelMembers')
    .innerJoin('channels', 'channels.id', 'channelMembers.channelId')
    .select(['id', 'kind', 'refId', 'lastSequenceNumber', 'lastReadSequenceNumber'])
    .where('channelId', '=', channelId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!membership) throw createNotMemberError(channelId, userId);
  return membership;
}
