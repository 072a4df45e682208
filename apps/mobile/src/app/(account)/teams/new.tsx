export { CreateTeamScreen as default } from '../../../features/teams/create-team-screen';
