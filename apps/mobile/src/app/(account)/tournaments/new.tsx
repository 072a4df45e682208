export { CreateTournamentScreen as default } from '../../../features/tournaments/create-tournament-screen';
