import { ApiError } from '@streetball/core/contract/api-error';
import type { ReportTarget } from '@streetball/core/contract/reports';
import type { ReportTargetType } from '@streetball/core/rules/reports';
import type { Database } from '../../infrastructure/database/database';
import type { EvidenceKind } from '../../infrastructure/database/schema';
import { findCourt } from '../courts/court-queries';

const EARLIER_MESSAGE_COUNT = 5;

interface CopiedItem {
  kind: EvidenceKind;
  text: string;
  userId?: string;
  authorName?: string;
}

/** A copy of a target's content at the time of the report. */
export interface TargetCopy {
  /** Differs from the reported id for a merged court. */
  targetId: string;
  subjectId: string | null;
  items: CopiedItem[];
}

async function copyUser(database: Database, userId: string): Promise<TargetCopy | undefined> {
  const user = await database
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return user && { targetId: userId, subjectId: userId, items: [{ kind: 'name', text: user.displayName, userId }] };
}

/** Only a member of the channel can report a message. The messages before it give the moderator its context. */
async function copyMessage(database: Database, messageId: string, reporterId: string): Promise<TargetCopy | undefined> {
  const message = await database
    .selectFrom('messages')
    .innerJoin('channelMembers', 'channelMembers.channelId', 'messages.channelId')
    .select(['messages.channelId', 'sequenceNumber', 'senderId'])
    .where('messages.id', '=', messageId)
    .where('channelMembers.userId', '=', reporterId)
    .where('kind', '=', 'text')
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  if (!message) return undefined;

  const rows = await database
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .select(['messages.id', 'text', 'users.id as userId', 'users.displayName as authorName'])
    .where('channelId', '=', message.channelId)
    .where('kind', '=', 'text')
    .where('sequenceNumber', '>=', message.sequenceNumber - EARLIER_MESSAGE_COUNT)
    .where('sequenceNumber', '<=', message.sequenceNumber)
    .orderBy('sequenceNumber')
    .execute();
  const items = rows.map(({ id, ...row }): CopiedItem => ({
    ...row,
    kind: id === messageId ? 'message' : 'earlier_message',
  }));
  return { targetId: messageId, subjectId: message.senderId, items };
}

async function copyCourt(database: Database, courtId: string): Promise<TargetCopy | undefined> {
  const court = await findCourt(database, courtId);
  if (!court) return undefined;
  const items: CopiedItem[] = [
    { kind: 'name', text: court.name },
    { kind: 'notes', text: court.accessNotes },
  ];
  return { targetId: court.id, subjectId: null, items };
}

async function copyTeam(database: Database, teamId: string): Promise<TargetCopy | undefined> {
  const team = await database
    .selectFrom('teams')
    .select(['name', 'captainId'])
    .where('id', '=', teamId)
    .executeTakeFirst();
  return team && { targetId: teamId, subjectId: team.captainId, items: [{ kind: 'name', text: team.name }] };
}

/** A side can change its submission during a dispute, so the submissions are the content to copy. */
async function copyMatch(database: Database, matchId: string): Promise<TargetCopy | undefined> {
  const rows = await database
    .selectFrom('matches')
    .leftJoin('matchSubmissions as submissions', 'submissions.matchId', 'matches.id')
    .select(['submissions.side', 'submissions.scoreA', 'submissions.scoreB'])
    .where('matches.id', '=', matchId)
    .orderBy('submissions.side')
    .execute();
  if (rows.length === 0) return undefined;
  const items = rows.flatMap(({ side, scoreA, scoreB }): CopiedItem[] => {
    if (side === null) return [];
    const text = scoreA === null || scoreB === null ? 'We didn’t play' : `${scoreA}–${scoreB}`;
    return [{ kind: 'score', authorName: `Side ${side.toUpperCase()}`, text }];
  });
  return { targetId: matchId, subjectId: null, items };
}

const COPY_FUNCTIONS: Record<ReportTargetType, typeof copyMessage> = {
  user: copyUser,
  message: copyMessage,
  court: copyCourt,
  team: copyTeam,
  match: copyMatch,
};

export async function copyTarget(
  database: Database,
  { targetType, targetId }: ReportTarget,
  reporterId: string,
): Promise<TargetCopy> {
  const copy = await COPY_FUNCTIONS[targetType](database, targetId, reporterId);
  if (!copy) throw new ApiError('not_found', `The ${targetType} ${targetId} does not exist`);
  return copy;
}
