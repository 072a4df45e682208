export { EditTournamentScreen as default } from '../../../../features/tournaments/edit-tournament-screen';
