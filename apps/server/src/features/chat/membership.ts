import { ApiError } from '@streetball/core/contract/api-error';
import type { Database } from '../../infrastructure/database/database';

export async function findMemberIds(database: Database, channelId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('channelMembers')
    .select('userId')
    .where('channelId', '=', channelId)
    .execute();
  return rows.map((row) => row.userId);
}

export async function isChannelMember(database: Database, channelId: string, userId: string): Promise<boolean> {
  return (await findMemberIds(database, channelId)).includes(userId);
}

/** A channel that does not exist gives the same error, so that channel ids cannot be probed. */
export function createNotMemberError(channelId: string, userId: string): ApiError {
  return new ApiError('not_channel_member', `Player ${userId} is not a member of channel ${channelId}`);
}

export async function assertChannelMember(database: Database, channelId: string, userId: string): Promise<void> {
  if (!(await isChannelMember(database, channelId, userId))) throw createNotMemberError(channelId, userId);
}
