import { ApiError } from '@streetball/core/contract/api-error';
import type { PlayerSummary } from '@streetball/core/contract/users';
import type { QueryContext } from '../../infrastructure/context';

interface RosterMember extends PlayerSummary {
  /** Never part of a response. */
  isUnderSixteen: boolean;
}

/** A team that is not archived, with its active members, longest-serving first. */
export interface Roster {
  id: string;
  name: string;
  captainId: string;
  channelId: string;
  homeCourtId: string | null;
  isRecruiting: boolean;
  members: RosterMember[];
}

/** Ordered by name. An unknown or archived team is omitted. */
export async function findRosters({ database, now }: QueryContext, teamIds: string[]): Promise<Roster[]> {
  if (teamIds.length === 0) return [];
  const teams = await database
    .selectFrom('teams')
    .select(['id', 'name', 'captainId', 'channelId', 'homeCourtId', 'isRecruiting'])
    .where('id', 'in', teamIds)
    .where('archivedAt', 'is', null)
    .orderBy('name')
    .orderBy('id')
    .execute();
  const members = await database
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select(['teamId', 'users.id', 'users.displayName', 'users.sixteenthBirthdayAt'])
    .where('teamId', 'in', teamIds)
    .where('status', '=', 'active')
    .orderBy('joinedAt')
    .orderBy('users.displayName')
    .execute();
  return teams.map((team) => ({
    ...team,
    members: members
      .filter((member) => member.teamId === team.id)
      .map(({ id, displayName, sixteenthBirthdayAt }) => ({
        id,
        displayName,
        isUnderSixteen: now < sixteenthBirthdayAt,
      })),
  }));
}

export async function getRoster(context: QueryContext, teamId: string): Promise<Roster> {
  const [roster] = await findRosters(context, [teamId]);
  if (!roster) throw new ApiError('not_found', `Team ${teamId} does not exist or is archived`);
  return roster;
}

export async function findCaptainedRosters(context: QueryContext, userId: string): Promise<Roster[]> {
  const teams = await context.database
    .selectFrom('teams')
    .select('id')
    .where('captainId', '=', userId)
    .where('archivedAt', 'is', null)
    .execute();
  return findRosters(
    context,
    teams.map((team) => team.id),
  );
}

export function getMemberIds(roster: Roster): string[] {
  return roster.members.map((member) => member.id);
}

export function isMember(roster: Roster, userId: string): boolean {
  return getMemberIds(roster).includes(userId);
}

export function getPlayerSummaries(players: PlayerSummary[]): PlayerSummary[] {
  return players.map(({ id, displayName }) => ({ id, displayName }));
}
