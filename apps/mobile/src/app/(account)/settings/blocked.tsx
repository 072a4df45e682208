export { BlockedPlayersScreen as default } from '../../../features/blocks/blocked-players-screen';
