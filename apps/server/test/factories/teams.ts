import { randomUUID } from 'node:crypto';
import type { TestServer } from '../test-server';
import { createTestCourt } from './courts';
import { createTestPlayer, createTestPlayers, type TestPlayer, UNDER_SIXTEEN_BIRTH_DATE } from './players';

export function callCreateTeam(captain: TestPlayer, overrides = {}) {
  return captain.call('createTeam', {
    id: randomUUID(),
    name: 'Glass Cleaners',
    homeCourtId: null,
    isRecruiting: false,
    inviteeIds: [],
    ...overrides,
  });
}

export async function addTestMember({ captain, teamId }, player: TestPlayer) {
  await captain.call('inviteTeamMember', { teamId, playerId: player.id });
  await player.call('joinTeam', { teamId });
}

/** An adult cannot invite a player under 16, so the team starts recruiting and the captain accepts a join request. */
export async function addUnderSixteenMember(server: TestServer, { captain, teamId }) {
  const court = await createTestCourt(captain, { name: 'Youth League Annex' });
  await captain.call('updateTeam', { teamId, name: 'Glass Cleaners', homeCourtId: court.id, isRecruiting: true });
  const player = await createTestPlayer(server, { birthDate: UNDER_SIXTEEN_BIRTH_DATE });
  await player.call('joinTeam', { teamId });
  await captain.call('inviteTeamMember', { teamId, playerId: player.id });
  return player;
}

/** `members` starts with the captain, and `lineup` names its first three. */
export async function createTeamOf(members: TestPlayer[], overrides = {}) {
  const [captain, ...teammates] = members;
  const { id: teamId } = await callCreateTeam(captain, { inviteeIds: teammates.map(({ id }) => id), ...overrides });
  for (const teammate of teammates) await teammate.call('joinTeam', { teamId });
  return { teamId, captain, members, lineup: { teamId, playerIds: members.slice(0, 3).map(({ id }) => id) } };
}

export async function createTestTeam(server: TestServer, memberCount = 3, overrides = {}) {
  return createTeamOf(await createTestPlayers(server, memberCount), overrides);
}

/** A team of one, whose home court is at TEST_POSITION unless `courtOverrides` moves it. */
export async function createRecruitingTeam(server: TestServer, courtOverrides = {}) {
  const captain = await createTestPlayer(server);
  const court = await createTestCourt(captain, courtOverrides);
  return { ...(await createTeamOf([captain], { homeCourtId: court.id, isRecruiting: true })), court };
}
