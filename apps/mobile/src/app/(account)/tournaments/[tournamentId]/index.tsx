export { TournamentScreen as default } from '../../../../features/tournaments/tournament-screen';
