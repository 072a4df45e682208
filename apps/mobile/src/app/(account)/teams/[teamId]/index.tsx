export { TeamScreen as default } from '../../../../features/teams/team-screen';
