import { ApiError } from '@streetball/core/contract/api-error';
import { MAX_ROSTER_SIZE, MAX_TEAM_COUNT, type MemberStatus } from '@streetball/core/rules/teams';
import type { Database } from '../../infrastructure/database/database';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { addSystemMessage, setChannelMembers } from '../chat/channels';
import { getMemberIds, type Roster } from './roster-queries';

// The caller of each writing function holds the team's row lock.

export async function findMemberStatus(
  database: Database,
  teamId: string,
  userId: string,
): Promise<MemberStatus | null> {
  const row = await database
    .selectFrom('teamMembers')
    .select('status')
    .where('teamId', '=', teamId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.status ?? null;
}

export async function countMembers(database: Database, teamId: string, statuses: MemberStatus[]): Promise<number> {
  const { memberCount } = await database
    .selectFrom('teamMembers')
    .select(({ fn }) => fn.countAll<number>().as('memberCount'))
    .where('teamId', '=', teamId)
    .where('status', 'in', statuses)
    .executeTakeFirstOrThrow();
  return memberCount;
}

export async function isRosterFull(database: Database, teamId: string): Promise<boolean> {
  return (await countMembers(database, teamId, ['active', 'invited'])) >= MAX_ROSTER_SIZE;
}

export async function assertRosterCapacity(database: Database, teamId: string): Promise<void> {
  if (await isRosterFull(database, teamId)) {
    throw new ApiError('roster_full', `Team ${teamId} already has ${MAX_ROSTER_SIZE} members and invitations`);
  }
}

const selectMemberships = defineStatement((builder, { userId }: Placeholders<{ userId: string }>) =>
  builder.selectFrom('teamMembers').select('teamId').where('userId', '=', userId).where('status', '=', 'active'),
);

/** The teams on which the player is an active member. */
export async function findMemberTeamIds(database: Database, userId: string): Promise<string[]> {
  const memberships = await selectMemberships(database, { userId });
  return memberships.map((membership) => membership.teamId);
}

export async function hasReachedTeamLimit(database: Database, userId: string): Promise<boolean> {
  return (await findMemberTeamIds(database, userId)).length >= MAX_TEAM_COUNT;
}

export async function setMemberStatus(
  { database, now }: TransactionContext,
  teamId: string,
  userId: string,
  status: MemberStatus,
): Promise<void> {
  await database
    .insertInto('teamMembers')
    .values({ teamId, userId, status, joinedAt: now })
    .onConflict((conflict) => conflict.columns(['teamId', 'userId']).doUpdateSet({ status, joinedAt: now }))
    .execute();
}

export async function deleteMembership(transaction: TransactionContext, teamId: string, userId: string): Promise<void> {
  await transaction.database
    .deleteFrom('teamMembers')
    .where('teamId', '=', teamId)
    .where('userId', '=', userId)
    .execute();
  transaction.publishAccountChange([userId], 'account:teams');
}

export async function addActiveMember(transaction: TransactionContext, roster: Roster, userId: string): Promise<void> {
  await setMemberStatus(transaction, roster.id, userId, 'active');
  await setChannelMembers(transaction, roster.channelId, [...getMemberIds(roster), userId]);
  await addSystemMessage(transaction, roster.channelId, { text: 'joined the team', actorId: userId });
}

export async function deleteActiveMember(
  transaction: TransactionContext,
  roster: Roster,
  userId: string,
): Promise<void> {
  const remainingIds = getMemberIds(roster).filter((memberId) => memberId !== userId);
  await deleteMembership(transaction, roster.id, userId);
  await setChannelMembers(transaction, roster.channelId, remainingIds);
  await addSystemMessage(transaction, roster.channelId, { text: 'is no longer on the team', actorId: userId });
}
