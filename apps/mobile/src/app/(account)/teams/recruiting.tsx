export { RecruitingTeamsScreen as default } from '../../../features/teams/recruiting-teams-screen';
