import type { Message, Thread } from '@streetball/core/contract/chat';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Database } from '../../infrastructure/database/database';
import type { Viewer } from '../../infrastructure/session';
import { buildCounterpartSql } from './counterpart-sql';
import { getMembership } from './membership';
import { findMessagePage } from './message-queries';

function getSendRefusalReason(
  recipient: { id: string; deletedAt: Date | null } | undefined,
  blockedPlayerIds: string[],
): Thread['sendRefusalReason'] {
  if (!recipient) return null;
  if (recipient.deletedAt) return 'player_deleted';
  return blockedPlayerIds.includes(recipient.id) ? 'blocked_by_viewer' : null;
}

export async function getThread(database: Database, viewer: Viewer, channelId: string): Promise<Omit<Thread, 'match'>> {
  const { lastSequenceNumber, ...channel } = await getMembership(database, channelId, viewer.id);
  const [{ counterpart }, members, blocks, messages] = await Promise.all([
    database
      .selectFrom('channels')
      .select(buildCounterpartSql(viewer.id).as('counterpart'))
      .where('id', '=', channelId)
      .executeTakeFirstOrThrow(),
    database
      .selectFrom('channelMembers')
      .innerJoin('users', 'users.id', 'channelMembers.userId')
      .select(['id', 'displayName', 'deletedAt'])
      .where('channelId', '=', channelId)
      .orderBy('displayName')
      .execute(),
    database.selectFrom('blocks').select('blockedId').where('blockerId', '=', viewer.id).execute(),
    findMessagePage(database, channelId, lastSequenceNumber),
  ]);

  const blockedPlayerIds = blocks.map((block) => block.blockedId);
  const recipient = channel.kind === 'dm' ? members.find((member) => member.id !== viewer.id) : undefined;
  return {
    ...channel,
    counterpart,
    members: members.map(({ id, displayName }) => ({ id, displayName })),
    blockedPlayerIds,
    sendRefusalReason: getSendRefusalReason(recipient, blockedPlayerIds),
    messages,
  };
}

export async function listMessages(
  database: Database,
  viewer: Viewer,
  { channelId, beforeSequenceNumber }: RouteParsedInput<'listMessages'>,
): Promise<Message[]> {
  const { lastSequenceNumber } = await getMembership(database, channelId, viewer.id);
  return findMessagePage(database, channelId, Math.min(beforeSequenceNumber - 1, lastSequenceNumber));
}
