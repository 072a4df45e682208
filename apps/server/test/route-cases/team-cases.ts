import { randomUUID } from 'node:crypto';
import { TEST_POSITION } from '../factories/courts';
import { createTestPlayer } from '../factories/players';
import { createRecruitingTeam, createTestTeam } from '../factories/teams';
import { allowEveryone, allowOwnerOnly, allowUnlessBlocked, arrangeInput } from './route-case';

const TEAM_DETAILS = { name: 'Uptown Trio', homeCourtId: null, isRecruiting: false };

/** The captain owns the call, and `playerId` names another member. */
function arrangeTeam(input = {}) {
  return async (server) => {
    const { captain, members, teamId } = await createTestTeam(server);
    return { owner: captain, input: { teamId, playerId: members[1].id, ...input } };
  };
}

export const TEAM_CASES = {
  createTeam: allowEveryone(async (server) => ({
    owner: await createTestPlayer(server),
    input: { id: randomUUID(), ...TEAM_DETAILS, inviteeIds: [(await createTestPlayer(server)).id] },
  })),
  listMyTeams: allowEveryone(arrangeInput()),
  listRecruitingTeams: allowEveryone(async (server) => ({
    owner: (await createRecruitingTeam(server)).captain,
    input: TEST_POSITION,
  })),
  getTeamPage: allowEveryone(arrangeTeam()),
  updateTeam: allowOwnerOnly('forbidden', arrangeTeam(TEAM_DETAILS)),
  removeTeamMember: allowOwnerOnly('forbidden', arrangeTeam()),
  transferCaptaincy: allowOwnerOnly('forbidden', arrangeTeam()),
  inviteTeamMember: allowOwnerOnly('forbidden', async (server) =>
    arrangeTeam({ playerId: (await createTestPlayer(server)).id })(server),
  ),
  joinTeam: allowUnlessBlocked('team_not_recruiting', async (server) => {
    const { captain, teamId } = await createRecruitingTeam(server);
    return { owner: await createTestPlayer(server), blocker: captain, input: { teamId } };
  }),
  leaveTeam: allowEveryone(arrangeTeam()),
};
