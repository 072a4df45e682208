import type { Thread } from '@streetball/core/contract/chat';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { getThread } from '../chat/get-thread';
import { getMatchRecord } from './match-records';
import { mapMatchSummary } from './match-summaries';

/** Serves every kind of channel. It is here because `chat` is a lower level and cannot read a match summary. */
export async function getThreadWithMatch(
  { database, now }: QueryContext,
  viewer: Viewer,
  channelId: string,
): Promise<Thread> {
  const thread = await getThread(database, viewer, channelId);
  if (thread.kind !== 'match' || thread.refId === null) return { ...thread, match: null };
  return { ...thread, match: mapMatchSummary(await getMatchRecord(database, thread.refId), viewer, now) };
}
