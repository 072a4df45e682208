import { createQueryContext } from '../../infrastructure/context';
import type { Feature } from '../../infrastructure/feature';
import { handleRoute } from '../../infrastructure/http/route-handler';
import { getTeamPage } from './get-team-page';
import { inviteTeamMember } from './invite-team-member';
import { joinTeam } from './join-team';
import { leaveTeam } from './leave-team';
import { removeTeamMember } from './remove-team-member';
import { listMyTeams, listRecruitingTeams } from './team-lists';
import { transferCaptaincy } from './transfer-captaincy';

export const rostersFeature: Feature = {
  routes: [
    handleRoute('listMyTeams', ({ context, viewer }) => listMyTeams(createQueryContext(context), viewer)),
    handleRoute('listRecruitingTeams', ({ context, viewer, input }) =>
      listRecruitingTeams(createQueryContext(context), viewer, input),
    ),
    handleRoute('getTeamPage', ({ context, viewer, input }) =>
      getTeamPage(createQueryContext(context), viewer, input.teamId),
    ),
    handleRoute('inviteTeamMember', ({ context, viewer, input }) => inviteTeamMember(context, viewer, input)),
    handleRoute('joinTeam', ({ context, viewer, input }) => joinTeam(context, viewer, input.teamId)),
    handleRoute('leaveTeam', ({ context, viewer, input }) => leaveTeam(context, viewer, input.teamId)),
    handleRoute('removeTeamMember', ({ context, viewer, input }) => removeTeamMember(context, viewer, input)),
    handleRoute('transferCaptaincy', ({ context, viewer, input }) => transferCaptaincy(context, viewer, input)),
  ],
};
