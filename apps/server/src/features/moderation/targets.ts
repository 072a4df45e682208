import { ApiError } from '@streetball/core/contract/api-error';
import type { ModeratedMessage, ModeratedTeam, ModerationCase } from '@streetball/core/contract/moderation-views';
import type { ReportTarget } from '@streetball/core/contract/reports';
import type { ReportTargetType } from '@streetball/core/rules/reports';
import type { Database } from '../../infrastructure/database/database';
import { findModeratedCourt } from './moderated-courts';
import { findModeratedMatch } from './moderated-matches';
import { findModeratedUsers } from './moderated-users';

export type Target = ModerationCase['target'];

/** The text is absent: a moderator reads a message only as the evidence of a report. */
async function findMessage(database: Database, messageId: string): Promise<ModeratedMessage | undefined> {
  const message = await database
    .selectFrom('messages')
    .select(['senderId', 'removedAt'])
    .where('id', '=', messageId)
    .where('kind', '=', 'text')
    .executeTakeFirst();
  if (!message?.senderId) return undefined;
  const [sender] = await findModeratedUsers(database, [message.senderId]);
  return sender && { type: 'message', id: messageId, isRemoved: message.removedAt !== null, sender };
}

async function findTeam(database: Database, teamId: string): Promise<ModeratedTeam | undefined> {
  const team = await database
    .selectFrom('teams')
    .innerJoin('users', 'users.id', 'teams.captainId')
    .select(['name', 'captainId', 'displayName'])
    .where('teams.id', '=', teamId)
    .executeTakeFirst();
  if (!team) return undefined;
  return { type: 'team', id: teamId, name: team.name, captain: { id: team.captainId, displayName: team.displayName } };
}

const FIND_FUNCTIONS: Record<ReportTargetType, (database: Database, id: string) => Promise<Target | undefined>> = {
  user: async (database, userId) => (await findModeratedUsers(database, [userId]))[0],
  message: findMessage,
  court: findModeratedCourt,
  team: findTeam,
  match: findModeratedMatch,
};

export async function getTarget(database: Database, { targetType, targetId }: ReportTarget): Promise<Target> {
  const target = await FIND_FUNCTIONS[targetType](database, targetId);
  if (!target) throw new ApiError('not_found', `The ${targetType} ${targetId} does not exist`);
  return target;
}

/** The player whose record an action on `target` belongs to. */
export function getSubjectId(target: Target): string | null {
  if (target.type === 'user') return target.id;
  return target.type === 'message' ? target.sender.id : null;
}

/** The players who answer for `target`. An action on one of them resolves a report about it. */
export function listPartyIds(target: Target): string[] {
  switch (target.type) {
    case 'user':
      return [target.id];
    case 'message':
      return [target.sender.id];
    case 'court':
      return target.contributor ? [target.contributor.id] : [];
    case 'team':
      return [target.captain.id];
    case 'match':
      return [...target.sides.a.players, ...target.sides.b.players].map((player) => player.id);
  }
}

export async function hasConflictOfInterest(database: Database, moderatorId: string, target: Target): Promise<boolean> {
  if (target.type === 'team') return target.captain.id === moderatorId;
  if (target.type !== 'match') return getSubjectId(target) === moderatorId;
  // The match chat holds the lineups and the captains.
  const member = await database
    .selectFrom('matches')
    .innerJoin('channelMembers', 'channelMembers.channelId', 'matches.channelId')
    .select('userId')
    .where('matches.id', '=', target.id)
    .where('userId', '=', moderatorId)
    .executeTakeFirst();
  return member !== undefined;
}
